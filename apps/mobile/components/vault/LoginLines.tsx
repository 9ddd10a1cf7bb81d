import { parseWebsite } from '@docvault/core/passwords';
import type { Login, LoginField } from '@docvault/core/vault';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PasswordText } from './PasswordText';

import { RoundButton, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useCopy } from '~/hooks/vault/useCopy';
import { t } from '~/services/i18n';
import { openWebsite } from '~/services/openWebsite';
import { unspoken } from '~/utils/accessibility';

// Always the same, so that it does not give the length away.
const MASK = '•'.repeat(12);

interface LineProps {
  field: LoginField;
  value: ReactNode;
  /** Round buttons. */
  children?: ReactNode;
}

function Line({ field, value, children }: LineProps): ReactElement {
  return (
    <View className="min-h-[68px] flex-row items-center rounded-card bg-card py-3 pl-4 pr-1">
      <View className="flex-1 gap-0.5 pr-3">
        <Text variant="label" tone="muted">
          {t(`vault.fields.${field}`)}
        </Text>
        {typeof value === 'string' ? <Text selectable>{value}</Text> : value}
      </View>
      {children}
    </View>
  );
}

function PasswordLine({ password }: { password: string }): ReactElement {
  const copy = useCopy();
  const [revealed, setRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setRevealed(false), []));
  return (
    <Line
      field="password"
      value={revealed ? <PasswordText password={password} /> : <Text {...unspoken}>{MASK}</Text>}>
      <RoundButton
        icon={revealed ? 'eye-closed' : 'eye'}
        label={t(revealed ? 'common.hide' : 'common.reveal')}
        onPress={() => setRevealed(!revealed)}
      />
      <RoundButton
        icon="copy"
        label={t('vault.detail.copyPassword')}
        onPress={() => copy.password(password)}
      />
    </Line>
  );
}

function FieldLine({ field, value }: { field: LoginField; value: string }): ReactElement {
  const copy = useCopy();
  const open = useAction(openWebsite);
  if (value === '')
    return <Line field={field} value={<Text tone="muted">{t('vault.detail.empty')}</Text>} />;
  if (field === 'password') return <PasswordLine password={value} />;
  const website = field === 'url' && parseWebsite(value);
  return (
    <Line field={field} value={value}>
      {field === 'username' && (
        <RoundButton
          icon="copy"
          label={t('vault.detail.copyUsername')}
          onPress={() => copy.username(value)}
        />
      )}
      {website && (
        <RoundButton
          icon="link-external"
          label={t('vault.detail.open')}
          onPress={() => open.run(website.url)}
        />
      )}
    </Line>
  );
}

export function LoginLines({
  login,
  fields,
}: {
  login: Login;
  fields: LoginField[];
}): ReactElement {
  return (
    <View className="gap-2">
      {fields.map((field) => (
        <FieldLine key={field} field={field} value={login[field]} />
      ))}
    </View>
  );
}
