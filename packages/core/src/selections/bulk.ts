import {
  bulkApi,
  Failure,
  limits,
  numberedName,
  SECOND,
  type BulkAction,
  type FailureCode,
} from '@docvault/protocol';

import { entriesOf, readFolder, type Drive, type DriveEntry, type DriveTree } from '../drive';
import type { Account } from '../session/account';

// A copy from someone else's drive is encrypted anew, and a folder may be deleted with all it holds.
const TIMEOUT = 600 * SECOND;

export interface Chosen extends Pick<DriveEntry, 'type' | 'id' | 'name'> {
  /** For what was left inside a folder that was copied in part: where another try puts it. */
  copyInto?: string;
  /** For a copy that may have been made: the id that keeps another try from doubling it. */
  copyId?: string;
}

export interface Outcome {
  done: Chosen[];
  left: (Chosen & { reason: FailureCode })[];
}

const reasonOf = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'unknown';

/** What is inside a chosen folder goes with that folder, and must not be taken out of it first. */
function outermost(tree: DriveTree, chosen: Chosen[]): Chosen[] {
  const ids = new Set(chosen.map(({ id }) => id));
  return chosen.filter(
    ({ id }) => !tree.path(tree.get(id)?.parentId ?? null).some((above) => ids.has(above.id))
  );
}

/**
 * Does one thing to any number of items, and resolves once the listing shows it. It never rejects:
 * what was refused, or not reached before the connection broke, is in `left`.
 */
export async function runInBulk(
  { api, platform }: Account,
  drive: Drive,
  action: BulkAction,
  chosen: Chosen[],
  onProgress?: (share: number) => void
): Promise<Outcome> {
  const outcome: Outcome = { done: [], left: [] };
  const items = outermost(drive.listing.state.getState().tree, chosen);
  let total = items.length;
  let fault: FailureCode | undefined;

  function note(item: Chosen, reason: FailureCode | undefined): void {
    // An earlier try may have done it, and lost its reply.
    if (!reason || (action.kind === 'deleteForGood' && reason === 'notFound'))
      outcome.done.push(item);
    else outcome.left.push({ ...item, reason });
  }

  async function refusalsOf(
    action: BulkAction,
    batch: Chosen[]
  ): Promise<Map<string, FailureCode>> {
    const items = batch.map(({ type, id, copyId }) => ({ type, id, copyId }));
    const body = { action, items };
    const { refusals } = await api.call(bulkApi.run, { body }, { timeout: TIMEOUT });
    return new Map(refusals.map(({ id, code }) => [id, code]));
  }

  async function send(action: BulkAction, items: Chosen[]): Promise<void> {
    for (let start = 0; start < items.length; start += limits.bulkItems) {
      const batch = items
        .slice(start, start + limits.bulkItems)
        .map((item) => (action.kind === 'copy' ? { copyId: platform.randomId(), ...item } : item));
      const refusals = fault
        ? undefined
        : await refusalsOf(action, batch).catch((error: unknown) => {
            fault = reasonOf(error);
          });
      for (const item of batch) note(item, fault ?? refusals?.get(item.id));
      onProgress?.((outcome.done.length + outcome.left.length) / total);
    }
  }

  async function copyFolder({ id, name }: Chosen, parentId: string | null): Promise<void> {
    const { tree } = drive.listing.state.getState();
    if (fault) throw new Failure(fault);
    if (tree.path(parentId).some((above) => above.id === id)) throw new Failure('folderCycle');
    const inside = entriesOf(await readFolder(api, id));
    let number = 1;
    while (tree.named(parentId, numberedName(name, number))) number++;
    total += inside.length;
    const copyInto = await drive.createFolder(numberedName(name, number), parentId);
    await apply(
      { kind: 'copy', folderId: copyInto },
      inside.map((entry) => ({ ...entry, copyInto }))
    );
  }

  async function apply(action: BulkAction, items: Chosen[]): Promise<void> {
    const ofType = (wanted: Chosen['type']): Chosen[] =>
      items.filter(({ type }) => type === wanted);
    // Folders go first, so that a file is restored into its own.
    if (action.kind !== 'copy') await send(action, ofType('folder'));
    else
      for (const folder of ofType('folder'))
        note(folder, await copyFolder(folder, action.folderId).then(() => undefined, reasonOf));
    await send(action, ofType('file'));
  }

  for (const into of new Set(items.map(({ copyInto }) => copyInto)))
    await apply(
      into ? { kind: 'copy', folderId: into } : action,
      items.filter(({ copyInto }) => copyInto === into)
    );
  // The change is made; a listing that lags says so itself.
  await drive.listing.refresh().catch(() => undefined);
  return outcome;
}
