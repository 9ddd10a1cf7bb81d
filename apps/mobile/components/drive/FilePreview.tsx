import type { Viewable } from '@docvault/core/drive';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { InlineImage } from './InlineImage';
import { InlineVideo } from './InlineVideo';

import { Button, EmptyState, Spinner, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useDrive } from '~/hooks/drive/useDrive';
import { handOvers, type HandOver } from '~/services/files/handOver';
import { t } from '~/services/i18n';
import { inlineKind, lookOf, sizeAndDate } from '~/utils/fileKinds';

interface HandOverProps {
  file: Viewable;
  way: HandOver;
  isMain: boolean;
}

function HandOverButton({ file, way, isMain }: HandOverProps): ReactElement {
  const { viewer } = useDrive();
  const { run, busy } = useAction(async () => way.run(file, await viewer.open(file)));
  return (
    <Button
      variant={isMain ? 'primary' : 'secondary'}
      icon={way.kind === 'sendTo' ? 'share-android' : 'link-external'}
      label={t(`drive.preview.${way.kind}`)}
      busy={busy}
      onPress={run}
    />
  );
}

export function FilePreview({ file, uri }: { file: Viewable; uri?: string }): ReactElement {
  const { viewer } = useDrive();
  const [unshowable, setUnshowable] = useState(false);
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
        {handOvers.map((way, position) => (
          <HandOverButton key={way.kind} file={file} way={way} isMain={!kind && position === 0} />
        ))}
      </View>
    </>
  );
}
