import { Failure } from '@docvault/protocol';

const ADDRESS =
  /^(?:(https?):\/\/)?(\[[\da-f:]+\]|[^\s/:@?#\\]+)(?::(\d{1,5}))?(?:\/(?:app(?:[/?#].*)?)?)?$/;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PRIVATE =
  /^(10(\.\d+){3}|192\.168(\.\d+){2}|172\.(1[6-9]|2\d|3[01])(\.\d+){2}|[\w-]+\.local)$/;

/** Turns what a person types or pastes into one spelling of the server's origin. */
export function parseServerAddress(typed: string, allowsPrivateHttp: boolean): string {
  const [, typedScheme, host, port] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) throw new Failure('badServerAddress');
  const mayUseHttp = LOOPBACK.test(host) || (allowsPrivateHttp && PRIVATE.test(host));
  const scheme = typedScheme ?? (mayUseHttp ? 'http' : 'https');
  if (scheme === 'http' && !mayUseHttp) throw new Failure('insecureServerAddress');
  const usualPort = scheme === 'https' ? '443' : '80';
  return `${scheme}://${host}${port && port !== usualPort ? `:${port}` : ''}`;
}
