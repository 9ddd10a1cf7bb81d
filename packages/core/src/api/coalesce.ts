/**
 * Runs `task` one at a time. Calls made during a run share one further run, so each caller waits
 * for a run that started after it asked.
 */
export function coalesce<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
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

/** The same for a task with an argument: each run takes those of all the calls that share it. */
export function inBatches<Item>(
  task: (items: Item[]) => Promise<void>
): (item: Item) => Promise<void> {
  const items: Item[] = [];
  const run = coalesce(() => task(items.splice(0)));
  return (item) => {
    items.push(item);
    return run();
  };
}
