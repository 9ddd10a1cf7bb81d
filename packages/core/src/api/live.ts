import { SECOND, type ClientEvents, type ServerEvents, type Topic } from '@docvault/protocol';
import { io, type Socket } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from './api';
import { paced } from './paced';
import type { Platform } from '../basics/platform';

const RECONNECT_AFTER = 5 * SECOND;

export interface Live {
  socket: Socket<ServerEvents, ClientEvents>;
  state: StoreApi<{ connected: boolean }>;
  /** Opens the connection. A background task leaves it closed. */
  connect(): void;
  /**
   * Also fires at each connection, since events may have been missed. A burst of events is paced by
   * how long `read` takes.
   */
  onChanged(topic: Topic, read: () => Promise<unknown>): () => void;
}

export function createLive(
  platform: Platform,
  serverUrl: string,
  api: Api,
  ended: AbortSignal
): Live {
  const state = createStore(() => ({ connected: false }));
  let wanted = false;
  let sent: string | undefined;
  let refused: string | undefined;
  const socket: Live['socket'] = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    // Polling would need every request to reach the same node.
    transports: ['websocket'],
    auth: (answer) => {
      api.accessToken(refused).then(
        (token) => answer({ token: (sent = token) }),
        () => answer({})
      );
    },
  });

  function resume(): void {
    if (wanted && !ended.aborted && !socket.connected) socket.disconnect().connect();
  }

  // Socket.IO does not try again by itself once the server has refused or ended a connection.
  function onDropped(): void {
    state.setState({ connected: false });
    if (socket.active || ended.aborted) return;
    const firstRefusal = refused === undefined;
    refused = sent ?? '';
    platform.clock.after(firstRefusal ? 0 : RECONNECT_AFTER, resume);
  }

  socket.on('connect', () => {
    refused = undefined;
    state.setState({ connected: true });
  });
  socket.on('connect_error', onDropped);
  socket.on('disconnect', (reason) =>
    reason === 'io client disconnect' ? state.setState({ connected: false }) : onDropped()
  );

  const unwatch = platform.network.subscribe(({ online }) =>
    online ? resume() : socket.disconnect()
  );
  ended.addEventListener('abort', () => {
    unwatch();
    socket.disconnect();
  });

  return {
    socket,
    state,
    connect() {
      wanted = true;
      if (!socket.active) resume();
    },
    onChanged(topic, read) {
      const { ask, stop } = paced(platform.clock, read);
      const onEvent: ServerEvents['changed'] = (event) => {
        if (event.topic === topic) ask();
      };
      socket.on('changed', onEvent).on('connect', read);
      return () => {
        stop();
        socket.off('changed', onEvent).off('connect', read);
      };
    },
  };
}
