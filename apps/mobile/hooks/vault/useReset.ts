import { router } from 'expo-router';

import { useVault } from './useVault';

import { useFreshProof, type FreshProof } from '~/hooks/account/useFreshProof';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';

export function useReset(): FreshProof {
  const vault = useVault();
  return useFreshProof(async (proof) => {
    await vault.reset(proof);
    if (vault.state.getState().hasCopy) return router.replace('/pass/carry-over');
    toast.success(t('vault.reset.done'));
    router.dismissTo('/pass');
  });
}
