import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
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
  const picker = {
    // Not the time of day: a picker goes back to its value whenever that changes.
    value: value ? parseISO(value) : startOfToday(),
    onChange({ type }: DateTimePickerEvent, date?: Date): void {
      if (type === 'set' && date) onChange(formatISO(date, { representation: 'date' }));
    },
  };

  function pick(): void {
    Keyboard.dismiss();
    // As a component, Android's dialog would be opened anew at each render. iOS's calendar stays
    // open after a change, since turning its year wheel is one too.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setPicking(!picking);
  }

  return (
    <Field {...field}>
      <View className="flex-row items-center rounded-card border border-outline pr-1">
        <Pressable
          role="button"
          aria-label={`${field.label}, ${shown}`}
          aria-expanded={picking}
          onPress={pick}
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
          {...picker}
          display="inline"
          locale={currentLocale()}
          accentColor={accentText}
        />
      )}
    </Field>
  );
}
