import type { ReactNode } from 'react';

export const presentation: 'card' | 'transparentModal' = 'card';

/** On a phone, a screen that another covers keeps its size and its scroll position by itself. */
export function StackLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
