import { expireLink, openItemShares, shareItem, revokeShare } from '@docvault/core/sharing';
import type { ItemType, Share, ShareRole } from '@docvault/protocol';

import { useAccount } from '../account/useAccount';
import { useOwnResource, type ResourceView } from '../common/useResource';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

export interface Grants extends ResourceView<Share[]> {
  /** Null is never. */
  expire(link: Share, expiresAt: string | null): Promise<Share>;
  /** Asks first. */
  revoke(share: Share): Promise<void>;
}

export interface Shares extends Grants {
  /** Also changes the role of an address that is already a member. */
  invite(email: string, role: ShareRole): Promise<Share>;
  createLink(): Promise<Share>;
}

/** The shares of an item or of a selection. */
export function useGrants(itemId: string): Grants {
  const account = useAccount();
  const shares = useOwnResource(() => openItemShares(account, itemId), [itemId]);
  return {
    ...shares,
    expire: ({ id }, expiresAt) => expireLink(account, id, expiresAt).finally(shares.refresh),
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

export function useShares(itemType: ItemType, itemId: string): Shares {
  const account = useAccount();
  const grants = useGrants(itemId);
  const grant = (role: ShareRole, inviteeEmail?: string): Promise<Share> =>
    shareItem(account, { itemType, itemId, role, inviteeEmail }).finally(grants.refresh);
  return {
    ...grants,
    invite: (email, role) => grant(role, email),
    createLink: () => grant('viewer'),
  };
}
