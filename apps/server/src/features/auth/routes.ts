import { authApi, HOUR, MINUTE } from '@docvault/protocol';

import { clearCookie, inCookie, readCookie } from './cookie';
import { forgetOldEmailCodes, sendEmailCode } from './emailCodes';
import {
  closeEndedSockets,
  endOtherSessions,
  endSessions,
  forgetIdleSessions,
  refreshSession,
} from './sessions';
import { signIn } from './signIn';
import { stampReplies } from './stamps';
import type { Feature } from '../../platform/feature';
import type { CallerSocket } from '../../platform/sockets/realtime';

export const auth: Feature = ({ context, route, sockets, jobs, app }) => {
  route(authApi.sendCode, ({ body }) => sendEmailCode(context, body.email), {
    config: { rateLimit: { max: 20, timeWindow: HOUR } },
  });

  route(
    authApi.verify,
    async ({ body, reply }) => {
      const signedIn = await signIn(context, body);
      return body.cookie ? inCookie(context, reply, signedIn, body.cookieSecret) : signedIn;
    },
    { config: { rateLimit: { max: 60, timeWindow: 10 * MINUTE } } }
  );

  route(authApi.refresh, async ({ body, request, reply }) => {
    const { refreshToken, cookieSecret, userId } = body ?? {};
    if (refreshToken) return refreshSession(context, refreshToken, userId);
    const issued = await refreshSession(
      context,
      readCookie(context, request, cookieSecret),
      userId
    );
    return inCookie(context, reply, issued, cookieSecret);
  });

  route(authApi.logout, async ({ body, reply, userId, sessionId }) => {
    if (body?.others) return endOtherSessions(context, { userId, sessionId });
    clearCookie(context, reply);
    return endSessions(context, [sessionId]);
  });

  stampReplies(context, app);

  const connected = new Set<CallerSocket>();
  sockets.onConnection((socket) =>
    connected.add(socket.on('disconnect', () => connected.delete(socket)))
  );

  jobs.add(MINUTE, () => closeEndedSockets(context, connected));
  jobs.add(HOUR, () => forgetOldEmailCodes(context));
  jobs.add(HOUR, () => forgetIdleSessions(context));
};
