import Octicons from '@expo/vector-icons/Octicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { resumeClearing } from '~/services/clipboard';
import { currentAccount, session } from '~/services/session';
import { startAccount } from '~/services/startup';
import { loadPreferences } from '~/stores/preferences';

SplashScreen.preventAutoHideAsync();

/** Whether the first screen can be drawn. Nothing that it waits for needs the server. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Octicons.font,
  });
  const [restored, setRestored] = useState(false);
  const account = useStore(session.state, currentAccount);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    Promise.allSettled([loadPreferences(), resumeClearing(), session.restore()]).then(() =>
      setRestored(true)
    );
  }, []);
  useEffect(() => {
    // Once per sign-in: Android can mount the screens anew while the rest keeps running.
    account?.feature(startAccount);
  }, [account]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
