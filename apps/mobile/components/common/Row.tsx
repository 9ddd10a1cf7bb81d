import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Name } from './Name';
import { Text } from './Text';
import { Tick } from './Tick';
import { Toggle, type ToggleProps } from './Toggle';

import type { Tone } from '~/constants/theme';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** An amount as text, or a badge. Nothing that can be pressed. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row's. */
  action?: ReactNode;
  /** Under the subtitle, such as a progress bar. */
  children?: ReactNode;
  onPress?(): unknown;
  onLongPress?(): unknown;
  /** Defined during a selection. */
  selected?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  children,
  ...presses
}: RowProps): ReactElement {
  const picture = leading ?? (icon && <IconTile name={icon} tone={tone} />);
  return (
    <View
      className={`flex-row items-center rounded-card ${presses.selected ? 'bg-accentTint' : 'bg-card'}`}>
      <Touchable
        {...presses}
        className={`min-h-[68px] flex-1 flex-row items-center gap-3 py-3 pl-3 ${action ? '' : 'pr-4'}`}>
        {picture ? (
          <View>
            {picture}
            {presses.selected !== undefined && (
              <View className="absolute -bottom-1.5 -right-1.5">
                <Tick selected={presses.selected} />
              </View>
            )}
          </View>
        ) : null}
        <View className="flex-1 gap-0.5">
          <Name variant="strong">{title}</Name>
          {subtitle ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {typeof trailing === 'string' ? <Text variant="strong">{trailing}</Text> : trailing}
      </Touchable>
      {action ? <View className="flex-row items-center px-1">{action}</View> : null}
    </View>
  );
}

interface SettingsRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'tone' | 'trailing'> {
  icon: IconName;
  onPress?(): unknown;
}

export function SettingsRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 rounded-card border border-hairline py-3 pl-3 pr-4">
      <IconTile square name={icon} tone={tone} size={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" tone={tone === 'error' ? 'error' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-right" size={16} color="muted" />}
    </Touchable>
  );
}

type SwitchRowProps = Pick<SettingsRowProps, 'title' | 'subtitle' | 'icon'> &
  Omit<ToggleProps, 'label'>;

export function SwitchRow({ title, subtitle, icon, ...toggle }: SwitchRowProps): ReactElement {
  return (
    <SettingsRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<Toggle label={title} {...toggle} />}
    />
  );
}
