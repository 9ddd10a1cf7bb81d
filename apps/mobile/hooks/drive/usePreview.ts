import type { Viewable } from '@docvault/core/drive';
import { hasCode } from '@docvault/protocol';
import { useEffect, useState } from 'react';

import { useDrive, useListing } from './useDrive';
import { useAccount } from '../account/useAccount';

import { wholePicture } from '~/services/files/wholePicture';
import { inlineKind } from '~/utils/fileKinds';

interface FileView {
  /** Undefined while loading, and once it has gone. */
  file?: Viewable;
  error?: unknown;
  isOwn: boolean;
  retry(): void;
}

interface Preview extends FileView {
  /** Where the picture or video is. Other files are fetched only when asked for. */
  uri?: string;
}

/** A file as it is now, whatever is done to it on another device or by its owner. */
export function useFile(id: string, versionId?: string): FileView {
  const { live } = useAccount();
  const { viewer } = useDrive();
  const own = useListing().tree.get(id);
  const [described, setDescribed] = useState<Pick<FileView, 'file' | 'error'>>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    async function describe(): Promise<void> {
      try {
        const file = await viewer.describe(id, versionId);
        if (wanted) setDescribed({ file });
      } catch (error) {
        const isGone = hasCode(error, 'notFound', 'inTrash');
        if (wanted) setDescribed((before) => (before.file && !isGone ? before : { error }));
      }
    }
    describe();
    const stops = (['drive', 'shares'] as const).map((topic) => live.onChanged(topic, describe));
    return () => {
      wanted = false;
      stops.forEach((stop) => stop());
    };
  }, [viewer, id, versionId, own, attempt]);

  return { ...described, isOwn: own !== undefined, retry: () => setAttempt(attempt + 1) };
}

export function usePreview(id: string, versionId?: string): Preview {
  const { viewer } = useDrive();
  const view = useFile(id, versionId);
  const { file } = view;
  const [loaded, setLoaded] = useState<Pick<Preview, 'uri' | 'error'>>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const kind = file && inlineKind(file.mime);
    if (!kind) return undefined;
    const stop = new AbortController();
    const show = (outcome: typeof loaded): unknown => stop.signal.aborted || setLoaded(outcome);
    const loading =
      kind === 'video'
        ? viewer.play(file)
        : viewer.open(file).then((address) => wholePicture(address, stop.signal));
    loading.then(
      (uri) => show({ uri }),
      (error: unknown) => show({ error })
    );
    return () => {
      stop.abort();
      setLoaded({});
    };
  }, [viewer, file?.id, file?.sha256, attempt]);

  return view.error ? view : { ...view, ...loaded, retry: () => setAttempt(attempt + 1) };
}
