import type { DriveEntry } from './entry';
import type { DriveTree } from './tree';
import type { Account } from '../../session/account';
import { createStoredMap } from '../../storage/storedMap';

const NAME = 'cache/drive-2';
/** Every other key is an entry's id. */
const CURSOR = 'cursor';

/** Format 1 had neither a file's own date nor its hash. */
type Row = [
  DriveEntry['type'],
  string | null,
  string,
  string,
  number,
  number,
  number?,
  string?,
  (number | null)?,
];
type Saved = [key: string, value: Row | string];

function toRow(entry: DriveEntry): Row {
  const { type, parentId, name, mime, sizeBytes, addedAt, modifiedAt, sha256 } = entry;
  return [type, parentId, name, mime, sizeBytes, addedAt, modifiedAt, sha256, entry.takenAt];
}

function toEntry(id: string, row: Row): DriveEntry {
  const [type, parentId, name, mime, sizeBytes, addedAt, modifiedAt = addedAt, sha256 = ''] = row;
  const takenAt = row[8] ?? undefined;
  return { type, id, parentId, name, mime, sizeBytes, addedAt, modifiedAt, takenAt, sha256 };
}

/** Format 1 had a head with the cursor, and lists of rows whose second member was the id. */
function recordsIn(stored: unknown, name: string): Saved[] {
  if (name === 'head') return [[CURSOR, (stored as { cursor: string }).cursor]];
  return (stored as unknown[][]).map(([type, id, ...rest]) => [id, [type, ...rest]] as Saved);
}

export interface SavedTree {
  read(): Promise<{ cursor: string; entries: DriveEntry[] } | undefined>;
  /** Never rejects. Without `changedIds`, it replaces everything. */
  write(cursor: string, tree: DriveTree, changedIds?: string[]): Promise<void>;
}

/** The tree and its place in the change feed, which are saved together. */
export function createSavedTree(account: Account): SavedTree {
  const stored = createStoredMap(account, NAME, { prefix: 'cache/drive-1/', recordsIn });
  let savedCursor: string | undefined;
  let hasRoom = true;

  async function read(): ReturnType<SavedTree['read']> {
    const entries: DriveEntry[] = [];
    for (const [id, value] of await stored.read()) {
      if (typeof value === 'string') savedCursor = value;
      else entries.push(toEntry(id, value));
    }
    return savedCursor ? { cursor: savedCursor, entries } : undefined;
  }

  const write: SavedTree['write'] = async (cursor, tree, changedIds) => {
    // Another tab may have written since, or the cache been given up for room.
    const isOurs = changedIds && savedCursor && (await stored.get(CURSOR)) === savedCursor;
    const ids = isOurs ? changedIds : tree.all().map(({ id }) => id);
    const changes = new Map<string, Row | string | undefined>();
    for (const id of ids) {
      const entry = tree.get(id);
      changes.set(id, entry && toRow(entry));
    }
    await stored[isOurs ? 'write' : 'replace'](changes.set(CURSOR, cursor));
    savedCursor = cursor;
  };

  async function giveUp(): Promise<void> {
    hasRoom = false;
    await stored.replace([]);
  }

  return {
    read: () => read().catch(() => undefined),
    async write(...change) {
      if (!hasRoom) return;
      await account.platform
        .exclusive(NAME, () => write(...change).catch(giveUp))
        .catch(() => undefined);
    },
  };
}
