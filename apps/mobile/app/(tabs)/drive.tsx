import type { DriveEntry, QueuedUpload } from '@docvault/core/drive';
import type { ReactElement } from 'react';

import { List, RoundButton, SearchField, Title } from '~/components/common';
import { Breadcrumbs } from '~/components/drive/Breadcrumbs';
import { DriveNotices } from '~/components/drive/DriveNotices';
import { DriveOverview } from '~/components/drive/DriveOverview';
import { DropZone } from '~/components/drive/DropZone';
import { FileActionsBar } from '~/components/drive/FileActionsBar';
import { FileRow } from '~/components/drive/FileRow';
import { ListTools } from '~/components/drive/ListTools';
import { QueueSummary } from '~/components/drive/QueueSummary';
import { UploadRow } from '~/components/drive/UploadRow';
import { useDrive } from '~/hooks/drive/useDrive';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { useFolder } from '~/hooks/drive/useFolder';
import { useSelection } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';
import { folderName } from '~/utils/fileKinds';

export default function DriveScreen(): ReactElement {
  const drive = useDrive();
  const { tree, path, folderId, entries, rows, error, search, setSearch, open } = useFolder();
  const { showAddMenu, showItemMenu } = useDriveMenus();
  const selection = useSelection(entries, ({ id }) => id);
  const searching = search !== undefined;
  const place = search?.trim() ? 'search' : folderId ? 'folder' : 'top';
  const add = (): void => showAddMenu(folderId);

  function refresh(): Promise<void> {
    // The spinner waits for the list, not for the uploads.
    drive.sync();
    return drive.listing.refresh();
  }

  const where = (id: string | null): string | undefined =>
    place === 'search' ? folderName(tree, id) : undefined;

  const renderRow = (row: QueuedUpload | DriveEntry): ReactElement =>
    'state' in row ? (
      <UploadRow upload={row} folder={where(row.folderId)} />
    ) : (
      <FileRow
        entry={row}
        among={entries}
        selection={selection}
        folder={where(row.parentId)}
        onPress={row.type === 'folder' ? () => open(row.id) : undefined}
        onMore={() => showItemMenu(row)}
      />
    );

  return (
    <>
      <List
        key={folderId}
        items={rows}
        error={error}
        onRefresh={refresh}
        keyOf={({ id }) => id}
        getItemType={(row) => ('state' in row ? 'upload' : 'entry')}
        renderItem={renderRow}
        header={
          <>
            <Title cut title={path.at(-1)?.name ?? t('common.areas.drive')}>
              <RoundButton
                variant="grey"
                icon={searching ? 'x' : 'search'}
                label={t(searching ? 'drive.closeSearch' : 'drive.search')}
                onPress={() => setSearch(searching ? undefined : '')}
              />
              <RoundButton variant="accent" icon="plus" label={t('drive.add')} onPress={add} />
            </Title>
            {searching && (
              <SearchField
                autoFocus
                label={t('drive.searchField')}
                value={search}
                onChangeText={setSearch}
              />
            )}
            {!searching &&
              (folderId ? <Breadcrumbs path={path} onOpen={open} /> : <DriveOverview />)}
            {!searching && <DriveNotices />}
            {!searching && <QueueSummary />}
            {entries.length > 0 && <ListTools folderId={folderId} selection={selection} />}
          </>
        }
        empty={{
          icon: place === 'search' ? 'search' : 'file-directory',
          title: t(`drive.empty.${place}.title`),
          message: t(`drive.empty.${place}.message`),
          action: place === 'search' ? undefined : { label: t('drive.addFiles'), onPress: add },
        }}
      />
      <FileActionsBar selection={selection} />
      <DropZone folderId={folderId} />
    </>
  );
}
