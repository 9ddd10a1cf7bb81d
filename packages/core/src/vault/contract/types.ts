import type { SealedCredentials, StoredCredentials } from '@docvault/protocol';
import type { StoreApi } from 'zustand/vanilla';

export interface Login {
  name: string;
  url: string;
  username: string;
  password: string;
  notes: string;
  /** In a second version: the id of the first. */
  conflictOf?: string;
}

export type LoginField = Exclude<keyof Login, 'conflictOf'>;

/** A form as the user left it. */
export interface Draft {
  /** Absent for a new login. */
  id?: string;
  typed: Login;
  /** What the form started from. */
  original: Login;
}

/** The server's record of an item is missing or does not open. What does this device have? */
export type Damage =
  /** The same version, which `restore` puts back. */
  | 'copyKept'
  /** An earlier version. Another device may have the latest; saving this one replaces it. */
  | 'copyOutdated'
  /** Nothing, so the login is empty. Another device may restore it; it can also be removed. */
  | 'noCopy';

export interface VaultEntry {
  id: string;
  login: Login;
  /** Holds a change that the server has not confirmed. */
  unsent: boolean;
  /** The second of two versions that were both kept. Its name ends in "(conflict)". */
  conflict: boolean;
  damage?: Damage;
  /** What `searchEntries` looks through. */
  searchText: string;
}

/** Two versions of one login, of which the server had `first` first. */
export interface Conflict {
  first: VaultEntry;
  second: VaultEntry;
}

/** How a change of the master password ended, when its answer never came. */
export type PasswordChange = 'unknown' | 'newHolds' | 'oldHolds';

export type VaultStatus =
  | 'loading'
  /** This device has no copy and could not ask the server: see `syncError`, and `sync` again. */
  | 'unreachable'
  /** There is no vault yet: `setUp`. */
  | 'absent'
  | 'locked'
  | 'unlocked';

/** Why syncing has stopped. This device's copy stays readable and editable, and nothing is sent. */
export type VaultProblem =
  /** The server lacks changes that this device has seen, as after a backup was put back: `restore`. */
  | 'rolledBack'
  /** The server's index or wrapped key is not one that a device wrote: `restore`. */
  | 'tampered'
  /** The server says that there is no vault: `restore`, `carryOver` or `startAgain`. */
  | 'noVault'
  /** The master password was changed, or the vault reset, elsewhere: `enterNewPassword`. */
  | 'keyChanged'
  /** The new password opened a vault that does not descend from this one: `switchVault`. */
  | 'foreignKey'
  /** The server offers another key with parameters that this app refuses. Only its operator can help. */
  | 'unsafeKey';

export interface VaultState {
  status: VaultStatus;
  /** Sorted by name. Empty unless unlocked. */
  entries: VaultEntry[];
  problem: VaultProblem | undefined;
  /** How many edits and removals exist on this device only. Known while locked too. */
  unsent: number;
  /** It stays, across restarts too, until `dismissPasswordChange`. */
  passwordChange: PasswordChange | undefined;
  syncing: boolean;
  /** Why the last sync failed: a `Failure`, most often `offline`. */
  syncError: unknown;
  /** Whether this device holds a copy, so that there is something to lose or restore. */
  hasCopy: boolean;
  biometrics: boolean;
  fetchAutomatically: boolean;
  /** The system's keystore refused, so fetching works only while the vault is unlocked. */
  keystoreFailed: boolean;
  /** Whether credentials can be opened now. If not, the user must unlock to fetch. */
  canFetch: boolean;
}

/** The codes of the vault's own failures. Actions also pass on the API's, and `deviceFull`. */
export type VaultFailureCode =
  | 'biometricsChanged'
  | 'biometricsFailed'
  | 'credentialsDamaged'
  | 'credentialsRevoked'
  | 'deviceCheckFailed'
  | 'itemTooLarge'
  | 'keystoreFailed'
  | 'loginChanged'
  | 'passwordBlank'
  | 'passwordChangeUnknown'
  | 'passwordTooShort'
  | 'unsafeKey'
  | 'vaultExists'
  | 'vaultFull'
  | 'vaultLocked'
  | 'vaultNeedsAttention'
  | 'vaultTampered'
  | 'wrongPassword';

