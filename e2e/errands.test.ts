import { SECOND } from '@docvault/protocol';
import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import { connectBank } from '../apps/server/test/support/banks';
import { uploadFile } from '../apps/server/test/support/drive';
import { numberedInvoice } from '../apps/server/test/support/pdfs';
import type { TestUser } from '../apps/server/test/support/server';
import { unzipped } from '../apps/server/test/support/unzip';

const PDF = { mime: 'application/pdf' };

async function fileHousehold(user: TestUser) {
  const { pdf } = await numberedInvoice(1);
  async function file(type: string, issuer: string, issuedOn: string, amountCents: number = null) {
    const { id: fileId } = await uploadFile(user, `${issuedOn} ${issuer}.pdf`, pdf, PDF);
    await user.post('/papers', { fileId, type, issuer, issuedOn, amountCents });
  }
  for (let month = 10; month < 25; month++) {
    const day = new Date(Date.UTC(2023, month, 5)).toISOString().slice(0, 10);
    await file('invoice', month % 2 ? 'Eau Vive' : 'Nuance Mobile', day, 2000 + month);
    if (month > 20) await file('payslip', 'Atelier Brun', day, 210_000);
  }
  await file('identity', 'Préfecture', '2021-06-01');
  await file('tax', 'Finances publiques', '2024-08-01', 152_000);
}

/** Counts presses as the page gets them, so that none can be left out. */
async function tapsOf({ page }: Phone, errand: () => Promise<unknown>) {
  await page.evaluate(`
    if (window.taps === undefined) addEventListener('pointerdown', () => window.taps++, true);
    window.taps = 0`);
  await errand();
  return page.evaluate('window.taps');
}

describe.skipIf(!hasBrowser)('errands', () => {
  test('finding papers, checking them and sending them takes under 15 taps', async () => {
    const server = await startApp();
    const user = await server.signIn();
    await fileHousehold(user);
    const sync = await connectBank(server.context, user.id);
    await sync([
      ['2024-11-06', 'PRLV SEPA NUANCE MOBILE', -2022],
      ['2024-12-27', 'PRLV SEPA EAU VIVE', -2023],
    ]);
    const phone = await (await openPhone(server)).signIn();
    const { page } = phone;
    const { common, drive, papers, selection, sharing } = phone.text;
    const tick = (name: RegExp) => page.getByRole('checkbox', { name }).first().click();

    const downloading = page.waitForEvent('download', { timeout: 0 });
    const forAccountant = await tapsOf(phone, async () => {
      await phone.tab(common.areas.papers);
      await phone.press(papers.types.invoice);
      await phone.press(papers.filter.title);
      await phone.press('2024');
      await phone.see(/^12 papers€242.10$/);
      await phone.press(/Eau Vive 5 Dec/);
      await phone.press(`${papers.payment.link} PRLV SEPA EAU VIVE`);
      await phone.see('Paid on 27 Dec 2024');
      await phone.press(common.back);
      await phone.press(selection.start);
      await phone.press(selection.all);
      await phone.expectAccessible();
      await phone.press(selection.send.action);
      await phone.press(selection.send.download.table);
    });
    const zip = await unzipped(await readFile(await (await downloading).path()));
    expect(zip.names()).toHaveLength(13);
    expect(String(zip.read('papers.csv'))).toContain('Eau Vive,Invoice,20.23,EUR,2024-12-27');

    await phone.go();
    const forLandlord = await tapsOf(phone, async () => {
      await phone.tab(common.areas.papers);
      await phone.press(papers.types.payslip);
      await page.getByRole('button', { name: /Atelier Brun 5 Jan/ }).hover();
      await page.mouse.down();
      await phone.see('1 selected');
      await page.mouse.up();
      await tick(/5 Dec/);
      await tick(/5 Nov/);
      await phone.press(papers.types.tax);
      await tick(/Finances/);
      await phone.press(papers.types.identity);
      await tick(/Préfecture/);
      await phone.press(selection.send.action);
      await phone.press(sharing.link.create);
      await phone.press(sharing.link.copy);
      await phone.see(sharing.link.copied);
    });
    expect([forAccountant, forLandlord]).toEqual([11, 12]);
    const url = await page.evaluate(() => navigator.clipboard.readText());
    expect((await (await fetch(url)).text()).match(/<li>/g)).toHaveLength(5);
    await phone.press(new RegExp(sharing.expiry.change));
    await phone.press(sharing.expiry.never);
    await phone.see(sharing.expiry.none);
    await phone.press(common.back);

    await phone.press(selection.trash.action);
    await phone.press(drive.delete.confirm);
    await phone.see(papers.filter.none);
    await phone.press(selection.undo);
    await phone.see('Préfecture');

    await phone.press(selection.start);
    await phone.press(selection.all);
    await phone.context.setOffline(true);
    await phone.press(papers.fields.type);
    await phone.press(papers.types.other);
    await phone.see('• 2021-06-01 Préfecture.pdf');
    await phone.context.setOffline(false);
    await phone.press(common.retry);
    await phone.press(papers.filter.clear);

    await uploadFile(user, 'scan.pdf', (await numberedInvoice(2)).pdf, PDF);
    await server.advance(SECOND);
    await phone.press(/1 paper found in Drive/);
    await phone.press('Add 1 paper');
    await phone.see('22 papers');
    await phone.fill(papers.search, 'F-2 12,74');
    await phone.see('In the text of 1 paper');
  });
});
