import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DropZoneProps } from './DropZone';

import { EmptyState } from '~/components/common';
import { useUploading } from '~/hooks/drive/useUploading';
import { readDropped } from '~/services/files/browserFiles';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';

/** Uploads what is dropped anywhere on the page while its screen is in front. */
export function DropZone({ folderId }: DropZoneProps): ReactElement | null {
  const { upload } = useUploading();
  const [hovering, setHovering] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const stop = new AbortController();
      function onDrag(event: DragEvent): void {
        const { type, dataTransfer } = event;
        if (!dataTransfer?.types.includes('Files')) return;
        // Otherwise the browser leaves the app to show the file.
        event.preventDefault();
        setHovering(type === 'dragover' || event.relatedTarget !== null);
        if (type === 'drop')
          readDropped(dataTransfer)
            .then((dropped) => upload(dropped, folderId))
            .catch(toast.failure);
      }
      for (const type of ['dragover', 'dragleave', 'drop'] as const)
        window.addEventListener(type, onDrag, { signal: stop.signal });
      return () => stop.abort();
    }, [folderId])
  );

  return hovering ? (
    <View className="pointer-events-none absolute inset-2 justify-center rounded-card border-2 border-dashed border-accent bg-page">
      <EmptyState icon="upload" title={t('drive.dropHere')} />
    </View>
  ) : null;
}
