import type { Obstacle } from '@docvault/protocol';

import { groupsOf, signInFormOf, submitOf, takesText, type Group, type SignInForm } from './forms';
import { isShort, listsRecords } from './pages';
import { onlyReads } from './safety';
import { namesDocuments } from './subjects';
import {
  addressWords,
  fieldWords,
  isUsable,
  linesOf,
  lineWith,
  newLines,
  saying,
  weigh,
} from './words';
import type { Control, Field, View } from '../view/view';
import { ACTS } from '../wording/danger';
import { NOT_PERSONAL, SECTIONS } from '../wording/documents';
import { plain, plainMarkup, without } from '../wording/phrases';
import * as words from '../wording/signIn';

export interface CodeForm extends Group {
  /** One for the whole code, or one for each character. */
  boxes: Field[];
  submit?: Control;
}

/** What stands between a visitor and the customer area. */
export type Gate =
  | { kind: 'signIn'; form: SignInForm }
  | { kind: 'sendCode'; control: Control }
  | { kind: 'code'; form: CodeForm; message?: string }
  | { kind: 'approval'; message: string; done?: Control }
  | { kind: 'trustDevice'; control: Control }
  | { kind: 'obstacle'; obstacle: Obstacle };

const FEWEST_BOXES = 4;

/** An app's hidden frame may hold the control before anyone has signed in. */
export const offersSignOut = ({ controls }: View, how?: 'visibly'): boolean =>
  controls.some(
    (each) =>
      (each.visible || !how) && words.SIGN_OUT.test(`${saying(each)} ${addressWords(each.href)}`)
  );

function codeFormOf(view: View, announced: boolean): CodeForm | undefined {
  for (const group of groupsOf(view)) {
    const boxes = group.fields.filter(
      (field) => (takesText(field) || field.type === 'password') && !field.readOnly
    );
    const [first] = boxes;
    if (!first || words.NOT_CODE.test(fieldWords(first))) continue;
    const said = fieldWords(first);
    const named = first.autocomplete === 'one-time-code' || words.CODE.test(said);
    const isRow =
      boxes.length >= FEWEST_BOXES &&
      boxes.slice(1).every((box) => box.maxLength === 1 || words.CODE_FIELD.test(fieldWords(box)));
    const isLone = boxes.length === 1 && words.CODE_FIELD.test(said) && !words.PASSWORD.test(said);
    if ((named && boxes.length === 1) || ((named || announced) && (isRow || isLone)))
      return { ...group, boxes, submit: submitOf(group, boxes.at(-1)!) };
  }
  return undefined;
}

function showsCaptcha(view: View): boolean {
  const widgets = view.widgets.map(plain).filter((each) => words.CAPTCHA.test(each));
  return (
    (widgets.length > 0 && !widgets.some((each) => words.SILENT_CAPTCHA.test(each))) ||
    view.fields.some((field) => field.visible && words.CAPTCHA.test(fieldWords(field))) ||
    lineWith(linesOf(view), words.BOT_CHECK) !== undefined
  );
}

function showsKeypad({ controls }: View): boolean {
  const keys = controls.filter(({ visible, href }) => visible && !href).map(saying);
  return new Set(keys.flatMap((key) => /^(?:[a-z]+ )?(\d)$/.exec(key)?.[1] ?? [])).size === 10;
}

function secondStepOf(view: View): Gate | undefined {
  const lines = linesOf(view);
  const button = (pattern: RegExp): Control | undefined =>
    view.controls.find((each) => isUsable(each) && pattern.test(saying(each)));
  const approval = lines.findLast((line) => words.APPROVAL.test(plain(line)));
  if (approval) return { kind: 'approval', message: approval, done: button(words.APPROVED) };
  const offersChannels = lineWith(lines, words.CODE) && !lineWith(lines, words.SETS_UP);
  const sender = button(words.SEND_CODE) ?? (offersChannels && button(words.SEND));
  if (sender) return { kind: 'sendCode', control: sender };
  const yes = lineWith(lines, words.TRUST_DEVICE) && button(words.YES);
  return yes ? { kind: 'trustDevice', control: yes } : undefined;
}

