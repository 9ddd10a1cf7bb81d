import { EmailCode, Failure, hasCode } from '@docvault/protocol';
import { router } from 'expo-router';
import { useState } from 'react';

import { useVault } from './useVault';

import { useAccount } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';
import { session } from '~/services/session';
import { toast } from '~/services/toast';

const refusals = { code: ['invalidCode'], totp: ['invalidTotp', 'totpRequired'] } as const;

export interface Reset {
  codeSent: boolean;
  needsTotp: boolean;
  busy: boolean;
  /** A failure that belongs to no one field. */
  error: string | undefined;
  field(name: 'code' | 'totp'): { value: string; error?: string; onChangeText(text: string): void };
  sendCode(): void;
  erase(): void;
}

export function useReset(): Reset {
  const vault = useVault();
  const { serverUrl, email, profile } = useAccount();
  const needsTotp = useResource(profile).value?.mfaEnabled ?? false;
  const [codeSent, setCodeSent] = useState(false);
  const [typed, setTyped] = useState({ code: '', totp: '' });
  const { run, busy, error, message, clearError } = useAction(
    (work: () => Promise<void>) => work(),
    {
      inline: true,
    }
  );

  async function sendCode(): Promise<void> {
    await Promise.all([session.sendCode(serverUrl, email), profile.refresh()]);
    if (codeSent) toast.success(t('auth.code.resent'));
    setCodeSent(true);
  }

  async function erase(): Promise<void> {
    if (!EmailCode.safeParse(typed.code).success) throw new Failure('invalidCode');
    await vault.reset({ code: typed.code, totp: typed.totp.trim() || undefined });
    if (vault.state.getState().hasCopy) return router.replace('/pass/carry-over');
    toast.success(t('vault.reset.done'));
    router.dismissTo('/pass');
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
    erase: () => run(erase),
  };
}
