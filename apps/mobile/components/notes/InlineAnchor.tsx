import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

// Without it a line could break at the anchor, in the middle of a word.
const WORD_JOINER = '\u2060';

/** A point in a text, 16 above its baseline, that takes no room. Its children are placed from there. */
export function InlineAnchor({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {WORD_JOINER}
      <View className="h-4 w-0">{children}</View>
      {WORD_JOINER}
    </>
  );
}
