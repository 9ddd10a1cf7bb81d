import { z } from 'zod';

import type { RunError } from './connectors';
import type { ErrorCode } from './errors';

/** What goes wrong on a device, with no word from the server. */
export const deviceErrors = [
  'badEmail',
  'badName',
  'badReply',
  'badServerAddress',
  'biometricsChanged',
  'biometricsFailed',
  'cameraDenied',
  'cancelled',
  'credentialsDamaged',
  'credentialsRevoked',
  'deviceCheckFailed',
  'deviceFull',
  'exportFailed',
  'folderGone',
  'inTrash',
  'importArchive',
  'importEmpty',
  'importEncrypted',
  'importJsonBroken',
  'importTooLarge',
  'importUnknown',
  'insecureServerAddress',
  'itemTooLarge',
  'keystoreFailed',
  'loginChanged',
  'loginNameRequired',
  'nameNeeded',
  'noAuthenticator',
  'noScreenLock',
  'noViewer',
  'notCopied',
  'notPages',
  'noteTooLarge',
  'offline',
  'oldPasswordNeeded',
  'paperNeedsFile',
  'passwordBlank',
  'passwordChangeUnknown',
  'passwordRequired',
  'passwordTooShort',
  'passwordsDiffer',
  'pickTooLarge',
  'quotaReserve',
  'serverNotFound',
  'sourceMissing',
  'unknown',
  'unsafeKey',
  'vaultExists',
  'vaultLocked',
  'vaultNeedsAttention',
  'vaultTampered',
  'wrongPassword',
] as const;

/** What the server tells only its operator. */
type OperatorError = 'badSettings' | 'damaged' | 'installFailed' | 'inUse' | 'usage';

/** What one part of the code tells another, and no person reads. */
type InnerError = 'badPasswordLength' | 'noCharacterClass' | 'sentMeanwhile' | 'twin';

export type FailureCode =
  ErrorCode | RunError | (typeof deviceErrors)[number] | OperatorError | InnerError;

/** Read as any text, since a later release may have added a code. */
export const FailureCode = z.string() as z.ZodType<FailureCode>;

/** An expected failure. The app translates `code`; `message` is for other clients and developers. */
export class Failure<Code extends FailureCode = FailureCode> extends Error {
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

export function hasCode(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof Failure && codes.includes(error.code);
}
