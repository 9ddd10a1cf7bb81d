import { createConnectorAccounts } from '@docvault/core/connectors';
import { createPapers } from '@docvault/core/papers';
import { Failure, type Paper } from '@docvault/protocol';
import { useMemo } from 'react';

import { useFeature } from '../account/useAccount';
import { useResource, type ResourceView } from '../common/useResource';

export interface Service {
  slug: string;
  name: string;
}

/** The services that the user has connected, now or in the past, once each. */
export function useServices(): Service[] {
  const { value: accounts } = useResource(useFeature(createConnectorAccounts));
  return useMemo(
    () => [...new Map(accounts?.map(({ slug, name }) => [slug, { slug, name }])).values()],
    [accounts]
  );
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
