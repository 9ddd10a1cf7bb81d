import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Screen, Skeleton } from '~/components/common';
import { FolderChooser } from '~/components/drive/FolderChooser';
import { useDrive, useListing } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { goBack } from '~/utils/navigation';

export default function MoveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const drive = useDrive();
  const { tree, known, error } = useListing();
  const entry = tree.get(id);

  if (entry)
    return (
      <FolderChooser
        mustLeave
        title={t('drive.move.title', { name: entry.name })}
        confirmLabel={t('drive.move.here')}
        startId={entry.parentId}
        barredIds={[id]}
        onChosen={async (target) => {
          await drive.move(entry, target);
          goBack();
          toast.success(t('drive.move.done'));
        }}
      />
    );
  const waiting = error ? (
    <ErrorState error={error} onRetry={drive.listing.refresh} />
  ) : (
    <Skeleton />
  );
  return (
    <Screen scroll>
      {known ? (
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t('common.unavailable')}
          message={t('drive.move.itemGone')}
        />
      ) : (
        waiting
      )}
    </Screen>
  );
}
