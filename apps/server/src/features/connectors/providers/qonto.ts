import { z } from 'zod';

import { DayInParis, providerClient, type ProviderTools } from './providerHttp';
import { RunFailure, type Connector, type FoundTransaction } from '../kit/connector';

const Organization = z.object({
  organization: z.object({
    bank_accounts: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        iban: z.string().nullish(),
        currency: z.string(),
        balance_cents: z.coerce.number().int(),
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

const TransactionPage = z.object({
  transactions: z.array(Transaction),
  meta: z.object({ next_page: z.number().nullish() }),
});

function toTransaction(entry: z.infer<typeof Transaction>): FoundTransaction {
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
      en: 'Fetches your Qonto accounts and transactions. The login and secret key are in Qonto’s web app, under Settings → API. They are not your e-mail address and password.',
      fr: 'Récupère vos comptes et opérations Qonto. L’identifiant et la clé secrète sont dans l’application web de Qonto, sous Paramètres → API. Ce ne sont pas votre adresse e-mail et votre mot de passe.',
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
    for (const {
      id,
      name,
      iban,
      currency,
      balance_cents: balanceCents,
    } of organization.bank_accounts) {
      for (let page = 1; ;) {
        // Qonto's documents and its clients differ on the name of the page number.
        const query = `bank_account_id=${encodeURIComponent(id)}&per_page=100&page=${page}&current_page=${page}`;
        const { transactions, meta } = await api.json(`/v2/transactions?${query}`, TransactionPage);
        yield {
          kind: 'bankAccount',
          reference: id,
          label: name,
          iban: iban ?? undefined,
          currency,
          balanceCents,
          transactions: transactions
            .filter(({ status }) => status === 'completed')
            .map(toTransaction),
        };
        if (!meta.next_page) break;
        if (meta.next_page <= page) throw new RunFailure('unexpectedReply');
        page = meta.next_page;
      }
    }
  },
});
