import { z } from 'zod';

/** Every refusal that the server can give, with its HTTP status. */
export const errorStatus = {
  invalidRequest: 400,
  tooDeep: 400,
  invalidCode: 401,
  invalidTotp: 401,
  totpRequired: 401,
  unauthorized: 401,
  signedOut: 401,
  accountDeleted: 403,
  forbidden: 403,
  notFound: 404,
  noVault: 404,
  alreadyRunning: 409,
  chunkMismatch: 409,
  chunksMissing: 409,
  conflict: 409,
  folderCycle: 409,
  loginFailed: 409,
  nameTaken: 409,
  notDue: 409,
  stale: 409,
  staleCredentials: 409,
  gone: 410,
  contentChanged: 412,
  fileTooLarge: 413,
  storageFull: 413,
  tooLarge: 413,
  tooManyAppPasswords: 413,
  tooManyItems: 413,
  tooManyNotes: 413,
  tooManySelected: 413,
  vaultFull: 413,
  noPreview: 415,
  invalidRange: 416,
  damagedFile: 422,
  needsPassword: 422,
  locked: 423,
  tooManyRequests: 429,
  internal: 500,
  mailFailed: 503,
  serverDiskFull: 507,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const ErrorReply = z.object({
  error: z.object({
    // Read as any text, since a later server may have added a code.
    code: z.string() as z.ZodType<ErrorCode>,
    message: z.string(),
    retryAt: z.iso.datetime().optional(),
  }),
});
export type ErrorReply = z.infer<typeof ErrorReply>;
