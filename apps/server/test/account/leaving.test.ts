import { DAY, MINUTE } from '@docvault/protocol';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';

import { deleteAccount } from '../support/account';
import { addScripted, connectService } from '../support/connectors';
import { createFolder, sha256, storedObjects, uploadFile } from '../support/drive';
import { httpClient, startTestServer } from '../support/server';

describe('deleting the account', () => {
  test('takes a fresh e-mail code, and not the one that signed in', async () => {
    const user = await (await startTestServer()).signIn();
    const { email } = user;
    expect((await user.delete('/me', { email })).body.error.message).toMatch(/^code: /);
    expect((await user.delete('/me', { email, code: '123456' })).code).toBe('invalidCode');
    expect((await deleteAccount(user)).status).toBe(204);
  });

  test('takes the address and the second factor', async () => {
    const server = await startTestServer();
    const user = await server.signIn();
    const { secret } = (await user.post('/me/totp')).body;
    const code = new TOTP({ secret }).generate({ timestamp: server.clock.now() });
    const [recovery] = (await user.post('/me/totp/confirm', { code })).body.recoveryCodes;
    expect(
      (await user.delete('/me', { email: 'other@example.org', code: '123456', totp: recovery }))
        .status
    ).toBe(400);
    expect((await deleteAccount(user)).code).toBe('totpRequired');
    expect((await deleteAccount(user, recovery)).status).toBe(204);
  });

  test('ends sign-ins, links and runs at once, and blocks the address for 30 days', async () => {
    const server = await startTestServer();
    const user = await server.signIn();
    const link = await user.post('/shares', {
      itemType: 'file',
      itemId: (await uploadFile(user, 'a.txt')).id,
      role: 'viewer',
    });
    let signal: AbortSignal;
    addScripted(server, (run) => ({
      [Symbol.asyncIterator]: () => ({ next: () => new Promise(() => (signal = run.signal)) }),
    }));
    await (await connectService(server, user, 'scripted')).start();
    await expect.poll(() => signal).toBeDefined();

    await deleteAccount(user);
    expect(signal.aborted).toBe(true);
    expect((await user.get('/me')).code).toBe('accountDeleted');
    expect((await server.anonymous.post('/auth/refresh', user.tokens)).code).toBe('accountDeleted');
    expect((await httpClient(link.body.url).get('')).status).toBe(410);
    expect(await server.context.db.selectFrom('users').select('wrappedKey').execute()).toEqual([
      { wrappedKey: null },
    ]);

    async function signInAgain() {
      await server.anonymous.post('/auth/code', { email: user.email });
      return (await server.anonymous.post('/auth/verify', { email: user.email, code: '123456' }))
        .status;
    }
    expect(await signInAgain()).toBe(403);
    await server.advance(29 * DAY);
    expect(await signInAgain()).toBe(403);
    await server.advance(DAY);
    expect(await signInAgain()).toBe(200);
  });

  test('the purge leaves no row and no chunk, and spares other people', async () => {
    const server = await startTestServer();
    const { db } = server.context;
    async function rowCounts() {
      const tables = (await db.introspection.getTables()).filter(
        ({ name }) => !['emailCodes', 'socket_io_attachments'].includes(name)
      );
      const count = async (name: string) =>
        (await sql`select count(*) as rows from ${sql.table(name)}`.execute(db)).rows[0].rows;
      return Object.fromEntries(
        await Promise.all(tables.map(async ({ name }) => [name, await count(name)]))
      );
    }
    const other = await server.signIn('other@example.org');
    const kept = await uploadFile(other, 'kept.bin', randomBytes(2_000_000));
    const before = await rowCounts();

    const user = await server.signIn();
    const folder = await createFolder(user, 'Folder');
    await uploadFile(user, 'large.bin', randomBytes(2_000_000), {
      folderId: folder.id,
      sourceRef: 'photo-1',
    });
    await user.post('/uploads', { name: 'unfinished', mime: 'text/plain', sizeBytes: 5 });
    await user.post('/notes', { title: 'Note', content: 'Text' });
    await user.post('/shares', {
      itemType: 'folder',
      itemId: folder.id,
      role: 'editor',
      inviteeEmail: 'guest@example.org',
    });
    await other.post('/shares', {
      itemType: 'file',
      itemId: kept.id,
      role: 'viewer',
      inviteeEmail: user.email,
    });
    for (const slug of ['demo-telecom', 'demo-bank'])
      await (await connectService(server, user, slug)).run();
    expect(await storedObjects(server, user.id)).not.toEqual([]);

    await deleteAccount(user);
    await server.advance(10 * MINUTE);
    expect(await storedObjects(server, user.id)).toEqual([]);
    expect(await rowCounts()).toEqual({ ...before, blockedAddresses: 1 });
    await server.advance(30 * DAY);
    expect(await rowCounts()).toEqual(before);
    expect(sha256((await other.get(`/files/${kept.id}/content`)).bytes)).toBe(kept.sha256);
  });
});
