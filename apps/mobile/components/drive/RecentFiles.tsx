import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { FileRow } from './FileRow';

import { ErrorState, Row, Skeleton } from '~/components/common';
import { useDrive, useListing } from '~/hooks/useDrive';
import { t } from '~/services/i18n';

const SHOWN = 5;

export function RecentFiles(): ReactElement {
  const { sync } = useDrive();
  const listing = useListing();
  const files = useMemo(() => listing.tree.recentFiles(SHOWN), [listing]);
  const { known, error } = listing;
  if (!known) return error ? <ErrorState error={error} onRetry={sync} /> : <Skeleton rows={2} />;
  if (files.length === 0)
    return (
      <Row
        icon="upload"
        title={t('drive.empty.top.title')}
        subtitle={t('drive.addFirst')}
        onPress={() => router.navigate('/drive')}
      />
    );
  return (
    <>
      {files.map((file) => (
        <FileRow key={file.id} entry={file} />
      ))}
    </>
  );
}
