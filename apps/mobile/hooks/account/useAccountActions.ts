import { accountApi, authApi } from '@docvault/protocol';
import * as Linking from 'expo-linking';

import { useAccount } from './useAccount';
import { useAction, type Action } from '../common/useAction';

import { t } from '~/services/i18n';
import { session } from '~/services/session';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

type AccountActions = Record<'exportData' | 'signOut' | 'signOutOthers', Action<[]>>;

export function useAccountActions(): AccountActions {
  const account = useAccount();

  const exportData = useAction(async () => {
    const agreed = await confirm({
      title: t('settings.export.title'),
      message: t('settings.export.message'),
      confirmLabel: t('settings.export.confirm'),
    });
    if (!agreed) return;
    // The system's browser streams it to disk, however large it is.
    await Linking.openURL((await account.api.call(accountApi.exportTicket, {})).url);
  });

  const signOut = useAction(async () => {
    const count = account.unsent();
    const agreed = await confirm({
      title: t('settings.signOut.question'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      confirmLabel: t(count > 0 ? 'settings.signOut.anyway' : 'settings.signOut.title'),
      destructive: count > 0,
    });
    if (agreed) await session.signOut();
  });

  const signOutOthers = useAction(async () => {
    const agreed = await confirm({
      title: t('settings.others.question'),
      message: t('settings.others.message'),
      confirmLabel: t('settings.others.confirm'),
    });
    if (!agreed) return;
    await account.api.call(authApi.logout, { body: { others: true } });
    toast.success(t('settings.others.done'));
  });

  return { exportData, signOut, signOutOthers };
}
