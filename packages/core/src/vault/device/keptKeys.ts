import { Mutex } from 'async-mutex';

import type { DeviceCopy } from './deviceCopy';
import { changePreferences, Preferences, readPreferences } from './preferences';
import type { KeystoreSlot } from '../../basics/platform';
import type { Account } from '../../session/account';
import { VaultFailure } from '../contract/failure';
import type { ConnectorKey } from '../keys/connectorKey';
import type { VaultKeys } from '../keys/vaultKeys';

interface KeptKey {
  keyNonce: string;
  key: string;
}

/** The two keys that outlive a lock, both in the system's keystore, and the switches that allow them. */
export class KeptKeys {
  preferences = Preferences.parse({});
  /** Whether the keystore failed when last asked unprompted. */
  failed = false;
  #connectorKeyNonce: string | undefined;
  // A switch that is being turned off must not be overtaken by a sync that stores the key again.
  readonly #turn = new Mutex();

  constructor(
    private readonly account: Account,
    private readonly copy: DeviceCopy,
    private readonly onChange: () => void
  ) {}

  get hasConnectorKey(): boolean {
    const { opened, saved } = this.copy;
    return !!opened || (!!saved && this.#connectorKeyNonce === saved.device.key.nonce);
  }

  async load(): Promise<void> {
    this.preferences = await readPreferences(this.account);
    await this.#unprompted(async () => {
      this.#connectorKeyNonce = (await this.#read('connectorKey'))?.keyNonce;
    });
  }

  /** Brings the keystore up to the open vault's key. A failure never keeps the vault shut. */
  follow(): Promise<void> {
    return this.#unprompted(async () => {
      const keys = this.copy.opened?.snapshot.keys;
      if (!keys) return;
      const { biometricKeyNonce } = this.preferences;
      if (biometricKeyNonce && biometricKeyNonce !== keys.info.nonce) {
        await this.#dropVaultKey();
        // Android prompts here. If the user declines, the switch stays off.
        await this.#keepVaultKey(keys).catch(() => undefined);
      }
      await this.#keepConnectorKey();
    });
  }

  async connectorKey(): Promise<ConnectorKey> {
    if (this.copy.opened) return this.copy.opened.snapshot.keys.connectorKey();
    const kept = await this.#read('connectorKey');
    if (!kept || kept.keyNonce !== this.copy.saved?.device.key.nonce)
      throw new VaultFailure('vaultLocked');
    return this.copy.keyring.adoptConnectorKey(kept.key, kept.keyNonce);
  }

  /** Shows the system's prompt. */
  async vaultKey(): Promise<string> {
    const kept = await this.#read('vaultKey').catch(() => {
      throw new VaultFailure('biometricsFailed');
    });
    if (kept && kept.keyNonce === this.copy.saved?.device.key.nonce) return kept.key;
    await this.setBiometrics(false).catch(() => undefined);
    throw new VaultFailure('biometricsChanged');
  }

  setBiometrics(on: boolean): Promise<void> {
    return this.#inTurn(() =>
      on ? this.#keepVaultKey(this.copy.requireOpened().snapshot.keys) : this.#dropVaultKey()
    );
  }

  setFetchAutomatically(on: boolean): Promise<void> {
    return this.#inTurn(async () => {
      // The switch never shows "off" over a key that is still there.
      if (!on) await this.#dropConnectorKey();
      await this.#prefer({ fetchAutomatically: on });
      await this.#keepConnectorKey();
    });
  }

  forget(): Promise<void> {
    return this.#unprompted(async () => {
      await Promise.all([this.#dropVaultKey(), this.#dropConnectorKey()]);
    });
  }

  async #keepConnectorKey(): Promise<void> {
    const keys = this.copy.opened?.snapshot.keys;
    if (
      !keys ||
      !this.preferences.fetchAutomatically ||
      this.#connectorKeyNonce === keys.info.nonce
    )
      return;
    await this.#write('connectorKey', {
      keyNonce: keys.info.nonce,
      key: keys.connectorKey().encoded,
    });
    this.#connectorKeyNonce = keys.info.nonce;
  }

  async #dropConnectorKey(): Promise<void> {
    await this.#keystore((keystore) => keystore.remove('connectorKey'));
    this.#connectorKeyNonce = undefined;
  }

  async #keepVaultKey({ info, encoded }: VaultKeys): Promise<void> {
    await this.#write('vaultKey', { keyNonce: info.nonce, key: encoded }).catch(() => {
      throw new VaultFailure('biometricsFailed');
    });
    await this.#prefer({ biometricKeyNonce: info.nonce });
  }

  async #dropVaultKey(): Promise<void> {
    await this.#keystore((keystore) => keystore.remove('vaultKey'));
    await this.#prefer({ biometricKeyNonce: null });
  }

  async #prefer(change: Partial<Preferences>): Promise<void> {
    this.preferences = await changePreferences(this.account, () => change);
  }

  async #read(slot: KeystoreSlot): Promise<KeptKey | null> {
    return this.#keystore(
      async (keystore) => JSON.parse((await keystore.get(slot)) ?? 'null') as KeptKey | null
    );
  }

  #write(slot: KeystoreSlot, kept: KeptKey): Promise<void> {
    return this.#keystore((keystore) => keystore.set(slot, JSON.stringify(kept)));
  }

  async #keystore<Result>(
    work: (keystore: Account['platform']['keystore']) => Promise<Result>
  ): Promise<Result> {
    // The slots belong to whoever signs in next.
    if (this.account.ended.aborted) throw new VaultFailure('vaultLocked');
    return work(this.account.platform.keystore).catch(() => {
      throw new VaultFailure('keystoreFailed');
    });
  }

  #inTurn(work: () => Promise<void>): Promise<void> {
    return this.#turn.runExclusive(work).finally(this.onChange);
  }

  #unprompted(work: () => Promise<void>): Promise<void> {
    return this.#inTurn(async () => {
      this.failed = await work().then(
        () => false,
        () => true
      );
    });
  }
}
