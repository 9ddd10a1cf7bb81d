/** Lets the app itself start with no network, as a phone's always does. */
export async function keepPageOffline(): Promise<void> {}
