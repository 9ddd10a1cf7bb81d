import { MINUTE } from '@docvault/protocol';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

// A file's ticket lasts an hour.
const RENEW_AFTER = 45 * MINUTE;

/** Replaces a streaming address before it expires, since a player that is refused only stalls. */
export function useRenewedAddress(first: string, renew: () => Promise<string>): string {
  const [address, setAddress] = useState(() => ({ uri: first, issuedAt: Date.now() }));
  useEffect(() => {
    function check(): void {
      if (Date.now() - address.issuedAt < RENEW_AFTER) return;
      renew().then(
        (uri) => setAddress({ uri, issuedAt: Date.now() }),
        // The next check tries again.
        () => undefined
      );
    }
    const timer = setInterval(check, MINUTE);
    // Timers stop in the background.
    const watching = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      watching.remove();
    };
  }, [address]);
  return address.uri;
}
