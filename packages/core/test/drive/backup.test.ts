import { DAY, MiB, MINUTE } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { createPhone, phoneAndServer } from './phone';

const LAST_YEAR = Date.parse('2026-01-01');

test('F1: photos taken offline, across a kill, or dated last year all arrive once', async () => {
  const { phone, storedNames } = await phoneAndServer();
  phone.photograph('older than the choice of new only');
  await phone.backUp('new');
  phone.photograph('A');
  await phone.drive.sync();
  phone.device.setNetwork({ online: false });
  phone.photograph('B');
  phone.photograph('C');
  await phone.drive.sync();
  expect(phone.backup.state.getState()).toMatchObject({ waiting: 2, pause: 'offline' });

  await phone.device.relaunch();
  phone.device.setNetwork({ online: true });
  phone.photograph('D');
  phone.photograph('E', undefined, LAST_YEAR);
  await phone.drive.sync();
  expect(await storedNames()).toEqual(['A', 'B', 'C', 'D', 'E']);
  expect(phone.backup.state.getState()).toMatchObject({ waiting: 0, pause: undefined });
});

test('F3: a photo removed while it waits is named, and can be dismissed', async () => {
  const { phone, storedNames } = await phoneAndServer();
  const photos = ['1', '2', '3', '4', '5'].map((name) => phone.photograph(name));
  phone.device.setNetwork({ online: false });
  await phone.backUp();
  phone.disk.delete(photos[1].uri);
  phone.device.setNetwork({ online: true });
  await phone.drive.sync();
  expect(await storedNames()).toEqual(['1', '3', '4', '5']);
  expect(phone.uploads).toMatchObject([{ name: '2', state: 'failed', reason: 'sourceMissing' }]);

  await phone.drive.dismiss(phone.uploads[0]);
  await phone.device.relaunch();
  await phone.drive.sync();
  expect(phone.uploads).toEqual([]);
});

test('F4: after a reinstall, nothing is sent or even copied twice', async () => {
  const { phone, proxy, stored, chunksSent } = await phoneAndServer();
  for (let n = 0; n < 30; n++) phone.photograph(`IMG_${n}.jpg`);
  await phone.backUp();
  expect(chunksSent()).toHaveLength(30);

  const reinstalled = await createPhone(proxy.url);
  reinstalled.roll.push(...phone.roll);
  for (const [uri, bytes] of phone.disk) reinstalled.disk.set(uri, bytes);
  await reinstalled.backUp();
  expect(await stored()).toHaveLength(30);
  expect([chunksSent().length, reinstalled.system.copies]).toEqual([30, 0]);
});

test('F5: a photo deleted for good stays gone, and can still be uploaded by hand', async () => {
  const { phone, stored, storedNames } = await phoneAndServer();
  const photo = phone.photograph('A');
  await phone.backUp();
  await phone.drive.trash((await stored())[0]);
  await phone.drive.emptyTrash();
  for (const key of phone.device.stored.keys())
    if (key.includes('/cache/')) phone.device.stored.delete(key);
  await phone.device.relaunch();
  await phone.drive.sync();
  expect(await storedNames()).toEqual([]);

  await phone.upload('A', phone.disk.get(photo.uri));
  expect(await storedNames()).toEqual(['A']);
});

test('F6: two phones with the same asset id and name give two intact files', async () => {
  const { phone, server, stored } = await phoneAndServer();
  const other = await createPhone(server.url);
  phone.photograph('IMG_0001.jpg', Buffer.from('first'), LAST_YEAR);
  other.photograph('IMG_0001.jpg', Buffer.from('other'), LAST_YEAR + 1);
  for (let n = 0; n < 3; n++) await Promise.all([phone.backUp(), other.backUp()]);
  const contents = await Promise.all((await stored()).map(({ id }) => phone.download(id)));
  expect(contents.map(String).sort()).toEqual(['first', 'other']);
  expect(phone.names()).toEqual(['Photos']);
});

test('F8: with no room for a copy, backup names the phone and resumes by itself', async () => {
  const { phone, storedNames } = await phoneAndServer();
  phone.photograph('A');
  phone.system.freeBytes = 0;
  await phone.backUp();
  expect(phone.backup.state.getState()).toMatchObject({ waiting: 1, pause: 'deviceFull' });

  phone.system.freeBytes = Infinity;
  phone.device.clock.advance(5 * MINUTE);
  await phone.backup.queue.idle();
  expect(await storedNames()).toEqual(['A']);
});

test('backup pauses 100 MB short of the quota, which other uploads may use', async () => {
  const quota = { DOCVAULT_QUOTA_BYTES: String(100 * MiB + 250) };
  const { phone, stored } = await phoneAndServer(quota);
  for (const name of 'ABCD') phone.photograph(name);
  await phone.backUp();
  expect(await stored()).toHaveLength(2);
  expect(phone.backup.state.getState()).toMatchObject({ waiting: 2, pause: 'quotaReserve' });
  await phone.upload('invoice');

  for (const file of await stored()) await phone.drive.trash(file);
  await phone.drive.emptyTrash();
  await phone.device.account.profile.refresh();
  await phone.backup.queue.idle();
  await phone.drive.sync();
  expect(phone.backup.state.getState()).toMatchObject({ waiting: 0, pause: undefined });
});

