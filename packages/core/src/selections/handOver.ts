import {
  archivesApi,
  DAY,
  Failure,
  filesApi,
  limits,
  sharesApi,
  tidyName,
  type Language,
  type Selection,
  type Share,
} from '@docvault/protocol';

import type { Chosen } from './bulk';
import { createIntents } from '../api/intents';
import type { Account } from '../session/account';

/** A link that is made for an errand should not outlive it by years. */
export const LINK_DAYS = 30;

/** What is handed over, at a short-lived address. */
export interface Parcel {
  name: string;
  url: string;
}

function selectionOf(items: Chosen[]): Selection {
  if (items.length > limits.selectionItems) throw new Failure('tooManySelected');
  const idsOf = (wanted: Chosen['type']): string[] =>
    items.flatMap(({ type, id }) => (type === wanted ? id : []));
  return { fileIds: idsOf('file'), folderIds: idsOf('folder') };
}

export const loneFile = ([first, second]: Chosen[]): Chosen | undefined =>
  first?.type === 'file' && !second ? first : undefined;

/** One file goes as it is, and anything else as a ZIP. */
export async function parcelOf(
  { api }: Account,
  items: Chosen[],
  table: { withTable: boolean; language: Language }
): Promise<Parcel> {
  const file = loneFile(items);
  if (!file) return api.call(archivesApi.create, { body: { ...selectionOf(items), ...table } });
  const { url } = await api.call(filesApi.ticket, { params: { id: file.id } });
  return { name: file.name, url: `${url}?download=1` };
}

export async function linkTo(account: Account, items: Chosen[], title: string): Promise<Share> {
  const wanted = { ...selectionOf(items), name: tidyName(title) };
  const expiresAt = new Date(account.platform.clock.now() + LINK_DAYS * DAY).toISOString();
  return account.feature(createIntents)(['link', wanted], (id) =>
    account.api.call(sharesApi.linkSelection, { body: { ...wanted, id, expiresAt } })
  );
}
