import {
  Failure,
  NOTE_MESSAGE_BYTES,
  noteEvents,
  SECOND,
  type ClientEvents,
  type ServerEvents,
  type Topic,
} from '@docvault/protocol';
import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { Decoder, Encoder } from 'socket.io-parser';

import { Connections } from './connections';
import type { Authenticate, Caller } from '../basics/caller';
import type { Settings } from '../basics/settings';
import { isForeign } from '../http/origin';
import { hasMoreValues, mostValues } from '../limits/jsonValues';
import type { Load } from '../limits/load';

export type CallerSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;

export const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

const MOST_VALUES = Math.max(...Object.values(noteEvents).map(mostValues));

/** Socket.IO closes the connection of a client whose message this refuses. */
class BoundedDecoder extends Decoder {
  constructor() {
    super({ maxAttachments: 0 });
  }

  override add(message: unknown): void {
    if (typeof message === 'string' && hasMoreValues(message, MOST_VALUES))
      throw new Error('The message holds too many values');
    super.add(message);
  }
}

/** The Socket.IO server: who is connected, and how to reach them. */
export class Realtime {
  readonly io: Server<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;

  constructor(http: HttpServer, settings: Settings, load: Load, authenticate: Authenticate) {
    this.io = new Server(http, {
      serveClient: false,
      maxHttpBufferSize: NOTE_MESSAGE_BYTES,
      connectTimeout: 20 * SECOND,
      parser: { Encoder, Decoder: BoundedDecoder },
      allowRequest: (request, answer) => answer(null, !isForeign(settings, request.headers)),
    });
    const connections = new Connections(this.io.engine, load);
    async function admit(socket: CallerSocket): Promise<void> {
      const token: unknown = socket.handshake.auth.token;
      socket.data = await authenticate(typeof token === 'string' ? token : '');
      await connections.signIn(socket.conn, socket.data.userId);
    }
    this.io.use((socket, next) => {
      admit(socket).then(
        () => next(),
        (error: unknown) => next(new Error(error instanceof Failure ? error.code : 'internal'))
      );
    });
    this.io.on('connection', (socket) =>
      socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.sessionId)])
    );
  }

  onConnection(serve: (socket: CallerSocket) => void): void {
    this.io.on('connection', serve);
  }

  changed(userId: string, topic: Topic): void {
    this.io.to(userRoom(userId)).emit('changed', { topic });
  }

  endSessions(sessionIds: string[]): void {
    if (sessionIds.length > 0) this.io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
  }
}
