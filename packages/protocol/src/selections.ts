import { z } from 'zod';

import type { Endpoints } from './endpoint';
import { ErrorReply } from './errors';
import { limits } from './limits';
import { PaperType } from './papers';
import { Id, Ticket } from './primitives';

const Ids = z.array(Id).max(limits.selectionItems).default([]);

/** Files and folders from anywhere in a drive. */
export const Selection = z
  .object({ fileIds: Ids, folderIds: Ids })
  .refine(({ fileIds, folderIds }) => fileIds.length + folderIds.length > 0, {
    path: ['fileIds'],
    error: 'Name at least one file or folder',
  });
export type Selection = z.infer<typeof Selection>;

export const Language = z.enum(['en', 'fr']);
export type Language = z.infer<typeof Language>;

export const NewArchive = Selection.safeExtend({
  /** Adds a CSV of the caller's papers among the files. */
  withTable: z.boolean().default(false),
  /** Of the spreadsheet that will open the table. By default, the request's `Accept-Language`. */
  language: Language.optional(),
});
export type NewArchive = z.infer<typeof NewArchive>;

export const ArchiveTicket = Ticket.extend({ name: z.string() });
export type ArchiveTicket = z.infer<typeof ArchiveTicket>;

export const archivesApi = {
  create: {
    method: 'POST',
    path: '/archives',
    summary: 'A short-lived absolute address for a ZIP of files and folders',
    body: NewArchive,
    reply: ArchiveTicket,
    repeatable: true,
  },
  byTicket: {
    method: 'GET',
    path: '/archives/:ticket',
    summary: 'A streamed ZIP, for the holder of a ticket',
    open: true,
    params: z.object({ ticket: z.string() }),
  },
} satisfies Endpoints;

/** A null `folderId` is the root. */
export const BulkAction = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['trash', 'restore', 'deleteForGood', 'dismissPaper']) }),
  z.object({ kind: z.enum(['move', 'copy']), folderId: Id.nullable() }),
  z.object({ kind: z.literal('filePaper'), type: PaperType.optional() }),
]);
export type BulkAction = z.infer<typeof BulkAction>;

export const BulkItem = z.object({
  type: z.enum(['file', 'folder']),
  id: Id,
  /** With it, a copy that is asked for twice is made once. */
  copyId: Id.optional(),
});
export type BulkItem = z.infer<typeof BulkItem>;

export const Refusal = ErrorReply.shape.error.extend({ id: Id });
export type Refusal = z.infer<typeof Refusal>;

export const bulkApi = {
  run: {
    method: 'POST',
    path: '/bulk',
    summary: 'Does one thing to many items, and names those for which it was refused',
    body: z.object({ action: BulkAction, items: z.array(BulkItem).max(limits.bulkItems) }),
    reply: z.object({ refusals: z.array(Refusal) }),
    repeatable: true,
  },
} satisfies Endpoints;
