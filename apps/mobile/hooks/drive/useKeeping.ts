import type { Chosen } from '@docvault/core/selections';

import { useDrive } from './useDrive';
import type { SelectionAction } from '../selection/useBulkActions';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';

/** The action that keeps items on this device or, if they all are, stops doing so. */
export function useKeeping(): (items: Chosen[], onDone?: () => void) => SelectionAction {
  const { kept } = useDrive();

  async function keep(items: Chosen[], onDone?: () => void): Promise<void> {
    await kept.keep(items);
    onDone?.();
    toast.success(t('drive.kept.started'));
    await kept.sync();
    const { error } = kept.state.getState();
    if (error) toast.failure(error);
    else toast.success(t('drive.kept.done'));
  }

  async function release(items: Chosen[], onDone?: () => void): Promise<void> {
    await kept.release(items.map(({ id }) => id));
    onDone?.();
    const { files, marks } = kept.state.getState();
    const stays = items.some(({ id }) => files.get(id)?.markIds.some((each) => marks.has(each)));
    toast.success(t(stays ? 'drive.kept.byFolder' : 'drive.kept.released'));
  }

  return (items, onDone) =>
    items.length > 0 && items.every(({ id }) => kept.state.getState().marks.has(id))
      ? { icon: 'pin-slash', label: t('drive.kept.release'), onPress: () => release(items, onDone) }
      : { icon: 'pin', label: t('drive.kept.keep'), onPress: () => keep(items, onDone) };
}
