/** Browsers refuse a page that is visible but does not have the focus. */
export const isClipboardWritable = (): boolean => document.hasFocus();

export function whenClipboardIsWritable(listener: () => void): () => void {
  window.addEventListener('focus', listener);
  return () => window.removeEventListener('focus', listener);
}
