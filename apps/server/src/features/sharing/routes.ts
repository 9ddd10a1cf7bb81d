import { HOUR, sharesApi } from '@docvault/protocol';

import { bindInvitations, forgetOldInvitations } from './invitations';
import { listReceivedShares, listShares } from './lists';
import { linkSelection } from './selections';
import { changeExpiry, createShare, revokeShare } from './shares';
import type { Feature } from '../../platform/feature';
import { publicOrigin } from '../../platform/http/origin';
import { signedIn } from '../auth/signIn';

export const sharing: Feature = ({ context, route, jobs }) => {
  const { settings } = context;
  route(sharesApi.create, ({ userId, body, request }) =>
    createShare(context, userId, publicOrigin(settings, request), body)
  );
  route(sharesApi.linkSelection, async ({ userId, body, request, holds }) => {
    await holds.take('lists');
    return linkSelection(context, userId, publicOrigin(settings, request), body);
  });
  route(sharesApi.update, ({ userId, params, body, request }) =>
    changeExpiry(context, userId, publicOrigin(settings, request), { ...params, ...body })
  );
  route(sharesApi.list, ({ userId, query, request }) =>
    listShares(context, userId, publicOrigin(settings, request), query)
  );
  route(sharesApi.withMe, ({ userId, query, request }) =>
    listReceivedShares(context, userId, publicOrigin(settings, request), query)
  );
  route(sharesApi.revoke, ({ userId, params }) => revokeShare(context, userId, params.id));

  context.hooks.on(signedIn, bindInvitations);
  jobs.add(HOUR, () => forgetOldInvitations(context));
};
