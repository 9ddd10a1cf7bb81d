import { Failure } from '@docvault/protocol';
import * as Linking from 'expo-linking';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { QrCode } from './QrCode';

import { oneTimeCode, SecondFactorInput } from '~/components/auth/SecondFactorInput';
import { Button, Card, FormScreen, Input, RoundButton, Text } from '~/components/common';
import { palettes } from '~/constants/theme';
import type { Enrolment } from '~/hooks/account/useTwoFactor';
import { useAction, type Action } from '~/hooks/common/useAction';
import { copySecret } from '~/services/clipboard';
import { t } from '~/services/i18n';

type CodeAction = Action<[code: string]>;

function useCodeField(action: CodeAction): Omit<ComponentProps<typeof Input>, 'label'> & {
  onSubmitEditing(): void;
} {
  const [value, onChangeText] = useState('');
  return {
    value,
    onChangeText,
    error: action.message,
    onSubmitEditing: () => action.run(value),
  };
}

interface ScanProps {
  enrolment: Enrolment;
  turnOn: CodeAction;
}

export function ScanStep({ enrolment: { secret, otpauthUrl }, turnOn }: ScanProps): ReactElement {
  const code = useCodeField(turnOn);
  const copy = useAction(() => copySecret(secret), { success: t('common.copied') });
  // A phone cannot scan its own screen.
  const openAuthenticator = useAction(() =>
    Linking.openURL(otpauthUrl).catch(() => Promise.reject(new Failure('noAuthenticator')))
  );
  return (
    <FormScreen
      title={t('settings.twoFactor.scanTitle')}
      subtitle={t('settings.twoFactor.scanSubtitle')}
      submit={{
        label: t('settings.twoFactor.turnOn'),
        onPress: code.onSubmitEditing,
        busy: turnOn.busy,
      }}>
      <Card>
        {/* Scanners need dark on light, whatever the theme. */}
        <View
          accessible
          role="img"
          aria-label={t('settings.twoFactor.qr')}
          className="self-center rounded-card p-4"
          style={{ backgroundColor: palettes.light.page }}>
          <QrCode value={otpauthUrl} size={168} />
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="caption" tone="muted">
              {t('settings.twoFactor.secret')}
            </Text>
            <Text variant="label" selectable>
              {secret.replace(/(.{4})(?!$)/g, '$1 ')}
            </Text>
          </View>
          <RoundButton icon="copy" variant="grey" label={t('common.copy')} onPress={copy.run} />
        </View>
        {Platform.OS !== 'web' && (
          <Button
            compact
            variant="secondary"
            label={t('settings.twoFactor.openApp')}
            onPress={openAuthenticator.run}
          />
        )}
      </Card>
      <Input {...oneTimeCode} {...code} icon="shield-lock" label={t('auth.totp.label')} />
    </FormScreen>
  );
}

type ManageProps = Record<'renewCodes' | 'turnOff', CodeAction>;

export function ManageStep({ renewCodes, turnOff }: ManageProps): ReactElement {
  const [code, setCode] = useState('');
  const runAlone = (action: CodeAction, other: CodeAction) => (): void => {
    other.clearError();
    action.run(code);
  };
  return (
    <FormScreen
      title={t('settings.twoFactor.onTitle')}
      subtitle={t('settings.twoFactor.onSubtitle')}
      submit={{
        label: t('settings.twoFactor.renew'),
        onPress: runAlone(renewCodes, turnOff),
        busy: renewCodes.busy,
      }}
      footer={
        <Button
          variant="danger"
          label={t('settings.twoFactor.turnOff')}
          onPress={runAlone(turnOff, renewCodes)}
          busy={turnOff.busy}
        />
      }>
      <SecondFactorInput
        value={code}
        onChangeText={setCode}
        error={renewCodes.message ?? turnOff.message}
      />
    </FormScreen>
  );
}
