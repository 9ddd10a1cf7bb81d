import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface SiteRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

interface SiteAnswer {
  status?: number;
  headers?: Record<string, string>;
  /** Sent as JSON unless it is text. */
  body?: unknown;
}

/** A provider of the test's own, on loopback. */
export async function startSite(
  answer: (request: SiteRequest) => SiteAnswer | Promise<SiteAnswer>
) {
  const requests: SiteRequest[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      url: new URL(incoming.url, origin),
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    const { status = 200, headers, body = '' } = await answer(request);
    outgoing.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  onTestFinished(() => void server.close().closeAllConnections());
  return {
    origin,
    requests,
    hits: (path: string) => requests.filter(({ url }) => url.pathname === path).length,
  };
}
