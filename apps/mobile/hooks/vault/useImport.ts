import {
  previewImport,
  readExport,
  type ImportPreview,
  type Unreadable,
} from '@docvault/core/importing';
import { useState } from 'react';

import { useVault } from './useVault';

import { useAction } from '~/hooks/common/useAction';
import { pickExport } from '~/services/pickExport';

export interface Review extends ImportPreview {
  unreadable: Unreadable[];
}

type Step =
  | { name: 'choose' }
  | { name: 'review'; file: string; review: Review }
  | { name: 'done'; file: string; count: number };

export interface Import {
  step: Step;
  choose(): void;
  add(): void;
  busy: boolean;
  error: string | undefined;
}

export function useImport(): Import {
  const vault = useVault();
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const { run, busy, message } = useAction((work: () => Promise<void>) => work(), { inline: true });

  async function choose(): Promise<void> {
    const picked = await pickExport();
    if (!picked) return;
    setStep({ name: 'choose' });
    const { logins, unreadable } = readExport(picked.bytes);
    const preview = previewImport(logins, vault.state.getState().entries);
    setStep({ name: 'review', file: picked.name, review: { ...preview, unreadable } });
  }

  async function add(): Promise<void> {
    if (step.name !== 'review') return;
    await vault.addAll(step.review.fresh);
    setStep({ name: 'done', file: step.file, count: step.review.fresh.length });
  }

  return { step, choose: () => run(choose), add: () => run(add), busy, error: message };
}
