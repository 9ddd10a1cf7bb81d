import type { ReactElement } from 'react';

import { ErrorState, Screen, Skeleton } from '~/components/common';
import type { ResourceView } from '~/hooks/common/useResource';

/** Stands in for a paper's screen until the paper is known. */
export function PaperLoading({ error, refresh }: Omit<ResourceView<never>, 'value'>): ReactElement {
  return (
    <Screen scroll>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton rows={3} />}
    </Screen>
  );
}
