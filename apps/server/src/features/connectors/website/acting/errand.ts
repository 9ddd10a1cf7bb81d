import type { Obstacle } from '@docvault/protocol';

import type { Memory } from './memory';
import type { Clock } from '../../../../platform/basics/clock';
import { RunFailure, type Run } from '../../kit/connector';
import type { Tab } from '../browser/tab';
import { cookieChoices, cookieRefusal, dialogCloser, postponement } from '../deciding/overlays';
import type { Trust } from '../deciding/safety';
import { saying } from '../deciding/words';
import type { View } from '../view/view';

/** What every part of one run works with. */
export interface Errand {
  run: Run;
  tab: Tab;
  clock: Clock;
  memory: Memory;
  /** The address in the catalogue, or the one that the user typed. */
  entry: string;
  trust: Trust;
  /** The buttons that were pressed to clear a banner, and did not. */
  stubborn: Set<string>;
}

/** Ends a run with `needsUser`, and says why. */
export class Stuck extends RunFailure {
  constructor(
    readonly obstacle: Obstacle,
    readonly domain?: string
  ) {
    super('needsUser');
  }
}

const MOST_OVERLAYS = 4;

/** The page, once cookies have been refused and offers put off. */
export async function clearView({ tab, stubborn }: Errand): Promise<View> {
  let view = await tab.view();
  let inChoices = false;
  for (let count = 0; count < MOST_OVERLAYS; count++) {
    const choices = cookieChoices(view);
    const control = [
      cookieRefusal(view),
      inChoices ? dialogCloser(view) : choices,
      postponement(view),
    ].find((each) => each && !stubborn.has(saying(each)));
    if (!control) break;
    await tab.press(control);
    view = await tab.view();
    if (control === choices) inChoices = true;
    const said = saying(control);
    if (view.controls.some((each) => each.visible && saying(each) === said)) stubborn.add(said);
  }
  return view;
}
