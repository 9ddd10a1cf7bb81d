import { hasCode, MINUTE, papersApi, PaperType } from '@docvault/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPapers } from './papers';
import { coalesce } from '../api/coalesce';
import type { Drive, LocalFile } from '../drive';
import type { Account } from '../session/account';
import { createStoredMap } from '../storage/storedMap';

const Draft = z.object({
  id: z.string(),
  fileId: z.string(),
  fileName: z.string(),
  /** Left out, it is read from the document. */
  type: PaperType.optional(),
  expiresOn: z.string().nullable(),
});
/** A paper that the server does not have yet. */
export type Draft = z.infer<typeof Draft>;

export interface PaperDrafts {
  state: StoreApi<{ drafts: Draft[] }>;
  /** Resolves once the file and its fields would survive a restart. It needs no connection. */
  add(
    file: LocalFile,
    fields: Pick<Draft, 'type' | 'expiresOn'>,
    folderName: string
  ): Promise<void>;
  /** Files each draft whose upload is over. It never rejects. */
  flush(): Promise<void>;
}

/** Adds papers by hand: the file goes through the upload queue, and its fields wait here for it. */
export function createPaperDrafts(account: Account, drive: Drive): PaperDrafts {
  const { api, platform, ended } = account;
  const stored = createStoredMap<Draft>(account, 'paperDrafts', { prefix: 'filing/' });
  const state = createStore<{ drafts: Draft[] }>(() => ({ drafts: [] }));
  let cancelRetry: (() => void) | undefined;

  async function load(): Promise<void> {
    const records = [...(await stored.read()).values()];
    state.setState({ drafts: records.flatMap((record) => Draft.safeParse(record).data ?? []) });
  }
  const loaded = Promise.all([load(), drive.queue.loaded]);

  const uploaded = (): Draft[] =>
    state.getState().drafts.filter(({ fileId }) => !drive.queue.get(fileId));

  async function file({ id, fileId, type, expiresOn }: Draft): Promise<void> {
    // Null would count as the user's word, and the document's own date would not be read.
    const body = { id, fileId, type, expiresOn: expiresOn ?? undefined };
    try {
      account.feature(createPapers).adopt(await api.call(papersApi.create, { body }));
    } catch (error) {
      // The user cancelled the upload, or has deleted the file since.
      if (!hasCode(error, 'notFound')) throw error;
    }
    await stored.write([[body.id, undefined]]);
    state.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== body.id) }));
  }

  const flush: PaperDrafts['flush'] = coalesce(async () => {
    await loaded;
    cancelRetry?.();
    const outcomes = await Promise.allSettled(uploaded().map(file));
    if (!ended.aborted && outcomes.some(({ status }) => status === 'rejected'))
      cancelRetry = platform.clock.after(MINUTE, flush);
  });

  const add: PaperDrafts['add'] = async (picked, fields, folderName) => {
    await loaded;
    const [id, fileId] = [platform.randomId(), platform.randomId()];
    const draft: Draft = { ...fields, id, fileId, fileName: picked.name };
    // Stored first: a draft whose file never comes is dropped, but a file would lose its fields.
    await stored.write([[id, draft]]);
    await drive.queue.add([{ ...picked, id: fileId, path: [folderName] }], null);
    state.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
    flush();
  };

  let ready: Draft[] = [];
  drive.queue.state.subscribe(() => {
    const before = ready;
    ready = uploaded();
    if (ready.some((draft) => !before.includes(draft))) flush();
  });
  ended.addEventListener('abort', platform.network.subscribe(flush));
  account.onLeaving({ unsent: () => uploaded().length });
  flush();

  return { state, add, flush };
}
