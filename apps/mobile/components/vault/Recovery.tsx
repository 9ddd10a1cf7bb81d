import type { VaultProblem } from '@docvault/core/vault';
import { useState, type ReactElement } from 'react';

import { SecretInput } from './PasswordInputs';
import { ForgotPasswordButton, UnlockForm } from './UnlockForm';

import { Button, Card, Form, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { usePasswordForm } from '~/hooks/vault/usePasswordForm';
import { useRemedies, type Remedy } from '~/hooks/vault/useRemedies';
import { useVault, useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

export function NewPasswordRecovery(): ReactElement {
  const vault = useVault();
  const form = usePasswordForm(['current'], ({ current }) => vault.enterNewPassword(current));
  return (
    <Form
      title={t('vault.problems.keyChanged.title')}
      subtitle={t('vault.problems.keyChanged.cause')}
      error={form.error}
      submit={{ label: t('common.continue'), onPress: form.submit, busy: form.busy }}
      footer={<ForgotPasswordButton />}>
      <SecretInput label={t('vault.master.next')} {...form.field('current')} />
    </Form>
  );
}

export function Recovery({
  problem,
}: {
  problem: Exclude<VaultProblem, 'keyChanged'>;
}): ReactElement {
  const locked = useVaultState(({ status }) => status !== 'unlocked');
  const [safest, ...others] = useRemedies(problem);
  const [unlocking, setUnlocking] = useState(false);
  const action = useAction(
    async ({ readsCopy, ask, run }: Remedy) => {
      if (readsCopy && locked) setUnlocking(true);
      else if (!ask || (await ask())) await run();
    },
    { inline: true }
  );
  if (unlocking && locked)
    return <UnlockForm problemKnown reason={t('vault.recover.unlockFirst')} />;
  return (
    <Form
      title={t(`vault.problems.${problem}.title`)}
      subtitle={t(`vault.problems.${problem}.cause`)}
      error={action.message}
      submit={{
        label: t(`vault.remedies.${safest.name}.label`),
        busy: action.busy,
        onPress: () => action.run(safest),
      }}
      footer={others.map((other) => (
        <Button
          key={other.name}
          variant="secondary"
          label={t(`vault.remedies.${other.name}.label`)}
          disabled={action.busy}
          onPress={() => action.run(other)}
        />
      ))}>
      {[safest, ...others].map((remedy) => (
        <Card key={remedy.name}>
          <Text variant="strong">{t(`vault.remedies.${remedy.name}.when`)}</Text>
          <Text variant="small" className="-mt-2">
            {t(`vault.remedies.${remedy.name}.effect`)}
          </Text>
        </Card>
      ))}
    </Form>
  );
}
