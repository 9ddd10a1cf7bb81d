import { MiB } from '@docvault/protocol';
import { execFileSync } from 'node:child_process';
import { Readable } from 'node:stream';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { bundleServer } from '../../../../scripts/bundleServer';
import { hasPrograms } from '../../../../scripts/programs';
import { Catcher } from '../../src/features/connectors/website/browser/catcher';
import { LIMITS } from '../../src/features/connectors/website/view/limits';
import { connectService } from '../support/connectors';
import { billOf, MENU, tableOf } from '../support/customerArea';
import { httpClient, scratchFolder } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { AT_A_PERSONS_PACE, connectArea } from '../support/website';

const link = ({ id }) => `<a href="/in/file?id=${id}">Télécharger</a>`;

test('downloads without end meet the limit of one press', async () => {
  const overLimit = vi.fn();
  const catcher = new Catcher(undefined, overLimit);
  async function press(files: number) {
    for (let count = 0; count < files; count++)
      await catcher.addFrom('data:application/pdf,%25PDF-');
    return catcher.take();
  }
  expect(await press(LIMITS.downloads)).toHaveLength(LIMITS.downloads);
  expect(overLimit).not.toHaveBeenCalled();
  await press(LIMITS.downloads + 1);
  expect(overLimit).toHaveBeenCalledOnce();
});

describe.runIf(hasPrograms('chromium', 'ps'))('limits', AT_A_PERSONS_PACE, () => {
  test('a download and a page that never end: what arrived is kept', async () => {
    vi.spyOn(LIMITS, 'pages', 'get').mockReturnValue(3);
    const tall = (id: number) => `<div style="height: 2000px">${tableOf([billOf(id)], link)}</div>`;
    const { account } = await connectArea((area) => ({
      '/in/bills': () => `${MENU}<h1>Mes factures</h1>${tall(900)}<script>
        onscrollend = async () => document.body.insertAdjacentHTML('beforeend', await (await fetch('/in/more')).text());
      </script>`,
      '/in/more': () => tall(900 - area.hits('/in/more').length),
      '/in/file'({ url, response }) {
        if (url.search !== '?id=900') return area.pdf(url.searchParams.get('id'));
        const endless = new Readable({ read: () => endless.push(Buffer.alloc(MiB, '%PDF-')) });
        endless.pipe(response.setHeader('content-type', 'application/pdf'));
      },
    }));
    const { lastError, nextRetryAt, docCount } = await account.run();
    expect([lastError, nextRetryAt]).toEqual(['limitReached', null]);
    expect(docCount).toBeGreaterThanOrEqual(2);
  });

  test('a page cannot reach the server, nor open windows without end', async () => {
    const { area, account, server } = await connectArea((area) => ({
      '/bounce': ({ response }) =>
        void response.writeHead(302, { location: `${server.url}/from-page` }).end(),
      '/in/bills': () => `${MENU}<h1>Mes factures</h1><img src="/bounce">
        ${tableOf(area.bills, (bill) => (bill.id > 1 ? link(bill) : '<button onclick="setInterval(() => window.open(), 50)">Télécharger</button>'))}
        <script>new WebSocket('${server.url.replace('http', 'ws')}/from-page').onclose = () => fetch('/tried')</script>`,
    }));
    vi.spyOn(LIMITS, 'windows', 'get').mockReturnValue(3);
    const reached: string[] = [];
    for (const event of ['request', 'upgrade'])
      server.app.server.on(event, ({ url }) => reached.push(url));
    expect(await account.run()).toMatchObject({ lastError: 'limitReached', docCount: 1 });
    expect(area.paths).toEqual(expect.arrayContaining(['/bounce', '/tried']));
    expect(reached).not.toContain('/from-page');
  });

  test('the bundled server drives a browser, which does not outlive it', async () => {
    await bundleServer('.cache/website');
    const [DOCVAULT_DATA_DIR, TMPDIR] = [await scratchFolder(), await scratchFolder()];
    const server = await startServerProcess([process.execPath, '.cache/website/docvault.js'], {
      DOCVAULT_DATA_DIR,
      TMPDIR,
    });
    onTestFinished(() => server.stop('SIGKILL'));
    const email = 'owner@example.org';
    await httpClient(server.url).post('/auth/code', { email });
    const { body } = await httpClient(server.url).post('/auth/verify', { email, code: '123456' });
    const user = httpClient(server.url, () => body.accessToken);
    const account = await connectService(undefined, user, 'demo-energy', {
      login: 'a',
      password: 'demo',
      check: 'code',
    });
    await account.start();
    await expect
      .poll(account.read, { timeout: 50_000, interval: 200 })
      .toMatchObject({ challenge: { kind: 'code' } });

    const hasBrowser = () => execFileSync('ps', ['-eww', '-o', 'args']).includes(TMPDIR);
    expect(hasBrowser()).toBe(true);
    await server.stop('SIGKILL');
    await expect.poll(hasBrowser, { interval: 200 }).toBe(false);
  });
});
