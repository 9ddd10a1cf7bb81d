import { useShareIntent } from 'expo-share-intent';
import { useEffect } from 'react';

import { moveToInbox } from '~/services/files/inbox';
import { toast } from '~/services/toast';
import { readInbox } from '~/stores/inbox';

/** Puts what the share extension hands over into the inbox. */
export function useShareExtension(): void {
  // By default the library forgets a share when the app is inactive, as it is under Face ID.
  const { shareIntent, resetShareIntent } = useShareIntent({ resetOnBackground: false });
  useEffect(() => {
    if (!shareIntent.files) return;
    try {
      moveToInbox(
        shareIntent.files.map(({ path, fileName, mimeType }) => ({
          uri: path,
          name: fileName,
          mime: mimeType,
        }))
      );
    } catch (error) {
      toast.failure(error);
    }
    resetShareIntent();
    readInbox();
  }, [shareIntent]);
}
