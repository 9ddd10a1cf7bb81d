import { KiB } from '@docvault/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { Readable } from 'node:stream';

import { clearGarbage, HUGE_BYTES } from '../limits/garbage';
import type { Release, Work } from '../limits/load';

/** Up to here, a body or a reply costs no more than its connection does. */
export const SMALL_BYTES = 16 * KiB;

/** One household has a whole /64 of IPv6 addresses. */
export function networkOf({ ip }: FastifyRequest): string {
  const address = ipaddr.isValid(ip) && ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : ip;
}

/**
 * The share of the node's load that one request has. It lasts until the reply has left or the client
 * has, but never ends while the handler is at work: hanging up must not get round a limit.
 */
export class Holds {
  readonly #releases: Release[] = [];
  #holdsBytes = false;
  #working = false;
  #closed = false;

  constructor(
    private readonly reply: FastifyReply,
    private readonly who: string
  ) {}

  /** Rejects with `tooManyRequests` if no room comes. */
  async take(work: Work, { amount = 1, who = this.who } = {}): Promise<void> {
    this.#keep(await this.reply.server.load.take(work, who, amount));
    this.#holdsBytes ||= work === 'bytes';
    if (amount > HUGE_BYTES) await clearGarbage();
  }

  startWork(): void {
    this.#working = true;
  }

  endWork(): void {
    this.#working = false;
    this.#releaseIfOver();
  }

  /** Counts what a reply keeps in memory until its client has read it. */
  async cover(payload: unknown): Promise<void> {
    if (payload instanceof Readable)
      return this.take('downloads').catch((refusal: unknown) => {
        payload.destroy();
        throw refusal;
      });
    const { request, server } = this.reply;
    const bytes = typeof payload === 'string' || Buffer.isBuffer(payload) ? payload.length : 0;
    if (bytes <= SMALL_BYTES || this.#holdsBytes) return;
    const release = server.load.count(this.who, bytes);
    if (release) this.#keep(release);
    else if (request.method === 'GET') throw server.load.refusal();
    // A refusal would say that nothing was changed.
    else request.socket.destroy();
  }

  #keep(release: Release): void {
    if (this.#releases.push(release) === 1 && !this.#closed) this.#watch();
    this.#releaseIfOver();
  }

  #watch(): void {
    const { raw, request } = this.reply;
    // A reply that is queued behind another on its connection does not hear that connection close.
    const watched = [raw, request.socket.setMaxListeners(0)];
    const onClose = (): void => {
      for (const each of watched) each.off('close', onClose);
      this.#closed = true;
      this.#releaseIfOver();
    };
    if (watched.some(({ destroyed }) => destroyed)) onClose();
    else for (const each of watched) each.on('close', onClose);
  }

  #releaseIfOver(): void {
    if (this.#closed && !this.#working) for (const release of this.#releases.splice(0)) release();
  }
}
