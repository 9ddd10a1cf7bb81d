import { z } from 'zod';

import { EmailCode, SecondFactor } from './account';
import type { Endpoints } from './endpoint';
import { limits, MiB } from './limits';
import { Bytes, Id, Timestamp } from './primitives';

/** The only parameters of format 1. A client never takes others from a server. */
export const KDF_PARAMS = {
  algorithm: 'argon2id',
  memoryKiB: 65_536,
  iterations: 3,
  parallelism: 1,
} as const;
export const KdfParams = z.strictObject({
  algorithm: z.literal(KDF_PARAMS.algorithm),
  memoryKiB: z.literal(KDF_PARAMS.memoryKiB),
  iterations: z.literal(KDF_PARAMS.iterations),
  parallelism: z.literal(KDF_PARAMS.parallelism),
});
export type KdfParams = z.infer<typeof KdfParams>;

export const sealing = { keyBytes: 32, saltBytes: 16, nonceBytes: 24, tagBytes: 16 } as const;

const INDEX_BYTES = 4 * MiB;
const characters = (bytes: number): number => Math.ceil((bytes * 4) / 3);
const exactly = (bytes: number): z.ZodString => Bytes.length(characters(bytes));
const cipherOfAtMost = (bytes: number): z.ZodString =>
  Bytes.min(characters(sealing.tagBytes)).max(characters(bytes + sealing.tagBytes));
const Nonce = exactly(sealing.nonceBytes);

/** How much of `limits.vaultBytes` a sealed item takes. */
export const itemBytes = (cipher: string): number =>
  Math.floor((cipher.length * 3) / 4) - sealing.tagBytes;

// Replies are loose on purpose: a client must see a bad record to flag it and keep the others.
export const Sealed = z.object({ cipher: z.string(), nonce: z.string() });
export type Sealed = z.infer<typeof Sealed>;

export const VaultKeyInfo = z.object({
  salt: z.string(),
  kdfParams: z.unknown(),
  wrappedKey: z.string(),
  nonce: z.string(),
});
export type VaultKeyInfo = z.infer<typeof VaultKeyInfo>;

export const WellFormedKeyInfo = z.object({
  salt: exactly(sealing.saltBytes),
  kdfParams: KdfParams,
  wrappedKey: exactly(sealing.keyBytes + sealing.tagBytes),
  nonce: Nonce,
});

const VaultItem = Sealed.extend({ id: z.string(), ownerId: Id, updatedAt: Timestamp });

export const VaultContents = z.object({
  keyNonce: z.string(),
  index: Sealed,
  items: z.array(VaultItem),
});
export type VaultContents = z.infer<typeof VaultContents>;

export const StoredCredentials = z.object({
  id: z.string(),
  slug: z.string(),
  encryptedCredentials: z.string(),
  nonce: z.string(),
});
export type StoredCredentials = z.infer<typeof StoredCredentials>;

// A restore may list rows that a vault at its limit has since dropped.
const Ids = z.array(Id).max(2 * limits.vaultItems);

export const ItemsWrite = z.object({
  baseNonce: Nonce,
  index: z.object({ cipher: cipherOfAtMost(INDEX_BYTES), nonce: Nonce }),
  puts: z
    .array(z.object({ id: Id, cipher: cipherOfAtMost(limits.vaultItemBytes), nonce: Nonce }))
    .max(2 * limits.vaultItems),
  deletes: Ids,
});
export type ItemsWrite = z.infer<typeof ItemsWrite>;

export const KeyWrite = ItemsWrite.extend({
  baseNonce: Nonce.nullable(),
  key: WellFormedKeyInfo,
  connectors: z
    .array(
      z.object({
        id: Id,
        baseNonce: Nonce,
        encryptedCredentials: cipherOfAtMost(limits.vaultItemBytes),
        nonce: Nonce,
      })
    )
    .max(limits.vaultItems),
  /** Items and connector accounts that are carried over as they are. */
  unreadable: Ids,
});
export type KeyWrite = z.infer<typeof KeyWrite>;

const bodyLimit = characters(limits.vaultBytes + INDEX_BYTES) + 4 * MiB;

export const vaultApi = {
  key: {
    method: 'GET',
    path: '/vault/key',
    summary: 'The wrapped vault key',
    reply: VaultKeyInfo,
  },
  writeKey: {
    method: 'PUT',
    path: '/vault/key',
    summary: 'Creates the vault, or replaces its key and every record at once',
    body: KeyWrite,
    bodyLimit,
    repeatable: false,
  },
  reset: {
    method: 'DELETE',
    path: '/vault/key',
    summary: 'Erases the vault and all credentials',
    body: z.object({ code: EmailCode, totp: SecondFactor.optional() }),
    repeatable: false,
  },
  items: {
    method: 'GET',
    path: '/vault/items',
    summary: 'The sealed index and items, in one consistent read',
    reply: VaultContents,
  },
  writeItems: {
    method: 'POST',
    path: '/vault/items',
    summary: 'Replaces the index, with the items that changed',
    body: ItemsWrite,
    bodyLimit,
  },
  head: {
    method: 'GET',
    path: '/vault/head',
    summary: 'The nonces of the key and of the index, which every write changes',
    reply: z.object({ keyNonce: z.string(), indexNonce: z.string() }),
  },
  credentials: {
    method: 'GET',
    path: '/vault/credentials',
    summary: 'The sealed credentials that a new key must cover',
    reply: z.object({ items: z.array(StoredCredentials) }),
  },
} satisfies Endpoints;
