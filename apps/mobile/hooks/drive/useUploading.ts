import type { ClashChoice, DriveEntry, LocalFile, PickOutcome } from '@docvault/core/drive';

import { useDrive } from './useDrive';

import { pickFiles } from '~/services/files/pickers';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { choose } from '~/stores/overlays';

interface Uploading {
  upload(picked: LocalFile[], folderId: string | null): Promise<void>;
  pickNewVersion(file: DriveEntry): Promise<void>;
}

const askAboutClashes = (names: string[]): Promise<ClashChoice | undefined> =>
  choose(t('drive.clash.title', { count: names.length, name: names[0] ?? '' }), [
    { value: 'replace', label: t('drive.clash.replace'), icon: 'history' },
    { value: 'keepBoth', label: t('drive.clash.keepBoth'), icon: 'copy' },
    { value: 'skip', label: t('drive.clash.skip'), icon: 'skip' },
  ]);

function report({ unchanged }: PickOutcome): void {
  if (unchanged > 0) toast.success(t('drive.clash.unchanged', { count: unchanged }));
}

export function useUploading(): Uploading {
  const drive = useDrive();
  return {
    async upload(picked, folderId) {
      if (picked.length > 0) report(await drive.upload(picked, folderId, askAboutClashes));
    },
    async pickNewVersion(file) {
      const [picked] = await pickFiles({ multiple: false });
      if (picked) report(await drive.uploadVersion(file, picked));
    },
  };
}
