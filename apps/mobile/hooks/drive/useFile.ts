import type { Viewable } from '@docvault/core/drive';
import { hasCode } from '@docvault/protocol';
import { useEffect, useState } from 'react';

import { useDrive, useListing } from './useDrive';
import { useAccount } from '../account/useAccount';

interface FileView {
  /** Undefined while loading, and once it has gone. */
  file?: Viewable;
  error?: unknown;
  isOwn: boolean;
  retry(): void;
}

/** A file as it is now, whatever is done to it on another device or by its owner. */
export function useFile(id: string, versionId?: string): FileView {
  const { live } = useAccount();
  const { viewer } = useDrive();
  const own = useListing().tree.get(id);
  const [described, setDescribed] = useState<{ id?: string; file?: Viewable; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    async function describe(): Promise<void> {
      try {
        const file = await viewer.describe(id, versionId);
        if (wanted) setDescribed({ id, file });
      } catch (error) {
        const isGone = hasCode(error, 'notFound', 'inTrash');
        if (!wanted) return;
        setDescribed((before) =>
          before.id === id && before.file && !isGone ? before : { id, error }
        );
      }
    }
    describe();
    const stops = (['drive', 'shares'] as const).map((topic) => live.onChanged(topic, describe));
    return () => {
      wanted = false;
      stops.forEach((stop) => stop());
    };
  }, [viewer, id, versionId, own, attempt]);

  const known = described.id === id ? described : { file: versionId ? undefined : own };
  return { ...known, isOwn: own !== undefined, retry: () => setAttempt(attempt + 1) };
}
