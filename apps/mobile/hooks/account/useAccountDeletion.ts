import { useAccount } from './useAccount';
import { useFreshProof, type FreshProof } from './useFreshProof';

import { t } from '~/services/i18n';
import { session } from '~/services/session';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

export function useAccountDeletion(): FreshProof {
  const { email } = useAccount();
  return useFreshProof(async (proof) => {
    const agreed = await confirm({
      title: t('settings.deletion.question'),
      message: t('settings.deletion.final'),
      confirmLabel: t('settings.deletion.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    await session.deleteAccount({ ...proof, email });
    toast.success(t('settings.deletion.done'));
  });
}
