import { MINUTE, SITE_SCREEN } from '@docvault/protocol';
import type { Semaphore } from 'async-mutex';

import type { Memory } from './acting/memory';
import type { TrafficGuard } from './browser/gateway';
import { chooseProgram } from './browser/program';
import { Session } from './browser/session';
import type { TakeOvers } from './takeOver/routes';
import type { Context } from '../../../platform/context';
import { RunFailure, type Run } from '../kit/connector';

const DESKTOP = { width: 1280, height: 900 };

/** What all runs on websites share. */
export interface Engine extends Pick<Context, 'clock' | 'settings' | 'log' | 'runs'> {
  browsers: Semaphore;
  takeOvers: TakeOvers;
  guardFor(entry: URL): TrafficGuard;
}

export interface Site {
  entry: string;
  /** Absent where the user typed the address. */
  name?: string;
}

/** Calls `meanwhile` now and each minute, so that a long wait is not taken for a stall. */
export async function patiently<Result>(
  { clock }: Engine,
  wait: Promise<Result>,
  meanwhile: () => void
): Promise<Result> {
  let cancel: () => void;
  const tick = (): void => {
    meanwhile();
    cancel = clock.after(MINUTE, tick);
  };
  tick();
  return wait.finally(() => cancel());
}

/** The runner closes it, as it does whatever a run holds. */
export async function openSession(
  engine: Engine,
  { entry }: Site,
  run: Run,
  memory: Memory
): Promise<Session> {
  const { value: held } = run.held;
  if (held instanceof Session && !held.halted.aborted) return held;
  const program = chooseProgram(engine.settings);
  if (typeof program === 'string') throw new RunFailure('noBrowser');
  if (engine.browsers.isLocked()) await run.report({ step: 'queued' });
  const isFull = engine.browsers.isLocked();
  const [, release] = await patiently(engine, engine.browsers.acquire(), () => {
    run.progress();
    // The page that has waited longest for a code gives way. Its answer can still go by its cookies.
    const [oldest] = engine.runs.holders();
    if (isFull) engine.runs.abort((claim) => claim === oldest);
  });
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
