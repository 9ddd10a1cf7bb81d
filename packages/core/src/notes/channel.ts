import {
  ErrorReply,
  Failure,
  SECOND,
  type NoteAnswers,
  type NoteEvent,
  type NotePayload,
} from '@docvault/protocol';
import type { Socket } from 'socket.io-client';

import type { Account } from '../session/account';

const ANSWER_TIMEOUT = 30 * SECOND;

/** Sends an event and waits for its answer. It rejects with a `Failure`, `offline` included. */
export function ask<Event extends NoteEvent>(
  { live, platform }: Account,
  event: Event,
  payload: NotePayload<Event>
): Promise<NoteAnswers[Event]> {
  const socket: Socket = live.socket;
  return new Promise((resolve, reject) => {
    // Socket.IO would keep the event and send it later, ahead of the check for conflicts.
    if (!socket.connected) return reject(new Failure('offline'));
    const cancelTimeout = platform.clock.after(ANSWER_TIMEOUT, giveUp);
    function stopWaiting(): void {
      cancelTimeout();
      socket.off('disconnect', giveUp);
    }
    function giveUp(): void {
      stopWaiting();
      reject(new Failure('offline'));
    }
    socket.on('disconnect', giveUp);
    socket.emit(event as string, payload, (answer: NoteAnswers[Event]) => {
      stopWaiting();
      const refusal = ErrorReply.safeParse(answer).data?.error;
      if (refusal) reject(new Failure(refusal.code, refusal.message));
      else resolve(answer);
    });
  });
}
