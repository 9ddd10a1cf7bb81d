export interface VaultTables {
  vaults: {
    ownerId: string;
    /** Sealed again by the server, so that a stolen database alone allows no password guessing. */
    keyInfo: Buffer;
    keyNonce: string;
    indexCipher: string;
    indexNonce: string;
  };
  vaultItems: {
    ownerId: string;
    id: string;
    cipher: string;
    nonce: string;
    sizeBytes: number;
    updatedAt: number;
  };
}
