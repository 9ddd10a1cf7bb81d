import { z } from 'zod';

import { File } from './drive';
import type { Endpoints } from './endpoint';
import { limits } from './limits';
import { ItemName } from './names';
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
  sha256: z.string().default(''),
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
  /** The payment that it is linked to, and the day of that payment. */
  transactionId: Id.nullable().default(null),
  paidOn: CalendarDate.nullable().default(null),
  createdAt: Timestamp,
});
export type Paper = z.infer<typeof Paper>;

/** A file that reads as a paper, and is not one yet. */
export const PaperOffer = Paper.pick({
  fileId: true,
  fileName: true,
  mime: true,
  sha256: true,
  type: true,
  issuer: true,
  amountCents: true,
  currency: true,
  issuedOn: true,
  expiresOn: true,
});
export type PaperOffer = z.infer<typeof PaperOffer>;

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

/** A `transactionId`, even a null one, is never changed by matching. */
export const PaperEdit = PaperFields.extend({ transactionId: Id.nullish() });
export type PaperEdit = z.infer<typeof PaperEdit>;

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
    summary: 'Edits a paper’s fields, or links it to a payment',
    params: ById,
    body: PaperEdit,
    reply: Paper,
    repeatable: true,
  },
  offers: {
    method: 'GET',
    path: '/papers/offers',
    summary: 'The files that read as papers and were neither filed nor dismissed',
    query: PageQuery,
    reply: pageOf(PaperOffer),
  },
  combine: {
    method: 'POST',
    path: '/papers/pdf',
    summary: 'Makes one PDF file of pictures, a page for each, and trashes them',
    body: z.object({
      id: Id.optional(),
      name: ItemName,
      fileIds: z.array(Id).min(1).max(limits.picturesInPaper),
    }),
    reply: File,
    status: 201,
  },
} satisfies Endpoints;
