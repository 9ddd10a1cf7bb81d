import type { DrivePlatform } from '@docvault/core/drive';

import { cameraRoll } from './cameraRoll';
import { createDownloads } from './downloads';
import { createKeptCopies } from './keptCopies';
import { createOutbox } from './outbox';
import { pickerCopies } from './pickerCopies';

export const drivePlatform = (userId: string): DrivePlatform => ({
  outbox: createOutbox(userId),
  keptCopies: createKeptCopies(userId),
  pickerCopies,
  downloads: createDownloads(userId),
  cameraRoll,
});
