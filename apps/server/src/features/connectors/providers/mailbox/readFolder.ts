import { MiB } from '@docvault/protocol';
import type { FetchMessageObject, ImapFlow } from 'imapflow';
import { z } from 'zod';

import type { Session } from './session';
import { billerOf, MENTIONS_A_SUM, OUTLINE, triage } from './triage';
import { LARGEST_MAIL } from '../../../../reading/mail/parts';
import { RunFailure, type Found, type Run } from '../../kit/connector';

const MAILS_AT_ONCE = 250;
const LARGE_MAIL = 8 * MiB;
/** A server that withholds more than this in one folder and run is having an outage. */
const MOST_NEWLY_WITHHELD = 50;
const MOST_WITHHELD = 1000;

export const Bookmark = z.object({
  /** The first UID that has not been looked at. */
  next: z.number(),
  /** Earlier mails that the server would not give. Each run asks for them again. */
  withheld: z.array(z.number()),
});
export type Bookmark = z.infer<typeof Bookmark>;

export interface OpenFolder {
  /** Names the folder for as long as its UIDs hold. */
  id: string;
  uidNext: number;
  /** Moved on as mails are dealt with. */
  bookmark: Bookmark;
}

interface Listed {
  uid: number;
  /** Absent if the server withholds it. */
  outline?: FetchMessageObject;
}

/** Halves a batch that is refused, down to the mails at fault. */
async function outlinesOf(session: Session, uids: number[]): Promise<Listed[]> {
  const mails = await session.attempt((client) =>
    client.fetchAll(uids.join(), OUTLINE, { uid: true })
  );
  if (mails)
    return mails.map((outline) => ({ uid: outline.uid, outline })).sort((a, b) => a.uid - b.uid);
  if (uids.length === 1) return uids.map((uid) => ({ uid }));
  const half = Math.ceil(uids.length / 2);
  return [
    ...(await outlinesOf(session, uids.slice(0, half))),
    ...(await outlinesOf(session, uids.slice(half))),
  ];
}

async function likelyAmong(session: Session, mails: Listed[]): Promise<Set<number>> {
  const sorted = { likely: [] as number[], unsure: [] as number[], unlikely: [] as number[] };
  for (const { uid, outline } of mails) if (outline) sorted[triage(outline)].push(uid);
  const query = { ...MENTIONS_A_SUM, uid: sorted.unsure.join() };
  const found =
    query.uid && (await session.attempt((client) => client.search(query, { uid: true })));
  return new Set([...sorted.likely, ...(found || [])]);
}

async function download(client: ImapFlow, uid: number): Promise<Buffer> {
  const options = { uid: true, chunkSize: MiB, maxBytes: LARGEST_MAIL };
  const { content } = await client.download(String(uid), undefined, options);
  // It may have been deleted since it was listed.
  return Buffer.concat((await content?.toArray()) ?? []);
}

async function newUids(session: Session, { uidNext, bookmark }: OpenFolder): Promise<number[]> {
  if (uidNext <= bookmark.next) return [];
  const query = { uid: `${bookmark.next}:*`, deleted: false };
  const found = await (await session.client()).search(query, { uid: true });
  if (!Array.isArray(found)) throw new RunFailure('unexpectedReply');
  // `n:*` always includes the last mail, even one below n.
  return found.filter((uid) => uid >= bookmark.next).sort((a, b) => a - b);
}

/** Yields the likely mails past the bookmark. It ends with how many were withheld for the first time. */
export async function* readFolder(
  session: Session,
  run: Run,
  folder: OpenFolder
): AsyncGenerator<Found, number> {
  const { bookmark } = folder;
  let newlyWithheld = 0;

  /** Ends with whether the server gave the mail. */
  async function* offer({ uid, size = 0 }: FetchMessageObject): AsyncGenerator<Found, boolean> {
    const reference = `${run.accountId}/${folder.id}/${uid}`;
    const mail = { kind: 'document', isMail: true, name: '', reference } as const;
    if (await run.seen(reference)) return true;
    if (size > LARGEST_MAIL) {
      yield { ...mail, download: () => Promise.reject(new RunFailure('documentTooLarge')) };
      return true;
    }
    const endTurn = size > LARGE_MAIL ? await session.network.largeMails?.acquire() : undefined;
    try {
      const bytes = await session.attempt((client) => download(client, uid));
      if (bytes) yield { ...mail, download: async () => bytes };
      return bytes !== undefined;
    } finally {
      endTurn?.();
    }
  }

  function withhold(uid: number): void {
    if (uid < bookmark.next) return;
    if (newlyWithheld++ >= MOST_NEWLY_WITHHELD || bookmark.withheld.length >= MOST_WITHHELD)
      throw new RunFailure('unreachable');
    bookmark.withheld.push(uid);
  }

  async function* readBatch(uids: number[]): AsyncGenerator<Found> {
    const mails = await outlinesOf(session, uids);
    const likely = await likelyAmong(session, mails);
    const settled = new Set(uids);
    for (const { uid, outline } of mails) {
      const sender = outline && billerOf(outline);
      if (sender) yield { kind: 'billNotice', sender };
      if (!outline || (likely.has(uid) && !(yield* offer(outline)))) {
        settled.delete(uid);
        withhold(uid);
      }
      bookmark.next = Math.max(bookmark.next, uid + 1);
    }
    bookmark.withheld = bookmark.withheld.filter((uid) => !settled.has(uid));
    run.progress();
  }

  // New mail comes first, so that old trouble never keeps it waiting.
  for (const uids of [await newUids(session, folder), [...bookmark.withheld]])
    for (let start = 0; start < uids.length; start += MAILS_AT_ONCE)
      yield* readBatch(uids.slice(start, start + MAILS_AT_ONCE));
  return newlyWithheld;
}
