import { MINUTE, SECOND, type FieldValues } from '@docvault/protocol';
import type { Semaphore } from 'async-mutex';

import { startBridge, type Bridge } from './bridgeProcess';
import type { Layout, Service } from './installation';
import { labelOf } from './labels';
import { BridgeMessage } from './messages';
import type { Context } from '../../../platform/context';
import { RunFailure, type DocumentFacts, type Found, type Run } from '../kit/connector';

const TIME_LIMIT = 20 * MINUTE;

export interface Engine extends Pick<Context, 'clock' | 'settings'> {
  layout: Layout;
  /** Shared by all services, so that only a few Python processes run at once. */
  slots: Semaphore;
}

function factsOf(
  service: Service,
  { type, issuedOn, amountCents, currency }: Extract<BridgeMessage, { kind: 'document' }>
): DocumentFacts {
  const { name, category, papers } = labelOf(service);
  const fallback = papers ?? (category === 'insurance' ? 'insurance' : 'other');
  const paperType = type === 'bill' ? 'invoice' : type === 'payslip' ? 'payslip' : fallback;
  return { type: paperType, issuer: name, issuedOn, ...(currency && { amountCents, currency }) };
}

function valuesOf({ credentials, answers }: Run): FieldValues {
  // woob refuses an empty value where it would have taken its default.
  const given = Object.entries({ ...answers, ...credentials }).filter(([, value]) => value !== '');
  const approved = answers && Object.keys(answers).length === 0;
  return { ...Object.fromEntries(given), ...(approved && { resume: 'true' }) };
}

async function* converse(bridge: Bridge, service: Service, run: Run): AsyncIterable<Found> {
  // Document ids are often per customer, whom a form's first typed field names.
  const customer =
    run.credentials[service.fields.find(({ type }) => type !== 'choice')?.name ?? ''] ?? '';
  let incomplete = false;
  let unread: BridgeMessage | undefined;

  async function next(): Promise<BridgeMessage> {
    for (let line; (line = await bridge.receive());) {
      run.progress();
      const message = BridgeMessage.parse(line);
      if (message.kind !== 'progress') return message;
    }
    throw new RunFailure('failed');
  }

  for (;;) {
    const message = unread ?? (await next());
    unread = undefined;
    if (message.kind === 'partFailed') incomplete = true;
    if (message.kind === 'bankAccount') yield message;
    if (message.kind === 'document') {
      let downloaded = false;
      yield {
        kind: 'document',
        reference: `${customer}/${message.reference}`,
        name: message.name,
        facts: factsOf(service, message),
        async download() {
          downloaded = true;
          bridge.send({ download: true });
          const answer = await next();
          if (answer.kind === 'content') return Buffer.from(answer.base64, 'base64');
          unread = answer;
          throw new RunFailure('unexpectedReply');
        },
      };
      if (!downloaded) bridge.send({ download: false });
    }
    if (message.kind === 'end') {
      run.state.value = message.state;
      if (message.failure) throw new RunFailure(message.failure.code, message.failure.challenge);
      if (incomplete) throw new RunFailure('incomplete');
      return;
    }
  }
}

/** Gives the function that ends the turn. A run that waits for one has not stalled. */
async function takeTurn({ clock, slots }: Engine, run: Run): Promise<() => void> {
  let stopWaiting = (): void => undefined;
  (function wait(): void {
    run.progress();
    stopWaiting = clock.after(MINUTE, wait);
  })();
  const [, release] = await slots.acquire();
  stopWaiting();
  return release;
}

export async function* runModule(engine: Engine, service: Service, run: Run): AsyncIterable<Found> {
  const { clock, settings, layout } = engine;
  if (service.sendsCodesUnasked && !run.userPresent) throw new RunFailure('needsUser');
  const release = await takeTurn(engine, run);
  const overdue = new AbortController();
  const cancelLimit = clock.after(TIME_LIMIT, () => overdue.abort());
  let bridge: Bridge | undefined;
  try {
    run.signal.throwIfAborted();
    bridge = await startBridge(layout.python, 'fetch.py', {
      signal: AbortSignal.any([run.signal, overdue.signal]),
    });
    bridge.send({
      modulesFolder: layout.modules,
      module: service.module,
      banks: service.banks,
      documents: service.documents,
      values: valuesOf(run),
      userPresent: run.userPresent,
      answering: run.answers !== undefined,
      state: run.state.value ?? null,
      publicHostsOnly: settings.mode === 'hosted',
      limitSeconds: (TIME_LIMIT + MINUTE) / SECOND,
    });
    yield* converse(bridge, service, run);
  } catch (error) {
    throw overdue.signal.aborted ? new RunFailure('timedOut') : error;
  } finally {
    cancelLimit();
    release();
    await bridge?.close();
  }
}
