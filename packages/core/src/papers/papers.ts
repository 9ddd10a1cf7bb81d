import {
  allPages,
  DAY,
  Paper,
  papersApi,
  type PaperFields,
  type PaperType,
} from '@docvault/protocol';
import { z } from 'zod';

import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

const NEW_FOR = 7 * DAY;
const EXPIRES_SOON_DAYS = 60;

export interface Papers extends Resource<Paper[]> {
  update(id: string, fields: PaperFields): Promise<void>;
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

/** The invoices that arrived in the last 7 days, whatever their own dates, latest first. */
export function newInvoices(papers: Paper[], now: number): Paper[] {
  return selectPapers(papers, { type: 'invoice' }).filter(
    ({ createdAt }) => now - Date.parse(createdAt) <= NEW_FOR
  );
}

export interface PaperFilter {
  type?: PaperType;
  slug?: string;
}

const dateOf = ({ issuedOn, createdAt }: Paper): string => issuedOn ?? createdAt;

/** The papers that pass a filter, latest first. */
export function selectPapers(papers: Paper[], { type, slug }: PaperFilter): Paper[] {
  return papers
    .filter((paper) => (!type || paper.type === type) && (!slug || paper.slug === slug))
    .sort((a, b) => Number(dateOf(a) < dateOf(b)) - Number(dateOf(a) > dateOf(b)));
}

export type Expiry = 'expired' | 'soon';

/** `today` is the device's calendar date. A paper is still good on its last day. */
export function expiryOf(
  { expiresOn }: Pick<Paper, 'expiresOn'>,
  today: string
): Expiry | undefined {
  if (!expiresOn) return undefined;
  const daysLeft = (Date.parse(expiresOn) - Date.parse(today)) / DAY;
  if (daysLeft < 0) return 'expired';
  return daysLeft <= EXPIRES_SOON_DAYS ? 'soon' : undefined;
}
