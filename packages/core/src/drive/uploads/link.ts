import { Failure, KiB, MiB, MINUTE, SECOND } from '@docvault/protocol';
import { Semaphore } from 'async-mutex';

import type { CallOptions } from '../../api/transport';
import type { Clock } from '../../basics/platform';
import type { Outbox } from '../basics/platform';

export const STALLED_AFTER = 2 * MINUTE;
/** Browsers and phones open five or six connections to a host. More would wait, and seem stalled. */
export const REQUESTS_AT_ONCE = 5;
/** Below this, one chunk fills the link, and more at once would only lose more to an interruption. */
const FAST_BYTES_A_MS = (2 * MiB) / SECOND;

/** A tiny request spends its time waiting, not sending, so as many take the place of one other. */
export const TINY_A_PLACE = 3;

export const isTiny = (bytes: number | null): boolean => bytes !== null && bytes <= 32 * KiB;

export interface Sending {
  id: string;
  start: number;
  length: number;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

/** The way up to the server, which all uploads share. */
export interface Link {
  /** Bytes may take any time, as long as they keep moving. */
  send<Reply>(sending: Sending, call: (options: CallOptions) => Promise<Reply>): Promise<Reply>;
  /** Judged by the last large request. */
  isFast(): boolean;
}

export function createLink(clock: Clock, outbox: Outbox): Link {
  const connections = new Semaphore(REQUESTS_AT_ONCE * TINY_A_PLACE);
  let isFast = false;

  const send: Link['send'] = async ({ id, start, length, signal, onProgress }, call) => {
    const { release, ...body } = await outbox.slice(id, start, length);
    const request = new AbortController();
    const watch = (): (() => void) => clock.after(STALLED_AFTER, () => request.abort());
    const startedAt = clock.now();
    let stopWatching = watch();
    let sent = isTiny(length) ? length : 0;
    let settled = false;
    // Once the last byte has left, only the reply can tell whether the server kept it.
    const stop = (): unknown => sent < length && request.abort();
    signal.addEventListener('abort', stop);
    if (signal.aborted) request.abort();
    const onUploadProgress: CallOptions['onUploadProgress'] = ({ loaded }) => {
      if (settled) return;
      stopWatching();
      stopWatching = watch();
      onProgress((sent = loaded));
    };
    try {
      const reply = await call({
        ...body,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: 0,
        signal: request.signal,
        ...(sent < length && { onUploadProgress }),
      });
      if (length >= MiB) isFast = length >= (clock.now() - startedAt) * FAST_BYTES_A_MS;
      return reply;
    } catch (error) {
      isFast = false;
      throw request.signal.aborted && !signal.aborted ? new Failure('offline') : error;
    } finally {
      settled = true;
      stopWatching();
      signal.removeEventListener('abort', stop);
      await release?.();
    }
  };

  return {
    send: (sending, call) =>
      connections.runExclusive(
        () => send(sending, call),
        isTiny(sending.length) ? 1 : TINY_A_PLACE
      ),
    isFast: () => isFast,
  };
}
