import { ApiError, errorStatus, hasCode, MINUTE, sharesApi } from '@docvault/protocol';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';

import { openLink, selectedBy } from './links';
import { itemPage, refusalPage } from './pages';
import { WORDS, type Words } from './words';
import { sendArchive } from '../../platform/archive/sendArchive';
import type { Feature } from '../../platform/feature';
import { sendError } from '../../platform/http/errors';
import { languageOf } from '../../platform/http/language';
import { entriesOf } from '../archives/entries';
import { downloadOf } from '../drive/downloads';
import { sendContent } from '../drive/sendFile';
import { sendPreview } from '../previews/previews';

// Even text that got past escaping could run nothing and reach no other site.
const PAGE_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; media-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

const wordsOf = (request: FastifyRequest): Words => WORDS[languageOf(request)];
const acceptsPage = ({ headers }: FastifyRequest): boolean =>
  headers.accept?.includes('text/html') ?? false;

function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', PAGE_POLICY)
    .send(page);
}

function linkOptions(wantsPage: (request: FastifyRequest) => boolean): RouteShorthandOptions {
  return {
    config: { rateLimit: { max: 600, timeWindow: MINUTE } },
    preValidation: async (_request, reply) => {
      reply.header('x-robots-tag', 'noindex');
    },
    errorHandler(error, request, reply) {
      if (!hasCode(error, 'gone', 'notFound') || !wantsPage(request))
        return sendError(error, request, reply);
      const gone = hasCode(error, 'gone');
      reply.code(errorStatus[gone ? 'gone' : 'notFound']);
      sendPage(reply, refusalPage(wordsOf(request), gone ? 'gone' : 'unknown'));
    },
  };
}

export const publicLinks: Feature = ({ context, route }) => {
  route(
    sharesApi.linkPage,
    async ({ params: { token }, query, request, reply }) => {
      const item = await openLink(context, token, query.id);
      return sendPage(reply, await itemPage(context, wordsOf(request), token, item, query.cursor));
    },
    linkOptions(() => true)
  );

  route(
    sharesApi.linkContent,
    async ({ params: { token }, query, request, reply }) => {
      const item = await openLink(context, token, query.id);
      if (item.type === 'folder' || item.type === 'selection')
        throw new ApiError('notFound', 'A folder has no bytes; name one of its files with ?id=');
      if (item.type === 'file')
        return sendContent(context, request, reply, await downloadOf(context, item.row), {
          download: query.download !== undefined,
        });
      const name = item.name.replace(/[/\\\p{Cc}]/gu, ' ') || wordsOf(request).untitled;
      return reply
        .type('text/plain; charset=utf-8')
        .header('content-disposition', contentDisposition(`${name}.txt`))
        .send(item.note.content);
    },
    linkOptions(acceptsPage)
  );

  route(
    sharesApi.linkArchive,
    async (call) => {
      const item = await openLink(context, call.params.token, call.query.id);
      await call.holds.take('lists');
      const entries = entriesOf(context, await selectedBy(context, item));
      // Apart from the owner's own share, so that a link's holders cannot use that up.
      return sendArchive(call, `links of ${item.share.ownerId}`, `${item.name}.zip`, entries);
    },
    linkOptions(acceptsPage)
  );

  route(
    sharesApi.linkPreview,
    async (call) => {
      const item = await openLink(context, call.params.token, call.query.id);
      if (item.type !== 'file') throw new ApiError('noPreview', 'Only a file has a preview');
      return sendPreview(context, call, item.row);
    },
    linkOptions(() => false)
  );
};
