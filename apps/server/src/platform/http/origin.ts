import type { FastifyRequest } from 'fastify';
import type { IncomingHttpHeaders } from 'node:http';

import type { Settings } from '../basics/settings';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
// Never a public name, which a hostile page could point at this machine.
const HOME_NETWORK_HOST = /^(localhost|[\d.]+|\[[\da-f:]+\]|[\w-]+\.local)(:\d+)?$/i;
const FORWARDING_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

/** Anyone who reaches local mode can sign in, so it answers no other site and no proxy. */
export function isForeign(settings: Settings, headers: IncomingHttpHeaders): boolean {
  if (settings.mode === 'hosted') return false;
  const { host = '', origin } = headers;
  return (
    !(settings.loopbackTrial ? LOOPBACK_HOST : HOME_NETWORK_HOST).test(host) ||
    (origin !== undefined && origin !== `http://${host}`) ||
    Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))
  );
}

/** The start of links that this server hands out. */
export function publicOrigin(settings: Settings, request: FastifyRequest): string {
  return settings.publicUrl ?? `http://${request.host}`;
}
