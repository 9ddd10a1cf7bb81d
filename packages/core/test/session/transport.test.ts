import { authApi } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { startTestServer } from '../../../../apps/server/test/support/server';
import { createTransport } from '../../src/api/transport';
import { createDevice } from '../support/device';
import { jsonAnswer, startProxy } from '../support/proxy';

function refusedFor(seconds: number) {
  const answer = jsonAnswer({ error: { code: 'tooManyRequests', message: '' } }, 429);
  return { ...answer, headers: { ...answer.headers, 'retry-after': String(seconds) } };
}

test('a busy server is asked again, even with a POST, but a long wait is reported', async () => {
  const proxy = await startProxy((await startTestServer()).url);
  const call = createTransport(createDevice().platform, proxy.url);
  const sendCode = () => call(authApi.sendCode, { body: { email: 'owner@example.org' } });
  proxy.handle = (exchange) => (proxy.seen.length === 1 ? refusedFor(1) : exchange.forward());
  await sendCode();
  expect(proxy.seen).toHaveLength(2);

  proxy.handle = () => refusedFor(3600);
  await expect(sendCode()).rejects.toMatchObject({ code: 'tooManyRequests' });
  expect(proxy.seen).toHaveLength(3);
});
