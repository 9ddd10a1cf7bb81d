import type { Login, LoginField, VaultEntry } from '../vault';

const LOGIN_TYPE = 1;
const HIDDEN_FIELD_TYPE = 1;

/**
 * Bitwarden's server refuses a whole import if one value is too long once encrypted: AES-CBC in
 * base64, beside 72 characters of type, IV and MAC. This gives the bytes of text that fit.
 */
const bytesWithin = (characters: number): number =>
  Math.floor(((characters - 72) * 3) / 64) * 16 - 1;

const room: Record<LoginField, number> = {
  name: bytesWithin(1000),
  url: bytesWithin(10_000),
  username: bytesWithin(1000),
  password: bytesWithin(5000),
  notes: bytesWithin(10_000),
};
const CUSTOM_FIELD_ROOM = bytesWithin(5000);

/** The name of a custom field in which a long value goes on. */
export const CONTINUATION = /^(name|url|username|password|notes) \(continued \d+\)$/;

function cut(text: string, firstRoom: number): string[] {
  const encoder = new TextEncoder();
  if (encoder.encode(text).length <= firstRoom) return [text];
  const pieces = [''];
  let left = firstRoom;
  for (const character of text) {
    const bytes = encoder.encode(character).length;
    if (bytes > left) {
      pieces.push('');
      left = CUSTOM_FIELD_ROOM;
    }
    pieces[pieces.length - 1] += character;
    left -= bytes;
  }
  return pieces;
}

function toItem({ id, login: whole }: Pick<VaultEntry, 'id' | 'login'>): object {
  const login: Login = { ...whole };
  const fields = (Object.keys(room) as LoginField[]).flatMap((field) => {
    const [start = '', ...rest] = cut(whole[field], room[field]);
    login[field] = start;
    return rest.map((value, index) => ({
      name: `${field} (continued ${index + 1})`,
      value,
      type: HIDDEN_FIELD_TYPE,
    }));
  });
  const { name, url, username, password, notes } = login;
  return {
    id,
    organizationId: null,
    folderId: null,
    type: LOGIN_TYPE,
    reprompt: 0,
    name,
    notes: notes || null,
    favorite: false,
    ...(fields.length > 0 && { fields }),
    login: {
      uris: url ? [{ match: null, uri: url }] : [],
      username: username || null,
      password: password || null,
      totp: null,
    },
    collectionIds: null,
  };
}

/** Bitwarden's unencrypted JSON export, which most password managers import. */
export function toBitwardenJson(entries: readonly Pick<VaultEntry, 'id' | 'login'>[]): string {
  return JSON.stringify({ encrypted: false, folders: [], items: entries.map(toItem) }, null, 2);
}
