import type { PaperType } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Chips, Field } from '~/components/common';
import { t } from '~/services/i18n';
import { typeOptions } from '~/utils/paperLooks';

interface TypeFieldProps {
  value: PaperType | undefined;
  onChange(type: PaperType): void;
  hint?: string;
}

export function TypeField({ value, onChange, hint }: TypeFieldProps): ReactElement {
  return (
    <Field label={t('papers.fields.type')} hint={hint}>
      <Chips
        wrap
        options={typeOptions()}
        value={value}
        onChange={(type) => type && onChange(type)}
      />
    </Field>
  );
}
