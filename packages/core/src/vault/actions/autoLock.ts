import type { Vault } from '../contract/types';
import type { Parts } from '../device/parts';
import { AUTO_LOCK_AFTER, mustLock, type Moment } from '../rules/autoLock';

export function createAutoLock({
  account,
  platform,
  copy,
}: Parts): Pick<Vault, 'suspend' | 'resume'> {
  const { clock } = account.platform;
  const moment = (): Moment => ({ now: clock.now(), uptime: platform.uptime() });
  let away: { since: Moment; cancelTimer: () => void } | undefined;

  return {
    suspend() {
      // The timer only drops the keys early where timers run. `resume` is what can be relied on.
      away ??= { since: moment(), cancelTimer: clock.after(AUTO_LOCK_AFTER, () => copy.lock()) };
    },
    resume() {
      if (!away) return;
      away.cancelTimer();
      if (mustLock(away.since, moment())) copy.lock();
      away = undefined;
    },
  };
}
