import type { ReceivedShare } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RoundButton, Row } from '~/components/common';
import { FileRow } from '~/components/drive/FileRow';
import { useDriveMenus } from '~/hooks/drive/useDriveMenus';
import { noteName } from '~/hooks/notes/useNotes';
import { useLeaving } from '~/hooks/sharing/useLeaving';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';

export function ReceivedRow({ share }: { share: ReceivedShare }): ReactElement {
  const { showMemberMenu } = useDriveMenus();
  const { itemType: type, itemId: id, role } = share;
  const name = type === 'note' ? noteName(share.name) : share.name;
  const leaving = useLeaving()({ ...share, name });
  const subtitle = `${share.ownerEmail}\n${t(`sharing.roles.${role}`)}`;
  if (type === 'note')
    return (
      <Row
        icon="note"
        title={name}
        subtitle={subtitle}
        onPress={() => router.push(`/notes/${id}`)}
        action={
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name })}
            onPress={() => showMenu({ title: name, actions: [leaving] })}
          />
        }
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
    modifiedAt: Date.parse(share.createdAt),
    sha256: '',
  };
  return (
    <FileRow
      entry={entry}
      subtitle={subtitle}
      onPress={type === 'folder' ? () => router.push(`/shared/${id}`) : undefined}
      onMore={() => showMemberMenu(entry, role === 'editor', leaving)}
    />
  );
}
