import { expect, test } from 'vitest';

import { events, routes } from './table';
import { ACTORS, createWorld, PRIVATE, SHARED, type Actor, type World } from './world';
import { deleteAccount } from '../support/account';
import { startTestServer } from '../support/server';
import { connectSocket, type TestSocket } from '../support/socket';

const MEMBERS: Actor[] = ['owner', 'editor', 'viewer'];
const byActor = (answers: unknown[]) =>
  Object.fromEntries(ACTORS.map((actor, index) => [actor, answers[index]]));
const namesIn = (cases: unknown[][]) => [...new Set(cases.map(([name]) => name))].sort();

/** What must not be in anything that an actor is sent. */
function secretsFrom(actor: Actor, { owner, bank, connector, linkToken }: World) {
  if (actor === 'owner') return [];
  const neverShared = [
    PRIVATE,
    bank.id,
    connector.id,
    connector.sealed.encryptedCredentials,
    linkToken,
  ];
  return MEMBERS.includes(actor) ? neverShared : [...neverShared, SHARED, owner.id, owner.email];
}

test('the table holds every route and every socket event of the running server', async () => {
  const server = await startTestServer();
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  );
  expect(namesIn(routes)).toEqual(served.sort());

  await connectSocket(server.url, await server.signIn());
  const [socket] = server.context.realtime.io.sockets.sockets.values();
  const heard = socket.eventNames().filter((name) => name !== 'error' && name !== 'disconnect');
  expect(namesIn(events)).toEqual(heard.sort());
});

test('every route gives each kind of caller the answer in the table, and no secret', async () => {
  const world = await createWorld();
  for (const [route, expected, call] of routes) {
    const [method, pattern] = route.split(' ');
    const answers = {};
    for (const actor of ACTORS.toReversed()) {
      const { query, body, headers, ...params } = (await call?.(world, actor)) ?? {};
      const path = pattern.replace(/\{(\w+)\}/g, (_match, name) => String(params[name]));
      const address = `${path}?${new URLSearchParams(query as Record<string, string>)}`;
      const { status, bytes } = await world.users[actor].send(method, address, body, headers);
      answers[actor] = status;
      const secrets = pattern.startsWith('/s/') ? [PRIVATE] : secretsFrom(actor, world);
      const leaked = secrets.filter((secret) => bytes.includes(secret));
      expect.soft(leaked, `${route} as ${actor}`).toEqual([]);
    }
    expect.soft(answers, route).toEqual(byActor(expected));
  }
});

test('every socket event gives each kind of caller the answer in the table, and no secret', async () => {
  const world = await createWorld();
  const sockets = {} as Record<Actor, TestSocket | Error>;
  for (const actor of ACTORS)
    sockets[actor] = await connectSocket(world.server.url, world.users[actor]).catch(
      (refusal) => refusal
    );

  for (const [event, expected, call] of events) {
    const answers = {};
    for (const actor of ACTORS.toReversed()) {
      const socket = sockets[actor];
      const payload = { noteId: world.note.id, ...(await call?.(world, actor)) };
      answers[actor] =
        socket instanceof Error
          ? socket.message
          : ((await socket.ask(event, payload)).error?.code ?? 'ok');
    }
    expect.soft(answers, event).toEqual(byActor(expected));
  }
  for (const [actor, count] of Object.entries({ viewer: 2, revoked: 0, stranger: 0 })) {
    await sockets[actor].flush();
    for (const event of ['note:update', 'note:cursor'])
      expect(sockets[actor].heard(event), `${event} to ${actor}`).toHaveLength(count);
  }
});

test('what a deleted account had shared is closed at once', async () => {
  const { server, owner, users, file, folder, note, linkToken, tickets } = await createWorld();
  const socket = await connectSocket(server.url, users.editor);
  await socket.ask('note:join', { noteId: note.id });
  await deleteAccount(owner);

  const items = [`/files/${file.id}`, `/folders/${folder.id}`, `/notes/${note.id}`];
  for (const route of [...items, `/content/${tickets.editor.file}`])
    expect((await users.editor.get(route)).status, route).toBe(404);
  for (const route of ['/shares/with-me', '/notes/summaries'])
    expect((await users.editor.get(route)).body.items).toEqual([]);
  expect((await server.anonymous.get(`/s/${linkToken}`)).status).toBe(410);
  expect((await socket.edit(note.id, 1, [{ insert: 'x' }])).error.code).toBe('notFound');
});
