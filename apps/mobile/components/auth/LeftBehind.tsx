import type { Identity } from '@docvault/core';
import { useEffect, useState, type ReactNode } from 'react';

import { Banner } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { driveOf } from '~/services/drive';
import { t } from '~/services/i18n';
import { session } from '~/services/session';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

/** Offers to erase each account that a server signed out or deleted. */
export function LeftBehind(): ReactNode {
  const [accounts, setAccounts] = useState<Identity[]>([]);
  useEffect(() => {
    session.leftBehind().then(setAccounts, toast.failure);
  }, []);

  const erase = useAction(async (identity: Identity) => {
    const agreed = await confirm({
      title: t('auth.leftBehind.question'),
      message: t('auth.leftBehind.warning'),
      confirmLabel: t('auth.leftBehind.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    await session.erase(identity, driveOf);
    setAccounts(await session.leftBehind());
    toast.success(t('auth.leftBehind.done'));
  });

  return accounts.map((identity) => (
    <Banner
      key={identity.serverUrl + identity.userId}
      tone="neutral"
      icon="database"
      message={t('auth.leftBehind.message', { email: identity.email })}
      action={{
        label: t('auth.leftBehind.erase'),
        variant: 'danger',
        onPress: () => erase.run(identity),
      }}
    />
  ));
}
