import { allPages, notesApi, NoteSummary, previewOf } from '@docvault/protocol';
import { z } from 'zod';

import { outgrownBy } from './lineage';
import { textOf } from './replica';
import { ROLLBACK_AREA } from './restores';
import { hasUnsentWork, type LocalNote, type Shelf } from './shelf';
import { coalesce } from '../api/coalesce';
import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

const NOTES_KEPT_OFFLINE = 200;

export type ListedNote = Pick<NoteSummary, 'id' | 'title' | 'preview' | 'role' | 'updatedAt'> & {
  hasUnsentWork: boolean;
};

const latestFirst = (a: { updatedAt: string }, b: { updatedAt: string }): number =>
  Date.parse(b.updatedAt) - Date.parse(a.updatedAt);

/** The server's list, with what this device knows better. A null is a note that is gone. */
export function mergeList(
  summaries: NoteSummary[],
  local: Map<string, LocalNote | null>
): ListedNote[] {
  const listed = new Map<string, ListedNote>(
    summaries.map((summary) => [summary.id, { ...summary, hasUnsentWork: false }])
  );
  for (const [id, note] of local) {
    if (!note) listed.delete(id);
    else if (hasUnsentWork(note) || !(note.isNew || listed.has(id)))
      listed.set(id, {
        id,
        title: note.title,
        role: note.role,
        updatedAt: note.updatedAt,
        preview: previewOf(textOf(note.replica)),
        hasUnsentWork: hasUnsentWork(note),
      });
  }
  return [...listed.values()].sort(latestFirst);
}

/** The list of notes. It also fetches the latest ones' text, so that they open offline. */
export function createSummaries(
  account: Account,
  shelf: Shelf,
  isInUse: (id: string) => boolean
): Resource<NoteSummary[]> {
  const { api, rollback } = account;
  const summaries = createResource(account, {
    cacheKey: 'noteSummaries',
    schema: z.array(NoteSummary),
    topics: ['notes', 'shares'],
    load: () => allPages((cursor) => api.call(notesApi.summaries, { query: { cursor } })),
  });
  const fetched = new Map<string, string>();

  /** After a restore, the device's copy may be the only one. */
  async function replaceCopy(id: string, note: LocalNote | null): Promise<void> {
    if (await rollback.isPending(ROLLBACK_AREA)) return fetched.clear();
    if (!note || !isInUse(id)) await shelf.cache(id, note);
  }

  async function fetchText({ id, role, version, title }: NoteSummary): Promise<void> {
    const stamp = `${version}/${role}/${title}`;
    if (isInUse(id) || fetched.get(id) === stamp) return;
    const kept = await shelf.cached(id);
    if (kept?.replica.version !== version || kept.title !== title || kept.role !== role) {
      const note = await api.call(notesApi.get, { params: { id } });
      // The server has lost that copy's version. Opening the note sends it back.
      if (kept && role !== 'viewer' && note.version < kept.replica.version) return;
      const replica = { version: note.version, base: note.content };
      const known = { id, role, title: note.title, updatedAt: note.updatedAt, replica };
      const next = { ...known, isNew: false, isRenamed: false };
      await replaceCopy(id, { ...next, outgrown: kept && outgrownBy(kept, next) });
    }
    fetched.set(id, stamp);
  }

  const fetchTexts = coalesce(async () => {
    const latest = [...(summaries.state.getState().value ?? [])].sort(latestFirst);
    for (const summary of latest.slice(0, NOTES_KEPT_OFFLINE)) await fetchText(summary);
  });

  summaries.state.subscribe(({ value }, { value: previous }) => {
    if (value === previous) return;
    const remaining = new Set(value?.map(({ id }) => id));
    for (const { id } of previous ?? [])
      if (!remaining.has(id)) {
        fetched.delete(id);
        replaceCopy(id, null).catch(() => undefined);
      }
    // The next list tries again.
    fetchTexts().catch(() => undefined);
  });
  return summaries;
}
