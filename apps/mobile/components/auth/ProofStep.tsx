import type { ReactElement, ReactNode } from 'react';

import { EmailCodeInput } from './EmailCodeInput';
import { SecondFactorInput } from './SecondFactorInput';

import { Button, FormScreen } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import type { FreshProof } from '~/hooks/account/useFreshProof';
import { t } from '~/services/i18n';

interface Props {
  proof: FreshProof;
  submitLabel: string;
  /** What will be lost. */
  children: ReactNode;
}

/** Takes the codes, once one has been mailed. */
export function ProofStep({ proof, submitLabel, children }: Props): ReactElement {
  const { email } = useAccount();
  const { needsTotp, busy, error, field, sendCode, submit } = proof;
  return (
    <FormScreen
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      error={error}
      submit={{ label: submitLabel, variant: 'danger', onPress: submit, busy }}
      footer={<Button variant="text" label={t('auth.code.resend')} onPress={sendCode} />}>
      <EmailCodeInput {...field('code')} />
      {needsTotp && <SecondFactorInput {...field('totp')} />}
      {children}
    </FormScreen>
  );
}
