import { hasCode, SECOND } from '@docvault/protocol';

import type { Door } from './door';
import { clearView, Stuck, type Errand } from './errand';
import { urlOf } from './trail';
import { RunFailure } from '../../kit/connector';
import { offersFranceConnect, offersSignIn, offersSignOut, waysIn } from '../deciding/gates';
import { itemsOf } from '../deciding/items';
import { outageOf, saysThereIsNothing } from '../deciding/pages';
import { saying } from '../deciding/words';
import type { View } from '../view/view';

const MOST_TRIES = 6;

/** `hasStayed`: a page that was behind the sign-in has opened, and has sent nobody away. */
function isInside({ memory: { home, taught } }: Errand, view: View, hasStayed: boolean): boolean {
  if (!home || view.status >= 400) return false;
  if (offersSignOut(view, 'visibly')) return true;
  const listsDocuments = (): boolean =>
    itemsOf(view, { aboutDocuments: true, inDetail: false, taught }).length > 0;
  return (
    !offersSignIn(view) &&
    (hasStayed || offersSignOut(view) || saysThereIsNothing(view) || listsDocuments())
  );
}

/** Opens the site, and goes on until the page is either behind the sign-in or a gate before it. */
export async function approach(errand: Errand, door: Door): Promise<void> {
  const { tab, memory, entry } = errand;
  const [place] = [...memory.shown, ...memory.places];
  const remembered = memory.home && (place ? urlOf(place) : memory.home);
  async function hasArrived(): Promise<boolean> {
    const view = await clearView(errand);
    return door.gateIn(view) !== undefined || isInside(errand, view, view.url === remembered);
  }

  if (remembered && remembered !== entry) {
    try {
      await tab.goto(remembered);
      if (await hasArrived()) return;
    } catch (error) {
      // The site may have moved.
      if (!hasCode(error, 'unreachable', 'badCertificate')) throw error;
    }
  }

  await tab.goto(entry);
  const tried = new Set<string>();
  const passed: View[] = [];
  for (let count = 0; count <= MOST_TRIES; count++) {
    if (await hasArrived()) return;
    const view = await tab.view();
    passed.push(view);
    const way = waysIn(view).find((control) => !tried.has(control.href ?? saying(control)));
    if (view.status >= 500 || view.status === 429) break;
    if (way) {
      tried.add(way.href ?? saying(way));
      await tab.press(way);
    } else if (view.url !== passed[0]!.url) await tab.goto(entry);
    else if (count === 0) await tab.linger(2 * SECOND);
    else break;
  }
  const outage = passed.map(outageOf).find(Boolean);
  if (outage) throw new RunFailure(outage);
  if (passed.some(offersFranceConnect)) throw new Stuck('franceConnect');
  // A site that knows the visitor, and offers no way out, shows no way in either.
  if (!memory.home || passed.some(offersSignIn)) throw new Stuck('notUnderstood');
}
