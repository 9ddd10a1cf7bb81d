import { linkTo, loneFile, parcelOf, type Chosen } from '@docvault/core/selections';
import { router } from 'expo-router';

import { useAccount } from '../account/useAccount';

import { deliveries } from '~/services/files/deliveries';
import { currentLanguage, t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { showMenu } from '~/stores/overlays';
import { showingWork } from '~/stores/selection';

const ICONS = { toApp: 'share', download: 'download' } as const;

/** `withTable` adds to the ZIP a CSV of the papers in it. */
type HandOver = (items: Chosen[], options?: { withTable?: boolean }) => void;

/** Offers to send files and folders to another app, to download them, or to make one link of them. */
export function useHandOver(): HandOver {
  const account = useAccount();
  return (items, { withTable = false } = {}) => {
    const [only] = items.length === 1 ? items : [];
    const title = only?.name ?? t('selection.documents', { count: items.length });
    const isZip = !loneFile(items);
    const table = { withTable, language: currentLanguage() };
    showMenu({
      title,
      actions: [
        ...deliveries.map(({ kind, run }) => ({
          icon: ICONS[kind],
          label: t(`selection.send.${kind}.${isZip ? (withTable ? 'table' : 'zip') : 'file'}`),
          onPress() {
            toast.info(t('selection.send.preparing'));
            return showingWork(async () => run(await parcelOf(account, items, table)));
          },
        })),
        {
          icon: 'link',
          label: t('sharing.link.create'),
          async onPress() {
            const { id } = await showingWork(() => linkTo(account, items, title));
            router.push({ pathname: '/share', params: { type: 'selection', id, name: title } });
          },
        },
      ],
    });
  };
}
