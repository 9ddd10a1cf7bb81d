import { VaultFailure } from '../contract/failure';
import type { Parts } from '../device/parts';
import { checkDevice } from '../keys/deviceCheck';
import { isSameKey } from '../keys/keyring';
import { emptyReplica } from '../rules/replica';
import { sealSnapshot, type Snapshot } from '../rules/snapshot';
import { alone, fetchKey } from '../sync/remote';
import { sendKey } from '../sync/writes';

export async function emptyVault({ copy, platform }: Parts, password: string): Promise<Snapshot> {
  const keys = await copy.keyring.generate(password);
  await checkDevice(platform);
  return sealSnapshot(keys, emptyReplica());
}

/** Within `alone`. */
export async function createOnServer(parts: Parts, snapshot: Snapshot): Promise<void> {
  await sendKey(parts, snapshot).catch(async (error: unknown) => {
    // Another device was first, or only the reply was lost: the server's key tells which.
    const key = await fetchKey(parts);
    if (!key) throw error;
    if (isSameKey(snapshot.keys.info, key)) return;
    snapshot.keys.wipe();
    parts.report({ serverHasVault: true });
    throw new VaultFailure('vaultExists');
  });
}

export async function setUp(parts: Parts, password: string): Promise<void> {
  const { copy } = parts;
  const snapshot = await emptyVault(parts, password);
  await alone(parts, async () => {
    if (await copy.transact(() => copy.saved)) throw new VaultFailure('vaultExists');
    await createOnServer(parts, snapshot);
    await copy.transact(() => copy.commit(copy.fresh(snapshot)));
    parts.report({ serverHasVault: true, problem: undefined });
  });
}
