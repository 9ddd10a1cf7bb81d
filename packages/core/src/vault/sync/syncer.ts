import { hasCode, SECOND } from '@docvault/protocol';

import { exchange } from './exchange';
import { alone } from './remote';
import { coalesce } from '../../api/coalesce';
import type { Parts } from '../device/parts';

const RETRY_AFTER = 30 * SECOND;

export interface Syncer {
  /** Checks every row. */
  thorough(): Promise<void>;
  /** Trusts the server's word that nothing has changed. */
  quick(): Promise<void>;
}

/** Syncs on request, when told of a change, on reconnecting, and again after failing to send. */
export function createSyncer(parts: Parts): Syncer {
  const { account, copy, kept } = parts;
  const { clock, network } = account.platform;
  let wantsThorough = false;
  let cancelRetry: (() => void) | undefined;

  const quick = coalesce(async () => {
    cancelRetry?.();
    if (account.ended.aborted) return;
    const thorough = wantsThorough;
    wantsThorough = false;
    parts.report({ syncing: true });
    let syncError: unknown;
    try {
      await alone(parts, () => exchange(parts, thorough));
    } catch (error) {
      wantsThorough ||= thorough;
      if (!hasCode(error, 'vaultLocked')) syncError = error;
      if (copy.opened?.edits.length || copy.saved?.device.doubts.triedKeyNonce)
        cancelRetry = clock.after(RETRY_AFTER, quick);
    }
    await kept.follow();
    parts.report({ syncing: false, syncError });
  });

  const stops = [
    account.live.onChanged('vault', quick),
    network.subscribe(({ online }) => online && quick()),
    () => cancelRetry?.(),
  ];
  account.ended.addEventListener('abort', () => stops.forEach((stop) => stop()));
  account.rollback.subscribe('vault', () => alone(parts, () => exchange(parts, true)));

  return {
    quick,
    thorough() {
      wantsThorough = true;
      return quick();
    },
  };
}
