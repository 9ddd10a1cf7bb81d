import { verifyPassword } from './unlock';
import { VaultFailure } from '../contract/failure';
import type { Parts } from '../device/parts';
import { acknowledge, prepareAttempt, pull } from '../sync/exchange';
import { alone, untilNotStale } from '../sync/remote';
import { sendKey } from '../sync/writes';

/** The vault key changes too, or the old password and an old wrapped key would open later items. */
export async function changePassword(
  parts: Parts,
  current: string,
  password: string
): Promise<void> {
  const { copy, findings } = parts;
  const { keyring } = copy;
  await verifyPassword(parts, current);
  const keys = await keyring.generate(password);

  const attempt = async (): Promise<void> => {
    const remote = await pull(parts);
    if (findings.problem) throw new VaultFailure('vaultNeedsAttention');
    const { base, next } = await prepareAttempt(parts, keys);
    copy.offer(keys);
    await sendKey(parts, next, remote, base);
    await acknowledge(parts, next);
  };

  await alone(parts, () =>
    untilNotStale(attempt).catch(async (error: unknown) => {
      // If only the reply was lost, this finds the offered key on the server and takes it.
      if (copy.offered === keys) await pull(parts).catch(() => undefined);
      if (copy.opened?.snapshot.keys !== keys) throw error;
    })
  );
}
