import { randomBytes, randomUUID } from 'node:crypto';

import { PRIVATE, SHARED, type Actor, type World } from './world';
import { createFolder, describing, replaceFile, startUpload, uploadFile } from '../support/drive';
import { createNote, share } from '../support/sharing';

/** One answer for each of `ACTORS`: owner, editor, viewer, link holder, revoked, stranger, deleted. */
type Answers = (number | string)[];

/** `query`, `body` and `headers`; any other field fills the path parameter of its name. */
type Call = Record<string, unknown>;
type Case = [route: string, Answers, call?: (world: World, actor: Actor) => Call | Promise<Call>];

const open = (all: number) => Array(7).fill(all);
/** Each caller reaches only their own account. */
const personal = (owner: number, others = owner) => [
  owner,
  others,
  others,
  401,
  others,
  others,
  403,
];
const readers = (ok: number) => [ok, ok, ok, 401, 404, 404, 403];
const writers = (ok: number) => [ok, ok, 403, 401, 404, 404, 403];
const ownerOnly = (ok: number) => [ok, 403, 403, 401, 404, 404, 403];
/** Members may not even learn that it exists. */
const unshared = (ok: number) => personal(ok, 404);

const random = (bytes: number) => randomBytes(bytes).toString('base64url');
const freshName = () => `${SHARED} ${randomUUID()}`;
const freshFile = (w: World) => uploadFile(w.owner, freshName(), '', { folderId: w.folder.id });
const freshFolder = (w: World) => createFolder(w.owner, freshName(), w.folder.id);
const freshUpload = async (w: World, sizeBytes = 0) =>
  (await startUpload(w.owner, freshName(), sizeBytes, { folderId: w.folder.id })).body;
const freshAppPassword = async (w: World) =>
  (await w.owner.post('/app-passwords', { label: PRIVATE })).body;

async function freshVersion(w: World) {
  const { id } = await replaceFile(w.owner, await freshFile(w), SHARED);
  return { id, versionId: (await w.owner.get(`/files/${id}/versions`)).body.items[0].id };
}

async function trashed(w: World) {
  const { id } = await freshFolder(w);
  await w.owner.delete(`/folders/${id}`);
  return { id };
}

/** A write on top of the owner's vault as it now is. */
async function vaultWrite({ owner }: World) {
  const baseNonce = (await owner.get('/vault/head')).body.indexNonce;
  return { baseNonce, index: { cipher: random(528), nonce: random(24) }, puts: [], deletes: [] };
}

