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
  fileTooLarge: 413,
  storageFull: 413,
  tooLarge: 413,
  tooManyNotes: 413,
  vaultFull: 413,
  invalidRange: 416,
  locked: 423,
  tooManyRequests: 429,
  internal: 500,
  mailFailed: 503,
  serverDiskFull: 507,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const ErrorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), retryAt: z.iso.datetime().optional() }),
});
export type ErrorReply = z.infer<typeof ErrorReply>;

/** An expected failure. The app translates `code`; `message` is for other clients and developers. */
export class Failure<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string = code,
    readonly retryAt?: string
  ) {
    super(message);
  }
}

/** A failure that crosses the wire. */
export class ApiError extends Failure<ErrorCode> {}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Failure && codes.includes(error.code);
}
