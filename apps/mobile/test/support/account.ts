import { randomUUID } from 'node:crypto';

import { session as appSession } from '~/services/session';

/** Signs the app in to a new account on the run's server. */
export async function signUp(session = appSession) {
  const serverUrl = process.env.TEST_SERVER_URL!;
  const email = `${randomUUID()}@example.org`;
  await session.sendCode(serverUrl, email);
  await session.signIn(serverUrl, { email, code: '123456' });
  return session.state.getState().account;
}
