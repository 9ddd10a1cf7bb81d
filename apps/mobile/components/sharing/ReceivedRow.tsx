import type { ReceivedShare } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '~/components/common';
import { FileRow } from '~/components/drive/FileRow';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { noteName } from '~/hooks/notes/useNotes';
import { t } from '~/services/i18n';

export function ReceivedRow({ share }: { share: ReceivedShare }): ReactElement {
  const { showEditorMenu } = useDriveMenus();
  const { itemType: type, itemId: id, name, role } = share;
  const subtitle = `${share.ownerEmail}\n${t(`sharing.roles.${role}`)}`;
  if (type === 'note')
    return (
      <Row
        icon="note"
        title={noteName(name)}
        subtitle={subtitle}
        onPress={() => router.push(`/notes/${id}`)}
      />
    );

  const entry = {
    type,
    id,
    name,
    parentId: null,
    mime: share.mime ?? '',
    sizeBytes: share.sizeBytes ?? 0,
    addedAt: Date.parse(share.createdAt),
  };
  return (
    <FileRow
      entry={entry}
      subtitle={subtitle}
      onPress={type === 'folder' ? () => router.push(`/shared/${id}`) : undefined}
      onMore={role === 'editor' ? () => showEditorMenu(entry) : undefined}
    />
  );
}
