import { RunProgress } from '@docvault/protocol';

import type { AccountRow } from './states';
import type { SealingKey } from '../../platform/keys/sealingKey';

const COLUMN = 'connectorAccounts.progress';

export function sealProgress(key: SealingKey, id: string, progress: RunProgress): Buffer {
  return key.seal(COLUMN, id, JSON.stringify(progress));
}

export function openProgress(key: SealingKey, { id, progress }: AccountRow): RunProgress | null {
  return progress && RunProgress.parse(JSON.parse(key.openText(COLUMN, id, progress)));
}
