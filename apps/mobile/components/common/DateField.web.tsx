import type { ReactElement } from 'react';

import type { DateFieldProps } from './DateField';
import { Field } from './Input';

import { useScheme } from '~/hooks/common/useColors';

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        max="9999-12-31"
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        className="h-[52px] rounded-card border border-solid border-outline bg-page px-4 font-regular text-[16px] text-ink outline-accent"
        style={{ colorScheme: useScheme() }}
      />
    </Field>
  );
}
