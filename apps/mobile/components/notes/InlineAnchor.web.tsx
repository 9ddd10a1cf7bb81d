import type { ReactElement, ReactNode } from 'react';

/** Browsers may break a line at any inline box, whatever surrounds it, but not at an empty span. */
export function InlineAnchor({ children }: { children: ReactNode }): ReactElement {
  return <span style={{ position: 'relative' }}>{children}</span>;
}
