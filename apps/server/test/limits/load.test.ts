import { KiB, MiB, MINUTE } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  capacities,
  Load,
  LONGEST_QUEUE,
  PATIENCE,
  type Work,
} from '../../src/platform/limits/load';
import { TestClock } from '../support/clock';
import { addScripted, connectService, gate, sealedFor } from '../support/connectors';
import { describing, putWhole, startWithUser, uploadFile } from '../support/drive';
import type { TestServer, TestUser } from '../support/server';
import { connectSocket } from '../support/socket';

const SOON = { timeout: 20_000 };

/** Leaves a user only `left` of their share. */
const exhaust = ({ context }: TestServer, work: Work, who: string, left = 0) =>
  context.load.take(work, who, capacities[work].each - left);

/** Lets the server's patience run out once the call waits for room. */
async function outwaited<Answer>(server: TestServer, call: () => Promise<Answer>) {
  const waits = vi.spyOn(server.context.load, 'waitFor');
  const answer = call();
  await vi.waitFor(() => expect(waits).toHaveBeenCalled(), SOON);
  waits.mockRestore();
  server.clock.advance(PATIENCE);
  return answer;
}

/** Sends requests on one connection, and reads nothing. */
function sendRaw({ url }: TestServer, user: TestUser, lines: string[], more = {}) {
  const { host, hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname).on('error', () => undefined);
  onTestFinished(() => void socket.destroy());
  const headers = { host, authorization: `Bearer ${user.tokens.accessToken}`, ...more };
  const rest = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  socket.write(lines.map((line) => `${line} HTTP/1.1\r\n${rest.join('')}\r\n`).join(''));
  return socket;
}

describe('sharing a node', () => {
  test('a burst is served in turn, and a flood is refused at once', async () => {
    const load = new Load(new TestClock());
    const served = Array.from({ length: capacities.archives.each + LONGEST_QUEUE }, () =>
      load.take('archives', 'ann').then((release) => release())
    );
    await expect(load.take('archives', 'ann')).rejects.toMatchObject({ code: 'tooManyRequests' });
    await Promise.all(served);
  });

  test('six greedy users leave room for a seventh', async () => {
    const load = new Load(new TestClock());
    let admitted = 0;
    for (const who of 'abcdef')
      for (let n = 0; n < 100; n++) load.take('downloads', who).then(() => admitted++);
    await load.take('downloads', 'g');
    expect(admitted).toBeGreaterThan(3 * capacities.downloads.each);
    expect(admitted).toBeLessThan(capacities.downloads.all);
  });
});

describe('over HTTP', () => {
  test('each kind of costly call gets 429 past the share of its user, while others are served', async () => {
    const { server, user } = await startWithUser();
    const other = await server.signIn('other@example.org');
    const file = await uploadFile(user, 'a.txt');
    const ticket = async (route: string) => new URL((await user.post(route)).body.url).pathname;
    const link = await user.post('/shares', { itemType: 'file', itemId: file.id, role: 'viewer' });
    await sealedFor(user);
    const calls: [Work, string, () => ReturnType<TestUser['get']>][] = [
      ['downloads', user.id, () => user.get(`/files/${file.id}/content`)],
      ['downloads', '127.0.0.1', async () => user.get(await ticket(`/files/${file.id}/ticket`))],
      ['downloads', '127.0.0.1', () => user.get(`/s/${link.body.linkToken}/content`)],
      ['archives', user.id, () => user.get('/me/export')],
      ['archives', user.id, async () => user.get(await ticket('/me/export/ticket'))],
      ['bytes', user.id, () => user.get('/vault/items')],
      ['readings', user.id, () => user.post('/papers', { fileId: file.id, type: 'other' })],
      ['lists', user.id, () => user.get('/changes')],
      ['uploads', user.id, () => putWhole(user, 'b.bin', Buffer.alloc(100 * KiB))],
      ['bytes', user.id, () => user.post('/notes', { title: '', content: 'a'.repeat(100 * KiB) })],
    ];
    for (const [work, who, call] of calls) {
      const release = await exhaust(server, work, who);
      const { status, code, headers } = await outwaited(server, call);
      expect([status, code, headers.get('retry-after')], work).toEqual([
        429,
        'tooManyRequests',
        '2',
      ]);
      expect(headers.get('content-disposition')).toBeNull();
      for (const route of ['/me/export', '/changes'])
        expect((await other.get(route)).status).toBe(200);
      const again = call();
      release();
      expect((await again).status, work).toBeLessThan(300);
    }
  });

  test('a reply that is never read, and those queued behind it, give their room back', async () => {
    const { server, user } = await startWithUser();
    const file = await uploadFile(user, 'film.mp4', Buffer.alloc(24 * MiB));
    expect(server.app.server.timeout).toBe(2 * MINUTE);
    server.app.server.timeout = 1000;
    const accepted = once(server.app.server, 'connection');
    sendRaw(server, user, Array(3).fill(`GET /files/${file.id}/content`));
    await once((await accepted)[0], 'close');
    await exhaust(server, 'downloads', user.id);
  });

  test('a body that never ends gives its room back', async () => {
    const { server, user } = await startWithUser();
    const takes = vi.spyOn(server.context.load, 'take');
    const socket = sendRaw(server, user, [`PUT /uploads/${randomUUID()}`], {
      'content-length': MiB,
      ...describing({ name: 'a', sizeBytes: MiB }),
    });
    await vi.waitFor(() => expect(takes).toHaveBeenCalledWith('uploads', user.id, 1), SOON);
    socket.destroy();
    await exhaust(server, 'uploads', user.id);
  });

  test('ordinary work goes on while others hold all the memory', async () => {
    const { server, user } = await startWithUser();
    await server.context.load.take('bytes', 'others', capacities.bytes.all);
    const { id } = (await user.post('/notes', { title: '', content: 'a'.repeat(100 * KiB) })).body;
    expect((await user.get(`/notes/${id}`)).status).toBe(200);
    const { edit } = await connectSocket(server.url, user);
    expect(await edit(id, 1, [{ insert: 'b' }])).toEqual({ version: 2 });
  });

  test('a long reply is refused to a user who has left too many unread', async () => {
    const { server, user } = await startWithUser();
    const note = (await user.post('/notes', { title: '', content: 'a'.repeat(100 * KiB) })).body;
    const release = server.context.load.count(user.id, 2 * capacities.bytes.each);
    expect((await user.get(`/notes/${note.id}`)).code).toBe('tooManyRequests');
    expect((await user.get('/me')).status).toBe(200);
    release();
    expect((await user.get(`/notes/${note.id}`)).status).toBe(200);
  });
});

