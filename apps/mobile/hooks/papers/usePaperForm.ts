import { createPapers, readForm, type FormFault, type PaperForm } from '@docvault/core/papers';
import type { Paper } from '@docvault/protocol';
import { useState } from 'react';

import { useFeature } from '../account/useAccount';
import { useAction, type Action } from '../common/useAction';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { formatNumber } from '~/utils/format';
import { goBack } from '~/utils/navigation';

interface PaperEditing {
  form: PaperForm;
  change(fields: Partial<PaperForm>): void;
  errorOf(field: FormFault): string | undefined;
  dirty: boolean;
  save: Action<[]>;
}

function formOf({ title, issuer, amountCents, ...paper }: Paper): PaperForm {
  const amount =
    amountCents === null
      ? ''
      : formatNumber(amountCents / 100, { minimumFractionDigits: 2, useGrouping: false });
  return { ...paper, title: title ?? '', issuer: issuer ?? '', amount };
}

/** A field follows the paper, which may still be being read, until the user types in it. */
export function usePaperForm(paper: Paper): PaperEditing {
  const papers = useFeature(createPapers);
  const [typed, setTyped] = useState<Partial<PaperForm>>({});
  const [submitted, setSubmitted] = useState(false);
  const form = { ...formOf(paper), ...typed };
  const { changes, faults } = readForm(paper, form);

  const save = useAction(
    async () => {
      setSubmitted(true);
      if (faults.length > 0) return;
      await papers.update(paper.id, changes);
      goBack();
      toast.success(t('papers.edit.done'));
    },
    { inline: true }
  );

  return {
    form,
    change: (fields) => setTyped((typed) => ({ ...typed, ...fields })),
    errorOf: (field) =>
      submitted && faults.includes(field) ? t(`papers.faults.${field}`) : undefined,
    dirty: Object.keys(changes).length > 0,
    save,
  };
}
