export interface BankTables {
  bankAccounts: {
    id: string;
    ownerId: string;
    connectorAccountId: string;
    /** Sealed. */
    label: Buffer;
    /** Sealed. The whole IBAN is never stored. */
    ibanMasked: Buffer;
    balanceCents: number;
    currency: string;
    /** 1 once the bank no longer lists it. */
    closed: number;
    updatedAt: number;
  };
  transactions: {
    id: string;
    bankAccountId: string;
    date: string;
    amountCents: number;
    /** The label and the category, sealed together. */
    wording: Buffer;
    paperId: string | null;
  };
}
