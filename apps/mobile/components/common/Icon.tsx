import Octicons from '@expo/vector-icons/Octicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, type Palette, type Tone } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { unspoken } from '~/utils/accessibility';

export type IconName = keyof typeof Octicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  return <Octicons {...unspoken} name={name} size={size} color={useColors()[color]} />;
}

interface TileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  square?: boolean;
}

export function IconTile({ name, tone = 'accent', size = 44, square }: TileProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  const borderRadius = square ? radii.card : size / 2;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}>
      <Icon name={name} size={Math.round(size * 0.44)} color={`${tone}Text`} />
    </View>
  );
}
