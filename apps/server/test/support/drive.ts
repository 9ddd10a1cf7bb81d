import { DAY, limits, MINUTE } from '@docvault/protocol';
import { createHash, randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { startTestServer, type httpClient, type TestServer } from './server';
import { onSharedStores } from './sharedStores';

type Client = ReturnType<typeof httpClient>;

/** How long an object stays in the store after its row has gone. */
export const OBJECT_DELAY = (onSharedStores ? 3 * DAY : 0) + MINUTE;

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export const chunkOf = (bytes: Buffer, n: number) =>
  bytes.subarray(n * limits.chunkBytes, (n + 1) * limits.chunkBytes);

export async function startWithUser(env: Record<string, string> = {}) {
  const server = await startTestServer(env);
  return { server, user: await server.signIn() };
}

export function startUpload(user: Client, name: string, sizeBytes: number, fields: object = {}) {
  return user.post('/uploads', { name, mime: 'application/octet-stream', sizeBytes, ...fields });
}

/** Uploads a file through the API, and gives the File. */
export async function uploadFile(
  user: Client,
  name: string,
  content: Buffer | string = name,
  fields: object = {}
) {
  const bytes = Buffer.from(content);
  const started = await startUpload(user, name, bytes.length, fields);
  expect(started.status, started.code).toBe(201);
  const { id } = started.body;
  for (let n = 0; n * limits.chunkBytes < bytes.length; n++)
    await user.put(`/uploads/${id}/chunks/${n}`, chunkOf(bytes, n));
  const completed = await user.post(`/uploads/${id}/complete`);
  expect(completed.status, completed.code).toBe(200);
  return completed.body;
}

type Replaced = { id: string; name: string; sha256: string };
export const replacing = ({ id, sha256 }: Replaced) => ({ replaces: { fileId: id, sha256 } });

export function replaceFile(user: Client, file: Replaced, content: Buffer | string, fields = {}) {
  return uploadFile(user, file.name, content, { ...replacing(file), ...fields });
}

export const textOf = async (user: Client, { id }: { id: string }) =>
  (await user.get(`/files/${id}/content`)).bytes.toString();

export async function createFolder(user: Client, name: string, parentId?: string) {
  const created = await user.post('/folders', { name, parentId });
  expect(created.status, created.code).toBe(201);
  return created.body;
}

/** The sorted names in a list. */
export async function namesAt(user: Client, route: string): Promise<string[]> {
  return (await user.get(route)).body.items.map(({ name }: { name: string }) => name).sort();
}

export async function storedObjects(server: TestServer, ownerId: string) {
  const ids: string[] = [];
  for await (const page of server.context.chunks.list(ownerId)) ids.push(...page);
  return ids;
}

/** The header of a file that is sent in one call. */
export const describing = (file: object) => ({
  'docvault-file': encodeURIComponent(
    JSON.stringify({ mime: 'application/octet-stream', ...file })
  ),
});

export function putWhole(
  user: Client,
  name: string,
  content: Buffer | string,
  { id = randomUUID(), ...fields }: Record<string, unknown> = {}
) {
  const bytes = Buffer.from(content);
  return user.send(
    'PUT',
    `/uploads/${id}`,
    bytes,
    describing({ name, sizeBytes: bytes.length, ...fields })
  );
}