// Cases run in this order, each from the last actor to the owner.
// prettier-ignore
export const routes: Case[] = [
  ['GET /health', open(200)],
  ['GET /server', open(200)],
  ['POST /auth/code', open(204), (w) => ({ body: { email: w.owner.email } })],
  ['POST /auth/verify', open(401), (w) => ({ body: { email: w.owner.email, code: '000000' } })],
  ['POST /auth/refresh', personal(200), (w, actor) => ({ body: { refreshToken: w.users[actor].tokens.refreshToken ?? w.linkToken } })],
  ['POST /auth/logout', personal(204), () => ({ body: { others: true } })],
  ['GET /me', personal(200)],
  ['POST /me/totp', personal(200)],
  ['POST /me/totp/confirm', personal(401), () => ({ body: { code: 'wrong' } })],
  ['POST /me/totp/recovery-codes', personal(409), () => ({ body: { code: 'wrong' } })],
  ['DELETE /me/totp', personal(204), () => ({ body: { code: 'wrong' } })],
  ['GET /me/export', personal(200)],
  ['POST /me/export/ticket', personal(200)],
  ['GET /exports/{ticket}', personal(200), (w, actor) => ({ ticket: w.tickets[actor].export })],
  ['POST /app-passwords', personal(201), () => ({ body: { label: 'Laptop' } })],
  ['GET /app-passwords', personal(200), freshAppPassword],
  ['DELETE /app-passwords/{id}', unshared(204), freshAppPassword],

  ['GET /files', personal(200)],
  ['GET /files', readers(200), (w) => ({ query: { folderId: w.folder.id } })],
  ['GET /files/recent', personal(200)],
  ['GET /files/{id}', readers(200), (w) => w.file],
  ['GET /files/{id}', unshared(200), (w) => w.privateFile],
  ['GET /files/{id}/content', readers(200), (w) => w.file],
  ['GET /files/{id}/content', unshared(200), (w) => w.privateFile],
  ['POST /files/{id}/ticket', readers(200), (w) => w.file],
  ['GET /content/{ticket}', [200, 200, 200, 401, 404, 401, 403], (w, actor) => ({ ticket: w.tickets[actor].file })],
  ['PATCH /files/{id}', writers(200), (w) => ({ id: w.file.id, body: { name: freshName() } })],
  ['PATCH /files/{id}', ownerOnly(200), async (w) => ({ ...(await freshFile(w)), body: { folderId: null } })],
  ['DELETE /files/{id}', writers(204), freshFile],
  ['POST /files/{id}/copy', readers(201), (w) => w.file],
  ['POST /files/{id}/copy', writers(201), (w) => ({ id: w.file.id, body: { folderId: w.folder.id } })],
  ['POST /files/{id}/copy', unshared(201), (w) => w.privateFile],
  ['GET /files/{id}/versions', writers(200), freshVersion],
  ['GET /files/{id}/versions/{versionId}/content', writers(200), freshVersion],
  ['POST /files/{id}/versions/{versionId}/ticket', writers(200), freshVersion],
  ['POST /files/{id}/versions/{versionId}/restore', writers(200), freshVersion],
  ['DELETE /files/{id}/versions/{versionId}', ownerOnly(204), freshVersion],
  ['DELETE /files/{id}/versions', ownerOnly(204), (w) => w.file],
  ['DELETE /versions', personal(204)],
  ['GET /files/{id}/preview', readers(415), (w) => w.file],
  ['GET /files/{id}/preview', unshared(415), (w) => w.privateFile],
  ['GET /files/{id}/pages', readers(415), (w) => w.file],
  ['POST /previews/ticket', personal(200)],
  ['GET /previews/{ticket}/{id}', [415, 415, 415, 401, 404, 404, 401], async (w, actor) => ({ ticket: (await w.users[actor].post('/previews/ticket')).body.url?.split('/').pop(), id: w.file.id })],
  ['GET /search', personal(200), () => ({ query: { q: 'marker' } })],
  ['GET /search/notes', personal(200), () => ({ query: { q: 'marker' } })],
  ['GET /search/transactions', personal(200), () => ({ query: { q: 'marker' } })],
  ['GET /folders', personal(200)],
  ['GET /folders', readers(200), (w) => ({ query: { parentId: w.folder.id } })],
  ['GET /folders/{id}', readers(200), (w) => w.folder],
  ['POST /folders', writers(201), (w) => ({ body: { name: freshName(), parentId: w.folder.id } })],
  ['PATCH /folders/{id}', writers(200), (w) => ({ id: w.folder.id, body: { name: freshName() } })],
  ['PATCH /folders/{id}', ownerOnly(200), async (w) => ({ ...(await freshFolder(w)), body: { parentId: null } })],
  ['DELETE /folders/{id}', writers(204), freshFolder],
  ['GET /trash', personal(200)],
  ['POST /trash/{id}/restore', unshared(200), trashed],
  ['DELETE /trash/{id}', unshared(204), trashed],
  ['DELETE /trash', personal(204)],
  ['GET /changes', personal(200)],

  ['POST /uploads', writers(201), (w) => ({ body: { name: freshName(), mime: 'text/plain', sizeBytes: 1, folderId: w.folder.id } })],
  ['PUT /uploads/{id}', writers(200), (w) => ({ id: randomUUID(), body: Buffer.of(1), headers: describing({ name: freshName(), sizeBytes: 1, folderId: w.folder.id }) })],
  ['POST /uploads', writers(201), (w) => ({ body: { name: SHARED, mime: '', sizeBytes: 1, replaces: { fileId: w.file.id, sha256: w.file.sha256 } } })],
  ['POST /uploads', unshared(201), (w) => ({ body: { name: PRIVATE, mime: '', sizeBytes: 1, folderId: w.folder.id, replaces: { fileId: w.privateFile.id, sha256: w.privateFile.sha256 } } })],
  ['GET /uploads', personal(200)],
  ['DELETE /uploads', personal(204)],
  ['GET /uploads/{id}', unshared(200), (w) => freshUpload(w)],
  ['PUT /uploads/{id}/chunks/{n}', unshared(204), async (w) => ({ ...(await freshUpload(w, 1)), n: 0, body: Buffer.of(1) })],
  ['POST /uploads/{id}/complete', unshared(200), (w) => freshUpload(w)],
  ['DELETE /uploads/{id}', unshared(204), (w) => freshUpload(w)],
  ['POST /uploads/known', personal(200), (w) => ({ body: { sourceRefs: [w.privateFile.name] } })],

  ['GET /papers', personal(200)],
  ['GET /papers/{id}', unshared(200), (w) => w.paper],
  ['POST /papers', unshared(201), (w) => ({ body: { fileId: w.file.id, type: 'tax' } })],
  ['PATCH /papers/{id}', unshared(200), (w) => ({ id: w.paper.id, body: { type: 'other' } })],
  ['GET /papers/{id}/payments', unshared(200), (w) => ({ id: w.paper.id, query: { q: '' } })],
  ['GET /papers/offers', personal(200)],
  ['POST /papers/pdf', unshared(422), (w) => ({ body: { name: 'a.pdf', fileIds: [w.file.id] } })],
  ['POST /bulk', personal(200), (w) => ({ body: { action: { kind: 'dismissPaper' }, items: [{ type: 'file', id: w.privateFile.id }] } })],
  ['POST /archives', readers(200), (w) => ({ body: { fileIds: [w.file.id], folderIds: [w.folder.id] } })],
  ['POST /archives', unshared(200), (w) => ({ body: { fileIds: [w.file.id, w.privateFile.id] } })],
  ['GET /archives/{ticket}', [200, 200, 200, 401, 401, 401, 401], async (w, actor) => ({ ticket: (await w.users[actor].post('/archives', { fileIds: [w.file.id], withTable: true })).body.url?.split('/').pop() })],
  ['GET /banks', personal(200)],
  ['GET /banks/{id}/transactions', unshared(200), (w) => w.bank],
  ['GET /banks/{id}/spending', unshared(200), (w) => w.bank],

  ['GET /connectors/defs', personal(200)],
  ['GET /connectors/suggestions', personal(200)],
  ['DELETE /connectors/suggestions/{slug}', personal(204), () => ({ slug: 'demo-telecom' })],
  ['GET /connectors/accounts', personal(200)],
  ['POST /connectors/accounts', unshared(201), (w) => ({ body: { id: randomUUID(), slug: 'demo-bank', ...w.connector.sealed } })],
  ['PATCH /connectors/accounts/{id}', unshared(200), (w) => ({ id: w.connector.id, body: { label: 'Home' } })],
  ['PUT /connectors/accounts/{id}/credentials', unshared(200), (w) => ({ id: w.connector.id, body: w.connector.sealed })],
  ['POST /connectors/accounts/{id}/run', unshared(202), (w) => ({ id: w.connector.id, body: { ...w.connector.request, credentials: { login: 'a', password: 'wrong' } } })],
  ['GET /connectors/accounts/{id}/screen', unshared(410), (w) => ({ id: w.connector.id })],
  ['POST /connectors/accounts/{id}/screen', unshared(410), (w) => ({ id: w.connector.id, body: { kind: 'done' } })],
  ['POST /connectors/accounts/{id}/disconnect', unshared(200), (w) => ({ id: w.connector.id, body: {} })],

  ['GET /vault/key', unshared(200)],
  ['GET /vault/head', unshared(200)],
  ['GET /vault/items', unshared(200)],
  ['GET /vault/credentials', personal(200)],
  ['POST /vault/items', unshared(204), async (w) => ({ body: await vaultWrite(w) })],
  ['PUT /vault/key', personal(204, 409), async (w) => {
    const key = { ...(await w.owner.get('/vault/key')).body, nonce: random(24) };
    const unreadable = (await w.owner.get('/vault/credentials')).body.items.map(({ id }) => id);
    return { body: { ...(await vaultWrite(w)), key, connectors: [], unreadable } };
  }],
  ['DELETE /vault/key', personal(204, 401), async ({ owner }) => {
    await owner.post('/auth/code', { email: owner.email });
    return { body: { code: '123456' } };
  }],

  ['POST /notes', personal(201, 409), (w) => ({ body: { id: w.privateNote.id, title: '', content: '' } })],
  ['GET /notes', personal(200)],
  ['GET /notes/summaries', personal(200)],
  ['GET /notes/{id}', readers(200), (w) => w.note],
  ['GET /notes/{id}', unshared(200), (w) => w.privateNote],
  ['PATCH /notes/{id}', writers(200), (w) => ({ id: w.note.id, body: { title: SHARED } })],
  ['DELETE /notes/{id}', ownerOnly(204), async (w) => w.shareWithMembers('note', await createNote(w.owner))],

  ['POST /shares', ownerOnly(201), (w) => ({ body: { itemType: 'file', itemId: w.file.id, role: 'viewer' } })],
  ['POST /shares', ownerOnly(201), (w) => ({ body: { itemType: 'note', itemId: w.note.id, role: 'editor', inviteeEmail: 'new@example.org' } })],
  ['POST /shares/selection', ownerOnly(201), (w) => ({ body: { fileIds: [w.file.id] } })],
  ['PATCH /shares/{id}', unshared(200), async (w) => ({ id: (await share(w.owner, 'note', w.note)).id, body: { expiresAt: null } })],
  ['GET /shares', personal(200)],
  ['GET /shares', ownerOnly(200), (w) => ({ query: { itemId: w.note.id } })],
  ['GET /shares/with-me', personal(200)],
  ['DELETE /shares/{id}', unshared(204), (w) => share(w.owner, 'note', w.note)],
  ['GET /s/{token}', open(200), (w) => ({ token: w.linkToken })],
  ['GET /s/{token}/preview', open(415), (w) => ({ token: w.linkToken, query: { id: w.file.id } })],
  ['GET /s/{token}/preview', open(404), (w) => ({ token: w.linkToken, query: { id: w.privateFile.id } })],
  ['GET /s/{token}/archive', open(200), (w) => ({ token: w.linkToken })],
  ['GET /s/{token}/content', open(200), (w) => ({ token: w.linkToken, query: { id: w.file.id } })],
  ['GET /s/{token}/content', open(404), (w) => ({ token: w.linkToken, query: { id: w.privateFile.id } })],

  ['DELETE /me', personal(204, 400), ({ owner: { post, email } }) => post('/auth/code', { email }).then(() => ({ body: { email, code: '123456' } }))],
];

const listeners = ['ok', 'ok', 'ok', 'unauthorized', 'notFound', 'notFound', 'accountDeleted'];

export const events: Case[] = [
  ['note:join', listeners],
  ['note:history', listeners, () => ({ since: 1 })],
  ['note:cursor', listeners, () => ({ index: 0 })],
  [
    'note:update',
    ['ok', 'ok', 'forbidden', ...listeners.slice(3)],
    () => ({ version: 1, delta: [{ insert: SHARED }], editId: randomUUID() }),
  ],
  ['note:leave', ['ok', 'ok', 'ok', 'unauthorized', 'ok', 'ok', 'accountDeleted']],
];
