import * as mupdf from 'mupdf';
import { expect, test } from 'vitest';

import { unpackMail } from '../../src/reading/mail/unpack';
import { composeMail } from '../support/dovecot';
import { startSite } from '../support/site';

const SHOP = 'Fernhill Receipts <no-reply@mail.fernhill.example>';
// Still 5 March for its sender.
const SENT = 'Thu, 05 Mar 2026 21:30:00 -0800';

/** Rows are parted by ¶, and cells by a bar. */
const table = (rows: string) =>
  `<table><tr><td>${rows.replaceAll(' | ', '</td><td>').replaceAll(' ¶ ', '</td></tr><tr><td>')}</td></tr></table>`;

async function receiptsOf(subject: string, rows: string, fields: object = {}) {
  const mail = { from: SHOP, date: SENT, subject, html: table(rows), ...fields };
  return (await unpackMail({ bytes: await composeMail([], mail) })).receipts;
}

// prettier-ignore
test.each([
  ['Your receipt', 'Subtotal | $40.00 ¶ Total savings | $50.00 ¶ Total tax | $3.20 ¶ Total | $43.20', { amountCents: 4320 }],
  ['Your ride on March 5', 'Thanks for riding! ¶ Fare | $8.81 ¶ Fee | $4.18 ¶ Visa *1234 | $12.99', { amountCents: 1299 }],
  ['All set, Sam', 'Order #88 ¶ We will tell you when it has shipped. ¶ Order total ¶ $1,204.10', { amountCents: 120_410 }],
  ['Thank you for your payment', 'We received your payment of $62.00.', { amountCents: 6200 }],
  ['Your trip to Mexico', 'Confirmation code: QX7 ¶ Date | April 20, 2026 ¶ Total | $100.00 ¶ Total | $150.00 ¶ Total | $250.00', { amountCents: 25_000 }],
  ['Order confirmation', 'Order date: 02/03/2026 ¶ Total | $9.00', { issuedOn: '2026-02-03' }],
  ['Order confirmation', 'Order total | $3.99 ¶ Order total | $7.29', { amountCents: null }],
  ['Your receipt', 'Total | $30.64 ¶ Fare total | $30.25', { amountCents: 3064 }],
  ['Your receipt', 'Total | $50.00 ¶ Voucher | -$10.00 ¶ Total | $40.00', { amountCents: 4000 }],
  ['Thanks for your order', 'Order total ¶ Includes all fees and discounts ¶ $45.67', { amountCents: 4567 }],
  ['Your receipt', 'Total (includes $1.20 tax) | $14.40', { amountCents: 1440 }],
  ['Your refund was issued', 'Order #88 ¶ Total refunded | $69.12', { amountCents: -6912 }],
  ['Confirmation de votre commande', 'Commande du 02/03/2026 ¶ Total HT | 10,00 € ¶ Total TTC | 12,00 €', { amountCents: 1200, currency: 'EUR', issuedOn: '2026-03-02' }],
])('a receipt: %s, %s', async (subject, rows, expected) => {
  const usual = { type: 'invoice', issuer: 'Fernhill', currency: 'USD', issuedOn: '2026-03-05' };
  expect(await receiptsOf(subject, rows)).toMatchObject([{ reading: { fields: { ...usual, ...expected } } }]);
  const text = rows.replaceAll(' | ', '    ').replaceAll(' ¶ ', '\n');
  expect(await receiptsOf(subject, '', { html: undefined, text })).toMatchObject([{ reading: { fields: expected } }]);
});

