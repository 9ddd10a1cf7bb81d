import { SECOND, type Tokens } from '@docvault/protocol';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { IDLE_SESSION_LIFETIME } from './sessions';
import type { Context } from '../../platform/context';

// A page cannot erase this cookie while it is offline. So the token in it is sealed to a secret
// that the page keeps, and can erase.
const COOKIE = 'docvault_refresh';
const SEALED_AS = 'cookie.refreshToken';

const optionsOf = ({ settings }: Context): CookieSerializeOptions => ({
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: settings.mode === 'hosted',
});

export function inCookie<Issued extends Required<Tokens>>(
  context: Context,
  reply: FastifyReply,
  { refreshToken, ...rest }: Issued,
  secret: string | undefined
): Omit<Issued, 'refreshToken'> {
  const value = secret
    ? context.keys.master.seal(SEALED_AS, secret, refreshToken).toString('base64url')
    : refreshToken;
  reply.setCookie(COOKIE, value, { ...optionsOf(context), maxAge: IDLE_SESSION_LIFETIME / SECOND });
  return rest;
}

/** The refresh token in the cookie, or a text that is none. */
export function readCookie({ keys }: Context, request: FastifyRequest, secret = ''): string {
  const value = request.cookies[COOKIE] ?? '';
  try {
    return keys.master.openText(SEALED_AS, secret, Buffer.from(value, 'base64url'));
  } catch {
    // It may have been set with no secret.
    return value;
  }
}

export function clearCookie(context: Context, reply: FastifyReply): void {
  reply.clearCookie(COOKIE, optionsOf(context));
}
