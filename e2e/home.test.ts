import { DAY } from '@docvault/protocol';
import { describe, test } from 'vitest';

import { hasBrowser, openPhone, startApp } from './support/app';
import { connectService, papersOf } from '../apps/server/test/support/connectors';

describe.skipIf(!hasBrowser)('Home', () => {
  test('shows the total balance, and recent invoices for 7 days after they arrive', async () => {
    const server = await startApp();
    const user = await server.signIn();
    const phone = await (await openPhone(server)).signIn();
    for (const slug of ['demo-bank', 'demo-telecom'])
      await (await connectService(server, user, slug)).run();

    const accounts = (await user.get('/banks')).body.items;
    const cents = accounts.reduce((sum, { balanceCents }) => sum + balanceCents, 0);
    await phone.see((cents / 100).toLocaleString('en-GB', { style: 'currency', currency: 'EUR' }));
    const { length } = (await papersOf(user)).filter(
      ({ issuedOn }) => Date.parse(issuedOn) >= server.clock.now() - 35 * DAY
    );
    await phone.page.getByRole('button', { name: `New invoices ${length} In the last` }).waitFor();
    await phone.expectAccessible();
    await phone.screenshot('home');

    await phone.page.clock.setFixedTime(server.clock.now() + 8 * DAY);
    await phone.press('Banks');
    await phone.press('Back');
    await phone.see('No new invoices');
    await phone.see('2 services are connected.');
  });
});
