import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, FormScreen } from '~/components/common';
import { NewPasswordInputs } from '~/components/vault/PasswordInputs';
import { VaultGate } from '~/components/vault/VaultGate';
import { useAction } from '~/hooks/common/useAction';
import { usePasswordForm } from '~/hooks/vault/usePasswordForm';
import { confirmErasing } from '~/hooks/vault/useRemedies';
import { useVault, useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

function CarryOverForm(): ReactElement {
  const vault = useVault();
  const count = useVaultState(({ entries }) => entries.length);
  const form = usePasswordForm(['next'], async ({ next }) => {
    await vault.carryOver(next);
    router.dismissTo('/pass');
  });
  const erase = useAction(async () => {
    if (!(await confirmErasing())) return;
    await vault.startAgain();
    router.dismissTo('/pass');
  });
  return (
    <FormScreen
      title={t('vault.carryOver.title')}
      subtitle={t('vault.carryOver.subtitle', { count })}
      error={form.error}
      submit={{ label: t('vault.carryOver.submit'), onPress: form.submit, busy: form.busy }}
      footer={<Button variant="text" label={t('vault.carryOver.erase')} onPress={erase.run} />}>
      <NewPasswordInputs form={form} label={t('vault.master.next')} />
    </FormScreen>
  );
}

export default function CarryOverScreen(): ReactElement {
  return (
    <VaultGate>
      <CarryOverForm />
    </VaultGate>
  );
}
