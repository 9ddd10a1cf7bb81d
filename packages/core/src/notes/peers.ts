import { SECOND, type NotePayload, type Peer, type TextDelta } from '@docvault/protocol';

import { moveSelection, type Selection } from './deltas';
import type { Clock } from '../basics/platform';

/** How often an open editor repeats its cursor and asks for edits that it may have missed. */
export const HEARTBEAT = 15 * SECOND;
const KEPT_REVISIONS = 100;

export type Cursor = Peer & Selection;

/** Collaborators' cursors. Each names the version that it was placed in, and follows later edits. */
export class Peers {
  private readonly cursors = new Map<string, Cursor & { version: number; heardAt: number }>();
  private recent: { version: number; delta: TextDelta }[] = [];

  constructor(private readonly clock: Clock) {}

  /** Says whether the peer is new here, and so has not seen our cursor. */
  moved(event: NotePayload<'note:cursor'> & Peer, currentVersion: number): boolean {
    const { peerId, userId, email, index, length, version = currentVersion } = event;
    const isNew = !this.cursors.has(peerId);
    const selection = this.recent
      .filter((revision) => revision.version > version)
      .reduce((place, { delta }) => moveSelection(place, delta), {
        start: index,
        end: index + length,
      });
    const heardAt = this.clock.now();
    this.cursors.set(peerId, { peerId, userId, email, ...selection, version, heardAt });
    return isNew;
  }

  revised(version: number, delta: TextDelta): void {
    this.recent = [...this.recent.slice(1 - KEPT_REVISIONS), { version, delta }];
    for (const cursor of this.cursors.values())
      if (cursor.version < version) Object.assign(cursor, moveSelection(cursor, delta));
  }

  left(peerId: string): void {
    this.cursors.delete(peerId);
  }

  clear(): void {
    this.cursors.clear();
    this.recent = [];
  }

  /** The cursors in the local text, without those of peers that fell silent. */
  shownAfter(localEdits: TextDelta): Cursor[] {
    return [...this.cursors.values()]
      .filter(({ heardAt }) => heardAt > this.clock.now() - 3 * HEARTBEAT)
      .map(({ peerId, userId, email, ...place }) => ({
        peerId,
        userId,
        email,
        ...moveSelection(place, localEdits),
      }));
  }
}
