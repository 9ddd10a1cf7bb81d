import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp } from './support/app';
import { MASTER_PASSWORD } from './support/vault';

const DEFERRED = /\/(parts|StrengthMeter|libsodium-wrappers)-\w+\.js$/;

describe.skipIf(!hasBrowser)('starting the web app', () => {
  test('the first screens need little, and the rest arrives unasked, even after a failure', async () => {
    const server = await startApp();
    const name = 'Łódź Ελλάδα Київ Việt';
    await (await server.signIn()).post('/folders', { name });
    const phone = await openPhone(server);
    const { page, context, text } = phone;
    await context.route(DEFERRED, (route) => route.abort());
    await phone.go();
    await phone.signIn();
    const bytes = await page.evaluate<number>(
      `performance.getEntriesByType('resource').filter((entry) => entry.name.endsWith('.js'))
        .reduce((sum, entry) => sum + entry.encodedBodySize, 0)`
    );
    expect(bytes).toBeLessThan(750_000);
    await phone.tab(text.common.areas.pass);
    await phone.see(text.vault.setUp.title);

    await Promise.all([
      page.waitForEvent('requestfinished', (request) => request.url().includes('StrengthMeter')),
      context.unroute(DEFERRED),
    ]);
    await context.setOffline(true);
    await phone.fill(text.vault.master.label, MASTER_PASSWORD);
    await phone.see(text.vault.strength.strong);
    await phone.tab(text.common.areas.drive);
    await phone.see(name);
    await phone.press('Add to Drive');
    await page.getByRole('dialog').waitFor();
    await phone.screenshot('start-offline');
  });
});
