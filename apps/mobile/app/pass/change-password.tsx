import type { ReactElement } from 'react';

import { FormScreen } from '~/components/common';
import { NewPasswordInputs, SecretInput } from '~/components/vault/PasswordInputs';
import { VaultGate } from '~/components/vault/VaultGate';
import { usePasswordForm } from '~/hooks/vault/usePasswordForm';
import { useVault } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { goBack } from '~/utils/navigation';

function ChangePasswordForm(): ReactElement {
  const vault = useVault();
  const form = usePasswordForm(['current', 'next'], async ({ current, next }) => {
    await vault.changePassword(current, next);
    toast.success(t('vault.change.done'));
    goBack();
  });
  return (
    <FormScreen
      title={t('vault.change.title')}
      subtitle={t('vault.change.subtitle')}
      error={form.error}
      submit={{ label: t('vault.change.submit'), onPress: form.submit, busy: form.busy }}>
      <SecretInput label={t('vault.master.current')} {...form.field('current')} />
      <NewPasswordInputs form={form} label={t('vault.master.next')} />
    </FormScreen>
  );
}

export default function ChangePasswordScreen(): ReactElement {
  return (
    <VaultGate>
      <ChangePasswordForm />
    </VaultGate>
  );
}
