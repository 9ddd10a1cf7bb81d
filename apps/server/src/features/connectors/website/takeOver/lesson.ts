import type { Errand } from '../acting/errand';
import type { Trail } from '../acting/trail';
import { isDocument, type Caught } from '../browser/catcher';
import { gateOf } from '../deciding/gates';
import { onlyReads } from '../deciding/safety';
import { stepTo } from '../deciding/steps';
import { lookOf } from '../deciding/subjects';
import type { Control, View } from '../view/view';

const MOST_LEGS = 12;
const MOST_PLACES = 5;

/** What is learnt from watching the user: the harmless controls that they press once signed in. */
export class Lesson {
  #trail: Trail | undefined;
  #lastPressed: Control | undefined;

  constructor(private readonly errand: Errand) {}

  /** Call it before the tap. */
  noteTap(view: View, control: Control | undefined): void {
    this.#endLeg(this.errand.tab.catcher.take());
    const gate = gateOf(view, false);
    if (gate?.kind === 'code') this.errand.memory.neededCode = true;
    // Presses on a keypad spell a password.
    if (gate) this.#trail = undefined;
    if (gate || !control || !onlyReads(control) || control.posts) return;
    this.#trail ??= { start: view.url, legs: [] };
    this.#trail.legs.push({ step: stepTo({ control }, view), kind: 'lead', url: view.url });
    this.#lastPressed = control;
    if (this.#trail.legs.length > MOST_LEGS) this.#trail.start = this.#trail.legs.shift()!.url;
  }

  /** Remembers the page in use, and gives the way there. */
  conclude(files: Caught[]): Trail {
    this.#endLeg(files);
    const { memory, tab } = this.errand;
    const url = tab.page.url();
    const trail = this.#trail ?? { start: url, legs: [] };
    const others = memory.shown.filter((each) => JSON.stringify(each) !== JSON.stringify(trail));
    memory.shown = [trail, ...others].slice(0, MOST_PLACES);
    memory.home ??= trail.start;
    return trail;
  }

  #endLeg(files: Caught[]): void {
    const { memory, tab } = this.errand;
    const gaveDocument = files.some(isDocument);
    const [trail, pressed] = [this.#trail, this.#lastPressed];
    this.#lastPressed = undefined;
    if (!trail || !pressed) return;
    const leg = trail.legs.pop()!;
    const url = tab.page.url();
    const earlier = [trail.start, ...trail.legs.map((each) => each.url)].indexOf(url);
    if (gaveDocument)
      memory.taught = [...new Set([lookOf(pressed), ...memory.taught])]
        .filter(Boolean)
        .slice(0, MOST_PLACES);
    // A detour that came back is no part of the way.
    else if (earlier >= 0 && url !== leg.url) trail.legs.length = earlier;
    else trail.legs.push({ ...leg, url });
  }
}
