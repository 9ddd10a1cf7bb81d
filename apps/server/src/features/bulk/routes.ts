import { bulkApi } from '@docvault/protocol';

import { runInBulk } from './bulk';
import type { Feature } from '../../platform/feature';

export const bulk: Feature = ({ context, route }) => {
  route(bulkApi.run, async ({ userId, body, holds }) => {
    await holds.take('bulks');
    return runInBulk(context, userId, body);
  });
};
