import type { ReactElement } from 'react';

import { ProofStep } from '~/components/auth/ProofStep';
import { Banner, Button, FormScreen, Text } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { useAccountActions } from '~/hooks/account/useAccountActions';
import { useAccountDeletion } from '~/hooks/account/useAccountDeletion';
import { t } from '~/services/i18n';

export default function DeleteAccountScreen(): ReactElement {
  const { email } = useAccount();
  const { exportData } = useAccountActions();
  const proof = useAccountDeletion();
  const warning = <Banner tone="warning" message={t('settings.deletion.warning')} />;
  if (proof.codeSent)
    return (
      <ProofStep proof={proof} submitLabel={t('settings.deletion.submit')}>
        {warning}
      </ProofStep>
    );
  return (
    <FormScreen
      title={t('settings.deletion.title')}
      subtitle={t('settings.deletion.subtitle')}
      error={proof.error}
      submit={{ label: t('auth.email.submit'), onPress: proof.sendCode, busy: proof.busy }}
      footer={
        <Button variant="text" label={t('settings.deletion.export')} onPress={exportData.run} />
      }>
      {warning}
      <Text variant="small" tone="muted">
        {t('settings.deletion.hint', { email })}
      </Text>
    </FormScreen>
  );
}
