import type { KeptFile } from './contents';

type WantedFile = Omit<KeptFile, 'pages'>;
/** What should be on the device, by id. */
export type Wanted = Map<string, WantedFile>;

/** Those that are not held, or only in an earlier version. */
export const missingFrom = (held: Map<string, KeptFile>, wanted: Wanted): WantedFile[] =>
  [...wanted.values()].filter(({ id, sha256 }) => held.get(id)?.sha256 !== sha256);

/** Those whose bytes are held, but that have another name now, or are kept for another reason. */
export function redescribed(held: Map<string, KeptFile>, wanted: Wanted): KeptFile[] {
  return [...held.values()].flatMap((before) => {
    const now = { ...before, ...wanted.get(before.id) };
    const isSame = now.name === before.name && String(now.markIds) === String(before.markIds);
    return now.sha256 !== before.sha256 || isSame ? [] : now;
  });
}
