import { uploadIdsOf } from '@docvault/core/papers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '~/components/common';
import { UploadRow } from '~/components/drive/UploadRow';
import { useAccount } from '~/hooks/account/useAccount';
import { useUploads } from '~/hooks/drive/useDrive';
import { describeError, t } from '~/services/i18n';
import { paperDraftsOf } from '~/services/papers';

/** The papers that are still on their way to the server. */
export function Drafts(): ReactElement | null {
  const { drafts, error } = useStore(paperDraftsOf(useAccount()).state);
  const { picked } = useUploads();
  if (drafts.length === 0) return null;
  return (
    <View className="gap-2">
      {drafts.flatMap((draft) => {
        const uploads = picked.filter(({ id }) => uploadIdsOf(draft).includes(id));
        return uploads.length > 0 ? (
          uploads.map((upload) => <UploadRow key={upload.id} upload={upload} />)
        ) : (
          <Row
            key={draft.id}
            icon="clock"
            tone="neutral"
            title={draft.fileName}
            subtitle={error ? describeError(error) : t('papers.filing')}
          />
        );
      })}
    </View>
  );
}
