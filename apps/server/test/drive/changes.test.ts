import type { Change } from '@docvault/protocol';
import { describe, expect, test } from 'vitest';

import { trimHistories } from '../../src/features/drive/history';
import { createFolder, startWithUser, uploadFile } from '../support/drive';
import type { TestUser } from '../support/server';
import { connectSocket } from '../support/socket';

/** A device that follows the feed in pages of two. */
function follower(user: TestUser) {
  const items = new Map<string, Change>();
  let query = '';
  return async () => {
    for (let hasMore = true; hasMore;) {
      const { body } = await user.get(`/changes?limit=2${query}`);
      if (body.reset) items.clear();
      for (const change of body.changes) items.set(change.id, change);
      query = `&cursor=${body.cursor}`;
      hasMore = body.hasMore;
    }
    return [...items.values()]
      .flatMap((item) =>
        item.type === 'deleted' ? [] : `${item.name}${item.trashedAt ? ' (trashed)' : ''}`
      )
      .sort();
  };
}

describe('change feed', () => {
  test('a second device follows every kind of change, even one that spans pages', async () => {
    const { user } = await startWithUser();
    const follow = follower(user);
    expect(await follow()).toEqual([]);
    const folder = await createFolder(user, 'F');
    const files = await Promise.all(
      [...'abcd'].map((name) => uploadFile(user, name, name, { folderId: folder.id }))
    );
    await user.patch(`/files/${files[3].id}`, { name: 'z', folderId: null });
    expect(await follow()).toEqual(['F', 'a', 'b', 'c', 'z']);
    await user.delete(`/folders/${folder.id}`);
    expect(await follow()).toEqual([
      'F (trashed)',
      'a (trashed)',
      'b (trashed)',
      'c (trashed)',
      'z',
    ]);
    await user.post(`/trash/${files[0].id}/restore`);
    await user.delete('/trash');
    expect(await follow()).toEqual(['a', 'z']);
    expect(await follower(user)()).toEqual(['a', 'z']);

    const { cursor } = (await user.get('/changes')).body;
    expect((await user.get(`/changes?cursor=${cursor}`)).body).toEqual({
      changes: [],
      cursor,
      hasMore: false,
      reset: false,
    });
  });

  test('history is bounded, and only a device that missed some of it starts again', async () => {
    const { server, user } = await startWithUser();
    const { context } = server;
    const other = await server.signIn('other@example.org');
    await uploadFile(other, 'untouched');
    const stale = follower(user);
    const files = [];
    for (const name of 'abcdefgh')
      files.push(await uploadFile(user, name, name, { sourceRef: name }));
    await stale();
    const { cursor: old } = (await user.get('/changes')).body;
    for (const { id } of files.slice(3)) {
      await user.delete(`/files/${id}`);
      await user.delete(`/trash/${id}`);
    }
    const { cursor: midway } = (await user.get('/changes?limit=2')).body;
    const { cursor: recent } = (await user.get('/changes')).body;
    await uploadFile(user, 'z');

    await trimHistories(context, { driveVersions: 2, deletedItems: 2, sourceRefs: 2 });

    const tables = ['driveVersions', 'deletedItems', 'sourceRefs'] as const;
    const rows = await Promise.all(
      tables.map((table) => context.db.selectFrom(table).selectAll().execute())
    );
    expect(rows.map(({ length }) => length)).toEqual([3, 2, 2]);
    for (const cursor of [old, midway])
      expect((await user.get(`/changes?cursor=${cursor}`)).body).toMatchObject({
        reset: true,
        expired: true,
      });
    expect((await user.get(`/changes?cursor=${recent}`)).body).toMatchObject({
      reset: false,
      changes: [{ name: 'z' }],
    });
    expect(await stale()).toEqual([...'abcz']);
  });

  test('a long page is compressed, and no other list is', async () => {
    const { server, user } = await startWithUser();
    await Promise.all(
      Array.from({ length: 30 }, (_, n) => uploadFile(user, `${n}`.padEnd(250, 'x')))
    );
    const headers = {
      authorization: `Bearer ${user.tokens.accessToken}`,
      'accept-encoding': 'br, gzip',
    };
    const feed = await fetch(`${server.url}/changes`, { headers });
    const folder = await fetch(`${server.url}/files`, { headers });

    expect(feed.headers.get('content-encoding')).toBe('br');
    expect(await feed.json()).toHaveProperty('changes.length', 30);
    expect(folder.headers.get('content-encoding')).toBeNull();
    expect(await folder.json()).toHaveProperty('items.length', 30);
  });

  test('nothing is missed by a device that reads while uploads commit', async () => {
    const { user } = await startWithUser();
    const follow = follower(user);
    let busy = true;
    const uploads = Promise.all(
      Array.from({ length: 30 }, (_, n) => uploadFile(user, `${n}`))
    ).finally(() => (busy = false));
    while (busy) await follow();
    await uploads;
    expect(await follow()).toHaveLength(30);
  });

  test('after a restore from backup a device starts again, however much was written since', async () => {
    const { server, user } = await startWithUser();
    const [early, prompt, late] = [follower(user), follower(user), follower(user)];
    const kept = await createFolder(user, 'in the backup');
    await early();
    const { cursor } = (await user.get('/changes')).body;
    const { db } = server.context;
    const { changeCounter } = await db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
    await createFolder(user, 'lost');
    for (const follow of [prompt, late]) expect(await follow()).toHaveLength(2);

    for (const table of ['folders', 'driveVersions'] as const)
      await db.deleteFrom(table).where('version', '>', changeCounter).execute();
    await db.updateTable('users').set({ changeCounter }).execute();
    expect(await prompt()).toEqual(['in the backup']);
    for (const name of 'abc') await createFolder(user, name, kept.id);
    for (const follow of [early, prompt, late])
      expect(await follow()).toEqual(['a', 'b', 'c', 'in the backup']);
    expect((await user.get(`/changes?cursor=${cursor}`)).body.reset).toBe(false);
  });

  test("`changed` reaches the owner's devices and nobody else's", async () => {
    const { server, user } = await startWithUser();
    const device = await connectSocket(server.url, await server.signIn());
    const stranger = await connectSocket(server.url, await server.signIn('stranger@example.org'));
    await uploadFile(user, 'a.txt');
    await Promise.all([device.flush(), stranger.flush()]);
    expect(device.heard('changed')).toContainEqual({ topic: 'drive' });
    expect(stranger.heard('changed')).toEqual([]);
  });
});
