import { limits, MiB } from '@docvault/protocol';
import type { ImapFlow, ListResponse, MailboxObject } from 'imapflow';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';

import { attachmentsOf, mayBePdf, type Attachment } from './attachments';
import {
  createSession,
  toRunFailure,
  wasRefused,
  type MailboxLogin,
  type MailboxNetwork,
} from './session';
import { RunFailure, type FoundDocument, type Run } from '../../kit/connector';

const MAILS_AT_ONCE = 100;
const NOT_RECEIVED = ['\\Sent', '\\Drafts', '\\Trash', '\\Junk'];
const VIEWS_OF_OTHERS = ['\\All', '\\Flagged'];

/** For each folder and UIDVALIDITY, the first UID that has not been dealt with. */
const Bookmarks = z.record(z.string(), z.number()).catch({});

type Candidate = Attachment & { uid: number };

/** Invoices are archived and sorted into folders, so all received mail is read. */
function foldersToRead(client: ImapFlow, folders: ListResponse[]): string[] {
  const withUse = (uses: string[]): ListResponse[] =>
    folders.filter(({ specialUse = '' }) => uses.includes(specialUse));
  // Gmail's folders are labels, and only this one holds archived mail.
  const [allMail] = withUse(['\\All']);
  if (allMail && client.capabilities.has('X-GM-EXT-1')) return [allMail.path];
  const left = withUse([...NOT_RECEIVED, ...VIEWS_OF_OTHERS]);
  return folders
    .filter(({ flags }) => !flags.has('\\Noselect') && !flags.has('\\NonExistent'))
    .map(({ path }) => path)
    .filter(
      (path) => !left.some((top) => path === top.path || path.startsWith(top.path + top.delimiter))
    );
}

async function candidatesAmong(client: ImapFlow, uids: number[]): Promise<Candidate[]> {
  const query = { uid: true, bodyStructure: true, labels: true };
  const mails = await client.fetchAll(uids.join(','), query, { uid: true });
  return mails
    .filter(
      ({ labels }) => labels?.has('\\Inbox') || !(labels?.has('\\Sent') || labels?.has('\\Draft'))
    )
    .flatMap(({ uid, bodyStructure }) =>
      bodyStructure ? attachmentsOf(bodyStructure).map((found) => ({ ...found, uid })) : []
    );
}

async function download(client: ImapFlow, run: Run, { uid, part }: Candidate): Promise<Buffer> {
  const { content } = await client.download(String(uid), part, {
    uid: true,
    chunkSize: MiB,
    decodeText: false,
    // One byte more lets the runner see that the limit was passed.
    maxBytes: limits.fetchedDocumentBytes + 1,
  });
  run.progress();
  // An empty part, or a mail deleted since it was listed.
  return content ? buffer(content) : Buffer.alloc(0);
}

async function* documentsIn(
  mail: Buffer,
  reference: string
): AsyncGenerator<FoundDocument, void, void> {
  const { default: PostalMime } = await import('postal-mime');
  const { attachments } = await PostalMime.parse(mail).catch(() => ({ attachments: [] }));
  for (const [index, { filename, mimeType, content }] of attachments.entries())
    if (typeof content !== 'string' && mayBePdf(mimeType, filename ?? ''))
      yield {
        kind: 'document',
        unsorted: true,
        reference: `${reference}/${index}`,
        name: filename ?? '',
        download: async () => new Uint8Array(content),
      };
}

async function* readFolder(
  client: ImapFlow,
  run: Run,
  { uidNext }: MailboxObject,
  bookmark: { id: string; from: number; moveTo(uid: number): void }
): AsyncGenerator<FoundDocument, void, void> {
  if (uidNext <= bookmark.from) return;
  const found = await client.search({ uid: `${bookmark.from}:*`, deleted: false }, { uid: true });
  if (!Array.isArray(found)) throw new RunFailure('unexpectedReply');
  // `n:*` always includes the last mail, even one below n.
  const uids = found.filter((uid) => uid >= bookmark.from).sort((a, b) => a - b);
  let firstMissed = Infinity;

  for (let start = 0; start < uids.length; start += MAILS_AT_ONCE) {
    const batch = uids.slice(start, start + MAILS_AT_ONCE);
    for (const candidate of await candidatesAmong(client, batch)) {
      const reference = `${bookmark.id}/${candidate.uid}/${candidate.part}`;
      const fetchPart = (): Promise<Buffer> =>
        download(client, run, candidate).catch((error: unknown) => {
          firstMissed = Math.min(firstMissed, candidate.uid);
          throw toRunFailure(error);
        });
      const { name, isMail } = candidate;
      if (isMail) yield* documentsIn(await fetchPart(), reference);
      else yield { kind: 'document', unsorted: true, reference, name, download: fetchPart };
      // A lost connection must not pass for a folder of empty attachments.
      if (!client.usable) throw new RunFailure('unreachable');
    }
    bookmark.moveTo(Math.min(firstMissed, Math.max(...batch) + 1));
    run.progress();
  }
}

/** Yields the attachments of the mail that has arrived since the last run. It changes nothing. */
export async function* readMailbox(
  run: Run,
  account: MailboxLogin,
  network: MailboxNetwork
): AsyncGenerator<FoundDocument, void, void> {
  const client = await createSession(account, network, run.signal);
  const bookmarks = { ...Bookmarks.parse(run.state.value) };
  run.state.value = bookmarks;
  try {
    await client.connect();
    const paths = foldersToRead(client, await client.list());
    if (paths.length === 0) throw new RunFailure('unexpectedReply');
    for (const path of paths) {
      const folder = await client.mailboxOpen(path, { readOnly: true }).catch((error: unknown) => {
        // Such as a shared folder that may be listed but not read.
        if (wasRefused(error) && path !== 'INBOX' && paths.length > 1) return undefined;
        throw error;
      });
      if (!folder?.exists) continue;
      const id = `${account.login}@${account.host}:${account.port}/${path}/${folder.uidValidity}`;
      const moveTo = (uid: number): number => (bookmarks[id] = uid);
      yield* readFolder(client, run, folder, { id, from: bookmarks[id] ?? 1, moveTo });
      run.progress();
    }
    await client.logout();
  } catch (error) {
    throw toRunFailure(error);
  } finally {
    client.close();
  }
}
