/** iOS's share extension opens the app with such a link. It names no screen: `Inbox` reads it. */
const SHARE_LINK = '://dataUrl=';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  if (!path.includes(SHARE_LINK)) return path;
  // With no address, the router stays where it is.
  return initial ? '/' : '';
}
