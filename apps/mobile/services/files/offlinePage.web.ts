const BASE = location.origin + (process.env.EXPO_BASE_URL ?? '');

/** Saves the page, and the scripts and fonts that it has loaded. None of them holds a user's data. */
export async function keepPageOffline(): Promise<void> {
  const { scope } = await navigator.serviceWorker.register(`${BASE}/offline.js`, { scope: BASE });
  const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
  const needed = new Set([scope, ...loaded.filter((url) => url.startsWith(scope))]);
  const cache = await caches.open('page');
  await cache.addAll([...needed]);
  for (const { url } of await cache.keys()) if (!needed.has(url)) await cache.delete(url);
}
