import { Failure } from '@docvault/protocol';

import type { KeptCopies } from '../../src/drive';

/** A device's kept contents: their bytes on its `disk`, and their pictures in `kept`. */
export function keptIn(
  kept = new Map<string, Map<string, Uint8Array>>(),
  disk = new Map<string, Buffer>(),
  system = { freeBytes: Infinity }
): KeptCopies {
  return {
    keys: async () => [...kept.keys()],
    find: async (key) => (kept.has(key) ? { uri: `kept://${key}` } : undefined),
    async save(key, { sizeBytes }, url) {
      if (sizeBytes > system.freeBytes) throw new Failure('deviceFull');
      disk.set(`kept://${key}`, Buffer.from(await (await fetch(url)).arrayBuffer()));
      kept.set(key, new Map());
    },
    findPicture: async (key, name) => (kept.get(key)?.has(name) ? `kept://${name}` : undefined),
    savePicture: async (key, name, bytes) => void kept.get(key)!.set(name, bytes),
    drop: async (key) => void (kept.delete(key) && disk.delete(`kept://${key}`)),
    clear: async () => kept.clear(),
  };
}
