import { byName, type DriveEntry } from '@docvault/core/drive';
import type { Chosen } from '@docvault/core/selections';
import { useMemo, type ReactElement } from 'react';

import { Banner, List, RoundButton, Row, Screen, Title } from '~/components/common';
import { FileRow } from '~/components/drive/FileRow';
import { Marks } from '~/components/drive/Marks';
import { Thumbnail } from '~/components/drive/Thumbnail';
import { useThrottledStore } from '~/hooks/common/useThrottledStore';
import { useDrive, useListing } from '~/hooks/drive/useDrive';
import { useKeeping } from '~/hooks/drive/useKeeping';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';
import { sizeAndDate } from '~/utils/fileKinds';
import { formatSize } from '~/utils/format';
import { openFolder } from '~/utils/navigation';

export default function KeptScreen(): ReactElement {
  const { kept } = useDrive();
  const { tree } = useListing();
  const keeping = useKeeping();
  const state = useThrottledStore(kept.state);
  const { marks, waiting, error } = state;
  const files = useMemo(() => byName([...state.files.values()]), [state]);
  const others = [...marks.values()].filter(({ id }) => !state.files.has(id));
  const size = formatSize(files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));

  function renderRow(row: Chosen | DriveEntry): ReactElement {
    const { id, type, name } = tree.get(row.id) ?? row;
    const onMore = (): void => showMenu({ title: name, actions: [keeping([row])] });
    if ('sha256' in row)
      return (
        <FileRow
          entry={row}
          subtitle={sizeAndDate(row)}
          among={files}
          onMore={marks.has(id) ? onMore : undefined}
        />
      );
    return (
      <Row
        leading={<Thumbnail file={{ id, type, mime: '', sha256: '' }} />}
        title={name}
        onPress={type === 'folder' ? () => openFolder(tree, id) : onMore}
        action={
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name })}
            onPress={onMore}
          />
        }>
        <Marks id={id} />
      </Row>
    );
  }

  return (
    <Screen>
      <List
        items={[...others, ...files]}
        error={error}
        onRefresh={kept.sync}
        keyOf={({ id }) => id}
        getItemType={(row) => String('sha256' in row)}
        renderItem={renderRow}
        header={
          <>
            <Title
              title={t('drive.kept.title')}
              subtitle={
                files.length > 0 ? t('drive.kept.total', { count: files.length, size }) : undefined
              }
            />
            {waiting > 0 && (
              <Banner
                tone="neutral"
                icon="download"
                message={t('drive.kept.waiting', { count: waiting })}
              />
            )}
          </>
        }
        empty={{
          icon: 'pin',
          title: t('drive.kept.noneTitle'),
          message: t('drive.kept.noneMessage'),
        }}
      />
    </Screen>
  );
}
