import { expect } from 'vitest';

import type { connectService } from './connectors';
import type { TestUser } from './server';

/** Starts a take-over, and gives the user's hands on it. */
export async function takeOver(
  account: Awaited<ReturnType<typeof connectService>>,
  user: Pick<TestUser, 'get' | 'post'>
) {
  const screen = `${account.route}/screen`;
  await account.start({ takeOver: true });
  await expect
    .poll(account.read, { timeout: 50_000, interval: 200 })
    .toMatchObject({ progress: { step: 'takenOver' } });
  const look = async (tag = '') => (await user.get(`${screen}?tag=${tag}`)).body;
  return {
    look,
    send: (kind: string, rest: object = {}) => user.post(screen, { kind, ...rest }),
    sees: (expected: object) => expect.poll(look, { interval: 200 }).toMatchObject(expected),
  };
}

export const A_JPEG = expect.stringMatching(/^\/9j\//);
