import { MINUTE } from '@docvault/protocol';

export const AUTO_LOCK_AFTER = 5 * MINUTE;

/** The time of day can be set by hand, and uptime stops while a phone sleeps: both are needed. */
export interface Moment {
  now: number;
  uptime: number;
}

export function mustLock(left: Moment, returned: Moment): boolean {
  const away = returned.now - left.now;
  return away < 0 || Math.max(away, returned.uptime - left.uptime) >= AUTO_LOCK_AFTER;
}
