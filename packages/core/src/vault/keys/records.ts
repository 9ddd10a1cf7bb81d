import { z } from 'zod';

// The plaintexts of format 1. They are loose, so that a later release's fields survive this one.

const text = z.string().default('');
export const LoginRecord = z.looseObject({
  name: text,
  url: text,
  username: text,
  password: text,
  notes: text,
});

/** A device's id, and the value of its clock at the attempt that wrote something. */
export const Stamp = z.tuple([z.string(), z.number()]);
export type Stamp = z.infer<typeof Stamp>;

export const Clocks = z.record(z.string(), z.number());
export type Clocks = z.infer<typeof Clocks>;

export const IndexEntry = z.looseObject({ nonce: z.string(), stamp: Stamp });
export type IndexEntry = z.infer<typeof IndexEntry>;

export const IndexRecord = z.looseObject({
  items: z.record(z.string(), IndexEntry),
  clocks: Clocks,
  retiredKeys: z.array(z.string()),
});
export type IndexRecord = z.infer<typeof IndexRecord>;

export const CredentialsRecord = z.looseObject({
  fields: z.record(z.string(), z.string()),
  stateKey: z.string(),
  since: z.number().optional(),
});

/** Binds a record to its place, so that a server cannot present it as another. */
export const associatedData = (
  kind: 'key' | 'item' | 'index' | 'connector',
  ownerId: string,
  ...place: string[]
): string => ['docvault', 1, kind, ownerId, ...place].join(':');
