import { useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';

import { unspoken } from '~/utils/accessibility';

/** Those of `Text`. */
const lineHeights = { title: 34, heading: 24, strong: 22 };
/** Of an average line, since digits and capitals are wider than most letters. */
const ENDING_SHARE = 0.85;
// On a phone, only this value lets a text be taller than its box. It clips, and does not scroll.
const overflow = Platform.OS === 'web' ? 'hidden' : 'scroll';

interface NameProps {
  variant: keyof typeof lineHeights;
  children: string;
}

function endingOf(name: string, lines: number): string {
  const characters = [...name];
  return characters.slice(-Math.ceil((characters.length / lines) * ENDING_SHARE)).join('');
}

/**
 * A name on two lines at most. A longer one loses its middle, since names differ at their ends.
 * `ellipsizeMode` cannot do that in a browser, nor on Android past one line.
 */
export function Name({ variant, children: name }: NameProps): ReactElement {
  const lineHeight = lineHeights[variant] * useWindowDimensions().fontScale;
  const [linesIfCut, setLinesIfCut] = useState<number>();
  return (
    <View>
      <View style={{ overflow, maxHeight: Math.ceil(lineHeight * (linesIfCut ? 1 : 2)) }}>
        <Text
          variant={variant}
          onLayout={({ nativeEvent }) => {
            const lines = Math.round(nativeEvent.layout.height / lineHeight);
            setLinesIfCut(lines > 2 ? lines : undefined);
          }}>
          {name}
        </Text>
      </View>
      {linesIfCut && (
        <Text {...unspoken} variant={variant} numberOfLines={1} ellipsizeMode="head">
          …{endingOf(name, linesIfCut)}
        </Text>
      )}
    </View>
  );
}
