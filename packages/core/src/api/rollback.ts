import { SECOND, Stamp, stamps } from '@docvault/protocol';
import { z } from 'zod';

import { coalesce, inBatches } from './coalesce';
import type { StampKeeper } from './transport';
import type { KeyValueStore, Platform } from '../basics/platform';

const KEY = 'rollback';
const RETRY_AFTER = 30 * SECOND;

const Known = z.object({
  stamp: z.string().default(stamps.none),
  /** How many times the server has gone back, and how many of those each area has recovered from. */
  times: z.number().default(0),
  settled: z.record(z.string(), z.number()).default({}),
});
type Known = z.infer<typeof Known>;

/**
 * The one signal that the server was restored from a backup, and has lost what this device saw or
 * sent. It is stored with the account, so it outlasts a restart and a new sign-in.
 */
export interface Rollback {
  /** Runs `recover` after each restore, and again, at this launch or a later one, until it resolves. */
  subscribe(area: string, recover: () => Promise<unknown>): void;
  /**
   * Whether `area` has yet to recover. It is true by the time that any call to a restored server
   * settles, so ask it before erasing something because the server lacks it.
   */
  isPending(area: string): Promise<boolean>;
}

interface RollbackKeeper extends Rollback, StampKeeper {
  /** If `area` has yet to recover, runs `recover` and then records that it has. */
  settle(area: string, recover?: () => Promise<unknown>): Promise<void>;
}

/** Replies can overtake each other. */
function isLater(given: string, held: string): boolean {
  const [next, last] = [given, held].map((stamp) => Stamp.safeParse(stamp).data);
  return next !== undefined && (next.sessionId !== last?.sessionId || next.count > last.count);
}

interface Heard {
  timesWhenSent: number;
  answer: string;
}

function afterHearing(known: Known, { timesWhenSent, answer }: Heard): Known {
  // Calls that were under way together all bring the same news.
  if (known.times !== timesWhenSent) return known;
  if (answer === stamps.wentBack) return { ...known, stamp: stamps.none, times: known.times + 1 };
  return isLater(answer, known.stamp) ? { ...known, stamp: answer } : known;
}

export function createRollback(
  platform: Platform,
  storage: KeyValueStore,
  ended: AbortSignal
): RollbackKeeper {
  const recoveries: (() => Promise<void>)[] = [];

  // Read each time, since another tab may have heard from the server.
  const read = async (): Promise<Known> =>
    Known.parse(JSON.parse((await storage.get(KEY)) ?? '{}'));

  function update(change: (known: Known) => Partial<Known> | false): Promise<void> {
    return platform.exclusive(KEY, async () => {
      const known = await read();
      const changed = change(known);
      if (changed) await storage.set(KEY, JSON.stringify({ ...known, ...changed }));
    });
  }

  const settle: RollbackKeeper['settle'] = async (area, recover) => {
    const { times, settled } = await read();
    if (times === (settled[area] ?? 0)) return;
    await recover?.();
    await update((known) => ({ settled: { ...known.settled, [area]: times } }));
  };

  // Calls that go together, as uploads do, share their turns at the device's storage.
  const readTogether = coalesce(read);
  const hear = inBatches(async (replies: Heard[]) => {
    await update((known) => {
      const next = replies.reduce(afterHearing, known);
      return next !== known && next;
    });
    if (replies.some(({ answer }) => answer === stamps.wentBack))
      for (const recover of recoveries) recover();
  });

  return {
    settle,
    async present() {
      const { stamp, times } = await readTogether();
      return {
        stamp,
        async hear(answer) {
          // What a full device cannot note now, the next reply says again.
          if (answer !== stamp) await hear({ timesWhenSent: times, answer }).catch(() => undefined);
        },
      };
    },
    isPending: (area) => read().then(({ times, settled }) => times > (settled[area] ?? 0)),
    subscribe(area, recover) {
      const attempt: () => Promise<void> = coalesce(async () => {
        if (ended.aborted) return;
        await settle(area, recover).catch(() => platform.clock.after(RETRY_AFTER, attempt));
      });
      recoveries.push(attempt);
      attempt();
    },
  };
}
