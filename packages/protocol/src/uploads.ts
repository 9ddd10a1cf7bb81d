import { z } from 'zod';

import { File, FileSource } from './drive';
import type { Endpoints } from './endpoint';
import { ItemName } from './names';
import { ById, Id, pageOf, PageQuery, Timestamp } from './primitives';

/** Pickers give odd types or none, which is no reason to refuse a file. */
export const Mime = z
  .string()
  .max(255)
  .overwrite(
    (mime) =>
      /^[\w.+-]+\/[\w.+-]+(?=\s*(;|$))/.exec(mime.trim().toLowerCase())?.[0] ??
      'application/octet-stream'
  );

const SourceRef = z.string().min(1).max(512);

/** In any time zone, so long as its year has four digits in UTC too. */
const OwnDate = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((date) => new Date(date).toISOString())
  .pipe(Timestamp);

const Sha256 = z
  .string()
  .toLowerCase()
  .regex(/^[\da-f]{64}$/, 'Expected a SHA-256 in hexadecimal');

export const NewUpload = z.object({
  id: Id.optional(),
  name: ItemName,
  mime: Mime,
  sizeBytes: z.number().int().min(0),
  folderId: Id.nullish(),
  source: FileSource.exclude(['connector']).default('manual'),
  /** Names the original on the device. One that was ever uploaded is skipped. */
  sourceRef: SourceRef.optional(),
  modifiedAt: OwnDate.optional(),
  /**
   * The file whose content this becomes. If that file no longer has this SHA-256, the upload becomes
   * a "(conflict)" file beside it; if it was trashed or deleted, a new file.
   */
  replaces: z.object({ fileId: Id, sha256: Sha256 }).optional(),
});
export type NewUpload = z.infer<typeof NewUpload>;

/** Holds a `WholeFile` as percent-encoded JSON. In the address, its name would reach proxies' logs. */
export const WHOLE_FILE_HEADER = 'docvault-file';
export const WholeFile = NewUpload.omit({ id: true });
export type WholeFile = z.infer<typeof WholeFile>;

const Skipped = z.object({ skipped: z.literal(true) });

/** `id` will be that of a new file. A completed upload has received every chunk; an empty file has none. */
export const Upload = z.object({ id: Id, chunkBytes: z.number(), received: z.array(z.number()) });
export type Upload = z.infer<typeof Upload>;

/** An upload that holds room in the caller's quota. */
export const UnfinishedUpload = z.object({
  id: Id,
  name: z.string(),
  sizeBytes: z.number(),
  folderId: Id.nullable(),
  /** The caller, or an editor. */
  uploaderId: Id,
  /** When it began, or last received a chunk. */
  touchedAt: Timestamp,
});
export type UnfinishedUpload = z.infer<typeof UnfinishedUpload>;

export const uploadsApi = {
  list: {
    method: 'GET',
    path: '/uploads',
    summary: "The unfinished uploads that hold room in the caller's quota",
    query: PageQuery,
    reply: pageOf(UnfinishedUpload),
  },
  cancelAll: {
    method: 'DELETE',
    path: '/uploads',
    summary: "Cancels every upload that holds room in the caller's quota",
  },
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
    summary: `Stores a file of up to 8 MiB in one call. Its ${WHOLE_FILE_HEADER} header describes it.`,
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
