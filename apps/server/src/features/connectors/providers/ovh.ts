import { hasCode, SECOND } from '@docvault/protocol';
import { createHash } from 'node:crypto';
import { z } from 'zod';

import {
  DayInParis,
  providerClient,
  type ProviderClient,
  type ProviderTools,
} from './providerHttp';
import type { Connector, FoundDocument, Run } from '../kit/connector';

const REFUSALS = [
  'INVALID_KEY',
  'INVALID_CREDENTIAL',
  'NOT_CREDENTIAL',
  'NOT_GRANTED_CALL',
  'FORBIDDEN',
];

// A refund has the same fields. Both also carry a `password`, which this leaves behind.
const Bill = z.object({
  date: DayInParis,
  pdfUrl: z.url(),
  priceWithTax: z.object({ value: z.number(), currencyCode: z.string() }),
});

export function signGet(
  secret: string,
  consumerKey: string,
  url: string,
  timestamp: number
): string {
  return `$1$${createHash('sha1').update([secret, consumerKey, 'GET', url, '', timestamp].join('+')).digest('hex')}`;
}

async function* documentsOf(
  api: ProviderClient,
  run: Run,
  list: 'bill' | 'refund'
): AsyncGenerator<FoundDocument> {
  for (const id of await api.json(`/me/${list}`, z.array(z.string()))) {
    const reference = list === 'bill' ? id : `refund/${id}`;
    if (await run.seen(reference)) continue;
    const { date, pdfUrl, priceWithTax } = await api.json(
      `/me/${list}/${encodeURIComponent(id)}`,
      Bill
    );
    const cents = Math.round(priceWithTax.value * 100);
    const isMoney = /^[A-Z]{3}$/.test(priceWithTax.currencyCode);
    yield {
      kind: 'document',
      reference,
      name: `OVHcloud ${id}`,
      facts: {
        type: 'invoice',
        issuer: 'OVH',
        issuedOn: date,
        ...(isMoney && {
          amountCents: list === 'bill' ? cents : -Math.abs(cents),
          currency: priceWithTax.currencyCode,
        }),
      },
      download: () => api.download(pdfUrl),
    };
  }
}

export const ovh = (tools: ProviderTools): Connector => ({
  definition: {
    slug: 'ovh',
    name: 'OVHcloud',
    category: 'telecom',
    kind: 'documents',
    method: 'api',
    otherWay: 'woob-ovh',
    confirmedLive: false,
    help: {
      en: 'Fetches your OVHcloud invoices and credit notes. Create the three keys on OVHcloud’s token page, with only the rights GET /me/bill, /me/bill/*, /me/refund and /me/refund/*, and no expiry.',
      fr: 'Récupère vos factures et avoirs OVHcloud. Créez les trois clés sur la page de jetons d’OVHcloud, avec les seuls droits GET /me/bill, /me/bill/*, /me/refund et /me/refund/*, sans expiration.',
    },
    helpUrl:
      'https://eu.api.ovh.com/createToken/?GET=/me/bill&GET=/me/bill/*&GET=/me/refund&GET=/me/refund/*',
    fields: [
      { name: 'applicationKey', label: 'Application key', type: 'text', required: true },
      { name: 'applicationSecret', label: 'Application secret', type: 'password', required: true },
      { name: 'consumerKey', label: 'Consumer key', type: 'password', required: true },
    ],
  },

  async *fetch(run) {
    const { applicationKey = '', applicationSecret = '', consumerKey = '' } = run.credentials;
    const now = (): number => Math.floor(tools.clock.now() / SECOND);
    let drift: number | undefined;
    const api = providerClient(tools, run, {
      slug: 'ovh',
      baseUrl: 'https://eu.api.ovh.com/1.0',
      authenticate(url): Record<string, string> {
        if (drift === undefined) return {};
        const timestamp = now() + drift;
        // Keys are pasted, and never hold spaces of their own.
        return {
          'X-Ovh-Application': applicationKey,
          'X-Ovh-Consumer': consumerKey.trim(),
          'X-Ovh-Timestamp': String(timestamp),
          'X-Ovh-Signature': signGet(applicationSecret.trim(), consumerKey.trim(), url, timestamp),
        };
      },
      refusesLogin: (status, { errorCode, message }) =>
        (status === 403 && REFUSALS.includes(String(errorCode))) ||
        (status === 400 && /invalid signature/i.test(String(message))),
    });
    drift = (await api.json('/auth/time', z.number())) - now();

    yield* documentsOf(api, run, 'bill');
    try {
      yield* documentsOf(api, run, 'refund');
    } catch (error) {
      // The keys have just worked, so they only lack the right to read refunds.
      if (!hasCode(error, 'loginFailed')) throw error;
    }
  },
});
