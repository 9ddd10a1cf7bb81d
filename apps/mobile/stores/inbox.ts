import type { LocalFile } from '@docvault/core/drive';
import { create } from 'zustand';

import { listInbox, removeFromInbox } from '~/services/files/inbox';

/** What other apps have shared with this one. */
export const useInbox = create<{ files: LocalFile[] }>(() => ({ files: [] }));

export function readInbox(): void {
  useInbox.setState({ files: listInbox().sort((a, b) => a.name.localeCompare(b.name)) });
}

export function dropFromInbox(files: LocalFile[]): void {
  files.forEach(removeFromInbox);
  readInbox();
}
