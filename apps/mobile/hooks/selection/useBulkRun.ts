import { runInBulk, type Chosen, type Outcome } from '@docvault/core/selections';
import type { BulkAction } from '@docvault/protocol';

import { useAccount } from '../account/useAccount';

import { driveOf } from '~/services/drive';
import { describeCode, t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';
import { showingWork } from '~/stores/selection';

const NAMES_PER_REASON = 5;

function describeLeft(left: Outcome['left']): string {
  return [...new Set(left.map(({ reason }) => reason))]
    .map((code) => {
      const names = left.flatMap(({ name, reason }) => (reason === code ? `• ${name}` : []));
      const count = names.length - NAMES_PER_REASON;
      const rest = count > 0 ? [t('selection.left.more', { count })] : [];
      return [describeCode(code), ...names.slice(0, NAMES_PER_REASON), ...rest].join('\n');
    })
    .join('\n\n');
}

export type BulkRun = (
  action: BulkAction,
  items: Chosen[],
  onLeft?: (ids: string[]) => void
) => Promise<void>;

/** Runs an action, then says what was done, names what was left, and offers to undo a deletion. */
export function useBulkRun(): BulkRun {
  const account = useAccount();

  const run: BulkRun = async (action, items, onLeft) => {
    const { done, left } = await showingWork((onProgress) =>
      runInBulk(account, driveOf(account), action, items, onProgress)
    );
    onLeft?.(left.map(({ id }) => id));
    const kind = action.kind === 'filePaper' && action.type ? 'setType' : action.kind;
    const text = t(`selection.done.${kind}`, { count: done.length });
    if (done.length > 0 && kind === 'trash')
      toast.undoable(text, () => run({ kind: 'restore' }, done));
    else if (done.length > 0) toast.success(text);
    if (left.length === 0) return;
    const again = await confirm({
      title: t('selection.left.title', { count: left.length }),
      message: describeLeft(left),
      confirmLabel: t('common.retry'),
    });
    if (again) await run(action, left, onLeft);
  };
  return run;
}