/** `afterPassword`: this page may be a second factor, and not only an advertisement for one. */
export function gateOf(view: View, afterPassword: boolean): Gate | undefined {
  const labels = new Set([
    ...view.fields.map(({ label }) => label),
    ...view.controls.map(({ text }) => text),
  ]);
  const aboutCode = linesOf(view).filter((line) => words.CODE.test(plain(line)));
  const codeForm = codeFormOf(
    view,
    aboutCode.length > 0 || (afterPassword && isShort(view) && !listsRecords(view))
  );
  if (codeForm) {
    const [message] = aboutCode
      .filter((line) => !labels.has(line))
      .sort((a, b) => b.length - a.length);
    return { kind: 'code', form: codeForm, message: message ?? aboutCode[0] };
  }
  const found = signInFormOf(view);
  const isInside = offersSignOut(view);
  const form = found?.password || !isInside ? found : undefined;
  const hasSections = view.controls.some((each) => each.visible && namesDocuments(saying(each)));
  const isBare = isShort(view) && !(isInside && hasSections);
  if ((!form?.password || form.password.readOnly) && showsKeypad(view))
    return { kind: 'obstacle', obstacle: 'keypad' };
  if ((form || (isBare && waysIn(view).length === 0)) && showsCaptcha(view))
    return { kind: 'obstacle', obstacle: 'captcha' };
  if (form) return { kind: 'signIn', form };
  return afterPassword && isBare ? secondStepOf(view) : undefined;
}

/** The controls that may lead to the sign-in form, likeliest first. */
export function waysIn({ controls }: View): Control[] {
  function score(control: Control): number {
    const said = saying(control);
    const markup = `${plainMarkup(control.hints)} ${addressWords(control.href)}`;
    const signsIn = words.SIGN_IN.test(said) || (words.PASSWORD.test(said) && !control.posts);
    const elsewhere = [
      words.SIDE_DOOR,
      words.OTHER_FORM,
      NOT_PERSONAL,
      ...(signsIn ? [] : [words.SIGN_UP]),
    ];
    const harmless = signsIn
      ? !ACTS.test(without(said, words.SIGN_IN, words.SIGN_UP))
      : onlyReads(control) && !control.posts;
    if (
      !harmless ||
      control.disabled ||
      said.length > 60 ||
      elsewhere.some((each) => each.test(said))
    )
      return 0;
    const reason = weigh(
      [signsIn, 8],
      [words.CUSTOMER_AREA.test(said), 6],
      [words.SIGN_IN.test(markup) || (!said && /account|compte|user/.test(markup)), 3],
      [SECTIONS.invoices.test(said) || words.CUSTOMER_AREA.test(addressWords(control.href)), 2],
      [words.BRANDED_AREA.test(said), 1]
    );
    return reason && reason + weigh([control.visible, 1], [words.FOR_OTHERS.test(said), -5]);
  }
  const scored = controls.map((control) => ({ control, score: score(control) }));
  return scored
    .filter((each) => each.score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ control }) => control);
}

export const offersFranceConnect = ({ controls }: View): boolean =>
  controls.some(
    (each) =>
      each.visible && words.FRANCE_CONNECT.test(`${saying(each)} ${plainMarkup(each.hints)}`)
  );

/** Only words that came with the answer count: many forms always say what to do about a wrong password. */
export function refuses(before: View, after: View): boolean {
  const refusal = lineWith(newLines(before, after), words.REFUSAL);
  return refusal !== undefined && after.status < 500 && !words.OTHER_CAUSE.test(plain(refusal));
}

export const complaintIn = (lines: string[]): string | undefined =>
  lineWith(lines, words.WRONG_CODE);

export const offersSignIn = ({ controls }: View): boolean =>
  controls.some(
    (each) => each.visible && saying(each).length < 25 && words.SIGN_IN.test(saying(each))
  );
