const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const name = 'android.permission.READ_MEDIA_IMAGES';

/**
 * expo-screen-capture declares this permission for Android 13 only. Gradle would merge that limit
 * into the app's own declaration, and camera backup would see no photo from Android 14 on.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'tools:node': 'replace' } },
    ];
    return mod;
  });
