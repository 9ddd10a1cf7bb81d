import { hasCode, type RunProgress } from '@docvault/protocol';

import { approach } from './acting/approach';
import { Door } from './acting/door';
import { Stuck, type Errand } from './acting/errand';
import { Ledger } from './acting/ledger';
import { recall } from './acting/memory';
import { Search } from './acting/search';
import type { Taken } from './acting/taker';
import type { Trail } from './acting/trail';
import type { Session } from './browser/session';
import { offersSignOut } from './deciding/gates';
import { domainOf } from './deciding/safety';
import { openSession, patiently, type Engine, type Site } from './engine';
import { TakeOver } from './takeOver/takeOver';
import { LIMITS } from './view/limits';
import { RunFailure, type FoundDocument, type Run } from '../kit/connector';

/** Tells whether it had to. */
async function signIn(errand: Errand, door: Door): Promise<boolean> {
  const { run, tab, memory } = errand;
  const waiting = run.answers && memory.waiting;
  if (!waiting) await approach(errand, door);
  else if (tab.page.url() === 'about:blank') await tab.goto(waiting.url);
  memory.waiting = undefined;
  if (door.gateIn(await tab.view())) await run.report({ step: 'signingIn' });
  const hasSignedIn = (await door.pass()) || waiting !== undefined;
  if (hasSignedIn && (!memory.home || memory.places.length === 0)) memory.home = tab.page.url();
  return hasSignedIn;
}

async function handOver(
  engine: Engine,
  errand: Errand,
  door: Door,
  halted: AbortSignal
): Promise<Trail> {
  const { run, tab } = errand;
  await approach(errand, door).catch((error: unknown) => {
    if (
      !hasCode(error, 'needsUser', 'unreachable', 'rateLimited') ||
      !tab.page.url().startsWith('http')
    )
      throw error;
  });
  const takeOver = new TakeOver(errand);
  await takeOver.act({ kind: 'fill' });
  engine.takeOvers.set(run.accountId, takeOver);
  try {
    const [trail] = await patiently(
      engine,
      Promise.all([takeOver.untilDone(halted), run.report({ step: 'takenOver' })]),
      run.progress
    );
    return trail;
  } finally {
    if (engine.takeOvers.get(run.accountId) === takeOver) engine.takeOvers.delete(run.accountId);
  }
}

function toDocument(
  { item, file: { content } }: Taken,
  reference: string,
  site: Site
): FoundDocument {
  return {
    kind: 'document',
    reference,
    name: item.name,
    facts: { type: item.type, issuer: site.name },
    site: site.name ? undefined : domainOf(site.entry),
    unsorted: item.type === undefined,
    async download() {
      if (content === 'tooLarge') throw new RunFailure('documentTooLarge');
      // A site's own warnings are sometimes printed ahead of the file.
      return content.subarray(content.indexOf('%PDF-'));
    },
  };
}

async function keepProfile({ memory }: Errand, session: Session): Promise<void> {
  memory.profile = (await session.profile()) ?? memory.profile;
}

async function* visit(
  engine: Engine,
  site: Site,
  errand: Errand,
  session: Session,
  door: Door
): AsyncIterable<FoundDocument> {
  const { run, memory } = errand;
  const host = site.name ? '' : new URL(site.entry).host.replace(/^www\./, '');
  const referenceOf = (identity: string): string =>
    [host, run.credentials.login!.toLowerCase(), identity].join('\n');
  await run.report({ step: 'opening' });
  const shown = run.takeOver ? await handOver(engine, errand, door, session.halted) : undefined;
  const hasSignedIn = shown !== undefined || (await signIn(errand, door));
  // Kept now too, so that a run that is cut short costs no second sign-in.
  if (hasSignedIn) await keepProfile(errand, session);

  await run.report({ step: 'looking' });
  const ledger = new Ledger(errand, (identity) => run.seen(referenceOf(identity)));
  try {
    for await (const taken of new Search(errand, door, ledger).documents(shown))
      yield toDocument(taken, referenceOf(taken.identity), site);
  } catch (error) {
    const isLost = error instanceof Stuck && error.obstacle === 'noDocuments';
    if (!isLost || hasSignedIn || !memory.home || offersSignOut(await errand.tab.view()))
      throw error;
    // The last run's session has ended, and the site did not say so.
    memory.home = undefined;
    yield* visit(engine, site, errand, session, door);
  }
}

/** One run on a customer area. */
export async function* fetchWebsite(
  engine: Engine,
  site: Site,
  given: Run
): AsyncIterable<FoundDocument> {
  const { clock, settings } = engine;
  let progress: RunProgress = { step: 'opening' };
  const run: Run = { ...given, report: (now) => given.report((progress = now)) };
  const memory = recall(run.state.value);
  run.state.value = memory;
  if (run.trustDomain) memory.trusted.push(run.trustDomain);

  const session = await openSession(engine, site, run, memory);
  const trust = {
    domains: [domainOf(site.entry), ...memory.trusted],
    plainLoopback: settings.mode === 'local',
  };
  const errand: Errand = {
    run,
    tab: session.tab,
    clock,
    memory,
    entry: site.entry,
    trust,
    stubborn: new Set(),
  };
  const door = new Door(errand);
  if (!run.takeOver) session.forms.allows = (address, values) => door.allowsForm(address, values);
  const cancelLimit = clock.after(
    LIMITS.runMs + (run.takeOver ? LIMITS.takeOverMs : 0),
    session.overLimit
  );
  try {
    yield* visit(engine, site, errand, session, door);
    await keepProfile(errand, session);
  } catch (error) {
    const failure: unknown = session.halted.reason ?? error;
    if (failure instanceof RunFailure && failure.challenge) {
      const profile = await session.profile();
      memory.waiting = { url: session.tab.page.url(), profile };
      throw failure;
    }
    await keepProfile(errand, session);
    // A retry would send the password again, and enough of those lock an account.
    const isUnclear = door.inDoubt && !hasCode(failure, 'loginFailed', 'needsUser', 'limitReached');
    const ending = isUnclear ? new Stuck('unclearSignIn') : failure;
    if (ending instanceof Stuck)
      await run.report({ step: progress.step, obstacle: ending.obstacle, domain: ending.domain });
    throw ending;
  } finally {
    cancelLimit();
  }
}
