import { GiB, MINUTE, SECOND } from '@docvault/protocol';
import axios from 'axios';
import { expect, test } from 'vitest';

import { createPhone, phoneAndServer, sha256, threeChunks } from './phone';
import { STALLED_AFTER } from '../../src/drive/uploads/transfer';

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
  proxy.handle = (call) => (call.path.endsWith('/chunks/1') ? never() : call.forward());
  await phone.pick('film.mp4', bytes);
  await expect.poll(chunksSent, { timeout: 20 * SECOND }).toEqual(['0', '1']);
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

test('three transfers run at once, and bad items block none of the others', async () => {
  const { phone, proxy, storedNames } = await phoneAndServer({ DOCVAULT_QUOTA_BYTES: '5000' });
  let most = 0;
  phone.drive.queue.state.subscribe(({ uploads }) => {
    most = Math.max(most, uploads.filter(({ state }) => state === 'uploading').length);
  });
  proxy.handle = (call) =>
    call.body.length === 777 ? { status: 413, body: '<h1>No</h1>' } : call.forward();
  phone.device.setNetwork({ online: false });
  await phone.drive.queue.add(
    [
      ...['x', 'y', 'z'].map((name) => phone.file(name, Buffer.alloc(777))),
      phone.file('over quota', Buffer.alloc(6000)),
      { ...phone.file('huge'), sizeBytes: 2 * GiB },
      { name: 'vanished', mime: '', uri: 'file:///nowhere' },
      phone.file('empty', Buffer.alloc(0)),
      phone.file(`a/b\n${'é'.repeat(300)}.jpg`),
    ],
    null
  );
  phone.device.setNetwork({ online: true });
  await phone.drive.queue.idle();

  expect(most).toBe(3);
  expect(await storedNames()).toEqual([`a_b_${'é'.repeat(247)}.jpg`, 'empty']);
  expect(phone.uploads.map(({ state, reason }) => `${state} ${reason}`)).toEqual([
    ...Array(3).fill('pending offline'),
    'failed storageFull',
    'failed fileTooLarge',
    'failed sourceMissing',
  ]);
});

test('cancelling offline frees the reserved quota later, and a failed upload can be retried', async () => {
  const { phone, proxy, storedNames } = await phoneAndServer({ DOCVAULT_QUOTA_BYTES: '3000000' });
  proxy.handle = (call) => (call.method === 'PUT' ? 'drop' : call.forward());
  const first = await phone.pick('first', Buffer.alloc(2_000_000));
  await phone.drive.queue.idle();
  await phone.pick('second', Buffer.alloc(2_000_000));
  await phone.drive.queue.idle();
  phone.device.setNetwork({ online: false });
  await phone.drive.queue.cancel(first);
  await phone.device.relaunch();

  proxy.behave();
  phone.device.setNetwork({ online: true });
  await phone.drive.sync();
  expect(phone.uploads).toMatchObject([{ name: 'second', state: 'failed', reason: 'storageFull' }]);
  await phone.drive.retry(phone.uploads[0]);
  await phone.drive.queue.idle();
  expect([await storedNames(), phone.outbox.size]).toEqual([['second'], 0]);
});

test('an upload whose folder was trashed says so, and a retry puts it at the top', async () => {
  const { phone, owner } = await phoneAndServer();
  const folderId = await phone.drive.createFolder('Old', null);
  await owner.delete(`/folders/${folderId}`);
  await phone.pick('a.jpg', undefined, folderId);
  await phone.drive.queue.idle();
  expect(phone.uploads).toMatchObject([{ state: 'failed', reason: 'folderGone' }]);
  await phone.drive.retry(phone.uploads[0]);
  await phone.drive.queue.idle();
  expect(phone.names()).toEqual(['a.jpg']);
});

test("a stranger's queue puts nothing in the owner's folder", async () => {
  const { phone, server, stored } = await phoneAndServer();
  const stranger = await createPhone(server.url, 'stranger@example.org');
  const folderId = await phone.drive.createFolder('Private', null);
  await expect(stranger.drive.uploadNow(stranger.file('a'), folderId)).rejects.toMatchObject({
    code: 'folderGone',
  });
  await stranger.drive.sync();
  expect([await stored(), stranger.names(), stranger.uploads]).toEqual([[], [], []]);
});

test('uploadNow gives the file, or rejects offline and leaves nothing queued', async () => {
  const { phone } = await phoneAndServer();
  expect(await phone.drive.uploadNow(phone.file('id.jpg'), null)).toMatchObject({ name: 'id.jpg' });
  phone.device.setNetwork({ online: false });
  await expect(phone.drive.uploadNow(phone.file('b'), null)).rejects.toMatchObject({
    code: 'offline',
  });
  expect([phone.uploads, phone.outbox.size]).toEqual([[], 0]);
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
  const { id } = await phone.drive.uploadNow(phone.file('a'), null);
  await phone.drive.viewer.open(phone.tree.get(id));
  phone.device.setNetwork({ online: false });
  await phone.pick('b');
  await phone.device.session.signOut();
  expect([phone.outbox.size, phone.downloads.size, phone.device.stored.size]).toEqual([0, 0, 0]);
});
