import { useAction } from '../common/useAction';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

type DeleteForGood = (question: string, work: () => Promise<void>) => Promise<void>;

/** Asks first, and reads the list again afterwards. */
export function useDeleteForGood(refresh: () => Promise<void>): DeleteForGood {
  return useAction(async (title: string, work: () => Promise<void>) => {
    const message = t('drive.trash.cannotUndo');
    const confirmLabel = t('drive.trash.deleteForGood');
    if (!(await confirm({ title, message, confirmLabel, destructive: true }))) return;
    await work();
    await refresh();
    toast.success(t('drive.trash.deleted'));
  }).run;
}
