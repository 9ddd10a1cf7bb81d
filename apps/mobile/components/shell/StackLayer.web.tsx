import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * The stack gives `display: none` to whatever an opaque screen covers. A list then loses its place
 * and measures its rows as empty, so that it draws all of them, or none.
 */
export const presentation = 'transparentModal';

/** Hides a covered screen from the eye and from the Tab key, and leaves it laid out. */
export function StackLayer({ children }: { children: ReactNode }): ReactElement {
  const [covered, setCovered] = useState(false);
  useFocusEffect(
    useCallback(() => {
      setCovered(false);
      return () => setCovered(true);
    }, [])
  );
  return <View className={`flex-1 ${covered ? 'invisible' : ''}`}>{children}</View>;
}
