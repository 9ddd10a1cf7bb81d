import { openReceivedShares, revokeShare } from '@docvault/core/sharing';
import type { ReceivedShare } from '@docvault/protocol';

import { useAccount, useFeature } from '../account/useAccount';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm, type MenuAction } from '~/stores/overlays';

/** The menu's action by which a member gives up their own access. */
export function useLeaving(): (share: ReceivedShare, onLeft?: () => void) => MenuAction {
  const account = useAccount();
  const received = useFeature(openReceivedShares);
  return ({ id, name, ownerEmail }, onLeft) => ({
    label: t('sharing.leave.action'),
    icon: 'sign-out',
    destructive: true,
    async onPress() {
      const confirmed = await confirm({
        title: t('sharing.leave.title', { name }),
        message: t('sharing.leave.message', { email: ownerEmail }),
        confirmLabel: t('sharing.leave.action'),
        destructive: true,
      });
      if (!confirmed) return;
      await revokeShare(account, id);
      onLeft?.();
      await received.refresh();
      toast.success(t('sharing.leave.done', { name }));
    },
  });
}
