import type { KeptCopies, Original } from '@docvault/core/drive';
import { Failure } from '@docvault/protocol';
import { clear, createStore, get, keys, promisifyRequest, set } from 'idb-keyval';

const WHOLE = 'whole';

/** Each Blob is stored under `[key, name]`. */
export function createKeptCopies(userId: string): KeptCopies {
  const store = createStore(`kept-${userId}`, 'files');
  const addresses = new Map<string, string>();

  async function find(key: string, name: string): Promise<Original | undefined> {
    const blob = await get<Blob>([key, name], store);
    if (!blob) return undefined;
    const uri = addresses.get(key + name) ?? URL.createObjectURL(blob);
    addresses.set(key + name, uri);
    return { uri, blob };
  }

  const put = (key: string, name: string, blob: Blob): Promise<void> =>
    set([key, name], blob, store).catch(() => Promise.reject(new Failure('deviceFull')));

  function revokeAddresses(key = ''): void {
    for (const [place, uri] of addresses)
      if (place.startsWith(key) && addresses.delete(place)) URL.revokeObjectURL(uri);
  }

  return {
    keys: async () => [...new Set((await keys<[string, string]>(store)).map(([key]) => key))],
    find: (key) => find(key, WHOLE),
    findPicture: async (key, name) => (await find(key, name))?.uri,
    savePicture: (key, name, bytes) =>
      put(key, name, new Blob([bytes.slice()], { type: 'image/jpeg' })),
    async save(key, { sizeBytes }, url) {
      // Otherwise a browser that runs short of room may clear the whole site.
      navigator.storage.persist();
      const reply = await fetch(url).catch(() => undefined);
      const blob = await reply?.blob().catch(() => undefined);
      if (!reply?.ok || blob?.size !== sizeBytes) throw new Failure('offline');
      // A Blob's address has the app's origin, so it must not show what the server would not.
      const isShown = reply.headers.get('content-disposition')?.startsWith('inline');
      await put(key, WHOLE, isShown ? blob : blob.slice(0, sizeBytes, 'application/octet-stream'));
    },
    async drop(key) {
      revokeAddresses(key);
      const all = IDBKeyRange.bound([key], [key, []]);
      await store('readwrite', (files) => promisifyRequest(files.delete(all)));
    },
    async clear() {
      revokeAddresses();
      await clear(store);
    },
  };
}
