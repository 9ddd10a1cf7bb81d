import type { Chosen } from '@docvault/core/selections';
import type { BulkAction } from '@docvault/protocol';

import { useBulkRun } from './useBulkRun';
import { useHandOver } from './useHandOver';

import type { IconName } from '~/components/common';
import { t } from '~/services/i18n';
import { confirm, showMenu, type MenuAction } from '~/stores/overlays';
import { askWhereTo } from '~/stores/selection';
import { paperIcons, typeOptions } from '~/utils/paperLooks';

export type SelectionAction = MenuAction & { icon: IconName };

type Name =
  'send' | 'move' | 'copy' | 'trash' | 'restore' | 'deleteForGood' | 'setType' | 'makePapers';

/** All that can be done to several items. `onLeft` is given those that an action could not change. */
export function useBulkActions(
  items: Chosen[],
  onLeft?: (ids: string[]) => void,
  { withTable = false } = {}
): Record<Name, SelectionAction> {
  const runOn = useBulkRun();
  const handOver = useHandOver();
  const count = items.length;
  const run = (action: BulkAction): Promise<void> => runOn(action, items, onLeft);

  const placing = (kind: 'move' | 'copy', icon: IconName): SelectionAction => ({
    icon,
    label: t(`selection.${kind}.action`),
    onPress: () => askWhereTo({ kind, items, onChosen: (folderId) => run({ kind, folderId }) }),
  });

  const deleting = (kind: 'trash' | 'deleteForGood'): SelectionAction => ({
    icon: 'trash',
    destructive: true,
    label: t(`selection.${kind}.action`),
    async onPress() {
      const confirmed = await confirm({
        title: t(`selection.${kind}.title`, { count }),
        message: t(`selection.${kind}.message`, { count }),
        confirmLabel: t(kind === 'trash' ? 'drive.delete.confirm' : 'drive.trash.deleteForGood'),
        destructive: true,
      });
      if (confirmed) await run({ kind });
    },
  });

  return {
    send: {
      icon: 'paper-airplane',
      label: t('selection.send.action'),
      onPress: () => handOver(items, { withTable }),
    },
    move: placing('move', 'file-moved'),
    copy: placing('copy', 'copy'),
    trash: deleting('trash'),
    deleteForGood: deleting('deleteForGood'),
    restore: {
      icon: 'history',
      label: t('drive.trash.restore'),
      onPress: () => run({ kind: 'restore' }),
    },
    makePapers: {
      icon: 'id-badge',
      label: t('selection.makePapers'),
      onPress: () => run({ kind: 'filePaper' }),
    },
    setType: {
      icon: 'tag',
      label: t('papers.fields.type'),
      onPress: () =>
        showMenu({
          title: t('selection.setType'),
          actions: typeOptions().map(({ value: type, label }) => ({
            label,
            icon: paperIcons[type],
            onPress: () => run({ kind: 'filePaper', type }),
          })),
        }),
    },
  };
}
