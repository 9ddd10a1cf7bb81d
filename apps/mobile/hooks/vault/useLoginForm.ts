import { emptyLogin, tidyLogin } from '@docvault/core/passwords';
import type { Login, VaultEntry } from '@docvault/core/vault';
import { hasCode } from '@docvault/protocol';
import { useState } from 'react';

import { useVault } from './useVault';

import { useAction } from '~/hooks/common/useAction';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

export interface LoginForm {
  field(name: keyof Login): { value: string; onChangeText(text: string): void };
  dirty: boolean;
  save(): Promise<void>;
  busy: boolean;
  nameError: string | undefined;
  error: string | undefined;
}

export function useLoginForm(entry: VaultEntry | undefined): LoginForm {
  const vault = useVault();
  // The version that the user is looking at: if another arrives meanwhile, both are kept.
  const [opened] = useState(entry);
  const original = opened?.login ?? emptyLogin;
  const [login, setLogin] = useState(original);
  const { run, busy, error, message, clearError } = useAction(
    async () => {
      await vault.save(tidyLogin(login), opened);
      goBack();
    },
    { inline: true, success: t('vault.form.saved') }
  );
  const aboutName = hasCode(error, 'loginNameRequired');
  return {
    field: (name) => ({
      value: login[name],
      onChangeText(text) {
        setLogin((old) => ({ ...old, [name]: text }));
        clearError();
      },
    }),
    dirty: JSON.stringify(login) !== JSON.stringify(original),
    save: run,
    busy,
    nameError: aboutName ? message : undefined,
    error: aboutName ? undefined : message,
  };
}
