import { authApi, HOUR, MINUTE, SECOND, type Tokens } from '@docvault/protocol';
import type { FastifyReply } from 'fastify';

import { forgetOldEmailCodes, sendEmailCode } from './emailCodes';
import {
  closeEndedSockets,
  endOtherSessions,
  endSessions,
  forgetIdleSessions,
  IDLE_SESSION_LIFETIME,
  refreshSession,
} from './sessions';
import { signIn } from './signIn';
import type { Feature } from '../../platform/feature';
import type { CallerSocket } from '../../platform/sockets/realtime';

const COOKIE = 'docvault_refresh';

export const auth: Feature = ({ context, route, sockets, jobs }) => {
  const cookieOptions = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: context.settings.mode === 'hosted',
  } as const;

  function inCookie<Issued extends Required<Tokens>>(
    reply: FastifyReply,
    { refreshToken, ...rest }: Issued
  ): Omit<Issued, 'refreshToken'> {
    reply.setCookie(COOKIE, refreshToken, {
      ...cookieOptions,
      maxAge: IDLE_SESSION_LIFETIME / SECOND,
    });
    return rest;
  }

  route(authApi.sendCode, ({ body }) => sendEmailCode(context, body.email), {
    config: { rateLimit: { max: 20, timeWindow: HOUR } },
  });

  route(
    authApi.verify,
    async ({ body, reply }) => {
      const signedIn = await signIn(context, body);
      return body.cookie ? inCookie(reply, signedIn) : signedIn;
    },
    { config: { rateLimit: { max: 60, timeWindow: 10 * MINUTE } } }
  );

  route(authApi.refresh, async ({ body, request, reply }) => {
    if (body?.refreshToken) return refreshSession(context, body.refreshToken);
    return inCookie(reply, await refreshSession(context, request.cookies[COOKIE] ?? ''));
  });

  route(authApi.logout, async ({ body, reply, userId, sessionId }) => {
    if (body?.others) return endOtherSessions(context, { userId, sessionId });
    reply.clearCookie(COOKIE, cookieOptions);
    return endSessions(context, [sessionId]);
  });

  const connected = new Set<CallerSocket>();
  sockets.onConnection((socket) =>
    connected.add(socket.on('disconnect', () => connected.delete(socket)))
  );

  jobs.add(MINUTE, () => closeEndedSockets(context, connected));
  jobs.add(HOUR, () => forgetOldEmailCodes(context));
  jobs.add(HOUR, () => forgetIdleSessions(context));
};
