import { readFields, type ConnectorField, type FieldValues } from '@docvault/protocol';
import { useState } from 'react';

import { t } from '~/services/i18n';

export interface Fields {
  fields: ConnectorField[];
  typed: FieldValues;
  dirty: boolean;
  errorOf(name: string): string | undefined;
  change(name: string, value: string): void;
  /** The values to send, or undefined once their problems have been put on show. */
  check(): FieldValues | undefined;
}

/** The state of a form that a service describes. */
export function useFields(fields: ConnectorField[], initial: FieldValues = {}): Fields {
  const [changes, setChanges] = useState<FieldValues>({});
  const [checked, setChecked] = useState(false);
  const typed = Object.fromEntries(
    fields.map(({ name, defaultValue = '' }) => [
      name,
      changes[name] ?? initial[name] ?? defaultValue,
    ])
  );
  const { values, problems } = readFields(fields, typed);
  return {
    fields,
    typed,
    dirty: Object.keys(changes).length > 0,
    errorOf(name) {
      const problem = checked ? problems[name] : undefined;
      return problem && t(`connectors.form.problems.${problem}`);
    },
    change: (name, value) => setChanges((old) => ({ ...old, [name]: value })),
    check() {
      setChecked(true);
      return Object.keys(problems).length === 0 ? values : undefined;
    },
  };
}
