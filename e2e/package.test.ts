import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import PostalMime from 'postal-mime';
import { describe, expect, onTestFinished, test } from 'vitest';

import { hasBrowser, openPhone } from './support/app';
import { connectService, DEMO, papersOf } from '../apps/server/test/support/connectors';
import { uploadFile } from '../apps/server/test/support/drive';
import { httpClient, scratchFolder } from '../apps/server/test/support/server';
import { startServerProcess } from '../apps/server/test/support/serverProcess';
import manifest from '../package.json';

/**
 * A real `npm install` compiles SQLite and, from git, builds the app, which takes minutes. So by
 * default the tarball is unpacked beside links to its dependencies; set DOCVAULT_TEST_INSTALL to a
 * tarball or a git address for the whole thing.
 */
function install(folder: string) {
  const run = (command: string, ...args: string[]) =>
    execFileSync(command, args, { cwd: folder }).toString();
  if (process.env.DOCVAULT_TEST_INSTALL) {
    writeFileSync(path.join(folder, 'package.json'), '{}');
    run('npm', 'install', process.env.DOCVAULT_TEST_INSTALL);
    return path.join(folder, 'node_modules/.bin/docvault');
  }
  run('tar', '-xzf', run('npm', 'pack', '--silent', process.cwd()).trim().split('\n').at(-1));
  for (const name of Object.keys(manifest.dependencies)) {
    const link = path.join(folder, 'node_modules', name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.resolve('node_modules', name), link);
  }
  return path.join(folder, 'package/dist/docvault.js');
}

const PATIENTLY = { timeout: 120_000, interval: 200 };

describe.skipIf(!hasBrowser)('the package', () => {
  test(
    'runs the core job with its web app, outside the checkout',
    { timeout: 900_000 },
    async () => {
      const folder = await scratchFolder();
      const command = install(folder);
      const docvault = (args: string[], env = {}) =>
        spawnSync(command, args, {
          cwd: folder,
          env: { ...process.env, ...env },
          encoding: 'utf8',
        });
      expect(docvault(['--help'])).toMatchObject({
        status: 0,
        stdout: expect.stringContaining('docvault serve'),
      });
      expect(docvault(['serve'], { DOCVAULT_PORT: 'eighty' })).toMatchObject({
        status: 1,
        stderr: 'DOCVAULT_PORT: must be a port number\n',
      });

      const server = await startServerProcess([command], {
        DOCVAULT_DATA_DIR: path.join(folder, 'docvault-data'),
      });
      onTestFinished(() => server.stop());
      expect(server.output()).toContain('123456');
      const anonymous = httpClient(server.url);
      expect((await anonymous.get('/')).headers.get('location')).toBe('/app');
      const proof = { email: 'owner@example.org', code: '123456' };
      await anonymous.post('/auth/code', proof);
      const { accessToken } = (await anonymous.post('/auth/verify', proof)).body;
      const user = httpClient(server.url, () => accessToken);
      const account = await connectService(undefined, user, 'demo-energy', {
        ...DEMO,
        check: 'none',
      });
      await account.start();
      await expect.poll(account.read, PATIENTLY).toMatchObject({ state: 'ok' });

      // An invoice added by hand goes through the packaged PDF reader.
      const [fetched] = await papersOf(user);
      const copy = await uploadFile(
        user,
        'Copy.pdf',
        (await user.get(`/files/${fetched.fileId}/content`)).bytes,
        { mime: 'application/pdf' }
      );
      expect(
        (await user.post('/papers', { fileId: copy.id, type: 'invoice' })).body.amountCents
      ).toBe(fetched.amountCents);

      const mail = await PostalMime.parse(
        readFileSync('apps/server/test/fixtures/mail/scanned.eml')
      );
      const scan = await uploadFile(user, 'Scan.pdf', Buffer.from(mail.attachments[0].content));
      const { id } = (await user.post('/papers', { fileId: scan.id })).body;
      await expect
        .poll(async () => (await user.get(`/papers/${id}`)).body, PATIENTLY)
        .toMatchObject({ reading: false, amountCents: 23100 });
      const preview = await user.get(`/files/${scan.id}/preview?size=small`);
      expect(preview.headers.get('content-type')).toMatch(/^image\//);
      expect(docvault(['backup', 'copy']).status).toBe(0);

      const phone = await (await openPhone(server)).signIn();
      await phone.tab(phone.text.common.areas.drive);
      await phone.see('Copy.pdf');
    }
  );
});
