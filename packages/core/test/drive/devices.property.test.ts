import { hasCode } from '@docvault/protocol';
import fc from 'fast-check';
import { cpSync, rmSync } from 'node:fs';
import { expect, test } from 'vitest';

import { createPhone, sha256 } from './phone';
import {
  scratchFolder,
  startTestServer,
  type TestServer,
} from '../../../../apps/server/test/support/server';
import { entryOf } from '../../src/drive';
import { startProxy } from '../support/proxy';

const KINDS = {
  add: 4,
  replace: 6,
  move: 2,
  trash: 2,
  restore: 2,
  network: 3,
  sync: 4,
  killApp: 1,
  killServer: 1,
};
const step = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(KINDS).flatMap(([kind, times]) => Array(times).fill(kind))
  ),
  device: fc.nat(2),
  target: fc.nat(11),
});
const steps = fc.noBias(fc.array(step, { minLength: 25, maxLength: 35 }));
const faults = fc.noBias(
  fc.array(fc.constantFrom('none', 'none', 'lostRequest', 'lostReply', 'lostReply'), {
    minLength: 60,
  })
);
const byId = (a, b) => a.id.localeCompare(b.id);

/** It comes back with its files as they were at this instant, and not as a clean stop leaves them. */
async function kill(server: TestServer, cutConnections: () => void) {
  const asItWas = await scratchFolder();
  cutConnections();
  cpSync(server.dataDir, asItWas, { recursive: true });
  await server.restart(() => {
    rmSync(server.dataDir, { recursive: true });
    cpSync(asItWas, server.dataDir, { recursive: true });
  });
}

test('three devices converge through outages, lost messages and kills, and no content is lost', async () => {
  const server = await startTestServer();
  const met = { runs: 0, versions: 0, conflicts: 0 };
  const property = fc.asyncProperty(steps, faults, async (script, faultsInTurn) => {
    const email = `owner${met.runs++}@example.org`;
    const proxy = await startProxy(server.url);
    const phones = [];
    while (phones.length < 3) phones.push(await createPhone(proxy.url, email));
    const folder = { type: 'folder', id: await phones[0].drive.createFolder('Folder', null) };
    await phones[0].upload('0.txt');
    for (const phone of phones) await phone.drive.sync();

    const coming = [...faultsInTurn];
    let lives = 0;
    let isUp = true;
    proxy.handle = async ({ method, path, forward }) => {
      const life = lives;
      const fault = method === 'GET' || path.startsWith('/auth') ? 'none' : coming.shift();
      if (fault === 'lostRequest' || !isUp) return 'drop';
      const answer = await forward();
      return fault === 'lostReply' || life !== lives ? 'drop' : answer;
    };

    const accepted: string[] = [];
    const trashed: string[] = [];
    for (const [n, { kind, device, target }] of script.entries()) {
      const phone = phones[device];
      const { drive } = phone;
      await drive.listing.loaded;
      const files = phone.tree.search('.txt');
      const file = files[target % files.length];
      const place = target % 2 ? folder.id : null;
      async function send(upload) {
        const bytes = Buffer.from(`content ${n}`);
        await upload(phone.file(`${target % 3}.txt`, bytes));
        accepted.push(sha256(bytes));
      }
      const acts = {
        add: () =>
          send((picked) =>
            drive.upload([picked], place, async () => (n % 2 ? 'replace' : 'keepBoth'))
          ),
        replace: () => file && send((picked) => drive.uploadVersion(file, picked)),
        move: () => file && drive.move(file, place),
        trash() {
          const item = file && target > 2 ? file : folder;
          trashed.push(item.id);
          return drive.trash(item);
        },
        restore: () => trashed.length > 0 && drive.restore(trashed.pop()),
        network: () =>
          phone.device.setNetwork({ online: !phone.device.platform.network.current().online }),
        sync: drive.sync,
        killApp: phone.device.relaunch,
        async killServer() {
          await kill(server, () => ([isUp, lives] = [false, lives + 1]));
          isUp = true;
        },
      };
      try {
        await acts[kind]();
      } catch (error) {
        if (!hasCode(error, 'offline', 'notFound', 'nameTaken')) throw error;
      }
    }

    proxy.behave();
    for (const phone of phones) {
      phone.device.setNetwork({ online: true });
      await expect
        .poll(async () => {
          await phone.drive.retryAll();
          await phone.drive.sync();
          return [phone.uploads, phone.outbox.size];
        })
        .toEqual([[], 0]);
    }
    const owner = await server.signIn(email);
    const { changes } = (await owner.get('/changes')).body;
    const live = changes.filter(({ trashedAt }) => !trashedAt).map(entryOf);
    for (const phone of phones) {
      await phone.drive.sync();
      expect(phone.tree.all().sort(byId)).toEqual(live.sort(byId));
    }

    const stored = changes.filter(({ type }) => type === 'file');
    const total = (contents) => contents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const user = (await owner.get('/me')).body;
    for (const { id } of (await owner.get('/trash')).body.items)
      await owner.post(`/trash/${id}/restore`);
    const versions = [];
    for (const { id } of stored)
      versions.push(...(await owner.get(`/files/${id}/versions`)).body.items);
    const kept = [...stored, ...versions].map((content) => content.sha256);
    expect(accepted.filter((hash) => !kept.includes(hash))).toEqual([]);
    expect(kept).toHaveLength(accepted.length + 1);
    expect(user).toMatchObject({
      usedBytes: total(stored),
      versionsBytes: total(versions),
      reservedBytes: 0,
    });
    met.versions += versions.length;
    met.conflicts += stored.filter(({ name }) => name.includes('conflict')).length;
  });
  await fc.assert(property, { seed: 13, numRuns: 8, endOnFailure: true });
  expect(Math.min(met.versions, met.conflicts)).toBeGreaterThan(0);
}, 180_000);
