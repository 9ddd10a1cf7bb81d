import { AppState } from 'react-native';

export const isClipboardWritable = (): boolean => AppState.currentState === 'active';

export function whenClipboardIsWritable(listener: () => void): () => void {
  const watching = AppState.addEventListener('change', () => isClipboardWritable() && listener());
  return () => watching.remove();
}
