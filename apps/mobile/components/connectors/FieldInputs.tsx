import type { ConnectorField } from '@docvault/protocol';
import type { ReactElement, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { Chips, Field, Input, SelectField, verbatim, type IconName } from '~/components/common';
import type { Fields } from '~/hooks/connectors/useFields';
import { t } from '~/services/i18n';

const MOST_CHIPS = 3;

type TypedKind = Exclude<ConnectorField['type'], 'choice'>;

const looks: Record<TypedKind, TextInputProps & { icon: IconName; secret?: boolean }> = {
  text: { icon: 'person' },
  email: { icon: 'mail', inputMode: 'email' },
  number: { icon: 'hash', inputMode: 'numeric' },
  password: { icon: 'key', secret: true },
};

interface Props {
  form: Fields;
  onSubmit(): void;
  /** The fields take a code that the service has just sent. */
  oneTime?: boolean;
}

function FieldInput({
  field,
  form,
  onSubmit,
  oneTime,
}: Props & { field: ConnectorField }): ReactElement {
  const { name, type, required, help, choices = [] } = field;
  const label = required ? field.label : t('connectors.form.optional', { label: field.label });
  const about = { label, hint: help, error: form.errorOf(name) };
  const value = form.typed[name] ?? '';
  const change = (next: string): void => form.change(name, next);
  if (choices.length > MOST_CHIPS)
    return <SelectField {...about} options={choices} value={value} onChange={change} />;
  if (type === 'choice')
    return (
      <Field {...about}>
        <Chips wrap options={choices} value={value} onChange={change} />
      </Field>
    );
  return (
    <Input
      {...about}
      {...verbatim}
      {...looks[type]}
      {...(name === 'host' && { icon: 'server', inputMode: 'url' })}
      {...(field.format === 'url' && { icon: 'globe', inputMode: 'url' })}
      {...(oneTime && { icon: 'shield-lock', autoComplete: 'one-time-code' })}
      value={value}
      onChangeText={change}
      onSubmitEditing={onSubmit}
    />
  );
}

export function FieldInputs(props: Props): ReactNode {
  return props.form.fields.map((field) => <FieldInput key={field.name} field={field} {...props} />);
}
