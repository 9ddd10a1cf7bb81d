import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { EnterAction } from './Input';
import { Page, Screen, type ScreenProps } from './Screen';
import { Title } from './Title';

import { useBrowserEvent } from '~/hooks/common/useBrowserEvent';
import { t } from '~/services/i18n';
import { confirm, type Confirmation } from '~/stores/overlays';
import { goBack, takeBackButton } from '~/utils/navigation';

interface FormProps {
  title: string;
  subtitle?: string;
  submit: ButtonProps;
  /** A failure that belongs to no one field. */
  error?: string;
  /** Under the main button. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A form with no bar of its own, for use inside a tab or a `Screen`. */
export function Form({
  title,
  subtitle,
  submit,
  error,
  footer,
  children,
}: FormProps): ReactElement {
  // On a phone, the return key is how people put the keyboard away between fields.
  const entersSubmit = Platform.OS === 'web' && !submit.busy && !submit.disabled;
  return (
    <Page>
      <View className="mb-2">
        <Title title={title} subtitle={subtitle} />
      </View>
      <EnterAction.Provider value={entersSubmit ? () => submit.onPress() : undefined}>
        {children}
      </EnterAction.Provider>
      {error ? <Banner tone="error" message={error} /> : null}
      <View className="mt-2 gap-2">
        <Button {...submit} />
        {footer}
      </View>
    </Page>
  );
}

async function askToLeave(onDiscard?: () => unknown, question?: Confirmation): Promise<void> {
  const leave = await confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    destructive: true,
    ...question,
  });
  if (!leave) return;
  await onDiscard?.();
  goBack();
}

const askBeforeUnload = (event: Event): void => event.preventDefault();

interface FormScreenProps extends FormProps, Pick<ScreenProps, 'actions'> {
  /** Whether going back would lose what was typed. The user is then asked first. */
  dirty?: boolean;
  /** In place of the usual question. */
  leaveQuestion?: Confirmation;
  /** When the user has chosen to lose it. */
  onDiscard?(): unknown;
}

export function FormScreen({
  dirty,
  leaveQuestion,
  onDiscard,
  actions,
  ...form
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const ask = (): Promise<void> => askToLeave(onDiscard, leaveQuestion);
  useBrowserEvent('beforeunload', dirty ? askBeforeUnload : undefined);
  useFocusEffect(
    useCallback(() => {
      navigation.setOptions({ gestureEnabled: !dirty });
      return dirty ? takeBackButton(ask) : undefined;
    }, [dirty, navigation])
  );
  return (
    <Screen actions={actions} onBack={dirty ? ask : goBack}>
      <Form {...form} />
    </Screen>
  );
}
