import type { ItemType, ShareRole } from '@docvault/protocol';

export interface ShareTables {
  shares: {
    id: string;
    ownerId: string;
    itemType: ItemType;
    /** One of these three names the item, so that its shares go when it goes. */
    fileId: string | null;
    folderId: string | null;
    noteId: string | null;
    inviteeEmail: string | null;
    inviteeUserId: string | null;
    linkHash: string | null;
    linkToken: Buffer | null;
    role: ShareRole;
    createdAt: number;
    revokedAt: number | null;
  };
  /** One row for each invitation mailed in the last day. */
  invitationMails: { id: string; ownerId: string; sentAt: number };
}
