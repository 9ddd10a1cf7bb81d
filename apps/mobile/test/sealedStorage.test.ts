import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { setAppState } from './support/appState';
import { secureStore } from './support/secureStore';

import { deviceStorage } from '~/services/deviceStorage';

test('storage is sealed, old rows included, under a key that background work can use', async () => {
  setAppState('background');
  await AsyncStorage.setItem('old', '"Lease.pdf"');
  await deviceStorage.set('new', '"Door code 🥐"');

  expect(await deviceStorage.getMany(['old', 'new'])).toEqual(['"Lease.pdf"', '"Door code 🥐"']);
  expect(String(await AsyncStorage.multiGet(['old', 'new']))).not.toMatch(/Lease\.pdf|Door code/);
  expect([...secureStore.entries.values()]).toMatchObject([
    { accessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, guarded: false },
  ]);
});
