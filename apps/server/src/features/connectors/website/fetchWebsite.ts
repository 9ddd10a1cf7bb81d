import { hasCode, MINUTE, SITE_SCREEN, type RunProgress } from '@docvault/protocol';
import type { Semaphore } from 'async-mutex';

import { approach } from './acting/approach';
import { Door } from './acting/door';
import { Stuck, type Errand } from './acting/errand';
import { recall, type Memory, type Trail } from './acting/memory';
import { Search } from './acting/search';
import type { Taken } from './acting/taker';
import type { TrafficGuard } from './browser/gateway';
import { chooseProgram } from './browser/program';
import { Session } from './browser/session';
import { domainOf } from './deciding/safety';
import type { TakeOvers } from './takeOver/routes';
import { TakeOver } from './takeOver/takeOver';
import { LIMITS } from './view/limits';
import type { Context } from '../../../platform/context';
import { RunFailure, type FoundDocument, type Run } from '../kit/connector';

const DESKTOP = { width: 1280, height: 900 };

/** What all runs on websites share. */
export interface Engine extends Pick<Context, 'clock' | 'settings' | 'log'> {
  browsers: Semaphore;
  takeOvers: TakeOvers;
  guardFor(entry: URL): TrafficGuard;
}

export interface Site {
  entry: string;
  /** Absent where the user typed the address. */
  name?: string;
}

/** Waiting for a browser, or for the user, is not a stall. */
async function patiently<Result>(
  { clock }: Engine,
  run: Run,
  wait: Promise<Result>
): Promise<Result> {
  let cancel: () => void;
  const tick = (): void => {
    run.progress();
    cancel = clock.after(MINUTE, tick);
  };
  tick();
  return wait.finally(() => cancel());
}

/** The runner closes it, as it does whatever a run holds. */
async function openSession(
  engine: Engine,
  { entry }: Site,
  run: Run,
  memory: Memory
): Promise<Session> {
  const program = chooseProgram(engine.settings);
  if (typeof program === 'string') throw new RunFailure('noBrowser');
  if (engine.browsers.isLocked()) await run.report({ step: 'queued' });
  const [, release] = await patiently(engine, run, engine.browsers.acquire());
  const session = new Session(release);
  run.held.value = session;
  if (run.signal.aborted) await session.close();
  run.signal.throwIfAborted();
  await session
    .open({
      program,
      guard: engine.guardFor(new URL(entry)),
      profile: (run.answers && memory.waiting?.profile) ?? memory.profile,
      screen: {
        viewport: run.takeOver || memory.shown.length > 0 ? SITE_SCREEN : DESKTOP,
        deviceScaleFactor: run.takeOver ? 2 : 1,
      },
    })
    .catch((error: Error) => {
      if (!error.message.startsWith('browserType.launch')) throw error;
      // Nothing of the account has reached the browser yet, so its words are safe to log.
      engine.log.error({ err: error }, 'The browser did not start');
      throw new RunFailure('noBrowser');
    });
  return session;
}

async function signIn(errand: Errand, door: Door): Promise<void> {
  const { run, tab, memory } = errand;
  const isContinuing = tab.page.url() !== 'about:blank';
  if (!isContinuing)
    await (run.answers && memory.waiting ? tab.goto(memory.waiting.url) : approach(errand, door));
  if (door.gateIn(await tab.view())) await run.report({ step: 'signingIn' });
  const hasSignedIn = (await door.pass()) || run.answers !== undefined;
  if (hasSignedIn && memory.places.length === 0) memory.home = tab.page.url();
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
      run,
      Promise.all([takeOver.untilDone(halted), run.report({ step: 'takenOver' })])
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
  const customer = [
    site.name ? '' : new URL(site.entry).host.replace(/^www\./, ''),
    run.credentials.login!.toLowerCase(),
  ];
  const referenceOf = (identity: string): string => [...customer, identity].join('\n');

  const session =
    run.held.value instanceof Session && !run.held.value.halted.aborted
      ? run.held.value
      : await openSession(engine, site, run, memory);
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
  const keepProfile = async (): Promise<unknown> =>
    (memory.profile = (await session.profile()) ?? memory.profile);
  const cancelLimit = clock.after(
    LIMITS.runMs + (run.takeOver ? LIMITS.takeOverMs : 0),
    session.overLimit
  );
  try {
    await run.report({ step: 'opening' });
    let shown: Trail | undefined;
    if (run.takeOver) shown = await handOver(engine, errand, door, session.halted);
    else await signIn(errand, door);
    memory.waiting = undefined;
    // Kept now too, so that a run that is cut short costs no second sign-in.
    if (progress.step !== 'opening') await keepProfile();
    await run.report({ step: 'looking' });
    const search = new Search(errand, door, (identity) => run.seen(referenceOf(identity)));
    for await (const taken of search.documents(shown))
      yield toDocument(taken, referenceOf(taken.identity), site);
    await keepProfile();
  } catch (error) {
    const failure: unknown = session.halted.reason ?? error;
    if (failure instanceof RunFailure && failure.challenge) {
      const profile = await session.profile();
      memory.waiting = profile && { url: session.tab.page.url(), profile };
      throw failure;
    }
    await keepProfile();
    // A retry would send the password again, and enough of those lock an account.
    const isUnclear = door.inDoubt && !hasCode(failure, 'loginFailed', 'needsUser');
    const ending = isUnclear ? new Stuck('unclearSignIn') : failure;
    if (ending instanceof Stuck)
      await run.report({ step: progress.step, obstacle: ending.obstacle, domain: ending.domain });
    throw ending;
  } finally {
    cancelLimit();
  }
}
