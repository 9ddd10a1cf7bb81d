import { z } from 'zod';

import { limits } from './limits';

// Some platforms print UUIDs in upper case; one spelling keeps comparisons and associated data exact.
export const Id = z.guid().toLowerCase();
export const ById = z.object({ id: Id });
export const Timestamp = z.iso.datetime();
export const CalendarDate = z.iso.date();
export const Bytes = z.string().regex(/^[\w-]*$/, 'Expected base64url without padding');
export const Email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const Ticket = z.object({ url: z.string() });

export const Sought = z.object({ q: z.string().max(limits.searchCharacters) });

export const PageQuery = z.object({
  cursor: z.string().max(512).optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.pageItems).default(limits.pageItems),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export async function allPages<Item>(
  readPage: (cursor: string | undefined) => Promise<Page<Item>>
): Promise<Item[]> {
  let items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    items = items.concat(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
