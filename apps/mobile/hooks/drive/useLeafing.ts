import { useState } from 'react';

import { useViewing } from '~/stores/viewing';

interface Leafing {
  id: string;
  /** From 1. */
  number: number;
  total: number;
  step(by: number): void;
}

/** Goes through the list from which a file was opened. After a reload, that file stands alone. */
export function useLeafing(openedId: string, list: string | undefined): Leafing {
  const [viewing] = useState(useViewing.getState);
  const [reachedId, setReachedId] = useState(openedId);
  const ids = list === viewing.list && viewing.ids.includes(openedId) ? viewing.ids : [openedId];
  const index = Math.max(ids.indexOf(reachedId), 0);
  const id = ids[index] ?? openedId;
  return {
    id,
    number: index + 1,
    total: ids.length,
    step: (by) => setReachedId(ids[index + by] ?? id),
  };
}
