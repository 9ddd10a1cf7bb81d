import { archivesApi, HOUR } from '@docvault/protocol';

import { forgetOldArchives, issueArchiveTicket, sendArchiveByTicket } from './archives';
import type { Feature } from '../../platform/feature';
import { languageOf } from '../../platform/http/language';
import { publicOrigin } from '../../platform/http/origin';

export const archives: Feature = ({ context, route, jobs }) => {
  route(archivesApi.create, async ({ body, request, holds, ...caller }) => {
    await holds.take('lists');
    const wanted = { language: languageOf(request), ...body };
    return issueArchiveTicket(context, caller, publicOrigin(context.settings, request), wanted);
  });
  route(archivesApi.byTicket, async (call) => {
    await call.holds.take('lists');
    return sendArchiveByTicket(context, call.params.ticket, call);
  });

  jobs.add(HOUR, () => forgetOldArchives(context));
};
