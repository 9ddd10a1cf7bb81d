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
