import { SECOND, type Challenge } from '@docvault/protocol';
import { setTimeout as sleep } from 'node:timers/promises';

import { clearView, Stuck, type Errand } from './errand';
import { typeCode, typeCredentials } from './typing';
import { RunFailure } from '../../kit/connector';
import { signInFormOf, takesText, type SignInForm } from '../deciding/forms';
import { complaintIn, gateOf, offersSignOut, refuses, type Gate } from '../deciding/gates';
import { outageOf } from '../deciding/pages';
import { objectionTo, type Objection } from '../deciding/safety';
import { linesOf, newLines } from '../deciding/words';
import type { View } from '../view/view';

const MOST_GATES = 8;
const REPLY_SECONDS = 10;
/** A refusal may be on show for a moment only. */
const GLANCE_MS = 600;
const CODE_FIELD = { name: 'code', label: 'Code', type: 'text', required: true } as const;

const ask = (kind: Challenge['kind'], message: string | undefined): RunFailure =>
  new RunFailure('needsUser', {
    kind,
    message: message?.slice(0, 300),
    fields: kind === 'code' ? [CODE_FIELD] : [],
  });

/** Signs in. One is made for each run, and it sends the password once at most. */
export class Door {
  /** The password has been sent, and nothing has shown yet that it was accepted. */
  inDoubt = false;
  #objection: Objection | undefined;
  #answers: Errand['run']['answers'];
  readonly #done = new Set<'login' | 'password' | Gate['kind']>();

  constructor(private readonly errand: Errand) {
    this.#answers = errand.run.answers;
  }

  gateIn(view: View): Gate | undefined {
    const gate = gateOf(view, this.inDoubt || this.#answers !== undefined);
    // Some sites keep their sign-in box on every page.
    const isLeftOver = gate?.kind === 'signIn' && gate.form.login && offersSignOut(view, 'visibly');
    return isLeftOver && (this.#done.has('password') || this.errand.memory.home) ? undefined : gate;
  }

  /** Holds back a form that would carry the password to an address that may not have it. */
  allowsForm(address: string, values: string[]): boolean {
    const { run, trust } = this.errand;
    const objection = values.includes(run.credentials.password!)
      ? objectionTo([address], trust)
      : undefined;
    this.#objection ??= objection;
    return !objection;
  }

  /** Goes through whatever stands on the page in use. Tells whether anything did. */
  async pass(): Promise<boolean> {
    for (let count = 0; count < MOST_GATES; count++) {
      const view = await this.#look();
      const gate = this.gateIn(view);
      if (!gate) {
        if (offersSignOut(view)) this.inDoubt = false;
        if (this.inDoubt && (view.status >= 400 || outageOf(view)))
          throw new Stuck('unclearSignIn');
        this.#answers = undefined;
        return count > 0;
      }
      await this.#face(gate, view);
    }
    throw new Stuck('notUnderstood');
  }

  /** "Not now" must not be pressed where the question is whether to remember the device. */
  async #look(): Promise<View> {
    const view = await this.errand.tab.view();
    return this.gateIn(view)?.kind === 'trustDevice' ? view : clearView(this.errand);
  }

  async #face(gate: Gate, view: View): Promise<unknown> {
    const { tab, run, memory } = this.errand;
    if (gate.kind === 'obstacle') throw new Stuck(gate.obstacle);
    if (gate.kind === 'signIn') return this.#signIn(gate.form, view);
    memory.neededCode = true;
    this.inDoubt = true;
    if (gate.kind === 'code') return this.#giveCode(gate, view);
    if (gate.kind === 'approval') return this.#awaitApproval(gate);
    if (gate.kind === 'sendCode' && !run.userPresent) throw new Stuck('needsCode');
    this.#once(gate.kind);
    return tab.press(gate.control);
  }

  #once(act: 'login' | 'password' | Gate['kind']): void {
    if (this.#done.has(act)) throw new Stuck('unclearSignIn');
    this.#done.add(act);
  }

