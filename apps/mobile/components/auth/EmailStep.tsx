import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { LeftBehind } from './LeftBehind';

import { Banner, Form, Input, SafeFrame, verbatim } from '~/components/common';
import { Wordmark } from '~/components/shell/Wordmark';
import type { SignIn } from '~/hooks/account/useSignIn';
import { describeCode, t } from '~/services/i18n';
import { formatCountdown } from '~/utils/format';

export function EmailStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { field, lockedSeconds, endedBy } = signIn;
  return (
    <SafeFrame>
      <View className="px-6 pb-10 pt-6">
        <Wordmark />
      </View>
      <Form
        title={t('auth.email.title')}
        subtitle={t('auth.email.subtitle')}
        error={signIn.error}
        footer={<LeftBehind />}
        submit={{
          label: t('auth.email.submit'),
          onPress: signIn.submit,
          busy: signIn.busy,
          disabled: lockedSeconds > 0,
        }}>
        {lockedSeconds > 0 ? (
          <Banner
            tone="warning"
            icon="lock"
            title={t('auth.locked.title')}
            message={t('auth.locked.message', { time: formatCountdown(lockedSeconds) })}
          />
        ) : (
          endedBy && <Banner tone="warning" message={describeCode(endedBy)} />
        )}
        <Input
          {...verbatim}
          {...field('email')}
          label={t('auth.email.label')}
          hint={t('auth.email.hint')}
          icon="mail"
          inputMode="email"
          autoComplete="email"
          enterKeyHint="send"
        />
        <Input
          {...verbatim}
          {...field('server')}
          label={t('auth.server.label')}
          hint={t(Platform.OS === 'web' ? 'auth.server.webHint' : 'auth.server.hint')}
          placeholder="vault.example.org"
          icon="server"
          inputMode="url"
          enterKeyHint="send"
        />
      </Form>
    </SafeFrame>
  );
}
