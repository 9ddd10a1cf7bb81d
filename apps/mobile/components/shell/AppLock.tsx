import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { Logo } from './Wordmark';

import { Button, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { openApp, unlockApp, useAppLock, watchAbsences } from '~/services/appLock';
import { hideFromAppSwitcher } from '~/services/appSwitcher';
import { t } from '~/services/i18n';
import { session } from '~/services/session';
import { usePreferences } from '~/stores/preferences';

function UnlockButton(): ReactElement {
  const { run, busy } = useAction(unlockApp);
  useEffect(() => {
    Keyboard.dismiss();
    run();
  }, []);
  return <Button label={t('settings.lock.unlock')} onPress={run} busy={busy} />;
}

/** Covers the app rather than replacing it, so that nothing typed is lost while it is locked. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const phase = useStore(session.state, (current) => current.phase);
  const wanted = usePreferences(({ appLock }) => appLock);
  const { state } = useAppLock();
  const guarding = wanted && phase === 'signedIn';
  const covered = guarding && state !== 'open';

  useEffect(() => {
    // Signing in is proof enough.
    if (phase === 'signedOut') openApp();
  }, [phase]);
  useEffect(() => (guarding ? watchAbsences() : undefined), [guarding]);
  useEffect(() => (guarding ? hideFromAppSwitcher('appLock') : undefined), [guarding]);

  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={covered}>
        {children}
      </View>
      {covered && (
        <View className="absolute inset-0 items-center justify-center gap-6 bg-page px-6">
          <Logo size={72} />
          <Text variant="heading">{t('settings.lock.locked')}</Text>
          {state === 'locked' && <UnlockButton />}
        </View>
      )}
    </>
  );
}
