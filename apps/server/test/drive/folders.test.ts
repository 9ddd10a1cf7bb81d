import { limits } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { ensureFolder } from '../../src/features/drive/folders';
import { createFolder, namesAt, startWithUser, uploadFile } from '../support/drive';

describe('folders', () => {
  test('files and folders are created, renamed and moved', async () => {
    const { user } = await startWithUser();
    const taxes = await createFolder(user, 'Taxes');
    const year = await createFolder(user, '2026');
    const file = await uploadFile(user, 'scan.pdf');
    const moved = await user.patch(`/files/${file.id}`, { name: 'Notice.pdf', folderId: year.id });
    expect(moved.body).toMatchObject({
      name: 'Notice.pdf',
      folderId: year.id,
      sha256: file.sha256,
    });
    await user.patch(`/folders/${year.id}`, { parentId: taxes.id });
    await user.patch(`/folders/${taxes.id}`, { name: 'TAXES' });
    expect(await namesAt(user, '/folders')).toEqual(['TAXES']);
    expect(await namesAt(user, `/folders?parentId=${taxes.id}`)).toEqual(['2026']);
    expect(await namesAt(user, `/files?folderId=${year.id}`)).toEqual(['Notice.pdf']);
    await user.patch(`/files/${file.id}`, { folderId: null });
    expect(await namesAt(user, '/files')).toEqual(['Notice.pdf']);
  });

  test('a taken name is refused whatever its case or accents are made of; a repeat is not', async () => {
    const { user } = await startWithUser();
    const request = { id: randomUUID(), name: 'Été' };
    const [first, repeat] = await Promise.all([
      user.post('/folders', request),
      user.post('/folders', request),
    ]);
    expect([repeat.status, repeat.body]).toEqual([201, first.body]);
    const file = await uploadFile(user, 'a.txt');
    const inside = await uploadFile(user, 'A.TXT', 'other', { folderId: request.id });
    for (const refused of [
      await user.post('/folders', { name: 'e\u0301te\u0301' }),
      await user.post('/folders', { name: 'a.txt' }),
      await user.patch(`/files/${file.id}`, { name: 'été' }),
      await user.patch(`/files/${inside.id}`, { folderId: null }),
    ])
      expect([refused.status, refused.code]).toEqual([409, 'nameTaken']);
    expect((await user.post('/folders', { id: file.id, name: 'b' })).code).toBe('conflict');
  });

  test('a folder cannot be moved into itself, even by two requests racing', async () => {
    const { user } = await startWithUser();
    const move = (folder: { id: string }, into: { id: string }) =>
      user.patch(`/folders/${folder.id}`, { parentId: into.id });
    for (let round = 0; round < 10; round++) {
      const [a, b] = [await createFolder(user, `a${round}`), await createFolder(user, `b${round}`)];
      const inB = await createFolder(user, 'inner', b.id);
      expect([(await move(b, b)).code, (await move(b, inB)).code]).toEqual([
        'folderCycle',
        'folderCycle',
      ]);
      const race = await Promise.all([move(a, inB), move(b, a)]);
      expect(race.map(({ code }) => code).sort()).toEqual(['folderCycle', undefined]);
    }
    expect(await namesAt(user, '/folders')).toHaveLength(10);
  });

  test('folders nest 64 deep, by creating or by moving', async () => {
    const { user } = await startWithUser();
    const chain: string[] = [];
    while (chain.length < limits.folderDepth)
      chain.push((await createFolder(user, 'deep', chain.at(-1))).id);
    expect((await user.post('/folders', { name: 'x', parentId: chain.at(-1) })).code).toBe(
      'tooDeep'
    );
    const pair = await createFolder(user, 'pair');
    await createFolder(user, 'child', pair.id);
    expect((await user.patch(`/folders/${pair.id}`, { parentId: chain.at(-2) })).code).toBe(
      'tooDeep'
    );
    expect((await user.patch(`/folders/${pair.id}`, { parentId: chain.at(-3) })).status).toBe(200);
  });

  test('lists page without gaps, and recent files come latest first from every folder', async () => {
    const { server, user } = await startWithUser();
    const { id: folderId } = await createFolder(user, 'Photos');
    for (const name of 'abcde') await uploadFile(user, name, name, { folderId });
    const seen: string[] = [];
    for (let cursor = ''; ;) {
      const { body } = await user.get(`/files?folderId=${folderId}&limit=2${cursor}`);
      seen.push(...body.items.map(({ name }: { name: string }) => name));
      if (!body.nextCursor) break;
      cursor = `&cursor=${body.nextCursor}`;
    }
    expect(seen.sort().join('')).toBe('abcde');

    for (const [name, fields] of [
      ['f', {}],
      ['g', { folderId }],
    ] as const) {
      server.clock.advance(1);
      await uploadFile(user, name, name, fields);
    }
    expect((await user.get('/files/recent?limit=2')).body.items).toMatchObject([
      { name: 'g' },
      { name: 'f' },
    ]);
    for (const route of [
      '/files?cursor=x',
      '/files?limit=5001',
      '/files?folderId=1',
      '/files/1',
      '/changes?cursor=W10',
    ])
      expect((await user.get(route)).status, route).toBe(400);
  });

  test("the server's own folder is found again, past a file of its name, and made anew once trashed", async () => {
    const { server, user } = await startWithUser();
    await uploadFile(user, 'Invoices');
    const ensure = () => ensureFolder(server.context, user.id, null, 'Invoices');
    const [first, second] = await Promise.all([ensure(), ensure()]);
    expect(second).toEqual({ ...first, name: 'Invoices (2)' });
    await user.delete(`/folders/${first.id}`);
    expect((await ensure()).id).not.toBe(first.id);
  });
});
