import { HOUR, uploadsApi } from '@docvault/protocol';
import type { RouteShorthandOptions } from 'fastify';

import { completeUpload } from './complete';
import { receiveChunk } from './receiveChunk';
import {
  cancelAllUploads,
  cancelUpload,
  discardIdleUploads,
  discardSignedOutUploads,
  listUploads,
} from './reservations';
import { RunningHashes } from './runningHash';
import { knownSourceRefs } from './sourceRefs';
import { getUpload, startUpload } from './uploads';
import { receiveWholeFile } from './wholeFile';
import type { Feature } from '../../platform/feature';
import { sessionsEnded } from '../auth/sessions';

const BYTES = 'application/octet-stream';

// A chunk is streamed by its handler, unparsed, even if a client labels it with its file's type.
const asBytes: RouteShorthandOptions = {
  preParsing(request, _reply, body, done) {
    request.raw.headers['content-type'] = BYTES;
    done(null, body);
  },
};

export const uploads: Feature = ({ context, route, jobs, app }) => {
  const hashes = new RunningHashes();
  app.addContentTypeParser(BYTES, (_request, _body, done) => done(null));

  route(uploadsApi.start, async (call) => {
    const started = await startUpload(context, call, call.body);
    if ('skipped' in started) call.reply.code(200);
    return started;
  });
  route(uploadsApi.get, ({ userId, params }) => getUpload(context, userId, params.id));
  route(uploadsApi.list, ({ userId, query }) => listUploads(context, userId, query));
  route(uploadsApi.cancelAll, ({ userId }) => cancelAllUploads(context, userId));
  route(uploadsApi.cancel, ({ userId, params }) => cancelUpload(context, userId, params.id));
  route(
    uploadsApi.putChunk,
    ({ userId, params, request: { raw } }) =>
      // A client reads a refusal only after it has sent the rest.
      receiveChunk(context, hashes, userId, params, raw).finally(() => raw.resume()),
    asBytes
  );
  route(
    uploadsApi.putWhole,
    ({ userId, sessionId, params, request: { raw } }) =>
      receiveWholeFile(context, { userId, sessionId }, params.id, raw).finally(() => raw.resume()),
    asBytes
  );
  route(uploadsApi.complete, ({ userId, params }) =>
    completeUpload(context, hashes, userId, params.id)
  );
  route(uploadsApi.knownRefs, async ({ userId, body }) => ({
    known: await knownSourceRefs(context, userId, body.sourceRefs),
  }));

  context.hooks.on(sessionsEnded, discardSignedOutUploads);
  jobs.add(HOUR, () => discardIdleUploads(context));
};
