import { Stack, useSitemap } from 'expo-router';
import { Fragment, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AskedPage } from './AskedPage';
import { Inbox } from './Inbox';
import { presentation, StackLayer } from './StackLayer';

import { useColors } from '~/hooks/common/useColors';
import { session } from '~/services/session';
import { closeOverlays } from '~/stores/overlays';
import { usePreferences } from '~/stores/preferences';

const HOME = '(tabs)';
const WELCOME = 'auth/welcome';

/** Read from the files, since a route that the guard did not name would be open to anyone. */
function useOtherRoutes(): string[] {
  return (useSitemap()?.children ?? [])
    .filter(({ isGenerated }) => !isGenerated)
    .map(({ filename }) => filename.replace(/(\/_layout)?\.tsx$/, ''))
    .filter((name) => name !== HOME && name !== WELCOME);
}

/** Welcome is for the signed out, and every other route for the signed in. */
export function RootStack(): ReactElement {
  const signedIn = useStore(session.state, ({ phase }) => phase === 'signedIn');
  const language = usePreferences((preferences) => preferences.language);
  const otherRoutes = useOtherRoutes();
  const { page } = useColors();
  useEffect(() => closeOverlays, [signedIn]);
  return (
    <>
      <AskedPage signedIn={signedIn} />
      <Inbox signedIn={signedIn} />
      <Stack
        screenOptions={{
          headerShown: false,
          presentation,
          contentStyle: { backgroundColor: page },
        }}
        screenLayout={({ children }) => (
          <StackLayer>
            <Fragment key={language}>{children}</Fragment>
          </StackLayer>
        )}>
        <Stack.Protected guard={signedIn}>
          {[HOME, ...otherRoutes].map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name={WELCOME} />
        </Stack.Protected>
      </Stack>
    </>
  );
}
