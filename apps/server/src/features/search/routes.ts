import { searchApi } from '@docvault/protocol';

import { Indexes } from './indexes';
import { searchFiles } from './search';
import type { Feature } from '../../platform/feature';

export const search: Feature = ({ context, route }) => {
  const indexes = new Indexes(context);
  route(searchApi.list, ({ userId, query }) => searchFiles(context, indexes, userId, query));
};
