import { Email, EmailCode, Failure, hasCode, type ServerInfo } from '@docvault/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useAction } from '../common/useAction';
import { useCountdown } from '../common/useCountdown';

import { defaultServerUrl } from '~/config/server';
import { t } from '~/services/i18n';
import { session } from '~/services/session';
import { toast } from '~/services/toast';

type Step = 'email' | 'code' | 'totp';
type FieldName = Step | 'server';

const fieldOfCode: Record<string, FieldName> = {
  badEmail: 'email',
  badServerAddress: 'server',
  insecureServerAddress: 'server',
  serverNotFound: 'server',
  invalidCode: 'code',
  invalidTotp: 'totp',
};

export interface SignIn {
  step: Step;
  server: ServerInfo | undefined;
  /** Set when the server ended the last sign-in. */
  endedBy: string | undefined;
  email: string;
  lockedSeconds: number;
  busy: boolean;
  /** A failure that belongs to no one field. */
  error: string | undefined;
  field(name: FieldName): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
    onSubmitEditing(): void;
  };
  submit(): void;
  resend(): void;
  startOver(): void;
}

export function useSignIn(): SignIn {
  const last = useStore(session.state, (state) =>
    state.phase === 'signedOut' ? state : undefined
  );
  const [values, setValues] = useState({
    server: last?.serverUrl ?? defaultServerUrl,
    email: last?.email ?? '',
    code: '',
    totp: '',
  });
  const [step, setStep] = useState<Step>('email');
  const [server, setServer] = useState<ServerInfo & { serverUrl: string }>();
  const [lockedUntil, setLockedUntil] = useState<string>();
  const lockedSeconds = useCountdown(lockedUntil);
  const change = (next: Partial<typeof values>): void => setValues((old) => ({ ...old, ...next }));

  async function sendCode(): Promise<void> {
    if (lockedSeconds > 0) return;
    if (!Email.safeParse(values.email).success) throw new Failure('badEmail');
    const found = await session.findServer(values.server).catch((error: unknown) => {
      throw hasCode(error, 'offline', 'badReply', 'notFound')
        ? new Failure('serverNotFound')
        : error;
    });
    await session.sendCode(found.serverUrl, values.email);
    if (step !== 'email') toast.success(t('auth.code.resent'));
    setServer(found);
    change({ code: '', totp: '' });
    setStep('code');
  }

  async function verify(): Promise<void> {
    const { email, code, totp } = values;
    if (!server) return;
    if (!EmailCode.safeParse(code).success) throw new Failure('invalidCode');
    if (step === 'totp' && totp.trim() === '') throw new Failure('invalidTotp');
    try {
      await session.signIn(server.serverUrl, { email, code, ...(step === 'totp' && { totp }) });
    } catch (error) {
      if (hasCode(error, 'totpRequired')) return setStep('totp');
      if (error instanceof Failure && error.code === 'locked') {
        // The e-mail code will have expired before the lock does.
        setStep('email');
        return setLockedUntil(error.retryAt);
      }
      if (hasCode(error, 'invalidCode')) setStep('code');
      throw error;
    }
  }

  const action = useAction((work: () => Promise<void>) => work(), { inline: true });
  const { message } = action;
  const faultyField = action.error instanceof Failure ? fieldOfCode[action.error.code] : undefined;
  const submit = (): Promise<void> => action.run(step === 'email' ? sendCode : verify);

  return {
    step,
    server,
    endedBy: last?.endedBy,
    email: values.email.trim(),
    lockedSeconds,
    busy: action.busy,
    error: faultyField ? undefined : message,
    field: (name) => ({
      value: values[name],
      error: faultyField === name ? message : undefined,
      onChangeText(text) {
        change({ [name]: text });
        action.clearError();
        // The lock is on one account, not on this device.
        if (name === 'email' || name === 'server') setLockedUntil(undefined);
      },
      onSubmitEditing: submit,
    }),
    submit,
    resend: () => action.run(sendCode),
    startOver() {
      action.clearError();
      setStep('email');
    },
  };
}
