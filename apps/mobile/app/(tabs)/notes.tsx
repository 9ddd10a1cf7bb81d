import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { List, RoundButton, Title } from '~/components/common';
import { NoteRow } from '~/components/notes/NoteRow';
import { useNoteList } from '~/hooks/notes/useNotes';
import { t } from '~/services/i18n';

export default function NotesScreen(): ReactElement {
  const { value, error, refresh, startNote } = useNoteList();
  return (
    <List
      items={value}
      error={error}
      onRefresh={refresh}
      keyOf={({ id }) => id}
      renderItem={(note) => <NoteRow note={note} />}
      header={
        <Title title={t('common.areas.notes')}>
          <RoundButton
            variant="grey"
            icon="people"
            label={t('sharing.withMe.title')}
            onPress={() => router.push('/shared')}
          />
          <RoundButton variant="accent" icon="plus" label={t('notes.new')} onPress={startNote} />
        </Title>
      }
      empty={{
        icon: 'note',
        title: t('notes.empty.title'),
        message: t('notes.empty.message'),
        action: { label: t('notes.new'), onPress: startNote },
      }}
    />
  );
}
