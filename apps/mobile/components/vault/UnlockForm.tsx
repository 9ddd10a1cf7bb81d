import { Failure } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PasswordChangeBanner } from './PasswordChangeBanner';
import { SecretInput } from './PasswordInputs';
import { ProblemBanner } from './ProblemBanner';

import { Banner, Button, Form } from '~/components/common';
import { useBiometricUnlock } from '~/hooks/vault/useBiometricUnlock';
import { usePasswordForm } from '~/hooks/vault/usePasswordForm';
import { useVault, useVaultState } from '~/hooks/vault/useVault';
import { describeError, t } from '~/services/i18n';

export function ForgotPasswordButton(): ReactElement {
  return (
    <Button
      variant="text"
      label={t('vault.unlock.forgot')}
      onPress={() => router.push('/pass/reset')}
    />
  );
}

interface UnlockProps {
  reason?: string;
  /** The user has come from the page that explains the vault's problem. */
  problemKnown?: boolean;
}

function Notice({ problemKnown }: UnlockProps): ReactElement {
  const keyChanged = useVaultState(({ problem }) => problem === 'keyChanged');
  return keyChanged ? (
    <Banner
      tone="warning"
      title={t('vault.problems.keyChanged.title')}
      message={t('vault.unlock.eitherPassword')}
    />
  ) : (
    <>
      {!problemKnown && <ProblemBanner />}
      <PasswordChangeBanner />
    </>
  );
}

export function UnlockForm({ reason, problemKnown }: UnlockProps): ReactElement {
  const vault = useVault();
  const form = usePasswordForm(['current'], async ({ current }) => {
    await vault.unlock(current);
    // The password of a vault that was reset elsewhere is accepted, but does not open this copy.
    if (problemKnown && vault.state.getState().status === 'locked')
      throw new Failure('oldPasswordNeeded');
  });
  const biometrics = useBiometricUnlock();
  return (
    <Form
      title={t('vault.unlock.title')}
      subtitle={reason ?? t('vault.unlock.subtitle')}
      error={form.error}
      submit={{
        label: t('vault.unlock.submit'),
        icon: 'unlock',
        onPress: form.submit,
        busy: form.busy,
      }}
      footer={
        <>
          {biometrics.available && (
            <Button
              variant="secondary"
              icon="passkey-fill"
              label={t('vault.unlock.biometrics')}
              busy={biometrics.busy}
              onPress={biometrics.run}
            />
          )}
          <ForgotPasswordButton />
        </>
      }>
      <Notice problemKnown={problemKnown} />
      {biometrics.error ? (
        <Banner tone="neutral" message={describeError(biometrics.error)} />
      ) : null}
      <SecretInput label={t('vault.master.label')} enterKeyHint="go" {...form.field('current')} />
    </Form>
  );
}
