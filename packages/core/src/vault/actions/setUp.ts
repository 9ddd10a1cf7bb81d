import { VaultFailure } from '../contract/failure';
import type { Parts } from '../device/parts';
import { checkDevice } from '../keys/deviceCheck';
import { isSameKey } from '../keys/keyring';
import { emptyReplica } from '../rules/replica';
import { sealSnapshot } from '../rules/snapshot';
import { alone, fetchKey } from '../sync/remote';
import { sendKey } from '../sync/writes';

export async function setUp(parts: Parts, password: string): Promise<void> {
  const { copy, platform } = parts;
  const keys = await copy.keyring.generate(password);
  await checkDevice(platform);
  const snapshot = sealSnapshot(keys, emptyReplica());

  await alone(parts, async () => {
    if (await copy.transact(() => copy.saved)) throw new VaultFailure('vaultExists');
    await sendKey(parts, snapshot).catch(async (error: unknown) => {
      // Another device was first, or only the reply was lost: the server's key tells which.
      const key = await fetchKey(parts);
      if (!key) throw error;
      if (isSameKey(keys.info, key)) return;
      keys.wipe();
      parts.report({ serverHasVault: true });
      throw new VaultFailure('vaultExists');
    });
    await copy.transact(() => copy.commit(copy.fresh(snapshot)));
    parts.report({ serverHasVault: true, problem: undefined });
  });
}