// prettier-ignore
test.each([
  ['20% off your next order', 'Thanks for your last order! ¶ Bundle total | $59.00'],
  ['Votre facture pourrait baisser', 'Profitez de notre offre ¶ Total | 59,00 €'],
  ['New this spring', 'Lamp ¶ Price | $19.99 ¶ Update your payment method'],
  ['Still thinking it over', 'Order summary ¶ Lamp | $19.99 ¶ Total | $19.99 ¶ Complete your order'],
  ['Vos articles vous attendent', 'Récapitulatif de commande ¶ Total TTC | 19,99 € ¶ Voir mon panier'],
  ['Your order has shipped', 'Thanks for your order! ¶ Order #88 ¶ Total | $19.99'],
  ['Order #88', 'Thanks for your order! ¶ It is on its way. ¶ Total | $19.99'],
  ['About your order', 'Tracking number | 1Z99 ¶ Order #88 ¶ Total | $19.99'],
  ['Votre commande a été expédiée', 'Commande n° 88 ¶ Total TTC | 19,99 €'],
  ['Your bill is ready', 'Payment method | Visa ¶ Amount due | $84.10'],
  ['Your payment failed', 'Invoice #88 ¶ Total | $9.00'],
  ['Your quote', 'Order details ¶ Total | $900.00'],
  ['Receipt for the hotel', 'Hi Sam, do you still have it? I think the total was $240.00.'],
  ['La facture du gîte', 'Salut ! ¶ Total : 240,00 € ¶ Tu peux me rembourser ta part ?'],
  ['Re: Your receipt', 'Looks high. ¶ Order #88 ¶ Total | $43.20'],
])('no receipt: %s', async (subject, rows) => {
  expect(await receiptsOf(subject, rows)).toEqual([]);
});

// prettier-ignore
test.each([
  ['Fwd: Your receipt', '---------- Forwarded message --------- ¶ From: Fernhill &lt;a@fernhill.example&gt; ¶ Date: Mon, Feb 2, 2026 at 9:14 AM ¶ Subject: Your receipt ¶ To: &lt;sam@example.org&gt;'],
  ['FW: Your receipt', 'Can you pay me back? ¶ From: Fernhill &lt;a@fernhill.example&gt; ¶ Sent: Monday, February 2, 2026 9:14 AM ¶ To: sam@example.org ¶ Subject: Your receipt'],
  ['TR : Votre reçu', 'Début du message réexpédié : ¶ De: Fernhill &lt;a@fernhill.example&gt; ¶ Objet: Votre reçu ¶ Date: 2 février 2026 à 09:14:00 UTC+1 ¶ À: sam@example.org'],
  ['Fwd: Your receipt', '-------- Forwarded Message -------- ¶ Subject: | Your receipt ¶ Date: | Mon, 2 Feb 2026 09:14:00 +0000 ¶ From: | Fernhill &lt;a@fernhill.example&gt; ¶ To: | sam@example.org'],
  ['Fwd: Your receipt', '<a href="https://www.fernhill.example">Fernhill</a> ¶ Paid on February 2, 2026'],
])('a forwarded receipt keeps its own issuer and date: %s, %s', async (subject, top) => {
  expect(await receiptsOf(subject, `${top} ¶ Lamp | $43.20 ¶ Total | $43.20`, { from: 'Sam <sam@example.org>' })).toMatchObject([
    { reading: { fields: { issuer: 'Fernhill', issuedOn: '2026-02-02', amountCents: 4320 } } },
  ]);
});

test('its PDF shows sender, subject and date, loads nothing, is small, and is the same each time', async () => {
  const tracker = await startSite(() => ({}));
  const rows = `<img src="${tracker.origin}/a.gif"><link rel="stylesheet" href="${tracker.origin}/a.css">茶 &lt;b&gt; ¶ Total | $43.20`;
  const [{ bytes }] = await receiptsOf('Your receipt', rows);
  const text = mupdf.Document.openDocument(bytes, 'application/pdf')
    .loadPage(0)
    .toStructuredText()
    .asText();
  for (const shown of [
    'no-reply@mail.fernhill.example',
    'Your receipt',
    '2026-03-05',
    '茶 <b>',
    '$43.20',
  ])
    expect(text).toContain(shown);
  expect(bytes.length).toBeLessThan(150_000);
  expect((await receiptsOf('Your receipt', rows))[0].bytes).toEqual(bytes);
  expect(tracker.requests).toEqual([]);
});
