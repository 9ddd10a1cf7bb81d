import { expect, test, vi } from 'vitest';

import { createPhone, phoneAndServer } from './phone';
import {
  mostTelling,
  openVersions,
  uploadsIn,
  uploadsNamed,
  type ClashChoice,
} from '../../src/drive';

type Phone = Awaited<ReturnType<typeof createPhone>>;

/** By path. One that ends with a slash is an empty folder. */
async function pick(
  phone: Phone,
  texts: Record<string, string>,
  choice?: ClashChoice,
  into = null
) {
  const ask = vi.fn(async (_names: string[]) => choice);
  const picked = Object.entries(texts).map(([whole, text]) => {
    const path = whole.split('/').filter(Boolean);
    const file = phone.file(path.pop()!, Buffer.from(text));
    return { ...file, path, isFolder: whole.endsWith('/') };
  });
  const outcome = await phone.drive.upload(picked, into, ask);
  await phone.drive.queue.idle();
  return { ...outcome, asked: ask.mock.calls.flat() };
}

async function contents(phone: Phone) {
  await phone.drive.sync();
  const files = phone.tree.all().filter(({ type }) => type === 'file');
  const read = files.map(async ({ id, name }) => [name, String(await phone.download(id))]);
  return Object.fromEntries(await Promise.all(read));
}

const opened = async (phone: Phone, ...ids: [string, string?]) =>
  String(phone.disk.get(await phone.drive.viewer.open(await phone.drive.viewer.describe(...ids))));

test.each([
  ['replace', { a: 'A2', b: 'B2' }],
  ['keepBoth', { a: 'A1', 'a (2)': 'A2', b: 'B1', 'B (2)': 'B2' }],
  ['skip', { a: 'A1', b: 'B1' }],
] as const)('one question for the whole pick: %s', async (choice, expected) => {
  const { phone } = await phoneAndServer();
  await pick(phone, { a: 'A1', b: 'B1', same: 'S' });
  const outcome = await pick(phone, { a: 'A2', B: 'B2', same: 'S', new: 'N' }, choice);
  expect(outcome).toMatchObject({ asked: [['a', 'b']], unchanged: 1 });
  expect(await contents(phone)).toEqual({ ...expected, same: 'S', new: 'N' });
});

test('pending files are listed as synced ones are, with 2 before 10', async () => {
  const { phone } = await phoneAndServer();
  phone.device.setNetwork({ online: false });
  await pick(phone, { 'file 10': '', 'file 2': '' });
  expect(mostTelling(phone.uploads)).toMatchObject([{ name: 'file 2' }, { name: 'file 10' }]);
});

test('a question that gets no answer uploads nothing', async () => {
  const { phone } = await phoneAndServer();
  await pick(phone, { a: '1' });
  await expect(pick(phone, { a: '2', b: '1' })).rejects.toMatchObject({ code: 'cancelled' });
  expect(await contents(phone)).toEqual({ a: '1' });
});

test('a folder arrives with its tree, offline too, and picking it again sends only what changed', async () => {
  const { phone, proxy, chunksSent } = await phoneAndServer();
  const folder = {
    'Home/Été/plan.txt': 'plan',
    'Home/Empty/Deeper/': '',
    'Home/Bare/.DS_Store': 'x',
    'Home/Thumbs.db': 'x',
    'Home/~$budget.xlsx': 'x',
    'Home/__MACOSX/a.txt': 'x',
    'Home/readme.txt': 'lower',
    'Home/README.txt': 'upper',
  };
  phone.device.setNetwork({ online: false });
  await pick(phone, folder);
  expect(await pick(phone, folder)).toMatchObject({ unchanged: 3, asked: [] });
  expect(uploadsIn(phone.uploads, phone.tree, null)).toEqual(phone.uploads);
  expect(uploadsNamed(phone.uploads, phone.tree, 'PLAN')).toMatchObject([{ name: 'plan.txt' }]);
  await phone.device.relaunch();
  phone.device.setNetwork({ online: true });
  await phone.drive.sync();
  const paths = [
    '',
    'Bare/',
    'Empty/',
    'Empty/Deeper/',
    'README.txt',
    'readme (2).txt',
    'Été/',
    'Été/plan.txt',
  ];
  expect(phone.paths()).toEqual(paths.map((path) => `Home/${path}`));

  proxy.seen.length = 0;
  const changed = Object.entries({ ...folder, 'Home/readme.txt': 'LOWER' }).reverse();
  const fromMac = Object.fromEntries(changed.map(([path, text]) => [path.normalize('NFD'), text]));
  expect(await pick(phone, fromMac, 'replace')).toEqual({
    queued: 1,
    unchanged: 2,
    asked: [['readme (2).txt']],
  });
  expect([chunksSent().length, phone.paths().length]).toEqual([1, paths.length]);
  expect(await contents(phone)).toMatchObject({ 'README.txt': 'upper', 'readme (2).txt': 'LOWER' });
});

test("a file keeps its own date, and one that cannot be a date is the arrival's", async () => {
  const { phone } = await phoneAndServer();
  const dates = [Date.parse('2019-03-04T05:06:07Z'), 9e15];
  await phone.drive.queue.add(
    dates.map((modifiedAt, n) => ({ ...phone.file(`${n}`), modifiedAt })),
    null
  );
  await phone.drive.sync();
  const [dated, undated] = phone.tree.list(null);
  expect([dated.modifiedAt, undated.modifiedAt]).toEqual([dates[0], undated.addedAt]);
});

