import type { PaperType } from '@docvault/protocol';

export interface PaperTables {
  papers: {
    id: string;
    ownerId: string;
    fileId: string;
    type: PaperType;
    /** Sealed, as is the issuer. */
    title: Buffer | null;
    issuer: Buffer | null;
    amountCents: number | null;
    currency: string;
    issuedOn: string | null;
    expiresOn: string | null;
    /** The names of the fields that a person or a service gave, with spaces between. */
    settled: string;
    slug: string | null;
    createdAt: number;
  };
}
