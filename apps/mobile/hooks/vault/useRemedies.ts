import type { VaultProblem } from '@docvault/core/vault';
import { router } from 'expo-router';

import { useVault } from './useVault';

import { t } from '~/services/i18n';
import { confirm } from '~/stores/overlays';

export interface Remedy {
  name: 'restore' | 'carryOver' | 'startAgain' | 'switchAndCopy' | 'switchOnly' | 'checkAgain';
  /** It reads this device's copy, which must then be unlocked. */
  readsCopy?: boolean;
  /** A question that comes first. */
  ask?(): Promise<boolean>;
  run(): unknown;
}

const question = (topic: 'erase' | 'copyAcross') => (): Promise<boolean> =>
  confirm({
    title: t(`vault.${topic}.title`),
    message: t(`vault.${topic}.message`),
    confirmLabel: t(`vault.${topic}.confirm`),
    destructive: true,
  });

export const confirmErasing = question('erase');

/** What the user can do about a problem, the safest first. */
export function useRemedies(problem: Exclude<VaultProblem, 'keyChanged'>): [Remedy, ...Remedy[]] {
  const vault = useVault();
  const restore: Remedy = { name: 'restore', readsCopy: true, run: vault.restore };

  switch (problem) {
    case 'rolledBack':
    case 'tampered':
      return [restore];
    case 'noVault':
      return [
        restore,
        { name: 'carryOver', readsCopy: true, run: () => router.push('/pass/carry-over') },
        { name: 'startAgain', ask: confirmErasing, run: vault.startAgain },
      ];
    case 'foreignKey':
      return [
        {
          name: 'switchAndCopy',
          readsCopy: true,
          ask: question('copyAcross'),
          run: () => vault.switchVault({ copyItems: true }),
        },
        {
          name: 'switchOnly',
          ask: confirmErasing,
          run: () => vault.switchVault({ copyItems: false }),
        },
      ];
    case 'unsafeKey':
      return [{ name: 'checkAgain', run: vault.sync }];
  }
}
