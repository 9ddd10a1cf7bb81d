import type { ReactElement } from 'react';

import { Banner } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useVault, useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

/** Says which master password holds, after a change whose answer never came. */
export function PasswordChangeBanner(): ReactElement | null {
  const outcome = useVaultState((state) => state.passwordChange);
  const dismiss = useAction(useVault().dismissPasswordChange);
  if (!outcome) return null;
  return (
    <Banner
      tone={outcome === 'newHolds' ? 'success' : 'warning'}
      title={t(`vault.change.${outcome}.title`)}
      message={t(`vault.change.${outcome}.message`)}
      action={
        outcome === 'unknown'
          ? undefined
          : { label: t('vault.change.understood'), onPress: dismiss.run }
      }
    />
  );
}
