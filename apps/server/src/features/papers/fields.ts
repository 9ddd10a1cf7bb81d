import { PaperFields, type Paper } from '@docvault/protocol';

import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';

type FieldName = keyof PaperFields;
type SealedName = 'title' | 'issuer';

export const FIELD_NAMES = PaperFields.keyof().options;

export function sealFields(
  key: SealingKey,
  id: string,
  { title, issuer, ...plain }: PaperFields
): Partial<Pick<Row<'papers'>, FieldName>> {
  const seal = (name: SealedName, text?: string | null): Buffer | null | undefined =>
    text ? key.seal(`papers.${name}`, id, text) : text === undefined ? undefined : null;
  return { ...plain, title: seal('title', title), issuer: seal('issuer', issuer) };
}

export function openFields(
  key: SealingKey,
  { id, title, issuer }: Pick<Row<'papers'>, 'id' | SealedName>
): Pick<Paper, SealedName> {
  return {
    title: title && key.openText('papers.title', id, title),
    issuer: issuer && key.openText('papers.issuer', id, issuer),
  };
}

export const isSettled = (settled: string, name: string): boolean =>
  settled.split(' ').includes(name);

/** `settled`, with the fields that a person or a service has just given. */
export function settle(settled: string, given: PaperFields): string {
  return FIELD_NAMES.filter((name) => given[name] !== undefined || isSettled(settled, name)).join(
    ' '
  );
}

/** Of what a reader or a service offers, the fields that have a value. */
export function knownFields(offered: { [Name in FieldName]?: Paper[Name] | null }): PaperFields {
  const known = FIELD_NAMES.filter((name) => (offered[name] ?? null) !== null);
  return Object.fromEntries(known.map((name) => [name, offered[name]]));
}
