import { Failure, MINUTE, SECOND, type FailureCode } from '@docvault/protocol';

import type { QueuedUpload } from './records';

/** These pass without the user's help, however long that takes. */
const PASSING: FailureCode[] = [
  'offline',
  'badReply',
  'signedOut',
  'tooManyRequests',
  'deviceFull',
  'serverDiskFull',
  'quotaReserve',
];
/** These deserve a few more tries: the server may have dropped an idle upload, or had a fault. */
const DOUBTFUL: FailureCode[] = ['internal', 'notFound', 'chunksMissing', 'unauthorized'];
const DOUBTFUL_ATTEMPTS = 4;

export const canRetry = ({ reason }: QueuedUpload): boolean =>
  reason !== undefined && reason !== 'fileTooLarge' && reason !== 'notCopied';

export const reasonOf = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'internal';

/** How long an upload rests before its next attempt, or null if it has failed. */
export function restAfter(reason: FailureCode, attempts: number): number | null {
  const passes =
    PASSING.includes(reason) || (DOUBTFUL.includes(reason) && attempts < DOUBTFUL_ATTEMPTS);
  return passes ? Math.min(2 ** attempts * SECOND, 5 * MINUTE) : null;
}
