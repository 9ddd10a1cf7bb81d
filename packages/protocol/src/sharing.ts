import { z } from 'zod';

import type { Endpoints } from './endpoint';
import { ById, Email, Id, pageOf, PageQuery, Timestamp } from './primitives';
import { PreviewQuery } from './reading';

export const ItemType = z.enum(['file', 'folder', 'note']);
export type ItemType = z.infer<typeof ItemType>;

export const ShareRole = z.enum(['viewer', 'editor']);
export type ShareRole = z.infer<typeof ShareRole>;

/** What a user is to an item that they may see. */
export const Role = z.enum([...ShareRole.options, 'owner']);
export type Role = z.infer<typeof Role>;

export const Share = z.object({
  id: Id,
  itemType: ItemType,
  itemId: Id,
  inviteeEmail: z.string().nullable(),
  /** Null for a link, and until the invited address first signs in. */
  inviteeUserId: Id.nullable(),
  linkToken: z.string().nullable(),
  url: z.string().nullable(),
  role: ShareRole,
  createdAt: Timestamp,
  revokedAt: Timestamp.nullable(),
  /** In the list of an item's shares, the folder above it that this one was made for. */
  inheritedFrom: z.object({ id: Id, name: z.string() }).nullable().default(null),
});
export type Share = z.infer<typeof Share>;

export const ReceivedShare = Share.extend({
  ownerEmail: z.string(),
  name: z.string(),
  /** Null unless the item is a file. */
  mime: z.string().nullable(),
  sizeBytes: z.number().nullable(),
});
export type ReceivedShare = z.infer<typeof ReceivedShare>;

export const NewShare = z
  .object({
    id: Id.optional(),
    itemType: ItemType,
    itemId: Id,
    role: ShareRole,
    inviteeEmail: Email.nullish(),
  })
  .refine(({ role, inviteeEmail }) => Boolean(inviteeEmail) || role === 'viewer', {
    path: ['role'],
    error: 'A link gives view access only',
  });
export type NewShare = z.infer<typeof NewShare>;

const publicLink = {
  method: 'GET',
  open: true,
  params: z.object({ token: z.string() }),
  query: z.object({ id: Id.optional(), download: z.string().optional() }),
} as const;

export const sharesApi = {
  create: {
    method: 'POST',
    path: '/shares',
    summary: "Invites an address or changes a member's role; with no address, makes a link",
    body: NewShare,
    reply: Share,
    status: 201,
  },
  list: {
    method: 'GET',
    path: '/shares',
    summary: 'The members and links of an item, inherited ones included, or all of the user’s',
    query: PageQuery.extend({ itemId: Id.optional() }),
    reply: pageOf(Share),
  },
  withMe: {
    method: 'GET',
    path: '/shares/with-me',
    summary: 'What others share with the user',
    query: PageQuery,
    reply: pageOf(ReceivedShare),
  },
  revoke: {
    method: 'DELETE',
    path: '/shares/:id',
    summary: 'Revokes a share or, for its member, leaves it',
    params: ById,
  },
  linkPage: {
    ...publicLink,
    path: '/s/:token',
    query: publicLink.query.extend({ cursor: z.string().optional() }),
    summary: 'The page of a public link',
  },
  linkContent: { ...publicLink, path: '/s/:token/content', summary: 'The bytes of a public link' },
  linkPreview: {
    ...publicLink,
    path: '/s/:token/preview',
    query: PreviewQuery.extend({ id: Id.optional() }),
    summary: "The preview of a public link's file",
  },
} satisfies Endpoints;

export interface ShareServerEvents {
  /** The user's right to an item has ended or changed. */
  'share:revoked': (event: { itemType: ItemType; itemId: string }) => void;
}
