import { limits, MINUTE } from '@docvault/protocol';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';

import { MOST_APP_PASSWORDS } from '../../src/features/appPasswords/passwords';
import { deleteAccount } from '../support/account';
import { connectComputer, davClient, startWithDav, textsOf } from '../support/dav';
import { storedObjects } from '../support/drive';
import { httpClient } from '../support/server';

test('an app password is shown once, lists its last use, and opens its own drive only', async () => {
  const { server, user, dav } = await startWithDav();
  const listed = async () => (await user.get('/app-passwords')).body.items;
  const now = () => new Date(server.clock.now()).toISOString();
  expect(await listed()).toEqual([
    { id: dav.id, label: 'Laptop', createdAt: now(), lastUsedAt: null },
  ]);
  await server.advance(MINUTE);
  await dav.put('mine.txt', 'mine');
  expect(await listed()).toMatchObject([{ lastUsedAt: now() }]);
  const [row] = await server.context.db.selectFrom('appPasswords').selectAll().execute();
  expect(Object.values(row).join()).not.toMatch(new RegExp(`Laptop|${dav.password}`));

  const basic = { authorization: `Basic ${btoa(`${user.email}:${dav.password}`)}` };
  expect((await server.anonymous.get('/me', basic)).status).toBe(401);
  expect((await httpClient(server.url, () => dav.password).get('/files')).status).toBe(401);
  const withToken = await user.send('PROPFIND', '/dav/');
  expect(withToken.status).toBe(401);
  expect(withToken.headers.get('www-authenticate')).toMatch(/^Basic /);

  const other = await server.signIn('other@example.org');
  const theirs = await connectComputer(server.url, other);
  expect((await davClient(server.url, other.email, dav.password).find('')).status).toBe(401);
  expect(textsOf(await theirs.find('', '<getetag/>', '1'), 'href')).toEqual(['/dav/']);
  expect((await theirs.send('GET', 'mine.txt')).status).toBe(404);
  const typed = davClient(server.url, ' Owner@Example.org', `${dav.password} `);
  expect(await typed.read('mine.txt')).toBe('mine');
  const foreign = { origin: 'https://example.org' };
  expect((await dav.send('GET', 'mine.txt', undefined, foreign)).status).toBe(403);
});

test('revoking, signing out other devices and deleting the account end it at once', async () => {
  const { server, user, dav } = await startWithDav();
  const second = await connectComputer(server.url, user);
  await dav.lock('held.txt');
  const slow = dav.startPut('slow.bin');
  slow.body.write(Buffer.alloc(limits.chunkBytes + 1));
  await expect.poll(() => storedObjects(server, user.id)).toHaveLength(1);
  expect((await user.delete(`/app-passwords/${dav.id}`)).status).toBe(204);
  slow.body.end();
  expect(await slow.status).toBe(401);
  expect((await dav.find('')).status).toBe(401);
  expect((await second.put('held.txt', 'free')).status).toBe(204);

  await user.post('/auth/logout', { others: true });
  expect((await second.find('')).status).toBe(401);
  const third = await connectComputer(server.url, user);
  await deleteAccount(user);
  expect((await third.find('')).status).toBe(401);
});

test('with two-factor on, making one takes a code', async () => {
  const { server, user } = await startWithDav();
  const totp = new TOTP({ secret: (await user.post('/me/totp')).body.secret });
  const code = () => totp.generate({ timestamp: server.clock.now() });
  await user.post('/me/totp/confirm', { code: code() });
  await server.advance(MINUTE);
  const create = (proof: object) => user.post('/app-passwords', { label: 'Desk', ...proof });
  expect((await create({})).code).toBe('totpRequired');
  expect((await create({ code: 'wrong' })).code).toBe('invalidTotp');
  expect((await create({ code: code() })).status).toBe(201);
});

test('wrong passwords are rate limited, which shuts no connected computer out', async () => {
  const { server, user, dav } = await startWithDav();
  const statuses: number[] = [];
  for (let n = 0; n < 11; n++)
    statuses.push((await davClient(server.url, user.email, `guess-${n}`).find('')).status);
  expect(statuses).toEqual([...Array(10).fill(401), 429]);
  expect((await dav.find('')).status).toBe(207);
});

test('an account has a bounded number of them', async () => {
  const { server, user } = await startWithDav();
  for (let n = 1; n < MOST_APP_PASSWORDS; n++) await connectComputer(server.url, user);
  expect((await user.post('/app-passwords', { label: 'More' })).code).toBe('tooManyAppPasswords');
});
