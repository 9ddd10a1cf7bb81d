import { hasCode } from '@docvault/protocol';
import { useState, type ReactElement } from 'react';

import { SecondFactorInput } from '~/components/auth/SecondFactorInput';
import { Banner, Button, FormScreen, Input, verbatim } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { useAccountActions } from '~/hooks/account/useAccountActions';
import { useAccountDeletion } from '~/hooks/account/useAccountDeletion';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';

export default function DeleteAccountScreen(): ReactElement {
  const account = useAccount();
  const { value: user } = useResource(account.profile);
  const { exportData } = useAccountActions();
  const { run, busy, error, message } = useAccountDeletion();
  const [email, setEmail] = useState('');
  const [totp, setTotp] = useState('');
  const aboutEmail = hasCode(error, 'otherEmail');
  const aboutCode = hasCode(error, 'totpRequired', 'invalidTotp');
  return (
    <FormScreen
      title={t('settings.deletion.title')}
      subtitle={t('settings.deletion.subtitle')}
      error={aboutEmail || aboutCode ? undefined : message}
      submit={{
        label: t('settings.deletion.submit'),
        variant: 'danger',
        onPress: () => run(email, totp),
        busy,
      }}
      footer={
        <Button variant="text" label={t('settings.deletion.export')} onPress={exportData.run} />
      }>
      <Banner tone="warning" message={t('settings.deletion.warning')} />
      <Input
        {...verbatim}
        label={t('auth.email.label')}
        hint={t('settings.deletion.hint', { email: account.email })}
        icon="mail"
        inputMode="email"
        value={email}
        onChangeText={setEmail}
        error={aboutEmail ? message : undefined}
      />
      {(user?.mfaEnabled || aboutCode) && (
        <SecondFactorInput
          value={totp}
          onChangeText={setTotp}
          error={aboutCode ? message : undefined}
        />
      )}
    </FormScreen>
  );
}
