import { HOUR, SECOND } from '@docvault/protocol';

import { readQueued, type Queued } from './readQueued';
import { inTransaction, type Context } from '../../platform/context';

export const RENEW_EVERY = 5 * SECOND;
/** After this, any node takes over from one that was killed. */
const LEASE = 3 * RENEW_EVERY;
const RETRY_AFTER = HOUR;

/** This node's part in one queue of the database. It reads one content at a time. */
export class ReadingQueue {
  #lastOwnerId = '';
  #claimedId: string | undefined;
  #stopped = false;

  constructor(
    private readonly context: Context,
    private readonly queuedAs: NonNullable<Queued['queuedAs']>
  ) {}

  /** Reads one content, and then more for as long as `mayGoOn`. */
  async drain(mayGoOn = (): boolean => true): Promise<void> {
    do {
      const next = await this.#findNext();
      if (!next) return;
      if (await this.#claim(next)) await this.#read(next);
    } while (!this.#stopped && mayGoOn());
  }

  async renewClaim(): Promise<void> {
    if (this.#claimedId) await this.#postpone(this.#claimedId, LEASE);
  }

  stop(): void {
    this.#stopped = true;
  }

  /** Owners take turns, in the order of their ids, so that no backlog holds up another's. */
  async #findNext(): Promise<Queued | undefined> {
    const { db, clock } = this.context;
    const after = this.#lastOwnerId;
    const next = await db
      .selectFrom('contents')
      .innerJoin('users', 'users.id', 'ownerId')
      .select(['contents.id', 'ownerId', 'sizeBytes', 'queuedAs'])
      .where('queuedAs', '=', this.queuedAs)
      .where('ownerId', '>', after)
      .where('readAfter', '<=', clock.now())
      .where('deletionRequestedAt', 'is', null)
      .orderBy('ownerId')
      .limit(1)
      .executeTakeFirst();
    this.#lastOwnerId = next?.ownerId ?? '';
    return next ?? (after ? this.#findNext() : undefined);
  }

  #claim({ id }: Queued): Promise<boolean> {
    return inTransaction(this.context, async ({ db, clock }) => {
      const { numUpdatedRows } = await db
        .updateTable('contents')
        .set({ readAfter: clock.now() + LEASE })
        .where('id', '=', id)
        .where('queuedAs', '=', this.queuedAs)
        .where('readAfter', '<=', clock.now())
        .executeTakeFirstOrThrow();
      return numUpdatedRows === 1n;
    });
  }

  async #read(content: Queued): Promise<void> {
    this.#claimedId = content.id;
    try {
      await readQueued(this.context, content).finally(() => (this.#claimedId = undefined));
    } catch (error) {
      // A damaged document is a finding. This is the store or the server failing, which may pass.
      if (!this.#stopped)
        this.context.log.error({ err: error }, `Content ${content.id} could not be read`);
      await this.#postpone(content.id, this.#stopped ? 0 : RETRY_AFTER);
    }
  }

  async #postpone(id: string, ms: number): Promise<void> {
    const { db, clock } = this.context;
    await db
      .updateTable('contents')
      .set({ readAfter: clock.now() + ms })
      .where('id', '=', id)
      .execute();
  }
}
