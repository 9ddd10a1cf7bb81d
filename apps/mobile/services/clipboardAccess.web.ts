import * as Clipboard from 'expo-clipboard';

/** Resolves to whether the browser allowed it, which expo-clipboard does not tell. */
export async function clearClipboard(): Promise<boolean> {
  // A page from `serve --lan` can only copy a selection, during a tap, and never an empty one.
  if (!window.isSecureContext)
    return navigator.userActivation.isActive && Clipboard.setStringAsync(' ');
  return navigator.clipboard.writeText('').then(
    () => true,
    () => false
  );
}

/** Every browser wants the page to have the focus, and Firefox and Safari also want a tap. */
export function whenClipboardMayBeWritable(listener: () => void): () => void {
  const stop = new AbortController();
  for (const event of ['focus', 'click'])
    window.addEventListener(event, listener, { capture: true, signal: stop.signal });
  return () => stop.abort();
}
