import type { Notice } from '@docvault/core/drive';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '~/components/common';
import { useDrive, useListing } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';
import { folderName } from '~/utils/fileKinds';

function NoticeBanner({ kind, count, files }: Notice): ReactElement {
  const { notices } = useDrive();
  const { tree } = useListing();
  const lines = files.map(({ name, now }) =>
    t(`drive.notices.${kind}.line`, {
      name,
      now: now?.name ?? name,
      folder: folderName(tree, now?.parentId ?? null),
    })
  );
  if (count > files.length) lines.push(t('drive.queue.more', { count: count - files.length }));
  return (
    <Banner
      tone={kind === 'conflict' || kind === 'lost' ? 'warning' : 'accent'}
      title={t(`drive.notices.${kind}.title`)}
      message={lines.join('\n')}
      action={{
        label: t('drive.notices.dismiss'),
        variant: 'secondary',
        onPress: () => notices.dismiss(kind),
      }}
    />
  );
}

export function DriveNotices(): ReactElement[] {
  const { notices } = useStore(useDrive().notices.state);
  return notices.map((notice) => <NoticeBanner key={notice.kind} {...notice} />);
}
