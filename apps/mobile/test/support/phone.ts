import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';

import { installAppState, setAppState } from './appState';
import { Libsodium, memoryFaults, nativeCryptoReady, RNArgon2 } from './nativeCrypto';
import { secureStore } from './secureStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock(
  'expo-secure-store/build/ExpoSecureStore',
  () => require('./secureStore').ExpoSecureStore
);
// Phones have no `Buffer`. Where there is one, this library takes Expo's `TextDecoder` for Node's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
  return library;
});
jest.mock('~/services/networkCost', () => require('./network'));
// The shared components import these. No test here draws them, and they are slow to compile.
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@shopify/flash-list', () => ({}));
jest.mock('react-native-actions-sheet', () => ({}));
jest.mock('react-native-reanimated', () => ({}));

Object.assign(NativeModules, { Libsodium, RNArgon2 });
installAppState();
// react-native-libsodium announces itself on import.
jest.spyOn(console, 'log').mockImplementationOnce(() => {});

beforeAll(() => nativeCryptoReady);

beforeEach(async () => {
  setAppState('active');
  secureStore.reset();
  await AsyncStorage.clear();
});

afterEach(() => expect(memoryFaults.splice(0)).toEqual([]));
