import { HOUR, SECOND } from '@docvault/protocol';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

import type { Clock } from '../basics/clock';

/** Who a token speaks for, and the one thing that it opens, if it is a ticket. */
export interface Grant {
  sessionId: string;
  itemId?: string;
  contentHash?: string;
}

type Dated = Grant & { exp: number; nbf?: number };
type Purpose = 'access' | 'archive' | 'claim' | 'export' | 'file' | 'previews';

/** Short-lived tokens that the server checks without storing them. */
export class SignedTokens {
  // Web Crypto verifies on the thread pool, where a request would queue behind disk writes.
  readonly #verified = new LRUCache<string, Dated>({ max: 10_000 });

  constructor(
    private readonly key: Uint8Array,
    private readonly clock: Clock
  ) {}

  sign(purpose: Purpose, grant: Grant, lifetimeMs: number): Promise<string> {
    // With no start, what was signed while the clock was a year ahead would be good for that year.
    return new SignJWT({ ...grant })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(purpose)
      .setNotBefore(new Date(this.clock.now() - HOUR))
      .setExpirationTime(new Date(this.clock.now() + lifetimeMs))
      .sign(this.key);
  }

  /** Undefined for a token that is forged, expired or made for another purpose. */
  async read(purpose: Purpose, token: string): Promise<Grant | undefined> {
    const name = `${purpose}:${token}`;
    let grant = this.#verified.get(name);
    if (!grant) {
      const options = {
        audience: purpose,
        algorithms: ['HS256'],
        currentDate: new Date(this.clock.now()),
      };
      grant = await jwtVerify<Dated>(token, this.key, options).then(
        ({ payload }) => payload,
        () => undefined
      );
      this.#verified.set(name, grant);
    }
    const now = this.clock.now() / SECOND;
    return grant && (grant.nbf ?? 0) <= now && now < grant.exp ? grant : undefined;
  }
}
