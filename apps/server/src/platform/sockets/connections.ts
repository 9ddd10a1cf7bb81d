import { KiB } from '@docvault/protocol';
import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import type { Server, Socket } from 'socket.io';

import type { Load, Release } from '../limits/load';

type Connection = Socket['conn'];

/** Bytes are counted in steps of this size. A sign-in or a keystroke needs less than one. */
const STEP = 16 * KiB;
const MOST_STRANGERS = 1000;

/** Bytes that pile up in one direction. */
class Pile {
  #uncounted = 0;
  readonly #releases: Release[] = [];

  constructor(private readonly count: (bytes: number) => Release | undefined) {}

  add(bytes: number): void {
    if ((this.#uncounted += bytes) < STEP) return;
    const release = this.count(this.#uncounted);
    if (release) this.#releases.push(release);
    this.#uncounted = 0;
  }

  /** Gives a way to clear what is here now, and to leave what comes later. */
  mark(): () => void {
    const { length } = this.#releases;
    this.#uncounted = 0;
    return () => this.#releases.splice(0, length).forEach((release) => release());
  }

  clear(): void {
    this.mark()();
  }
}

/** Counts a connection's unfinished and unread messages against its user, and cuts it if need be. */
class Meter {
  userId: string | undefined;
  readonly #incoming = new Pile((bytes) => this.#count(bytes));
  readonly #outgoing = new Pile((bytes) => this.#count(bytes));
  #source: Readable | undefined;

  constructor(
    private readonly connection: Connection,
    private readonly load: Load
  ) {
    connection.on('packet', () => this.#incoming.clear());
    connection.on('packetCreate', ({ data }: { data?: string }) =>
      this.#outgoing.add(data?.length ?? 0)
    );
    connection.on('flush', () => connection.transport.once('drain', this.#outgoing.mark()));
    connection.on('close', () => [this.#incoming, this.#outgoing].forEach((pile) => pile.clear()));
  }

  watch(source: Readable): void {
    // Ahead of the transport, so that a message's last bytes are cleared with it.
    this.#source = source.prependListener('data', ({ length }: Buffer) =>
      this.#incoming.add(length)
    );
  }

  cut(): void {
    // Not in the middle of the broadcast or the read that brought the last bytes.
    process.nextTick(() => {
      this.connection.close(true);
      // A polite close would go on reading for 30 seconds.
      this.#source?.destroy();
    });
  }

  #count(bytes: number): Release | undefined {
    const isOpen = this.connection.readyState !== 'closed';
    const release = this.userId && isOpen ? this.load.count(this.userId, bytes) : undefined;
    if (!release) this.cut();
    return release;
  }
}

/** Bounds the memory that connections hold beneath Socket.IO, which bounds only a message's size. */
export class Connections {
  readonly #meters = new Map<Connection, Meter>();
  readonly #byId = new Map<string, Meter>();
  /** Those that have not signed in yet, oldest first. */
  readonly #strangers = new Set<Meter>();

  constructor(
    engine: Server['engine'],
    private readonly load: Load
  ) {
    engine.on('connection', (connection: Connection) => this.#open(connection));
    // A client that began by polling sends its messages, or its upgrade, in later requests.
    engine.use((request: IncomingMessage, _reply: unknown, next: () => void) => {
      const id = new URLSearchParams(request.url?.split('?')[1]).getAll('sid').at(-1);
      const { headers, method, socket } = request;
      if (headers.upgrade || method === 'POST')
        this.#byId.get(id ?? '')?.watch(headers.upgrade ? socket : request);
      next();
    });
  }

  /** Rejects with `tooManyRequests` if the user has too many. */
  async signIn(connection: Connection, userId: string): Promise<void> {
    const release = await this.load.take('sockets', userId);
    const meter = this.#meters.get(connection);
    if (!meter) return release();
    connection.on('close', release);
    meter.userId = userId;
    this.#strangers.delete(meter);
  }

  #open(connection: Connection): void {
    const { name, sid } = connection.transport;
    const meter = new Meter(connection, this.load);
    if (name === 'websocket') meter.watch(connection.request.socket);
    this.#meters.set(connection, meter);
    this.#byId.set(sid, meter);
    const [oldest] = this.#strangers.add(meter);
    if (this.#strangers.size > MOST_STRANGERS) oldest?.cut();
    connection.on('close', () => {
      this.#meters.delete(connection);
      this.#byId.delete(sid);
      this.#strangers.delete(meter);
    });
  }
}
