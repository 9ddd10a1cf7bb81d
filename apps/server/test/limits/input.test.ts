import * as protocol from '@docvault/protocol';
import fc from 'fast-check';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { hasMoreValues } from '../../src/platform/limits/jsonValues';
import { startWithUser } from '../support/drive';
import { connectSocket } from '../support/socket';

const empties = (count: number) => Array(count).fill({});

function unboundedLists(shape: unknown, at: string): string[] {
  if (!shape || typeof shape !== 'object') return [];
  const inner = Object.entries(shape).flatMap(([key, part]) =>
    unboundedLists(part, `${at}/${key}`)
  );
  return shape.type === 'array' && !shape.maxItems ? [at, ...inner] : inner;
}

test('every list that a route or an event takes states its bound', async () => {
  const { server } = await startWithUser();
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  const events = Object.entries(protocol.noteEvents).flatMap(([name, schema]) =>
    unboundedLists(z.toJSONSchema(schema, { io: 'input' }), name)
  );
  const routes = unboundedLists(paths, '').filter((at) => !at.includes('/responses/'));
  expect([...routes, ...events]).toEqual([]);
});

test('every route refuses a body of countless values unparsed, and fails on no odd one', async () => {
  const { server, user } = await startWithUser();
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  for (const [pattern, methods] of Object.entries(paths))
    for (const [method, { requestBody }] of Object.entries(methods)) {
      if (!requestBody) continue;
      const send = (body: unknown) =>
        user.send(method.toUpperCase(), pattern.replace(/\{\w+\}/g, user.id), body);
      const { error } = (await send({ connectors: empties(300_000) })).body;
      expect(error.message, pattern).toMatch(/a list in it is too long|body is too large/);

      const fields = Object.keys(requestBody.content['application/json'].schema.properties ?? {});
      const odd = Object.fromEntries(fields.map((name) => [name, { toString: 1, length: 1e9 }]));
      expect((await send(fields.length > 0 ? odd : 7)).status, pattern).toBe(400);
    }
});

test('values are counted outside strings only', () => {
  const text = fc.string({ unit: fc.constantFrom(...'"\\,{[é') });
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), (texts) => {
      const json = JSON.stringify(texts);
      return !hasMoreValues(json, texts.length) && hasMoreValues(json, texts.length - 1);
    }),
    { seed: 1 }
  );
});

test('a socket with a token of any type is refused', async () => {
  const { server } = await startWithUser();
  for (const accessToken of [{ toString: 1 }, [[]], 7, null, undefined])
    await expect(connectSocket(server.url, { tokens: { accessToken } })).rejects.toThrow(
      'unauthorized'
    );
});

test('a message of countless values, or a binary one, ends its connection only', async () => {
  const { server, user } = await startWithUser();
  const bystander = await connectSocket(server.url, user);
  for (const delta of [empties(100_000), Buffer.alloc(8)]) {
    const { socket } = await connectSocket(server.url, user);
    await once(socket.emit('note:update', { delta }), 'disconnect');
  }
  expect(await bystander.flush()).toEqual({});
});
