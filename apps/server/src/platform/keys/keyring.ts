import { LRUCache } from 'lru-cache';
import { randomBytes } from 'node:crypto';

import { KEY_BYTES, SealingKey } from './sealingKey';
import { notFound } from '../basics/refusals';
import type { Database } from '../database/schema';

/** The master key, and the users' keys that it wraps. */
export class Keyring {
  readonly master: SealingKey;
  readonly #users = new LRUCache<string, SealingKey>({ max: 10_000 });

  constructor(masterKey: Buffer) {
    this.master = new SealingKey(masterKey);
  }

  drawWrappedKey(userId: string): Buffer {
    return this.master.seal('users.wrappedKey', userId, randomBytes(KEY_BYTES));
  }

  /** Inside a transaction, `db` must be the transaction's own handle. */
  async of(db: Database, userId: string): Promise<SealingKey> {
    const known = this.#users.get(userId);
    if (known) return known;
    const user = await db
      .selectFrom('users')
      .select('wrappedKey')
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!user?.wrappedKey) throw notFound();
    const key = new SealingKey(this.master.open('users.wrappedKey', userId, user.wrappedKey));
    this.#users.set(userId, key);
    return key;
  }

  forget(userId: string): void {
    this.#users.delete(userId);
  }
}
