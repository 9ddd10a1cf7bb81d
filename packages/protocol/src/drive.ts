import { z } from 'zod';

import type { Endpoints } from './endpoint';
import { ItemName } from './names';
import { ById, Id, pageOf, PageQuery, Ticket, Timestamp } from './primitives';

export const FileSource = z.enum(['manual', 'cameraBackup', 'connector']);
export type FileSource = z.infer<typeof FileSource>;

const SyncState = z.enum(['pending', 'uploading', 'synced', 'failed']);

export const File = z.object({
  id: Id,
  ownerId: Id,
  folderId: Id.nullable(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  /** Lower-case hexadecimal. It changes with the content, so cache the bytes by it. */
  sha256: z.string(),
  /** Always `synced` from the server; the other states exist in a device's queue. */
  syncState: SyncState,
  source: FileSource,
  connectorAccountId: Id.nullable(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
  /** The original's own date, or its arrival if none was given. */
  modifiedAt: Timestamp,
  /** From a photo's metadata. It is filled in after the upload. */
  takenAt: Timestamp.nullable(),
  /** Also set on everything inside a trashed folder. */
  trashedAt: Timestamp.nullable(),
});
export type File = z.infer<typeof File>;

/** An earlier content of a file. */
export const FileVersion = File.pick({
  id: true,
  mime: true,
  sizeBytes: true,
  sha256: true,
  modifiedAt: true,
}).extend({ replacedAt: Timestamp });
export type FileVersion = z.infer<typeof FileVersion>;

export const Folder = z.object({
  id: Id,
  ownerId: Id,
  parentId: Id.nullable(),
  name: z.string(),
  createdAt: Timestamp,
  trashedAt: Timestamp.nullable(),
});
export type Folder = z.infer<typeof Folder>;

export const DriveItem = z.discriminatedUnion('type', [
  File.extend({ type: z.literal('file') }),
  Folder.extend({ type: z.literal('folder') }),
]);
export type DriveItem = z.infer<typeof DriveItem>;

/** An item as it now is, or the id of one that was deleted for good. */
export const Change = z.discriminatedUnion('type', [
  ...DriveItem.options,
  z.object({ type: z.literal('deleted'), id: Id }),
]);
export type Change = z.infer<typeof Change>;

export const Changes = z.object({
  changes: z.array(Change),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The server cannot go on from the given cursor: drop the cache, then apply `changes`. */
  reset: z.boolean(),
  /** With `reset`: the cursor is merely too old. Otherwise, the server was restored to before it. */
  expired: z.literal(true).optional(),
});
export type Changes = z.infer<typeof Changes>;

/** With `download`, a browser saves even a type that it could show. */
const ContentQuery = z.object({ download: z.string().optional() });

/** Its address stays on the bytes that have this SHA-256, even once the file has others. */
const ContentTicket = Ticket.extend({ sha256: z.string() });
export type ContentTicket = z.infer<typeof ContentTicket>;

export const filesApi = {
  list: {
    method: 'GET',
    path: '/files',
    summary: 'The files of a folder, or of the root',
    query: PageQuery.extend({ folderId: Id.optional() }),
    reply: pageOf(File),
  },
  recent: {
    method: 'GET',
    path: '/files/recent',
    summary: 'The files that arrived last',
    query: PageQuery.extend({ limit: PageQuery.shape.limit.unwrap().default(20) }),
    reply: pageOf(File),
  },
  get: { method: 'GET', path: '/files/:id', summary: 'One file', params: ById, reply: File },
  update: {
    method: 'PATCH',
    path: '/files/:id',
    summary: 'Renames or moves a file; a null folderId is the root',
    params: ById,
    body: z.object({ name: ItemName.optional(), folderId: Id.nullish() }),
    reply: File,
    repeatable: true,
  },
  copy: {
    method: 'POST',
    path: '/files/:id/copy',
    summary: 'Copies a file beside itself, or into a folder; a null folderId is the root',
    params: ById,
    body: z.object({ id: Id.optional(), folderId: Id.nullish() }).nullish(),
    reply: File,
    status: 201,
  },
  trash: { method: 'DELETE', path: '/files/:id', summary: 'Trashes a file', params: ById },
  content: {
    method: 'GET',
    path: '/files/:id/content',
    summary: 'The bytes of a file, with Range, ETag and If-Match',
    params: ById,
  },
  ticket: {
    method: 'POST',
    path: '/files/:id/ticket',
    summary: 'A short-lived absolute address for the bytes, for players and browsers',
    params: ById,
    reply: ContentTicket,
    repeatable: true,
  },
  contentByTicket: {
    method: 'GET',
    path: '/content/:ticket',
    summary: 'The bytes of a file, for the holder of a ticket',
    open: true,
    params: z.object({ ticket: z.string() }),
    query: ContentQuery,
  },
} satisfies Endpoints;

const ByVersion = ById.extend({ versionId: Id });

export const versionsApi = {
  list: {
    method: 'GET',
    path: '/files/:id/versions',
    summary: 'The earlier contents of a file, latest first',
    params: ById,
    query: PageQuery,
    reply: pageOf(FileVersion),
  },
  content: {
    method: 'GET',
    path: '/files/:id/versions/:versionId/content',
    summary: 'The bytes of a version, with Range and ETag',
    params: ByVersion,
  },
  ticket: {
    method: 'POST',
    path: '/files/:id/versions/:versionId/ticket',
    summary: 'A short-lived absolute address for the bytes of a version',
    params: ByVersion,
    reply: ContentTicket,
    repeatable: true,
  },
  restore: {
    method: 'POST',
    path: '/files/:id/versions/:versionId/restore',
    summary: 'Gives a file this content again, and keeps its present one as a version',
    params: ByVersion,
    reply: File,
    repeatable: true,
  },
  remove: {
    method: 'DELETE',
    path: '/files/:id/versions/:versionId',
    summary: 'Deletes a version for good',
    params: ByVersion,
  },
  clear: {
    method: 'DELETE',
    path: '/files/:id/versions',
    summary: 'Deletes all the versions of a file for good',
    params: ById,
  },
  clearAll: {
    method: 'DELETE',
    path: '/versions',
    summary: "Deletes the versions of all the caller's files for good",
  },
} satisfies Endpoints;

export const foldersApi = {
  list: {
    method: 'GET',
    path: '/folders',
    summary: 'The folders of a folder, or of the root',
    query: PageQuery.extend({ parentId: Id.optional() }),
    reply: pageOf(Folder),
  },
  get: { method: 'GET', path: '/folders/:id', summary: 'One folder', params: ById, reply: Folder },
  create: {
    method: 'POST',
    path: '/folders',
    summary: 'Creates a folder',
    body: z.object({ id: Id.optional(), name: ItemName, parentId: Id.nullish() }),
    reply: Folder,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/folders/:id',
    summary: 'Renames or moves a folder; a null parentId is the root',
    params: ById,
    body: z.object({ name: ItemName.optional(), parentId: Id.nullish() }),
    reply: Folder,
    repeatable: true,
  },
  trash: {
    method: 'DELETE',
    path: '/folders/:id',
    summary: 'Trashes a folder and what it holds',
    params: ById,
  },
} satisfies Endpoints;

export const trashApi = {
  list: {
    method: 'GET',
    path: '/trash',
    summary: 'What was trashed, latest first, without the content of trashed folders',
    query: PageQuery,
    reply: pageOf(DriveItem),
  },
  restore: {
    method: 'POST',
    path: '/trash/:id/restore',
    summary: 'Puts an item back, in the root if its folder is gone, renamed if its name is taken',
    params: ById,
    reply: DriveItem,
    repeatable: true,
  },
  remove: {
    method: 'DELETE',
    path: '/trash/:id',
    summary: 'Deletes one trashed item for good',
    params: ById,
  },
  empty: { method: 'DELETE', path: '/trash', summary: 'Deletes all trashed items for good' },
} satisfies Endpoints;

export const changesApi = {
  list: {
    method: 'GET',
    path: '/changes',
    summary: "Changes to the caller's own files and folders since a cursor",
    query: PageQuery,
    reply: Changes,
  },
} satisfies Endpoints;
