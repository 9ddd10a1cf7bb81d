import { DEFAULT_CURRENCY, type PaperType } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import type { Context } from '../../platform/context';
import type { SealingKey } from '../../platform/keys/sealingKey';
import type { InvoiceFields } from '../../reading/basics/reading';

export interface PaperToInsert extends Partial<InvoiceFields> {
  id?: string;
  ownerId: string;
  fileId: string;
  type: PaperType;
  expiresOn?: string | null;
  /** The service that it was fetched from. */
  slug?: string;
}

export function sealIssuer(key: SealingKey, id: string, issuer?: string | null): Buffer | null {
  return issuer ? key.seal('papers.issuer', id, issuer) : null;
}

/** Only writes the row: after the commit, call `matchInvoices` and tell the owner's devices. */
export async function insertPaper(
  { db, keys, clock }: Context,
  { id = randomUUID(), ownerId, fileId, type, ...fields }: PaperToInsert
): Promise<string> {
  await db
    .insertInto('papers')
    .values({
      id,
      ownerId,
      fileId,
      type,
      issuer: sealIssuer(await keys.of(db, ownerId), id, fields.issuer),
      amountCents: fields.amountCents ?? null,
      currency: fields.currency ?? DEFAULT_CURRENCY,
      issuedOn: fields.issuedOn ?? null,
      expiresOn: fields.expiresOn ?? null,
      slug: fields.slug ?? null,
      createdAt: clock.now(),
    })
    .execute();
  return id;
}
