import type { Account } from '@docvault/core';
import { AppState } from 'react-native';

/** Runs `task` each time the app comes back to the front, until the sign-in ends. */
export function onEachReturn({ ended }: Account, task: () => unknown): void {
  const watching = AppState.addEventListener('change', (status) => {
    if (status === 'active') task();
  });
  ended.addEventListener('abort', () => watching.remove());
}
