import { DAY, MINUTE } from '@docvault/protocol';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { installCatalogue, readInstallation } from '../../src/features/connectors/woob/install';
import { woobSource } from '../../src/features/connectors/woob/source';
import { connectService, gate, papersOf } from '../support/connectors';
import { hasPrograms } from '../support/programs';
import { everyByteUnder, startTestServer } from '../support/server';
import { startSite } from '../support/site';

const PASSWORD = `\`id\` $(id) "it's" é `;

describe.skipIf(!hasPrograms('python3', 'git', 'ps'))('woob', () => {
  const home = mkdtempSync(path.join(tmpdir(), 'docvault-woob-'));
  const repository = path.join(home, 'repository');
  const git = (...args: string[]) =>
    execFileSync('git', [
      '-C',
      repository,
      '-c',
      'user.name=test',
      '-c',
      'user.email=test@example.org',
      ...args,
    ])
      .toString()
      .trim();
  let installed: Awaited<ReturnType<typeof installCatalogue>>;

  beforeAll(async () => {
    cpSync(path.join(import.meta.dirname, 'modules'), path.join(repository, 'modules'), {
      recursive: true,
    });
    git('init', '--quiet');
    git('add', '.');
    git('commit', '--quiet', '--message', 'Modules');
    installed = await installCatalogue(
      home,
      { modules: repository, ref: git('rev-parse', '--short', 'HEAD') },
      () => {}
    );
  }, 300_000);
  afterAll(() => rmSync(home, { recursive: true }));

  /** `secondFactor` is what the site asks of a device that it does not trust yet. */
  async function connect({ secondFactor = '', password = PASSWORD } = {}) {
    const behaviour = { login: undefined as (() => unknown) | undefined, brokenPdf: '' };
    const site = await startSite(async ({ url, headers, body }) => {
      const cookie = headers.cookie ?? '';
      if (url.pathname === '/send-code') return { headers: { 'set-cookie': 'pending=1' } };
      if (url.pathname === '/login') {
        const form = JSON.parse(body);
        const step =
          (await behaviour.login?.()) ?? (form.password === PASSWORD ? undefined : 'refused');
        if (step) return { body: { step } };
        const answered = cookie.includes('pending') && (form.code === '4242' || form.resume);
        if (secondFactor && !answered && !cookie.includes('trusted'))
          return { body: { step: secondFactor } };
        return { headers: { 'set-cookie': 'trusted=device-token' }, body: { step: 'in' } };
      }
      if (!cookie.includes('trusted') || url.pathname === behaviour.brokenPdf)
        return { status: 500 };
      const coffee = ['2026-12-02', 'CB CAFE', '-1.80'];
      if (url.pathname === '/history')
        return { body: [['2026-12-03', 'PRLV SEPA LOOPBACK BANK', '-19.99'], coffee, coffee] };
      if (url.pathname === '/bills')
        return {
          body: [
            ['A1', '2026-12-01', '19.99'],
            ['A2', '2026-11-01', '21.50'],
          ],
        };
      return { body: `%PDF-1.4 ${url.pathname}` };
    });
    const server = await startTestServer();
    symlinkSync(path.join(home, 'catalogue'), path.join(server.dataDir, 'catalogue'));
    const user = await server.signIn();
    const account = await connectService(server, user, 'woob-loopback', {
      login: 'customer',
      password,
      site: site.origin,
    });
    const logins = () =>
      site.requests
        .filter(({ url }) => url.pathname === '/login')
        .map(({ body }) => JSON.parse(body));
    return { server, user, account, site, behaviour, logins };
  }

  test('the installation records its commit, and says why modules are left out', () => {
    expect(installed.commit).toBe(git('rev-parse', 'HEAD'));
    expect(installed.services.map(({ module }) => module)).toEqual(['chatty', 'loopback']);
    expect(installed.leftOut).toEqual([
      { module: 'broken', leftOut: 'does not load: No module named absent' },
      { module: 'captcha', leftOut: 'needs a captcha solver' },
      { module: 'helper', leftOut: 'is a helper of other modules' },
    ]);
  });

  test('a failed installation leaves the previous one', async () => {
    await expect(
      installCatalogue(home, { modules: repository, ref: 'absent' }, () => {})
    ).rejects.toMatchObject({ code: 'installFailed' });
    expect((await readInstallation(home)).folder).toBe(installed.folder);
    expect(readdirSync(path.join(home, 'catalogue')).sort()).toEqual([
      'installed.json',
      installed.folder,
    ]);
  });

  test("the catalogue has a module's fields and choices, with no restart", async () => {
    const { user } = await connect();
    const entry = (await user.get('/connectors/defs')).body.items.find(
      ({ slug }) => slug === 'woob-loopback'
    );
    expect(entry).toMatchObject({
      name: 'Loopback Bank',
      category: 'bank',
      kind: 'bank',
      confirmedLive: false,
    });
    expect(entry.fields).toMatchObject([
      { name: 'login', type: 'text', required: true },
      { name: 'password', type: 'password', required: true },
      { name: 'site' },
      {
        name: 'branch',
        type: 'choice',
        defaultValue: 'north',
        choices: [
          { value: 'north', label: 'N' },
          { value: 'south', label: 'S' },
        ],
      },
    ]);
  });

  test('documents and bank data are stored once and matched, and a failed download is made up for', async () => {
    const { user, account, site, behaviour, logins } = await connect();
    behaviour.brokenPdf = '/pdf/A1';
    expect(await account.run()).toMatchObject({ lastError: 'incomplete', docCount: 1 });
    behaviour.brokenPdf = '';
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 2 });
    expect(site.hits('/pdf/A2')).toBe(1);
    expect(logins()[0]).toMatchObject({ password: PASSWORD, rotating_password: false });

    const paper = (await papersOf(user)).find(({ amountCents }) => amountCents === 1999);
    expect(paper).toMatchObject({
      type: 'invoice',
      issuer: 'Loopback Bank',
      currency: 'EUR',
      issuedOn: '2026-12-01',
    });
    const [bank] = (await user.get('/banks')).body.items;
    expect(bank.balanceCents).toBe(123456);
    expect((await user.get(`/banks/${bank.id}/transactions`)).body.items).toMatchObject([
      { amountCents: -1999, paperId: paper.id },
      { amountCents: -180 },
      { amountCents: -180 },
    ]);
  });

  test('a refused login is not tried again', async () => {
    const { account, logins } = await connect({ password: 'wrong' });
    expect((await account.run()).state).toBe('loginFailed');
    expect(logins()).toHaveLength(1);
  });

  test.each([
    [
      'sms',
      { kind: 'code', fields: [{ name: 'code', label: 'Code sent to 06 ** 42' }] },
      { code: '4242' },
    ],
    ['app', { kind: 'approval', message: "Approve in the bank's app" }, {}],
  ])(
    'a second factor by %s is asked once, and never by a background run',
    async (secondFactor, challenge, answers) => {
      const { server, account, site } = await connect({ secondFactor });
      expect(await account.run({ trigger: 'auto' })).toMatchObject({
        lastError: 'needsUser',
        challenge: null,
      });
      expect(site.hits('/send-code')).toBe(0);

      expect(await account.run()).toMatchObject({
        state: 'error',
        lastError: 'needsUser',
        challenge,
      });
      expect(await account.run({ answers })).toMatchObject({
        state: 'ok',
        challenge: null,
        docCount: 2,
      });
      await server.advance(2 * DAY);
      expect((await account.run({ trigger: 'auto' })).state).toBe('ok');
      expect(site.hits('/send-code')).toBe(1);
      expect(String(await everyByteUnder(server.dataDir))).not.toContain('browser_state');
    }
  );

  test('a module that sends codes unasked is never started by a background run', async () => {
    const { server, user } = await connect();
    const account = await connectService(server, user, 'woob-chatty', { login: 'customer' });
    expect(await account.run({ trigger: 'auto' })).toMatchObject({
      lastError: 'needsUser',
      challenge: null,
    });
    expect((await account.run()).challenge.fields).toMatchObject([{ name: 'otp' }]);
  });

  test('a hung run is killed, and held no credential in its arguments, environment or files', async () => {
    const { server, account, behaviour, logins } = await connect();
    behaviour.login = () => new Promise(() => {});
    await account.start();
    await expect.poll(logins).toHaveLength(1);
    const [{ pid, home: runHome }] = logins();
    const visible = execFileSync('ps', ['eww', '-p', String(pid)]).toString();
    expect(visible).toContain(`HOME=${runHome}`);
    expect(visible + (await everyByteUnder(runHome))).not.toMatch(/customer|\$\(id\)|VITEST/);

    await server.advance(5 * MINUTE);
    expect((await account.settled()).lastError).toBe('timedOut');
    await expect.poll(() => existsSync(runHome)).toBe(false);
    expect(() => process.kill(pid, 0)).toThrow('ESRCH');
  });

  test.each(['exit', 'bug'])('a crash (%s) is an error that quotes nothing', async (step) => {
    const { server, account, behaviour } = await connect();
    behaviour.login = () => step;
    expect(await account.run()).toMatchObject({ state: 'error', lastError: 'failed' });
    expect(`${server.printed}${await everyByteUnder(server.dataDir)}`).not.toContain('$(id)');
  });

  test('only three runs have a process at once', async () => {
    const { server, user, account, site, behaviour, logins } = await connect();
    const held = gate();
    behaviour.login = () => held.opened;
    const others = await Promise.all(
      [1, 2, 3].map(() =>
        connectService(server, user, 'woob-loopback', account.request.credentials)
      )
    );
    await Promise.all([account, ...others].map((each) => each.start()));
    await expect.poll(logins).toHaveLength(3);
    const processes = execFileSync('ps', ['-ww', '-eo', 'ppid,args']).toString().split('\n');
    expect(
      processes.filter((line) => parseInt(line, 10) === process.pid && line.includes('fetch.py'))
    ).toHaveLength(3);
    held.open();
    await account.settled();
    expect(site.hits('/login')).toBe(4);
  });

  test('in hosted mode a module reaches no private address', async () => {
    const { server, account, site } = await connect();
    server.context.catalogue.add(
      woobSource({ ...server.context, settings: { ...server.context.settings, mode: 'hosted' } })
    );
    expect((await account.run()).lastError).toBe('forbiddenHost');
    expect(site.requests).toEqual([]);
  });
});