  async #signIn(form: SignInForm, view: View): Promise<void> {
    const { tab, run, memory } = this.errand;
    if (this.#done.has('password')) throw new Stuck('unclearSignIn');
    if (memory.neededCode && !run.userPresent) throw new Stuck('needsCode');
    const wantsMore = form.fields.some(
      (field) =>
        field !== form.login &&
        field !== form.password &&
        takesText(field) &&
        field.required &&
        !field.filled
    );
    // Typing the login again would take some pages back to their first step.
    const unfilled =
      this.#done.has('login') && form.login?.filled ? { ...form, login: undefined } : form;
    if (wantsMore || !(await typeCredentials(this.errand, view, unfilled)))
      throw new Stuck('notUnderstood');
    // Typing may have enabled the button, or drawn it anew.
    const before = await tab.view();
    const { submit, password, login } = signInFormOf(before) ?? form;
    this.#once(form.password ? 'password' : 'login');
    if (form.password) {
      this.inDoubt = true;
      this.#answers = undefined;
      memory.neededCode = false;
    }
    const sending =
      submit && !submit.disabled ? tab.press(submit) : tab.pressEnter((password ?? login)!);
    const seen = await this.#watch(sending.then(() => this.#awaitReply(before)));
    if (this.#objection) throw new Stuck(this.#objection.obstacle, this.#objection.domain);
    const after = await tab.view();
    const isOutside = signInFormOf(after) !== undefined || !offersSignOut(after);
    if (isOutside && [...seen, after].some((each) => refuses(before, each)))
      throw new RunFailure('loginFailed');
  }

  /** A slow site may show nothing at all for a while. */
  async #awaitReply(before: View): Promise<void> {
    const { tab } = this.errand;
    for (let waited = 0; waited < REPLY_SECONDS && !this.#objection; waited++) {
      const view = await tab.view();
      const isSameForm = view.fields.some(
        ({ id, visible }) => visible && before.fields.some((old) => old.id === id)
      );
      const hasSpoken = newLines(before, view).some(
        (line) => !view.controls.some(({ text }) => text === line)
      );
      if (!isSameForm || hasSpoken || view.fields.length !== before.fields.length) return;
      await tab.linger(SECOND);
    }
  }

  async #watch(act: Promise<unknown>): Promise<View[]> {
    const views: View[] = [];
    const ended = act.then(() => true);
    while (!(await Promise.race([ended, sleep(GLANCE_MS)])))
      views.push(await this.errand.tab.glance());
    return views;
  }

  async #giveCode({ form, message }: Gate & { kind: 'code' }, view: View): Promise<void> {
    const { tab } = this.errand;
    const code = this.#answers?.code;
    this.#answers = undefined;
    if (!code) throw ask('code', message);
    await typeCode(this.errand, view, form, code);
    const typed = await tab.view();
    const still = this.gateIn(typed);
    if (still?.kind !== 'code') return;
    const { boxes, submit } = still.form;
    if (boxes[0]!.filled && !complaintIn(newLines(view, typed)))
      await (submit ? tab.press(submit) : tab.pressEnter(boxes.at(-1)!)).then(() =>
        this.#awaitReply(typed)
      );
    const after = await tab.view();
    if (this.gateIn(after)?.kind === 'code')
      throw ask('code', complaintIn(linesOf(after)) ?? message);
  }

  async #awaitApproval({ message, done }: Gate & { kind: 'approval' }): Promise<void> {
    const { tab } = this.errand;
    if (!this.#answers) throw ask('approval', message);
    this.#answers = undefined;
    if (done) await tab.press(done);
    for (let waited = 0; this.gateIn(await tab.view())?.kind === 'approval'; waited++) {
      if (waited === REPLY_SECONDS) throw ask('approval', message);
      await tab.linger(SECOND);
    }
  }
}
