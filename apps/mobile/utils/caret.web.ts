import type { Selection } from '@docvault/core/notes';

export function placeCaret(input: HTMLTextAreaElement, { start, end }: Selection): void {
  input.setSelectionRange(start, end);
}
