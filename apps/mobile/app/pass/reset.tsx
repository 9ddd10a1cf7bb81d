import type { ReactElement } from 'react';

import { EmailCodeInput } from '~/components/auth/EmailCodeInput';
import { SecondFactorInput } from '~/components/auth/SecondFactorInput';
import { Banner, Button, FormScreen, Text } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { useReset } from '~/hooks/vault/useReset';
import { useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

export default function ResetScreen(): ReactElement {
  const { email } = useAccount();
  const { codeSent, needsTotp, busy, error, field, sendCode, erase } = useReset();
  const hasOpenLogins = useVaultState(({ entries }) => entries.length > 0);
  const loss = (
    <Banner
      tone="error"
      icon="trash"
      title={t('vault.reset.lostTitle')}
      message={t(hasOpenLogins ? 'vault.reset.lostIfOpen' : 'vault.reset.lost')}
    />
  );
  if (!codeSent)
    return (
      <FormScreen
        title={t('vault.reset.title')}
        subtitle={t('vault.reset.subtitle')}
        error={error}
        submit={{ label: t('auth.email.submit'), onPress: sendCode, busy }}>
        {loss}
        <Banner tone="success" title={t('vault.reset.keptTitle')} message={t('vault.reset.kept')} />
        {!hasOpenLogins && (
          <Text variant="small" tone="muted">
            {t('vault.reset.tip')}
          </Text>
        )}
      </FormScreen>
    );
  return (
    <FormScreen
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      error={error}
      submit={{ label: t('vault.reset.submit'), variant: 'danger', onPress: erase, busy }}
      footer={<Button variant="text" label={t('auth.code.resend')} onPress={sendCode} />}>
      <EmailCodeInput {...field('code')} />
      {needsTotp && <SecondFactorInput {...field('totp')} />}
      {loss}
    </FormScreen>
  );
}
