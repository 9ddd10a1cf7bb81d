/** Plain HTTP, as any other client would speak it. A body is JSON unless it is bytes. */
export function httpClient(url: string, token: () => string | undefined = () => undefined) {
  async function send(
    method: string,
    route: string,
    body?: unknown,
    headers: Record<string, string> = {}
  ) {
    const raw = body instanceof Uint8Array;
    const response = await fetch(url + route, {
      method,
      redirect: 'manual',
      body: raw || body === undefined ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && {
          'content-type': raw ? 'application/octet-stream' : 'application/json',
        }),
        ...(token() && { authorization: `Bearer ${token()}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      response.headers.get('content-type')?.startsWith('application/json') && bytes.length > 0;
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: json,
      code: json?.error?.code,
    };
  }
  return {
    send,
    get: (route: string, headers?: Record<string, string>) =>
      send('GET', route, undefined, headers),
    post: (route: string, body?: unknown) => send('POST', route, body),
    put: (route: string, body?: unknown) => send('PUT', route, body),
    patch: (route: string, body?: unknown) => send('PATCH', route, body),
    delete: (route: string, body?: unknown) => send('DELETE', route, body),
  };
}
