import type { DriveEntry } from '@docvault/core/drive';
import { router } from 'expo-router';
import { create } from 'zustand';

/** The list from which a file was last opened. It has too many ids for an address. */
export const useViewing = create<{ list?: string; ids: string[] }>(() => ({ ids: [] }));

/** The viewer then goes from one to the next of the files `among` which it was. */
export function openFile(id: string, among: readonly Pick<DriveEntry, 'type' | 'id'>[] = []): void {
  const list = String(Date.now());
  useViewing.setState({
    list,
    ids: among.flatMap((each) => (each.type === 'file' ? each.id : [])),
  });
  router.push({ pathname: '/files/[id]', params: { id, list } });
}
