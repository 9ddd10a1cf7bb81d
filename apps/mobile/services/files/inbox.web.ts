import type { LocalFile } from '@docvault/core/drive';

export const listInbox = (): LocalFile[] => [];

export function removeFromInbox(): void {}
