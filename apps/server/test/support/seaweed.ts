import { AwsClient } from 'aws4fetch';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { findProgram, freePort } from './programs';

const accessKeyId = 'docvault-test';
const secretAccessKey = 'docvault-test-secret';
const BUCKET = 'docvault';

async function portFlags() {
  const ports = new Set<number>();
  const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  while (ports.size < names.length) ports.add(await freePort());
  const numbers = [...ports];
  return { s3Port: numbers[0], flags: names.map((name, index) => `-${name}=${numbers[index]}`) };
}

/** SeaweedFS on loopback with one bucket, which any number of servers may share through `env`. */
export async function startSeaweed() {
  const folder = await mkdtemp(path.join(tmpdir(), 'seaweed-'));
  const config = path.join(folder, 's3.json');
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const actions = ['Admin', 'Read', 'Write', 'List'];
  await writeFile(config, JSON.stringify({ identities: [{ name: 'test', credentials, actions }] }));
  const { s3Port, flags } = await portFlags();
  const weed = spawn(
    findProgram('weed')!,
    [
      'server',
      `-dir=${folder}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.peers=none',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=1024',
      '-volume.max=32',
      '-s3',
      '-s3.port.iceberg=0',
      `-s3.config=${config}`,
      ...flags,
    ],
    { cwd: folder, stdio: 'ignore' }
  );
  const ended = once(weed, 'close');
  async function stop() {
    weed.kill('SIGKILL');
    await ended;
    await rm(folder, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${s3Port}`;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', retries: 0 });
  const put = (key: string, body?: string) =>
    client.fetch(`${endpoint}/${key}`, { method: 'PUT', body }).then(
      ({ ok, status }) => ok || status === 409,
      () => false
    );
  // It accepts connections well before it can store anything.
  const deadline = Date.now() + 50_000;
  while (!((await put(BUCKET)) && (await put(`${BUCKET}/ready`, 'x'.repeat(4096))))) {
    if (weed.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error('SeaweedFS did not start');
    }
    await setTimeout(100);
  }
  return {
    stop,
    env: {
      DOCVAULT_S3_ENDPOINT: endpoint,
      DOCVAULT_S3_BUCKET: BUCKET,
      DOCVAULT_S3_ACCESS_KEY_ID: accessKeyId,
      DOCVAULT_S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
  };
}
