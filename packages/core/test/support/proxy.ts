import { once } from 'node:events';
import { createServer, request, type IncomingHttpHeaders } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface Exchange {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
  /** Sends the request on to the real server. */
  forward(): Promise<Answer>;
}

export interface Answer {
  status: number;
  headers?: IncomingHttpHeaders;
  body?: Buffer | string;
}

export const jsonAnswer = (value: unknown, status = 200): Answer => ({
  status,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(value),
});

/** Stands between devices and a test's server. Set `handle` to lie, stall or lose; `'drop'` cuts the connection. */
export async function startProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const passThrough = (exchange: Exchange): Promise<Answer | 'drop'> | Answer | 'drop' =>
    exchange.forward();
  const proxy = {
    url: '',
    seen: [] as string[],
    handle: passThrough,
    behave: () => void (proxy.handle = passThrough),
  };

  const server = createServer(async (incoming, outgoing) => {
    const { method = '', url: path = '', headers } = incoming;
    const body = await buffer(incoming).catch(() => undefined);
    if (!body) return;
    const forward = async (): Promise<Answer> => {
      const [reply] = await once(
        request({ hostname, port, method, path, headers, agent: false }).end(body),
        'response'
      );
      return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
    };
    proxy.seen.push(`${method} ${path}`);
    const answer = await Promise.resolve(
      proxy.handle({ method, path, headers, body, forward })
    ).catch(() => 'drop' as const);
    if (answer === 'drop') return void outgoing.destroy();
    const {
      'content-length': _length,
      'transfer-encoding': _encoding,
      ...kept
    } = answer.headers ?? {};
    outgoing.writeHead(answer.status, kept).end(answer.body);
  });
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket));
  server.on('upgrade', (incoming, socket) => {
    const upstream = connect(Number(port), hostname);
    const headers = Object.entries(incoming.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`
    );
    upstream.write(`GET ${incoming.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    socket.pipe(upstream).pipe(socket);
    for (const end of [socket, upstream])
      end
        .on('error', () => {})
        .on('close', () => [socket, upstream].forEach((each) => each.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  proxy.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return proxy;
}
