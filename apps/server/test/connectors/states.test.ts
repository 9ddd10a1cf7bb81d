import { DAY, MINUTE, SECOND } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { expect, test } from 'vitest';

import { RunFailure, type Connector } from '../../src/features/connectors/kit/connector';
import { deleteAccount } from '../support/account';
import {
  addScripted,
  addScriptedWithSms,
  SMS_CHALLENGE,
  SMS_CODE,
  connectService,
  DEMO,
  gate,
  listed,
  papersOf,
} from '../support/connectors';
import { everyByteUnder, scratchFolder, startTestServer } from '../support/server';
import { onSharedStores } from '../support/sharedStores';

const auto = { trigger: 'auto' };

async function scripted(fetch: Connector['fetch'], credentials = DEMO) {
  const server = await startTestServer();
  const user = await server.signIn();
  addScripted(server, fetch);
  return { server, user, account: await connectService(server, user, 'scripted', credentials) };
}

/** A run that has stored one document and now waits, deaf to its signal, before it offers another. */
async function hanging() {
  const [reached, release, finished] = [gate(), gate(), gate()];
  let signal: AbortSignal;
  const setting = await scripted(async function* (run) {
    signal = run.signal;
    try {
      yield listed('early');
      reached.open();
      await release.opened;
      yield listed('late');
    } finally {
      finished.open();
    }
  });
  await setting.account.start();
  await reached.opened;
  function answerLate() {
    release.open();
    return finished.opened;
  }
  return { ...setting, signal, answerLate };
}

test('an error is retried after 1, 5 and 30 minutes, and then after 24 hours', async () => {
  const server = await startTestServer();
  const outage = { ...DEMO, password: 'outage' };
  const account = await connectService(server, await server.signIn(), 'demo-telecom', outage);
  for (const wait of [MINUTE, 5 * MINUTE, 30 * MINUTE, DAY, MINUTE]) {
    const due = new Date(server.clock.now() + wait).toISOString();
    expect(await account.run(auto)).toMatchObject({
      state: 'error',
      lastError: 'unreachable',
      dueAt: due,
      nextRetryAt: wait === DAY ? null : due,
    });
    await server.advance(wait - SECOND);
    expect((await account.start(auto)).body.error).toMatchObject({ code: 'notDue', retryAt: due });
    await server.advance(SECOND);
  }
  expect(await account.run({ credentials: DEMO })).toMatchObject({
    state: 'ok',
    nextRetryAt: null,
  });
  await server.advance(DAY - SECOND);
  expect((await account.start(auto)).code).toBe('notDue');
});

test('check 7: a refused login allows no run until the credentials are edited', async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  const account = await connectService(server, user, 'demo-telecom');
  const { resealed } = await account.edit({ ...DEMO, password: 'wrong' });
  expect(await account.run()).toMatchObject({
    state: 'loginFailed',
    nextRetryAt: null,
    dueAt: null,
  });
  await server.advance(2 * DAY);
  // A late repeat of the edit that led here is no new edit.
  await user.put(`${account.route}/credentials`, resealed);
  expect((await account.start(auto)).code).toBe('loginFailed');
  expect((await account.start()).code).toBe('loginFailed');
  expect((await account.edit(DEMO)).body).toMatchObject({ state: 'idle', lastError: null });
  expect((await account.run()).state).toBe('ok');
});

test('of ten runs asked for at once, one starts', async () => {
  const release = gate();
  const { account } = await scripted(async function* () {
    await release.opened;
    yield listed('a');
  });
  const replies = await Promise.all(Array.from({ length: 10 }, () => account.start()));
  expect(replies.filter(({ code }) => code === 'alreadyRunning')).toHaveLength(9);
  release.open();
  expect(await account.settled()).toMatchObject({ state: 'ok', docCount: 1 });
});

test('C5: a provider that hangs ends in error after 5 minutes, and what arrived is kept', async () => {
  const { server, user, account, signal, answerLate } = await hanging();
  await server.advance(5 * MINUTE - SECOND);
  expect((await account.read()).state).toBe('running');
  await server.advance(SECOND);
  const ended = await account.settled();
  expect(ended).toMatchObject({ state: 'error', lastError: 'timedOut', docCount: 1 });
  expect(signal.aborted).toBe(true);
  await answerLate();
  expect(await account.read()).toEqual(ended);
  expect(await papersOf(user)).toHaveLength(1);
});

test('a slow run that makes progress is not cut short', async () => {
  const { server, account } = await scripted(async function* () {
    for (const reference of ['a', 'b', 'c']) {
      await server.advance(4 * MINUTE);
      yield listed(reference);
    }
  });
  expect(await account.run()).toMatchObject({ state: 'ok', docCount: 3 });
});

test('C5: a restart during a run ends it in error', async () => {
  const { server, account } = await hanging();
  await server.restart();
  expect(await account.read()).toMatchObject({ state: 'error', lastError: 'interrupted' });
});

