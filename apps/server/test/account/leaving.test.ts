import { DAY, MINUTE } from '@docvault/protocol';
import { sql } from 'kysely';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';

import { addScripted, connectService } from '../support/connectors';
import { createFolder, sha256, storedObjects, uploadFile } from '../support/drive';
import { hasPrograms } from '../support/programs';
import { httpClient, scratchFolder, startTestServer, type TestUser } from '../support/server';

async function unzipped(bytes: Buffer) {
  const folder = await scratchFolder();
  writeFileSync(path.join(folder, 'export.zip'), bytes);
  execFileSync('unzip', ['-q', 'export.zip', '-d', 'out'], {
    cwd: folder,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  const read = (entry: string) => readFileSync(path.join(folder, 'out', entry));
  return { folder, read, json: (entry: string) => JSON.parse(read(entry).toString()) };
}

describe.skipIf(!hasPrograms('unzip'))('the export', () => {
  test('opens with unzip, and holds files in their folders, notes, papers and bank data', async () => {
    const server = await startTestServer();
    const [user, stranger] = [await server.signIn(), await server.signIn('stranger@example.org')];
    await uploadFile(stranger, 'not mine.txt');
    const taxes = await createFolder(user, 'Impôts');
    await createFolder(user, 'Empty', taxes.id);
    const scan = randomBytes(9_000_000);
    await uploadFile(user, 'avis.pdf', scan, { folderId: taxes.id });
    await uploadFile(user, 'nothing.txt', '');
    await user.delete(
      `/files/${(await uploadFile(user, 'old.txt', 'old', { folderId: taxes.id })).id}`
    );
    await user.post('/notes', { title: 'Courses', content: 'Pain 🥐' });
    for (const slug of ['demo-telecom', 'demo-bank'])
      await (await connectService(server, user, slug)).run();

    const { folder, read, json } = await unzipped((await user.get('/me/export')).bytes);
    const files = json('files.json');
    expect(files.map((file) => sha256(read(file.path)))).toEqual(files.map((file) => file.sha256));
    expect(files.map(({ name }) => name)).not.toContain('not mine.txt');
    expect(sha256(read('Files/Impôts/avis.pdf'))).toBe(sha256(scan));
    expect([read('Trash/old.txt'), read('Notes/Courses.txt')].map(String)).toEqual([
      'old',
      'Pain 🥐',
    ]);
    expect(existsSync(path.join(folder, 'out/Files/Impôts/Empty'))).toBe(true);
    expect(json('papers.json')).toEqual((await user.get('/papers')).body.items);
    expect(json('banks.json')[0].transactions.length).toBeGreaterThan(0);
  });

  test('no name leaves its folder, and no two collide', async () => {
    const user = await (await startTestServer()).signIn();
    const names = [
      '..\\..\\up.txt',
      '.._.._up.txt',
      'C:evil',
      '...',
      `${'é'.repeat(250)}.txt`,
      'Mr. Smith and his long letter',
    ];
    for (const name of names) await uploadFile(user, name);
    for (const title of ['../../note', '/etc/note', 'Same', 'same', ''])
      await user.post('/notes', { title, content: title });

    const { folder, read, json } = await unzipped((await user.get('/me/export')).bytes);
    expect(
      json('files.json')
        .map((file) => String(read(file.path)))
        .sort()
    ).toEqual(names.sort());
    expect(readdirSync(path.join(folder, 'out/Files'))).toHaveLength(6);
    expect(readdirSync(path.join(folder, 'out/Files'))).toContain('Mr. Smith and his long letter');
    expect(readdirSync(path.join(folder, 'out/Notes'))).toHaveLength(5);
    expect(readdirSync(folder).sort()).toEqual(['export.zip', 'out']);
  });

  test('works at full quota, through a ticket that soon expires', async () => {
    const server = await startTestServer({ DOCVAULT_QUOTA_BYTES: '4' });
    const user = await server.signIn();
    await uploadFile(user, 'full');
    const byTicket = httpClient((await user.post('/me/export/ticket')).body.url);
    expect(String((await unzipped((await byTicket.get('')).bytes)).read('Files/full'))).toBe(
      'full'
    );
    await server.advance(5 * MINUTE);
    expect((await byTicket.get('')).status).toBe(401);
  });

  test('a damaged file breaks the download, not the archive silently', async () => {
    const server = await startTestServer();
    const user = await server.signIn();
    await uploadFile(user, 'sound.bin', randomBytes(1_000_000));
    await server.advance(MINUTE);
    const { id } = await uploadFile(user, 'a.txt');
    await server.context.db
      .updateTable('chunks')
      .set({ content: randomBytes(21) })
      .where('fileId', '=', id)
      .execute();
    await expect(user.get('/me/export')).rejects.toThrow();
  });
});

describe('deleting the account', () => {
  const leave = (user: TestUser, totp?: string) => user.delete('/me', { email: user.email, totp });

  test('takes the address and the second factor', async () => {
    const server = await startTestServer();
    const user = await server.signIn();
    const { secret } = (await user.post('/me/totp')).body;
    const code = new TOTP({ secret }).generate({ timestamp: server.clock.now() });
    const [recovery] = (await user.post('/me/totp/confirm', { code })).body.recoveryCodes;
    expect((await user.delete('/me', { email: 'other@example.org', totp: recovery })).status).toBe(
      400
    );
    expect((await leave(user)).code).toBe('totpRequired');
    expect((await leave(user, recovery)).status).toBe(204);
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

    await leave(user);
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

    await leave(user);
    await server.advance(10 * MINUTE);
    expect(await storedObjects(server, user.id)).toEqual([]);
    expect(await rowCounts()).toEqual({ ...before, blockedAddresses: 1 });
    await server.advance(30 * DAY);
    expect(await rowCounts()).toEqual(before);
    expect(sha256((await other.get(`/files/${kept.id}/content`)).bytes)).toBe(kept.sha256);
  });
});
