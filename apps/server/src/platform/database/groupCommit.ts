import { CompiledQuery } from 'kysely';
import { setImmediate } from 'node:timers/promises';

import type { Database } from './schema';

const LARGEST_GROUP = 32;
// A rollback goes to the latest savepoint of that name, and the commit releases them all.
const SAVEPOINT = CompiledQuery.raw('savepoint member');
const UNDO = CompiledQuery.raw('rollback to member');

interface Member {
  work: (transaction: Database) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** A member's failure undoes its own writes only. What it gives is to be called after the commit. */
async function runMember(transaction: Database, member: Member): Promise<() => void> {
  await transaction.executeQuery(SAVEPOINT);
  return member.work(transaction).then(
    (result) => () => member.resolve(result),
    async (error: unknown) => {
      // On a full disk SQLite has already undone the whole group, and this fails.
      await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
      return () => member.reject(error);
    }
  );
}

/**
 * Lets SQLite transactions that arrive together share one commit, and so one fsync. None is
 * answered, and no reader sees it, before that commit.
 */
export class GroupCommit {
  #gathering: Member[] | undefined;

  constructor(private readonly db: Database) {}

  run<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const member = { work, resolve: resolve as Member['resolve'], reject };
      if (this.#gathering && this.#gathering.length < LARGEST_GROUP) {
        this.#gathering.push(member);
        return;
      }
      const group = [member];
      this.#gathering = group;
      this.#commit(group).catch((error: unknown) => group.forEach((each) => each.reject(error)));
    });
  }

  async #commit(group: Member[]): Promise<void> {
    // No timer: the group sets off after the first whole turn of the event loop that adds nobody.
    await setImmediate();
    for (let size = 0; size < group.length; await setImmediate()) size = group.length;
    const answers = await this.db.transaction().execute(async (transaction) => {
      // While it waited for the commit before it, more could join.
      if (this.#gathering === group) this.#gathering = undefined;
      const pending: (() => void)[] = [];
      for (const member of group) pending.push(await runMember(transaction, member));
      return pending;
    });
    for (const answer of answers) answer();
  }
}
