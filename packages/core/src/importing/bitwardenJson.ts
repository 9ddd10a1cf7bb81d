import { Failure } from '@docvault/protocol';
import { z } from 'zod';

import type { Entry, Extra, Reading } from './entry';
import { requireImportableCount } from './limits';
import { CONTINUATION } from '../passwords';
import type { LoginField } from '../vault';

const Text = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => String(value ?? ''));
const listOf = <Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

const Folders = listOf(z.object({ id: Text, name: Text }));
const Export = z.object({ folders: Folders, collections: Folders, items: z.array(z.unknown()) });
const Encrypted = z.object({ encrypted: z.literal(true) });

const Item = z.looseObject({
  type: z.coerce.number(),
  name: Text,
  notes: Text,
  folderId: Text,
  collectionIds: listOf(Text),
  fields: listOf(z.object({ name: Text, value: Text })),
  login: z.preprocess(
    (login) => login ?? {},
    z.looseObject({
      uris: listOf(z.object({ uri: Text })),
      username: Text,
      password: Text,
      totp: Text,
    })
  ),
});

/** Dates, kinds and ids, which mean something only to Bitwarden. */
const BOOKKEEPING =
  /^(id|organizationId|type|key|reprompt|(creation|revision|passwordRevision|lastUsed)Date)$/;
const MAX_DEPTH = 4;

/** Cards, identities, keys, earlier passwords, and whatever Bitwarden adds next. */
function extrasIn(value: unknown, path: string[] = []): Extra[] {
  if (value === null || value === false) return [];
  if (typeof value !== 'object' || path.length === MAX_DEPTH)
    return [[path.join('.'), typeof value === 'string' ? value : JSON.stringify(value)]];
  return Object.entries(value).flatMap(([key, inner]) =>
    BOOKKEEPING.test(key) ? [] : extrasIn(inner, [...path, key])
  );
}

function entryOf(item: z.output<typeof Item>, folders: Map<string, string>): Entry {
  const { name, notes, folderId, collectionIds, fields, login, ...rest } = item;
  const { uris, username, password, totp, ...restOfLogin } = login;
  const [firstUrl = '', ...otherUrls] = uris.map(({ uri }) => uri);
  const own = { name, url: firstUrl, username, password, notes };
  const custom: Extra[] = [];
  for (const field of fields) {
    const continued = CONTINUATION.exec(field.name)?.[1] as LoginField | undefined;
    if (continued) own[continued] += field.value;
    else custom.push(['', `${field.name}: ${field.value}`]);
  }
  const { url, ...entry } = own;
  const filed = [folderId, ...collectionIds].map((id): Extra => ['Folder', folders.get(id) ?? '']);
  return {
    ...entry,
    addresses: [url, ...otherUrls],
    extras: [['TOTP', totp], ...custom, ...filed, ...extrasIn(restOfLogin), ...extrasIn(rest)],
  };
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's message would quote the file.
    throw new Failure('importJsonBroken');
  }
}

/** Bitwarden's JSON, which our own export is too. */
export function readBitwardenJson(text: string): Reading[] {
  const json = parse(text);
  if (Encrypted.safeParse(json).success) throw new Failure('importEncrypted');
  const { data } = Export.safeParse(json);
  if (!data) throw new Failure('importUnknown');
  requireImportableCount(data.items.length);
  const items = data.items.map((item) => Item.safeParse(item).data);
  // Other programs write a list of `items` too.
  if (items.length > 0 && !items.some(Boolean)) throw new Failure('importUnknown');
  const folders = new Map([...data.folders, ...data.collections].map(({ id, name }) => [id, name]));
  return items.map((item, index) => ({
    position: index + 1,
    entry: item && entryOf(item, folders),
  }));
}
