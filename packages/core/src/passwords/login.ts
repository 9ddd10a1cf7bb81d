import { Failure } from '@docvault/protocol';

import { parseWebsite } from './website';
import type { Login, LoginField } from '../vault';

/** In the order in which they are shown. */
export const loginFields: LoginField[] = ['name', 'username', 'password', 'url', 'notes'];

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
