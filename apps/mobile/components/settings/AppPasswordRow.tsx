import { appPasswordsApi, type AppPassword } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { RoundButton, Row } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';
import { formatAgo } from '~/utils/format';

interface Props {
  appPassword: AppPassword;
  onRevoked(): Promise<void>;
}

export function AppPasswordRow({ appPassword, onRevoked }: Props): ReactElement {
  const { id, label, lastUsedAt } = appPassword;
  const { api } = useAccount();
  const revoke = useAction(async () => {
    const agreed = await confirm({
      title: t('settings.computers.revoke.question', { label }),
      message: t('settings.computers.revoke.message'),
      confirmLabel: t('settings.computers.revoke.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    await api.call(appPasswordsApi.revoke, { params: { id } });
    await onRevoked();
    toast.success(t('settings.computers.revoke.done'));
  });
  return (
    <Row
      icon="device-desktop"
      title={label}
      subtitle={
        lastUsedAt
          ? t('settings.computers.used', { when: formatAgo(lastUsedAt) })
          : t('settings.computers.unused')
      }
      action={
        <RoundButton
          icon="trash"
          label={t('settings.computers.revoke.action', { label })}
          onPress={revoke.run}
        />
      }
    />
  );
}
