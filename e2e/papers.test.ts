import { SECOND } from '@docvault/protocol';
import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import { connectService, papersOf } from '../apps/server/test/support/connectors';
import { replaceFile } from '../apps/server/test/support/drive';
import { plainInvoice } from '../apps/server/test/support/pages';
import { lockedPdf } from '../apps/server/test/support/pdfs';
import { photographed } from '../apps/server/test/support/pictures';

async function choose(phone: Phone, name: string, mimeType: string, bytes: Uint8Array) {
  await phone.press(phone.text.papers.add.title);
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press(phone.text.papers.add.file);
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
  await phone.see(name);
}

describe.skipIf(!hasBrowser)('papers and banks', () => {
  test('check 11: after a sync, a transaction shows its linked invoice', async () => {
    const server = await startApp();
    const user = await server.signIn();
    await (await connectService(server, user, 'demo-bank')).run();
    const phone = await (
      await openPhone(server, { colorScheme: 'dark', locale: 'fr-FR' })
    ).signIn();
    const { text } = phone;
    await phone.go('/banks');
    await phone.see('FR76 •••• 4217');
    await phone.screenshot('banks');
    await phone.press(/Compte courant/);
    await phone.see(text.banks.spending);
    await phone.expectAccessible();
    await phone.screenshot('bank-account');

    await (await connectService(server, user, 'demo-telecom')).run();
    const link = text.banks.invoice.replace('%{date}', '');
    await phone.page.mouse.move(200, 600);
    await expect
      .poll(
        async () => {
          const count = await phone.page.getByText(link).count();
          if (count === 0) await phone.page.mouse.wheel(0, 200);
          return count;
        },
        { interval: 200 }
      )
      .toBeGreaterThan(0);
    await phone.page.getByText(link).first().scrollIntoViewIfNeeded();
    await phone.screenshot('transactions');
    await phone.page.getByText(link).first().click();
    await phone.see(text.papers.openFile);
    await phone.see(/Demo Telecom [\d,]+ €\.pdf/);
    await phone.screenshot('invoice');
  });

  test('papers are added, also offline, then read, edited, filtered and deleted', async () => {
    const server = await startApp();
    const user = await server.signIn();
    const phone = await (await openPhone(server)).signIn();
    const { common, papers } = phone.text;
    await phone.tab(common.areas.papers);
    await phone.see(papers.empty.title);
    await phone.screenshot('papers-empty');

    await choose(
      phone,
      'mars.pdf',
      'application/pdf',
      await plainInvoice('Nuance Mobile', '05/03/2026', '19,99')
    );
    await phone.press(papers.types.invoice);
    await phone.press(common.save);
    await phone.press(/Nuance Mobile.*19.99/);
    await phone.press(common.edit);
    await phone.fill(papers.fields.amount, 'a lot');
    await phone.press(common.save);
    await phone.see(papers.faults.amount);
    await phone.expectAccessible();
    await phone.screenshot('paper-edit');
    await phone.fill(papers.fields.amount, '1 234,56');
    await phone.press(common.save);
    await phone.see(/1.234.56/);
    await phone.gone(papers.edit.title);
    await phone.press(common.back);

    await phone.context.setOffline(true);
    await choose(phone, 'Passport.png', 'image/png', await readFile('apps/mobile/assets/icon.png'));
    const inAMonth = new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10);
    await phone.fill(papers.fields.expiresOn, inAMonth);
    await phone.screenshot('paper-new');
    await phone.press(common.save);
    await phone.see(phone.text.drive.state.pending);
    await phone.screenshot('papers-offline');
    await phone.context.setOffline(false);
    await phone.see(papers.expiry.soon.replace('%{date}', ''));
    expect(await papersOf(user)).toMatchObject(
      expect.arrayContaining([
        expect.objectContaining({ amountCents: 123456 }),
        expect.objectContaining({ expiresOn: inAMonth }),
      ])
    );

    await (await connectService(server, user, 'demo-telecom')).run();
    await phone.see('Demo Telecom');
    await phone.expectAccessible();
    await phone.screenshot('papers');
    await phone.press(papers.filter.title);
    await phone.page.getByRole('dialog').getByText('Demo Telecom').first().click();
    await phone.gone('Nuance Mobile');
    await phone.press(papers.types.identity);
    await phone.press(papers.filter.clear);

    await phone.press(/^\W*Passport/);
    await phone.page.getByRole('button', { name: papers.openFile }).locator('img').waitFor();
    await phone.screenshot('paper');
    await phone.press(common.delete);
    await phone.see(papers.delete.title);
    await phone.press(common.delete);
    await phone.see(phone.text.selection.undo);
    await phone.gone('Passport');

    const bill = await photographed(await plainInvoice('Eau Vive', '17/04/2026', '42,10'));
    await choose(phone, 'bill.jpg', 'image/jpeg', bill);
    await phone.press(common.save);
    await phone.press(new RegExp(papers.reading.title));
    await phone.press(common.edit);
    await phone.fill(papers.fields.title, 'Water, spring');
    await phone.fill(papers.fields.issuer, 'Town hall');
    await phone.expectAccessible();
    await phone.screenshot('paper-reading');
    await server.advance(SECOND);
    const amount = phone.page.getByRole('textbox', { name: papers.fields.amount });
    await expect.poll(() => amount.inputValue()).toBe('42.10');
    await phone.press(common.save);
    await phone.gone(papers.edit.title);
    await phone.see('Water, spring');
    await phone.see('Town hall');

    const { fileId } = (await papersOf(user)).find(({ title }) => title);
    await replaceFile(user, (await user.get(`/files/${fileId}`)).body, await lockedPdf());
    await server.advance(SECOND);
    await phone.see(papers.problems.needsPassword);
    await phone.screenshot('paper-locked');
  });
});
