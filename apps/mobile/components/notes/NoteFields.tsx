import type { NoteEditor } from '@docvault/core/notes';
import { limits } from '@docvault/protocol';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { CursorLayer } from './CursorLayer';

import { fonts } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { placeCaret } from '~/utils/caret';

const styles = StyleSheet.create({
  // The caret shows the focus, as in any text editor.
  bare: { padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  title: { fontFamily: fonts.bold, fontSize: 26, minHeight: 44 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 28 },
});

interface Props {
  editor: NoteEditor;
  /** Between the title and the text. */
  children: ReactNode;
}

export function NoteFields({ editor, children }: Props): ReactElement {
  const colors = useColors();
  const { title, text, role, cursors, remoteChanges, isOnServer } = useStore(editor.state);
  const body = useRef<TextInput>(null);
  const readOnly = role === 'viewer';

  useLayoutEffect(() => {
    if (body.current?.isFocused()) placeCaret(body.current, editor.state.getState().selection);
  }, [editor, remoteChanges]);

  function type(typed: string): void {
    try {
      editor.type(typed);
    } catch (error) {
      toast.failure(error);
    }
  }

  return (
    <>
      <View>
        <TextInput
          aria-label={t('notes.title')}
          placeholder={t(readOnly ? 'notes.untitled' : 'notes.title')}
          placeholderTextColor={colors.muted}
          value={title}
          onChangeText={editor.rename}
          maxLength={limits.nameCharacters}
          readOnly={readOnly}
          autoFocus={!isOnServer && text === ''}
          enterKeyHint="next"
          onSubmitEditing={() => body.current?.focus()}
          style={[styles.bare, styles.title, { color: colors.ink }]}
        />
        {children}
      </View>
      <View className="grow pb-24">
        <CursorLayer text={text} cursors={cursors} style={styles.body} />
        <TextInput
          ref={body}
          multiline
          scrollEnabled={false}
          textAlignVertical="top"
          textBreakStrategy="simple"
          aria-label={t('notes.text')}
          placeholder={readOnly ? undefined : t('notes.placeholder')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={type}
          onSelectionChange={({ nativeEvent }) => editor.select(nativeEvent.selection)}
          readOnly={readOnly}
          style={[StyleSheet.absoluteFill, styles.bare, styles.body, { color: colors.ink }]}
        />
      </View>
    </>
  );
}