test('runs take turns, can be ended while they wait, and are refused past a number', async () => {
  const { server, user } = await startWithUser();
  const { opened, open } = gate();
  const fetch = vi.fn(async function* () {
    yield* await opened.then(() => []);
  });
  addScripted(server, fetch);
  const accounts = [];
  while (accounts.length < capacities.fetches.each + 3)
    accounts.push(await connectService(server, user, 'scripted'));
  const [refused, ...accepted] = accounts;
  await exhaust(server, 'runs', user.id, accepted.length);
  expect((await refused.start({ nonce: 'old' })).code).toBe('staleCredentials');
  for (const account of accepted) expect((await account.start()).status).toBe(202);
  expect((await outwaited(server, refused.start)).status).toBe(429);
  expect(fetch).toHaveBeenCalledTimes(capacities.fetches.each);

  await accepted.at(-1).disconnect();
  open();
  expect((await accepted.at(-2).settled()).state).toBe('ok');
  expect((await accepted.at(-1).read()).state).toBe('disconnected');
  expect((await refused.run()).state).toBe('ok');
});

describe('over sockets', () => {
  test("a note's history waits for room, and typing does not", async () => {
    const { server, user } = await startWithUser();
    const { id: noteId } = (await user.post('/notes', { title: '', content: '' })).body;
    const { ask, edit } = await connectSocket(server.url, user);
    const history = () => ask('note:history', { noteId, since: 1 });
    const release = await exhaust(server, 'bytes', user.id);
    expect((await outwaited(server, history)).error.code).toBe('tooManyRequests');
    expect(await edit(noteId, 1, [{ insert: 'a' }])).toEqual({ version: 2 });
    release();
    for (const { revisions } of await Promise.all(Array.from({ length: 20 }, history)))
      expect(revisions).toHaveLength(1);
  });

  test('a user has only so many', async () => {
    const { server, user } = await startWithUser();
    await exhaust(server, 'sockets', user.id, 1);
    const first = await connectSocket(server.url, user);
    await expect(outwaited(server, () => connectSocket(server.url, user))).rejects.toThrow(
      'tooManyRequests'
    );
    first.socket.disconnect();
    await connectSocket(server.url, user);
  });

  test.each(['websocket', 'polling'])(
    'a stranger cannot send a long message by %s',
    async (way) => {
      const { server } = await startWithUser();
      const auth = { token: 'a'.repeat(MiB) };
      const socket = io(server.url, { auth, transports: [way], reconnection: false });
      onTestFinished(() => void socket.disconnect());
      const answered = vi.fn();
      socket.io.on('packet', answered);
      await new Promise((resolve) => socket.io.on('close', resolve));
      expect(answered).not.toHaveBeenCalled();
    }
  );

  test.each([[['websocket']], [['polling']], [['polling', 'websocket']]])(
    'long messages by %s count until they are through, and end the connection past the share',
    async (transports) => {
      const { server, user } = await startWithUser();
      const { id: noteId } = (await user.post('/notes', { title: '', content: '' })).body;
      const auth = { token: user.tokens.accessToken };
      const socket = io(server.url, { auth, transports, reconnection: false });
      onTestFinished(() => void socket.disconnect());
      await vi.waitFor(() => expect(socket.io.engine.transport.name).toBe(transports.at(-1)), SOON);
      const edit = { noteId, version: 1, delta: [{ insert: 'a'.repeat(MiB) }], editId: 'a' };
      expect(await socket.emitWithAck('note:update', edit)).toEqual({ version: 2 });
      expect((await socket.emitWithAck('note:join', { noteId })).content).toHaveLength(MiB);

      await server.context.load.take('bytes', user.id, 2 * capacities.bytes.each);
      await once(socket.emit('note:update', edit), 'disconnect');
    }
  );
});
