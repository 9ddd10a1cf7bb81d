import { limits, type BulkAction } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { createFolder, namesAt, uploadFile } from '../../../../apps/server/test/support/drive';
import { runInBulk, type Chosen } from '../../src/selections';
import { phoneAndServer } from '../drive/phone';

async function setUp() {
  const world = await phoneAndServer();
  const { phone, owner } = world;
  const box = await createFolder(owner, 'Box');
  const inner = await createFolder(owner, 'Inner', box.id);
  await uploadFile(owner, 'deep.txt', 'deep', { folderId: inner.id });
  await uploadFile(owner, 'a.txt', 'other', { folderId: box.id });
  await uploadFile(owner, 'a.txt');
  await uploadFile(owner, 'b.txt');
  await phone.drive.listing.refresh();
  const [folder, ...files] = phone.tree.list(null);
  return {
    ...world,
    inner,
    folder,
    files,
    run: (action: BulkAction, items: Chosen[]) =>
      runInBulk(phone.device.account, phone.drive, action, items),
    paths: () =>
      phone.tree
        .all()
        .filter(({ type }) => type === 'file')
        .map((file) => [...phone.tree.path(file.parentId), file].map(({ name }) => name).join('/'))
        .sort(),
  };
}

test('a partial failure names what was left, and a deletion can be undone', async () => {
  const { run, folder, files, paths, owner } = await setUp();
  expect(await run({ kind: 'move', folderId: folder.id }, [folder, ...files])).toMatchObject({
    done: [{ name: 'b.txt' }],
    left: [
      { name: 'Box', reason: 'folderCycle' },
      { name: 'a.txt', reason: 'nameTaken' },
    ],
  });
  const before = paths();
  // A search can show a file before the folder that holds it.
  const { done } = await run({ kind: 'trash' }, [...files, folder]);
  expect(paths()).toEqual([]);
  await run({ kind: 'restore' }, done);
  expect(paths()).toEqual(before);

  await run({ kind: 'trash' }, files);
  expect((await run({ kind: 'deleteForGood' }, files)).left).toEqual([]);
  expect(await namesAt(owner, '/trash')).toEqual([]);
});

test('a folder is copied with all that it holds, but not into itself', async () => {
  const { run, folder, inner, files, paths } = await setUp();
  const { left } = await run({ kind: 'copy', folderId: inner.id }, [folder]);
  expect(left).toMatchObject([{ reason: 'folderCycle' }]);
  const before = paths();
  await run({ kind: 'copy', folderId: null }, [folder, files[1]]);
  expect(paths().filter((path) => !before.includes(path))).toEqual([
    'Box (2)/Inner/deep.txt',
    'Box (2)/a.txt',
    'b (2).txt',
  ]);
});

test('trying a broken copy again neither doubles a file nor puts it elsewhere', async () => {
  const { run, folder, paths, proxy } = await setUp();
  const before = paths();
  proxy.handle = async ({ path, forward }) => {
    const answer = await forward();
    return path === '/bulk' ? 'drop' : answer;
  };
  const { left } = await run({ kind: 'copy', folderId: null }, [folder]);
  expect(left).toMatchObject([{ name: 'deep.txt' }, { name: 'a.txt' }]);
  proxy.behave();
  await run({ kind: 'copy', folderId: null }, left);
  expect(paths()).toEqual(['Box (2)/Inner/deep.txt', 'Box (2)/a.txt', ...before]);
});

test('when the connection breaks, what was not reached is left', async () => {
  const { run, files, proxy } = await setUp();
  let calls = 0;
  proxy.handle = async ({ path, forward }) =>
    path === '/bulk' && ++calls > 1 ? 'drop' : forward();
  const gone = Array.from({ length: limits.bulkItems - 1 }, () => ({
    ...files[0],
    id: randomUUID(),
  }));
  const { done, left } = await run({ kind: 'filePaper', type: 'tax' }, [
    files[0],
    ...gone,
    files[1],
  ]);
  expect(done).toEqual([files[0]]);
  expect(left.slice(-2)).toMatchObject([
    { reason: 'notFound' },
    { ...files[1], reason: 'offline' },
  ]);
});
