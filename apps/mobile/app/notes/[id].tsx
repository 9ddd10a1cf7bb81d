import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, Skeleton } from '~/components/common';
import { NoteView } from '~/components/notes/NoteView';
import { useNoteEditor } from '~/hooks/notes/useNotes';

export default function NoteScreen(): ReactElement {
  const { id, new: isNew } = useLocalSearchParams<{ id: string; new?: string }>();
  const editor = useNoteEditor(id, isNew !== undefined);
  if (editor) return <NoteView id={id} editor={editor} />;
  return (
    <Screen scroll>
      <Skeleton />
    </Screen>
  );
}
