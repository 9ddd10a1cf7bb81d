import * as SecureStore from 'expo-secure-store';

import { secureStore } from './support/secureStore';

import { platform } from '~/services/platform';

test('no secret can leave the phone, and only the vault key needs biometrics', async () => {
  for (const slot of ['refreshToken', 'connectorKey', 'vaultKey'] as const)
    await platform.keystore.set(slot, slot);
  const forBackgroundWork = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  expect([...secureStore.entries.values()]).toEqual([
    { value: 'refreshToken', accessible: forBackgroundWork, guarded: false },
    { value: 'connectorKey', accessible: forBackgroundWork, guarded: false },
    {
      value: 'vaultKey',
      accessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      guarded: true,
    },
  ]);
});
