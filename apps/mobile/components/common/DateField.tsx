import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { RoundButton } from './Button';
import { Icon } from './Icon';
import { Field, type FieldProps } from './Input';
import { Text } from './Text';

import { useColors } from '~/hooks/common/useColors';
import { currentLocale, t } from '~/services/i18n';
import { formatDate } from '~/utils/format';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(value: string | null): void;
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const { accentText } = useColors();
  const shown = value ? formatDate(value) : t('common.chooseDate');

  function onPicked({ type }: DateTimePickerEvent, date?: Date): void {
    // Android's picker is a dialog. iOS's stays open, since turning its year wheel is a change too.
    if (Platform.OS === 'android') setPicking(false);
    if (type === 'set' && date) onChange(formatISO(date, { representation: 'date' }));
  }

  return (
    <Field {...field}>
      <View className="flex-row items-center rounded-card border border-outline pr-1">
        <Pressable
          role="button"
          aria-label={`${field.label}, ${shown}`}
          aria-expanded={picking}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(!picking);
          }}
          className="min-h-[50px] flex-1 flex-row items-center gap-2.5 px-4 active:opacity-60">
          <Icon name="calendar" size={18} color="muted" />
          <Text tone={value ? 'ink' : 'muted'}>{shown}</Text>
        </Pressable>
        {value ? (
          <RoundButton icon="x" label={t('common.clear')} onPress={() => onChange(null)} />
        ) : null}
      </View>
      {picking && (
        <DateTimePicker
          value={value ? parseISO(value) : new Date()}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={currentLocale()}
          accentColor={accentText}
          onChange={onPicked}
        />
      )}
    </Field>
  );
}
