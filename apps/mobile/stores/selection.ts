import type { Chosen } from '@docvault/core/selections';
import { router } from 'expo-router';
import { create } from 'zustand';

export interface Placing {
  kind: 'move' | 'copy';
  items: Chosen[];
  onChosen(folderId: string | null): unknown;
}

export const useSelectionWork = create<{
  /** An action that is under way, and how much of it is done, if that is known. */
  work?: { share?: number };
  /** Too many ids for an address. */
  placing?: Placing;
}>(() => ({}));

export function askWhereTo(placing: Placing): void {
  useSelectionWork.setState({ placing });
  router.push('/files/place');
}

/** While `work` runs, the selection's bar shows its progress in place of the actions. */
export async function showingWork<Result>(
  work: (onProgress: (share: number) => void) => Promise<Result>
): Promise<Result> {
  useSelectionWork.setState({ work: {} });
  try {
    return await work((share) => useSelectionWork.setState({ work: { share } }));
  } finally {
    useSelectionWork.setState({ work: undefined });
  }
}
