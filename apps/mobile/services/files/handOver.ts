import type { DriveEntry } from '@docvault/core/drive';
import { shareAsync } from 'expo-sharing';

/** Offers the file at `uri` to other apps. */
export function handOver({ name, mime }: DriveEntry, uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: mime, dialogTitle: name });
}
