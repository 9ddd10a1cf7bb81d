import { keepingOf } from '@docvault/core/drive';
import type { Chosen } from '@docvault/core/selections';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '~/components/common';
import { useDrive } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';

export function KeepRow({ item }: { item: Chosen }): ReactElement {
  const { kept } = useDrive();
  const isMarked = useStore(kept.state, ({ marks }) => marks.has(item.id));
  const keeping = useStore(kept.state, (state) => keepingOf(state, item.id));
  return (
    <SwitchRow
      icon="pin"
      title={t('drive.kept.keep')}
      subtitle={keeping && t(keeping === 'kept' ? 'drive.kept.done' : 'drive.kept.coming')}
      value={isMarked}
      onChange={(on) => (on ? kept.keep([item]) : kept.release([item.id])).catch(toast.failure)}
    />
  );
}
