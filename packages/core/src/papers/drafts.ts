import { hasCode, MINUTE, papersApi, PaperType } from '@docvault/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPapers } from './papers';
import { coalesce } from '../api/coalesce';
import type { Drive, LocalFile } from '../drive';
import type { Account } from '../session/account';
import { keysUnder } from '../storage/keys';

const PREFIX = 'filing/';

const Draft = z.object({
  id: z.string(),
  fileId: z.string(),
  fileName: z.string(),
  type: PaperType,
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
  const { api, storage, platform, ended } = account;
  const state = createStore<{ drafts: Draft[] }>(() => ({ drafts: [] }));
  let cancelRetry: (() => void) | undefined;

  async function load(): Promise<void> {
    const keys = await keysUnder(storage, PREFIX);
    const stored = await storage.getMany(keys);
    state.setState({
      drafts: stored.flatMap((text) => Draft.safeParse(JSON.parse(text ?? 'null')).data ?? []),
    });
  }
  const loaded = Promise.all([load(), drive.queue.loaded]);

  function uploaded(): Draft[] {
    const queued = new Set(drive.queue.state.getState().uploads.map(({ id }) => id));
    return state.getState().drafts.filter(({ fileId }) => !queued.has(fileId));
  }

  async function file({ fileName: _, ...body }: Draft): Promise<void> {
    try {
      account.feature(createPapers).adopt(await api.call(papersApi.create, { body }));
    } catch (error) {
      // The user cancelled the upload, or has deleted the file since.
      if (!hasCode(error, 'notFound')) throw error;
    }
    await storage.remove([PREFIX + body.id]);
    state.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== body.id) }));
  }

  const flush: PaperDrafts['flush'] = coalesce(async () => {
    await loaded;
    cancelRetry?.();
    const outcomes = await Promise.allSettled(uploaded().map(file));
    if (!ended.aborted && outcomes.some(({ status }) => status === 'rejected'))
      cancelRetry = platform.clock.after(MINUTE, flush);
  });

  async function folderNamed(name: string): Promise<string | null> {
    await drive.listing.loaded;
    const top = drive.listing.state.getState().tree.list(null);
    const known = top.find((entry) => entry.type === 'folder' && entry.name === name);
    // Offline and with no such folder yet, the top of the drive will do.
    return known?.id ?? drive.ensureFolder(name).catch(() => null);
  }

  const add: PaperDrafts['add'] = async (picked, fields, folderName) => {
    await loaded;
    const [fileId = ''] = await drive.queue.add([picked], await folderNamed(folderName));
    const draft: Draft = { ...fields, id: platform.randomId(), fileId, fileName: picked.name };
    try {
      await storage.set(PREFIX + draft.id, JSON.stringify(draft));
    } catch (error) {
      await drive.queue.cancel(fileId);
      throw error;
    }
    state.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
    flush();
  };

  drive.queue.state.subscribe(
    ({ uploads }, before) => uploads.length < before.uploads.length && flush()
  );
  ended.addEventListener('abort', platform.network.subscribe(flush));
  account.onLeaving({ unsent: () => uploaded().length });
  flush();

  return { state, add, flush };
}
