import { hasCode, SECOND } from '@docvault/protocol';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from './i18n';

function show(type: 'success' | 'info' | 'error', text: string): void {
  Toast.show({ type, text1: text, visibilityTime: (type === 'error' ? 6 : 3) * SECOND });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string): void => show('success', text),
  info: (text: string): void => show('info', text),
  undoable(text: string, onUndo: () => unknown): void {
    Toast.show({ type: 'undoable', text1: text, props: { onUndo }, visibilityTime: 10 * SECOND });
    AccessibilityInfo.announceForAccessibility(text);
  },
  hide: (): void => Toast.hide(),
  /** Says why something failed, unless the user stopped it. */
  failure(error: unknown): void {
    if (!hasCode(error, 'cancelled')) show('error', describeError(error));
  },
};
