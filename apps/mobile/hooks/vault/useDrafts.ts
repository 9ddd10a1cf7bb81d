import type { Draft } from '@docvault/core/vault';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useVault } from './useVault';

/** Undefined until they have been read. */
export function useDrafts(): Draft[] | undefined {
  const vault = useVault();
  const [drafts, setDrafts] = useState<Draft[]>();
  useFocusEffect(
    useCallback(() => {
      vault.drafts.read().then(setDrafts, () => setDrafts([]));
    }, [vault])
  );
  return drafts;
}
