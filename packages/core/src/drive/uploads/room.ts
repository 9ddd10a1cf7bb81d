import { heldBytes, MINUTE, type User } from '@docvault/protocol';

import type { UploadQueue } from './queue';
import type { QueuedUpload } from './records';
import type { Account } from '../../session/account';

const ASK_EVERY = 5 * MINUTE;

export const freeBytes = (user: User | undefined): number =>
  user ? user.quotaBytes - heldBytes(user) : 0;

export interface RoomWatch {
  /** Tries the smallest refused upload of each folder. */
  probe(): Promise<void>;
  /** Call it for each upload that arrives. */
  noteArrival(id: string): Promise<void>;
}

/**
 * Starts again the uploads that were refused for room. The profile tells when the user has made
 * some. It does not tell of the owner of a shared folder, or of versions that have become old enough
 * to give way, so now and then one upload finds out.
 */
export function watchForRoom({ profile, platform, ended }: Account, queue: UploadQueue): RoomWatch {
  const probes = new Set<string>();
  let cancelProbe: (() => void) | undefined;

  function refused(): QueuedUpload[] {
    if (queue.count('failed') === 0) return [];
    return queue.state
      .getState()
      .uploads.filter(({ state, reason }) => state === 'failed' && reason === 'storageFull')
      .sort((a, b) => Number(a.sizeBytes) - Number(b.sizeBytes));
  }

  async function retry(uploads: QueuedUpload[]): Promise<void> {
    await Promise.allSettled(uploads.map(({ id }) => queue.retry(id)));
  }

  function probe(): Promise<void> {
    const largestFirst = refused().reverse();
    const smallest = [...new Map(largestFirst.map((each) => [each.folderId, each])).values()];
    for (const { id } of smallest) probes.add(id);
    return retry(smallest);
  }

  queue.state.subscribe(() => {
    if (queue.count('failed') === 0 || ended.aborted) return;
    cancelProbe ??= platform.clock.after(ASK_EVERY, () => {
      cancelProbe = undefined;
      probe();
    });
  });
  ended.addEventListener('abort', () => cancelProbe?.());
  profile.state.subscribe((now, before) => {
    let room = freeBytes(now.value);
    if (room > freeBytes(before.value))
      retry(refused().filter(({ sizeBytes }) => (room -= Number(sizeBytes)) >= 0));
  });

  return {
    probe,
    async noteArrival(id) {
      if (probes.delete(id)) await retry(refused());
    },
  };
}
