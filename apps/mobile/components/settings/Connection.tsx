import { davAddress, rcloneCommand } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RoundButton, Text } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { copySecret, copyText } from '~/services/clipboard';
import { t } from '~/services/i18n';

interface LineProps {
  part: 'address' | 'user' | 'password' | 'command';
  value: string;
  secret?: boolean;
}

function Line({ part, value, secret }: LineProps): ReactElement {
  const copy = useAction(() => (secret ? copySecret : copyText)(value), {
    success: t('common.copied'),
  });
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Text variant="caption" tone="muted">
          {t(`settings.computers.${part}.label`)}
        </Text>
        <Text variant="label" selectable>
          {value}
        </Text>
      </View>
      <RoundButton
        icon="copy"
        variant="grey"
        label={t(`settings.computers.${part}.copy`)}
        onPress={copy.run}
      />
    </View>
  );
}

/** What a computer asks for. The password is known only just after it was made. */
export function Connection({ password }: { password?: string }): ReactElement {
  const { serverUrl, email } = useAccount();
  return (
    <>
      <Card>
        <Line part="address" value={davAddress(serverUrl)} />
        <Line part="user" value={email} />
        {password ? <Line secret part="password" value={password} /> : null}
      </Card>
      {password ? (
        <Card>
          <Line secret part="command" value={rcloneCommand(serverUrl, email, password)} />
          <Text variant="small" tone="muted">
            {t('settings.computers.command.hint')}
          </Text>
        </Card>
      ) : null}
    </>
  );
}
