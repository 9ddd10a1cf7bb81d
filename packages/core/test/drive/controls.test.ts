import { MiB, MINUTE, SECOND } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { createPhone, phoneAndServer } from './phone';
import { createTimeLeft, progressOf } from '../../src/drive';

test('a pause outlives a restart, and progress counts files and bytes', async () => {
  const { phone, proxy, storedNames } = await phoneAndServer();
  proxy.handle = (call) => (call.body.length === 777 ? 'drop' : call.forward());
  await phone.drive.queue.add([phone.file('a'), phone.file('b', Buffer.alloc(777))], null);
  await phone.drive.queue.idle();
  const progress = progressOf(phone.drive.queue.state.getState());
  expect(progress).toMatchObject({ filesDone: 1, files: 2, bytes: 877 });

  await phone.drive.setPaused(true);
  proxy.behave();
  await phone.device.relaunch();
  await phone.drive.sync();
  expect(await storedNames()).toEqual(['a']);
  await phone.drive.setPaused(false);
  await phone.drive.queue.idle();
  expect(await storedNames()).toEqual(['a', 'b']);
});

test('the time left follows the recent pace, of bytes or of small files', () => {
  const [large, small] = [createTimeLeft(), createTimeLeft()];
  const film = (mib: number) => ({
    files: 1,
    filesDone: 0,
    bytes: 100 * MiB,
    bytesDone: mib * MiB,
  });
  expect([large(film(0), 0), large(film(1), SECOND)]).toEqual([undefined, undefined]);
  expect(large(film(10), 10 * SECOND)! / SECOND).toBeCloseTo(90, 0);
  small({ files: 100, filesDone: 0, bytes: 0, bytesDone: 0 }, 0);
  expect(small({ files: 100, filesDone: 25, bytes: 0, bytesDone: 0 }, 5 * SECOND)).toBe(
    15 * SECOND
  );
});

test("uploads refused for room go on once there is some, in a shared folder's too", async () => {
  const { phone, server, owner, storedNames } = await phoneAndServer({
    DOCVAULT_QUOTA_BYTES: '500',
  });
  const editor = await createPhone(server.url, 'editor@example.org');
  const itemId = await phone.drive.createFolder('Shared', null);
  const inviteeEmail = 'editor@example.org';
  await owner.post('/shares', { itemType: 'folder', itemId, role: 'editor', inviteeEmail });
  const large = await phone.upload('large', Buffer.alloc(450));
  await phone.pick('own');
  for (const name of ['x', 'y']) await editor.pick(name, undefined, itemId);
  await Promise.all([phone.drive.queue.idle(), editor.drive.queue.idle()]);
  await phone.device.account.profile.refresh();
  expect([...phone.uploads, ...editor.uploads]).toMatchObject(
    Array(3).fill({ reason: 'storageFull' })
  );

  await phone.drive.trash(large);
  await phone.drive.emptyTrash();
  await phone.device.account.profile.refresh();
  editor.device.clock.advance(5 * MINUTE);
  await expect.poll(storedNames).toEqual(['own', 'x', 'y']);
});

test('an upload that is stopped too late says that it had arrived', async () => {
  const { phone, proxy, storedNames } = await phoneAndServer();
  await phone.pick('while asking');
  const [asked] = phone.uploads;
  await phone.drive.queue.idle();
  await phone.drive.dismiss(asked);

  proxy.handle = async (call) => {
    if (call.method !== 'PUT') return call.forward();
    if (call.body.length !== 777) await call.forward();
    return 'drop';
  };
  await phone.pick('reply lost');
  await phone.pick('in time', Buffer.alloc(777));
  await phone.drive.queue.idle();
  for (const upload of phone.uploads) await phone.drive.dismiss(upload);
  await phone.drive.queue.idle();
  expect(await storedNames()).toEqual(['reply lost', 'while asking']);
  const files = [{ name: 'while asking' }, { name: 'reply lost' }];
  expect(phone.notices).toEqual([{ kind: 'tooLate', count: 2, files }]);
});
