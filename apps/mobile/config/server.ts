import { Platform } from 'react-native';

/** What Welcome offers before anything is typed. A browser offers the server that sent the page. */
export const defaultServerUrl: string =
  Platform.OS === 'web' ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? '');
