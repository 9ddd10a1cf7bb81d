import { useEffect, useMemo, useState } from 'react';

import { useAccount } from '../account/useAccount';

export interface Loaded<Value> {
  /** Undefined while loading. */
  value?: Value;
  error?: unknown;
  retry(): void;
}

interface Source<Value> {
  /** It is loaded anew when this changes. */
  key: string;
  atHand?(): Value | undefined;
  load(unwanted: AbortSignal): Promise<Value>;
}

/**
 * Never gives what was loaded for another key, as a row that a list recycles otherwise would. What
 * has failed is tried again when the connection returns.
 */
export function useLoaded<Value>(source: Source<Value> | undefined): Loaded<Value> {
  const { socket } = useAccount().live;
  const [attempt, setAttempt] = useState(0);
  const request = useMemo(() => ({ value: source?.atHand?.() }), [source?.key, attempt]);
  const [outcome, setOutcome] = useState<{ request: object; value?: Value; error?: unknown }>();
  const retry = (): void => setAttempt((count) => count + 1);

  useEffect(() => {
    if (!source || request.value !== undefined) return undefined;
    const stop = new AbortController();
    source.load(stop.signal).then(
      (value) => stop.signal.aborted || setOutcome({ request, value }),
      (error: unknown) => {
        if (stop.signal.aborted) return;
        setOutcome({ request, error });
        socket.on('connect', retry);
      }
    );
    return () => {
      stop.abort();
      socket.off('connect', retry);
    };
  }, [request]);

  return { ...(outcome?.request === request ? outcome : request), retry };
}
