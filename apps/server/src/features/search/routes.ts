import { searchApi } from '@docvault/protocol';

import { Indexes } from './indexes';
import { searchNotes } from './notes';
import { searchFiles } from './search';
import type { Feature } from '../../platform/feature';

export const search: Feature = ({ context, route }) => {
  const indexes = new Indexes(context);
  route(searchApi.list, ({ userId, query }) => searchFiles(context, indexes, userId, query));
  route(searchApi.notes, async ({ userId, query, holds }) => {
    await holds.take('lists');
    return { items: await searchNotes(context, userId, query.q) };
  });
};
