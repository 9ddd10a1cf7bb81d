import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;
const holders = new Set<string>();

// Android refuses while it has no activity. The vault's screens blank themselves in any case.
const ignore = (): void => {};

/** Keeps the screen out of the app switcher, until every `holder` has let go. */
export function hideFromAppSwitcher(holder: string): () => void {
  if (Platform.OS === 'android') {
    // Android's only means also blocks screenshots.
    ScreenCapture.preventScreenCaptureAsync(holder).catch(ignore);
    return () => ScreenCapture.allowScreenCaptureAsync(holder).catch(ignore);
  }
  if (holders.size === 0) ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR).catch(ignore);
  holders.add(holder);
  return () => {
    holders.delete(holder);
    if (holders.size === 0) ScreenCapture.disableAppSwitcherProtectionAsync().catch(ignore);
  };
}
