import { GiB, MiB, MINUTE, SECOND } from '@docvault/protocol';
import axios from 'axios';
import { expect, test } from 'vitest';

import { createPhone, phoneAndServer, sha256, threeChunks } from './phone';
import { STALLED_AFTER } from '../../src/drive/uploads/link';

const never = () => new Promise<never>(() => {});

test('check 3: an offline upload is pending, outlives a restart, and syncs by itself', async () => {
  const { phone, storedNames } = await phoneAndServer();
  phone.device.setNetwork({ online: false });
  await phone.pick('photo.jpg');
  phone.disk.clear();
  await phone.device.relaunch();
  await phone.drive.sync();
  expect(phone.uploads).toMatchObject([{ name: 'photo.jpg', state: 'pending' }]);
  expect(phone.device.account.unsent()).toBe(1);

  phone.device.setNetwork({ online: true });
  await phone.drive.queue.idle();
  expect(await storedNames()).toEqual(['photo.jpg']);
  expect([phone.names(), phone.uploads, phone.outbox.size]).toEqual([['photo.jpg'], [], 0]);
});

test('F2: after a kill, only the missing chunks are sent', async () => {
  const { phone, proxy, stored, chunksSent } = await phoneAndServer();
  const bytes = threeChunks();
  proxy.handle = (call) => (/chunks\/[12]$/.test(call.path) ? never() : call.forward());
  await phone.pick('film.mp4', bytes);
  await expect.poll(chunksSent, { timeout: 20 * SECOND }).toHaveLength(3);
  expect(phone.uploads[0]).toMatchObject({ state: 'uploading', sizeBytes: bytes.length });
  expect(phone.uploads[0].sentBytes).toBeGreaterThanOrEqual(8 * 2 ** 20);
  await phone.device.relaunch();
  expect(await stored()).toEqual([]);

  proxy.behave();
  proxy.seen.length = 0;
  await phone.drive.sync();
  expect(chunksSent()).toEqual(['1', '2']);
  expect(await stored()).toMatchObject([{ sha256: sha256(bytes) }]);
});

test('F7: 20 MB at 60 kB/s completes while the access token expires', async () => {
  const { phone, server, proxy, stored } = await phoneAndServer();
  await phone.drive.sync();
  server.clock.jump(12 * MINUTE);
  phone.system.adapter = async (config) => {
    for (let loaded = 0; loaded < config.data.length; loaded += 60_000) {
      server.clock.jump(SECOND);
      phone.device.clock.advance(SECOND);
      config.onUploadProgress({ loaded });
    }
    return axios.getAdapter('http')(config);
  };
  const bytes = threeChunks();
  await phone.pick('film.mp4', bytes);
  await phone.drive.queue.idle();
  expect(phone.names()).toEqual(['film.mp4']);
  expect(proxy.seen).toContain('POST /auth/refresh');
  await server.advance(0);
  expect(await stored()).toMatchObject([{ sha256: sha256(bytes) }]);
});

test('F7: a transfer that stops moving times out, and is tried again', async () => {
  const { phone, proxy, chunksSent } = await phoneAndServer();
  proxy.handle = (call) => (call.method === 'PUT' ? never() : call.forward());
  await phone.pick('a.jpg');
  await expect.poll(chunksSent).toHaveLength(1);
  phone.device.clock.advance(STALLED_AFTER);
  await phone.drive.queue.idle();
  expect(phone.uploads).toMatchObject([{ state: 'pending', reason: 'offline' }]);

  proxy.behave();
  phone.device.clock.advance(2 * SECOND);
  await phone.drive.queue.idle();
  expect(phone.names()).toEqual(['a.jpg']);
});

test('on a fast link a photo takes one call, but after a refusal the next asks before it is sent', async () => {
  const { phone, proxy } = await phoneAndServer({ DOCVAULT_QUOTA_BYTES: String(5 * MiB) });
  async function callsFor(name: string) {
    proxy.seen.length = 0;
    await phone.pick(name, Buffer.alloc(2 * MiB));
    await phone.drive.queue.idle();
    return proxy.seen.filter((call) => call.includes('/uploads')).map((call) => call.split(' ')[0]);
  }
  expect(await callsFor('first')).toEqual(['POST', 'PUT', 'POST']);
  expect(await callsFor('second')).toEqual(['PUT']);
  expect(await callsFor('refused')).toEqual(['PUT']);
  expect(await callsFor('refused too')).toEqual(['POST']);
});

