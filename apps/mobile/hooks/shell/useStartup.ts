import Octicons from '@expo/vector-icons/Octicons';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { fetchDeferred } from '~/components/deferred/fetchDeferred';
import { resumeClearing } from '~/services/clipboard';
import { currentAccount, session } from '~/services/session';
import { startAccount } from '~/services/startup';
import { loadTypeface } from '~/services/typeface';
import { loadPreferences } from '~/stores/preferences';

SplashScreen.preventAutoHideAsync();

/** Whether the first screen can be drawn. Nothing that it waits for needs the server. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);
  const account = useStore(session.state, currentAccount);

  useEffect(() => {
    Promise.allSettled([
      loadTypeface(),
      Octicons.loadFont(),
      loadPreferences(),
      resumeClearing(),
      session.restore(),
    ]).then(() => setReady(true));
  }, []);
  useEffect(() => {
    // Once per sign-in: Android can mount the screens anew while the rest keeps running.
    account?.feature(startAccount);
  }, [account]);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    fetchDeferred();
  }, [ready]);
  return ready;
}
