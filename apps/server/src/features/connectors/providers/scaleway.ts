import { z } from 'zod';

import { DayInParis, providerClient, type ProviderTools } from './providerHttp';
import type { Connector } from '../kit/connector';

const INVOICES = '/billing/v2beta1/invoices';
const NOT_FINAL = ['draft', 'outdated'];
const NANOS_PER_CENT = 1e7;

const InvoicePage = z.object({
  total_count: z.coerce.number(),
  invoices: z.array(
    z.object({
      id: z.string(),
      number: z.number(),
      state: z.string(),
      issued_date: DayInParis.nullish(),
      seller_name: z.string().nullish(),
      total_taxed: z
        .object({ currency_code: z.string(), units: z.coerce.number(), nanos: z.number() })
        .nullish(),
    })
  ),
});

export const scaleway = (tools: ProviderTools): Connector => ({
  definition: {
    slug: 'scaleway',
    name: 'Scaleway',
    category: 'telecom',
    kind: 'documents',
    method: 'api',
    otherWay: 'woob-scaleway',
    confirmedLive: false,
    help: {
      en: 'Fetches your Scaleway invoices. In the console, under IAM → API keys, create a key whose only permission is BillingReadOnly.',
      fr: 'Récupère vos factures Scaleway. Dans la console, sous IAM → Clés API, créez une clé dont la seule permission est BillingReadOnly.',
    },
    helpUrl: 'https://console.scaleway.com/iam/api-keys',
    fields: [
      {
        name: 'secretKey',
        label: { en: 'Secret key', fr: 'Clé secrète' },
        type: 'password',
        required: true,
      },
    ],
  },

  async *fetch(run) {
    const api = providerClient(tools, run, {
      slug: 'scaleway',
      baseUrl: 'https://api.scaleway.com',
      authenticate: () => ({ 'X-Auth-Token': run.credentials.secretKey?.trim() ?? '' }),
      refusesLogin: (_status, { type }) =>
        type === 'denied_authentication' || type === 'permissions_denied',
    });

    for (let page = 1, listed = 0; ; page++) {
      const { invoices, total_count: total } = await api.json(
        `${INVOICES}?page=${page}&page_size=100`,
        InvoicePage
      );
      for (const {
        id,
        number,
        state,
        issued_date: issuedOn,
        seller_name: seller,
        total_taxed: price,
      } of invoices) {
        if (NOT_FINAL.includes(state)) continue;
        yield {
          kind: 'document',
          reference: id,
          name: ['Scaleway', issuedOn, number].filter(Boolean).join(' '),
          facts: {
            type: 'invoice',
            issuer: seller || 'Scaleway',
            issuedOn: issuedOn ?? undefined,
            ...(price && {
              amountCents: price.units * 100 + Math.round(price.nanos / NANOS_PER_CENT),
              currency: price.currency_code,
            }),
          },
          download: () =>
            api.bytes(`${INVOICES}/${encodeURIComponent(id)}/download?dl=1&file_type=pdf`),
        };
      }
      listed += invoices.length;
      if (invoices.length === 0 || listed >= total) return;
    }
  },
});
