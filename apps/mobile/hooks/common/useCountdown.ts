import { SECOND } from '@docvault/protocol';
import { useSyncExternalStore } from 'react';

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, SECOND);
  return () => clearInterval(timer);
}

function secondsUntil(timestamp: string | undefined): number {
  return timestamp ? Math.max(0, Math.ceil((Date.parse(timestamp) - Date.now()) / SECOND)) : 0;
}

/** Whole seconds left until a timestamp; zero once it has passed, or when there is none. */
export function useCountdown(until: string | undefined): number {
  return useSyncExternalStore(everySecond, () => secondsUntil(until));
}
