import { keepingOf } from '@docvault/core/drive';
import { openOwnShares, sharedIds } from '@docvault/core/sharing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Text, type IconName } from '~/components/common';
import type { Tone } from '~/constants/theme';
import { useFeature } from '~/hooks/account/useAccount';
import { useDrive } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';

function Mark({ icon, tone, label }: { icon: IconName; tone: Tone; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={12} color={`${tone}Text`} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Says whether a file or folder is shared, and whether it is kept on this device. */
export function Marks({ id }: { id: string }): ReactElement | null {
  const isShared = useStore(
    useFeature(openOwnShares).state,
    ({ value }) => value && sharedIds(value).has(id)
  );
  const keeping = useStore(useDrive().kept.state, (state) => keepingOf(state, id));
  if (!isShared && !keeping) return null;
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {isShared && <Mark icon="people" tone="accent" label={t('drive.sharedByMe.mark')} />}
      {keeping === 'kept' && <Mark icon="pin" tone="success" label={t('drive.kept.title')} />}
      {keeping === 'coming' && (
        <Mark icon="download" tone="neutral" label={t('drive.kept.coming')} />
      )}
    </View>
  );
}
