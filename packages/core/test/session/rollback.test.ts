import { accountApi, MINUTE, notesApi } from '@docvault/protocol';
import { expect, test, vi } from 'vitest';

import { startTestServer } from '../../../../apps/server/test/support/server';
import { backUpServer } from '../support/backup';
import { createDevice } from '../support/device';

async function backedUp() {
  const server = await startTestServer();
  const phone = await createDevice().signIn(server.url);
  const me = () => phone.account.api.call(accountApi.me, {});
  const write = () => phone.account.api.call(notesApi.create, { body: { title: '', content: '' } });
  await write();
  const recover = vi.fn(async () => {});
  phone.account.rollback.subscribe('area', recover);
  const isPending = () => phone.account.rollback.isPending('area');
  return { server, phone, me, write, recover, isPending, restore: await backUpServer(server) };
}

test('a restore is signalled once, even after another device has written more than was lost', async () => {
  const { server, phone, me, write, recover, isPending, restore } = await backedUp();
  await write();
  await restore();
  const other = await server.signIn();
  for (const title of 'abcde') await other.post('/notes', { title, content: '' });

  await Promise.all([me(), me(), me()]);
  expect(await phone.account.rollback.isPending('another area')).toBe(true);
  await expect.poll(isPending).toBe(false);
  await write();
  await me();
  expect(recover).toHaveBeenCalledOnce();
});

test('a restart, a new sign-in and a restore that lost nothing are no signal', async () => {
  const { server, phone, me, write, restore } = await backedUp();
  await restore();
  await me();
  await write();
  await server.restart();
  await (await server.signIn()).post('/auth/logout', { others: true });
  await expect(me()).rejects.toMatchObject({ code: 'signedOut' });
  expect(phone.session.state.getState()).toMatchObject({ endedBy: 'signedOut' });
  await phone.signIn(server.url);
  await me();
  expect(await phone.account.rollback.isPending('any area')).toBe(false);
});

test('a device that a restore signs out is told why, and recovers after signing in', async () => {
  const { server, phone, me, isPending, restore } = await backedUp();
  for (let renewals = 0; renewals < 2; renewals++) {
    await server.advance(16 * MINUTE);
    await me();
  }
  await restore();
  await phone.relaunch();
  await expect.poll(phone.session.state.getState).toMatchObject({ endedBy: 'serverRestored' });

  await phone.signIn(server.url);
  const recover = vi.fn().mockRejectedValueOnce(new Error('offline'));
  phone.account.rollback.subscribe('area', recover);
  await expect.poll(() => recover).toHaveBeenCalledOnce();
  expect(await isPending()).toBe(true);
  phone.clock.advance(MINUTE);
  await expect.poll(isPending).toBe(false);
  expect(recover).toHaveBeenCalledTimes(2);
});
