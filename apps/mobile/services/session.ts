import { createSession, type Account } from '@docvault/core';
import { Failure } from '@docvault/protocol';

import { platform } from './platform';

export const session = createSession(platform);

export function currentAccount(): Account | undefined {
  const state = session.state.getState();
  return state.phase === 'signedIn' ? state.account : undefined;
}

export function requireAccount(): Account {
  const account = currentAccount();
  if (!account) throw new Failure('signedOut');
  return account;
}
