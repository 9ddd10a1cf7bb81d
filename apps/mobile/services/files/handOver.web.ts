import type { DriveEntry } from '@docvault/core/drive';

/** The server decides whether the browser shows the file or saves it. */
export async function handOver(_file: DriveEntry, url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}
