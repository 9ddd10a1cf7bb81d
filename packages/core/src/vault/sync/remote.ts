import {
  Failure,
  hasCode,
  vaultApi,
  type Reply,
  type Sealed,
  type VaultKeyInfo,
} from '@docvault/protocol';

import type { Parts } from '../device/parts';
import type { SealedVault } from '../rules/snapshot';

const READS = 3;
const ROUNDS = 10;

/** The vault as the server claims it to be. */
export interface Remote extends SealedVault {
  key: VaultKeyInfo;
}

function orNoVault<Answer>(request: Promise<Answer>): Promise<Answer | undefined> {
  return request.catch((error: unknown) =>
    hasCode(error, 'noVault') ? undefined : Promise.reject(error)
  );
}

export async function fetchKey(parts: Parts): Promise<VaultKeyInfo | undefined> {
  const key = await orNoVault(parts.account.api.call(vaultApi.key, {}));
  parts.report({ serverKeyNonce: key?.nonce ?? null });
  return key;
}

export async function fetchHead(parts: Parts): Promise<Reply<typeof vaultApi.head> | undefined> {
  const head = await orNoVault(parts.account.api.call(vaultApi.head, {}));
  parts.report({ serverKeyNonce: head?.keyNonce ?? null });
  return head;
}

export async function fetchRemote(parts: Parts, readsLeft = READS): Promise<Remote | undefined> {
  const contents = await orNoVault(parts.account.api.call(vaultApi.items, {}));
  const key = contents && (await fetchKey(parts));
  if (!contents || !key) return undefined;
  // A password change can fall between the two reads. If they never agree, inspection will object.
  if (key.nonce !== contents.keyNonce && readsLeft > 1) return fetchRemote(parts, readsLeft - 1);
  const rows = new Map<string, Sealed>(
    contents.items.map(({ id, cipher, nonce }) => [id, { cipher, nonce }])
  );
  return { key, index: contents.index, rows };
}

/** Whatever reads from the server and then writes to it, or to the copy, runs alone, across tabs too. */
export function alone<Result>({ account }: Parts, work: () => Promise<Result>): Promise<Result> {
  return account.platform.exclusive('vault:sync', work);
}

/** Repeats a read and a write for as long as another device gets in between. */
export async function untilNotStale(round: (isFirst: boolean) => Promise<void>): Promise<void> {
  for (let count = 0; count < ROUNDS; count++) {
    try {
      return await round(count === 0);
    } catch (error) {
      if (!hasCode(error, 'stale', 'noVault')) throw error;
    }
  }
  throw new Failure('stale', 'The server keeps refusing the change');
}
