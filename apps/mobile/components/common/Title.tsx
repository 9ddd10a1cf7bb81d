import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Name } from './Name';
import { Text } from './Text';

interface TitleProps {
  title: string;
  subtitle?: string;
  /** Cuts a title that the user wrote. */
  cut?: boolean;
  /** Round buttons beside the title. */
  children?: ReactNode;
}

export function Title({ title, subtitle, cut, children }: TitleProps): ReactElement {
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row items-center gap-2">
        <View className="flex-1">
          {cut ? <Name variant="title">{title}</Name> : <Text variant="title">{title}</Text>}
        </View>
        {children}
      </View>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A text button beside the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="min-h-11 flex-row items-center">
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        {action ? <View className="-mr-3">{action}</View> : null}
      </View>
      {children}
    </View>
  );
}