test('a video that does not fit holds up no photo that does', async () => {
  const { phone, storedNames } = await phoneAndServer({ DOCVAULT_QUOTA_BYTES: String(101 * MiB) });
  phone.photograph('photo');
  for (const name of ['video 1', 'video 2']) phone.photograph(name, Buffer.alloc(2 * MiB));
  await phone.backUp();
  expect(await storedNames()).toEqual(['photo']);
  for (const video of phone.uploads) await phone.drive.dismiss(video);
  expect(phone.backup.state.getState()).toMatchObject({ waiting: 0, pause: undefined });
});

test('backup waits for Wi-Fi unless told otherwise, and picked files do not', async () => {
  const { phone, storedNames } = await phoneAndServer();
  phone.device.setNetwork({ unmetered: false });
  phone.photograph('photo');
  await phone.pick('picked');
  await phone.backUp();
  expect(await storedNames()).toEqual(['picked']);
  expect(phone.backup.state.getState().pause).toBe('wifi');

  await phone.backup.setWifiOnly(false);
  await phone.backup.queue.idle();
  expect(await storedNames()).toEqual(['photo', 'picked']);
});

test('denied access leaves backup off, and "new only" holds when limited access widens', async () => {
  const { phone, storedNames } = await phoneAndServer();
  phone.system.access = 'denied';
  await phone.backUp('new');
  expect(phone.backup.state.getState()).toMatchObject({ scope: null, access: 'denied' });

  phone.system.access = 'limited';
  await phone.backUp('new');
  phone.system.access = 'all';
  phone.photograph('was hidden', undefined, LAST_YEAR);
  phone.photograph('new');
  await phone.drive.sync();
  expect(await storedNames()).toEqual(['new']);
  await phone.backUp('all');
  expect(await storedNames()).toEqual(['new', 'was hidden']);
});

test('backup follows its folder through a rename, makes another once it is trashed, and stops when off', async () => {
  const { phone, owner, storedNames } = await phoneAndServer();
  phone.photograph('A');
  await phone.backUp();
  const [folder] = phone.tree.list(null);
  await phone.drive.rename(folder, 'Holidays');
  phone.photograph('B');
  await phone.drive.sync();
  expect(phone.paths().join(' ')).toMatch(/ Holidays\/\d+\/\d+\/A Holidays\/\d+\/\d+\/B$/);

  await owner.delete(`/folders/${folder.id}`);
  phone.photograph('C');
  await phone.drive.sync();
  await phone.drive.sync();
  expect([phone.names(), await storedNames()]).toEqual([['Photos'], ['C']]);

  phone.device.setNetwork({ online: false });
  phone.photograph('D');
  await phone.drive.sync();
  await phone.backup.turnOff();
  phone.device.setNetwork({ online: true });
  await phone.drive.sync();
  expect([await storedNames(), phone.roll.length]).toEqual([['C'], 4]);
});

test('photos keep their own dates, and go into the folders of their year and month', async () => {
  const { phone, stored } = await phoneAndServer();
  const dates = [
    '2019-07-14T12:00:00.000Z',
    '2019-07-20T12:00:00.000Z',
    '2021-11-15T12:00:00.000Z',
  ];
  dates.forEach((date, n) => phone.photograph(`${n}.jpg`, undefined, Date.parse(date)));
  await phone.backUp();
  expect((await stored()).map(({ modifiedAt }) => modifiedAt)).toEqual(dates);
  expect(phone.paths().filter((path) => !path.endsWith('/'))).toEqual([
    'Photos/2019/07/0.jpg',
    'Photos/2019/07/1.jpg',
    'Photos/2021/11/2.jpg',
  ]);
});

test('a return or a launch reads only the end of the camera roll, and still misses nothing', async () => {
  const { phone, storedNames } = await phoneAndServer();
  for (let n = 0; n < 100; n++) phone.photograph(`old ${n}`);
  await phone.backUp('new');
  phone.system.pagesRead = 0;
  phone.photograph('new');
  await phone.drive.sync();
  expect(phone.system.pagesRead).toBe(1);
  await phone.device.relaunch();
  await phone.drive.sync();
  expect(phone.system.pagesRead).toBeLessThan(5);

  const slipIn = (name: string, replaced: number) => {
    const asset = { ...phone.photograph(name), id: name };
    phone.roll.pop();
    phone.roll.splice(5, replaced, asset);
  };
  slipIn('imported', 0);
  await phone.drive.sync();
  expect(await storedNames()).toEqual(['imported', 'new']);
  slipIn('swapped', 1);
  phone.device.clock.advance(DAY);
  await phone.drive.sync();
  expect(await storedNames()).toContain('swapped');
});
