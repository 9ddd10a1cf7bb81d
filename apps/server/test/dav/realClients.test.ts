import { davAddress, rcloneCommand } from '@docvault/protocol';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { startWithDav } from '../support/dav';
import { namesAt, replaceFile, uploadFile } from '../support/drive';
import { findProgram, hasPrograms } from '../support/programs';
import { scratchFolder } from '../support/server';
import { onSharedStores } from '../support/sharedStores';
import { connectSocket } from '../support/socket';

const run = promisify(execFile);

test.runIf(hasPrograms('litmus'))('every test of litmus passes, with no warning', async () => {
  const { server, user, dav } = await startWithDav();
  const { stdout } = await run(
    findProgram('litmus')!,
    ['--keep-going', davAddress(server.url), user.email, dav.password],
    { cwd: await scratchFolder() }
  );
  expect(stdout).not.toMatch(/FAIL|WARNING|SKIPPED/);
  const passed = [...stdout.matchAll(/summary for `(\w+)'.* 100\.0%/g)].map(([, suite]) => suite);
  expect(passed).toEqual(['basic', 'copymove', 'props', 'locks', 'http']);
});

// What rclone sends does not depend on the kind of store.
const rcloneTest = test.runIf(hasPrograms('rclone') && !onSharedStores);

const TREE = {
  ['Impôts/avis été.pdf'.normalize('NFC')]: 'composed',
  ['Santé/Décomptes/reçu.txt'.normalize('NFD')]: 'decomposed',
  '100% sûr/a%20b #1 + c&d.txt': 'signs',
  ' spaces around ': 'kept',
  'empty.txt': '',
  'list.txt': 'milk',
  'old.txt': 'old',
};

/** A folder, and rclone set up by the very command that the app shows. */
async function startWithRclone() {
  const started = await startWithDav();
  const { server, user, dav } = started;
  const home = await scratchFolder();
  const local = path.join(home, 'Documents');
  for (const [name, content] of Object.entries(TREE)) {
    await mkdir(path.dirname(path.join(local, name)), { recursive: true });
    await writeFile(path.join(local, name), content);
    await utimes(path.join(local, name), 1e9, 1e9);
  }
  await mkdir(path.join(local, 'Nothing yet'));
  const program = findProgram('rclone')!;
  const env = { HOME: home, PATH: path.dirname(program) };
  await run('/bin/sh', ['-c', rcloneCommand(server.url, user.email, dav.password)], { env });
  const rclone = (...args: string[]) => run(program, [...args, '--retries=1'], { env });
  return { ...started, local, rclone };
}

rcloneTest('rclone syncs a tree, and sends nothing twice', async () => {
  const { server, user, fileNamed, local, rclone } = await startWithRclone();
  const app = await connectSocket(server.url, user);
  const sync = () => rclone('sync', local, 'vault:', '--create-empty-src-dirs');
  await sync();
  await expect.poll(() => app.heard('changed')).toContainEqual({ topic: 'drive' });
  expect(await namesAt(user, '/folders')).toEqual(['100% sûr', 'Impôts', 'Nothing yet', 'Santé']);
  const names = Object.keys(TREE).map((name) => path.basename(name).normalize());
  expect(await namesAt(user, '/files/recent')).toEqual(names.sort());
  expect(await fileNamed('avis été.pdf')).toMatchObject({
    mime: 'application/pdf',
    modifiedAt: '2001-09-09T01:46:40.000Z',
  });
  expect((await rclone('check', '--download', local, 'vault:')).stderr).toContain('7 matching');
  expect((await rclone('sha1sum', 'vault:list.txt')).stdout).toContain(
    createHash('sha1').update('milk').digest('hex')
  );

  const { cursor } = (await user.get('/changes')).body;
  await sync();
  expect((await user.get(`/changes?cursor=${cursor}`)).body.changes).toEqual([]);

  const methods: string[] = [];
  server.app.server.on('request', ({ method }) => methods.push(method!));
  await utimes(path.join(local, 'list.txt'), 15e8, 15e8);
  await sync();
  expect(methods).not.toContain('PUT');
  expect((await fileNamed('list.txt')).modifiedAt).toBe('2017-07-14T02:40:00.000Z');

  const { quotaBytes, usedBytes } = (await user.get('/me')).body;
  const about = JSON.parse((await rclone('about', 'vault:', '--json')).stdout);
  expect(about).toMatchObject({ total: quotaBytes, used: usedBytes });

  const asNextcloud = 'vault,vendor=nextcloud,nextcloud_chunk_size=0:Second';
  await rclone('sync', local, asNextcloud);
  expect((await rclone('check', local, asNextcloud)).stderr).not.toContain('could not be checked');
});

rcloneTest('rclone bisync carries changes both ways', async () => {
  const { user, dav, fileNamed, local, rclone } = await startWithRclone();
  await rclone('bisync', local, 'vault:', '--resync');
  await replaceFile(user, await fileNamed('list.txt'), 'eggs');
  await replaceFile(user, await fileNamed('reçu.txt'), 'from the app');
  await uploadFile(user, 'photo.jpg');
  await user.delete(`/files/${(await fileNamed('empty.txt')).id}`);
  await writeFile(path.join(local, 'Impôts/avis été.pdf'), 'corrected');
  await rm(path.join(local, 'old.txt'));

  await rclone('bisync', local, 'vault:');
  expect(await readFile(path.join(local, 'list.txt'), 'utf8')).toBe('eggs');
  expect(await readdir(local)).toContain('photo.jpg');
  expect(await readdir(local)).not.toContain('empty.txt');
  expect(await dav.read('Impôts/avis été.pdf')).toBe('corrected');
  expect(await namesAt(user, '/trash')).toEqual(['empty.txt', 'old.txt']);
  expect((await rclone('check', '--download', local, 'vault:')).stderr).toContain('6 matching');
  expect((await rclone('bisync', local, 'vault:', '-v')).stderr).toContain('No changes found');
});

rcloneTest('rclone loses no file to a name in another case', async () => {
  const { user, dav, local, rclone } = await startWithRclone();
  await dav.put('LIST.txt', 'first');
  await expect(rclone('copy', local, 'vault:')).rejects.toThrow('differs only in case');
  expect(await dav.read('LIST.txt')).toBe('first');
  expect(await namesAt(user, '/trash')).toEqual([]);
});
