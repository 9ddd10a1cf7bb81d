import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { session } from '~/services/session';
import { closeOverlays } from '~/stores/overlays';
import { usePreferences } from '~/stores/preferences';

interface Props {
  route: { name: string };
  navigation: { reset(state: { routes: { name: string }[] }): void };
  children: ReactNode;
}

/** Routes under auth/ are for the signed out, and every other one for the signed in. */
export function RouteGuard({ route, navigation, children }: Props): ReactElement | null {
  const signedIn = useStore(session.state, ({ phase }) => phase === 'signedIn');
  const language = usePreferences((preferences) => preferences.language);
  const allowed = signedIn !== route.name.startsWith('auth/');
  useEffect(() => {
    if (allowed) return undefined;
    closeOverlays();
    // On the first render the navigator is not yet ready to be told anything.
    const timer = setTimeout(() =>
      navigation.reset({ routes: [{ name: signedIn ? '(tabs)' : 'auth/welcome' }] })
    );
    return () => clearTimeout(timer);
  }, [allowed, signedIn, navigation]);
  return allowed ? <Fragment key={language}>{children}</Fragment> : null;
}