test('a photo that was begun in steps still arrives once the link is fast', async () => {
  const { phone, proxy, storedNames } = await phoneAndServer();
  proxy.handle = (call) => (call.method === 'PUT' ? 'drop' : call.forward());
  await phone.pick('begun', Buffer.alloc(2 * MiB));
  await phone.drive.queue.idle();
  proxy.behave();
  await phone.pick('other', Buffer.alloc(2 * MiB));
  await phone.drive.queue.idle();
  await phone.drive.sync();
  expect(await storedNames()).toEqual(['begun', 'other']);
});

test('five transfers run at once, and bad items block none of the others', async () => {
  const { phone, proxy, storedNames } = await phoneAndServer({ DOCVAULT_QUOTA_BYTES: '5000' });
  proxy.handle = (call) =>
    call.body.length === 77_777 ? { status: 413, body: '<h1>No</h1>' } : call.forward();
  phone.device.setNetwork({ online: false });
  await phone.drive.queue.add(
    [
      ...[...'uvwxyz'].map((name) => phone.file(name, Buffer.alloc(77_777))),
      phone.file('over quota', Buffer.alloc(6000)),
      { ...phone.file('huge'), sizeBytes: 2 * GiB },
      { name: 'vanished', mime: '', uri: 'file:///nowhere' },
      phone.file('empty', Buffer.alloc(0)),
      phone.file(`a/b\n${'é'.repeat(300)}.jpg`),
    ],
    null
  );
  phone.device.setNetwork({ online: true });
  // The three tiny ones share a place.
  expect(phone.drive.queue.count('uploading')).toBe(4 + 3);
  await phone.drive.queue.idle();

  expect(await storedNames()).toEqual([`a_b_${'é'.repeat(247)}.jpg`, 'empty']);
  expect(phone.uploads.map(({ state, reason }) => `${state} ${reason}`)).toEqual([
    ...Array(6).fill('pending offline'),
    'failed storageFull',
    'failed fileTooLarge',
    'failed sourceMissing',
  ]);
  await phone.drive.dismissAll();
  expect(phone.uploads).toHaveLength(6);
});

test('cancelling offline frees the reserved quota later, and what was refused then goes on', async () => {
  const { phone, proxy, storedNames } = await phoneAndServer({
    DOCVAULT_QUOTA_BYTES: String(12 * MiB),
  });
  proxy.handle = (call) => (call.method === 'PUT' ? 'drop' : call.forward());
  const first = await phone.pick('first', Buffer.alloc(9 * MiB));
  await phone.drive.queue.idle();
  await phone.pick('second', Buffer.alloc(9 * MiB));
  await phone.drive.queue.idle();
  expect(phone.uploads[1]).toMatchObject({
    name: 'second',
    state: 'failed',
    reason: 'storageFull',
  });
  phone.device.setNetwork({ online: false });
  await phone.drive.queue.cancel(first);
  await phone.device.relaunch();

  proxy.behave();
  phone.device.setNetwork({ online: true });
  await phone.drive.sync();
  await phone.drive.sync();
  expect([await storedNames(), phone.outbox.size]).toEqual([['second'], 0]);
});

test('a retry goes into the folder if it was restored, and otherwise says where it went', async () => {
  const { phone, owner } = await phoneAndServer();
  const folderIds = [];
  await phone.upload('b.jpg');
  for (const name of ['a', 'b']) {
    folderIds.push(await phone.drive.createFolder(name, null));
    await owner.delete(`/folders/${folderIds.at(-1)}`);
    await phone.pick(`${name}.jpg`, undefined, folderIds.at(-1));
  }
  await phone.drive.queue.idle();
  expect(phone.uploads).toMatchObject(Array(2).fill({ state: 'failed', reason: 'folderGone' }));
  await phone.drive.restore(folderIds[0]);
  await phone.drive.retryAll();
  await phone.drive.queue.idle();
  expect(phone.paths()).toEqual(['a/', 'a/a.jpg', 'b (2).jpg', 'b.jpg']);

  await phone.device.relaunch();
  const files = [{ name: 'b.jpg', now: { name: 'b (2).jpg', parentId: null } }];
  await expect.poll(() => phone.notices).toEqual([{ kind: 'elsewhere', count: 1, files }]);
});

