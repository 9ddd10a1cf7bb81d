import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

/** Plain Socket.IO, as any other client would speak it. It rejects if the server refuses the token. */
export async function connectSocket(url: string, user: { tokens: { accessToken?: string } }) {
  const socket = io(url, {
    auth: { token: user.tokens.accessToken },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.disconnect());
  const events: [string, unknown][] = [];
  socket.onAny((event, payload) => events.push([event, payload]));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject)
  );
  const ask = (event: string, payload: unknown) => socket.emitWithAck(event, payload);
  return {
    socket,
    ask,
    edit: (noteId: string, version: number, delta: unknown, editId: string = randomUUID()) =>
      ask('note:update', { noteId, version, delta, editId }),
    /** The payloads of one event that have arrived so far. */
    heard: (event: string) => events.filter(([name]) => name === event).map(([, data]) => data),
    /** One round trip, after which all that this node sent earlier has arrived. */
    flush: () => ask('note:leave', { noteId: randomUUID() }),
  };
}
