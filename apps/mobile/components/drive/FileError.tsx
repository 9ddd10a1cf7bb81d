import { hasCode } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { EmptyState, ErrorState } from '~/components/common';
import { describeError, t } from '~/services/i18n';

/** Why a file does not show, with the way to the trash if that is where it went. */
export function FileError({ error, onRetry }: ComponentProps<typeof ErrorState>): ReactElement {
  if (!hasCode(error, 'inTrash')) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="trash"
      tone="neutral"
      title={t('common.unavailable')}
      message={describeError(error)}
      action={{
        label: t('drive.trash.open'),
        variant: 'secondary',
        onPress: () => router.push('/files/trash'),
      }}
    />
  );
}
