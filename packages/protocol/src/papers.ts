import { z } from 'zod';

import type { Endpoints } from './endpoint';
import { limits } from './limits';
import { ById, CalendarDate, Id, pageOf, PageQuery, Timestamp } from './primitives';

export const PaperType = z.enum(['identity', 'invoice', 'tax', 'payslip', 'insurance', 'other']);
export type PaperType = z.infer<typeof PaperType>;

const LARGEST_CENTS = 10 ** 14;
export const DEFAULT_CURRENCY = 'EUR';

/** Hundredths of the currency's unit, whatever the currency. */
export const Cents = z.int().min(-LARGEST_CENTS).max(LARGEST_CENTS);
export const Currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Expected a three-letter currency code');
export const Issuer = z
  .string()
  .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
  .max(limits.nameCharacters);
export const PaperTitle = Issuer;

export const ReadingProblem = z.enum(['needsPassword', 'damaged', 'tooLarge']);

export const Paper = z.object({
  id: Id,
  ownerId: Id,
  fileId: Id,
  fileName: z.string(),
  mime: z.string(),
  type: PaperType,
  /** The user's own name for it. */
  title: z.string().nullable().default(null),
  issuer: z.string().nullable(),
  /** The total with tax. Negative for a credit note. */
  amountCents: z.number().nullable(),
  currency: z.string(),
  issuedOn: CalendarDate.nullable(),
  expiresOn: CalendarDate.nullable(),
  /** The service that it was fetched from. */
  slug: z.string().nullable(),
  /** True while its fields are still being read. */
  reading: z.boolean().default(false),
  /** Why nothing could be read in its file. */
  problem: ReadingProblem.nullable().default(null),
  createdAt: Timestamp,
});
export type Paper = z.infer<typeof Paper>;

/** What a person may set. `null` empties a field. */
export const PaperFields = z
  .object({
    type: PaperType,
    title: PaperTitle.nullable(),
    issuer: Issuer.nullable(),
    amountCents: Cents.nullable(),
    currency: Currency,
    issuedOn: CalendarDate.nullable(),
    expiresOn: CalendarDate.nullable(),
  })
  .partial();
export type PaperFields = z.infer<typeof PaperFields>;

export const NewPaper = PaperFields.extend({ id: Id.optional(), fileId: Id });
export type NewPaper = z.infer<typeof NewPaper>;

export const PaperQuery = PageQuery.extend({
  type: PaperType.optional(),
  slug: z
    .string()
    .regex(/^[\w.-]{1,100}$/)
    .optional(),
});
export type PaperQuery = z.infer<typeof PaperQuery>;

export const papersApi = {
  list: {
    method: 'GET',
    path: '/papers',
    summary: 'Papers, latest arrival first',
    query: PaperQuery,
    reply: pageOf(Paper),
  },
  get: { method: 'GET', path: '/papers/:id', summary: 'One paper', params: ById, reply: Paper },
  create: {
    method: 'POST',
    path: '/papers',
    summary: 'Files a file as a paper, and reads the fields that are left out',
    body: NewPaper,
    reply: Paper,
    status: 201,
    repeatable: true,
  },
  update: {
    method: 'PATCH',
    path: '/papers/:id',
    summary: 'Edits a paper’s fields',
    params: ById,
    body: PaperFields,
    reply: Paper,
    repeatable: true,
  },
} satisfies Endpoints;
