import { SECOND } from '@docvault/protocol';

import { useArrivedParts } from './standIn';

import { loadSodium } from '~/services/sodium';

const RETRY_AFTER = 3 * SECOND;

/** Fetches all that the first screen did without, so that every screen works if the network goes. */
export async function fetchDeferred(): Promise<void> {
  try {
    useArrivedParts.setState(await import('./parts'));
    await loadSodium();
    useArrivedParts.setState(await import('../vault/StrengthMeter.tsx'));
    await Promise.allSettled(Array.from(document.fonts, (subset) => subset.load()));
  } catch {
    setTimeout(fetchDeferred, RETRY_AFTER);
  }
}
