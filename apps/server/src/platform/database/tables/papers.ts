import type { PaperType } from '@docvault/protocol';
import type { Generated } from 'kysely';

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
    /** 1 once a person has chosen its payment, or that it has none. */
    linkedByHand: Generated<number>;
    slug: string | null;
    createdAt: number;
  };
  /** Files that read as papers, and that their owner does not want offered. */
  dismissedPapers: { fileId: string };
}
