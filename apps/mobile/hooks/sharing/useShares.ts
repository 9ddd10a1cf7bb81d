import { openItemShares, shareItem, revokeShare } from '@docvault/core/sharing';
import type { ItemType, Share, ShareRole } from '@docvault/protocol';

import { useAccount } from '../account/useAccount';
import { useOwnResource, type ResourceView } from '../common/useResource';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

export interface Shares extends ResourceView<Share[]> {
  /** Also changes the role of an address that is already a member. */
  invite(email: string, role: ShareRole): Promise<Share>;
  createLink(): Promise<Share>;
  /** Asks first. */
  revoke(share: Share): Promise<void>;
}

export function useShares(itemType: ItemType, itemId: string): Shares {
  const account = useAccount();
  const shares = useOwnResource(() => openItemShares(account, itemId), [itemId]);
  const grant = (role: ShareRole, inviteeEmail?: string): Promise<Share> =>
    shareItem(account, { itemType, itemId, role, inviteeEmail }).finally(shares.refresh);

  return {
    ...shares,
    invite: (email, role) => grant(role, email),
    createLink: () => grant('viewer'),
    async revoke({ id, inviteeEmail: email }) {
      const kind = email ? 'members' : 'link';
      const confirmed = await confirm({
        title: t(`sharing.${kind}.revokeTitle`, { email: email ?? '' }),
        message: t(`sharing.${kind}.revokeMessage`),
        confirmLabel: t('sharing.revoke'),
        destructive: true,
      });
      if (!confirmed) return;
      await revokeShare(account, id).finally(shares.refresh);
      toast.success(t(`sharing.${kind}.revoked`));
    },
  };
}
