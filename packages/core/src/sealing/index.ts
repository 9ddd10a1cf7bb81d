import { sealing } from '@docvault/protocol';

import type { KeyValueStore } from '../basics/platform';
import type { Sodium } from '../vault/contract/platform';
import { Cipher, utf8 } from '../vault/keys/cipher';

/** Starts each sealed row, before its nonce and cipher. Format 1 stored JSON, where it cannot occur. */
const MARK = 'sealed\n';
/** Present once the rows of format 1 have been sealed. */
const MIGRATED = 'sealed';
// The vault is sealed already, and must open on a new phone, where the keystore does not follow.
const VAULT_ROW = /\/vault\/(head|shard\/[^/]+)$/;

export interface KeyKeeper {
  get(): Promise<string | null>;
  set(key: string): Promise<void>;
}

interface Sealer {
  seal(name: string, text: string): string;
  /** Null for a row of another key. */
  open(name: string, row: string | null | undefined): string | null;
}

function sealerOf(sodium: Sodium, key: Uint8Array): Sealer {
  const box = new Cipher(sodium);
  return {
    seal(name, text) {
      if (VAULT_ROW.test(name)) return text;
      const { nonce, cipher } = box.seal(key, name, utf8(text));
      return `${MARK}${nonce}\n${cipher}`;
    },
    open(name, row) {
      if (!row?.startsWith(MARK)) return row ?? null;
      const [, nonce = '', cipher = ''] = row.split('\n');
      const plain = box.open(key, name, { nonce, cipher });
      return plain ? sodium.to_string(plain) : null;
    },
  };
}

async function sealOldRows(device: KeyValueStore, { seal }: Sealer): Promise<void> {
  if (await device.get(MIGRATED)) return;
  for (const name of await device.keys()) {
    const row = await device.get(name);
    if (row && !row.startsWith(MARK)) await device.set(name, seal(name, row));
  }
  await device.set(MIGRATED, 'true');
}

/** Seals what goes into `device`, under a key that it draws once and leaves with `keeper`. */
export function sealedStorage(
  device: KeyValueStore,
  keeper: KeyKeeper,
  loadSodium: () => Promise<Sodium>
): KeyValueStore {
  let starting: Promise<Sealer> | undefined;

  async function start(): Promise<Sealer> {
    const [sodium, kept] = await Promise.all([loadSodium(), keeper.get()]);
    const key = kept ? sodium.from_base64(kept) : sodium.randombytes_buf(sealing.keyBytes);
    if (!kept) await keeper.set(sodium.to_base64(key));
    const sealer = sealerOf(sodium, key);
    // On a full device the old rows still open, and the next launch goes on with them.
    await sealOldRows(device, sealer).catch(() => undefined);
    return sealer;
  }

  // Every call waits here, which keeps them in order. The keystore fails until the first unlock.
  function started(): Promise<Sealer> {
    starting ??= start().catch((error: unknown) => {
      starting = undefined;
      throw error;
    });
    return starting;
  }

  return {
    get: (name) => started().then(async ({ open }) => open(name, await device.get(name))),
    getMany: (names) =>
      started().then(async ({ open }) => {
        const rows = await device.getMany(names);
        return names.map((name, position) => open(name, rows[position]));
      }),
    set: (name, text) => started().then(({ seal }) => device.set(name, seal(name, text))),
    remove: (names) => started().then(() => device.remove(names)),
    keys: () => started().then(() => device.keys()),
  };
}
