import { accountApi, Failure, SecondFactor, type Reply } from '@docvault/protocol';
import { useState } from 'react';

import { useAccount } from './useAccount';
import { useAction, type Action } from '../common/useAction';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';

export type Enrolment = Reply<typeof accountApi.startTotp>;

interface TwoFactor {
  enrolment: Enrolment | undefined;
  /** The server keeps only their hashes, so they can be shown this once. */
  recoveryCodes: string[] | undefined;
  start: Action<[]>;
  turnOn: Action<[code: string]>;
  turnOff: Action<[code: string]>;
}

function proofOf(code: string): { body: { code: string } } {
  if (!SecondFactor.safeParse(code).success) throw new Failure('totpRequired');
  return { body: { code } };
}

export function useTwoFactor(): TwoFactor {
  const { api, profile } = useAccount();
  const [enrolment, setEnrolment] = useState<Enrolment>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();

  async function turnOn(code: string): Promise<void> {
    setRecoveryCodes((await api.call(accountApi.confirmTotp, proofOf(code))).recoveryCodes);
    await profile.refresh();
  }

  async function turnOff(code: string): Promise<void> {
    await api.call(accountApi.stopTotp, proofOf(code));
    await profile.refresh();
    toast.success(t('settings.twoFactor.turnedOff'));
  }

  return {
    enrolment,
    recoveryCodes,
    start: useAction(async () => setEnrolment(await api.call(accountApi.startTotp, {}))),
    turnOn: useAction(turnOn, { inline: true }),
    turnOff: useAction(turnOff, { inline: true }),
  };
}
