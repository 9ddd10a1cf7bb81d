import { z } from 'zod';

import { foldersToRead } from './folders';
import { Bookmark, readFolder } from './readFolder';
import {
  Session,
  toRunFailure,
  wasRefused,
  type MailboxLogin,
  type MailboxNetwork,
} from './session';
import { RunFailure, type Found, type Run } from '../../kit/connector';

/** Raise it when more is found in mail than before: every mailbox is then read again, once. */
const RULES = 2;

const State = z
  .object({ rules: z.literal(RULES), bookmarks: z.record(z.string(), Bookmark) })
  .catch(() => ({ rules: RULES, bookmarks: {} }) as const);

/** Yields the likely mails among those that have arrived since the last run. It changes nothing. */
export async function* readMailbox(
  run: Run,
  account: MailboxLogin,
  network: MailboxNetwork
): AsyncGenerator<Found> {
  const session = new Session(account, network, run.signal);
  const state = State.parse(run.state.value);
  run.state.value = state;
  let withheld = 0;
  try {
    const paths = await foldersToRead(await session.client());
    if (paths.length === 0) throw new RunFailure('unexpectedReply');
    for (const path of paths) {
      const folder = await session.open(path).catch((error: unknown) => {
        // Such as a shared folder that may be listed but not read.
        if (wasRefused(error) && path !== 'INBOX' && paths.length > 1) return undefined;
        throw error;
      });
      if (!folder?.exists) continue;
      const id = `${account.login}@${account.host}:${account.port}/${path}/${folder.uidValidity}`;
      state.bookmarks[id] ??= { next: 1, withheld: [] };
      withheld += yield* readFolder(session, run, {
        id,
        uidNext: folder.uidNext,
        bookmark: state.bookmarks[id],
      });
      run.progress();
    }
    await session.logOut();
  } catch (error) {
    throw toRunFailure(error);
  } finally {
    session.close();
  }
  if (withheld > 0) throw new RunFailure('incomplete');
}
