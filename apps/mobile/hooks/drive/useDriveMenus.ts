import type { DriveEntry, LocalFile } from '@docvault/core/drive';
import { splitName } from '@docvault/protocol';
import { router } from 'expo-router';

import { useDrive } from './useDrive';
import { useKeeping } from './useKeeping';
import { useUploading } from './useUploading';
import { useBulkRun } from '../selection/useBulkRun';
import { useHandOver } from '../selection/useHandOver';

import { pickFolder } from '~/services/files/pickFolder';
import { pickFiles, pickPhotos } from '~/services/files/pickers';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm, prompt, showMenu, type MenuAction } from '~/stores/overlays';
import { placeOf } from '~/utils/fileKinds';

interface DriveMenus {
  showAddMenu(folderId: string | null): void;
  askNewFolder(parentId: string | null): Promise<unknown>;
  showItemMenu(entry: DriveEntry, onTrashed?: () => void): void;
  /**
   * For an item of someone else's, which only its owner shares and moves. What was itself shared is
   * left, and not deleted.
   */
  showMemberMenu(entry: DriveEntry, canEdit: boolean, leaving?: MenuAction): void;
}

export function useDriveMenus(): DriveMenus {
  const drive = useDrive();
  const uploading = useUploading();
  const keeping = useKeeping();
  const handOver = useHandOver();
  const runOn = useBulkRun();

  const askNewFolder: DriveMenus['askNewFolder'] = (parentId) =>
    prompt({
      title: t('drive.newFolder'),
      label: t('drive.name'),
      confirmLabel: t('common.create'),
      onSubmit: (name) => drive.createFolder(name, parentId),
    });

  const askNewName = (entry: DriveEntry): Promise<unknown> =>
    prompt({
      title: t('common.rename'),
      label: t('drive.name'),
      initialValue: entry.name,
      selectedLength: entry.type === 'file' ? splitName(entry.name)[0].length : undefined,
      confirmLabel: t('common.save'),
      onSubmit: (name) => drive.rename(entry, name),
    });

  async function askToTrash(
    entry: DriveEntry,
    onTrashed?: () => void,
    message = t(`drive.delete.${entry.type}`)
  ): Promise<void> {
    const confirmed = await confirm({
      title: t('drive.delete.title', { name: entry.name }),
      message,
      confirmLabel: t('drive.delete.confirm'),
      destructive: true,
    });
    if (!confirmed) return;
    // Someone else's item goes to its owner's trash, from which only they restore.
    const isOwn = drive.listing.state.getState().tree.get(entry.id);
    await drive.trash(entry);
    if (isOwn) toast.undoable(t('drive.delete.done'), () => runOn({ kind: 'restore' }, [entry]));
    else toast.success(t('drive.delete.done'));
    onTrashed?.();
  }

  const sending = (entry: DriveEntry): MenuAction => ({
    label: t('drive.send'),
    icon: 'paper-airplane',
    onPress: () => handOver([entry]),
  });

  const renaming = (entry: DriveEntry): MenuAction => ({
    label: t('common.rename'),
    icon: 'pencil',
    onPress: () => askNewName(entry),
  });

  const trashing = (entry: DriveEntry, onTrashed?: () => void, message?: string): MenuAction => ({
    label: t('common.delete'),
    icon: 'trash',
    destructive: true,
    onPress: () => askToTrash(entry, onTrashed, message),
  });

  async function copy({ id }: DriveEntry): Promise<void> {
    const made = await drive.copy(id);
    toast.success(t('drive.copy.done', placeOf(drive.listing.state.getState().tree, made)));
  }

  const copying = (entry: DriveEntry): MenuAction[] =>
    entry.type === 'file'
      ? [{ label: t('drive.copy.action'), icon: 'copy', onPress: () => copy(entry) }]
      : [];

  const versioning = (entry: DriveEntry): MenuAction[] =>
    entry.type === 'file'
      ? [
          {
            label: t('drive.versions.upload'),
            icon: 'upload',
            onPress: () => uploading.pickNewVersion(entry),
          },
          {
            label: t('drive.versions.title'),
            icon: 'history',
            onPress: () => router.push({ pathname: '/files/versions', params: { id: entry.id } }),
          },
        ]
      : [];

  return {
    askNewFolder,
    showMemberMenu: (entry, canEdit, leaving) =>
      showMenu({
        title: entry.name,
        actions: [
          keeping([entry]),
          canEdit && renaming(entry),
          ...copying(entry),
          ...(canEdit ? versioning(entry) : []),
          leaving ?? (canEdit && trashing(entry, undefined, t('sharing.trashMessage'))),
        ],
      }),
    showAddMenu(folderId) {
      const upload = (pick: () => Promise<LocalFile[]>) => async () =>
        uploading.upload(await pick(), folderId);
      showMenu({
        title: t('drive.add'),
        actions: [
          { label: t('drive.uploadFiles'), icon: 'upload', onPress: upload(pickFiles) },
          { label: t('drive.uploadPhotos'), icon: 'image', onPress: upload(pickPhotos) },
          { label: t('drive.uploadFolder'), icon: 'file-submodule', onPress: upload(pickFolder) },
          {
            label: t('drive.newFolder'),
            icon: 'file-directory',
            onPress: () => askNewFolder(folderId),
          },
        ],
      });
    },
    showItemMenu(entry, onTrashed) {
      const { type, id, name } = entry;
      showMenu({
        title: name,
        actions: [
          {
            label: t('common.share'),
            icon: 'people',
            onPress: () => router.push({ pathname: '/share', params: { type, id, name } }),
          },
          sending(entry),
          keeping([entry]),
          renaming(entry),
          {
            label: t('drive.move.action'),
            icon: 'file-moved',
            onPress: () => router.push({ pathname: '/files/move', params: { id } }),
          },
          ...copying(entry),
          type === 'file' && {
            label: t('selection.makePapers'),
            icon: 'id-badge',
            onPress: () => runOn({ kind: 'filePaper' }, [entry]),
          },
          ...versioning(entry),
          trashing(entry, onTrashed),
        ],
      });
    },
  };
}
