import { toBitwardenJson } from '@docvault/core/passwords';
import { exportable, type Exportable } from '@docvault/core/vault';
import type { ReactElement } from 'react';

import { Banner, FormScreen } from '~/components/common';
import { SecretInput } from '~/components/vault/PasswordInputs';
import { VaultGate } from '~/components/vault/VaultGate';
import { usePasswordForm } from '~/hooks/vault/usePasswordForm';
import { useVault } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { saveText } from '~/services/saveText';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';
import { formatDate } from '~/utils/format';
import { goBack } from '~/utils/navigation';

async function acceptsGaps({ unreadable, outdated, behind }: Exportable): Promise<boolean> {
  const gaps = [
    behind && t('vault.export.gaps.behind'),
    unreadable > 0 && t('vault.export.gaps.unreadable', { count: unreadable }),
    outdated.length > 0 && t('vault.export.gaps.outdated', { names: outdated.join(', ') }),
  ].filter(Boolean);
  if (gaps.length === 0) return true;
  return confirm({
    title: t('vault.export.gaps.title'),
    message: gaps.join('\n\n'),
    confirmLabel: t('vault.export.gaps.confirm'),
  });
}

function ExportForm(): ReactElement {
  const vault = useVault();
  const form = usePasswordForm(['current'], async ({ current }) => {
    await vault.verifyPassword(current);
    await vault.sync();
    const state = vault.state.getState();
    const contents = exportable(state);
    if (state.status !== 'unlocked' || !(await acceptsGaps(contents))) return;
    const name = `docvault-logins-${formatDate(new Date().toISOString(), 'yyyy-MM-dd-HHmmss')}.json`;
    if (!(await saveText(name, 'application/json', toBitwardenJson(contents.entries)))) return;
    toast.success(t('vault.export.done', { count: contents.entries.length }));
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
