import { z } from 'zod';

import type { Endpoints } from './endpoint';
import { ItemName } from './names';
import { ById, Id, pageOf, PageQuery, Ticket, Timestamp } from './primitives';

/** Pickers give odd types or none, which is no reason to refuse a file. */
const Mime = z
  .string()
  .max(255)
  .overwrite(
    (mime) =>
      /^[\w.+-]+\/[\w.+-]+(?=\s*(;|$))/.exec(mime.trim().toLowerCase())?.[0] ??
      'application/octet-stream'
  );

const SourceRef = z.string().min(1).max(512);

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
  /** Lower-case hexadecimal. */
  sha256: z.string(),
  /** Always `synced` from the server; the other states exist in a device's queue. */
  syncState: SyncState,
  source: FileSource,
  connectorAccountId: Id.nullable(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
  /** Also set on everything inside a trashed folder. */
  trashedAt: Timestamp.nullable(),
});
export type File = z.infer<typeof File>;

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
  /** The server was restored to before the given cursor: drop the cache, then apply `changes`. */
  reset: z.boolean(),
});
export type Changes = z.infer<typeof Changes>;

export const NewUpload = z.object({
  id: Id.optional(),
  name: ItemName,
  mime: Mime,
  sizeBytes: z.number().int().min(0),
  folderId: Id.nullish(),
  source: FileSource.exclude(['connector']).default('manual'),
  /** Names the original on the device. One that was ever uploaded is skipped. */
  sourceRef: SourceRef.optional(),
});
export type NewUpload = z.infer<typeof NewUpload>;

/** Holds a `WholeFile` as percent-encoded JSON. In the address, its name would reach proxies' logs. */
export const WHOLE_FILE_HEADER = 'docvault-file';
export const WholeFile = NewUpload.omit({ id: true });
export type WholeFile = z.infer<typeof WholeFile>;

const Skipped = z.object({ skipped: z.literal(true) });

/** `id` is the future file's. A completed upload has received every chunk; an empty file has none. */
export const Upload = z.object({ id: Id, chunkBytes: z.number(), received: z.array(z.number()) });
export type Upload = z.infer<typeof Upload>;

export const uploadsApi = {
  start: {
    method: 'POST',
    path: '/uploads',
    summary: 'Starts an upload and reserves its quota, or answers 200 for a known sourceRef',
    body: NewUpload,
    reply: z.union([Upload, Skipped]),
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/uploads/:id',
    summary: 'The chunks received so far',
    params: ById,
    reply: Upload,
  },
  cancel: { method: 'DELETE', path: '/uploads/:id', summary: 'Cancels an upload', params: ById },
  putChunk: {
    method: 'PUT',
    path: '/uploads/:id/chunks/:n',
    summary: 'Stores chunk n, counted from 0, sent as application/octet-stream',
    params: z.object({ id: Id, n: z.coerce.number<number>().int().min(0) }),
  },
  putWhole: {
    method: 'PUT',
    path: '/uploads/:id',
    summary: `Stores a file of up to 1 MiB in one call. Its ${WHOLE_FILE_HEADER} header describes it.`,
    params: ById,
    reply: z.union([File, Skipped]),
  },
  complete: {
    method: 'POST',
    path: '/uploads/:id/complete',
    summary: 'Turns the chunks into a file',
    params: ById,
    reply: File,
    repeatable: true,
  },
  knownRefs: {
    method: 'POST',
    path: '/uploads/known',
    summary: 'Says which of these sourceRefs were ever uploaded',
    body: z.object({ sourceRefs: z.array(SourceRef).max(1000) }),
    reply: z.object({ known: z.array(z.string()) }),
    repeatable: true,
  },
} satisfies Endpoints;

/** With `download`, a browser saves even a type that it could show. */
const ContentQuery = z.object({ download: z.string().optional() });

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
  trash: { method: 'DELETE', path: '/files/:id', summary: 'Trashes a file', params: ById },
  content: {
    method: 'GET',
    path: '/files/:id/content',
    summary: 'The bytes of a file, with Range and ETag',
    params: ById,
  },
  ticket: {
    method: 'POST',
    path: '/files/:id/ticket',
    summary: 'A short-lived absolute address for the bytes, for players and browsers',
    params: ById,
    reply: Ticket,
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
