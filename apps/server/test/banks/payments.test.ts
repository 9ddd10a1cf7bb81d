import { expect, test } from 'vitest';

import { connectBank, type Payment } from '../support/banks';
import { startWithUser, uploadFile } from '../support/drive';

async function setUp() {
  const { server, user } = await startWithUser();
  async function invoice(issuer: string, issuedOn: string) {
    const { id: fileId } = await uploadFile(user, `${issuer} ${issuedOn}`);
    const body = { fileId, type: 'invoice', issuer, issuedOn, amountCents: 4200 };
    const route = `/papers/${(await user.post('/papers', body)).body.id}`;
    return {
      paidOn: async () => (await user.get(route)).body.paidOn,
      link: (transactionId: string | null) => user.patch(route, { transactionId }),
      payments: async (query = '') => (await user.get(`${route}/payments${query}`)).body,
    };
  }
  return { server, invoice, sync: await connectBank(server.context, user.id) };
}

const datesOf = ({ candidates }) => candidates.map(({ date }) => date);

test('a bill that is debited weeks later is offered its likely payments', async () => {
  const { invoice, sync } = await setUp();
  const water = await invoice('Eau Vive', '2026-03-05');
  const cloud = await invoice('Amazon Web Services', '2026-07-01');
  await invoice('Eau Vive', '2026-04-14');
  await sync([
    ['2026-02-27', 'PRLV EAU VIVE', -4200],
    ['2026-03-12', 'CB BOULANGERIE', -4200],
    ['2026-03-27', 'PRLV EAU VIVE', -4200],
    ['2026-03-28', 'PRLV EAU VIVE', -4300],
    ['2026-04-15', 'PRLV EAU VIVE', -4200],
    ['2026-07-02', 'AWS EMEA', -4200],
  ]);
  expect(datesOf(await water.payments())).toEqual(['2026-03-27', '2026-02-27']);
  expect(datesOf(await cloud.payments())).toEqual(['2026-07-02']);
  expect(datesOf(await water.payments('?q=éau 43,00'))).toEqual(['2026-03-28']);

  const [{ id }] = (await water.payments()).candidates;
  expect((await water.link(id)).body).toMatchObject({ transactionId: id, paidOn: '2026-03-27' });
  expect(await water.payments()).toMatchObject({ linked: { id }, candidates: [] });
});

test('no run undoes a link or an unlink made by hand, even when the bank renames the payment', async () => {
  const { server, invoice, sync } = await setUp();
  const early = await invoice('Eau Vive', '2026-02-01');
  const near = await invoice('Eau Vive', '2026-03-05');
  const payment: Payment = ['2026-03-06', 'PRLV EAU VIVE', -4200];
  const paidOn = () => Promise.all([early.paidOn(), near.paidOn()]);
  await sync([payment]);
  const { id } = (await near.payments()).linked;

  await early.link(id);
  await sync([payment]);
  expect(await paidOn()).toEqual(['2026-03-06', null]);
  const renamed = { reference: 'b', unnumbered: true, date: payment[0], amountCents: -4200 };
  const run = () => sync([], { transactions: [{ ...renamed, label: 'PRLV SEPA EAU VIVE' }] });
  await run();
  expect(await paidOn()).toEqual(['2026-03-06', null]);

  await early.link(null);
  expect(await paidOn()).toEqual([null, '2026-03-06']);
  await near.link(null);
  await run();
  expect(await paidOn()).toEqual([null, null]);

  const other = await server.signIn('other@example.org');
  const { id: fileId } = await uploadFile(other, 'theirs');
  const theirs = (await other.post('/papers', { fileId })).body;
  const [{ id: transactionId }] = (await near.payments()).candidates;
  expect((await other.patch(`/papers/${theirs.id}`, { transactionId })).status).toBe(404);
});
