import { siteOf } from './entry';
import { contentOf, type Login, type VaultEntry } from '../vault';

export interface ImportPreview {
  fresh: Login[];
  /** In the vault already, or earlier in the file. */
  known: Login[];
}

/** The forms of a login that add nothing to it. A browser's export has no notes and names it after its site. */
const formsOf = (login: Login): string[] =>
  [login.name, siteOf(login.url)].flatMap((name) =>
    [login.notes, ''].map((notes) => contentOf({ ...login, name, notes }))
  );

/** Nothing is merged or replaced: a login with another password or other notes is a new one. */
export function previewImport(
  logins: Login[],
  entries: Pick<VaultEntry, 'login'>[]
): ImportPreview {
  const present = new Set(entries.flatMap(({ login }) => formsOf(login)));
  const preview: ImportPreview = { fresh: [], known: [] };
  for (const login of logins) {
    preview[present.has(contentOf(login)) ? 'known' : 'fresh'].push(login);
    for (const form of formsOf(login)) present.add(form);
  }
  return preview;
}
