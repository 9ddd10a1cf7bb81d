import { marksOfRow } from './marks';
import { onlyReads } from './safety';
import { lookOf } from './subjects';
import { fieldWords, saying } from './words';
import type { Control, Field, View } from '../view/view';
import { APPLY_FILTER } from '../wording/navigation';
import { plainMarkup, without } from '../wording/phrases';

/** One press or choice, described so that it can be found again once the page has been redrawn. */
export type Step =
  { says: string; look: string; row: string; nth: number } | { list: string; option: string };

export type Target = { control: Control } | { list: Field; option: string };

const PASSING_CLASS = /\d+|\b(active|open|show|focus\w*|hover)\b/;
const wordsOf = (control: Control): string =>
  saying(control) || control.text || without(plainMarkup(control.hints), PASSING_CLASS);

function rowOf({ row, zone }: Control): string {
  const { number, date } = zone === 'main' ? marksOfRow(row) : {};
  return [number, date].join();
}

function alike({ controls }: View, says: string): Control[] {
  const all = controls.filter((each) => wordsOf(each) === says && onlyReads(each));
  return [...all.filter(({ visible }) => visible), ...all.filter(({ visible }) => !visible)];
}

export function stepTo(target: Target, view: View): Step {
  if ('list' in target) return { list: fieldWords(target.list), option: target.option };
  const { control } = target;
  const [says, row] = [wordsOf(control), rowOf(control)];
  const nth = alike(view, says)
    .filter((each) => rowOf(each) === row)
    .indexOf(control);
  return { says, look: control.opensMenu ? `menu ${lookOf(control)}` : '', row, nth };
}

/** With `exact`, a control in another row will not do. */
export function targetOf(step: Step, view: View, exact = false): Target | undefined {
  if ('list' in step) {
    const { option } = step;
    const list = view.fields.find(
      (field) =>
        fieldWords(field) === step.list && field.options.some(({ text }) => text === option)
    );
    return list && { list, option };
  }
  const named = alike(view, step.says);
  const inRow = named.filter((each) => rowOf(each) === step.row);
  // A picker is labelled with its current choice.
  const picker = (): Control | undefined =>
    view.controls.find(
      (each) => each.opensMenu && `menu ${lookOf(each)}` === step.look && onlyReads(each)
    );
  const sole = new Set(named.map(({ href, id }) => href ?? id)).size === 1 ? named[0] : undefined;
  const control = inRow[step.nth] ?? (exact ? undefined : (inRow[0] ?? sole ?? picker()));
  return control && { control };
}

/** The button that comes straight after a list, and so belongs to it. */
export function buttonAfter(list: Field, { controls }: View): Control | undefined {
  const next = controls.find(
    (each) => each.frame === list.frame && each.position > list.position && each.visible
  );
  const isOfARecord = next?.role !== 'submit' && (marksOfRow(next?.row).date ?? '').length > 4;
  return next && !next.href && next.form?.id === list.form?.id && !isOfARecord ? next : undefined;
}

/** The button that applies a choice, where making it is not enough. */
export function filterButton(list: Field, view: View): Control | undefined {
  const button = buttonAfter(list, view);
  return button && APPLY_FILTER.test(saying(button)) ? button : undefined;
}
