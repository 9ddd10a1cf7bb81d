import { Failure, filesApi, MiB } from '@docvault/protocol';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { keptIn } from './keptCopies';
import { startTestServer, type TestUser } from '../../../../apps/server/test/support/server';
import type { Account } from '../../src';
import { createDrive, type Asset, type DrivePlatform, type LibraryAccess } from '../../src/drive';
import { createDevice } from '../support/device';
import { startProxy } from '../support/proxy';

export const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');
export const threeChunks = () => randomBytes(20 * MiB);

/** A phone with files and a camera roll, both of which outlive the app. */
export async function createPhone(serverUrl: string, email?: string) {
  const device = await createDevice().signIn(serverUrl, email);
  const disk = new Map<string, Buffer>();
  const outbox = new Map<string, Buffer>();
  const downloads = new Set<string>();
  const kept = new Map<string, Map<string, Uint8Array>>();
  const roll: Asset[] = [];
  const system = {
    access: 'all' as LibraryAccess,
    freeBytes: Infinity,
    copies: 0,
    pagesRead: 0,
    whileCopying: async (_bytes: Buffer) => {},
    adapter: undefined,
  };

  const platformOf = (account: Account): DrivePlatform => {
    // A killed app touches no file either.
    const alive = () => account.platform.storage.get('');
    return {
      outbox: {
        async keep(id, { uri }) {
          await alive();
          if (outbox.has(id)) return outbox.get(id)!.length;
          const bytes = disk.get(uri);
          if (!bytes) throw new Failure('sourceMissing');
          if (bytes.length > system.freeBytes) throw new Failure('deviceFull');
          await system.whileCopying(bytes);
          system.copies++;
          outbox.set(id, bytes);
          return bytes.length;
        },
        async slice(id, start, length) {
          await alive();
          const data = outbox.get(id)?.subarray(start, start + length);
          if (!data) throw new Failure('sourceMissing');
          return { data, ...(system.adapter && { adapter: system.adapter }) };
        },
        sha256: async ({ id, uri }) => sha256(outbox.get(id) ?? disk.get(uri)),
        drop: (id) => alive().then(() => void outbox.delete(id)),
        clear: async () => outbox.clear(),
      },
      keptCopies: keptIn(kept, disk, system),
      downloads: {
        find: (key) => (downloads.has(key) ? `file://${key}` : undefined),
        async save(key, _file, url) {
          disk.set(`file://${key}`, Buffer.from(await (await fetch(url)).arrayBuffer()));
          downloads.add(key);
          return `file://${key}`;
        },
        drop: (key) => void downloads.delete(key),
        clear: () => downloads.clear(),
      },
      cameraRoll: {
        access: async () => system.access,
        askAccess: async () => system.access,
        async page(after) {
          const start = Number(after ?? 0);
          const assets = roll.toReversed().slice(start, start + 10);
          system.pagesRead++;
          return {
            assets,
            next: start + 10 < roll.length ? String(start + 10) : undefined,
            total: roll.length,
          };
        },
        onChange: () => () => {},
      },
    };
  };
  const create = (account: Account) => createDrive(account, platformOf(account));

  const phone = {
    device,
    disk,
    outbox,
    downloads,
    kept,
    roll,
    system,
    get drive() {
      return device.account.feature(create);
    },
    get backup() {
      return phone.drive.backup!;
    },
    get uploads() {
      return [phone.drive.queue, phone.backup.queue].flatMap(
        ({ state }) => state.getState().uploads
      );
    },
    get tree() {
      return phone.drive.listing.state.getState().tree;
    },
    get notices() {
      return phone.drive.notices.state.getState().notices;
    },
    /** Of every file and folder. A folder's ends with a slash. */
    paths: () =>
      phone.tree
        .all()
        .map(({ id, type }) =>
          [...phone.tree.path(id).map(({ name }) => name), ...(type === 'file' ? [] : [''])].join(
            '/'
          )
        )
        .sort(),
    names: (folderId: string | null = null) => phone.tree.list(folderId).map(({ name }) => name),

    file(name: string, bytes: Buffer = randomBytes(100)) {
      const uri = `file:///${randomUUID()}`;
      disk.set(uri, bytes);
      return { name, mime: 'image/jpeg', uri, sizeBytes: bytes.length };
    },
    async pick(name: string, bytes?: Buffer, folderId: string | null = null) {
      return (await phone.drive.queue.add([phone.file(name, bytes)], folderId))[0]!;
    },
    /** Gives the file, once it has arrived. */
    async upload(name: string, bytes?: Buffer, folderId: string | null = null) {
      const id = await phone.pick(name, bytes, folderId);
      await phone.drive.queue.idle();
      return phone.drive.viewer.describe(id);
    },
    photograph(name: string, bytes?: Buffer, takenAt = device.clock.now() + roll.length) {
      const asset = { ...phone.file(name, bytes), id: String(roll.length), takenAt, traits: '4x3' };
      roll.push(asset);
      return asset;
    },
    async backUp(scope: 'new' | 'all' = 'all') {
      await phone.backup.turnOn(scope);
      await phone.drive.sync();
    },
    /** The bytes that the server gives back. */
    async download(id: string) {
      const { url } = await device.account.api.call(filesApi.ticket, { params: { id } });
      return Buffer.from(await (await fetch(url)).arrayBuffer());
    },
  };
  return phone;
}

/** Every file that the server lists outside the trash, by name. */
export async function filesOnServer(user: TestUser) {
  const { changes } = (await user.get('/changes')).body;
  return changes
    .filter((change) => change.type === 'file' && !change.trashedAt)
    .sort((a, b) => a.name.localeCompare(b.name));
}

export async function phoneAndServer(env?: Record<string, string>) {
  const server = await startTestServer(env);
  const proxy = await startProxy(server.url);
  const owner = await server.signIn();
  return {
    server,
    proxy,
    owner,
    phone: await createPhone(proxy.url),
    stored: () => filesOnServer(owner),
    storedNames: async () => (await filesOnServer(owner)).map(({ name }) => name),
    /** A file that is sent whole counts as its chunk 0. */
    chunksSent: () =>
      proxy.seen
        .filter((call) => call.startsWith('PUT /uploads/'))
        .map((call) => /\/chunks\/(\d+)$/.exec(call)?.[1] ?? '0'),
  };
}
