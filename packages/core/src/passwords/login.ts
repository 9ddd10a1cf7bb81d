import { Failure } from '@docvault/protocol';

import { parseWebsite } from './website';
import type { Login } from '../vault';

export const emptyLogin: Login = Object.freeze({
  name: '',
  url: '',
  username: '',
  password: '',
  notes: '',
});

/** A login as typed, ready to save. The password and the notes stay exactly as they are. */
export function tidyLogin(typed: Login): Login {
  const name = typed.name.trim() || parseWebsite(typed.url)?.host;
  if (!name) throw new Failure('loginNameRequired');
  return { ...typed, name, url: typed.url.trim(), username: typed.username.trim() };
}
