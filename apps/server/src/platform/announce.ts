import type { Topic } from '@docvault/protocol';

import { afterCommit, type Context } from './context';

/** Tells a user's devices to read `topics` again. */
export function announce(context: Context, userId: string, ...topics: Topic[]): void {
  afterCommit(context, (realtime) => {
    for (const topic of topics) realtime.changed(userId, topic);
  });
}
