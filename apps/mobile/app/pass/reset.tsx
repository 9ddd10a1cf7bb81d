import type { ReactElement } from 'react';

import { ProofStep } from '~/components/auth/ProofStep';
import { Banner, FormScreen, Text } from '~/components/common';
import { useReset } from '~/hooks/vault/useReset';
import { useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

export default function ResetScreen(): ReactElement {
  const proof = useReset();
  const { codeSent, busy, error, sendCode } = proof;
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
    <ProofStep proof={proof} submitLabel={t('vault.reset.submit')}>
      {loss}
    </ProofStep>
  );
}
