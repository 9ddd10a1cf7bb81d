/**
 * Runs `task` one at a time. Calls made during a run share one further run, so each caller waits
 * for a run that started after it asked.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;
  return () => {
    if (!waiting) {
      waiting = last.then(() => {
        waiting = undefined;
        return task();
      });
      last = waiting.catch(() => undefined);
    }
    return waiting;
  };
}
