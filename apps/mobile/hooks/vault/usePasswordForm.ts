import { checkNewPassword } from '@docvault/core/vault';
import { Failure } from '@docvault/protocol';
import { useState } from 'react';

import { useAction } from '~/hooks/common/useAction';

export interface Passwords {
  current: string;
  next: string;
  repeated: string;
}

const fieldOfCode: Record<string, keyof Passwords> = {
  passwordRequired: 'current',
  wrongPassword: 'current',
  passwordBlank: 'next',
  passwordTooShort: 'next',
  passwordsDiffer: 'repeated',
};

export interface PasswordForm {
  field(name: keyof Passwords): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
    onSubmitEditing(): void;
  };
  submit(): Promise<void>;
  busy: boolean;
  /** A failure that belongs to no one field. */
  error: string | undefined;
}

const BLANK: Passwords = { current: '', next: '', repeated: '' };

/** A form that asks for the master password, for a new one typed twice, or for both. */
export function usePasswordForm(
  asks: ('current' | 'next')[],
  work: (typed: Passwords) => Promise<void>
): PasswordForm {
  const [typed, setTyped] = useState(BLANK);
  const { run, busy, error, message, clearError } = useAction(
    async () => {
      if (asks.includes('current') && typed.current === '') throw new Failure('passwordRequired');
      if (asks.includes('next')) checkNewPassword(typed.next);
      if (typed.next !== typed.repeated) throw new Failure('passwordsDiffer');
      await work(typed);
      setTyped(BLANK);
    },
    { inline: true }
  );
  const faulty = error instanceof Failure ? fieldOfCode[error.code] : undefined;
  return {
    field: (name) => ({
      value: typed[name],
      error: faulty === name ? message : undefined,
      onChangeText(text) {
        setTyped((old) => ({ ...old, [name]: text }));
        clearError();
      },
      onSubmitEditing: () => run(),
    }),
    submit: run,
    busy,
    error: faulty ? undefined : message,
  };
}
