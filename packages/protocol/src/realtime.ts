import type { NoteClientEvents, NoteServerEvents } from './notes';
import type { ShareServerEvents } from './sharing';

/** What a `changed` event asks a device to read again. */
export type Topic =
  | 'account'
  | 'banks'
  | 'connectors'
  | 'drive'
  | 'notes'
  | 'paperOffers'
  | 'papers'
  | 'shares'
  | 'vault';

export interface ServerEvents extends NoteServerEvents, ShareServerEvents {
  changed: (event: { topic: Topic }) => void;
}

export type ClientEvents = NoteClientEvents;
