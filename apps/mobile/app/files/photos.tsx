import { gridOf, photosUnder, type GridRow } from '@docvault/core/drive';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { List, Screen, Text, Title } from '~/components/common';
import { FileActionsBar } from '~/components/drive/FileActionsBar';
import { PhotoLine } from '~/components/drive/PhotoLine';
import { SelectButton } from '~/components/selection/SelectButton';
import { useDrive, useListing } from '~/hooks/drive/useDrive';
import { useSelection } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';
import { openFile } from '~/stores/viewing';
import { folderName } from '~/utils/fileKinds';
import { formatDate } from '~/utils/format';

const WIDEST_TILE = 150;

export default function PhotosScreen(): ReactElement {
  const { folder = null } = useLocalSearchParams<{ folder?: string }>();
  const { refresh } = useDrive().listing;
  const listing = useListing();
  const columns = Math.ceil(useWindowDimensions().width / WIDEST_TILE);
  const photos = useMemo(() => photosUnder(listing.tree, folder), [listing, folder]);
  const rows = useMemo(() => gridOf(photos, columns), [photos, columns]);
  const selection = useSelection(photos, ({ id }) => id, photos);

  const renderRow = (row: GridRow): ReactElement =>
    typeof row === 'number' ? (
      <Text role="heading" variant="strong" className="pt-2 capitalize">
        {formatDate(new Date(row).toISOString(), 'LLLL y')}
      </Text>
    ) : (
      <PhotoLine
        photos={row}
        columns={columns}
        propsOf={(photo) => selection.rowProps(photo, () => openFile(photo.id, photos))}
      />
    );

  return (
    <Screen>
      <List
        items={listing.known ? rows : undefined}
        error={listing.error}
        onRefresh={refresh}
        keyOf={(row) => String(typeof row === 'number' ? row : row[0]?.id)}
        getItemType={(row) => typeof row}
        renderItem={renderRow}
        header={
          <Title
            title={t('drive.photos.title')}
            subtitle={
              folder && listing.tree.get(folder) ? folderName(listing.tree, folder) : undefined
            }>
            {photos.length > 0 && <SelectButton selection={selection} />}
          </Title>
        }
        empty={{
          icon: 'image',
          title: t('drive.photos.noneTitle'),
          message: t('drive.photos.noneMessage'),
        }}
      />
      <FileActionsBar selection={selection} />
    </Screen>
  );
}
