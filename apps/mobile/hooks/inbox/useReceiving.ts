import type { LocalFile } from '@docvault/core/drive';
import { router, useNavigation, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAccount } from '../account/useAccount';
import { useUploading } from '../drive/useUploading';

import { t } from '~/services/i18n';
import { paperDraftsOf } from '~/services/papers';
import { dropFromInbox, useInbox } from '~/stores/inbox';

export const PLACES = ['papers', 'folder'] as const;
type Place = (typeof PLACES)[number];

interface Receiving {
  whole: LocalFile[];
  /** Those that could not be copied from the other app. */
  lost: LocalFile[];
  place: Place;
  setPlace(place: Place): void;
  /** Neither needs a connection. */
  saveAsPapers(): Promise<void>;
  saveInFolder(folderId: string | null): Promise<void>;
}

/** Several photos are more likely a holiday than a heap of bills. */
const looksLikePapers = (files: LocalFile[]): boolean =>
  files.every(
    ({ mime }) => mime === 'application/pdf' || (files.length === 1 && mime.startsWith('image/'))
  );

export function useReceiving(): Receiving {
  const paperDrafts = paperDraftsOf(useAccount());
  const { upload } = useUploading();
  const { files } = useInbox();
  const whole = files.filter(({ sizeBytes }) => sizeBytes !== undefined);
  const lost = files.filter(({ sizeBytes }) => sizeBytes === undefined);
  const navigation = useNavigation();
  const [place = looksLikePapers(whole) ? 'papers' : 'folder', setPlace] = useState<Place>();

  // Going back declines them. The originals are still in the other app.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dropFromInbox(files)),
    [navigation, files]
  );

  function finish(next: Href): void {
    dropFromInbox(files);
    // More may have come while these were being copied.
    if (useInbox.getState().files.length === 0) router.dismissTo(next);
  }

  return {
    whole,
    lost,
    place,
    setPlace,
    async saveAsPapers() {
      for (const file of whole)
        await paperDrafts.add(file, { expiresOn: null }, t('common.areas.papers'));
      finish('/papers');
    },
    async saveInFolder(folderId) {
      await upload(whole, folderId);
      finish({ pathname: '/drive', params: { folder: folderId ?? '' } });
    },
  };
}
