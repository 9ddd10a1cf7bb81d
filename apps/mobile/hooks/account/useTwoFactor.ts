import { accountApi, Failure, SecondFactor, type Reply } from '@docvault/protocol';
import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useAccount, useFeature } from './useAccount';
import { useAction, type Action } from '../common/useAction';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';

export type Enrolment = Reply<typeof accountApi.startTotp>;

interface TwoFactor {
  enrolment: Enrolment | undefined;
  /** The server keeps only their hashes, so they can be shown this once. */
  recoveryCodes: string[] | undefined;
  /** The user has saved them, or chosen not to. */
  forgetCodes(): void;
  start: Action<[]>;
  turnOn: Action<[code: string]>;
  renewCodes: Action<[code: string]>;
  turnOff: Action<[code: string]>;
}

function proofOf(code: string): { body: { code: string } } {
  if (!SecondFactor.safeParse(code).success) throw new Failure('totpRequired');
  return { body: { code } };
}

// They outlast the screen, which a browser's back button closes with no question.
const createUnsaved = (): StoreApi<{ recoveryCodes?: string[] }> => createStore(() => ({}));

export function useTwoFactor(): TwoFactor {
  const { api, profile } = useAccount();
  const [enrolment, setEnrolment] = useState<Enrolment>();
  const unsaved = useFeature(createUnsaved);

  async function turnOn(code: string): Promise<void> {
    unsaved.setState(await api.call(accountApi.confirmTotp, proofOf(code)));
    setEnrolment(undefined);
    await profile.refresh();
  }

  async function renewCodes(code: string): Promise<void> {
    unsaved.setState(await api.call(accountApi.renewRecoveryCodes, proofOf(code)));
  }

  async function turnOff(code: string): Promise<void> {
    await api.call(accountApi.stopTotp, proofOf(code));
    await profile.refresh();
    toast.success(t('settings.twoFactor.turnedOff'));
  }

  return {
    enrolment,
    recoveryCodes: useStore(unsaved).recoveryCodes,
    forgetCodes: () => unsaved.setState({ recoveryCodes: undefined }),
    start: useAction(async () => setEnrolment(await api.call(accountApi.startTotp, {}))),
    turnOn: useAction(turnOn, { inline: true }),
    renewCodes: useAction(renewCodes, { inline: true }),
    turnOff: useAction(turnOff, { inline: true }),
  };
}
