import type { Clock, Platform } from '@docvault/core';
import { Mutex } from 'async-mutex';

export const clock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

export const backoffMs = (attempt: number): number => 250 * 2 ** attempt;

/** Locks that hold within one JavaScript runtime. */
export function createLocks(): Platform['exclusive'] {
  const locks = new Map<string, Mutex>();
  return (name, task) => {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(task);
  };
}

/** A version 4 UUID, from 16 random bytes. */
export function uuidFrom(random: Uint8Array): string {
  return Array.from(random, (byte, index) => {
    if (index === 6) return (byte & 0x0f) | 0x40;
    return index === 8 ? (byte & 0x3f) | 0x80 : byte;
  })
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join('')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
