import {
  createPaperFinder,
  createPapers,
  dateOf,
  filesSaying,
  type Facet,
  type PaperFilter,
  type PaperFinder,
} from '@docvault/core/papers';
import type { Paper } from '@docvault/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';

import { useServices } from './usePapers';
import { useAccount } from '../account/useAccount';
import { useAnswer } from '../common/useAnswer';
import { useResource, type ResourceView } from '../common/useResource';

import { formatDate } from '~/utils/format';
import { typeOptions } from '~/utils/paperLooks';

const NO_FILTER = { type: undefined, year: undefined, issuer: undefined, slug: undefined };

export interface PaperList extends ResourceView<Paper[]> {
  all: Paper[] | undefined;
  hasAny: boolean;
  isNarrowed: boolean;
  /** No paper's details have the words, so these are the papers whose text has them. */
  isFromText: boolean;
  text: string;
  setText(text: string): void;
  filter: PaperFilter;
  narrow(filter: PaperFilter): void;
  showAll(): void;
  valuesOf(facet: Facet): string[];
}

export function useFinder(papers: Paper[] | undefined): PaperFinder | undefined {
  const services = useServices();
  return useMemo(() => {
    const labels = new Map<string | null, string>([
      ...typeOptions().map(({ value, label }) => [value, label] as const),
      ...services.map(({ slug, name }) => [slug, name] as const),
    ]);
    const months = Array.from({ length: 12 }, (_, index) =>
      formatDate(`2000-${String(index + 1).padStart(2, '0')}`, 'LLLL')
    );
    const labelsOf = (paper: Paper): (string | undefined)[] => [
      labels.get(paper.type),
      labels.get(paper.slug),
      months[Number(dateOf(paper).slice(5, 7)) - 1],
    ];
    return papers && createPaperFinder(papers, labelsOf);
  }, [papers, services]);
}

export function usePaperList(): PaperList {
  const account = useAccount();
  const papers = useResource(account.feature(createPapers));
  const finder = useFinder(papers.value);
  // In the address, so that a connector's screen can lead to its own papers.
  const { type, year, issuer, slug } = useLocalSearchParams<PaperFilter>();
  const filter = useMemo(() => ({ type, year, issuer, slug }), [type, year, issuer, slug]);
  const [typed, setText] = useState('');
  const text = useDeferredValue(typed.trim());

  const found = useMemo(() => finder?.find({ ...filter, text }), [finder, filter, text]);
  const { value: saying } = useAnswer(text && found?.length === 0 ? text : undefined, (words) =>
    filesSaying(account, words)
  );
  const value = useMemo(
    () => (saying ? finder?.find(filter).filter(({ fileId }) => saying.has(fileId)) : found),
    [found, saying]
  );
  return {
    ...papers,
    value,
    all: papers.value,
    hasAny: Boolean(papers.value?.length),
    isNarrowed: Boolean(text || type || year || issuer || slug),
    isFromText: saying !== undefined,
    text: typed,
    setText,
    filter,
    narrow: (change) => router.setParams(change),
    showAll() {
      setText('');
      router.setParams(NO_FILTER);
    },
    valuesOf: (facet) => finder?.valuesOf(facet, { ...filter, text: saying ? '' : text }) ?? [],
  };
}
