import { banksApi } from '@docvault/protocol';

import { listBankAccounts, listTransactions, spendingByMonth } from './banks';
import { matchInvoices } from './matching';
import { linkByHand, paymentsFor } from './payments';
import { searchTransactions } from './search';
import type { Feature } from '../../platform/feature';
import { paperChanged, paymentChosen } from '../papers/hooks';

export const banks: Feature = ({ context, route }) => {
  route(banksApi.list, ({ userId, query }) => listBankAccounts(context, userId, query));
  route(banksApi.transactions, ({ userId, params, query }) =>
    listTransactions(context, userId, params.id, query)
  );
  route(banksApi.search, async ({ userId, query, holds }) => {
    await holds.take('lists');
    return { items: await searchTransactions(context, userId, query.q) };
  });
  route(banksApi.spending, ({ userId, params }) => spendingByMonth(context, userId, params.id));
  route(banksApi.payments, async ({ userId, params, query, holds }) => {
    await holds.take('lists');
    return paymentsFor(context, userId, params.id, query.q);
  });

  context.hooks.on(paymentChosen, linkByHand);
  context.hooks.on(paperChanged, (context, { ownerId, amounts }) =>
    matchInvoices(context, ownerId, amounts)
  );
};
