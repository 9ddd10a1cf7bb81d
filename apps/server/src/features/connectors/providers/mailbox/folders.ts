import type { ImapFlow } from 'imapflow';

const NOT_RECEIVED = ['\\Sent', '\\Drafts', '\\Trash', '\\Junk'];
const VIEWS_OF_OTHERS = ['\\All', '\\Flagged'];
// imapflow gives each use to one folder only, and lacks some names, such as La Poste's and Orange's.
const NOT_RECEIVED_BY_NAME =
  /^(?:inbox\W)?(?:outbox|quarantaine|drafts?|trash|spam|junk|(?:sent|deleted)(?: items| messages)?)$/i;

/** Invoices are archived and sorted into folders, so all received mail is read. */
export async function foldersToRead(client: ImapFlow): Promise<string[]> {
  const folders = await client.list();
  // Gmail's folders are labels, and only this one holds archived mail.
  const allMail = folders.find(({ specialUse }) => specialUse === '\\All');
  if (allMail && client.capabilities.has('X-GM-EXT-1')) return [allMail.path];
  const left = folders.filter(
    ({ path, specialUse = '' }) =>
      [...NOT_RECEIVED, ...VIEWS_OF_OTHERS].includes(specialUse) || NOT_RECEIVED_BY_NAME.test(path)
  );
  return folders
    .filter(({ flags }) => !flags.has('\\Noselect') && !flags.has('\\NonExistent'))
    .map(({ path }) => path)
    .filter(
      (path) => !left.some((top) => path === top.path || path.startsWith(top.path + top.delimiter))
    );
}
