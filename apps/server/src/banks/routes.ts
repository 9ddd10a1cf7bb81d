import { banksApi } from '@docvault/protocol';

import { listBankAccounts, listTransactions, spendingByMonth } from './banks';
import type { Feature } from '../feature';

export const banks: Feature = ({ context, route }) => {
  route(banksApi.list, ({ userId, query }) => listBankAccounts(context, userId, query));
  route(banksApi.transactions, ({ userId, params, query }) =>
    listTransactions(context, userId, params.id, query)
  );
  route(banksApi.spending, ({ userId, params }) => spendingByMonth(context, userId, params.id));
};
