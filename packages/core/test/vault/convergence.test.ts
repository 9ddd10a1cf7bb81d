import { Failure, hasCode } from '@docvault/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { backUp, signedInPhone, type Phone } from './world';
import { startTestServer, type TestServer } from '../../../../apps/server/test/support/server';
import { login, MASTER_PASSWORD, setUpVault, unlockVault } from '../support/vault';

// For a longer search: VAULT_RUNS=500 VAULT_SEED=7 npx vitest run convergence
const RUNS = Number(process.env.VAULT_RUNS ?? 5);
const SEED = Number(process.env.VAULT_SEED ?? 2027);

const weighted = (weights: Record<string, number>) =>
  fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight }))
  );

const steps = (serverActions: Record<string, number>) =>
  fc.array(
    fc.record({
      device: fc.nat(2),
      action: weighted({
        edit: 8,
        add: 2,
        remove: 2,
        mend: 4,
        deliver: 2,
        relaunch: 1,
        password: 1,
        ...serverActions,
      }),
      fate: weighted({ fine: 5, offline: 2, lostRequest: 1, lostReply: 2, late: 2 }),
      pick: fc.nat(3),
    }),
    { minLength: 25, maxLength: 45 }
  );

/** Runs one story on three devices, and keeps count of what must survive it. */
async function play(server: TestServer, story, allowedProblems: (string | undefined)[]) {
  const email = `${crypto.randomUUID()}@example.org`;
  const phones: Phone[] = [];
  while (phones.length < 3) phones.push(await signedInPhone(server, email));
  const passwords = [MASTER_PASSWORD];
  const late: (() => Promise<unknown>)[] = [];
  const backups = [await backUp(server)];
  /** Each edit writes a new secret. It leaves this set when a user who sees it replaces it. */
  const owed = new Set<string>();
  let edits = 0;

  async function save(phone: Phone, entry?: Phone['state']['entries'][0]) {
    const secret = `secret ${++edits}`;
    await phone.vault.save(login(entry?.login.name ?? `item ${edits}`, secret), entry);
    owed.add(secret).delete(entry?.login.password ?? '');
  }

  async function withSomePassword(attempt: (password: string) => Promise<void>) {
    for (const password of passwords.toReversed()) {
      try {
        return await attempt(password);
      } catch (error) {
        if (!hasCode(error, 'wrongPassword')) throw error;
      }
    }
    throw new Error('No password that was ever set works');
  }

  /** Does what the screens ask for. */
  async function mend(phone: Phone) {
    const { vault } = phone;
    await vault.sync();
    if (phone.state.problem === 'keyChanged') await withSomePassword(vault.enterNewPassword);
    expect(allowedProblems).toContain(phone.state.problem);
    if (phone.state.problem === 'foreignKey') await vault.switchVault({ copyItems: true });
    else if (phone.state.problem) await vault.restore();
  }

  function befall({ proxy }: Phone, fate: string) {
    if (fate === 'fine') return;
    proxy.handle = async ({ method, path, forward }) => {
      if (fate !== 'offline' && (method === 'GET' || !path.startsWith('/vault'))) return forward();
      proxy.handle = () => 'drop';
      if (fate === 'lostReply') await forward();
      if (fate === 'late') late.push(forward);
      return 'drop';
    };
  }

  const actions = {
    add: (phone) => save(phone),
    edit: (phone, entry) => save(phone, entry),
    async remove(phone, entry) {
      if (!entry) return;
      await phone.vault.remove(entry.id);
      owed.delete(entry.login.password);
    },
    mend,
    deliver: async (_phone, _entry, pick) => late.splice(pick % late.length, 1)[0]?.(),
    async relaunch(phone) {
      await phone.device.relaunch();
      await phone.vault.sync();
      await withSomePassword(async (password) => {
        // Without the server, only the password of the device's own copy can work.
        await phone.vault.unlock(password).catch((error) => {
          if (!hasCode(error, 'offline', 'noVault')) throw error;
        });
        if (phone.state.status === 'locked') throw new Failure('wrongPassword');
      });
    },
    async password(phone) {
      const next = `master password ${passwords.length}`;
      passwords.push(next);
      await withSomePassword((current) => phone.vault.changePassword(current, next));
    },
    backUp: async () => backups.push(await backUp(server)),
    putBack: (_phone, _entry, pick) => backups.at(-1 - (pick % backups.length))!(),
  };

  await setUpVault(phones[0].device);
  await save(phones[0]);
  await save(phones[0]);
  for (const phone of phones) await unlockVault(phone.device);

  for (const { device, action, fate, pick } of story) {
    const phone = phones[device];
    const { entries } = phone.state;
    befall(phone, fate);
    await actions[action](phone, entries[pick % entries.length], pick).catch((error) => {
      if (!hasCode(error, 'offline', 'passwordChangeUnknown', 'vaultNeedsAttention')) throw error;
    });
    await phone.vault.sync();
    phone.proxy.behave();
    expect(allowedProblems).toContain(phone.state.problem);
    expect(phone.state.entries.filter(({ damage }) => damage)).toEqual([]);
  }

  for (const phone of [...phones, ...phones]) await mend(phone).then(phone.vault.sync);
  for (const deliver of late) await deliver();
  for (const phone of phones) {
    await phone.vault.sync();
    expect(phone.state).toMatchObject({ problem: undefined, unsent: 0, syncError: undefined });
    expect(phone.state.entries).toEqual(phones[0].state.entries);
  }
  const secrets = phones[0].state.entries.map(({ login }) => login.password);
  expect([...owed].filter((secret) => !secrets.includes(secret))).toEqual([]);
  return secrets;
}

async function check(
  serverActions: Record<string, number>,
  run: (server: TestServer, story) => Promise<unknown>
) {
  const server = await startTestServer();
  await fc.assert(
    fc.asyncProperty(steps(serverActions), async (story) => {
      for (const table of ['vaults', 'vaultItems'] as const)
        await server.context.db.deleteFrom(table).execute();
      await run(server, story);
    }),
    { seed: SEED, numRuns: RUNS, endOnFailure: true }
  );
}

test(
  'three devices converge with no edit lost or doubled, and no false alarm',
  { timeout: RUNS * 20_000 },
  () =>
    check({}, async (server, story) => {
      const secrets = await play(server, story, [undefined, 'keyChanged']);
      expect(new Set(secrets).size).toBe(secrets.length);
    })
);

test('with backups put back on the server, still no edit is lost', { timeout: RUNS * 20_000 }, () =>
  check({ backUp: 3, putBack: 3 }, (server, story) =>
    play(server, story, [undefined, 'keyChanged', 'rolledBack', 'noVault', 'foreignKey'])
  )
);
