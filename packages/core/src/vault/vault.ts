import { createStore } from 'zustand/vanilla';

import { createAutoLock } from './actions/autoLock';
import { changePassword, forgetPasswordChange } from './actions/changePassword';
import { openCredentials, revokeCredentials, sealCredentials } from './actions/credentials';
import { addLogins, removeLogin, saveLogin, settleConflict } from './actions/edit';
import { carryOver, reset, restore, startAgain, switchVault } from './actions/recover';
import { setUp } from './actions/setUp';
import {
  enterServerPassword,
  unlock,
  unlockWithBiometrics,
  verifyPassword,
} from './actions/unlock';
import type { VaultPlatform } from './contract/platform';
import type { Vault, VaultEntry } from './contract/types';
import { DeviceCopy, type Opened } from './device/deviceCopy';
import { Drafts } from './device/drafts';
import { entriesOf } from './device/entries';
import { KeptKeys } from './device/keptKeys';
import type { Findings, Parts } from './device/parts';
import { atStakeOf, stateOf } from './state';
import { createSyncer } from './sync/syncer';
import type { Account } from '../session/account';

export function createVault(account: Account, platform: VaultPlatform): Vault {
  const findings: Findings = {};
  const copy = new DeviceCopy(account, platform, publish);
  const kept = new KeptKeys(account, copy, publish);
  const drafts = new Drafts(account, copy);
  const parts: Parts = { account, platform, copy, kept, drafts, findings, report };
  const state = createStore(() => stateOf(parts, []));
  const syncer = createSyncer(parts);
  let shown: { from: Opened | undefined; entries: VaultEntry[] } = { from: undefined, entries: [] };

  function publish(): void {
    const from = copy.opened;
    if (from !== shown.from) shown = { from, entries: from ? entriesOf(from) : [] };
    state.setState(stateOf(parts, shown.entries), true);
  }

  function report(news: Findings): void {
    Object.assign(findings, news);
    publish();
  }

  const ready = kept
    .load()
    .then(() => copy.transact(publish))
    .catch((syncError: unknown) => report({ syncError }));
  ready.then(syncer.quick);

  account.ended.addEventListener('abort', () => copy.lock());
  account.onLeaving({
    unsent: () => atStakeOf(parts),
  });

  /** Once it is done, the keystore follows the vault's key and a sync starts, which nothing waits for. */
  async function change<Result>(
    action: () => Promise<Result>,
    sync = syncer.quick
  ): Promise<Result> {
    await ready;
    try {
      const result = await action();
      await kept.follow();
      return result;
    } finally {
      sync();
    }
  }

  return {
    state,
    ready,
    setUp: (password) => change(() => setUp(parts, password)),
    unlock: (password) => change(() => unlock(parts, password), syncer.thorough),
    unlockWithBiometrics: () => change(() => unlockWithBiometrics(parts), syncer.thorough),
    lock: () => copy.lock(),
    ...createAutoLock(parts),
    verifyPassword: (password) => verifyPassword(parts, password),

    save: (login, opened) => change(() => saveLogin(parts, login, opened)),
    addAll: (logins) => change(() => addLogins(parts, logins)),
    settle: (conflict, version) => change(() => settleConflict(parts, conflict, version)),
    remove: (id) => change(() => removeLogin(parts, id)),
    drafts,
    sync: () => ready.then(syncer.thorough),

    restore: () => change(() => restore(parts)),
    enterNewPassword: (password) => change(() => enterServerPassword(parts, password)),
    switchVault: ({ copyItems }) => change(() => switchVault(parts, copyItems)),
    carryOver: (password) => change(() => carryOver(parts, password)),
    startAgain: () => change(() => startAgain(parts)),
    changePassword: (current, next) => change(() => changePassword(parts, current, next)),
    dismissPasswordChange: () => forgetPasswordChange(parts),
    reset: (proof) => change(() => reset(parts, proof)),

    setBiometrics: (on) => kept.setBiometrics(on),
    setFetchAutomatically: (on) => kept.setFetchAutomatically(on),

    sealCredentials: (place, fields) => ready.then(() => sealCredentials(parts, place, fields)),
    openCredentials: (stored) => ready.then(() => openCredentials(parts, stored, syncer.quick)),
    revokeCredentials: (timesById) => revokeCredentials(parts, timesById),
  };
}
