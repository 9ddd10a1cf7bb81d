import type { Selection } from '@docvault/core/notes';
import type { TextInput } from 'react-native';

export function placeCaret(input: TextInput, { start, end }: Selection): void {
  input.setSelection(start, end);
}
