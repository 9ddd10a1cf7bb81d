import { useSyncExternalStore } from 'react';

import { platform } from '~/services/platform';

export function useOnline(): boolean {
  return useSyncExternalStore(platform.network.subscribe, () => platform.network.current().online);
}
