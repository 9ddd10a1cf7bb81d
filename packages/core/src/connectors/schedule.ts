import { DAY, hasCode, SECOND, type ConnectorAccount } from '@docvault/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '../api/coalesce';
import type { Resource } from '../api/resource';
import type { Account } from '../session/account';
import type { Vault } from '../vault/contract/types';

/** Keeps a phone that is offline, or whose clock is ahead, from asking without pause. */
const SHORTEST_PAUSE = 30 * SECOND;
/** The same sealed credentials would fail in the same way each time. */
const LASTING = ['credentialsDamaged', 'credentialsRevoked', 'invalidRequest', 'gone'] as const;

export interface Schedule {
  /** The nonces of credentials that this device cannot run with. They have to be typed again. */
  unusable: StoreApi<{ nonces: string[] }>;
  /** Starts each run that is due. It uses no timer and never rejects, so a background task may call it. */
  runDue(): Promise<void>;
  /** Runs what is due now, and then as it falls due, until the returned function is called. */
  keepSchedule(): () => void;
}

export function createSchedule(
  { platform: { clock }, live, ended }: Account,
  vault: Vault,
  accounts: Resource<ConnectorAccount[]>,
  start: (due: ConnectorAccount) => Promise<void>
): Schedule {
  const unusable = createStore<{ nonces: string[] }>(() => ({ nonces: [] }));
  let lastLook = -Infinity;

  function dueTime({ dueAt, nonce }: ConnectorAccount): number {
    const usable = nonce && !unusable.getState().nonces.includes(nonce);
    return dueAt && usable ? Date.parse(dueAt) : Infinity;
  }

  // A new account is due at once, even on a phone whose clock is behind the server's.
  const isDue = (each: ConnectorAccount): boolean =>
    each.state === 'idle' ? dueTime(each) < Infinity : dueTime(each) <= clock.now();

  const runDue = coalesce(async () => {
    lastLook = clock.now();
    await vault.ready;
    if (!vault.state.getState().canFetch) return;
    // Never from the cache: another phone may have had these credentials refused since.
    await accounts.refresh();
    const { value = [], error } = accounts.state.getState();
    if (error) return;
    for (const due of value.filter(isDue))
      await start(due).catch((failure: unknown) => {
        if (hasCode(failure, ...LASTING))
          unusable.setState(({ nonces }) => ({ nonces: [...nonces, due.nonce ?? ''] }));
      });
  });

  function keepSchedule(): () => void {
    let cancelTimer: (() => void) | undefined;

    function setTimer(): void {
      cancelTimer?.();
      const now = clock.now();
      // An idle account is left a moment to the device that saved it, where the user is present.
      const times = (accounts.state.getState().value ?? []).map((each) =>
        Math.max(dueTime(each), each.state === 'idle' ? now + SHORTEST_PAUSE : 0)
      );
      const next = Math.max(Math.min(...times), lastLook + SHORTEST_PAUSE);
      if (next < Infinity)
        cancelTimer = clock.after(Math.min(Math.max(next - now, 0), DAY), runDue);
    }

    const stops = [
      accounts.state.subscribe(setTimer),
      live.state.subscribe(({ connected }, before) => {
        if (connected && !before.connected) runDue();
      }),
      vault.state.subscribe(({ canFetch }, before) => {
        if (!canFetch || before.canFetch) return;
        unusable.setState({ nonces: [] });
        runDue();
      }),
      () => cancelTimer?.(),
    ];
    const stop = (): void => stops.forEach((each) => each());
    ended.addEventListener('abort', stop);
    runDue();
    return stop;
  }

  return { unusable, runDue, keepSchedule };
}
