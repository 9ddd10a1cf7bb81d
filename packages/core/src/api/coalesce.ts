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

/**
 * The same for a task with an argument: each run takes those of all the calls that share it, and may
 * give a result for each.
 */
export function inBatches<Item, Result = undefined>(
  task: (items: Item[]) => Promise<Result[] | void>
): (item: Item) => Promise<Result | undefined> {
  const items: Item[] = [];
  const run = coalesce(() => task(items.splice(0)));
  return async (item) => {
    const position = items.push(item) - 1;
    return (await run())?.[position];
  };
}
