/** What a `changed` event asks a device to read again. */
export type Topic =
  'account' | 'banks' | 'connectors' | 'drive' | 'notes' | 'papers' | 'shares' | 'vault';

export interface ServerEvents {
  changed: (event: { topic: Topic }) => void;
}

export type ClientEvents = Record<never, never>;
