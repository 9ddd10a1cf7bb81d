import { hasCode, Timestamp, type File } from '@docvault/protocol';

import type { Link } from './link';
import type { QueuedUpload } from './records';
import { refuseAsFolderGone, transfer, type Transfer } from './transfer';
import type { Api } from '../../api/api';
import type { Folders } from '../editing/folders';

export interface Arrival {
  file: File;
  /** False if its folder, or the file that it was to replace, was out of reach. */
  isInPlace: boolean;
}

/** Takes an upload that has its copy to its place. A folder or a skipped original gives nothing. */
export type Deliver = (
  upload: QueuedUpload,
  watch: Pick<Transfer, 'signal' | 'onProgress'>,
  home?: () => Promise<string | null>
) => Promise<Arrival | undefined>;

/** Devices give 0 for a date that they do not know, and a damaged one is no reason to lose a file. */
const dateOf = (milliseconds: number | undefined): string | undefined =>
  milliseconds ? Timestamp.safeParse(new Date(milliseconds).toJSON()).data : undefined;

function ifFolderGone<Result>(next: () => Promise<Result>): (error: unknown) => Promise<Result> {
  return (error) => (hasCode(error, 'folderGone') ? next() : Promise.reject(error));
}

const displaced = (arrival: Arrival | undefined): Arrival | undefined =>
  arrival && { ...arrival, isInPlace: false };

export function createDelivery(api: Api, link: Link, folders: Folders): Deliver {
  return (upload, watch, home = async () => upload.folderId) => {
    const { id, name, mime, sourceRef, isFolder, path = [] } = upload;
    const described = {
      id,
      name,
      mime,
      sourceRef,
      source: sourceRef ? 'cameraBackup' : 'manual',
      sizeBytes: upload.sizeBytes ?? 0,
      modifiedAt: dateOf(upload.modifiedAt),
    } as const;

    async function sendUnder(
      parentId: string | null,
      replaces?: QueuedUpload['replaces']
    ): ReturnType<Deliver> {
      const folderId = await folders
        .ensure(parentId, isFolder ? [...path, name] : path)
        .catch(refuseAsFolderGone);
      if (isFolder) return undefined;
      const sent = { ...described, folderId, replaces };
      const file = await transfer({ api, link, upload: sent, ...watch });
      return file && { file, isInPlace: file.folderId === folderId };
    }

    const atHome = home()
      .then((parentId) => sendUnder(parentId, upload.replaces))
      .catch(
        // What went may be only the file to replace, or a folder that can be made again.
        ifFolderGone(async () => {
          await folders.refresh();
          const arrival = await sendUnder(await home());
          return upload.replaces ? displaced(arrival) : arrival;
        })
      );
    if (!upload.mayGoToTop) return atHome;
    return atHome.catch(ifFolderGone(() => sendUnder(null).then(displaced)));
  };
}
