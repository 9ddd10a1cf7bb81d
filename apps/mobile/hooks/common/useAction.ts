import { useRef, useState } from 'react';

import { describeError } from '~/services/i18n';
import { toast } from '~/services/toast';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects, and ignores a second press while the first is at work. */
  run(...args: Arguments): Promise<void>;
  busy: boolean;
  /** Why the last run failed. */
  error: unknown;
  /** `error` in the user's language. */
  message: string | undefined;
  clearError(): void;
}

interface Options {
  /** A toast for when it has worked. */
  success?: string;
  /** The screen shows `error` itself, in place of a toast. */
  inline?: boolean;
}

export function useAction<Arguments extends unknown[]>(
  work: (...args: Arguments) => unknown,
  { success, inline }: Options = {}
): Action<Arguments> {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });

  async function run(...args: Arguments): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work(...args);
      setState({ busy: false });
      if (success) toast.success(success);
    } catch (error) {
      setState({ busy: false, error });
      if (!inline) toast.failure(error);
    } finally {
      running.current = false;
    }
  }

  return {
    run,
    busy: state.busy,
    error: state.error,
    message: state.error ? describeError(state.error) : undefined,
    clearError: () => setState(({ busy }) => ({ busy })),
  };
}
