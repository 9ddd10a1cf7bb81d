import { CalendarDate, Cents, Currency, limits } from '@docvault/protocol';

import { fileMail } from './fileMail';
import { keep, type Description } from './keep';
import { readFully } from './readFully';
import { remember, wasSeen, type Source } from './source';
import type { Context } from '../../../platform/context';
import { formatOf } from '../../../reading/basics/format';
import { NO_FIELDS } from '../../../reading/basics/reading';
import { RunFailure, type FoundDocument } from '../kit/connector';

/** Turns what one run downloads into files and papers. A failure that is returned ends no run. */
export interface Filing {
  seen(reference: string): Promise<boolean>;
  file(document: FoundDocument, bytes: Uint8Array): Promise<RunFailure | undefined>;
  refuseAsTooLarge(document: FoundDocument): Promise<RunFailure | undefined>;
}

/** The service's own word comes before what the PDF seems to say. */
async function describe(
  context: Context,
  { name, facts = {}, site, unsorted }: FoundDocument,
  pdf: Uint8Array
): Promise<Description | undefined> {
  const given = {
    type: facts.type,
    issuer: facts.issuer?.trim() || undefined,
    amountCents: Cents.safeParse(facts.amountCents).data,
    currency: Currency.safeParse(facts.currency).data,
    issuedOn: CalendarDate.safeParse(facts.issuedOn).data,
  };
  const isWhole = !Object.values(given).includes(undefined);
  const reading = isWhole ? undefined : await readFully(context, pdf, { fileName: name });
  if (unsorted && reading?.kind === 'boilerplate') return undefined;
  const read = reading?.fields ?? NO_FIELDS;
  const fields = {
    type: given.type ?? read.type,
    issuer: given.issuer ?? read.issuer ?? site ?? null,
    amountCents: given.amountCents ?? read.amountCents,
    currency: given.currency ?? read.currency,
    issuedOn: given.issuedOn ?? read.issuedOn,
    expiresOn: read.expiresOn,
  };
  return { fields, reading };
}

export function createFiling(context: Context, source: Source): Filing {
  async function refuseAsTooLarge(document: FoundDocument): Promise<RunFailure | undefined> {
    await remember(context, source, [document.reference]);
    return new RunFailure('documentTooLarge');
  }

  async function file(document: FoundDocument, bytes: Uint8Array): Promise<RunFailure | undefined> {
    const { reference, name, isMail, unsorted } = document;
    if (isMail) return fileMail(context, source, reference, bytes);
    const format = await formatOf(bytes);
    if (format?.kind !== 'pdf') return unsorted ? undefined : new RunFailure('incomplete');
    if (bytes.length > limits.fetchedDocumentBytes) return refuseAsTooLarge(document);
    await keep(context, source, {
      reference,
      name,
      bytes,
      format,
      describe: () => describe(context, document, bytes),
    });
    return undefined;
  }

  return { seen: (reference) => wasSeen(context, source, reference), file, refuseAsTooLarge };
}
