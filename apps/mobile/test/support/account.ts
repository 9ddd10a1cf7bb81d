import { randomUUID } from 'node:crypto';

import { requireAccount, session } from '~/services/session';

/** Signs the app in to a new account on the run's server. */
export async function signUp() {
  const serverUrl = process.env.TEST_SERVER_URL!;
  const email = `${randomUUID()}@example.org`;
  await session.sendCode(serverUrl, email);
  await session.signIn(serverUrl, { email, code: '123456' });
  return requireAccount();
}
