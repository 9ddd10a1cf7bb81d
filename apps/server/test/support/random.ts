import { randomBytes } from 'node:crypto';

/** Bytes as the API writes them. */
export const random = (bytes: number) => randomBytes(bytes).toString('base64url');
