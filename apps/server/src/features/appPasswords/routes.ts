import { appPasswordsApi } from '@docvault/protocol';

import {
  createAppPassword,
  listAppPasswords,
  revokeAppPassword,
  revokeAppPasswords,
} from './passwords';
import type { Feature } from '../../platform/feature';
import { othersSignedOut } from '../auth/sessions';

export const appPasswords: Feature = ({ context, route }) => {
  route(appPasswordsApi.create, (call) => createAppPassword(context, call, call.body));
  route(appPasswordsApi.list, ({ userId, query }) => listAppPasswords(context, userId, query));
  route(appPasswordsApi.revoke, ({ userId, params }) =>
    revokeAppPassword(context, userId, params.id)
  );
  context.hooks.on(othersSignedOut, revokeAppPasswords);
};