test("another device's copy follows a new version, and an earlier one opens and is restored", async () => {
  const { phone, server } = await phoneAndServer();
  const tablet = await createPhone(server.url);
  const file = await phone.upload('Budget.xlsx', Buffer.from('one'));
  expect(await opened(tablet, file.id)).toBe('one');
  await phone.drive.uploadVersion(file, phone.file('Budget final.xlsx', Buffer.from('two')));
  expect(await contents(phone)).toEqual({ 'Budget.xlsx': 'two' });
  await tablet.drive.sync();
  expect([await opened(tablet, file.id), tablet.downloads.size]).toEqual(['two', 1]);

  const versions = openVersions(tablet.device.account, file.id);
  await versions.refresh();
  const [first] = versions.state.getState().value!;
  expect(await opened(tablet, file.id, first.id)).toBe('one');
  await tablet.drive.restoreVersion(file.id, first.id);
  expect([await opened(tablet, file.id), phone.notices]).toEqual(['one', []]);

  await phone.drive.trash(file);
  await tablet.drive.sync();
  await expect(opened(tablet, file.id)).rejects.toMatchObject({ code: 'inTrash' });
  expect(tablet.downloads.size).toBe(0);
});

test('a copy that format 1 kept under its id opens, until the file is replaced', async () => {
  const { phone } = await phoneAndServer();
  const [kept, stale] = [
    await phone.upload('a', Buffer.from('a')),
    await phone.upload('b', Buffer.from('b')),
  ];
  const former = [kept, stale].map(({ sha256: _hash, modifiedAt: _date, ...entry }) => entry);
  await phone.device.account.storage.set('openedFiles', JSON.stringify(former));
  for (const { id } of former) {
    phone.downloads.add(id);
    phone.disk.set(`file://${id}`, Buffer.from('a'));
  }
  expect(await opened(phone, stale.id)).toBe('b');
  phone.device.setNetwork({ online: false });
  expect(await opened(phone, kept.id)).toBe('a');
});

test('two devices that replace one file both keep their bytes, and the later is told', async () => {
  const { phone, server } = await phoneAndServer();
  const tablet = await createPhone(server.url);
  await pick(phone, { 'a.txt': 'first' });
  await tablet.drive.sync();
  tablet.device.setNetwork({ online: false });
  await pick(tablet, { 'a.txt': 'tablet' }, 'replace');
  await pick(phone, { 'a.txt': 'phone' }, 'replace');
  tablet.device.setNetwork({ online: true });
  expect(await contents(tablet)).toEqual({ 'a.txt': 'phone', 'a (conflict).txt': 'tablet' });
  expect(tablet.notices).toMatchObject([
    { kind: 'conflict', files: [{ name: 'a.txt', now: { name: 'a (conflict).txt' } }] },
  ]);
});

test('one device that adds and replaces a file offline is in no conflict with itself', async () => {
  const { phone, owner } = await phoneAndServer();
  phone.device.setNetwork({ online: false });
  for (const text of ['the first', 'second', '3rd']) await pick(phone, { a: text }, 'replace');
  await phone.device.relaunch();
  phone.device.setNetwork({ online: true });
  expect([await contents(phone), phone.notices]).toEqual([{ a: '3rd' }, []]);
  const [{ id }] = phone.tree.list(null);
  expect((await owner.get(`/files/${id}/versions`)).body.items).toHaveLength(2);
});

test('an editor uploads a folder into a shared one, and replaces what is in it', async () => {
  const { phone, server, owner } = await phoneAndServer();
  const inviteeEmail = 'editor@example.org';
  const editor = await createPhone(server.url, inviteeEmail);
  const itemId = await phone.drive.createFolder('Shared', null);
  await owner.post('/shares', { itemType: 'folder', itemId, role: 'editor', inviteeEmail });
  await pick(editor, { 'Trip/a': '1', 'Trip/b': '1' }, undefined, itemId);
  const again = await pick(editor, { 'Trip/a': '1', 'Trip/b': '2' }, 'replace', itemId);
  expect(again).toEqual({ queued: 1, unchanged: 1, asked: [['b']] });
  expect(await contents(phone)).toEqual({ a: '1', b: '2' });
  expect(phone.paths()).toEqual(['Shared/', 'Shared/Trip/', 'Shared/Trip/a', 'Shared/Trip/b']);
});

test('the editor of one file gives it a new version, though its folder is not theirs to see', async () => {
  const { phone, server, owner } = await phoneAndServer();
  const inviteeEmail = 'editor@example.org';
  const editor = await createPhone(server.url, inviteeEmail);
  const file = await phone.upload('a', undefined, await phone.drive.createFolder('Private', null));
  await owner.post('/shares', { itemType: 'file', itemId: file.id, role: 'editor', inviteeEmail });
  const listed = { ...file, parentId: null, sha256: '' };
  await editor.drive.uploadVersion(listed, editor.file('b', Buffer.from('edited')));
  expect([await contents(editor), await contents(phone)]).toEqual([{}, { a: 'edited' }]);
});

test('an editor who has lost that right is told that the new version became a file of their own', async () => {
  const { phone, server, owner } = await phoneAndServer();
  const inviteeEmail = 'editor@example.org';
  const editor = await createPhone(server.url, inviteeEmail);
  const file = await phone.upload('a', Buffer.from('first'));
  await owner.post('/shares', { itemType: 'file', itemId: file.id, role: 'viewer', inviteeEmail });
  await editor.drive.uploadVersion(file, editor.file('a', Buffer.from('edited')));
  expect([await contents(editor), await contents(phone)]).toEqual([
    { a: 'edited' },
    { a: 'first' },
  ]);
  expect(editor.notices).toMatchObject([{ kind: 'elsewhere', files: [{ name: 'a' }] }]);
});
