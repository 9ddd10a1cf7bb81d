import {
  Failure,
  filesApi,
  hasCode,
  limits,
  MINUTE,
  papersApi,
  PaperType,
  splitName,
  tidyName,
} from '@docvault/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPapers } from './papers';
import type { Api } from '../api/api';
import { coalesce } from '../api/coalesce';
import type { Drive, LocalFile } from '../drive';
import type { Account } from '../session/account';
import { createStoredMap } from '../storage/storedMap';

const Draft = z.object({
  id: z.string(),
  fileId: z.string(),
  fileName: z.string(),
  /** The uploads that the server is to make its file of. */
  pictureIds: z.array(z.string()).optional(),
  title: z.string().optional(),
  /** Left out, it is read from the document. */
  type: PaperType.optional(),
  expiresOn: z.string().nullable(),
});
/** A paper that the server does not have yet. */
export type Draft = z.infer<typeof Draft>;

export type DraftFields = Pick<Draft, 'title' | 'type' | 'expiresOn'>;

interface DraftsState {
  drafts: Draft[];
  /** Why one that has been uploaded could not be filed yet. */
  error?: unknown;
}

export interface PaperDrafts {
  state: StoreApi<DraftsState>;
  /** Resolves once the file and its fields would survive a restart. It needs no connection. */
  add(file: LocalFile, fields: DraftFields, folderName: string): Promise<void>;
  /** The same for several pictures, which become the pages of one PDF. */
  addPages(pictures: LocalFile[], fields: DraftFields, folderName: string): Promise<void>;
  /** Files each draft whose upload is over. It never rejects. */
  flush(): Promise<void>;
}

export const isPicture = ({ mime, name }: LocalFile): boolean =>
  // Browsers give no type for HEIC.
  mime.startsWith('image/') || /\.hei[cf]$/i.test(name);

export const uploadIdsOf = ({ fileId, pictureIds }: Draft): string[] => pictureIds ?? [fileId];

/** For a file whose upload the user cancelled, or that they have deleted since. */
function unlessGone(error: unknown): undefined {
  if (!hasCode(error, 'notFound')) throw error;
}

/** The draft's one file. Pictures that the server cannot make pages of become a paper each. */
async function filesOf(api: Api, draft: Draft): Promise<string[]> {
  const { fileId: id, fileName: name, pictureIds = [] } = draft;
  const pictures = await Promise.all(
    pictureIds.map((id) => api.call(filesApi.get, { params: { id } }).catch(unlessGone))
  );
  const fileIds = pictures.flatMap((picture) => picture?.id ?? []);
  try {
    // None is left either if an earlier try made the PDF.
    if (fileIds.length > 0)
      await api.call(papersApi.combine, { body: { id, name, fileIds } }, { timeout: 3 * MINUTE });
    return [id];
  } catch (error) {
    if (hasCode(error, 'damagedFile', 'tooLarge')) return fileIds;
    throw error;
  }
}

/** Adds papers by hand: the file goes through the upload queue, and its fields wait here for it. */
export function createPaperDrafts(account: Account, drive: Drive): PaperDrafts {
  const { api, platform, ended } = account;
  const stored = createStoredMap<Draft>(account, 'paperDrafts', { prefix: 'filing/' });
  const state = createStore<DraftsState>(() => ({ drafts: [] }));
  let cancelRetry: (() => void) | undefined;

  async function load(): Promise<void> {
    const records = [...(await stored.read()).values()];
    state.setState({ drafts: records.flatMap((record) => Draft.safeParse(record).data ?? []) });
  }
  const loaded = Promise.all([load(), drive.queue.loaded]);

  const uploaded = (): Draft[] =>
    state.getState().drafts.filter((draft) => !uploadIdsOf(draft).some(drive.queue.get));

  async function file(draft: Draft): Promise<void> {
    const { id, fileId: wantedId, type, title, expiresOn } = draft;
    for (const fileId of await filesOf(api, draft)) {
      // Null would count as the user's word, and the document's own date would not be read.
      const fields = { fileId, type, title, expiresOn: expiresOn ?? undefined };
      const body = { ...fields, id: fileId === wantedId ? id : undefined };
      const paper = await api.call(papersApi.create, { body }).catch(unlessGone);
      if (paper) account.feature(createPapers).adopt(paper);
    }
    await stored.write([[id, undefined]]);
    state.setState(({ drafts }) => ({ drafts: drafts.filter((each) => each.id !== id) }));
  }

  const flush: PaperDrafts['flush'] = coalesce(async () => {
    await loaded;
    cancelRetry?.();
    const outcomes = await Promise.allSettled(uploaded().map(file));
    const failed = outcomes.find((outcome) => outcome.status === 'rejected');
    state.setState({ error: failed?.reason });
    if (!ended.aborted && failed) cancelRetry = platform.clock.after(MINUTE, flush);
  });

  async function queue(draft: Draft, files: LocalFile[], folderName: string): Promise<void> {
    await loaded;
    const ids = uploadIdsOf(draft);
    // Stored first: a draft whose file never comes is dropped, but a file would lose its fields.
    await stored.write([[draft.id, draft]]);
    await drive.queue.add(
      files.map((picked, index) => ({ ...picked, id: ids[index], path: [folderName] })),
      null
    );
    state.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
    flush();
  }

  const draftOf = ({ title, ...fields }: DraftFields, fileName: string): Draft => ({
    ...fields,
    title: title?.trim() || undefined,
    id: platform.randomId(),
    fileId: platform.randomId(),
    fileName,
  });

  const add: PaperDrafts['add'] = (picked, fields, folderName) =>
    queue(draftOf(fields, picked.name), [picked], folderName);

  const addPages: PaperDrafts['addPages'] = async (pictures, fields, folderName) => {
    if (pictures.length > limits.picturesInPaper || !pictures.every(isPicture))
      throw new Failure('notPages');
    const stem = fields.title?.trim() || splitName(pictures[0]?.name ?? '')[0];
    const pictureIds = pictures.map(() => platform.randomId());
    await queue({ ...draftOf(fields, tidyName(`${stem}.pdf`)), pictureIds }, pictures, folderName);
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

  return { state, add, addPages, flush };
}
