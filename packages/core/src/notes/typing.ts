import type { TextDelta } from '@docvault/protocol';

import { compose, difference, sizeOf, transform } from './deltas';
import type { Clock } from '../basics/platform';

const INPUT_LAG = 500;

interface Behind {
  text: string;
  /** From that text to the current one. */
  missed: TextDelta;
  until: number;
}

/**
 * Turns the texts that an input reports into edits. A phone's input drops an update that crosses a
 * keystroke, so its next text can lack a collaborator's edit, which must not read as deleting it.
 */
export class Typing {
  private behind: Behind[] = [];

  constructor(private readonly clock: Clock) {}

  private recent(): Behind[] {
    return this.behind.filter(({ until }) => until > this.clock.now());
  }

  changedElsewhere(before: string, delta: TextDelta): void {
    const latest = { text: before, missed: [], until: this.clock.now() + INPUT_LAG };
    this.behind = [latest, ...this.recent()].map((state) => ({
      ...state,
      missed: compose(state.missed, delta),
    }));
  }

  /** The smallest edit that explains `typed`, as an edit of `current`. */
  read(current: string, typed: string, near: number): TextDelta {
    let best = { missed: [] as TextDelta, edit: difference(current, typed, near) };
    for (const { text, missed } of this.recent()) {
      const edit = difference(text, typed, near);
      if (edit.length > 0 && sizeOf(edit) < sizeOf(best.edit)) best = { missed, edit };
    }
    const { earlier: missed, later: edit } = transform(best.missed, best.edit);
    const until = this.clock.now() + INPUT_LAG;
    this.behind = missed.length > 0 ? [{ text: typed, missed, until }] : [];
    return edit;
  }
}
