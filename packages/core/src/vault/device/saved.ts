import type { Sealed, VaultKeyInfo } from '@docvault/protocol';

import type { Sections } from '../../storage/shardedStore';
import type { Damage } from '../contract/types';
import type { Writer } from '../rules/clocks';
import type { EditHeader } from '../rules/edits';
import type { SealedVault, Snapshot } from '../rules/snapshot';

const ROWS = 'rows/';

export interface QueuedEdit extends EditHeader {
  sealed?: Sealed;
}

/** What is not settled with the server, and must not be forgotten at a restart. */
export interface Doubts {
  /** Items whose change is out of the queue, though the server lost it or has yet to confirm it. */
  lacking: string[];
  /** The key of a password change that was sent, until the user knows how it ended. */
  triedKeyNonce?: string;
}

/** The id, the clock and the queue only make sense together, so they are one record. */
export interface DeviceRecord {
  writer: Writer;
  queue: QueuedEdit[];
  key: VaultKeyInfo;
  /** Lets a locked device tell a server that went back from a password changed elsewhere. */
  formerKeyNonces: string[];
  /** And from an item changed elsewhere. Only the latest are kept. */
  formerIndexNonces: string[];
  doubts: Doubts;
}

/** All that a device stores of its vault. None of it is secret. */
export interface Saved {
  device: DeviceRecord;
  vault: SealedVault;
  sections: Sections;
}

export function sealedVaultOf({ index, replica }: Snapshot): SealedVault {
  const rows = new Map<string, Sealed>();
  const damage: Record<string, Damage> = {};
  replica.items.forEach((item, id) => {
    if (item.row) rows.set(id, item.row.sealed);
    if (item.row && item.damage) damage[id] = item.damage;
  });
  return { index, rows, damage };
}

// Rows are grouped by the first character of their id, so that one edit rewrites a sixteenth of them.
function sectionsOf({ index, rows, damage }: SealedVault): Sections {
  const groups: Record<string, [string, Sealed][]> = {};
  rows.forEach((sealed, id) => (groups[ROWS + id.charAt(0)] ??= []).push([id, sealed]));
  const sections: Sections = { index: JSON.stringify({ index, damage }) };
  for (const [name, group] of Object.entries(groups))
    sections[name] = JSON.stringify(group.sort(([first], [second]) => (first < second ? -1 : 1)));
  return sections;
}

export function toSaved(
  device: DeviceRecord,
  vault: SealedVault,
  previous: Saved | undefined
): Saved {
  const unchanged = previous?.vault === vault ? previous.sections : undefined;
  const sections = { ...(unchanged ?? sectionsOf(vault)), device: JSON.stringify(device) };
  return { device, vault, sections };
}

export function parseSaved(sections: Sections): Saved | undefined {
  if (!sections.device || !sections.index) return undefined;
  const rows = Object.entries(sections)
    .filter(([name]) => name.startsWith(ROWS))
    .flatMap(([, group]) => JSON.parse(group) as [string, Sealed][]);
  // The first release stored neither.
  const {
    formerIndexNonces = [],
    doubts = { lacking: [] },
    ...device
  } = JSON.parse(sections.device) as DeviceRecord;
  return {
    device: { ...device, formerIndexNonces, doubts },
    vault: { ...(JSON.parse(sections.index) as Omit<SealedVault, 'rows'>), rows: new Map(rows) },
    sections,
  };
}
