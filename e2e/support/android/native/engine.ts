import { Buffer } from 'buffer/';

import { ask, reportFault } from './host';

// What React Native's Hermes has and the last one on npm lacks. Nothing else may be added here, so
// that code which needs what phones do not have fails.

declare const HermesInternal: any;

function at(this: ArrayLike<unknown>, index: number) {
  return this[index < 0 ? this.length + index : index];
}
for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)])
  Object.defineProperty(prototype, 'at', { value: at, writable: true, configurable: true });

const { all } = Promise;
Promise.all = (promises) => all([...promises]);
Promise.allSettled = (promises) =>
  Promise.all(
    [...promises].map((promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason })
      )
    )
  );

Object.assign(globalThis, {
  atob: (text: string) => Buffer.from(text, 'base64').toString('latin1'),
  btoa: (text: string) => Buffer.from(text, 'latin1').toString('base64'),
  TextEncoder: class {
    encode = (text = '') => Uint8Array.from(Buffer.from(text));
  },
  Intl: {
    NumberFormat: class {
      format = String;
    },
  },
});

HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_id: number, error: unknown) => reportFault(error),
});

const ahead = Math.max(globalThis.launch.now - Date.now(), 0);
const { now } = Date;
Date.now = () => now() + ahead;

const timers = new Set<number>();
let lastTimer = 0;

function startTimer(repeats: boolean, task: (...args: unknown[]) => void, ms = 0, ...args) {
  const id = ++lastTimer;
  function fire() {
    if (!timers.has(id)) return;
    if (repeats) wait();
    else timers.delete(id);
    task(...args);
  }
  const wait = () => ask('sleep', ms).then(fire).catch(reportFault);
  timers.add(id);
  // Android runs no timer for an app that has no screen.
  if (globalThis.launch.hasScreen) wait();
  return id;
}
const stopTimer = (id: number) => void timers.delete(id);

Object.assign(globalThis, {
  setTimeout: startTimer.bind(null, false),
  setInterval: startTimer.bind(null, true),
  requestAnimationFrame: (task) => startTimer(false, () => task(performance.now()), 16),
  clearTimeout: stopTimer,
  clearInterval: stopTimer,
  cancelAnimationFrame: stopTimer,
});
