import { MiB, MINUTE, notesApi } from '@docvault/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPhone, phoneAndServer } from './phone';
import { trimHistories } from '../../../../apps/server/src/features/drive/history';
import { openTrash } from '../../src/drive';
import { DriveTree } from '../../src/drive/listing/tree';
import { shareItem } from '../../src/sharing';

test('a second device follows an upload, a rename, a move, the trash and a restore unasked', async () => {
  const { phone, server } = await phoneAndServer();
  const tablet = await createPhone(server.url);
  tablet.device.account.live.connect();
  await tablet.drive.sync();
  await expect.poll(() => tablet.device.account.live.state.getState().connected).toBe(true);

  const { id } = await phone.upload('a.jpg');
  await expect.poll(() => tablet.names()).toEqual(['a.jpg']);
  const folder = { type: 'folder', id: await phone.drive.createFolder(' Taxes ', null) } as const;
  await phone.drive.rename({ type: 'file', id }, 'b.jpg');
  await phone.drive.move({ type: 'file', id }, folder.id);
  await expect
    .poll(() => [tablet.names(), tablet.names(folder.id)])
    .toEqual([['Taxes'], ['b.jpg']]);

  const trash = openTrash(tablet.device.account);
  await phone.drive.trash(folder);
  await expect.poll(() => trash.state.getState().value).toMatchObject([{ name: 'Taxes' }]);
  await expect.poll(() => [tablet.names(), tablet.tree.search('b')]).toEqual([[], []]);
  await phone.drive.restore(folder.id);
  await expect.poll(() => tablet.names(folder.id)).toEqual(['b.jpg']);
});

test('lists come from the cache while the server is silent, and a damaged cache is rebuilt', async () => {
  const { phone, proxy } = await phoneAndServer();
  for (const name of ['scan 10', 'Scan 2', 'Été', 'z (2).tar.gz', 'z.tar.gz'])
    await phone.pick(name);
  await phone.drive.createFolder('Work', null);
  await phone.drive.sync();
  const listed = ['Work', 'Été', 'Scan 2', 'scan 10', 'z.tar.gz', 'z (2).tar.gz'];

  proxy.handle = () => new Promise(() => {});
  await phone.device.relaunch();
  await phone.drive.listing.loaded;
  expect(phone.names()).toEqual(listed);
  expect(phone.tree.search(' ETE ')).toMatchObject([{ name: 'Été' }]);

  const { stored } = phone.device;
  stored.delete([...stored.keys()].find((key) => key.includes('drive-2/shard/'))!);
  await phone.device.relaunch();
  proxy.behave();
  await phone.drive.sync();
  expect(phone.names()).toEqual(listed);
});

test('a search finds a ligature by its two letters, as the vault does', async () => {
  const { phone } = await phoneAndServer();
  await phone.drive.createFolder('Vœux', null);

  expect(phone.tree.search('voeux')).toMatchObject([{ name: 'Vœux' }]);
});

test('a change rewrites one shard, and a device with no room for the cache still lists', async () => {
  const { phone } = await phoneAndServer();
  for (const name of 'abcdef') await phone.drive.createFolder(name, null);
  const { storage } = phone.device.platform;
  const { set } = storage;
  const written: string[] = [];
  storage.set = (key, value) => set(key, value).then(() => void written.push(key));
  await phone.drive.rename(phone.tree.list(null)[0], 'z');
  expect(written.filter((key) => key.includes('drive-2'))).toHaveLength(2);

  storage.set = (key, value) =>
    key.includes('/cache/') ? Promise.reject(new Error('full')) : set(key, value);
  await phone.upload('new');
  expect(phone.names()).toContain('new');
  await phone.device.relaunch();
  await phone.drive.sync();
  expect(phone.names()).toEqual([...'bcdefz', 'new']);
});

test('a bad or taken name is refused with its cause', async () => {
  const { phone } = await phoneAndServer();
  await phone.drive.createFolder('Taxes', null);
  for (const [name, code] of [
    [' ', 'nameNeeded'],
    ['\u200b', 'nameNeeded'],
    ['a/b', 'badName'],
    ['TAXES', 'nameTaken'],
  ])
    await expect(phone.drive.createFolder(name, null)).rejects.toMatchObject({ code });
});

test('a file that was opened once opens offline, within the bounds of the cache', async () => {
  const { phone } = await phoneAndServer();
  const open = async (name: string, sizeBytes: number) => {
    const { id } = await phone.upload(name);
    await phone.drive.viewer.open({ ...phone.tree.get(id)!, sizeBytes });
    return phone.tree.get(id)!;
  };
  const dropped = await open('a', 300 * MiB);
  const kept = await open('b', 300 * MiB);
  await open('too large to stay', 900 * MiB);
  const last = await open('d', MiB);
  expect([...phone.downloads.keys()]).toEqual([kept.sha256, last.sha256]);

  phone.device.setNetwork({ online: false });
  await phone.device.relaunch();
  const { viewer } = phone.drive;
  expect(await viewer.open(await viewer.describe(kept.id))).toBe(`file://${kept.sha256}`);
  await expect(viewer.open(await viewer.describe(dropped.id))).rejects.toMatchObject({
    code: 'offline',
  });
});

