import {
  parseSaved,
  sealedVaultOf,
  toSaved,
  type DeviceRecord,
  type Doubts,
  type Saved,
} from './saved';
import type { Account } from '../../session/account';
import { ShardedStore } from '../../storage/shardedStore';
import { VaultFailure } from '../contract/failure';
import type { VaultPlatform } from '../contract/platform';
import { Keyring } from '../keys/keyring';
import type { VaultKeys } from '../keys/vaultKeys';
import { newWriter, type Writer } from '../rules/clocks';
import { notLanded, type Edit } from '../rules/edits';
import { openSnapshot, withRow, type Snapshot } from '../rules/snapshot';

const FORMER_INDEXES = 200;

/** The device's copy while it is unlocked. */
export interface Opened {
  /** The last state that was accepted or acknowledged. */
  snapshot: Snapshot;
  edits: Edit[];
  writer: Writer;
  doubts: Doubts;
}

function open(keys: VaultKeys, { vault, device }: Saved, known?: Opened): Opened | undefined {
  const snapshot = openSnapshot(keys, vault, known?.snapshot.replica);
  if (!snapshot) return undefined;
  const edits = device.queue.flatMap(({ sealed, ...header }): Edit[] => {
    if (!sealed) return [header];
    const login = keys.openItem(header.id, sealed);
    // An edit that storage has spoilt must not be taken for a removal.
    return login ? [{ ...header, login, row: { sealed, keys } }] : [];
  });
  return { snapshot, edits, writer: device.writer, doubts: device.doubts };
}

/** The vault as this device holds it: sealed in storage, and opened in memory while unlocked. */
export class DeviceCopy {
  saved: Saved | undefined;
  opened: Opened | undefined;
  keyring: Keyring;
  /** A key that the server has, or may have, and that this copy is not under yet. */
  offered: VaultKeys | undefined;
  readonly #store: ShardedStore;

  constructor(
    private readonly account: Account,
    private readonly platform: VaultPlatform,
    private readonly onChange: () => void
  ) {
    this.#store = new ShardedStore(account, 'vault', {
      onDamage() {
        throw new VaultFailure('vaultTampered', 'Part of the stored vault is gone');
      },
    });
    this.keyring = new Keyring(platform, account.userId);
  }

  requireOpened(): Opened {
    if (!this.opened) throw new VaultFailure('vaultLocked');
    return this.opened;
  }

  offer(keys: VaultKeys): void {
    if (keys.wiped) throw new VaultFailure('vaultLocked');
    this.offered = keys;
  }

  /** Runs `work` on the latest stored state, while no other tab can write. It must not use the network. */
  transact<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    return this.account.platform.exclusive('vault:storage', async () => {
      await this.#reload();
      return work();
    });
  }

  /** Within `transact`. Says whether these are the keys of the stored copy. */
  unlock(keys: VaultKeys): boolean {
    const opened = this.saved && open(keys, this.saved);
    if (!opened) return false;
    this.opened ??= opened;
    this.onChange();
    return true;
  }

  /** Within `transact`. Storage changes first, so nothing is shown or sent that a crash could undo. */
  async commit({ snapshot, edits: all, writer, doubts }: Opened): Promise<void> {
    const { keys, replica } = snapshot;
    if (keys.wiped) throw new VaultFailure('vaultLocked');
    const edits = notLanded(all, writer.id, replica.clocks).map((edit) =>
      withRow(keys, edit.id, edit)
    );
    const device: DeviceRecord = {
      writer,
      queue: edits.map(({ login: _login, row, ...header }) => ({ ...header, sealed: row?.sealed })),
      key: keys.info,
      formerKeyNonces: this.#formerKeyNonces(writer.id, keys),
      formerIndexNonces: this.#formerIndexNonces(snapshot),
      doubts,
    };
    const unchanged = snapshot === this.opened?.snapshot ? this.saved?.vault : undefined;
    await this.#save(device, unchanged ?? sealedVaultOf(snapshot));
    // A lock may have come during the write.
    if (!keys.wiped) this.opened = { snapshot, edits, writer, doubts };
    if (this.offered === keys) this.offered = undefined;
    this.onChange();
  }

  /** Within `transact`, locked or not. */
  async amend(change: Partial<Doubts>): Promise<void> {
    if (!this.saved) return;
    const { device, vault } = this.saved;
    const doubts = { ...device.doubts, ...change };
    await this.#save({ ...device, doubts }, vault);
    this.opened &&= { ...this.opened, doubts };
    this.onChange();
  }

  /** A first copy of a vault, under a new device id. */
  fresh(snapshot: Snapshot): Opened {
    const writer = newWriter(this.account.platform.randomId());
    return { snapshot, edits: [], writer, doubts: { lacking: [] } };
  }

  lock(): void {
    this.keyring.close();
    this.keyring = new Keyring(this.platform, this.account.userId);
    this.opened = undefined;
    this.offered = undefined;
    this.onChange();
  }

  async erase(): Promise<void> {
    await this.account.platform.exclusive('vault:storage', async () => {
      await this.#store.clear();
      this.saved = undefined;
      this.lock();
    });
  }

  #formerKeyNonces(deviceId: string, { info }: VaultKeys): string[] {
    if (this.saved?.device.writer.id !== deviceId) return [];
    const { key, formerKeyNonces } = this.saved.device;
    return key.nonce === info.nonce ? formerKeyNonces : [...formerKeyNonces, key.nonce];
  }

  #formerIndexNonces({ index }: Snapshot): string[] {
    if (!this.saved) return [];
    const { device, vault } = this.saved;
    return vault.index.nonce === index.nonce
      ? device.formerIndexNonces
      : [...device.formerIndexNonces, vault.index.nonce].slice(-FORMER_INDEXES);
  }

  async #save(device: DeviceRecord, vault: Saved['vault']): Promise<void> {
    const saved = toSaved(device, vault, this.saved);
    await this.#store.write(saved.sections);
    this.saved = saved;
  }

  async #reload(): Promise<void> {
    const sections = await this.#store.read();
    if (this.saved ? sections === this.saved.sections : !sections.device) return;
    this.saved = parseSaved(sections);
    if (this.opened) {
      this.opened = this.saved && open(this.opened.snapshot.keys, this.saved, this.opened);
      // Another tab has changed the key or erased the copy.
      if (!this.opened) this.lock();
    }
    this.onChange();
  }
}
