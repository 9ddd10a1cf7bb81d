import type { ComponentProps, ReactElement } from 'react';

import { StrengthMeter } from './StrengthMeter';

import { Banner, Input } from '~/components/common';
import type { PasswordForm } from '~/hooks/vault/usePasswordForm';
import { t } from '~/services/i18n';

/** Asks the system's and the browser's own password managers to keep out. */
export function SecretInput(props: ComponentProps<typeof Input>): ReactElement {
  return <Input secret icon="key" autoComplete="off" importantForAutofill="no" {...props} />;
}

export function NewPasswordInputs({
  form,
  label,
}: {
  form: PasswordForm;
  label: string;
}): ReactElement {
  const next = form.field('next');
  return (
    <>
      <SecretInput label={label} {...next} />
      <StrengthMeter password={next.value} />
      <SecretInput label={t('vault.master.repeat')} {...form.field('repeated')} />
      <Banner
        tone="warning"
        title={t('vault.master.warningTitle')}
        message={t('vault.master.warning')}
      />
    </>
  );
}
