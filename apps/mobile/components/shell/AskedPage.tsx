import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Once the user has signed in, leads on to the page that the app was opened at. */
export function AskedPage({ signedIn }: { signedIn: boolean }): null {
  const page = { pathname: usePathname(), params: useGlobalSearchParams() };
  const isDeep = page.pathname !== '/' && !page.pathname.startsWith('/auth/');
  const asked = useRef(isDeep && !signedIn ? page : undefined);
  useEffect(() => {
    if (!signedIn || !asked.current) return;
    router.navigate(asked.current);
    asked.current = undefined;
  }, [signedIn]);
  return null;
}
