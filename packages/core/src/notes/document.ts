import {
  Failure,
  LONE_SURROGATE,
  MINUTE,
  type Revision,
  type Role,
  type TextDelta,
} from '@docvault/protocol';
import { createStore } from 'zustand/vanilla';

import { compose, difference, endOf, invert, moveSelection, type Selection } from './deltas';
import { outgrownBy, type ServerNote } from './lineage';
import { Peers, type Cursor } from './peers';
import { edited, editsOf, fitsInNote, revised, textOf } from './replica';
import { hasUnsentWork, type LocalNote } from './shelf';
import { Typing } from './typing';
import type { Account } from '../session/account';

export interface EditorState {
  /** `unavailable`: offline, with no copy on this device. `gone`: deleted, or no longer shared. */
  phase: 'loading' | 'ready' | 'unavailable' | 'gone';
  title: string;
  text: string;
  role: Role;
  /** False until the server has the note. Only then can it be shared. */
  isOnServer: boolean;
  hasUnsentWork: boolean;
  selection: Selection;
  /** Rises when others change the text: the input must then put its caret back at `selection`. */
  remoteChanges: number;
  cursors: Cursor[];
  /** The "(conflict)" note that holds what could not be merged. */
  copyId: string | undefined;
  /** Why the last change could not be kept. */
  saveError: unknown;
}

const wholeText = (text: string): string => text.replace(LONE_SURROGATE, '\ufffd');

/** One note in memory, and what its editor shows. It does no input or output. */
export class NoteDocument {
  readonly state = createStore<EditorState>(() => ({
    phase: 'loading',
    title: '',
    text: '',
    role: 'viewer',
    isOnServer: false,
    hasUnsentWork: false,
    selection: { start: 0, end: 0 },
    remoteChanges: 0,
    cursors: [],
    copyId: undefined,
    saveError: undefined,
  }));
  readonly peers: Peers;
  private readonly typing: Typing;
  /** Revisions that arrived before their turn. */
  private readonly early = new Map<number, Revision>();
  private revisedAt = -Infinity;

  constructor(
    private readonly account: Account,
    public note: LocalNote
  ) {
    this.peers = new Peers(account.platform.clock);
    this.typing = new Typing(account.platform.clock);
  }

  private now(): string {
    return new Date(this.account.platform.clock.now()).toISOString();
  }

  update(change: Partial<LocalNote>, view: Partial<EditorState> = {}): void {
    const next = { ...this.note, ...change };
    const now = this.account.platform.clock.now();
    const outgrown = outgrownBy(this.note, next, now - this.revisedAt < MINUTE);
    if (next.replica.version !== this.note.replica.version) this.revisedAt = now;
    this.note = { ...next, outgrown };
    const { title, role, isNew, replica } = this.note;
    this.state.setState({
      title,
      role,
      text: textOf(replica),
      isOnServer: !isNew,
      hasUnsentWork: hasUnsentWork(this.note),
      ...view,
    });
    this.showCursors();
  }

  showCursors(): void {
    this.state.setState({ cursors: this.peers.shownAfter(editsOf(this.note.replica)) });
  }

  private updateFromElsewhere(change: Partial<LocalNote>, shown: TextDelta): void {
    if (shown.length === 0) return this.update(change);
    const { text, selection, remoteChanges } = this.state.getState();
    this.typing.changedElsewhere(text, shown);
    this.update(change, {
      selection: moveSelection(selection, shown),
      remoteChanges: remoteChanges + 1,
    });
  }

  private requireWritable(): void {
    const { phase, role } = this.state.getState();
    if (phase !== 'ready' || role === 'viewer') throw new Failure('forbidden');
  }

  type(typed: string): void {
    this.requireWritable();
    const { platform, live } = this.account;
    const { text, selection, remoteChanges } = this.state.getState();
    const near = Math.min(selection.start, selection.end + typed.length - text.length);
    const delta = this.typing.read(text, wholeText(typed), near);
    if (delta.length === 0) return;
    const edit = { editId: platform.randomId(), delta, madeOffline: !live.socket.connected };
    const replica = edited(this.note.replica, edit);
    const result = textOf(replica);
    if (!fitsInNote(result)) throw new Failure('noteTooLarge', 'A note holds at most 1 MiB');
    this.update(
      { replica, updatedAt: this.now() },
      {
        selection: { start: endOf(delta), end: endOf(delta) },
        remoteChanges: remoteChanges + (result === typed ? 0 : 1),
      }
    );
  }

  rename(title: string): void {
    this.requireWritable();
    this.update({ title: wholeText(title), isRenamed: true, updatedAt: this.now() });
  }

  /** The local selection, in the text of the server's version. */
  confirmedSelection(): Selection {
    const { replica } = this.note;
    return moveSelection(this.state.getState().selection, invert(editsOf(replica), replica.base));
  }

  /** Drops the local edits for the server's text. The `revisions` that made it keep the caret in place. */
  adopt({ version, content }: ServerNote, revisions: Revision[] | undefined): void {
    const { replica } = this.note;
    const shown =
      revisions
        ?.filter((revision) => revision.version <= version)
        .map(({ delta }) => delta)
        .reduce(compose, invert(editsOf(replica), replica.base)) ??
      difference(textOf(replica), content);
    this.updateFromElsewhere({ replica: { version, base: content } }, shown);
  }

  hold(revisions: Revision[]): void {
    for (const revision of revisions) this.early.set(revision.version, revision);
  }

  /** Applies the held revisions whose turn has come, and says whether a gap keeps others waiting. */
  applyHeld(): boolean {
    for (let next; (next = this.early.get(this.note.replica.version + 1));) {
      const { replica, confirmed, shown } = revised(this.note.replica, next);
      this.peers.revised(next.version, confirmed);
      this.updateFromElsewhere({ replica, updatedAt: this.now() }, shown);
    }
    for (const version of this.early.keys())
      if (version <= this.note.replica.version) this.early.delete(version);
    return this.early.size > 0;
  }

  disconnected(): void {
    this.early.clear();
    this.peers.clear();
    this.showCursors();
  }
}
