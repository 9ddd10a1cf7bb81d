import { expect, onTestFinished, test } from 'vitest';

import { bundleServer } from '../../../../scripts/bundleServer';
import { connectService } from '../support/connectors';
import { startHostedSurroundings } from '../support/hosted';
import { freePort } from '../support/programs';
import { httpClient, scratchFolder } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

test('the bundled server loads the libraries that it defers', async () => {
  await bundleServer('.cache/bundle');
  async function start(env = {}) {
    const server = await startServerProcess([process.execPath, '.cache/bundle/docvault.js'], {
      DOCVAULT_DATA_DIR: await scratchFolder(),
      ...env,
    });
    onTestFinished(() => server.stop());
    return server;
  }
  const hosted = await startHostedSurroundings();
  const owner = await hosted.signIn((await start(hosted.env)).url);
  expect((await owner.get('/me')).status).toBe(200);

  const { url } = await start();
  const proof = { email: owner.email, code: '123456' };
  await httpClient(url).post('/auth/code', proof);
  const { accessToken } = (await httpClient(url).post('/auth/verify', proof)).body;
  const user = httpClient(url, () => accessToken);
  const closedMailbox = {
    host: '127.0.0.1',
    port: String(await freePort()),
    login: 'a',
    password: 'b',
  };
  for (const [slug, credentials, outcome] of [
    ['demo-telecom', undefined, { state: 'ok', docCount: 6 }],
    ['imap', closedMailbox, { state: 'error', lastError: 'unreachable' }],
  ] as const) {
    const account = await connectService(undefined, user, slug, credentials);
    await account.start();
    await expect.poll(account.read).toMatchObject(outcome);
  }
  expect((await user.get('/me/export')).bytes.includes('files.json')).toBe(true);
});
