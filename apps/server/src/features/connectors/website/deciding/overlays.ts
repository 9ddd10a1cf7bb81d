import { marksOfRow } from './marks';
import { isUsable, saying } from './words';
import type { Control, View } from '../view/view';
import * as words from '../wording/navigation';
import { plain, plainMarkup } from '../wording/phrases';

const LONGEST_LABEL = 70;

function cookieControl({ controls, text }: View, pattern: RegExp): Control | undefined {
  return controls.find((control) => {
    const said = saying(control);
    if (!isUsable(control) || said.length > LONGEST_LABEL || !pattern.test(said)) return false;
    if (words.REFUSE_ALL.test(said)) return words.COOKIES.test(plain(text));
    // "Refuser" beside a quote is another matter.
    return words.COOKIES.test(
      `${said} ${plain(`${control.around} ${control.heading}`)} ${plainMarkup(control.hints)}`
    );
  });
}

export const cookieRefusal = (view: View): Control | undefined =>
  cookieControl(view, words.REFUSE_COOKIES);

/** On a banner that keeps its refusal one step away. A footer's lasting link is not one. */
export function cookieChoices(view: View): Control | undefined {
  const choices = cookieControl(view, words.COOKIE_CHOICES);
  return choices?.role !== 'link' && cookieControl(view, /accept|agree|allow/)
    ? choices
    : undefined;
}

/** Puts off an offer, or a request to complete a profile, without answering it. Beside a date, "Skip" means a delivery. */
export const postponement = ({ controls }: View): Control | undefined =>
  controls.find(
    (control) =>
      isUsable(control) &&
      words.LATER.test(saying(control)) &&
      !(/^(skip|passer)$/.test(saying(control)) && marksOfRow(control.row).date)
  );

/** Only in a dialog: a cross elsewhere may delete its row. */
export const dialogCloser = ({ controls }: View): Control | undefined =>
  controls.find(
    (control) =>
      isUsable(control) &&
      control.zone === 'dialog' &&
      !control.posts &&
      (words.CLOSE.test(saying(control)) || (words.CLOSE_SIGN.test(control.text) && !control.label))
  );

/** "Retour" alone, beside an order, may send it back. */
export const wayBack = ({ controls }: View): Control | undefined =>
  controls.find(
    (control) =>
      isUsable(control) &&
      !control.posts &&
      words.BACK.test(saying(control)) &&
      !/return|retour/i.test(control.href ?? '')
  );
