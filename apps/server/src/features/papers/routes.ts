import { papersApi } from '@docvault/protocol';

import { combinePictures } from './combine';
import { fillPapers, followFile } from './followFiles';
import { getPaper, listPapers } from './lists';
import { listOffers } from './offers';
import { createPaper, updatePaper } from './papers';
import type { Feature } from '../../platform/feature';
import { fileChanged } from '../drive/hooks';
import { contentRead } from '../readings/store';

export const papers: Feature = ({ context, route }) => {
  route(papersApi.list, ({ userId, query }) => listPapers(context, userId, query));
  route(papersApi.get, ({ userId, params }) => getPaper(context, userId, params.id));
  route(papersApi.create, async ({ userId, body, holds }) => {
    await holds.take('readings');
    return createPaper(context, userId, body);
  });
  route(papersApi.update, ({ userId, params, body }) =>
    updatePaper(context, userId, params.id, body)
  );
  route(papersApi.offers, ({ userId, query }) => listOffers(context, userId, query));
  route(papersApi.combine, async ({ userId, body, holds }) => {
    await holds.take('readings');
    return combinePictures(context, userId, body);
  });

  context.hooks.on(fileChanged, followFile);
  context.hooks.on(contentRead, fillPapers);
};
