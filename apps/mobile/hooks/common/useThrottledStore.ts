import { useEffect, useState } from 'react';
import throttle from 'throttleit';
import type { StoreApi } from 'zustand';

const EVERY_MS = 500;

// One beat for all components, so that the screen is laid out once for them.
const due = new Set<() => void>();
const drawSoon = throttle(() => {
  for (const show of due) show();
  due.clear();
}, EVERY_MS);

/** For a store that can change hundreds of times a second. A lone change still shows at once. */
export function useThrottledStore<State>(store: StoreApi<State>): State;
export function useThrottledStore<State>(store: StoreApi<State> | undefined): State | undefined;
export function useThrottledStore<State>(store: StoreApi<State> | undefined): State | undefined {
  const [, setShown] = useState(store?.getState);
  useEffect(() => {
    const show = (): void => setShown(store?.getState());
    show();
    return store?.subscribe(() => {
      due.add(show);
      drawSoon();
    });
  }, [store]);
  // The latest, so that stores that are drawn together agree.
  return store?.getState();
}
