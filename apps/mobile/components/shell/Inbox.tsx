import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useShareExtension } from '~/hooks/inbox/useShareExtension';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { readInbox, useInbox } from '~/stores/inbox';

const SCREEN = '/files/receive';

/** Leads to what other apps have shared, as soon as someone is signed in. */
export function Inbox({ signedIn }: { signedIn: boolean }): null {
  const count = useInbox(({ files }) => files.length);
  const pathname = usePathname();
  useShareExtension();

  useEffect(() => {
    readInbox();
    const watching = AppState.addEventListener('change', (status) => {
      if (status === 'active') readInbox();
    });
    return () => watching.remove();
  }, []);
  useEffect(() => {
    if (count > 0 && !signedIn) toast.success(t('inbox.signInFirst', { count }));
  }, [count, signedIn]);
  useEffect(() => {
    if (count > 0 && signedIn && pathname !== SCREEN) router.navigate(SCREEN);
  }, [count, signedIn, pathname]);
  return null;
}
