import { SITE_SCREEN } from '@docvault/protocol';
import { describe, test } from 'vitest';

import { hasBrowser, openPhone, startApp } from './support/app';
import { setUpVault } from './support/vault';

/** Where the demo site draws these, in its own units. */
const SPOTS = {
  login: { x: 300, y: 172 },
  triangle: { x: 200, y: 335 },
  signIn: { x: 195, y: 410 },
};

describe.skipIf(!hasBrowser)('websites', () => {
  test('a service is found by its everyday name, and a captcha is passed by taking over', async () => {
    const server = await startApp();
    const phone = await (await openPhone(server)).signIn();
    const { connectors } = phone.text;
    await phone.go('/connectors/catalogue');
    await phone.see(connectors.categories.mostUsed);
    await phone.fill(connectors.catalogue.search, 'secu');
    await phone.gone('EDF');
    await phone.see('Ameli');
    await phone.fill(connectors.catalogue.search, 'lcl');
    await phone.press(/LCL/);
    await phone.see(connectors.needs.woob.message);
    await phone.press(phone.text.common.back);

    await phone.fill(connectors.catalogue.search, 'demo');
    await phone.press(/Demo Energy/);
    await setUpVault(phone);
    await phone.fill('Login', 'customer');
    await phone.fill('Password', 'demo');
    await phone.page.getByText('A captcha').click();
    await phone.press(connectors.form.connect);
    await phone.see(connectors.obstacles.captcha);

    await phone.press(connectors.takeOver.start);
    const picture = phone.page.getByRole('img', { name: connectors.takeOver.picture });
    async function tap({ x, y }: { x: number; y: number }) {
      const scale = (await picture.boundingBox()).width / SITE_SCREEN.width;
      await picture.click({ position: { x: x * scale, y: y * scale } });
    }
    await phone.see(connectors.takeOver.help);
    await phone.expectAccessible();
    await tap(SPOTS.login);
    await phone.fill(connectors.takeOver.type, '2');
    await tap(SPOTS.triangle);
    await phone.see(connectors.takeOver.help);
    await tap(SPOTS.signIn);
    await phone.press(connectors.takeOver.done);
    await phone.see(/Fetching \d/);
    await server.context.runs.idle();
    await phone.see(connectors.states.ok);
    await phone.see(connectors.seeDocuments);
  });
});
