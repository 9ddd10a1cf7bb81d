import type { Keystore, KeystoreSlot, Network, NetworkState, Platform } from '@docvault/core';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform as System } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { afterFirstUnlock, deviceStorage } from './deviceStorage';
import { t } from './i18n';
import { networkCost } from './networkCost';
import { backoffMs, clock, createLocks, uuidFrom } from './platformParts';
import { randomBytes } from './sodium';

function guardOf(slot: KeystoreSlot): SecureStore.SecureStoreOptions {
  if (slot !== 'vaultKey') return afterFirstUnlock;
  return {
    // An entry that asks for biometrics cannot share a service with those that do not.
    keychainService: 'docvault.biometric',
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    authenticationPrompt: t('common.unlockVaultPrompt'),
  };
}

const keystore: Keystore = {
  get: (slot) => SecureStore.getItemAsync(slot, guardOf(slot)),
  set: (slot, value) => SecureStore.setItemAsync(slot, value, guardOf(slot)),
  remove: (slot) => SecureStore.deleteItemAsync(slot, guardOf(slot)),
};

function watchNetwork(): Network {
  // Left alone, NetInfo asks a third party whether the internet can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const state = createStore<NetworkState>(() => ({ online: true, unmetered: false }));
  NetInfo.addEventListener(({ isConnected, type, details }) => {
    const online = isConnected !== false;
    // Another phone's hotspot is Wi-Fi too.
    const isExpensive = details?.isConnectionExpensive || networkCost?.isExpensive();
    const unmetered = ['wifi', 'ethernet'].includes(type) && !isExpensive;
    const last = state.getState();
    if (online !== last.online || unmetered !== last.unmetered)
      state.setState({ online, unmetered });
  });
  networkCost?.addListener('onChange', () => NetInfo.refresh());
  return { current: state.getState, subscribe: state.subscribe };
}

export const platform: Platform = {
  storage: deviceStorage,
  keystore,
  clock,
  network: watchNetwork(),
  randomId: () => uuidFrom(randomBytes(16)),
  exclusive: createLocks(),
  retryDelayMs: (attempt) =>
    System.OS === 'android' && AppState.currentState !== 'active' ? null : backoffMs(attempt),
  refreshTokenInCookie: false,
  allowsPrivateHttp: __DEV__,
};
