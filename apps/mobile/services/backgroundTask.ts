import type { Account } from '@docvault/core';
import { MINUTE, SECOND } from '@docvault/protocol';
import NetInfo from '@react-native-community/netinfo';
import { BackgroundFetchResult, registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';

import { connectorsOf } from './connectors';
import { driveOf } from './drive';
import { paperDraftsOf } from './papers';
import { platform } from './platform';
import { currentAccount, session } from './session';

const TASK = 'docvault-sync';
// iOS ends an app that takes over 30 seconds. On Android this timer does not fire, and need not.
const TIME_ALLOWED = 25 * SECOND;

/** They run side by side, and must wait for no timer. */
const jobs: ((account: Account) => Promise<unknown>)[] = [
  (account) => connectorsOf(account).runDue(),
  (account) => driveOf(account).sync().then(paperDraftsOf(account).flush),
];

defineTask(TASK, async () => {
  // A cold start knows neither who is signed in nor whether it is on Wi-Fi.
  await Promise.all([session.restore(), NetInfo.fetch()]);
  const account = currentAccount();
  if (!account) return BackgroundFetchResult.NoData;
  await new Promise<void>((resolve) => {
    const stopTimer = platform.clock.after(TIME_ALLOWED, resolve);
    Promise.allSettled(jobs.map((job) => job(account)))
      .then(stopTimer)
      .then(resolve);
  });
  return BackgroundFetchResult.NewData;
});

/** The user may have turned background refresh off, in which case work waits for the app to open. */
export function scheduleBackgroundTask(): void {
  registerTaskAsync(TASK, {
    minimumInterval: (15 * MINUTE) / SECOND,
    stopOnTerminate: false,
    startOnBoot: true,
  }).catch(() => undefined);
}
