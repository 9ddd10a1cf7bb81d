import type { Share } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Icon, Row, Text } from '~/components/common';
import { t } from '~/services/i18n';

interface InheritedRowProps extends ComponentProps<typeof Row> {
  from: NonNullable<Share['inheritedFrom']>;
  type?: 'folder' | 'selection';
}

/** Access that was given for a folder above or for a selection, and so is changed there. */
export function InheritedRow({ from, type = 'folder', ...row }: InheritedRowProps): ReactElement {
  return (
    <Row
      {...row}
      trailing={<Icon name="chevron-right" size={16} color="muted" />}
      onPress={() => router.push({ pathname: '/share', params: { type, ...from } })}>
      <Text variant="small" tone="muted" numberOfLines={2}>
        {t(type === 'folder' ? 'sharing.through' : 'sharing.among', { name: from.name })}
      </Text>
    </Row>
  );
}
