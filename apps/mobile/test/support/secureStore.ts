import { AppState, Platform } from 'react-native';

// The native half of expo-secure-store. Its real JavaScript runs on top.

interface Entry {
  value: string;
  accessible: number | undefined;
  guarded: boolean;
}

const initially = () => ({
  entries: new Map<string, Entry>(),
  /** How the user answers the system's prompt. */
  prompt: 'accept' as 'accept' | 'cancel',
  prompts: 0,
  broken: false,
});

export const secureStore = {
  ...initially(),
  reset: () => void Object.assign(secureStore, initially()),
  /** The system destroys the keys that the old fingerprints guarded. */
  changeFingerprints() {
    for (const [name, { guarded }] of secureStore.entries)
      if (guarded) secureStore.entries.delete(name);
  },
};

function entryName(key: string, { keychainService = 'app' }) {
  if (secureStore.broken) throw new Error('The keychain is not available');
  return `${keychainService}/${key}`;
}

function authenticate() {
  if (AppState.currentState === 'background') throw new Error('User interaction is not allowed');
  secureStore.prompts += 1;
  if (secureStore.prompt === 'cancel') throw new Error('User canceled the operation');
}

export const ExpoSecureStore = {
  AFTER_FIRST_UNLOCK: 0,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 3,
  WHEN_UNLOCKED: 5,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  canUseBiometricAuthentication: () => true,
  async getValueWithKeyAsync(key, options) {
    const entry = secureStore.entries.get(entryName(key, options));
    if (entry?.guarded) authenticate();
    return entry?.value ?? null;
  },
  async setValueWithKeyAsync(value, key, options) {
    const name = entryName(key, options);
    const old = secureStore.entries.get(name);
    const guarded = Boolean(options.requireAuthentication);
    if (value.length > 2048) throw new Error('The value is too large');
    // iOS asks only to replace a guarded entry; Android also asks to create one.
    if (guarded && (old || Platform.OS === 'android')) authenticate();
    const accessible = old ? old.accessible : options.keychainAccessible;
    secureStore.entries.set(name, { value, accessible, guarded });
  },
  async deleteValueWithKeyAsync(key, options) {
    secureStore.entries.delete(entryName(key, options));
  },
};
