import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { fonts, TOUCH_TARGET } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';

interface ChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Wraps onto further lines, as in a form. Otherwise one line scrolls from edge to edge. */
  wrap?: boolean;
}

export function Chips<Value>({ options, value, onChange, wrap }: ChipsProps<Value>): ReactElement {
  const colors = useColors();
  const chips = options.map((option) => {
    const selected = option.value === value;
    return (
      <Chip
        key={String(option.value)}
        accessibilityLabel={option.label}
        selected={selected}
        showSelectedCheck={false}
        onPress={() => onChange(option.value)}
        style={{
          maxWidth: wrap ? '100%' : undefined,
          borderRadius: TOUCH_TARGET / 2,
          backgroundColor: selected ? colors.ink : colors.neutralTint,
        }}
        textStyle={{
          flexShrink: 1,
          fontFamily: fonts.medium,
          marginVertical: 12,
          color: selected ? colors.page : colors.ink,
        }}>
        {option.label}
      </Chip>
    );
  });
  if (wrap) return <View className="flex-row flex-wrap gap-2">{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-6 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-6">
      {chips}
    </ScrollView>
  );
}
