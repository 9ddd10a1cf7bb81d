import type { DrivePlatform } from '@docvault/core/drive';

import { cameraRoll } from './cameraRoll';
import { createDownloads } from './downloads';
import { createOutbox } from './outbox';

export const drivePlatform = (userId: string): DrivePlatform => ({
  outbox: createOutbox(userId),
  downloads: createDownloads(userId),
  cameraRoll,
});
