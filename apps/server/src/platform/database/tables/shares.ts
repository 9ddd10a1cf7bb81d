import type { SharedType, ShareRole } from '@docvault/protocol';

export interface ShareTables {
  shares: {
    id: string;
    ownerId: string;
    itemType: SharedType;
    /** One of these three names the item, so that its shares go when it goes. */
    fileId: string | null;
    folderId: string | null;
    noteId: string | null;
    /** Sealed. A selection has it in place of those three. */
    selectionName: Buffer | null;
    inviteeEmail: string | null;
    inviteeUserId: string | null;
    linkHash: string | null;
    linkToken: Buffer | null;
    role: ShareRole;
    createdAt: number;
    expiresAt: number | null;
    revokedAt: number | null;
  };
  /** The files and folders of a selection. An id may outlive its item, and is never given again. */
  selectedItems: { shareId: string; itemId: string };
  /** What the ticket of an archive stands for, as JSON. `sequence` is the owner's change counter. */
  archives: { id: string; ownerId: string; wanted: string; sequence: number; createdAt: number };
  /** One row for each invitation mailed in the last day. */
  invitationMails: { id: string; ownerId: string; sentAt: number };
}
