import { Email, Failure } from '@docvault/protocol';

import { useAccount } from './useAccount';
import { useAction, type Action } from '../common/useAction';

import { t } from '~/services/i18n';
import { session } from '~/services/session';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

export function useAccountDeletion(): Action<[email: string, totp: string]> {
  const account = useAccount();
  return useAction(
    async (email: string, totp: string) => {
      if (Email.safeParse(email).data !== account.email) throw new Failure('otherEmail');
      const agreed = await confirm({
        title: t('settings.deletion.question'),
        message: t('settings.deletion.final'),
        confirmLabel: t('settings.deletion.confirm'),
        destructive: true,
      });
      if (!agreed) return;
      await session.deleteAccount({ email, totp: totp.trim() || undefined });
      toast.success(t('settings.deletion.done'));
    },
    { inline: true }
  );
}
