import { hasCode } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Pulse } from './Pulse';
import { Text } from './Text';

import type { Tone } from '~/constants/theme';
import { useAction } from '~/hooks/common/useAction';
import { describeError, t } from '~/services/i18n';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-12">
      <IconTile name={icon} tone={tone} size={72} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <View className="mt-4">
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { run, busy } = useAction(onRetry);
  if (hasCode(error, 'notFound'))
    return (
      <EmptyState
        icon="question"
        tone="neutral"
        title={t('common.unavailable')}
        message={describeError(error)}
      />
    );
  const offline = hasCode(error, 'offline');
  return (
    <EmptyState
      icon={offline ? 'cloud-offline' : 'alert'}
      tone={offline ? 'neutral' : 'error'}
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: run, busy }}
    />
  );
}

export function Skeleton({ rows = 5 }: { rows?: number }): ReactElement {
  return (
    <Pulse accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="mb-2 flex-row items-center gap-3 rounded-card bg-card p-3">
          <View className="size-11 rounded-full bg-hairline" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-hairline" />
            <View className="h-3 w-2/5 rounded-full bg-hairline" />
          </View>
        </View>
      ))}
    </Pulse>
  );
}
