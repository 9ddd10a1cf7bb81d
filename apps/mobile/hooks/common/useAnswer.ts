import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

interface Answer<Value> {
  /** Undefined until this very text has been answered. */
  value?: Value;
  error?: unknown;
  retry(): void;
}

/** Asks the server about what is typed, once typing pauses. With no text it asks nothing. */
export function useAnswer<Value>(
  text: string | undefined,
  ask: (text: string) => Promise<Value>
): Answer<Value> {
  const [answer, setAnswer] = useState<{ text: string; value?: Value; error?: unknown }>();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (text === undefined) return undefined;
    let wanted = true;
    const timer = setTimeout(() => {
      ask(text).then(
        (value) => wanted && setAnswer({ text, value }),
        (error: unknown) => wanted && setAnswer({ text, error })
      );
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [text, attempt]);
  return { ...(answer?.text === text && answer), retry: () => setAttempt(attempt + 1) };
}
