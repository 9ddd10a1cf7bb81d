import {
  allPages,
  banksApi,
  Paper,
  PaperOffer,
  papersApi,
  Payments,
  searchApi,
  type PaperEdit,
  type Payment,
} from '@docvault/protocol';
import { z } from 'zod';

import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

const MOST_TEXT_MATCHES = 500;

export interface Papers extends Resource<Paper[]> {
  update(id: string, fields: PaperEdit): Promise<void>;
  /** Shows a paper that the server has just answered with, ahead of the next read. */
  adopt(paper: Paper): void;
}

export function createPapers(account: Account): Papers {
  const { api } = account;
  const resource = createResource(account, {
    cacheKey: 'papers',
    schema: z.array(Paper),
    topics: ['papers'],
    load: () => allPages((cursor) => api.call(papersApi.list, { query: { cursor } })),
  });

  function adopt(paper: Paper): void {
    resource.state.setState(({ value = [] }) => ({
      value: [paper, ...value.filter(({ id }) => id !== paper.id)],
    }));
    resource.refresh();
  }

  return {
    ...resource,
    adopt,
    update: async (id, body) => adopt(await api.call(papersApi.update, { params: { id }, body })),
  };
}

/** The files of the drive that read as papers. */
export function createPaperOffers(account: Account): Resource<PaperOffer[]> {
  return createResource(account, {
    cacheKey: 'paperOffers',
    schema: z.array(PaperOffer),
    topics: ['paperOffers', 'papers'],
    load: () => allPages((cursor) => account.api.call(papersApi.offers, { query: { cursor } })),
  });
}

/** A paper's payment, or its likely ones. Close it when it leaves the screen. */
export function openPayments(account: Account, id: string): Resource<Payments> {
  return createResource(account, {
    cacheKey: `payments/${id}`,
    schema: Payments,
    topics: ['banks', 'papers'],
    load: () => account.api.call(banksApi.payments, { params: { id }, query: {} }),
  });
}

export async function searchPayments({ api }: Account, id: string, q: string): Promise<Payment[]> {
  return (await api.call(banksApi.payments, { params: { id }, query: { q } })).candidates;
}

/** The ids of the files that have these words, which only the server knows. */
export async function filesSaying({ api }: Account, q: string): Promise<Set<string>> {
  const { items } = await api.call(searchApi.list, { query: { q, limit: MOST_TEXT_MATCHES } });
  return new Set(items.map(({ file }) => file.id));
}
