import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Arrival } from './uploads/delivery';
import type { QueuedUpload } from './uploads/records';
import { coalesce } from '../api/coalesce';
import type { KeyValueStore } from '../basics/platform';

const KEY = 'driveNotices';
const NAMED = 5;

const Mention = z.object({
  /** The name that the user knows it by. */
  name: z.string(),
  now: z.object({ name: z.string(), parentId: z.string().nullable() }).optional(),
});
export type Mention = z.infer<typeof Mention>;

const Notice = z.object({
  /**
   * `elsewhere`: it arrived in another folder or under another name. `conflict`: someone else had
   * replaced the file first. `tooLate`: it was stopped when it had arrived. `lost`: the server went
   * back to before it, and this device has no copy.
   */
  kind: z.enum(['elsewhere', 'conflict', 'tooLate', 'lost']),
  count: z.number(),
  /** The first few. */
  files: z.array(Mention),
});
export type Notice = z.infer<typeof Notice>;

/** What the user did not expect. It may happen in the background, so it is kept until it is read. */
export interface Notices {
  /** At most one of each kind. */
  state: StoreApi<{ notices: Notice[] }>;
  /** Neither rejects. */
  tell(kind: Notice['kind'], files: Mention[]): Promise<void>;
  dismiss(kind: Notice['kind']): Promise<void>;
}

export function createNotices(storage: KeyValueStore): Notices {
  const state = createStore<{ notices: Notice[] }>(() => ({ notices: [] }));
  const loaded = storage
    .get(KEY)
    .then((text) => state.setState({ notices: z.array(Notice).parse(JSON.parse(text ?? '[]')) }))
    .catch(() => undefined);
  const save = coalesce(() =>
    storage.set(KEY, JSON.stringify(state.getState().notices)).catch(() => undefined)
  );

  function put(kind: Notice['kind'], ...notice: Notice[]): Promise<void> {
    const others = state.getState().notices.filter((each) => each.kind !== kind);
    state.setState({ notices: [...others, ...notice] });
    return save();
  }

  return {
    state,
    dismiss: (kind) => put(kind),
    async tell(kind, added) {
      await loaded;
      if (added.length === 0) return;
      const earlier = state.getState().notices.find((each) => each.kind === kind);
      const files = [...(earlier?.files ?? []), ...added].slice(0, NAMED);
      await put(kind, Notice.parse({ kind, count: (earlier?.count ?? 0) + added.length, files }));
    },
  };
}

/** Tells of an upload that did not become what was asked. */
export async function tellSurprise(
  notices: Notices,
  { name: sentAs, pickedAs: name = sentAs, replaces }: QueuedUpload,
  { file, isInPlace }: Arrival
): Promise<void> {
  const isRenamed = file.name !== name;
  if (file.id === replaces?.fileId || (isInPlace && !isRenamed)) return;
  const now = { name: file.name, parentId: file.folderId };
  await notices.tell(replaces && isRenamed ? 'conflict' : 'elsewhere', [{ name, now }]);
}
