import { useEffect, useState } from 'react';
import throttle from 'throttleit';
import type { StoreApi } from 'zustand';

const EVERY_MS = 300;

/** For a store that can change hundreds of times a second. A lone change still shows at once. */
export function useThrottledStore<State>(store: StoreApi<State>): State;
export function useThrottledStore<State>(store: StoreApi<State> | undefined): State | undefined;
export function useThrottledStore<State>(store: StoreApi<State> | undefined): State | undefined {
  const [, setShown] = useState(store?.getState);
  useEffect(() => {
    const show = (): void => setShown(store?.getState());
    show();
    return store?.subscribe(throttle(show, EVERY_MS));
  }, [store]);
  // The latest, so that stores that are drawn together agree.
  return store?.getState();
}
