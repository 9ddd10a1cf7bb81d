import type { Remote } from './remote';
import type { VaultProblem } from '../contract/types';
import type { Parts } from '../device/parts';
import { isSameSealed, type SealedVault } from '../rules/snapshot';

/** The items of which the server does not have our version. It takes no key to tell. */
export const lackedBy = (remote: Remote | undefined, { rows }: SealedVault): string[] =>
  [...rows].flatMap(([id, sealed]) => (isSameSealed(sealed, remote?.rows.get(id)) ? [] : [id]));

/**
 * Within `transact`. Reports a problem, or that there is none, and stores which items it leaves on
 * this device alone, so that they still count as unsent after a restart, offline or locked.
 */
export async function recordProblem(
  parts: Parts,
  problem: VaultProblem | undefined,
  remote?: Remote
): Promise<void> {
  parts.report({ problem });
  if (!parts.copy.saved) return;
  const { vault, device } = parts.copy.saved;
  // A new password seals every row anew. After any other problem but a rollback, none is of use.
  const found =
    !problem || problem === 'keyChanged'
      ? []
      : lackedBy(problem === 'rolledBack' ? remote : undefined, vault);
  const lacking = problem ? [...new Set([...device.doubts.lacking, ...found])] : [];
  if (lacking.length !== device.doubts.lacking.length) await parts.copy.amend({ lacking });
}
