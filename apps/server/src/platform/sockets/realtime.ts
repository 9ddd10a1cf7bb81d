import {
  Failure,
  NOTE_MESSAGE_BYTES,
  type ClientEvents,
  type ServerEvents,
  type Topic,
} from '@docvault/protocol';
import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import type { Authenticate, Caller } from '../basics/caller';
import type { Settings } from '../basics/settings';
import { isForeign } from '../http/origin';

export type CallerSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;

export const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** The Socket.IO server: who is connected, and how to reach them. */
export class Realtime {
  readonly io: Server<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;

  constructor(http: HttpServer, settings: Settings, authenticate: Authenticate) {
    this.io = new Server(http, {
      serveClient: false,
      maxHttpBufferSize: NOTE_MESSAGE_BYTES,
      allowRequest: (request, answer) => answer(null, !isForeign(settings, request.headers)),
    });
    this.io.use((socket, next) => {
      authenticate(String(socket.handshake.auth.token)).then(
        (caller) => {
          socket.data = caller;
          next();
        },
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
