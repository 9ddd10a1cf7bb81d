import { emptyLogin, tidyLogin } from '@docvault/core/passwords';
import type { Draft, LoginField } from '@docvault/core/vault';
import { hasCode } from '@docvault/protocol';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useEntry, useVault } from './useVault';

import { useAction } from '~/hooks/common/useAction';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { goBack } from '~/utils/navigation';

export interface LoginForm {
  field(name: LoginField): { value: string; onChangeText(text: string): void };
  dirty: boolean;
  save(): Promise<void>;
  discard(): Promise<void>;
  busy: boolean;
  nameError: string | undefined;
  error: string | undefined;
}

export function useLoginForm(id: string | undefined, draft: Draft | undefined): LoginForm {
  const vault = useVault();
  const entry = useEntry(id);
  // The version that the user started from: if another arrives meanwhile, both are kept.
  const [original] = useState(draft?.original ?? entry?.login ?? emptyLogin);
  const [opened] = useState(entry && { ...entry, login: original });
  const [typed, setTyped] = useState(draft?.typed ?? original);
  const dirty = JSON.stringify(typed) !== JSON.stringify(original);
  const discard = (): Promise<void> => vault.drafts.drop(id).catch(toast.failure);

  // People leave this form to sign up on a site, and the vault locks or the system ends the app.
  useEffect(() => {
    if (dirty) vault.drafts.keep({ id, typed, original }).catch(toast.failure);
    else discard();
  }, [typed]);

  const { run, busy, error, message, clearError } = useAction(
    async () => {
      const savedId = await vault.save(tidyLogin(typed), opened);
      await discard();
      const saved = vault.state.getState().entries.find((each) => each.id === savedId);
      if (savedId !== id && saved?.login.conflictOf)
        return router.replace(`/pass/compare?id=${savedId}`);
      goBack();
      toast.success(t('vault.form.saved'));
    },
    { inline: true }
  );
  const aboutName = hasCode(error, 'loginNameRequired');
  return {
    field: (name) => ({
      value: typed[name],
      onChangeText(text) {
        setTyped((old) => ({ ...old, [name]: text }));
        clearError();
      },
    }),
    dirty,
    save: run,
    discard,
    busy,
    nameError: aboutName ? message : undefined,
    error: aboutName ? undefined : message,
  };
}
