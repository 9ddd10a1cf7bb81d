import {
  CalendarDate,
  Cents,
  Currency,
  Failure,
  hasCode,
  limits,
  type File,
} from '@docvault/protocol';
import { createHash } from 'node:crypto';

import type { Claim } from './activeRuns';
import { whileClaimed } from './claims';
import { RunFailure, type Definition, type FoundDocument } from './kit/connector';
import { announce } from '../../platform/announce';
import type { Context } from '../../platform/context';
import { readDocument } from '../../reading/readDocument';
import { ensureFolder } from '../drive/folders';
import { tidyName } from '../drive/names';
import { hasContent, storeFile } from '../drive/storeFile';
import { insertPaper, type PaperToInsert } from '../papers/insertPaper';

const TOP_FOLDER = 'Fetched documents';

type PaperFields = Omit<PaperToInsert, 'ownerId' | 'fileId'>;

/** Turns what one run downloads into files and papers. A failure that is returned ends no run. */
export interface Filing {
  seen(reference: string): Promise<boolean>;
  file(document: FoundDocument, bytes: Uint8Array): Promise<RunFailure | undefined>;
  refuseAsTooLarge(document: FoundDocument): Promise<RunFailure | undefined>;
}

// Some generators put a byte order mark or a blank line first, and every reader accepts that.
const isPdf = (bytes: Uint8Array): boolean =>
  /^\s*%PDF-/.test(Buffer.from(bytes.subarray(0, 64)).toString());

function toPdfName(given: string): string {
  // Direction marks could make a name look like another, and U+FFFD stands for broken text.
  const legible = given.replace(/[\p{Cc}\p{Bidi_Control}\uFFFD]/gu, '');
  return `${legible.replace(/^[\s./]+|\.pdf\s*$/gi, '') || 'Document'}.pdf`;
}

/** The service's own word comes before what the PDF seems to say. Undefined for what nobody files. */
async function describe(
  context: Context,
  { name, facts = {}, unsorted }: FoundDocument,
  pdf: Uint8Array
): Promise<PaperFields | undefined> {
  const given = {
    type: facts.type,
    issuer: facts.issuer?.trim() || undefined,
    amountCents: Cents.safeParse(facts.amountCents).data,
    currency: Currency.safeParse(facts.currency).data,
    issuedOn: CalendarDate.safeParse(facts.issuedOn).data,
  };
  if (given.type && !Object.values(given).includes(undefined))
    return { ...given, type: given.type };
  const { kind, fields: read } = await readDocument(context, pdf, { hints: { fileName: name } });
  if (unsorted && kind === 'boilerplate') return undefined;
  return {
    type: given.type ?? read.type,
    issuer: given.issuer ?? read.issuer,
    amountCents: given.amountCents ?? read.amountCents,
    currency: given.currency ?? read.currency,
    issuedOn: given.issuedOn ?? read.issuedOn,
  };
}

/** Another run or an upload may have stored the same bytes since they were looked for. */
async function refuseTwin({ db }: Context, file: File): Promise<void> {
  const twin = await db
    .selectFrom('files')
    .select('id')
    .where('ownerId', '=', file.ownerId)
    .where(
      'contentHash',
      '=',
      db.selectFrom('files').select('contentHash').where('id', '=', file.id)
    )
    .where('id', '!=', file.id)
    .executeTakeFirst();
  if (twin) throw new Failure('twin');
}

export function createFiling(context: Context, claim: Claim, service: Definition): Filing {
  const { ownerId, accountId } = claim;

  // Per owner and service, not per account, so that connecting again doubles nothing.
  const idOf = async ({ db, keys }: Context, reference: string): Promise<string> =>
    (await keys.of(db, ownerId)).hash(`fetched:${service.slug}`, reference);

  async function seen(reference: string): Promise<boolean> {
    const known = await context.db
      .selectFrom('fetchedReferences')
      .select('id')
      .where('id', '=', await idOf(context, reference))
      .executeTakeFirst();
    return known !== undefined;
  }

  function remember(within: Context, references: string[]): Promise<void> {
    return whileClaimed(within, claim, async (transaction) => {
      for (const reference of references)
        await transaction.db
          .insertInto('fetchedReferences')
          .values({ id: await idOf(transaction, reference), connectorAccountId: accountId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
    });
  }

  async function store(
    name: string,
    bytes: Uint8Array,
    paper: PaperFields,
    references: string[]
  ): Promise<void> {
    const top = await ensureFolder(context, ownerId, null, TOP_FOLDER);
    const folder = await ensureFolder(context, ownerId, top.id, tidyName(service.name));
    await storeFile(
      context,
      {
        ownerId,
        folderId: folder.id,
        name: toPdfName(name),
        mime: 'application/pdf',
        bytes,
        source: 'connector',
        connectorAccountId: accountId,
      },
      async (transaction, file) => {
        await remember(transaction, references);
        await refuseTwin(transaction, file);
        await insertPaper(transaction, { ...paper, ownerId, fileId: file.id, slug: service.slug });
        await transaction.db
          .updateTable('connectorAccounts')
          .set((row) => ({ docCount: row('docCount', '+', 1) }))
          .where('id', '=', accountId)
          .execute();
      }
    );
    announce(context, ownerId, 'papers', 'connectors');
  }

  async function refuseAsTooLarge(document: FoundDocument): Promise<RunFailure | undefined> {
    await remember(context, [document.reference]);
    return new RunFailure('documentTooLarge');
  }

  async function file(document: FoundDocument, bytes: Uint8Array): Promise<RunFailure | undefined> {
    if (!isPdf(bytes)) return document.unsorted ? undefined : new RunFailure('incomplete');
    if (bytes.length > limits.fetchedDocumentBytes) return refuseAsTooLarge(document);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    // With its content remembered too, a deleted document stays deleted under any new reference.
    const content = `sha256:${sha256}`;
    const references = [document.reference, content];
    const known = (await seen(content)) || (await hasContent(context, ownerId, sha256));
    const paper = known ? undefined : await describe(context, document, bytes);
    try {
      await (paper
        ? store(document.name, bytes, paper, references)
        : remember(context, references));
    } catch (error) {
      if (!hasCode(error, 'twin')) throw error;
      await remember(context, references);
    }
    return undefined;
  }

  return { seen, file, refuseAsTooLarge };
}
