import { HOUR, SECOND } from '@docvault/protocol';

import { toTimestamp } from './basics/clock';
import type { Context } from './context';
import type { Jobs } from './jobs';
import type { ClockRecord } from './time/trustedTime';
import { shortenWaits } from './time/waits';

/** Keeps what is known of the clock across restarts, and mends what a wrong one left behind. */
export async function watchClock({ db, log, trustedTime }: Context, jobs: Jobs): Promise<void> {
  const fact = await db
    .selectFrom('serverFacts')
    .select('value')
    .where('name', '=', 'time')
    .executeTakeFirst();
  if (fact) trustedTime.resume(JSON.parse(fact.value) as ClockRecord);
  let savedAt = Infinity;

  async function look(): Promise<void> {
    const record = trustedTime.observe();
    if (Math.abs(record.seenAt - savedAt) < HOUR) return;
    await shortenWaits(db, record.seenAt);
    if (record.doubtedMs > 0)
      log.warn(
        { until: toTimestamp(record.doubtedUntil) },
        'The clock has leapt ahead. For now, the leap does not count towards the age of anything.'
      );
    const value = JSON.stringify(record);
    await db
      .insertInto('serverFacts')
      .values({ name: 'time', value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
      .execute();
    savedAt = record.seenAt;
  }
  jobs.add(10 * SECOND, look);
}
