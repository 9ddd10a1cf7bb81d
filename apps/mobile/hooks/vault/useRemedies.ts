import type { VaultProblem } from '@docvault/core/vault';

import { useVault } from './useVault';

import { t } from '~/services/i18n';
import { confirm } from '~/stores/overlays';

export interface Remedy {
  name: 'restore' | 'startAgain' | 'switchAndCopy' | 'switchOnly' | 'checkAgain';
  /** It reads this device's copy, which must then be unlocked. */
  readsCopy?: boolean;
  run(): Promise<void>;
}

/** What the user can do about a problem, the safest first. */
export function useRemedies(problem: Exclude<VaultProblem, 'keyChanged'>): [Remedy, Remedy?] {
  const vault = useVault();
  const erasing = (name: Remedy['name'], erase: () => Promise<void>): Remedy => ({
    name,
    async run() {
      const sure = await confirm({
        title: t('vault.erase.title'),
        message: t('vault.erase.message'),
        confirmLabel: t('vault.erase.confirm'),
        destructive: true,
      });
      if (sure) await erase();
    },
  });
  const restore: Remedy = { name: 'restore', readsCopy: true, run: vault.restore };
  const checkAgain: Remedy = { name: 'checkAgain', run: vault.sync };

  switch (problem) {
    case 'rolledBack':
    case 'tampered':
      return [restore];
    case 'noVault':
      return [restore, erasing('startAgain', vault.startAgain)];
    case 'foreignKey':
      return [
        {
          name: 'switchAndCopy',
          readsCopy: true,
          run: () => vault.switchVault({ copyItems: true }),
        },
        erasing('switchOnly', () => vault.switchVault({ copyItems: false })),
      ];
    case 'unsafeKey':
      return [checkAgain];
  }
}
