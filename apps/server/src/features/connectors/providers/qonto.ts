import { z } from 'zod';

import {
  DayInParis,
  providerClient,
  type ProviderClient,
  type ProviderTools,
} from './providerHttp';
import type { FetchedTransaction } from '../../banks/saveTransactions';
import { RunFailure, type Connector } from '../kit/connector';

const Organization = z.object({
  organization: z.object({
    bank_accounts: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        iban: z.string().nullish(),
        currency: z.string(),
        balance_cents: z.coerce.number().int(),
        status: z.string().nullish(),
      })
    ),
  }),
});

const Transaction = z.object({
  id: z.string(),
  amount_cents: z.int(),
  side: z.enum(['debit', 'credit']),
  label: z.string().nullish(),
  category: z.string().nullish(),
  emitted_at: DayInParis,
  settled_at: DayInParis.nullish(),
  status: z.string(),
});

const Meta = z.object({ next_page: z.number().nullish() });
const TransactionPage = z.object({ transactions: z.array(Transaction), meta: Meta });

const StatementPage = z.object({
  statements: z.array(
    z.object({
      id: z.string(),
      period: z.string().regex(/^\d\d-\d{4}$/),
      file: z.object({ file_name: z.string(), file_url: z.url() }),
    })
  ),
  meta: Meta,
});

async function* pagesOf<Page extends { meta: z.infer<typeof Meta> }>(
  api: ProviderClient,
  path: string,
  schema: z.ZodType<Page>,
  filter: Record<string, string> = {}
): AsyncGenerator<Page> {
  for (let number = 1; ;) {
    // Qonto's documents and its clients differ on the name of the page number.
    const paging = { per_page: '100', page: `${number}`, current_page: `${number}` };
    const page = await api.json(`${path}?${new URLSearchParams({ ...filter, ...paging })}`, schema);
    yield page;
    const next = page.meta.next_page;
    if (!next) return;
    if (next <= number) throw new RunFailure('unexpectedReply');
    number = next;
  }
}

/** `period` is MM-YYYY. */
function lastDayOf(period: string): string {
  const [month = 0, year = 0] = period.split('-').map(Number);
  return new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10);
}

function toTransaction(entry: z.infer<typeof Transaction>): FetchedTransaction {
  return {
    reference: entry.id,
    date: entry.settled_at ?? entry.emitted_at,
    label: entry.label ?? '',
    amountCents: Math.abs(entry.amount_cents) * (entry.side === 'debit' ? -1 : 1),
    category: entry.category ?? undefined,
  };
}

export const qonto = (tools: ProviderTools): Connector => ({
  definition: {
    slug: 'qonto',
    name: 'Qonto',
    category: 'bank',
    kind: 'bank',
    method: 'api',
    confirmedLive: false,
    help: {
      en: 'Fetches your Qonto accounts, transactions and statements. The login and secret key are in Qonto’s web app, under Settings → API. They are not your e-mail address and password.',
      fr: 'Récupère vos comptes, opérations et relevés Qonto. L’identifiant et la clé secrète sont dans l’application web de Qonto, sous Paramètres → API. Ce ne sont pas votre adresse e-mail et votre mot de passe.',
    },
    fields: [
      {
        name: 'login',
        label: { en: 'API login', fr: 'Identifiant API' },
        type: 'text',
        required: true,
      },
      {
        name: 'secretKey',
        label: { en: 'Secret key', fr: 'Clé secrète' },
        type: 'password',
        required: true,
      },
    ],
  },

  async *fetch(run) {
    const { login = '', secretKey = '' } = run.credentials;
    const api = providerClient(tools, run, {
      slug: 'qonto',
      baseUrl: 'https://thirdparty.qonto.com',
      authenticate: () => ({ Authorization: `${login}:${secretKey.trim()}` }),
      refusesLogin: (status) => status === 401,
    });

    const { organization } = await api.json('/v2/organization', Organization);
    for (const account of organization.bank_accounts) {
      const filter = { bank_account_id: account.id };
      for await (const page of pagesOf(api, '/v2/transactions', TransactionPage, filter))
        yield {
          kind: 'bankAccount',
          reference: account.id,
          label: account.name,
          iban: account.iban,
          currency: account.currency,
          balanceCents: account.balance_cents,
          closed: account.status === 'closed',
          transactions: page.transactions
            .filter(({ status }) => status === 'completed')
            .map(toTransaction),
        };
    }
    for await (const { statements } of pagesOf(api, '/v2/statements', StatementPage))
      for (const { id, period, file } of statements)
        yield {
          kind: 'document',
          reference: id,
          name: file.file_name,
          facts: { type: 'other', issuer: 'Qonto', issuedOn: lastDayOf(period) },
          download: () => api.download(file.file_url),
        };
  },
});
