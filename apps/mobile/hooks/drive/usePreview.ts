import type { DriveEntry } from '@docvault/core/drive';
import { useEffect, useState } from 'react';

import { useDrive, useListing } from './useDrive';

import { inlineKind } from '~/utils/fileKinds';

interface Loaded {
  file?: DriveEntry;
  /** Where the picture or video is. Other files are fetched only when asked for. */
  uri?: string;
  error?: unknown;
}

interface Preview extends Loaded {
  isOwn: boolean;
  retry(): void;
}

export function usePreview(id: string): Preview {
  const { viewer } = useDrive();
  const own = useListing().tree.get(id);
  const [loaded, setLoaded] = useState<Loaded>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    const show = (part: Loaded): void =>
      setLoaded((before) => (wanted ? { ...before, ...part } : before));
    async function load(): Promise<void> {
      const file = await viewer.describe(id);
      show({ file });
      const kind = inlineKind(file.mime);
      if (kind) show({ uri: await (kind === 'video' ? viewer.play(file) : viewer.open(file)) });
    }
    load().catch((error: unknown) => show({ error }));
    return () => {
      wanted = false;
    };
  }, [viewer, id, attempt]);

  function retry(): void {
    setLoaded({});
    setAttempt(attempt + 1);
  }

  return { ...loaded, file: own ?? loaded.file, isOwn: own !== undefined, retry };
}
