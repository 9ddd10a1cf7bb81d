import { authApi, Failure, hasCode } from '@docvault/protocol';

import type { Call } from './transport';
import type { Platform } from '../basics/platform';

export interface Api {
  /** Calls an endpoint as the signed-in user. It rejects with a `Failure`, `offline` included. */
  call: Call;
  /** For what does not go through `call`. Pass a token that was refused to get another. */
  accessToken(refused?: string): Promise<string>;
}

export interface SignIn {
  userId: string;
  /** In a browser, the cookie works only together with it. */
  secret?: string;
  accessToken?: string;
}

interface ApiParts {
  platform: Platform;
  send: Call;
  signIn: SignIn;
  /** Aborted once this sign-in is over. */
  ended: AbortSignal;
  onRefreshed(): Promise<void>;
  onRefused(reason: 'signedOut' | 'accountDeleted'): Promise<void>;
}

export function createApi(parts: ApiParts): Api {
  const { platform, send, signIn, ended, onRefreshed, onRefused } = parts;
  let token = signIn.accessToken;
  let refreshing: Promise<string> | undefined;

  function requireSignedIn(): void {
    if (ended.aborted) throw new Failure('signedOut');
  }

  // Only these two answers of our own server end a sign-in; a network fault never does.
  async function noteRefusal(error: unknown): Promise<never> {
    if (hasCode(error, 'accountDeleted')) await onRefused('accountDeleted');
    if (hasCode(error, 'signedOut')) await onRefused('signedOut');
    throw error;
  }

  async function refresh(): Promise<string> {
    requireSignedIn();
    const proof = platform.refreshTokenInCookie
      ? { cookieSecret: signIn.secret }
      : { refreshToken: (await platform.keystore.get('refreshToken')) ?? undefined };
    const issued = await send(authApi.refresh, { body: { ...proof, userId: signIn.userId } });
    requireSignedIn();
    if (issued.refreshToken) await platform.keystore.set('refreshToken', issued.refreshToken);
    await onRefreshed();
    token = issued.accessToken;
    return token;
  }

  async function accessToken(refused?: string): Promise<string> {
    requireSignedIn();
    if (token && token !== refused) return token;
    refreshing ??= platform
      .exclusive('refresh', refresh)
      .catch(noteRefusal)
      .finally(() => (refreshing = undefined));
    return refreshing;
  }

  const call: Call = async (endpoint, input, options = {}) => {
    const sendWith = (bearer: string): ReturnType<typeof send<typeof endpoint>> =>
      send(endpoint, input, {
        ...options,
        headers: { ...options.headers, Authorization: `Bearer ${bearer}` },
      });
    const first = await accessToken();
    return sendWith(first)
      .catch(async (error: unknown) => {
        if (!hasCode(error, 'unauthorized')) throw error;
        return sendWith(await accessToken(first));
      })
      .catch(noteRefusal);
  };

  return { call, accessToken };
}