// With several nodes the claim lapses instead, as a later test shows.
test.skipIf(onSharedStores)('C5: so does a crash', async () => {
  const { server } = await hanging();
  const asLeft = await scratchFolder();
  await cp(server.dataDir, asLeft, { recursive: true });
  const user = await (await startTestServer({ DOCVAULT_DATA_DIR: asLeft })).signIn();
  expect((await user.get('/connectors/accounts')).body.items).toMatchObject([
    { state: 'error', lastError: 'interrupted', docCount: 1 },
  ]);
});

test('C5: disconnecting works during a run, and a late result revives nothing', async () => {
  const { user, account, signal, answerLate } = await hanging();
  expect((await account.disconnect(true)).body.state).toBe('disconnected');
  expect(signal.aborted).toBe(true);
  await answerLate();
  expect(await account.settled()).toMatchObject({ state: 'disconnected', lastError: null });
  expect(await papersOf(user)).toEqual([]);
});

test('a run whose claim another node has taken writes nothing more, and is stopped', async () => {
  for (const noticedBy of ['its next write', 'the heartbeat']) {
    const { server, user, account, signal, answerLate } = await hanging();
    await server.context.db.updateTable('connectorAccounts').set({ runId: 'elsewhere' }).execute();
    await (noticedBy === 'the heartbeat' ? server.advance(10 * SECOND) : answerLate());
    expect((await account.settled()).state).toBe('running');
    expect(signal.aborted).toBe(noticedBy === 'the heartbeat');
    expect(await papersOf(user)).toHaveLength(1);
    // That other node never gives a sign of life.
    await server.advance(MINUTE);
    expect(await account.read()).toMatchObject({ state: 'error', lastError: 'interrupted' });
  }
});

test('deleting the user ends the run at once', async () => {
  const { server, user, signal, answerLate } = await hanging();
  expect((await deleteAccount(user)).status).toBe(204);
  expect(signal.aborted).toBe(true);
  await answerLate();
  await server.context.runs.idle();
  expect(server.printed.join()).not.toContain('failed');
});

test('a second factor is asked of the user once, and the trust is sealed under the stateKey', async () => {
  const server = await startTestServer();
  const codesSent = addScriptedWithSms(server);
  const account = await connectService(server, await server.signIn(), 'scripted');
  const waiting = { state: 'error', lastError: 'needsUser', dueAt: null, nextRetryAt: null };
  expect(await account.run(auto)).toMatchObject({ ...waiting, challenge: null });
  expect((await account.start(auto)).code).toBe('notDue');
  expect(codesSent).toHaveLength(0);
  expect(await account.run()).toMatchObject({ ...waiting, challenge: SMS_CHALLENGE });
  expect((await account.start({ answers: {} })).code).toBe('invalidRequest');
  expect(await account.run({ answers: { otp: ` ${SMS_CODE} ` } })).toMatchObject({
    state: 'ok',
    challenge: null,
  });
  await server.advance(DAY);
  expect((await account.run(auto)).state).toBe('ok');
  expect(codesSent).toHaveLength(1);

  const stored = await everyByteUnder(server.dataDir);
  const stateKey = Buffer.from(account.request.stateKey, 'base64url');
  for (const secret of ['device-trust', SMS_CHALLENGE.message, stateKey, account.request.stateKey])
    expect(stored.includes(secret)).toBe(false);
  const anotherKey = { stateKey: randomBytes(32).toString('base64url') };
  expect((await account.run(anotherKey)).lastError).toBe('needsUser');
});

test('no credential is in a log, a reply or a row after success, refusal, a throw or a time-out', async () => {
  const credentials = { login: 'login-8f3a1c', password: 'password-77d2e9' };
  let outcome: string;
  const { server, account } = await scripted(async function* (run) {
    const quoted = JSON.stringify(run.credentials);
    run.state.value = run.credentials;
    if (outcome === 'failed') throw new TypeError(`Bad reply\n    at ${quoted}`, { cause: quoted });
    if (outcome === 'loginFailed') throw new RunFailure('loginFailed');
    if (outcome === 'timedOut') await server.advance(5 * MINUTE);
    const download = () => Promise.reject(new Error(quoted));
    yield outcome === 'incomplete' ? { ...listed('b'), download } : listed('a');
  }, credentials);

  const replies = [(await account.start({ trigger: credentials.password })).body];
  for (outcome of [null, 'failed', 'incomplete', 'timedOut', 'loginFailed']) {
    replies.push(await account.run());
    expect(replies.at(-1).lastError).toBe(outcome);
  }
  expect(server.printed.join()).toContain('A connector run failed');
  const everything = Buffer.concat([
    await everyByteUnder(server.dataDir),
    Buffer.from(JSON.stringify([replies, server.printed])),
  ]);
  for (const secret of Object.values(credentials)) expect(everything.includes(secret)).toBe(false);
});
