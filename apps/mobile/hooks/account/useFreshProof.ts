import { EmailCode, Failure, hasCode } from '@docvault/protocol';
import { useState } from 'react';

import { useAccount } from './useAccount';

import { useAction } from '~/hooks/common/useAction';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';
import { session } from '~/services/session';
import { toast } from '~/services/toast';

const refusals = { code: ['invalidCode'], totp: ['invalidTotp', 'totpRequired'] } as const;

export interface FreshProof {
  codeSent: boolean;
  needsTotp: boolean;
  busy: boolean;
  /** A failure that belongs to no one field. */
  error: string | undefined;
  field(name: 'code' | 'totp'): { value: string; error?: string; onChangeText(text: string): void };
  sendCode(): void;
  submit(): void;
}

/** Asks for all that signing in takes, and hands it to something that cannot be undone. */
export function useFreshProof(
  act: (proof: { code: string; totp?: string }) => Promise<void>
): FreshProof {
  const { serverUrl, email, profile } = useAccount();
  const needsTotp = useResource(profile).value?.mfaEnabled ?? false;
  const [codeSent, setCodeSent] = useState(false);
  const [typed, setTyped] = useState({ code: '', totp: '' });
  const action = useAction((work: () => Promise<void>) => work(), { inline: true });
  const { run, busy, error, message, clearError } = action;

  async function sendCode(): Promise<void> {
    await Promise.all([session.sendCode(serverUrl, email), profile.refresh()]);
    if (codeSent) toast.success(t('auth.code.resent'));
    setCodeSent(true);
  }

  async function submit(): Promise<void> {
    if (!EmailCode.safeParse(typed.code).success) throw new Failure('invalidCode');
    await act({ code: typed.code, totp: typed.totp.trim() || undefined });
  }

  return {
    codeSent,
    needsTotp,
    busy,
    error: hasCode(error, ...refusals.code, ...(needsTotp ? refusals.totp : []))
      ? undefined
      : message,
    field: (name) => ({
      value: typed[name],
      error: hasCode(error, ...refusals[name]) ? message : undefined,
      onChangeText(text) {
        setTyped((old) => ({ ...old, [name]: text }));
        clearError();
      },
    }),
    sendCode: () => run(sendCode),
    submit: () => run(submit),
  };
}
