import { Stuck, type Errand } from './errand';
import { boxesToTick, type SignInForm } from '../deciding/forms';
import type { CodeForm } from '../deciding/gates';
import { objectionTo } from '../deciding/safety';
import type { Control, Field, View } from '../view/view';

/** Every secret passes here before it is typed. */
function requireTrust({ trust }: Errand, view: View, parts: (Field | Control | undefined)[]): void {
  const addresses = parts.flatMap((part) => {
    if (!part) return [];
    const sentTo = part.form?.action ?? '';
    return [view.frames[part.frame] ?? '', ...(/^(javascript:|$)/.test(sentTo) ? [] : [sentTo])];
  });
  const objection = objectionTo(addresses, trust);
  if (objection) throw new Stuck(objection.obstacle, objection.domain);
}

/** Sends nothing. Tells whether each field took its text. */
export async function typeCredentials(
  errand: Errand,
  view: View,
  form: SignInForm
): Promise<boolean> {
  const { tab, run } = errand;
  requireTrust(errand, view, [form.password, form.login, form.submit]);
  for (const name of ['login', 'password'] as const) {
    const field = form[name];
    if (field && !(await tab.fill(field, run.credentials[name]!))) return false;
  }
  for (const box of boxesToTick(form)) await tab.tick(box);
  return true;
}

/** Some pages send the code as its last character is typed, so the box is ticked first. */
export async function typeCode(
  errand: Errand,
  view: View,
  form: CodeForm,
  typed: string
): Promise<void> {
  const { tab } = errand;
  const { boxes } = form;
  requireTrust(errand, view, boxes);
  for (const box of boxesToTick(view)) await tab.tick(box);
  // People copy a code as the message spaced it.
  const code = /^[\d\s-]+$/.test(typed) ? typed.replace(/\D/g, '') : typed;
  await tab.act(async () => {
    for (const [index, box] of boxes.slice(0, code.length).entries())
      await tab.fill(box, boxes.length > 1 ? code[index]! : code);
  });
}
