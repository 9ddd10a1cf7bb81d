import { nameOf, type Sequel } from '@docvault/core/connectors';
import type { ConnectorAccount } from '@docvault/protocol';
import { router } from 'expo-router';

import { useConnectors } from './useConnectors';

import { useAction, type Action } from '~/hooks/common/useAction';
import { useVault } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm, prompt, showMenu } from '~/stores/overlays';
import { goBack } from '~/utils/navigation';

interface ConnectorActions {
  fetchNow: Action<[sequel?: Sequel]>;
  edit(): void;
  askName(): void;
  askToDisconnect(): void;
  askToDelete(): Promise<void>;
}

export function useConnectorActions(account: ConnectorAccount): ConnectorActions {
  const { id, category } = account;
  const name = nameOf(account);
  const connectors = useConnectors();
  const vault = useVault();
  const fetched = category === 'bank' ? 'bank' : 'documents';

  const fetchNow = useAction(async (sequel?: Sequel) => {
    await vault.ready;
    if (!vault.state.getState().canFetch)
      // A typed code stays on its own screen, and never enters a route.
      return router.push(sequel ? '/connectors/unlock' : `/connectors/unlock?run=${id}`);
    await connectors.run(id, sequel);
    if (sequel?.takeOver) router.push(`/connectors/${id}/take-over`);
  });

  const disconnect = useAction(async (deleteDocuments: boolean) => {
    await connectors.disconnect(id, { deleteDocuments });
    toast.success(t('connectors.disconnect.done', { name }));
    goBack();
  });

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: t('connectors.disconnect.confirmTitle', { name }),
      message: t(`connectors.disconnect.${fetched}.warning`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) await disconnect.run(true);
  }

  return {
    fetchNow,
    askToDelete,
    edit: () => router.push(`/connectors/${id}/edit`),
    askName: () =>
      prompt({
        title: t('connectors.rename.action'),
        label: t('connectors.rename.label'),
        initialValue: name,
        confirmLabel: t('common.save'),
        onSubmit: (label) => connectors.rename(id, label),
      }),
    askToDisconnect: () =>
      showMenu({
        title: t('connectors.disconnect.title', { name }),
        actions: [
          {
            label: t(`connectors.disconnect.${fetched}.keep`),
            icon: 'archive',
            onPress: () => disconnect.run(false),
          },
          {
            label: t(`connectors.disconnect.${fetched}.delete`),
            icon: 'trash',
            destructive: true,
            onPress: askToDelete,
          },
        ],
      }),
  };
}
