import type { PaperType } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Chips, Field } from '~/components/common';
import { t } from '~/services/i18n';
import { typeOptions } from '~/utils/paperLooks';

interface TypeFieldProps {
  value: PaperType;
  onChange(type: PaperType): void;
  hint?: string;
}

export function TypeField({ hint, ...choice }: TypeFieldProps): ReactElement {
  return (
    <Field label={t('papers.fields.type')} hint={hint}>
      <Chips wrap options={typeOptions()} {...choice} />
    </Field>
  );
}
