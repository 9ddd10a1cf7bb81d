/** A phone has the whole app from the start. */
export async function fetchDeferred(): Promise<void> {}
