import {
  Failure,
  hasCode,
  limits,
  notesApi,
  SECOND,
  startOf,
  type Revision,
} from '@docvault/protocol';

import { ask } from './channel';
import { NoteDocument } from './document';
import { join } from './joining';
import { HEARTBEAT } from './peers';
import { hasEdits, readiedToSend, textOf, withdrawn } from './replica';
import { conflictCopyOf, hasUnsentWork, type LocalNote, type Shelf } from './shelf';
import { coalesce } from '../api/coalesce';
import type { Account } from '../session/account';

const RETRY_AFTER = 5 * SECOND;

export interface SyncHost {
  account: Account;
  shelf: Shelf;
  hasServerGoneBack(): Promise<boolean>;
  onCopy(slot: string, copy: LocalNote): void;
  /** A round of syncing has ended. */
  onRest(sync: NoteSync): void;
}

/** Keeps one note in step with the server, while it is open or has unsent work. */
export class NoteSync {
  readonly document: NoteDocument;
  /** Never rejects: what fails is tried again. */
  readonly sync = coalesce(() => this.round());
  readonly save = coalesce(() => this.saveNow());
  /** Set while the user deletes the note, so that losing it leaves no copy. */
  isDeleting = false;
  private isJoined = false;
  private mayBeBehind = false;
  /** The server will not take the pending edit, whatever happens. */
  private isRefused = false;
  /** Why the server cannot take the text yet. It stays on the device meanwhile. */
  private noRoom: unknown;
  private isStopped = false;
  private saved: LocalNote | undefined;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly host: SyncHost,
    private slot: string,
    note: LocalNote
  ) {
    this.document = new NoteDocument(host.account, note);
  }

  private get note(): LocalNote {
    return this.document.note;
  }

  private get phase(): string {
    return this.document.state.getState().phase;
  }

  /** Starts again from the server's word on the text and on the user's role. */
  rejoin(): Promise<void> {
    this.isJoined = false;
    return this.sync();
  }

  /** Keeps this copy as unsent work until the server is seen to have it. */
  doubt(): void {
    const { isNew, role } = this.note;
    if (this.phase === 'ready' && !isNew && role !== 'viewer')
      this.document.update({ isInDoubt: true });
  }

  receive(revision: Revision): void {
    this.document.hold([revision]);
    // Until joining has ruled out a conflict, nothing is merged.
    if (this.isJoined && this.document.applyHeld()) this.sync();
  }

  sendCursor(): void {
    if (!this.isJoined) return;
    const { start, end } = this.document.confirmedSelection();
    const { id: noteId, replica } = this.note;
    const cursor = { noteId, version: replica.version, index: start, length: end - start };
    const { socket } = this.host.account.live;
    if (socket.connected) socket.emit('note:cursor', cursor);
  }

  /** Saves and syncs a local change. A round may be waiting for the server, and saving must not. */
  changed(): void {
    this.save();
    // An edit under way is followed by the next without another round.
    if (!this.note.replica.sent || this.note.isRenamed) this.sync();
  }

  stop(): void {
    const { socket } = this.host.account.live;
    this.isStopped = true;
    this.isJoined = false;
    this.cancelTimer?.();
    if (socket.connected) socket.emit('note:leave', { noteId: this.note.id });
  }

  /** The note is deleted, or no longer shared with this user. */
  async lose(): Promise<void> {
    if (this.phase === 'gone') return;
    const { shelf } = this.host;
    this.isJoined = false;
    const nothingLost = ['', this.note.isInDoubt ? '' : this.note.replica.base];
    if (!this.isDeleting && !nothingLost.includes(textOf(this.note.replica))) this.keepCopy();
    const replica = { version: 0, base: '' };
    this.document.disconnected();
    this.document.update(
      { replica, isNew: false, isRenamed: false, isInDoubt: false },
      { phase: 'gone' }
    );
    await Promise.all([shelf.empty(this.slot), shelf.cache(this.note.id, null)]);
  }

  private async saveNow(): Promise<void> {
    const { note } = this;
    if (note === this.saved || this.phase !== 'ready') return;
    const saveError = await this.host.shelf.keep(this.slot, note).then(
      () => undefined,
      (error: unknown) => error
    );
    if (!saveError) this.saved = note;
    this.document.state.setState({ saveError: saveError ?? this.noRoom });
  }

  private async round(): Promise<void> {
    if (this.isStopped) return;
    this.cancelTimer?.();
    const wait = await this.exchange().then(
      () => HEARTBEAT,
      (error: unknown) => this.recover(error)
    );
    await this.save();
    if (this.isStopped) return;
    this.cancelTimer = this.host.account.platform.clock.after(wait, () => {
      this.mayBeBehind = true;
      this.document.showCursors();
      this.sync();
    });
    this.host.onRest(this);
  }

  private async exchange(): Promise<void> {
    const { account } = this.host;
    const { id: noteId } = this.note;
    await this.save();
    if (this.note.isNew) {
      if (!hasUnsentWork(this.note)) return;
      await this.create();
    }
    if (!this.isJoined || this.note.isInDoubt) await this.join();
    await this.catchUp();

    while (hasEdits(this.note.replica) && this.isJoined) {
      this.document.update({ replica: readiedToSend(this.note.replica) });
      // Were the app to die now, the edit would be sent again under the same id.
      await this.save();
      const { version, sent } = this.note.replica;
      if (!sent) continue;
      const made = await ask(account, 'note:update', { noteId, version, ...sent });
      this.document.hold([{ ...sent, version: made.version }]);
      await this.catchUp();
      if (hasEdits(this.note.replica)) this.sendCursor();
    }
    this.noRoom = undefined;
    if (this.note.isRenamed) await this.sendTitle();
    this.sendCursor();
  }

  private storedTitle(): string {
    return startOf(this.note.title, limits.nameCharacters);
  }

  /** It changes nothing where the server has the note. */
  private async create(): Promise<void> {
    const body = { id: this.note.id, title: this.storedTitle(), content: this.note.replica.base };
    await this.host.account.api.call(notesApi.create, { body });
    this.document.update({ isNew: false });
  }

  private async sendTitle(): Promise<void> {
    const { id, title } = this.note;
    const body = { title: this.storedTitle() };
    await this.host.account.api.call(notesApi.rename, { params: { id }, body });
    if (this.note.title === title) this.document.update({ isRenamed: false });
  }

  private async catchUp(): Promise<void> {
    if (!this.isJoined || !(this.document.applyHeld() || this.mayBeBehind)) return;
    this.mayBeBehind = false;
    const query = { noteId: this.note.id, since: this.note.replica.version };
    this.document.hold((await ask(this.host.account, 'note:history', query)).revisions);
    if (this.isJoined) this.document.applyHeld();
  }

  private async join(): Promise<void> {
    const { account, hasServerGoneBack } = this.host;
    this.isJoined = false;
    if (!account.live.socket.connected) throw new Failure('offline');
    if (await hasServerGoneBack()) this.doubt();
    if (this.note.isInDoubt && this.note.role === 'owner') await this.create();
    const { document, isRefused } = this;
    await join({ account, document, isRefused, keepCopy: () => this.keepCopy() });
    this.isRefused = false;
    this.isJoined = true;
  }

  private keepCopy(): void {
    const { randomId } = this.host.account.platform;
    const copy = conflictCopyOf(this.note, randomId());
    this.host.onCopy(this.slot, copy);
    this.slot = randomId();
    this.document.state.setState({ copyId: copy.id });
  }

  /** Says how long to wait before the next round. */
  private async recover(error: unknown): Promise<number> {
    this.isJoined = false;
    if (hasCode(error, 'notFound', 'conflict')) {
      await this.lose();
      return HEARTBEAT;
    }
    if (!this.isRefused && hasCode(error, 'stale', 'forbidden', 'tooLarge', 'invalidRequest')) {
      this.isRefused = true;
      return 0;
    }
    if (hasCode(error, 'tooManyNotes', 'storageFull')) {
      this.document.update({ replica: withdrawn(this.note.replica) });
      this.noRoom = error;
    }
    if (this.phase === 'loading') this.document.state.setState({ phase: 'unavailable' });
    return RETRY_AFTER;
  }
}
