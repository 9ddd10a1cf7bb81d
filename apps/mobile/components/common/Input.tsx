import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RoundButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { radii, TOUCH_TARGET } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { t } from '~/services/i18n';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

type NativeProps = Omit<TextInputProps, 'selectionColor' | 'cursorColor' | 'placeholderTextColor'>;

interface BoxProps extends NativeProps {
  icon?: IconName;
  /** One round button at the end of the box. */
  trailing?: ReactNode;
  invalid?: boolean;
  filled?: boolean;
}

function InputBox({ icon, trailing, invalid, filled, ...rest }: BoxProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <TextInput
        mode="outlined"
        error={invalid}
        placeholderTextColor={colors.muted}
        outlineColor={filled ? colors.hairline : colors.outline}
        outlineStyle={{ borderRadius: radii.card }}
        contentStyle={{
          paddingLeft: icon ? TOUCH_TARGET : 16,
          paddingRight: trailing ? TOUCH_TARGET + 8 : 16,
          ...(rest.multiline && { minHeight: 112, paddingTop: 14, paddingBottom: 14 }),
        }}
        {...rest}
        style={[
          { backgroundColor: filled ? colors.card : colors.page },
          !rest.multiline && { height: 52 },
          rest.style,
        ]}
      />
      {icon && (
        <View className="pointer-events-none absolute left-4 h-[52px] justify-center">
          <Icon name={icon} size={18} color="muted" />
        </View>
      )}
      {trailing ? <View className="absolute right-1 top-1">{trailing}</View> : null}
    </View>
  );
}

/** For text that the keyboard must leave as typed. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** What Enter does in an input that does not say. */
export const EnterAction = createContext<(() => unknown) | undefined>(undefined);

interface InputProps extends FieldProps, Omit<BoxProps, 'invalid' | 'filled'> {
  /** Hides the text, with a button that reveals it. */
  secret?: boolean;
}

export function Input({ label, hint, error, secret, ...rest }: InputProps): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const onEnter = useContext(EnterAction);
  const hiding = secret && {
    ...verbatim,
    secureTextEntry: !revealed,
    trailing: (
      <RoundButton
        icon={revealed ? 'eye-closed' : 'eye'}
        label={t(revealed ? 'common.hide' : 'common.reveal')}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        onSubmitEditing={onEnter}
        {...hiding}
        {...rest}
      />
    </Field>
  );
}

interface SearchProps {
  autoFocus?: boolean;
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchProps): ReactElement {
  return (
    <InputBox
      filled
      {...verbatim}
      role="searchbox"
      autoFocus={autoFocus}
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <RoundButton icon="x" label={t('common.clear')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
