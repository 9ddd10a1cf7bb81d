import { Failure, hasCode } from '@docvault/protocol';
import { createHash } from 'node:crypto';

import { addHolder, countDocuments, handOver } from './holders';
import { legible, meaningfulName } from './names';
import { remember, wasSeen, type Source } from './source';
import { announce } from '../../../platform/announce';
import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/schema';
import type { Format } from '../../../reading/basics/format';
import type { Fields, Reading } from '../../../reading/basics/reading';
import { ensureFolder } from '../../drive/folders';
import { hashContent } from '../../drive/held';
import { storeFile } from '../../drive/storeFile';
import { restoreItem } from '../../drive/trash';
import { insertPaper } from '../../papers/insertPaper';
import { keepReading } from '../../readings/store';

const TOP_FOLDER = 'Fetched documents';

export interface Description {
  fields: Fields;
  /** Kept, so that the content need not be read a second time. */
  reading?: Reading;
}

export interface Arrival {
  name: string;
  bytes: Uint8Array;
  format: Format;
  reference?: string;
  /** Asked only of a content that needs a paper. Undefined for what nobody files. */
  describe(): Promise<Description | undefined>;
}

type Twin = Pick<Row<'files'>, 'id' | 'source' | 'connectorAccountId' | 'trashedAt'> & {
  paperId: string | null;
};

/** The owner's files with this content: first those out of the trash, then those that are papers. */
async function twinsOf({ db, keys }: Context, ownerId: string, sha256: string): Promise<Twin[]> {
  return db
    .selectFrom('files')
    .leftJoin('papers', 'papers.fileId', 'files.id')
    .select(['files.id', 'source', 'connectorAccountId', 'trashedAt', 'papers.id as paperId'])
    .where('contentHash', '=', hashContent(await keys.of(db, ownerId), sha256))
    .orderBy((row) => row('trashedAt', 'is not', null))
    .orderBy((row) => row('papers.id', 'is', null))
    .limit(2)
    .execute();
}

async function addPaper(
  context: Context,
  source: Source,
  fileId: string,
  { fields, reading }: Description
): Promise<void> {
  const { ownerId, accountId, service } = source;
  await insertPaper(context, { ...fields, ownerId, fileId, slug: service.slug });
  if (reading) await keepReading(context, fileId, reading);
  await countDocuments(context, accountId, 1);
  announce(context, ownerId, 'papers', 'connectors');
}

/** False if another run or an upload has stored the same bytes since they were looked for. */
async function store(
  context: Context,
  source: Source,
  { name, bytes, format }: Arrival,
  description: Description,
  references: string[]
): Promise<boolean> {
  const { ownerId, accountId, service } = source;
  const top = await ensureFolder(context, ownerId, null, TOP_FOLDER);
  const folder = await ensureFolder(
    context,
    ownerId,
    top.id,
    legible(description.fields.issuer ?? service.name)
  );
  const file = {
    ownerId,
    folderId: folder.id,
    name: meaningfulName(description.fields, name, format.extension),
    originalName: legible(name),
    mime: format.mime,
    bytes,
    source: 'connector',
    connectorAccountId: accountId,
  } as const;
  try {
    await storeFile(context, file, async (edit, { id, sha256 }) => {
      await remember(edit, source, references);
      if ((await twinsOf(edit, ownerId, sha256)).length > 1) throw new Failure('twin');
      await addHolder(edit, id, accountId);
      await addPaper(edit, source, id, description);
    });
    return true;
  } catch (error) {
    if (hasCode(error, 'twin')) return false;
    throw error;
  }
}

async function adopt(
  context: Context,
  source: Source,
  twin: Twin,
  description?: Description
): Promise<void> {
  const { ownerId, accountId } = source;
  await addHolder(context, twin.id, accountId);
  if (twin.source === 'connector' && twin.connectorAccountId === null) {
    await restoreItem(context, ownerId, twin.id);
    await handOver(context, ownerId, [twin.id], accountId);
  }
  if (description && !twin.paperId) await addPaper(context, source, twin.id, description);
}

/** Makes a content a paper, once: in a new file, or in the one that the owner already has. */
export async function keep(context: Context, source: Source, arrival: Arrival): Promise<void> {
  const sha256 = createHash('sha256').update(arrival.bytes).digest('hex');
  // With its content remembered too, a deleted document stays deleted under any new reference.
  const content = `sha256:${sha256}`;
  const references = arrival.reference ? [arrival.reference, content] : [content];
  const [known] = await twinsOf(context, source.ownerId, sha256);
  const needsPaper = known ? !known.paperId : !(await wasSeen(context, source, content));
  const description = needsPaper ? await arrival.describe() : undefined;
  if (description && !known && (await store(context, source, arrival, description, references)))
    return;
  await source.write(context, async (transaction) => {
    await remember(transaction, source, references);
    const [twin] = await twinsOf(transaction, source.ownerId, sha256);
    if (twin) await adopt(transaction, source, twin, description);
  });
}
