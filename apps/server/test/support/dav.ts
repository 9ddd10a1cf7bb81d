import { DOMParser } from '@xmldom/xmldom';
import { request } from 'node:http';

import { startWithUser } from './drive';
import { httpClient, type TestUser } from './server';

type Headers = Record<string, string>;
export type DavClient = ReturnType<typeof davClient>;

const lockInfo = (scope: string, owner: string) =>
  `<lockinfo xmlns="DAV:"><lockscope><${scope}/></lockscope><locktype><write/></locktype><owner>${owner}</owner></lockinfo>`;

/** The texts of a reply's elements of that name, in any namespace. */
export function textsOf({ bytes }: { bytes: Buffer }, name: string) {
  const document = new DOMParser().parseFromString(bytes.toString(), 'application/xml');
  return [...document.getElementsByTagNameNS('*', name)].map(({ textContent }) => textContent);
}

/** Paths are from the drive's root, with no slash in front. */
export function davClient(url: string, email: string, password: string) {
  const authorization = `Basic ${btoa(`${email}:${password}`)}`;
  const send = (method: string, path: string, body?: string | Buffer, headers: Headers = {}) =>
    httpClient(url).send(method, `/dav/${path}`, body === undefined ? body : Buffer.from(body), {
      authorization,
      ...headers,
    });
  const transfer = (method: string) => (from: string, to: string, headers?: Headers) =>
    send(method, from, undefined, { destination: `${url}/dav/${encodeURI(to)}`, ...headers });
  return {
    send,
    move: transfer('MOVE'),
    copy: transfer('COPY'),
    put: (path: string, body: string | Buffer, headers?: Headers) =>
      send('PUT', path, body, headers),
    read: async (path: string) => (await send('GET', path)).bytes.toString(),
    find: (path: string, properties = '<resourcetype/>', depth = '0') =>
      send('PROPFIND', path, `<propfind xmlns="DAV:"><prop>${properties}</prop></propfind>`, {
        depth,
      }),
    note: (path: string, properties: string) =>
      send(
        'PROPPATCH',
        path,
        `<propertyupdate xmlns="DAV:"><set><prop>${properties}</prop></set></propertyupdate>`
      ),
    async lock(path: string, { scope = 'exclusive', owner = 'editor', ...headers }: Headers = {}) {
      const reply = await send('LOCK', path, lockInfo(scope, owner), headers);
      const token = reply.headers.get('lock-token')!;
      return { ...reply, token, shown: { if: `(${token})` } };
    },

    /** A PUT whose body the test writes piece by piece. */
    startPut(path: string, headers?: Headers) {
      const body = request(`${url}/dav/${path}`, {
        method: 'PUT',
        headers: { authorization, ...headers },
      });
      const status = new Promise((resolve) => {
        body.on('response', (reply) => resolve(reply.resume().statusCode));
        body.on('error', () => resolve('cut'));
      });
      body.flushHeaders();
      return { body, status };
    },
  };
}

export async function connectComputer(url: string, user: TestUser) {
  const { id, password } = (await user.post('/app-passwords', { label: 'Laptop' })).body;
  return { id, password, ...davClient(url, user.email, password) };
}

export async function startWithDav(env: Headers = {}) {
  const { server, user } = await startWithUser(env);
  const fileNamed = async (name: string) =>
    (await user.get('/files/recent')).body.items.find((file) => file.name === name);
  return { server, user, fileNamed, dav: await connectComputer(server.url, user) };
}
