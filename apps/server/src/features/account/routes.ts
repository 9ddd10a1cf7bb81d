import { accountApi, MINUTE } from '@docvault/protocol';

import { purgeDeletedAccounts, requestDeletion } from './deletion';
import { exportPath, sendExport, sendExportByTicket } from './export';
import type { Feature } from '../../platform/feature';
import { publicOrigin } from '../../platform/http/origin';
import { wipeErased } from '../../platform/wipeErased';
import {
  confirmTwoFactor,
  renewRecoveryCodes,
  startTwoFactor,
  stopTwoFactor,
} from '../auth/twoFactor';
import { getUser } from '../users/users';

export const account: Feature = ({ context, route, jobs }) => {
  route(accountApi.me, ({ userId }) => getUser(context, userId));
  route(accountApi.startTotp, ({ userId }) => startTwoFactor(context, userId));
  route(accountApi.confirmTotp, ({ userId, body }) => confirmTwoFactor(context, userId, body.code));
  route(accountApi.renewRecoveryCodes, ({ userId, body }) =>
    renewRecoveryCodes(context, userId, body.code)
  );
  route(accountApi.stopTotp, ({ userId, body }) => stopTwoFactor(context, userId, body.code));
  route(accountApi.export, (call) => sendExport(context, call.userId, call));
  route(accountApi.exportTicket, async ({ sessionId, request }) => ({
    url: publicOrigin(context.settings, request) + (await exportPath(context, sessionId)),
  }));
  route(accountApi.exportByTicket, (call) => sendExportByTicket(context, call.params.ticket, call));
  route(accountApi.remove, ({ userId, body }) => requestDeletion(context, userId, body));

  jobs.add(10 * MINUTE, async () => {
    await purgeDeletedAccounts(context);
    await wipeErased(context);
  });
};
