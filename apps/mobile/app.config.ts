import type { ExpoConfig } from 'expo/config';

import english from './locales/system/en.json';

const APP_ID = 'org.docvault.app';
const BRAND = '#fc8019';
const MOST_SHARED = 100;
const asks = english.ios;

const config: ExpoConfig = {
  name: 'Document Vault',
  slug: 'docvault',
  scheme: 'docvault',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/system/en.json', fr: './locales/system/fr.json' },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSLocalNetworkUsageDescription: asks.NSLocalNetworkUsageDescription },
  },
  android: {
    package: APP_ID,
    // A restored copy of the vault's device id and queue would make two phones pass for one.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/splash-icon.png' },
  experiments: {
    typedRoutes: true,
    // Only the web app lives under a prefix; on a phone it would end up in the paths of assets.
    baseUrl: process.env.DOCVAULT_WEB_BASE,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-background-fetch',
    'expo-task-manager',
    'expo-document-picker',
    'react-native-libsodium',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-av', { microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission: asks.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: asks.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: asks.NSCameraUsageDescription,
        photosPermission: asks.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: asks.NSPhotoLibraryUsageDescription,
        savePhotosPermission: false,
        isAccessMediaLocationEnabled: true,
        // iOS would ask to widen limited access at every launch. The backup screen has its own notice.
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ['photo', 'video'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#121212' },
      },
    ],
    [
      'expo-share-intent',
      {
        // `ReceiveActivity` in modules/local-files does this on Android, and says why.
        disableAndroid: true,
        iosShareExtensionName: 'Save to Document Vault',
        iosActivationRules: {
          NSExtensionActivationSupportsFileWithMaxCount: MOST_SHARED,
          NSExtensionActivationSupportsImageWithMaxCount: MOST_SHARED,
          NSExtensionActivationSupportsMovieWithMaxCount: MOST_SHARED,
        },
      },
    ],
    './plugins/withLargeStorage',
    './plugins/withPhotoAccess',
  ],
};

export default config;
