import { toBitwardenJson } from '@docvault/core/passwords';
import type { ReactElement } from 'react';

import { Banner, FormScreen } from '~/components/common';
import { SecretInput } from '~/components/vault/PasswordInputs';
import { VaultGate } from '~/components/vault/VaultGate';
import { usePasswordForm } from '~/hooks/vault/usePasswordForm';
import { useVault, useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { saveJson } from '~/services/saveJson';
import { toast } from '~/services/toast';
import { formatDate } from '~/utils/format';
import { goBack } from '~/utils/navigation';

function ExportForm(): ReactElement {
  const vault = useVault();
  const readable = useVaultState(({ entries }) => entries).filter(
    ({ damage }) => damage !== 'noCopy'
  );
  const form = usePasswordForm(['current'], async ({ current }) => {
    await vault.verifyPassword(current);
    const name = `docvault-logins-${formatDate(new Date().toISOString(), 'yyyy-MM-dd-HHmmss')}.json`;
    if (!(await saveJson(name, toBitwardenJson(readable)))) return;
    toast.success(t('vault.export.done', { count: readable.length }));
    goBack();
  });
  return (
    <FormScreen
      title={t('vault.export.title')}
      subtitle={t('vault.export.subtitle')}
      error={form.error}
      submit={{
        label: t('vault.export.submit'),
        icon: 'download',
        onPress: form.submit,
        busy: form.busy,
      }}>
      <Banner
        tone="warning"
        title={t('vault.export.warningTitle')}
        message={t('vault.export.warning')}
      />
      <SecretInput label={t('vault.master.label')} {...form.field('current')} />
    </FormScreen>
  );
}

export default function ExportScreen(): ReactElement {
  return (
    <VaultGate>
      <ExportForm />
    </VaultGate>
  );
}
