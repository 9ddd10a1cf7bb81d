import { z } from 'zod';

import type { Endpoints } from './endpoint';
import { ItemName } from './names';
import { ById, Email, Id, pageOf, PageQuery, Timestamp } from './primitives';
import { PreviewQuery } from './reading';
import { Selection } from './selections';

export const ItemType = z.enum(['file', 'folder', 'note']);
export type ItemType = z.infer<typeof ItemType>;

/** A selection is shared by a link only. */
export const SharedType = z.enum([...ItemType.options, 'selection']);
export type SharedType = z.infer<typeof SharedType>;

export const ShareRole = z.enum(['viewer', 'editor']);
export type ShareRole = z.infer<typeof ShareRole>;

/** What a user is to an item that they may see. */
export const Role = z.enum([...ShareRole.options, 'owner']);
export type Role = z.infer<typeof Role>;

export const Share = z.object({
  id: Id,
  itemType: SharedType,
  /** For a selection, the share's own id. */
  itemId: Id,
  selection: z
    .object({ name: z.string(), itemIds: z.array(Id) })
    .nullable()
    .default(null),
  inviteeEmail: z.string().nullable(),
  /** Null for a link, and until the invited address first signs in. */
  inviteeUserId: Id.nullable(),
  linkToken: z.string().nullable(),
  url: z.string().nullable(),
  role: ShareRole,
  createdAt: Timestamp,
  /** Past it, a link answers as a revoked one. */
  expiresAt: Timestamp.nullable().default(null),
  revokedAt: Timestamp.nullable(),
  /** In the list of an item's shares, the folder or the selection that this one was made for. */
  inheritedFrom: z.object({ id: Id, name: z.string() }).nullable().default(null),
});
export type Share = z.infer<typeof Share>;

export const ReceivedShare = Share.extend({
  itemType: ItemType,
  ownerEmail: z.string(),
  name: z.string(),
  /** Null unless the item is a file. */
  mime: z.string().nullable(),
  sizeBytes: z.number().nullable(),
});
export type ReceivedShare = z.infer<typeof ReceivedShare>;

const Expiry = z.iso.datetime({ offset: true }).nullable();

export const NewShare = z
  .object({
    id: Id.optional(),
    itemType: ItemType,
    itemId: Id,
    role: ShareRole,
    inviteeEmail: Email.nullish(),
    expiresAt: Expiry.optional(),
  })
  .refine(({ role, inviteeEmail }) => Boolean(inviteeEmail) || role === 'viewer', {
    path: ['role'],
    error: 'A link gives view access only',
  })
  .refine(({ expiresAt, inviteeEmail }) => !(expiresAt && inviteeEmail), {
    path: ['expiresAt'],
    error: 'Only a link can expire',
  });
export type NewShare = z.infer<typeof NewShare>;

export const NewSelectionLink = Selection.safeExtend({
  id: Id.optional(),
  /** The title of its page. */
  name: ItemName.default('Documents'),
  expiresAt: Expiry.optional(),
});
export type NewSelectionLink = z.infer<typeof NewSelectionLink>;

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
  linkSelection: {
    method: 'POST',
    path: '/shares/selection',
    summary: 'Makes one link for several files and folders',
    body: NewSelectionLink,
    reply: Share,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/shares/:id',
    summary: 'Changes when a link expires; null is never',
    params: ById,
    body: z.object({ expiresAt: Expiry }),
    reply: Share,
    repeatable: true,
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
  linkArchive: {
    ...publicLink,
    path: '/s/:token/archive',
    summary: "A streamed ZIP of a public link's folder or selection",
  },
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
