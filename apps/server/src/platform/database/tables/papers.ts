import type { PaperType } from '@docvault/protocol';

export interface PaperTables {
  papers: {
    id: string;
    ownerId: string;
    fileId: string;
    type: PaperType;
    /** Sealed. */
    issuer: Buffer | null;
    amountCents: number | null;
    currency: string;
    issuedOn: string | null;
    expiresOn: string | null;
    slug: string | null;
    createdAt: number;
  };
}
