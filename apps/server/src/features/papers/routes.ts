import { papersApi } from '@docvault/protocol';

import { announceIfPaper } from './announce';
import { createPaper, getPaper, listPapers, updatePaper } from './papers';
import type { Feature } from '../../platform/feature';
import { fileChanged } from '../drive/hooks';

export const papers: Feature = ({ context, route }) => {
  route(papersApi.list, ({ userId, query }) => listPapers(context, userId, query));
  route(papersApi.get, ({ userId, params }) => getPaper(context, userId, params.id));
  route(papersApi.create, ({ userId, body }) => createPaper(context, userId, body));
  route(papersApi.update, ({ userId, params, body }) =>
    updatePaper(context, userId, params.id, body)
  );

  context.hooks.on(fileChanged, announceIfPaper);
};
