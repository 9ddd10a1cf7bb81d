import { createNotes, type ListedNote, type NoteEditor } from '@docvault/core/notes';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount, useFeature } from '../account/useAccount';
import type { ResourceView } from '../common/useResource';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

type NamedNote = Pick<ListedNote, 'id' | 'title'>;

export const noteName = (title: string): string => title.trim() || t('notes.untitled');

export function useNoteList(): ResourceView<ListedNote[]> & { startNote(): void } {
  const { platform } = useAccount();
  const { state, refresh } = useFeature(createNotes);
  // Lists are not told of every keystroke.
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh])
  );
  return {
    ...useStore(state),
    refresh,
    startNote: () => router.push(`/notes/${platform.randomId()}?new=1`),
  };
}

export function useNoteEditor(id: string, orCreate: boolean): NoteEditor | undefined {
  const notes = useFeature(createNotes);
  const [opened, setOpened] = useState<{ id: string; editor: NoteEditor }>();
  useEffect(() => {
    const opening = notes.open(id, { orCreate });
    opening.then((editor) => setOpened({ id, editor }), toast.failure);
    return () => {
      opening.then((editor) => editor.close()).catch(() => undefined);
    };
  }, [notes, id, orCreate]);
  return opened?.id === id ? opened.editor : undefined;
}

/** Asks first, and says whether the note was deleted. */
export function useNoteRemoval(): (note: NamedNote) => Promise<boolean> {
  const notes = useFeature(createNotes);
  return async ({ id, title }) => {
    const confirmed = await confirm({
      title: t('notes.remove.title', { name: noteName(title) }),
      message: t('notes.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return false;
    await notes.remove(id);
    toast.success(t('notes.remove.done'));
    return true;
  };
}

export function openNoteSharing({ id, title }: NamedNote): void {
  router.push({ pathname: '/share', params: { type: 'note', id, name: noteName(title) } });
}
