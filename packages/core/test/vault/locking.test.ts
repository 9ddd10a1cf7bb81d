import { MINUTE } from '@docvault/protocol';
import sodium from 'libsodium-wrappers-sumo';
import { inspect } from 'node:util';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { connect, NEW_PASSWORD, twoPhones } from './world';
import { everyByteUnder } from '../../../../apps/server/test/support/server';
import { login, MASTER_PASSWORD } from '../support/vault';
import { quickVaultPlatform } from '../support/vaultPlatform';

afterEach(() => vi.restoreAllMocks());

const LOCKED = { status: 'locked', entries: [] };

test('V2: a cold start is locked, and unlocks and saves while the server never answers', async () => {
  const { a } = await twoPhones('Bank');
  a.proxy.handle = () => new Promise(() => {});
  await a.device.relaunch();
  await a.vault.ready;
  expect(a.state).toMatchObject(LOCKED);

  await expect(a.vault.unlock('a mistyped password')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
  await a.vault.unlock(MASTER_PASSWORD);
  await a.vault.save(login('Mail'));
  expect(a.shown).toEqual(['Bank: Bank-secret', 'Mail: Mail-secret']);
  expect(a.state).toMatchObject({ syncing: true, syncError: undefined });
});

test('V5, check 5: time in the background is judged on return, with timers frozen', async () => {
  const { a } = await twoPhones('Bank');
  const uptime = vi.spyOn(quickVaultPlatform, 'uptime');
  for (const [onTheClock, awake, status] of [
    [4, 4, 'unlocked'],
    [4, 4, 'unlocked'],
    [6, 6, 'locked'],
    [6, 0, 'locked'],
    [-1, 0, 'locked'],
    [1, 6, 'locked'],
  ] as const) {
    if (a.state.status === 'locked') await a.vault.unlock(MASTER_PASSWORD);
    uptime.mockReturnValue(0);
    a.vault.suspend();
    a.device.clock.jump(onTheClock * MINUTE);
    uptime.mockReturnValue(awake * MINUTE);
    // iOS reports "inactive" again on the way back.
    a.vault.suspend();
    a.vault.resume();
    expect([a.state.status, a.state.entries.length], `${onTheClock}, ${awake}`).toEqual([
      status,
      status === 'locked' ? 0 : 1,
    ]);
  }
});

test('where timers run, the keys go after five minutes without waiting for a return', async () => {
  const { a } = await twoPhones('Bank');
  a.vault.suspend();
  a.vault.resume();
  a.device.clock.advance(6 * MINUTE);
  expect(a.state.status).toBe('unlocked');
  a.vault.suspend();
  a.device.clock.advance(5 * MINUTE);
  expect(a.state).toMatchObject(LOCKED);
});

test('a lock wins over an unlock that is still hashing, and over a sync under way', async () => {
  const { a, b } = await twoPhones('Bank');
  a.proxy.handle = ({ method, forward }) => {
    if (method === 'POST') a.vault.lock();
    return forward();
  };
  await a.put('Mail');
  expect(a.state).toMatchObject({ ...LOCKED, syncError: undefined });
  await expect(a.vault.save(login('Late'))).rejects.toMatchObject({ code: 'vaultLocked' });

  const { argon2id } = quickVaultPlatform;
  vi.spyOn(quickVaultPlatform, 'argon2id').mockImplementationOnce((...args) => {
    a.vault.lock();
    return argon2id(...args);
  });
  await expect(a.vault.unlock(MASTER_PASSWORD)).rejects.toMatchObject({ code: 'vaultLocked' });
  expect(a.state).toMatchObject(LOCKED);

  a.proxy.behave();
  await a.relaunch();
  await b.vault.sync();
  expect([a.shown.length, b.shown.length, a.state.unsent]).toEqual([2, 2, 0]);
});

test('check 4: after locking no key or plaintext is left, and nothing stored or sent ever held one', async () => {
  const { server, owner, a } = await twoPhones();
  const keysInUse: Uint8Array[] = [];
  const secrets = [
    'Secret bank',
    'hunter2-hunter2',
    'provider-password',
    MASTER_PASSWORD,
    NEW_PASSWORD,
  ];
  vi.spyOn(quickVaultPlatform, 'loadSodium').mockResolvedValue({
    ...sodium,
    crypto_kdf_derive_from_key(length, id, context, vaultKey) {
      const derived = sodium.crypto_kdf_derive_from_key(length, id, context, vaultKey);
      for (const key of id === 1 ? [vaultKey, derived] : []) {
        keysInUse.push(key);
        secrets.push(sodium.to_base64(key), sodium.to_hex(key), key.join());
      }
      return derived;
    },
  });
  await a.device.relaunch();
  const writes = [
    vi.spyOn(a.device.platform.storage, 'set'),
    vi.spyOn(a.device.platform.keystore, 'set'),
  ];
  const sent: string[] = [];
  a.proxy.handle = ({ path, body, forward }) => {
    sent.push(path + body);
    return forward();
  };

  await a.vault.unlock(MASTER_PASSWORD);
  await a.put('Secret bank', 'hunter2-hunter2');
  await connect(a, owner, 'provider-password');
  await a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
  await a.setOnline(false);
  await a.put('Secret bank', 'hunter2-hunter2 queued');
  a.vault.lock();

  expect(keysInUse.length).toBeGreaterThanOrEqual(4);
  expect(keysInUse.filter((key) => key.some(Boolean))).toEqual([]);
  const everything = [
    inspect([a.vault, a.state, a.vault.state.getInitialState()], { depth: null, showHidden: true }),
    ...writes.flatMap(({ mock }) => mock.calls.flat()),
    ...sent,
    ...server.printed,
    await everyByteUnder(server.dataDir),
  ].join();
  expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
});

describe('biometric unlock', () => {
  async function lockedWithBiometrics() {
    const { a, b } = await twoPhones('Bank');
    expect(a.device.secrets.has('vaultKey')).toBe(false);
    await a.vault.setBiometrics(true);
    await a.device.relaunch();
    await a.vault.sync();
    return { a, b, keystore: a.device.platform.keystore };
  }

  test('opens without hashing, follows a password change, and leaves no key when turned off', async () => {
    const { a, b } = await lockedWithBiometrics();
    await b.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
    await a.vault.enterNewPassword(NEW_PASSWORD);
    a.vault.lock();
    const argon2id = vi.spyOn(quickVaultPlatform, 'argon2id');
    await a.vault.unlockWithBiometrics();
    expect(a.shown).toEqual(['Bank: Bank-secret']);
    expect(argon2id).not.toHaveBeenCalled();

    await a.vault.setBiometrics(false);
    expect([a.state.biometrics, a.device.secrets.has('vaultKey')]).toEqual([false, false]);
  });

  test('a cancelled prompt keeps it on; changed fingerprints turn it off', async () => {
    const { a, keystore } = await lockedWithBiometrics();
    vi.spyOn(keystore, 'get')
      .mockRejectedValueOnce(new Error('cancelled'))
      .mockResolvedValueOnce(null);
    await expect(a.vault.unlockWithBiometrics()).rejects.toMatchObject({
      code: 'biometricsFailed',
    });
    expect(a.state).toMatchObject({ ...LOCKED, biometrics: true });
    await expect(a.vault.unlockWithBiometrics()).rejects.toMatchObject({
      code: 'biometricsChanged',
    });
    expect(a.state).toMatchObject({ ...LOCKED, biometrics: false });
    await a.vault.unlock(MASTER_PASSWORD);
    expect(a.shown).toHaveLength(1);
  });

  test('a failing keystore is reported, keeps nobody out, and has no fallback', async () => {
    const { a } = await twoPhones('Bank');
    await a.vault.setFetchAutomatically(false);
    vi.spyOn(a.device.platform.keystore, 'set').mockRejectedValue(new Error('broken'));
    await expect(a.vault.setBiometrics(true)).rejects.toMatchObject({ code: 'biometricsFailed' });
    await expect(a.vault.setFetchAutomatically(true)).rejects.toMatchObject({
      code: 'keystoreFailed',
    });
    a.vault.lock();
    expect(a.state).toMatchObject({ canFetch: false, biometrics: false });
    await a.vault.unlock(MASTER_PASSWORD);
    expect(a.state).toMatchObject({ status: 'unlocked', keystoreFailed: true });
  });
});