export interface Credentials {
  fields: Record<string, string>;
  /** Sent with each run, so that the worker can seal what it keeps between runs. */
  stateKey: string;
  /** The time of the account's last disconnection before they were typed. */
  since?: number;
}

export interface Vault {
  state: StoreApi<VaultState>;
  /** Resolves once the device's own copy has been read. It never waits for the server. */
  ready: Promise<void>;

  /** Online only. With `vaultExists` another device was first, and the status is now `locked`. */
  setUp(password: string): Promise<void>;
  /** From this device's copy where it has one. After a change elsewhere, either password works. */
  unlock(password: string): Promise<void>;
  /** After `biometricsFailed` or `biometricsChanged`, ask for the master password. */
  unlockWithBiometrics(): Promise<void>;
  lock(): void;
  /** Call when the app leaves the screen. */
  suspend(): void;
  /** Call when it returns, before drawing: it locks at once if the time is up. */
  resume(): void;
  /** Rejects with `wrongPassword`. */
  verifyPassword(password: string): Promise<void>;

  /**
   * Resolves with the item's id once it is stored on this device. `opened` is the entry as it was
   * when the form opened: if the item has changed since, both versions are kept.
   */
  save(login: Login, opened?: VaultEntry): Promise<string>;
  /** Adds those that are not there yet: all of them, or none. */
  addAll(logins: Login[]): Promise<void>;
  /** Keeps one version, under the first one's id. Rejects with `loginChanged` if either has. */
  settle(conflict: Conflict, kept: keyof Conflict): Promise<void>;
  remove(id: string): Promise<void>;
  /** They outlast a lock and a restart. All but `drop` need the vault unlocked. */
  drafts: {
    keep(draft: Draft): Promise<void>;
    drop(id?: string): Promise<void>;
    read(): Promise<Draft[]>;
  };
  /** Runs by itself after edits and changes elsewhere. Never rejects: see `syncError` and `problem`. */
  sync(): Promise<void>;

  /** Merges this device's copy into the server's, and puts back damaged items. Needs it unlocked. */
  restore(): Promise<void>;
  /** Answers `keyChanged`, locked or not. It ends unlocked and in sync, or with `foreignKey`. */
  enterNewPassword(password: string): Promise<void>;
  /** Answers `foreignKey`. Copying needs this device's copy unlocked; without it, that copy is lost. */
  switchVault(options: { copyItems: boolean }): Promise<void>;
  /** Answers `noVault` with a new vault that holds this device's logins. Needs them unlocked. */
  carryOver(password: string): Promise<void>;
  /** Answers `noVault` by erasing this device's copy. */
  startAgain(): Promise<void>;
  /** Online only. After `passwordChangeUnknown`, see `passwordChange`. */
  changePassword(current: string, next: string): Promise<void>;
  dismissPasswordChange(): Promise<void>;
  /**
   * Erases all items and credentials. `code` is a fresh one from `session.sendCode`. Logins that
   * are open on this device stay on it, with the problem `noVault`.
   */
  reset(proof: { code: string; totp?: string }): Promise<void>;

  /** Turning either on needs the vault unlocked to take effect. */
  setBiometrics(on: boolean): Promise<void>;
  setFetchAutomatically(on: boolean): Promise<void>;

  /** Draws a new `stateKey`. Rejects with `vaultLocked` unless `canFetch`. */
  sealCredentials(
    account: { id: string; slug: string },
    fields: Record<string, string>
  ): Promise<SealedCredentials>;
  /** Rejects with `vaultLocked`, `credentialsDamaged` or `credentialsRevoked`. It uses no timer. */
  openCredentials(account: StoredCredentials): Promise<Credentials>;
  /** Records when accounts were disconnected: this device never opens what was typed before. */
  revokeCredentials(timesById: Record<string, number>): Promise<void>;
}
