import type { Nullable, SelectQueryBuilder } from 'kysely';

import type { Searchable } from './wordIndex';
import type { Database, Row, Tables } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import { openFileDetails } from '../drive/present';
import { FIELD_NAMES, openFields } from '../papers/fields';
import { openText } from '../readings/store';

export type SearchableRow = Row<'files'> &
  Nullable<Pick<Row<'papers'>, (typeof FIELD_NAMES)[number]> & { paperId: string; text: Buffer }>;

/** Files, each with its text and its paper. */
export function searchables(db: Database): SelectQueryBuilder<Tables, 'files', SearchableRow> {
  return db
    .selectFrom('files')
    .leftJoin('readings', 'readings.contentId', 'files.contentId')
    .leftJoin('papers', 'papers.fileId', 'files.id')
    .selectAll('files')
    .select(['papers.id as paperId', 'text', ...FIELD_NAMES]) as ReturnType<typeof searchables>;
}

function paperLine(key: SealingKey, row: SearchableRow): string {
  const { paperId: id, type, amountCents, currency, issuedOn, expiresOn } = row;
  if (id === null) return '';
  const { title, issuer } = openFields(key, { ...row, id });
  const amount = amountCents !== null && `${(amountCents / 100).toFixed(2)} ${currency}`;
  return [title, issuer, type, amount, issuedOn, expiresOn].filter(Boolean).join(' · ');
}

export function openSearchable(key: SealingKey, row: SearchableRow): Searchable {
  const { name, originalName = '' } = openFileDetails(key, row);
  return {
    id: row.id,
    folderId: row.folderId,
    createdAt: row.createdAt,
    name: `${name} ${originalName}`,
    paper: paperLine(key, row),
    text: row.text ? openText(key, row.contentId, row.text) : '',
  };
}
