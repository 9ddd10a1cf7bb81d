import { z } from 'zod';

import { File } from './drive';
import type { Endpoints } from './endpoint';
import { ById, Id, pageOf, PageQuery, Sought, Ticket } from './primitives';

export const PreviewQuery = z.object({
  /** At most 256 or 1,600 pixels on its longer side. */
  size: z.enum(['small', 'large']).default('small'),
  page: z.coerce.number<number>().int().min(1).default(1),
});
export type PreviewQuery = z.infer<typeof PreviewQuery>;

/** With `sha256`, the answer is about those bytes, the file's or a version's, and can be cached by it. */
const OfContent = z.object({ sha256: z.string().max(64).optional() });

export const previewsApi = {
  get: {
    method: 'GET',
    path: '/files/:id/preview',
    summary: 'An upright JPEG of a picture, or of a page of a PDF or an e-invoice',
    params: ById,
    query: PreviewQuery.extend(OfContent.shape),
  },
  pages: {
    method: 'GET',
    path: '/files/:id/pages',
    summary: 'How many pages of a file have a preview',
    params: ById,
    query: OfContent,
    reply: z.object({ pages: z.number() }),
  },
  ticket: {
    method: 'POST',
    path: '/previews/ticket',
    summary:
      "A short-lived absolute address that, followed by /<file id>, gives that file's preview",
    reply: Ticket,
    repeatable: true,
  },
  byTicket: {
    method: 'GET',
    path: '/previews/:ticket/:id',
    summary: "A file's preview, for the holder of a ticket",
    open: true,
    params: ById.extend({ ticket: z.string() }),
    query: PreviewQuery,
  },
} satisfies Endpoints;

export const SearchQuery = PageQuery.extend({
  ...Sought.shape,
  limit: PageQuery.shape.limit.unwrap().default(50),
});
export type SearchQuery = z.infer<typeof SearchQuery>;

export const SearchResult = z.object({
  file: File,
  /** Plain text: a line of the document, or its paper's fields. Empty if only the name matches. */
  snippet: z.string(),
});
export type SearchResult = z.infer<typeof SearchResult>;

export const FoundNote = z.object({ id: Id, title: z.string(), snippet: z.string() });
export type FoundNote = z.infer<typeof FoundNote>;

export const searchApi = {
  list: {
    method: 'GET',
    path: '/search',
    summary:
      "Files where every word of q starts a word of the name, the text or the paper's fields",
    query: SearchQuery,
    reply: pageOf(SearchResult),
  },
  notes: {
    method: 'GET',
    path: '/search/notes',
    summary: 'The latest notes where every word of q starts a word of the title or the text',
    query: Sought,
    reply: z.object({ items: z.array(FoundNote) }),
  },
} satisfies Endpoints;
