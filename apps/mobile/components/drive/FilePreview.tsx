import type { DriveEntry } from '@docvault/core/drive';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { InlineImage } from './InlineImage';
import { InlineVideo } from './InlineVideo';

import { Button, EmptyState, Spinner, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useDrive } from '~/hooks/drive/useDrive';
import { handOver } from '~/services/files/handOver';
import { t } from '~/services/i18n';
import { inlineKind, lookOf, sizeAndDate } from '~/utils/fileKinds';

export function FilePreview({ file, uri }: { file: DriveEntry; uri?: string }): ReactElement {
  const { viewer } = useDrive();
  const [unshowable, setUnshowable] = useState(false);
  const open = useAction(async () => handOver(file, await viewer.open(file)));
  const kind = unshowable ? undefined : inlineKind(file.mime);
  const inline = { name: file.name, onError: () => setUnshowable(true) };
  return (
    <>
      <View className={`flex-1 justify-center overflow-hidden ${kind ? 'bg-card' : ''}`}>
        {kind === 'image' && uri && <InlineImage {...inline} uri={uri} />}
        {kind === 'video' && uri && (
          <InlineVideo {...inline} uri={uri} renew={() => viewer.play(file)} />
        )}
        {kind && !uri && <Spinner size={32} />}
        {!kind && (
          <EmptyState
            {...lookOf(file)}
            title={file.name}
            message={unshowable ? t('drive.preview.unshowable') : sizeAndDate(file)}
          />
        )}
      </View>
      <View className="gap-3 px-6 pb-6 pt-3">
        {kind && (
          <Text variant="small" tone="muted" className="text-center">
            {sizeAndDate(file)}
          </Text>
        )}
        <Button
          variant={kind ? 'secondary' : 'primary'}
          icon="link-external"
          label={t(Platform.OS === 'web' ? 'drive.preview.openInTab' : 'drive.preview.openIn')}
          busy={open.busy}
          onPress={open.run}
        />
      </View>
    </>
  );
}
