import type { EditorState, NoteEditor } from '@docvault/core/notes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { NoteFields } from './NoteFields';

import { Banner, EmptyState, RoundButton, Screen, Skeleton, Text } from '~/components/common';
import { Avatar } from '~/components/sharing/Avatar';
import { useAccount } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { openNoteSharing, useNoteRemoval } from '~/hooks/notes/useNotes';
import { describeError, t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

const AVATARS_SHOWN = 3;

function statusOf(note: EditorState, connected: boolean): string | undefined {
  if (note.role === 'viewer') return t('notes.status.viewOnly');
  if (note.hasUnsentWork && note.saveError) return t('notes.notSynced');
  if (note.hasUnsentWork) return t(connected ? 'notes.status.saving' : 'notes.status.onDevice');
  if (!connected) return t('notes.status.offline');
  return note.isOnServer ? t('notes.status.saved') : undefined;
}

export function NoteView({ id, editor }: { id: string; editor: NoteEditor }): ReactElement {
  const note = useStore(editor.state);
  const account = useAccount();
  const { connected } = useStore(account.live.state);
  const askAndRemove = useNoteRemoval();
  const { phase, title, role, copyId, saveError, isOnServer, hasUnsentWork } = note;
  const remove = useAction(async () => (await askAndRemove({ id, title })) && goBack());

  const here = new Set(note.cursors.map(({ email }) => email));
  const present = [...here].filter((email) => email !== account.email);
  const presence = present[0]
    ? t('notes.present', { count: present.length, email: present[0] })
    : here.size > 0 && t('notes.openElsewhere');

  const actions = (
    <>
      {present.slice(0, AVATARS_SHOWN).map((email) => (
        <Avatar key={email} email={email} size={32} />
      ))}
      {phase === 'ready' && role === 'owner' && (
        <>
          <RoundButton
            icon="person-add"
            label={t('common.share')}
            disabled={!isOnServer}
            onPress={() => openNoteSharing({ id, title })}
          />
          <RoundButton
            icon="trash"
            label={t('common.delete')}
            disabled={!isOnServer && !hasUnsentWork}
            onPress={remove.run}
          />
        </>
      )}
    </>
  );

  return (
    <Screen scroll actions={actions}>
      {copyId && (
        <Banner
          tone="warning"
          title={t('notes.copy.title')}
          message={t('notes.copy.message')}
          action={{ label: t('notes.copy.open'), onPress: () => router.push(`/notes/${copyId}`) }}
        />
      )}
      {saveError ? <Banner tone="error" message={describeError(saveError)} /> : null}
      {phase === 'loading' && <Skeleton />}
      {(phase === 'gone' || phase === 'unavailable') && (
        <EmptyState
          icon={phase === 'gone' ? 'lock' : 'cloud-offline'}
          title={t(`notes.${phase}.title`)}
          message={t(`notes.${phase}.message`)}
        />
      )}
      {phase === 'ready' && (
        <NoteFields editor={editor}>
          <View className="min-h-8 border-b border-hairline pb-3">
            <Text variant="small" tone="muted" numberOfLines={1}>
              {[presence, statusOf(note, connected)].filter(Boolean).join(' · ') || ' '}
            </Text>
          </View>
        </NoteFields>
      )}
    </Screen>
  );
}
