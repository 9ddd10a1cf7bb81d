import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';

import { backUp } from '../../src/commands/backup';
import { promote } from '../../src/commands/promote';
import { connectService } from '../support/connectors';
import { sha256, uploadFile } from '../support/drive';
import { startHostedSurroundings } from '../support/hosted';
import { everyByteUnder, httpClient, scratchFolder, startTestServer } from '../support/server';

async function trialWithAFile() {
  const server = await startTestServer();
  const user = await server.signIn();
  const file = await uploadFile(user, 'scan.pdf', randomBytes(2_000_000));
  const hashFor = async (reader) => sha256((await reader.get(`/files/${file.id}/content`)).bytes);
  return {
    server,
    user,
    file,
    hashFor,
    settings: server.context.settings,
    elsewhere: await scratchFolder(),
  };
}

describe('starting', () => {
  test('a wrong or missing master key is refused before anything is written', async () => {
    const { server } = await trialWithAFile();
    await server.stop();
    const folder = { DOCVAULT_DATA_DIR: server.dataDir };
    const before = sha256(await everyByteUnder(server.dataDir));
    await expect(
      startTestServer({ ...folder, DOCVAULT_MASTER_KEY: randomBytes(32).toString('hex') })
    ).rejects.toThrow('master key is not the one');
    await expect(startTestServer({ ...folder, DOCVAULT_MASTER_KEY: 'short' })).rejects.toThrow(
      '32 bytes'
    );
    expect(sha256(await everyByteUnder(server.dataDir))).toBe(before);

    rmSync(path.join(server.dataDir, 'master.key'));
    await expect(startTestServer(folder)).rejects.toThrow('master.key is missing');
    expect(readdirSync(server.dataDir)).not.toContain('master.key');
  });

  test("each mode refuses the other's data", async () => {
    const { env } = await startHostedSurroundings();
    const [local, hosted] = [await startTestServer(), await startTestServer(env)];
    await expect(startTestServer({ ...env, DOCVAULT_DATA_DIR: local.dataDir })).rejects.toThrow(
      'docvault promote'
    );
    await expect(startTestServer({ DOCVAULT_DATA_DIR: hosted.dataDir })).rejects.toThrow(
      'belongs to hosted mode'
    );
  });
});

test('stopping lets a request that is under way finish', async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  const file = await uploadFile(user, 'video.mp4', randomBytes(30_000_000));
  const download = await fetch(`${server.url}/files/${file.id}/content`, {
    headers: { authorization: `Bearer ${user.tokens.accessToken}` },
  });
  const [, bytes] = await Promise.all([server.stop(), download.arrayBuffer()]);
  expect(sha256(Buffer.from(bytes))).toBe(file.sha256);
});

test('promote moves the key out, keeps the files, and voids what the trial handed out', async () => {
  const { server, user, file, hashFor, settings, elsewhere } = await trialWithAFile();
  for (const slug of ['demo-bank', 'demo-energy']) await connectService(server, user, slug);
  expect((await user.post('/app-passwords', { label: 'Laptop' })).status).toBe(201);
  const { secret } = (await user.post('/me/totp')).body;
  await user.post('/me/totp/confirm', {
    code: new TOTP({ secret }).generate({ timestamp: server.clock.now() }),
  });
  await server.anonymous.post('/auth/code', { email: user.email });
  const keyFile = path.join(elsewhere, 'key.env');
  await expect(promote(settings, keyFile)).rejects.toThrow('Stop the server first');
  await server.stop();
  await expect(promote(settings, path.join(server.dataDir, 'key.env'))).rejects.toThrow(
    'outside the data folder'
  );
  await promote(settings, keyFile);
  expect(readdirSync(server.dataDir)).not.toContain('master.key');

  const hosted = await startHostedSurroundings();
  const key = readFileSync(keyFile, 'utf8').replace('DOCVAULT_MASTER_KEY=', '');
  const { url, anonymous } = await startTestServer({
    ...hosted.env,
    DOCVAULT_MASTER_KEY: key,
    DOCVAULT_DATA_DIR: server.dataDir,
  });
  expect((await httpClient(url, () => user.tokens.accessToken).get('/me')).status).toBe(401);
  expect((await anonymous.post('/auth/verify', { email: user.email, code: '123456' })).code).toBe(
    'invalidCode'
  );
  const owner = await hosted.signIn(url);
  expect(await hashFor(owner)).toBe(file.sha256);
  expect((await owner.get('/app-passwords')).body.items).toEqual([]);
  expect((await owner.get('/connectors/accounts')).body.items).toMatchObject([
    { state: 'disconnected' },
    { state: 'disconnected' },
  ]);
});

describe('backup', () => {
  test('taken while files come and go, it restores whole', async () => {
    const { server, user, file, hashFor, settings, elsewhere } = await trialWithAFile();
    await user.post('/notes', { title: 'Note', content: 'Text' });
    let busy = true;
    const churn = (async () => {
      while (busy) {
        await user.delete(
          `/files/${(await uploadFile(user, 'passing.bin', randomBytes(1_000_000))).id}`
        );
        await user.delete('/trash');
      }
    })();
    const backup = path.join(elsewhere, 'backup');
    expect(await backUp(settings, backup)).toEqual([]);
    busy = false;
    await churn;
    await server.stop();
    rmSync(server.dataDir, { recursive: true });

    const restored = await (await startTestServer({ DOCVAULT_DATA_DIR: backup })).signIn();
    expect(await hashFor(restored)).toBe(file.sha256);
    expect((await restored.get('/notes')).body.items).toMatchObject([{ content: 'Text' }]);
  });

  test('it overwrites nothing, and names what the data has lost', async () => {
    const { user, settings, elsewhere } = await trialWithAFile();
    await expect(backUp(settings, elsewhere)).rejects.toThrow('already exists');
    await expect(
      backUp({ ...settings, dataDir: elsewhere }, path.join(elsewhere, 'b'))
    ).rejects.toThrow('There is no data');
    rmSync(path.join(settings.dataDir, 'chunks'), { recursive: true });
    expect(await backUp(settings, path.join(elsewhere, 'b'))).toEqual([
      expect.stringContaining(user.id),
    ]);
    expect(existsSync(path.join(elsewhere, 'b/docvault.sqlite'))).toBe(true);
  });
});