test('a shared file opens, offline too, until its share is revoked', async () => {
  const { phone, server, owner } = await phoneAndServer();
  const guest = await createPhone(server.url, 'guest@example.org');
  const { viewer } = guest.drive;
  const { id } = await phone.upload('a.jpg');
  await expect(viewer.describe(id)).rejects.toMatchObject({ code: 'notFound' });

  const invitation = {
    itemType: 'file',
    itemId: id,
    role: 'viewer',
    inviteeEmail: 'guest@example.org',
  };
  const share = (await owner.post('/shares', invitation)).body;
  await viewer.open(await viewer.describe(id));
  guest.device.setNetwork({ online: false });
  expect(await viewer.describe(id)).toMatchObject({ name: 'a.jpg' });

  await owner.delete(`/shares/${share.id}`);
  guest.device.setNetwork({ online: true });
  await expect(viewer.describe(id)).rejects.toMatchObject({ code: 'notFound' });
  expect(guest.downloads.size).toBe(0);
});

test('a folder stays sorted and whole through any changes between two looks', () => {
  const change = fc.record({
    id: fc.constantFrom('aa1', 'aa2', 'bb1', 'cc1', 'dd1'),
    name: fc.constantFrom(...'abcdefg'),
    parentId: fc.constantFrom(null, null, 'elsewhere'),
    removes: fc.boolean(),
  });
  const property = fc.property(fc.array(fc.array(change)), (batches) => {
    const tree = new DriveTree();
    const model = new Map();
    for (const batch of batches) {
      for (const { removes, ...entry } of batch) {
        if (removes) tree.remove(entry.id);
        else tree.put({ ...entry, type: 'file', mime: '', sizeBytes: 0, addedAt: 0 });
        model.set(entry.id, removes || entry.parentId ? [] : [entry.name]);
      }
      expect(tree.list(null).map(({ name }) => name)).toEqual([...model.values()].flat().sort());
    }
  });
  fc.assert(property, { seed: 4 });
});

test('a device notices that the server has gone, and catches up by itself', async () => {
  const { phone, proxy, owner } = await phoneAndServer();
  const { live } = phone.device.account;
  const { state } = phone.drive.listing;
  live.connect();
  await expect.poll(() => live.state.getState().connected).toBe(true);
  await phone.drive.sync();
  proxy.handle = () => 'drop';
  live.socket.disconnect();
  await expect.poll(() => state.getState().error).toMatchObject({ code: 'offline' });

  await owner.post('/folders', { name: 'Missed' });
  proxy.behave();
  phone.device.clock.advance(MINUTE);
  await expect.poll(() => [phone.names(), state.getState().error]).toEqual([['Missed'], undefined]);
});

test('a change whose reply is lost is a success, and is made once', async () => {
  const { phone, proxy, owner } = await phoneAndServer();
  const { drive, device } = phone;
  const file = await phone.upload('a.txt');
  const note = (await owner.post('/notes', { title: 'Old', content: '' })).body;
  const link = { itemType: 'file', itemId: file.id, role: 'viewer' } as const;
  const changes = [
    () => drive.createFolder('Taxes', null),
    () => drive.copy(file.id),
    () => shareItem(device.account, link),
  ];
  let toLose = 0;
  proxy.handle = async ({ method, forward }) => {
    const answer = await forward();
    return method !== 'GET' && toLose-- > 0 ? 'drop' : answer;
  };
  for (const change of changes) {
    toLose = Infinity;
    await expect(change()).rejects.toMatchObject({ code: 'offline' });
    toLose = 1;
    await change();
  }
  expect(phone.names()).toEqual(['Taxes', 'a.txt', 'a (2).txt']);
  expect((await owner.get('/shares')).body.items).toHaveLength(1);

  for (const removal of [
    () => drive.trash(file),
    () => drive.deleteForGood(file.id),
    () => device.account.api.call(notesApi.remove, { params: { id: note.id } }),
  ]) {
    toLose = 1;
    await removal();
  }
  expect(phone.names()).toEqual(['Taxes', 'a (2).txt']);
});

test('a new device shows the top folder before the rest of a long feed has come', async () => {
  const { phone, proxy, owner } = await phoneAndServer();
  const { id: parentId } = (await owner.post('/folders', { name: 'Old' })).body;
  for (let n = 0; n < 200; n++) await owner.post('/folders', { name: `${n}`, parentId });
  await phone.upload('new.jpg');

  proxy.handle = ({ path, forward }) => (path.includes('cursor=') ? 'drop' : forward());
  const tablet = await createPhone(proxy.url);
  await expect.poll(() => tablet.names()).toEqual(['Old', 'new.jpg']);
  proxy.behave();
  await tablet.drive.sync();
  expect(tablet.names(parentId)).toHaveLength(200);
});

test('a device that was away for longer than the feed remembers brings nothing deleted back', async () => {
  const { phone, server, owner } = await phoneAndServer();
  const id = await phone.drive.createFolder('Gone', null);
  await phone.drive.sync();
  await owner.delete(`/folders/${id}`);
  await owner.delete('/trash');
  await owner.post('/folders', { name: 'New' });
  await trimHistories(server.context, { driveVersions: 1, deletedItems: 0, sourceRefs: 0 });

  await phone.drive.sync();
  expect(phone.names()).toEqual(['New']);
  expect((await owner.get('/folders')).body.items).toMatchObject([{ name: 'New' }]);
});
