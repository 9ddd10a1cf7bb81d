import { hasCode } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { NewPasswordInputs } from './PasswordInputs';

import { Form } from '~/components/common';
import { usePasswordForm } from '~/hooks/vault/usePasswordForm';
import { useVault } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';

export function SetUpForm({ reason }: { reason?: string }): ReactElement {
  const vault = useVault();
  const form = usePasswordForm(['next'], ({ next }) =>
    vault.setUp(next).catch((error: unknown) => {
      if (!hasCode(error, 'vaultExists')) throw error;
      // This form has given way to the unlock form by now.
      toast.failure(error);
    })
  );
  return (
    <Form
      title={t('vault.setUp.title')}
      subtitle={reason ?? t('vault.setUp.subtitle')}
      error={form.error}
      submit={{ label: t('vault.setUp.submit'), onPress: form.submit, busy: form.busy }}>
      <NewPasswordInputs form={form} label={t('vault.master.label')} />
    </Form>
  );
}
