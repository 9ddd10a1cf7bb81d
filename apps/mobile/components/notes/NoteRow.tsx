import type { ListedNote } from '@docvault/core/notes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, RoundButton, Row, Text } from '~/components/common';
import { noteName, openNoteSharing, useNoteRemoval } from '~/hooks/notes/useNotes';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';
import { formatAgo } from '~/utils/format';

export function NoteRow({ note }: { note: ListedNote }): ReactElement {
  const remove = useNoteRemoval();
  const { id, role, preview, updatedAt, hasUnsentWork } = note;
  const name = noteName(note.title);
  const isOwn = role === 'owner';

  const showActions = (): void =>
    showMenu({
      title: name,
      actions: [
        !hasUnsentWork && {
          label: t('common.share'),
          icon: 'person-add',
          onPress: () => openNoteSharing(note),
        },
        {
          label: t('common.delete'),
          icon: 'trash',
          destructive: true,
          onPress: () => remove(note),
        },
      ],
    });

  return (
    <Row
      icon={isOwn ? 'note' : 'people'}
      title={name}
      subtitle={preview}
      onPress={() => router.push(`/notes/${id}`)}
      trailing={hasUnsentWork && <Badge tone="warning" label={t('notes.notSynced')} />}
      action={
        isOwn && (
          <RoundButton
            icon="kebab-horizontal"
            label={t('common.actionsFor', { name })}
            onPress={showActions}
          />
        )
      }>
      <Text variant="caption" tone="muted">
        {formatAgo(updatedAt)}
        {isOwn ? '' : ` · ${t(`sharing.roles.${role}`)}`}
      </Text>
    </Row>
  );
}