test("a stranger's queue puts nothing in the owner's folder", async () => {
  const { phone, server, stored } = await phoneAndServer();
  const stranger = await createPhone(server.url, 'stranger@example.org');
  await stranger.pick('a', undefined, await phone.drive.createFolder('Private', null));
  await stranger.drive.sync();
  expect([await stored(), stranger.names()]).toEqual([[], []]);
  expect(stranger.uploads).toMatchObject([{ reason: 'folderGone' }]);
});

test('pending means safe: small files are copied first, and the others are only preparing', async () => {
  const { phone, stored } = await phoneAndServer();
  phone.device.setNetwork({ online: false });
  phone.system.whileCopying = async (bytes) => bytes.length > MiB && never();
  const small = Array.from({ length: 20 }, (_, n) => phone.file(`${n}.jpg`));
  phone.drive.queue.add([phone.file('film.mp4', Buffer.alloc(9 * MiB)), ...small], null);
  await expect
    .poll(() => phone.uploads.map(({ state }) => state))
    .toEqual(['preparing', ...Array(20).fill('pending')]);

  phone.disk.clear();
  await phone.device.relaunch();
  await phone.drive.sync();
  expect(phone.uploads[0]).toMatchObject({ name: 'film.mp4', state: 'failed' });
  phone.device.setNetwork({ online: true });
  await phone.drive.sync();
  expect(await stored()).toHaveLength(20);
});

test('a file that was still preparing at a kill is copied at the next launch, offline too', async () => {
  const { phone } = await phoneAndServer();
  phone.device.setNetwork({ online: false });
  await new Promise<void>((copying) => {
    phone.system.whileCopying = () => new Promise(() => copying());
    phone.pick('film.mp4');
  });
  phone.system.whileCopying = async () => {};
  await phone.device.relaunch();
  await phone.drive.sync();
  expect([phone.uploads, phone.outbox.size]).toMatchObject([[{ state: 'pending' }], 1]);
});

test.each([
  ['fast', 0, 4],
  ['slow', MINUTE, 1],
])('on a %s link, chunks that take %i ms go %i at once', async (_, taken, atOnce) => {
  const { phone } = await phoneAndServer();
  let [flying, most] = [0, 0];
  phone.system.adapter = async (config) => {
    most = Math.max(most, ++flying);
    phone.device.clock.advance(taken);
    return axios
      .getAdapter('http')(config)
      .finally(() => flying--);
  };
  const bytes = Buffer.concat([threeChunks(), threeChunks(), Buffer.from('end')]);
  expect(await phone.upload('film.mp4', bytes)).toMatchObject({ sha256: sha256(bytes) });
  expect(most).toBe(atOnce);
});

test('a server that cannot be reached is not tried once for every file', async () => {
  const { phone, proxy, stored } = await phoneAndServer();
  proxy.handle = () => 'drop';
  await phone.drive.queue.add(
    Array.from({ length: 60 }, (_, n) => phone.file(`${n}`)),
    null
  );
  await phone.drive.queue.idle();
  expect(phone.uploads.filter(({ reason }) => reason).length).toBeLessThan(30);

  proxy.behave();
  phone.device.clock.advance(10 * SECOND);
  await phone.drive.queue.idle();
  expect(await stored()).toHaveLength(60);
});

test('with no timer firing, as in the background task, a sync sends what it can and ends', async () => {
  const { phone, proxy, storedNames } = await phoneAndServer();
  phone.device.setNetwork({ online: false });
  await phone.pick('picked');
  await phone.pick('unlucky', Buffer.alloc(777));
  await phone.backup.turnOn('all');
  phone.photograph('photo');
  await phone.device.relaunch();
  phone.device.platform.clock.after = () => () => {};
  phone.device.platform.retryDelayMs = () => null;
  proxy.handle = (call) => (call.body.length === 777 ? 'drop' : call.forward());
  phone.device.setNetwork({ online: true });
  await phone.drive.sync();
  expect(await storedNames()).toEqual(['photo', 'picked']);
});

test('signing out wipes the copies', async () => {
  const { phone } = await phoneAndServer();
  const { id } = await phone.upload('a');
  await phone.drive.viewer.open(phone.tree.get(id));
  phone.device.setNetwork({ online: false });
  await phone.pick('b');
  await phone.device.session.signOut();
  expect([phone.outbox.size, phone.downloads.size, phone.device.stored.size]).toEqual([0, 0, 0]);
});
