import type { Paper } from '@docvault/protocol';

import { dateOf, latestFirst } from './dates';
import { fold } from '../basics/text';

export type Facet = 'type' | 'year' | 'issuer' | 'slug';
export type PaperFilter = Partial<Record<Facet, string>>;

export interface PaperSearch extends PaperFilter {
  /** Each of its words must start a word of the paper's details. */
  text?: string;
}

export interface PaperFinder {
  /** Latest first. */
  find(search: PaperSearch): Paper[];
  /** The values that a facet has among what the rest of the search finds, commonest first. */
  valuesOf(facet: Facet, search: PaperSearch): string[];
}

const FACETS: Record<Facet, (paper: Paper) => string | null> = {
  type: ({ type }) => type,
  year: (paper) => dateOf(paper).slice(0, 4),
  issuer: ({ issuer }) => issuer,
  slug: ({ slug }) => slug,
};

/** With a space before each word. An amount is one word, whichever its decimal mark. */
const spaced = (text: string): string =>
  ` ${fold(text)}`.replace(/(\d)[.,](?=\d)|[^\p{L}\p{N}]+/gu, (_all, digit?: string) =>
    digit ? `${digit}.` : ' '
  );

function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key)!;
}

/** `labelsOf` gives what else a screen shows of a paper, such as its type and month in words. */
export function createPaperFinder(
  papers: Paper[],
  labelsOf: (paper: Paper) => (string | undefined)[] = () => []
): PaperFinder {
  const sorted = [...papers].sort(latestFirst);
  const keyOf = remembered(fold);
  const wordsOf = remembered((paper: Paper) => {
    const { title, issuer, fileName, amountCents } = paper;
    const amount = amountCents === null ? '' : (amountCents / 100).toFixed(2);
    const day = dateOf(paper).slice(0, 10);
    return spaced([title, issuer, fileName, amount, day, ...labelsOf(paper)].join(' '));
  });

  const find: PaperFinder['find'] = ({ text = '', ...filter }) => {
    let found = sorted;
    for (const [facet, wanted] of Object.entries(filter) as [Facet, string?][])
      if (wanted)
        found = found.filter((paper) => keyOf(FACETS[facet](paper) ?? '') === keyOf(wanted));
    for (const start of spaced(text).match(/ \S+/g) ?? [])
      found = found.filter((paper) => wordsOf(paper).includes(start));
    return found;
  };

  return {
    find,
    valuesOf(facet, search) {
      const counts = new Map<string, { value: string; count: number }>();
      for (const value of find({ ...search, [facet]: undefined }).map(FACETS[facet])) {
        if (!value) continue;
        const counted = counts.get(keyOf(value)) ?? { value, count: 0 };
        counts.set(keyOf(value), { ...counted, count: counted.count + 1 });
      }
      return [...counts.values()].sort((a, b) => b.count - a.count).map(({ value }) => value);
    },
  };
}
