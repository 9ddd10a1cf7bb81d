import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

import { NARROW_WIDTH, type Tone } from '~/constants/theme';

const HALF_WIDTH_CHARACTERS = 10;

interface TouchableProps {
  onPress?(): unknown;
  onLongPress?(): unknown;
  /** Defined during a selection, where it is a checkbox. */
  selected?: boolean;
  className: string;
  children: ReactNode;
}

/** A button named by its own text when it has something to do, and otherwise a plain box. */
export function Touchable({
  onPress,
  onLongPress,
  selected,
  className,
  children,
}: TouchableProps): ReactElement {
  if (!onPress) return <View className={className}>{children}</View>;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      onLongPress={onLongPress && (() => onLongPress())}
      className={`${className} active:opacity-60`}>
      {children}
    </Pressable>
  );
}

export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 rounded-card bg-card p-4">{children}</View>;
}

interface FigureProps {
  label: string;
  /** Several values, such as one total per currency, go one under the other. */
  value: string | string[];
  caption?: string;
  icon: IconName;
  onPress?(): unknown;
}

function Figures({
  value,
  room = Infinity,
}: Pick<FigureProps, 'value'> & { room?: number }): ReactNode {
  const figures = [value].flat();
  const variant = figures.every(({ length }) => length <= room) ? 'figure' : 'strong';
  return figures.map((figure) => (
    <Text key={figure} variant={variant} numberOfLines={1} adjustsFontSizeToFit>
      {figure}
    </Text>
  ));
}

/** The tinted total above a list. */
export function SummaryCard({ label, value, caption, icon, onPress }: FigureProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-4 rounded-card bg-accentTint p-4">
      <View className="flex-1 gap-1">
        <Text variant="label" tone="accent">
          {label}
        </Text>
        <Figures value={value} />
        {caption ? (
          <Text variant="small" tone="neutral">
            {caption}
          </Text>
        ) : null}
      </View>
      <Icon name={icon} size={28} color="accentText" />
    </Touchable>
  );
}

/** One of two side by side in a `flex-row`. */
export function StatCard({
  label,
  value,
  caption,
  icon,
  tone,
  onPress,
}: FigureProps & { tone?: Tone }): ReactElement {
  const narrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <Touchable
      onPress={onPress}
      className={`flex-1 gap-0.5 rounded-card bg-card ${narrow ? 'p-3' : 'p-4'}`}>
      <IconTile name={icon} tone={tone} size={36} />
      <Text variant="label" tone="muted" className="mt-2.5">
        {label}
      </Text>
      <Figures value={value} room={narrow ? 0 : HALF_WIDTH_CHARACTERS} />
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
