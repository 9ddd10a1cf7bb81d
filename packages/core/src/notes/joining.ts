import { hasCode } from '@docvault/protocol';

import { ask } from './channel';
import { difference } from './deltas';
import type { NoteDocument } from './document';
import { hasOutgrown, pathTo, type ServerNote } from './lineage';
import { hasEdits, textOf } from './replica';
import type { LocalNote } from './shelf';
import type { Account } from '../session/account';

interface Joining {
  account: Account;
  document: NoteDocument;
  /** The server will not take the pending edit, whatever happens. */
  isRefused: boolean;
  /** Moves the device's text to a note of its own. */
  keepCopy(): void;
}

/** Brings a restored server up to the device's text, unless another device is first. */
async function resend(account: Account, note: LocalNote, server: ServerNote): Promise<void> {
  await ask(account, 'note:update', {
    noteId: note.id,
    version: server.version,
    delta: difference(server.content, note.replica.base),
    editId: account.platform.randomId(),
    ifLatest: true,
  }).catch((error: unknown) => {
    if (!hasCode(error, 'stale')) throw error;
  });
}

/** Joins a note, and settles how the device's copy stands to the server's. No text is dropped. */
export async function join(joining: Joining): Promise<void> {
  const { account, document, isRefused, keepCopy } = joining;
  const server = await ask(account, 'note:join', { noteId: document.note.id });
  const hasCopy = document.state.getState().phase === 'ready';
  const path = hasCopy ? await pathTo(account, document.note, server) : 'tooOld';

  const { note } = document;
  const { replica } = note;
  const mayWrite = server.role !== 'viewer';
  const mayMerge = mayWrite && !isRefused;
  const wentBack = mayWrite && (path === 'wentBack' || (path === 'tooOld' && note.isInDoubt));
  const isBaseLost = wentBack && server.content !== replica.base;
  if (isBaseLost && mayMerge && hasOutgrown(note, server.content)) {
    await resend(account, note, server);
    return join(joining);
  }

  const revisions = Array.isArray(path) ? path : undefined;
  const meetsOthers =
    replica.unsent?.madeOffline && revisions?.some(({ editId }) => editId !== replica.sent?.editId);
  if (revisions && hasEdits(replica) && mayMerge && !meetsOthers) document.hold(revisions);
  else if (wentBack && !isBaseLost && mayMerge)
    document.update({ replica: { ...replica, version: server.version } });
  else {
    const nothingLost = ['', server.content, isBaseLost ? '' : replica.base];
    if (!nothingLost.includes(textOf(replica))) keepCopy();
    document.adopt(server, revisions);
  }

  const isTitleLost =
    note.isInDoubt && note.title !== server.title && hasOutgrown(note, server.title);
  const isRenamed = mayWrite && Boolean(note.isRenamed || isTitleLost);
  const title = isRenamed ? note.title : server.title;
  document.update({ role: server.role, title, isRenamed, isInDoubt: false }, { phase: 'ready' });
}
