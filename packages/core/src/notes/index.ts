import { hasCode, notesApi } from '@docvault/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Selection } from './deltas';
import type { EditorState } from './document';
import { createSummaries, mergeList, type ListedNote } from './list';
import { NoteSync, type SyncHost } from './noteSync';
import { differingCopies, ROLLBACK_AREA, watchForRestore } from './restores';
import { blankNote, hasUnsentWork, Shelf, type LocalNote } from './shelf';
import type { ResourceState } from '../api/resource';
import type { Account } from '../session/account';

export type { Selection } from './deltas';
export type { EditorState } from './document';
export type { ListedNote } from './list';
export type { Cursor } from './peers';

export interface NoteEditor {
  state: StoreApi<EditorState>;
  /** Takes the whole text of the input. It throws `noteTooLarge` past the limit, and changes nothing. */
  type(text: string): void;
  rename(title: string): void;
  select(selection: Selection): void;
  /** Resolves once the note is saved on the device and has been offered to the server. */
  sync(): Promise<void>;
  /** Unsent work goes on syncing afterwards. */
  close(): void;
}

export interface Notes {
  state: StoreApi<ResourceState<ListedNote[]>>;
  refresh(): Promise<void>;
  /** With `orCreate`, an id that this device does not know starts a note, kept once it is written in. */
  open(id: string, options?: { orCreate?: boolean }): Promise<NoteEditor>;
  remove(id: string): Promise<void>;
}

export function createNotes(account: Account): Notes {
  const { api, live, platform, ended } = account;
  const shelf = new Shelf(account);
  const active = new Map<string, NoteSync>();
  const openEditors = new Set<{ sync: NoteSync }>();
  const summaries = createSummaries(account, shelf, (id) => active.has(id));
  const state = createStore<ResourceState<ListedNote[]>>(() => ({
    value: undefined,
    error: undefined,
  }));

  function publish(): void {
    const { value, error } = summaries.state.getState();
    const local = new Map<string, LocalNote | null>();
    for (const [id, { document }] of active) {
      const { phase } = document.state.getState();
      if (phase === 'ready') local.set(id, document.note);
      if (phase === 'gone') local.set(id, null);
    }
    const listed = mergeList(value ?? [], local);
    state.setState({ value: value || listed.length > 0 ? listed : undefined, error });
  }

  const isIdle = (sync: NoteSync): boolean =>
    !hasUnsentWork(sync.document.note) && ![...openEditors].some((open) => open.sync === sync);

  async function retire(sync: NoteSync): Promise<void> {
    const { id } = sync.document.note;
    // The list must have the note before the local copy stops standing in for it.
    if (isIdle(sync)) await summaries.refresh();
    if (!isIdle(sync) || active.get(id) !== sync) return;
    active.delete(id);
    sync.stop();
    publish();
  }

  const host: SyncHost = {
    account,
    shelf,
    hasServerGoneBack: watchForRestore(account),
    onCopy: (slot, copy) => resume(slot, copy).sync(),
    onRest(sync) {
      publish();
      retire(sync);
    },
  };

  function track(slot: string, note: LocalNote): NoteSync {
    const sync = new NoteSync(host, slot, note);
    active.set(note.id, sync);
    return sync;
  }

  function resume(slot: string, note: LocalNote): NoteSync {
    const sync = track(slot, note);
    sync.document.update({}, { phase: 'ready' });
    sync.save();
    publish();
    return sync;
  }

  const restored = shelf.drafts().then((drafts) => {
    for (const { slot, note } of drafts) if (!active.has(note.id)) resume(slot, note).sync();
  });

  async function syncOf(id: string, orCreate: boolean): Promise<NoteSync> {
    await restored;
    const cached = await shelf.cached(id);
    const known = active.get(id);
    if (known) return known;
    const blank = blankNote(id, new Date(platform.clock.now()).toISOString());
    if (cached || orCreate) return resume(platform.randomId(), cached ?? blank);
    return track(platform.randomId(), { ...blank, isNew: false });
  }

  account.rollback.subscribe(ROLLBACK_AREA, async () => {
    await restored;
    for (const copy of await differingCopies(account, shelf))
      if (!active.has(copy.id)) resume(platform.randomId(), copy);
    const doubted = [...active.values()];
    for (const sync of doubted) sync.doubt();
    // Each is a draft from here on, and goes on syncing by itself if this round fails.
    for (const sync of doubted) await sync.sync();
  });
  summaries.state.subscribe(publish);
  live.socket
    .on('connect', () => active.forEach((sync) => sync.rejoin()))
    .on('disconnect', () =>
      active.forEach((sync) => {
        sync.document.disconnected();
        sync.rejoin();
      })
    )
    .on('share:revoked', ({ itemId }) => active.get(itemId)?.rejoin())
    .on('note:update', ({ noteId, ...revision }) => active.get(noteId)?.receive(revision))
    .on('note:renamed', ({ noteId, title }) => {
      const document = active.get(noteId)?.document;
      // The echo of our own title would take away a space that was just typed.
      if (document && !document.note.isRenamed && document.note.title.trim() !== title)
        document.update({ title });
    })
    .on('note:cursor', (cursor) => {
      const sync = active.get(cursor.noteId);
      if (sync?.document.peers.moved(cursor, sync.document.note.replica.version)) sync.sendCursor();
      sync?.document.showCursors();
    })
    .on('note:left', ({ noteId, peerId }) => {
      const document = active.get(noteId)?.document;
      document?.peers.left(peerId);
      document?.showCursors();
    })
    .on('changed', ({ topic }) => {
      if (topic !== 'shares') return;
      for (const sync of active.values()) if (sync.document.note.role !== 'owner') sync.rejoin();
    });
  ended.addEventListener('abort', () => active.forEach((sync) => sync.stop()));
  account.onLeaving({
    unsent: () =>
      [...active.values()].filter(({ document }) => hasUnsentWork(document.note)).length,
  });

  return {
    state,
    refresh: summaries.refresh,

    async open(id, { orCreate = false } = {}) {
      const sync = await syncOf(id, orCreate);
      const { document } = sync;
      const editor = { sync };
      openEditors.add(editor);
      sync.sync();
      return {
        state: document.state,
        type(text) {
          document.type(text);
          sync.changed();
        },
        rename(title) {
          document.rename(title);
          sync.changed();
        },
        select(selection) {
          const { start, end } = document.state.getState().selection;
          if (start === selection.start && end === selection.end) return;
          document.state.setState({ selection });
          sync.sendCursor();
        },
        sync: sync.sync,
        close() {
          openEditors.delete(editor);
          publish();
          sync.sync();
        },
      };
    },

    async remove(id) {
      const sync = await syncOf(id, false);
      sync.isDeleting = true;
      try {
        await api.call(notesApi.remove, { params: { id } }).catch((error: unknown) => {
          if (!hasCode(error, 'notFound') && !sync.document.note.isNew) throw error;
        });
        await sync.lose();
      } finally {
        sync.isDeleting = false;
        host.onRest(sync);
      }
    },
  };
}
