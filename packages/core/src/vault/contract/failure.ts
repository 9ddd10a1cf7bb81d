import { Failure } from '@docvault/protocol';

import type { VaultFailureCode } from './types';

/** It carries a code and nothing else, so that no secret can reach a log through it. */
export class VaultFailure extends Failure<VaultFailureCode> {}
