import type { AxiosAdapter } from 'axios';

/** Plain storage for text. A single `set` is atomic; nothing larger is. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

/** `vaultKey` is the one that the system guards with biometrics. */
export const keystoreSlots = ['refreshToken', 'connectorKey', 'vaultKey'] as const;
export type KeystoreSlot = (typeof keystoreSlots)[number];

/** The system's store for secrets. A failure rejects: there is no weaker place to fall back to. */
export interface Keystore {
  get(slot: KeystoreSlot): Promise<string | null>;
  set(slot: KeystoreSlot, value: string): Promise<void>;
  remove(slot: KeystoreSlot): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Runs `task` once after `ms`, unless the returned function is called first. */
  after(ms: number, task: () => void): () => void;
}

export interface NetworkState {
  online: boolean;
  /** Wi-Fi or a cable. */
  unmetered: boolean;
}

export interface Network {
  current(): NetworkState;
  subscribe(listener: (state: NetworkState) => void): () => void;
}

/** The other tabs of a browser, which share this one's storage. */
export interface Tabs {
  /** Tells them that someone signed in or out. */
  tell(): void;
  onTold(listener: () => void): void;
}

/** What every part of the core needs from a device. A feature declares its further needs itself. */
export interface Platform {
  storage: KeyValueStore;
  keystore: Keystore;
  clock: Clock;
  network: Network;
  tabs?: Tabs;
  /** A random UUID. */
  randomId(): string;
  /** Runs tasks of one name in turn; in a browser, across tabs. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** The wait before a repeat, or null where timers do not fire, as in Android's background task. */
  retryDelayMs(attempt: number): number | null;
  /** In a browser the refresh token is a cookie that scripts cannot read. */
  refreshTokenInCookie: boolean;
  /** Whether plain http is accepted on a private address, as in a development build. */
  allowsPrivateHttp: boolean;
  httpAdapter?: AxiosAdapter;
}
