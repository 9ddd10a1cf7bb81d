import { limits, MINUTE } from '@docvault/protocol';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';

import { bundleServer } from '../../../../scripts/bundleServer';
import { hasPrograms } from '../../../../scripts/programs';
import { deleteAccount } from '../support/account';
import { TestClock } from '../support/clock';
import { addScripted, connectService, gate, listed } from '../support/connectors';
import { connectComputer, davClient } from '../support/dav';
import { chunkOf, sha256, startUpload, storedObjects, uploadFile } from '../support/drive';
import { httpClient, scratchFolder, startTestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { storesFor } from '../support/sharedStores';
import { connectSocket } from '../support/socket';
import { A_JPEG, takeOver } from '../support/takeOver';

/** Both start at once on an empty database, so they also race to migrate it. */
async function startTwoNodes() {
  const dataDir = await scratchFolder();
  const env = {
    ...(await storesFor(dataDir)),
    DOCVAULT_DATA_DIR: dataDir,
    DOCVAULT_MASTER_KEY: randomBytes(32).toString('base64'),
  };
  const clock = new TestClock(Date.now());
  const [first, second] = await Promise.all([1, 2].map(() => startTestServer(env, { clock })));
  const owner = await first.signIn();
  return {
    env,
    first,
    second,
    owner,
    ownerAt: (url: string) => httpClient(url, () => owner.tokens.accessToken),
  };
}

test('an upload alternates between nodes, and survives one being killed', async () => {
  const { env, owner, ownerAt } = await startTwoNodes();
  await bundleServer('.cache/node');
  const doomed = await startServerProcess([process.execPath, '.cache/node/docvault.js'], env);
  onTestFinished(() => doomed.stop('SIGKILL'));
  const other = ownerAt(doomed.url);
  const bytes = randomBytes(4 * limits.chunkBytes + 1000);
  const { id } = (await startUpload(other, 'video.mp4', bytes.length)).body;
  const put = (node, n: number) => node.put(`/uploads/${id}/chunks/${n}`, chunkOf(bytes, n));
  for (const n of [0, 1, 2]) expect((await put(n % 2 ? owner : other, n)).status).toBe(204);

  await Promise.allSettled([put(other, 3), doomed.stop('SIGKILL')]);
  expect((await owner.get(`/uploads/${id}`)).body.received).toEqual([0, 1, 2]);
  for (const n of [3, 4]) await put(owner, n);
  expect((await owner.post(`/uploads/${id}/complete`)).body.sha256).toBe(sha256(bytes));
  expect(sha256((await owner.get(`/files/${id}/content`)).bytes)).toBe(sha256(bytes));
});

test('a WebDAV lock holds, and an app password ends, across nodes', async () => {
  const { first, second, owner } = await startTwoNodes();
  const here = await connectComputer(first.url, owner);
  const there = davClient(second.url, owner.email, here.password);
  const locks = await Promise.all([here, there, here, there].map((dav) => dav.lock('lease.odt')));
  expect(locks.map(({ status }) => status).sort()).toEqual([201, 423, 423, 423]);
  const { shown } = locks.find(({ token }) => token)!;
  for (const dav of [here, there]) {
    expect((await dav.put('lease.odt', 'theirs')).status).toBe(423);
    expect((await dav.put('lease.odt', 'mine', shown)).status).toBe(204);
  }
  await owner.delete(`/app-passwords/${here.id}`);
  expect((await there.find('')).status).toBe(401);
});

test('a note is edited, and its share revoked, across nodes', async () => {
  const { first, second, owner } = await startTwoNodes();
  const guest = await second.signIn('guest@example.org');
  const { id: noteId, version } = (await owner.post('/notes', { title: 'List', content: '' })).body;
  const share = (
    await owner.post('/shares', {
      itemType: 'note',
      itemId: noteId,
      role: 'editor',
      inviteeEmail: guest.email,
    })
  ).body;
  const [here, there] = [
    await connectSocket(first.url, owner),
    await connectSocket(second.url, guest),
  ];
  for (const socket of [here, there]) await socket.ask('note:join', { noteId });

  // Too long for a notification, so it passes through a table.
  const long = 'confidential '.repeat(1000);
  await Promise.all([
    here.edit(noteId, version, [{ insert: long }]),
    there.edit(noteId, version, [{ insert: 'bread' }]),
  ]);
  await expect
    .poll(() => [here, there].map((socket) => socket.heard('note:update').length))
    .toEqual([1, 1]);
  expect(JSON.stringify(there.heard('note:update'))).toContain(long);
  expect([long + 'bread', 'bread' + long]).toContain(
    (await owner.get(`/notes/${noteId}`)).body.content
  );
  const passed = await sql`select payload from socket_io_attachments`.execute(first.context.db);
  expect(passed.rows.map(({ payload }) => payload.includes('confidential'))).toEqual([false]);

  await owner.delete(`/shares/${share.id}`);
  await expect.poll(() => there.heard('share:revoked')).toHaveLength(1);
  await here.edit(noteId, version + 2, [{ insert: 'private' }]);
  expect((await there.edit(noteId, version + 2, [{ insert: 'x' }])).error.code).toBe('notFound');
  expect(there.heard('note:update')).toHaveLength(1);
});

test("a node's own sockets hear edits in order, however slow the way to the other nodes", async () => {
  const { first, owner } = await startTwoNodes();
  const { id: noteId, version } = (await owner.post('/notes', { title: 'List', content: '' })).body;
  const [writer, reader] = await Promise.all([1, 2].map(() => connectSocket(first.url, owner)));
  await reader.ask('note:join', { noteId });

  await first.context.db.transaction().execute(async (transaction) => {
    await sql`lock table socket_io_attachments`.execute(transaction);
    await writer.edit(noteId, version, [{ insert: 'long '.repeat(2000) }]);
    await writer.edit(noteId, version + 1, [{ insert: 'short' }]);
    await reader.flush();
    expect(reader.heard('note:update')).toMatchObject(
      [1, 2].map((n) => ({ version: version + n }))
    );
  });
});

test('signing out on one node closes the socket on the other', async () => {
  const { second, owner } = await startTwoNodes();
  const { socket } = await connectSocket(second.url, owner);
  await owner.post('/auth/logout');
  await expect.poll(() => socket.connected).toBe(false);
});

test('a connector asked for on both nodes runs once', async () => {
  const { first, second, owner, ownerAt } = await startTwoNodes();
  const held = gate();
  let logins = 0;
  for (const node of [first, second])
    addScripted(node, async function* () {
      logins++;
      await held.opened;
      yield listed('A');
    });
  const account = await connectService(first, owner, 'scripted');
  const replies = await Promise.all([
    account.start(),
    ownerAt(second.url).post(`${account.route}/run`, account.request),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([202, 409]);
  held.open();
  await expect.poll(account.read).toMatchObject({ state: 'ok', docCount: 1 });
  expect(logins).toBe(1);
});

test('both nodes may purge an account at once', async () => {
  const { first, second, owner } = await startTwoNodes();
  await uploadFile(owner, 'large.bin', randomBytes(2_000_000));
  await deleteAccount(owner);
  await first.advance(10 * MINUTE);
  await second.advance(0);
  expect([...first.printed, ...second.printed].join()).not.toContain('failed');
  expect(await first.context.db.selectFrom('users').selectAll().execute()).toEqual([]);
  expect(await storedObjects(first, owner.id)).toEqual([]);
});

test.runIf(hasPrograms('chromium'))(
  'a browser on one node is taken over from another',
  async () => {
    const { first, second, owner, ownerAt } = await startTwoNodes();
    const account = await connectService(first, owner, 'demo-energy');
    const hands = await takeOver(account, ownerAt(second.url));
    await hands.sees({ trusted: true, picture: A_JPEG });

    const { db, keys } = first.context;
    const { rows } = await sql<{
      payload: Buffer;
    }>`select payload from socket_io_attachments`.execute(db);
    const rested = rows.map(({ payload }) =>
      keys.master.open('socket_io_attachments.payload', '', payload)
    );
    expect(rested).not.toEqual([]);
    expect(Buffer.concat(rested).includes('/9j/4AAQ')).toBe(false);

    await hands.send('cancel');
    expect((await account.settled()).progress.obstacle).toBe('takeOverEnded');
  }
);
