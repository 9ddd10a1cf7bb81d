import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const watching = events.map((event) => Keyboard.addListener(event, onChange));
  return () => watching.forEach((each) => each.remove());
}

// Android reports a closed keyboard as high as the system's bars, which would stay as a gap.
const needsRoom = (): boolean => Platform.OS !== 'android' || Keyboard.isVisible();

/**
 * Fills what the keyboard leaves. Android draws edge to edge, so there too the window no longer
 * shrinks. One inside another would make room twice.
 */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const enabled = useSyncExternalStore(watchKeyboard, needsRoom);
  return (
    <KeyboardAvoidingView enabled={enabled} behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
