import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Field, type FieldProps } from './Input';
import { Text } from './Text';

import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';

interface SelectFieldProps extends FieldProps {
  options: readonly { value: string; label: string }[];
  value: string;
  onChange(value: string): void;
}

/** One of a list that is too long for chips, picked in a sheet. */
export function SelectField({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps): ReactElement {
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t('common.choose');
  const pick = (): void =>
    showMenu({
      title: field.label,
      actions: options.map((option) => ({
        label: option.label,
        selected: option === chosen,
        onPress: () => onChange(option.value),
      })),
    });
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${shown}`}
        onPress={pick}
        className={`min-h-[52px] flex-row items-center gap-2.5 rounded-card border px-4 py-2 active:opacity-60 ${field.error ? 'border-errorText' : 'border-outline'}`}>
        <Text tone={chosen ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Pressable>
    </Field>
  );
}
