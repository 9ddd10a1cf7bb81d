import type { Dom } from './dom';
import type { Field } from '../view/view';

export type Input = HTMLInputElement | HTMLSelectElement | HTMLTextAreaElement;
export type DescribeField = (
  input: Input
) => Omit<Field, 'id' | 'frame' | 'position' | 'heading' | 'form'>;

export function createFieldReader(dom: Dom): DescribeField {
  const MOST_OPTIONS = 60;
  const LONGEST_CAPTION = 120;

  /** The words beside a field that has no label of its own. */
  function captionOf(input: Input): string {
    const side = input.type === 'checkbox' ? 'nextSibling' : 'previousSibling';
    for (const start of dom.lineage(input).slice(0, 4))
      for (let node = start[side]; node; node = node[side]) {
        if (
          node instanceof Element &&
          node.matches('input:not([type=hidden]),:has(input:not([type=hidden]))')
        )
          return '';
        const shown = node instanceof Element && dom.isShown(node) ? dom.textOf(node) : '';
        const text = node instanceof Text ? node.data.trim() : shown;
        if (/\p{L}/u.test(text)) return text.slice(-LONGEST_CAPTION);
      }
    return '';
  }

  /** A field that people cannot see is a trap for robots. */
  function isInSight(input: Input): boolean {
    const { width, height, right, bottom } = input.getBoundingClientRect();
    const isCrushed = (holder: Element): boolean =>
      Math.min(holder.clientWidth, holder.clientHeight) <= 1 &&
      getComputedStyle(holder).overflow === 'hidden';
    return (
      input.checkVisibility({ visibilityProperty: true, opacityProperty: input.tabIndex < 0 }) &&
      Math.min(width, height) > 2 &&
      right + scrollX > 0 &&
      bottom + scrollY > 0 &&
      !(input.tabIndex < 0 && input.closest('[aria-hidden=true]')) &&
      !dom.lineage(input).slice(1, -2).some(isCrushed)
    );
  }

  return (input) => {
    // A label that wraps its list would change with each choice.
    const chosen =
      input instanceof HTMLSelectElement ? (input.selectedOptions[0]?.label ?? '') : '';
    const labels = [...(input.labels ?? [])];
    const own = [
      ...labels.map((label) => dom.textOf(label).replace(chosen, '')),
      dom.labelOf(input),
      dom.attributes(input, 'placeholder'),
    ];
    const isTick = input.type === 'checkbox' || input.type === 'radio';
    const isList = input instanceof HTMLSelectElement;
    return {
      type: isList ? 'select' : input.type,
      label: own.join(' ').trim().slice(0, 300) || captionOf(input),
      hints: dom.attributes(input, 'name', 'id', 'formcontrolname', 'data-testid'),
      autocomplete: dom.attributes(input, 'autocomplete'),
      maxLength: !isList && input.maxLength > 0 ? input.maxLength : undefined,
      // Styled boxes hide the real one behind their label.
      visible: isTick ? [input, ...labels].some(dom.isShown) : isInSight(input),
      disabled: input.disabled,
      required: input.required,
      readOnly: !isList && input.readOnly,
      filled: isTick ? (input as HTMLInputElement).checked : input.value !== '',
      options: (isList ? [...input.options] : [])
        .filter(({ disabled }) => !disabled)
        .slice(0, MOST_OPTIONS)
        .map(({ label, selected }) => ({ text: label, selected })),
    };
  };
}
