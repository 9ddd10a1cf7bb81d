import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Listens to the browser's window while there is a listener. On a phone it does nothing. */
export function useBrowserEvent(
  name: 'popstate' | 'beforeunload',
  listener: ((event: Event) => void) | undefined
): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !listener) return undefined;
    window.addEventListener(name, listener);
    return () => window.removeEventListener(name, listener);
  }, [name, listener]);
}
