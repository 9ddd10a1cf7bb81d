import { addressWords, best, fieldWords, groupBy, isUsable, saying, weigh } from './words';
import type { Control, Field, View } from '../view/view';
import { ACTS } from '../wording/danger';
import { plain, plainMarkup } from '../wording/phrases';
import * as words from '../wording/signIn';

/** Fields that are sent together, and the controls that follow them. */
export interface Group {
  fields: Field[];
  controls: Control[];
}

export interface SignInForm extends Group {
  /** Absent at the second of two steps. */
  login?: Field;
  /** Absent at the first of two steps. */
  password?: Field;
  submit?: Control;
}

export const takesText = ({ type }: Field): boolean => /^(text|email|tel|number)$/.test(type);
const isPassword = (field: Field): boolean =>
  field.type === 'password' ||
  (takesText(field) && field.autocomplete.includes('current-password'));

function sends(control: Control): boolean {
  const said = saying(control);
  const worded = [words.SIGN_IN, words.SIGN_UP, words.CONTINUE, words.OTHER_FORM];
  return (
    control.role !== 'link' && !words.SIDE_DOOR.test(said) && worded.some((each) => each.test(said))
  );
}

/** One `form` can wrap a whole page, and many pages have none, so a button ends a group too. */
export function groupsOf({ fields, controls }: View): Group[] {
  const parts = [...fields, ...controls].filter(({ visible }) => visible);
  return groupBy(parts, ({ frame, form }) => `${frame} ${form?.id}`).flatMap((inForm) => {
    const groups: Group[] = [];
    for (const part of inForm.sort((a, b) => a.position - b.position)) {
      const open = groups.at(-1);
      if ('role' in part) open?.controls.push(part);
      else if (open && (part.type === 'checkbox' || !open.controls.some(sends)))
        open.fields.push(part);
      else groups.push({ fields: [part], controls: [] });
    }
    return groups;
  });
}

/** The button that sends a group. It may be disabled until the fields are filled. */
export function submitOf({ controls }: Group, last: Field): Control | undefined {
  const NEARBY = 8;
  const following = controls.filter(({ position }) => position > last.position).slice(0, NEARBY);
  return best(following, (control) => {
    const said = saying(control);
    const all = said || plainMarkup(control.hints);
    const signsIn = words.SIGN_IN.test(said);
    return weigh(
      [signsIn, 4],
      [words.CONTINUE.test(said), 3],
      [control.role === 'submit', 2],
      [/submit|log ?in|sign ?in/.test(plainMarkup(control.hints)), 1],
      [said && !ACTS.test(said), 0.5],
      [control.role === 'link', -5],
      [
        words.SIDE_DOOR.test(all) ||
          (!signsIn && (words.SIGN_UP.test(all) || words.OTHER_FORM.test(all))),
        -20,
      ]
    );
  });
}

function loginScore(field: Field): number {
  return weigh(
    [/username|email/.test(field.autocomplete), 3],
    [field.type === 'email' || words.LOGIN.test(plain(field.label)), 2],
    [words.LOGIN_IN_MARKUP.test(plainMarkup(field.hints)), 2],
    [words.NOT_LOGIN.test(fieldWords(field)) || words.PASSWORD.test(plainMarkup(field.hints)), -5]
  );
}

/** Above zero where a form is worded as a way in, and below where it is for something else. */
function purposeOf(first: Field, submit: Control | undefined): number {
  const button = submit ? saying(submit) : '';
  const heading = plain(first.heading);
  const markup = `${plainMarkup(first.form?.hints ?? '')} ${addressWords(first.form?.action.split('?')[0])}`;
  return weigh(
    [words.SIGN_IN.test(button), 4],
    [words.SIGN_IN.test(heading), 2],
    [words.SIGN_IN_IN_MARKUP.test(markup), 2],
    [words.SIGN_UP.test(heading) || words.OTHER_FORM.test(heading), -2],
    [words.SIGN_UP_IN_MARKUP.test(markup) || words.OTHER_FORM.test(markup), -3]
  );
}

type Candidate = SignInForm & { score: number };

function withPassword(group: Group, password: Field): Candidate {
  const typed = group.fields.filter((field) => takesText(field) && field !== password);
  const open = typed.filter((field) => isUsable(field) && !(field.readOnly && field.filled));
  const before = open.filter(({ position }) => position < password.position).reverse();
  const login = best(before, (field) => loginScore(field) + 1) ?? best(open, loginScore);
  const submit = submitOf(group, password);
  const signsUp =
    !submit && group.controls.some((each) => sends(each) && words.SIGN_UP.test(saying(each)));
  const score = weigh(
    [true, 4 + purposeOf(login ?? password, submit)],
    [login, 1],
    [password.autocomplete.includes('current-password'), 2],
    [password.autocomplete.includes('new-password'), -2],
    [words.NEW_PASSWORD.test(fieldWords(password)), -4],
    [group.fields.filter(isPassword).length > 1, -7],
    [typed.length > 2, -4],
    [signsUp, -8]
  );
  return { ...group, login, password, submit, score };
}

/** With no password to go by, it takes more to tell this from a newsletter's form. */
function withLoginAlone(group: Group, view: View): Candidate | undefined {
  const typed = group.fields.filter((field) => takesText(field) || field.type === 'textarea');
  const [login] = typed;
  if (!login || typed.length > 1 || login.readOnly || login.disabled || loginScore(login) <= 0)
    return undefined;
  const submit = submitOf(group, login);
  if (!submit) return undefined;
  const page = `${plain(view.title)} ${addressWords(view.frames[login.frame])}`;
  const score = weigh(
    [true, purposeOf(login, submit) - 1],
    [login.autocomplete.includes('username'), 2],
    [words.SIGN_IN.test(page) || words.CUSTOMER_AREA.test(page), 1],
    [words.ONLY_A_LOGIN.test(plain(login.label)), 2],
    [words.OTHER_FORM.test(fieldWords(login)), -6],
    [words.NEXT_STEP.test(saying(submit)), 2],
    [submit.zone === 'footer' || words.PASSWORD.test(`${saying(submit)} ${page}`), -6],
    [/newsletter/i.test(submit.around), -2]
  );
  // Any form that takes a password comes first.
  return { ...group, login, submit, score: score / 100 };
}

export function signInFormOf(view: View): SignInForm | undefined {
  const candidates = groupsOf(view).flatMap((group) => {
    const password = group.fields.find((field) => isPassword(field) && !field.disabled);
    return (password ? withPassword(group, password) : withLoginAlone(group, view)) ?? [];
  });
  return best(candidates, ({ score }) => score);
}

/** "Stay signed in" and "Remember this device", where they are not ticked yet. */
export const boxesToTick = ({ fields }: Group): Field[] =>
  fields.filter(
    (field) => field.type === 'checkbox' && !field.filled && words.REMEMBER.test(fieldWords(field))
  );
