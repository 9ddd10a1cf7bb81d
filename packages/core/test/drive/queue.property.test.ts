import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPhone, filesOnServer, sha256 } from './phone';
import { startTestServer } from '../../../../apps/server/test/support/server';
import { startProxy } from '../support/proxy';

const steps = fc.array(
  fc.constantFrom(
    'pick',
    'pick',
    'photograph',
    'offline',
    'online',
    'kill',
    'cancel',
    'settle',
    'request'
  ),
  { minLength: 8, maxLength: 20 }
);
const faults = fc.array(fc.constantFrom('none', 'none', 'lostRequest', 'lostReply', 'proxyPage'), {
  maxLength: 40,
  size: 'max',
});

test('through kills, outages and lost messages, every file arrives once and intact', async () => {
  const server = await startTestServer();
  let run = 0;
  const property = fc.asyncProperty(steps, faults, async (script, faultsInTurn) => {
    const email = `owner${run++}@example.org`;
    const proxy = await startProxy(server.url);
    const phone = await createPhone(proxy.url, email);
    await phone.backUp();
    const coming = [...faultsInTurn];
    let onRequest = () => {};
    proxy.handle = async ({ path, forward }) => {
      onRequest();
      const fault = path.startsWith('/uploads') ? coming.shift() : 'none';
      if (fault === 'lostRequest') return 'drop';
      if (fault === 'proxyPage') return { status: 403, body: '<h1>Blocked</h1>' };
      const answer = await forward();
      return fault === 'lostReply' ? 'drop' : answer;
    };

    const expected = new Map<string, string>();
    const cancelled = new Set<string>();
    for (const [n, step] of script.entries()) {
      const [name, bytes] = [`${n}.jpg`, Buffer.from(`content ${n}`.repeat(n))];
      if (step === 'pick') await phone.pick(name, bytes);
      if (step === 'photograph') phone.photograph(name, bytes);
      if (step === 'pick' || step === 'photograph') expected.set(name, sha256(bytes));
      if (step === 'offline' || step === 'online')
        phone.device.setNetwork({ online: step === 'online' });
      if (step === 'kill') await phone.device.relaunch();
      if (step === 'settle') await phone.drive.sync();
      // Lets the next step fall in the middle of a transfer.
      if (step === 'request')
        await Promise.race([phone.drive.sync(), new Promise<void>((done) => (onRequest = done))]);
      const [first] = phone.uploads;
      if (step === 'cancel' && first) {
        cancelled.add(first.name);
        await phone.drive.dismiss(first);
      }
    }

    proxy.behave();
    phone.device.setNetwork({ online: true });
    await phone.drive.sync();
    await phone.drive.sync();
    const owner = await server.signIn(email);
    const stored = await filesOnServer(owner);
    const names = stored.map(({ name }) => name);
    for (const file of stored) expect(file.sha256).toBe(expected.get(file.name));
    expect(
      [...expected.keys()].filter((name) => !cancelled.has(name) && !names.includes(name))
    ).toEqual([]);
    expect(phone.tree.recentFiles(100)).toHaveLength(stored.length);
    expect([phone.uploads, phone.outbox.size]).toEqual([[], 0]);
    expect([...phone.device.stored.keys()].filter((key) => key.includes('/uploads/'))).toEqual([]);
  });
  await fc.assert(property, { seed: 4, numRuns: 20, endOnFailure: true });
}, 120_000);
