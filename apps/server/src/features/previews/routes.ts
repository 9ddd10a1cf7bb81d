import { HOUR, previewsApi } from '@docvault/protocol';

import { previewOf, sendPreview } from './previews';
import { requireSource } from './source';
import type { Feature } from '../../platform/feature';
import { publicOrigin } from '../../platform/http/origin';
import { callerOf } from '../auth/sessions';
import { requireFile } from '../drive/files';

export const previews: Feature = ({ context, route }) => {
  const { settings, tokens } = context;
  route(previewsApi.get, async (call) =>
    sendPreview(
      context,
      call,
      await requireSource(context, call.userId, call.params.id, call.query)
    )
  );
  route(previewsApi.pages, async (call) => {
    const file = await requireSource(context, call.userId, call.params.id, call.query);
    const { pages } = await previewOf(context, call, file, { size: 'small', page: 1 });
    return { pages };
  });

  // An image in a page can send no header, and a grid cannot ask for a ticket for each of its files.
  route(previewsApi.ticket, async ({ sessionId, request }) => ({
    url: `${publicOrigin(settings, request)}/previews/${await tokens.sign('previews', { sessionId }, HOUR)}`,
  }));
  route(previewsApi.byTicket, async (call) => {
    const { ticket, id } = call.params;
    const { userId } = await callerOf(context, await tokens.read('previews', ticket));
    return sendPreview(context, call, await requireFile(context, userId, id, 'read'));
  });
};
