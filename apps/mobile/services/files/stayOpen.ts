import type { Account } from '@docvault/core';
import type { Drive } from '@docvault/core/drive';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'uploads';

/** Keeps the screen on while files are moving, since the system suspends an app that is not shown. */
export function stayOpen({ ended }: Account, { queue, backup }: Drive): void {
  const queues = backup ? [queue, backup.queue] : [queue];
  let isAwake = false;
  function update(): void {
    const wanted = !ended.aborted && queues.some((each) => each.count('uploading') > 0);
    if (wanted === isAwake) return;
    isAwake = wanted;
    // Android refuses while the app has no window, as in the background task.
    (wanted ? activateKeepAwakeAsync : deactivateKeepAwake)(TAG).catch(() => (isAwake = false));
  }
  for (const { state } of queues) state.subscribe(update);
  ended.addEventListener('abort', update);
}
