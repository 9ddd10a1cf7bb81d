import type { DriveEntry } from './entry';
import { shardOf, type DriveTree } from './tree';
import type { Account } from '../../session/account';
import { removeUnder } from '../../storage/keys';

// The number is the version of the row format.
const PREFIX = 'cache/drive-1/';
const HEAD = `${PREFIX}head`;

interface Head {
  cursor: string;
  shards: string[];
}

type Row = [DriveEntry['type'], string, string | null, string, string, number, number];

const toRow = ({ type, id, parentId, name, mime, sizeBytes, addedAt }: DriveEntry): Row => [
  type,
  id,
  parentId,
  name,
  mime,
  sizeBytes,
  addedAt,
];

function toEntry([type, id, parentId, name, mime, sizeBytes, addedAt]: Row): DriveEntry {
  return { type, id, parentId, name, mime, sizeBytes, addedAt };
}

export interface SavedTree {
  read(): Promise<{ cursor: string; entries: DriveEntry[] } | undefined>;
  /** Never rejects. Without `changedIds`, it replaces everything. */
  write(cursor: string, tree: DriveTree, changedIds?: string[]): Promise<void>;
}

/**
 * The tree in up to 256 shards, so that a change rewrites little. The cursor is written last: after
 * a crash the feed repeats some changes, which is harmless.
 */
export function createSavedTree({ storage, platform }: Account): SavedTree {
  let savedCursor: string | undefined;
  let hasRoom = true;

  const readHead = async (): Promise<Head | null> =>
    JSON.parse((await storage.get(HEAD)) ?? 'null') as Head | null;

  async function read(): ReturnType<SavedTree['read']> {
    const head = await readHead();
    if (!head) return undefined;
    const shards = await storage.getMany(head.shards.map((name) => PREFIX + name));
    if (shards.includes(null)) return undefined;
    const entries = shards.flatMap((shard) => (JSON.parse(shard ?? '') as Row[]).map(toEntry));
    savedCursor = head.cursor;
    return { cursor: head.cursor, entries };
  }

  const write: SavedTree['write'] = async (cursor, { shards }, changedIds) => {
    // Another tab may have written since, or the cache been given up for room.
    const isOurs = changedIds && savedCursor && (await readHead())?.cursor === savedCursor;
    if (!isOurs) await storage.remove([HEAD]);
    for (const name of isOurs ? new Set(changedIds.map(shardOf)) : shards.keys()) {
      const shard = shards.get(name);
      const rows = shard && Array.from(shard.values(), ({ entry }) => toRow(entry));
      if (rows) await storage.set(PREFIX + name, JSON.stringify(rows));
    }
    await storage.set(HEAD, JSON.stringify({ cursor, shards: [...shards.keys()] } satisfies Head));
    savedCursor = cursor;
  };

  async function giveUp(): Promise<void> {
    hasRoom = false;
    await removeUnder(storage, PREFIX);
  }

  return {
    read: () => platform.exclusive(PREFIX, read).catch(() => undefined),
    async write(...change) {
      if (!hasRoom) return;
      await platform.exclusive(PREFIX, () => write(...change).catch(giveUp)).catch(() => undefined);
    },
  };
}
