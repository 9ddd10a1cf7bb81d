import { Failure, filesApi, MiB } from '@docvault/protocol';
import { createHash, randomBytes } from 'node:crypto';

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
  const downloads = new Map<string, number>();
  const roll: Asset[] = [];
  const system = {
    access: 'all' as LibraryAccess,
    freeBytes: Infinity,
    copies: 0,
    adapter: undefined,
  };

  const platformOf = (account: Account): DrivePlatform => {
    // A killed app touches no file either.
    const alive = () => account.platform.storage.get('');
    return {
      outbox: {
        async keep(id, { uri }) {
          await alive();
          const bytes = disk.get(uri);
          if (!bytes) throw new Failure('sourceMissing');
          if (bytes.length > system.freeBytes) throw new Failure('deviceFull');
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
        drop: (id) => alive().then(() => void outbox.delete(id)),
        clear: async () => outbox.clear(),
      },
      downloads: {
        find: (id) => (downloads.has(id) ? `file://${id}` : undefined),
        async save({ id, sizeBytes }, url) {
          await (await fetch(url)).arrayBuffer();
          downloads.set(id, sizeBytes);
          return `file://${id}`;
        },
        drop: (id) => void downloads.delete(id),
        clear: () => downloads.clear(),
      },
      cameraRoll: {
        access: async () => system.access,
        askAccess: async () => system.access,
        async page(after) {
          const start = Number(after ?? 0);
          const assets = roll.toSorted((a, b) => b.takenAt - a.takenAt).slice(start, start + 10);
          return { assets, next: start + 10 < roll.length ? String(start + 10) : undefined };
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
    names: (folderId: string | null = null) => phone.tree.list(folderId).map(({ name }) => name),

    file(name: string, bytes: Buffer = randomBytes(100)) {
      const uri = `file:///${disk.size}/${name}`;
      disk.set(uri, bytes);
      return { name, mime: 'image/jpeg', uri };
    },
    async pick(name: string, bytes?: Buffer, folderId: string | null = null) {
      return (await phone.drive.queue.add([phone.file(name, bytes)], folderId))[0]!;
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
