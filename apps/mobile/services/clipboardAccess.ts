import * as Clipboard from 'expo-clipboard';
import { AppState } from 'react-native';

/** Resolves to whether the system allowed it. */
export const clearClipboard = async (): Promise<boolean> =>
  AppState.currentState === 'active' && Clipboard.setStringAsync('');

export function whenClipboardMayBeWritable(listener: () => void): () => void {
  const watching = AppState.addEventListener('change', listener);
  return () => watching.remove();
}
