import type { FoundNote, Paper, Payment } from '@docvault/protocol';

import type { Answer } from './answers';
import { startsWords, wordsOf } from './words';
import { entryOf, type DriveEntry, type DriveTree } from '../drive';
import type { ListedNote } from '../notes';
import type { PaperFinder } from '../papers';

/** The lists that a device holds in memory. */
export interface Held {
  tree: DriveTree;
  papers: PaperFinder | undefined;
  notes: ListedNote[];
}

export interface Results {
  /** A file that is a paper is here, and not among the files. */
  papers: DriveEntry[];
  files: DriveEntry[];
  notes: FoundNote[];
  payments: Payment[];
  /** Both by a file's id. */
  paperOf: Map<string, Paper>;
  snippetOf: Map<string, string>;
}

function once<Item extends { id: string }>(items: Item[]): Item[] {
  const seen = new Set<string>();
  return items.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** What the device finds at once comes first, so that no row moves when the `answer` arrives. */
export function resultsOf(typed: string, { tree, papers, notes }: Held, answer?: Answer): Results {
  const paperOf = new Map(papers?.find({}).map((paper) => [paper.fileId, paper]));
  // To the finder, signs alone are no filter.
  const byDetails = wordsOf(typed).length > 0 ? papers?.find({ text: typed }) : [];
  const documents = once([
    ...(byDetails?.flatMap(({ fileId }) => tree.get(fileId) ?? []) ?? []),
    ...tree.search(typed),
    ...(answer?.files ?? []).flatMap(({ file }) =>
      tree.trashedIds.has(file.id) ? [] : (tree.get(file.id) ?? entryOf({ ...file, type: 'file' }))
    ),
  ]);
  const matches = startsWords(typed);
  const byFirstWords = notes
    .filter(({ title, preview }) => matches(`${title}\n${preview}`))
    .map(({ id, title, preview }) => ({ id, title, snippet: preview }));
  return {
    papers: documents.filter(({ id }) => paperOf.has(id)),
    files: documents.filter(({ id }) => !paperOf.has(id)),
    notes: once([...byFirstWords, ...(answer?.notes ?? [])]),
    payments: answer?.payments ?? [],
    paperOf,
    snippetOf: new Map(answer?.files.map(({ file, snippet }) => [file.id, snippet])),
  };
}
