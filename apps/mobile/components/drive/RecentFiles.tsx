import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { FileRow } from './FileRow';

import { Button, ErrorState, Row, Section, Skeleton } from '~/components/common';
import { useDrive, useListing } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';

const SHOWN = 5;
const openDrive = (): void => router.navigate('/drive');

export function RecentFiles(): ReactElement {
  const { sync } = useDrive();
  const listing = useListing();
  const files = useMemo(() => listing.tree.recentFiles(SHOWN), [listing]);
  const { known, error } = listing;
  return (
    <Section
      title={t('drive.recent.title')}
      action={
        files.length > 0 && (
          <Button variant="text" label={t('drive.recent.all')} onPress={openDrive} />
        )
      }>
      {!known && (error ? <ErrorState error={error} onRetry={sync} /> : <Skeleton rows={2} />)}
      {known && files.length === 0 && (
        <Row
          icon="upload"
          title={t('drive.empty.top.title')}
          subtitle={t('drive.recent.empty')}
          onPress={openDrive}
        />
      )}
      {files.map((file) => (
        <FileRow key={file.id} entry={file} among={files} />
      ))}
    </Section>
  );
}
