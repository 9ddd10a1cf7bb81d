import type { VaultEntry } from '../vault';

const LOGIN_TYPE = 1;

/** Bitwarden's unencrypted JSON export, which most password managers import. */
export function toBitwardenJson(entries: readonly Pick<VaultEntry, 'id' | 'login'>[]): string {
  const items = entries.map(({ id, login: { name, url, username, password, notes } }) => ({
    id,
    organizationId: null,
    folderId: null,
    type: LOGIN_TYPE,
    reprompt: 0,
    name,
    notes: notes || null,
    favorite: false,
    login: {
      uris: url ? [{ match: null, uri: url }] : [],
      username: username || null,
      password: password || null,
      totp: null,
    },
    collectionIds: null,
  }));
  return JSON.stringify({ encrypted: false, folders: [], items }, null, 2);
}
