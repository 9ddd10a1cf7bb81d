import { createConnectorAccounts } from '@docvault/core/connectors';
import { createPapers, selectPapers, type PaperFilter } from '@docvault/core/papers';
import { Failure, type Paper, type PaperType } from '@docvault/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useFeature } from '../account/useAccount';
import { useResource, type ResourceView } from '../common/useResource';

import { expiryToday } from '~/utils/paperLooks';

export interface Service {
  slug: string;
  name: string;
}

/** The services that the user has connected, now or in the past, once each. */
export function useServices(): Service[] {
  const { value: accounts = [] } = useResource(useFeature(createConnectorAccounts));
  return [...new Map(accounts.map(({ slug, name }) => [slug, { slug, name }])).values()];
}

interface PaperList extends ResourceView<Paper[]> {
  filter: PaperFilter;
  setFilter(filter: PaperFilter): void;
}

export function usePaperList(): PaperList {
  const papers = useResource(useFeature(createPapers));
  // In the address, so that a connector's screen can lead to its own papers.
  const { type, slug } = useLocalSearchParams<{ type?: PaperType; slug?: string }>();
  const filter = useMemo(() => ({ type, slug }), [type, slug]);
  const value = useMemo(() => {
    const isUrgent = (paper: Paper): number =>
      Number(Boolean(paper.expiresOn) && expiryToday(paper) === 'soon');
    return (
      papers.value && selectPapers(papers.value, filter).sort((a, b) => isUrgent(b) - isUrgent(a))
    );
  }, [papers.value, filter]);
  return {
    ...papers,
    value,
    filter,
    setFilter: ({ type, slug }) => router.setParams({ type, slug }),
  };
}

export function usePaper(id: string): ResourceView<Paper> {
  const { value: papers, error, refresh } = useResource(useFeature(createPapers));
  const value = papers?.find((paper) => paper.id === id);
  return {
    value,
    refresh,
    error: error ?? (papers && !value ? new Failure('notFound') : undefined),
  };
}
