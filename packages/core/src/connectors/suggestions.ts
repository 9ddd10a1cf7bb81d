import { connectorsApi, Suggestion } from '@docvault/protocol';
import { z } from 'zod';

import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

export interface Suggestions extends Resource<Suggestion[]> {
  dismiss(slug: string): Promise<void>;
}

/** Services whose mails say that a bill waits on their site, the most used first. */
export function createSuggestions(account: Account): Suggestions {
  const { call } = account.api;
  const resource = createResource(account, {
    cacheKey: 'connectors/suggestions',
    schema: z.array(Suggestion),
    topics: ['connectors'],
    load: async () => (await call(connectorsApi.suggestions, {})).items,
  });
  return {
    ...resource,
    async dismiss(slug) {
      await call(connectorsApi.dismissSuggestion, { params: { slug } });
      await resource.refresh();
    },
  };
}
