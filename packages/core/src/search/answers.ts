import {
  banksApi,
  limits,
  searchApi,
  startOf,
  type FoundNote,
  type Payment,
  type SearchResult,
} from '@docvault/protocol';

import { startsWords } from './words';
import { savedPayments } from '../banks';
import { textOf } from '../notes/replica';
import { Shelf } from '../notes/shelf';
import type { Account } from '../session/account';

/** What takes a moment to find, unlike names. */
export interface Answer {
  files: SearchResult[];
  hasMoreFiles: boolean;
  notes: FoundNote[];
  payments: Payment[];
  /** Why the server did not answer. The rest then comes from what this device has saved. */
  error?: unknown;
}

async function askForFiles(
  { api }: Account,
  q: string,
  wantsAll: boolean
): Promise<Pick<Answer, 'files' | 'hasMoreFiles'>> {
  const limit = wantsAll ? limits.pageItems : undefined;
  let files: SearchResult[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.call(searchApi.list, { query: { q, cursor, limit } });
    files = files.concat(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && wantsAll && files.length <= limits.selectionItems);
  return { files, hasMoreFiles: !wantsAll && cursor !== undefined };
}

async function askServer(account: Account, q: string, wantsAll: boolean): Promise<Answer> {
  const [files, notes, payments] = await Promise.all([
    askForFiles(account, q, wantsAll),
    account.api.call(searchApi.notes, { query: { q } }),
    account.api.call(banksApi.search, { query: { q } }),
  ]);
  return { ...files, notes: notes.items, payments: payments.items };
}

async function askDevice(account: Account, typed: string): Promise<Answer> {
  const matches = startsWords(typed);
  const shelf = new Shelf(account);
  const drafts = new Map((await shelf.drafts()).map(({ note }) => [note.id, note]));
  const notes: FoundNote[] = [];
  for (const id of new Set([...drafts.keys(), ...(await shelf.cachedIds())])) {
    const note = drafts.get(id) ?? (await shelf.cached(id));
    const snippet = note ? textOf(note.replica) : '';
    if (note && matches(`${note.title}\n${snippet}`))
      notes.push({ id, title: note.title, snippet });
  }
  const payments = (await savedPayments(account)).filter(({ label, amountCents }) =>
    matches(`${label} ${(amountCents / 100).toFixed(2)}`)
  );
  return { files: [], hasMoreFiles: false, notes, payments };
}

/** Looks inside files, notes and transactions. Without `wantsAll`, only for the first files. */
export function lookInside(account: Account, typed: string, wantsAll = false): Promise<Answer> {
  return askServer(account, startOf(typed, limits.searchCharacters), wantsAll).catch(
    async (error: unknown) => ({ ...(await askDevice(account, typed)), error })
  );
}
