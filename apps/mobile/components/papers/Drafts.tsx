import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '~/components/common';
import { UploadRow } from '~/components/drive/UploadRow';
import { useAccount } from '~/hooks/account/useAccount';
import { useUploads } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';
import { paperDraftsOf } from '~/services/papers';

/** The papers that are still on their way to the server. */
export function Drafts(): ReactElement | null {
  const { drafts } = useStore(paperDraftsOf(useAccount()).state);
  const { picked } = useUploads();
  if (drafts.length === 0) return null;
  return (
    <View className="gap-2">
      {drafts.map(({ id, fileId, fileName }) => {
        const upload = picked.find((each) => each.id === fileId);
        return upload ? (
          <UploadRow key={id} upload={upload} />
        ) : (
          <Row
            key={id}
            icon="clock"
            tone="neutral"
            title={fileName}
            subtitle={t('papers.filing')}
          />
        );
      })}
    </View>
  );
}
