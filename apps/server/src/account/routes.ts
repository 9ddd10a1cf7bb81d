import { accountApi } from '@docvault/protocol';

import { getUser } from './users';
import { confirmTwoFactor, startTwoFactor, stopTwoFactor } from '../auth/twoFactor';
import type { Feature } from '../feature';

export const account: Feature = ({ context, route }) => {
  route(accountApi.me, ({ userId }) => getUser(context, userId));
  route(accountApi.startTotp, ({ userId }) => startTwoFactor(context, userId));
  route(accountApi.confirmTotp, ({ userId, body }) => confirmTwoFactor(context, userId, body.code));
  route(accountApi.stopTotp, ({ userId, body }) => stopTwoFactor(context, userId, body.code));
};
