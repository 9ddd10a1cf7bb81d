import type { Cursor } from '@docvault/core/notes';
import { splitsPair } from '@docvault/protocol';
import { Fragment, type ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { InlineAnchor } from './InlineAnchor';

import { initialOf, toneOf } from '~/components/sharing/Avatar';
import { fonts } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { unspoken } from '~/utils/accessibility';

function Caret({ email }: { email: string }): ReactElement {
  const colors = useColors();
  const backgroundColor = colors[`${toneOf(email)}Text`];
  return (
    <InlineAnchor>
      <View
        testID={`cursor ${email}`}
        className="absolute -left-px top-0 h-5 w-0.5"
        style={{ backgroundColor }}
      />
      <View
        className="absolute -left-px -top-2.5 w-3.5 items-center rounded rounded-bl-none"
        style={{ backgroundColor }}>
        <Text
          allowFontScaling={false}
          style={{ color: colors.page, fontFamily: fonts.bold, fontSize: 9, lineHeight: 12 }}>
          {initialOf(email)}
        </Text>
      </View>
    </InlineAnchor>
  );
}

interface Props {
  text: string;
  cursors: Cursor[];
  style: TextStyle;
}

/**
 * An invisible twin of the input's text, which lies under it. It gives the input its height and
 * carries the collaborators' carets and selections, since an input can draw only its own.
 */
export function CursorLayer({ text, cursors, style }: Props): ReactElement {
  const colors = useColors();
  const within = (index: number): number =>
    Math.min(splitsPair(text, index) ? index + 1 : index, text.length);
  const marks = cursors.map(({ start, end, ...peer }) => ({
    ...peer,
    start: within(start),
    end: within(end),
  }));
  const cuts = [...new Set([0, ...marks.flatMap(({ start, end }) => [start, end])])];
  cuts.sort((a, b) => a - b);

  return (
    <Text {...unspoken} textBreakStrategy="simple" style={[style, { color: 'transparent' }]}>
      {cuts.map((cut, index) => {
        const selector = marks.find(({ start, end }) => start <= cut && cut < end);
        const backgroundColor = selector && colors[`${toneOf(selector.email)}Tint`];
        return (
          <Fragment key={index}>
            {marks
              .filter(({ end }) => end === cut)
              .map(({ peerId, email }) => (
                <Caret key={peerId} email={email} />
              ))}
            <Text style={{ backgroundColor }}>{text.slice(cut, cuts[index + 1])}</Text>
          </Fragment>
        );
      })}
    </Text>
  );
}
