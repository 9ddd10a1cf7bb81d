import type { CallOptions } from '../../api/transport';

/** A file on this device, as a picker or the camera roll gives it. */
export interface LocalFile {
  name: string;
  mime: string;
  uri: string;
  /** Where it is known before copying. */
  sizeBytes?: number;
  /** Its own date, in epoch milliseconds. */
  modifiedAt?: number;
  /** The folders to put it in, outermost first. Those that do not exist are made. */
  path?: string[];
  /** An empty folder, which has only a name and a path. */
  isFolder?: boolean;
  /** In a browser, where `uri` does not outlive the page. */
  blob?: Blob;
}

export type Original = Pick<LocalFile, 'uri' | 'blob'>;

/** A request body, with the axios adapter that can send it where the usual one cannot. */
export type ChunkBody = Pick<CallOptions, 'adapter' | 'data'> & {
  /** Called once it has been sent, or has failed. */
  release?(): Promise<void>;
};

/**
 * The app's own copies of files on their way up, which neither the user nor the system can change.
 * `keep` and `slice` reject with `sourceMissing` or `deviceFull`.
 */
export interface Outbox {
  /** Makes the copy unless a whole one is there already, and gives its size. */
  keep(id: string, original: Original): Promise<number>;
  slice(id: string, start: number, length: number): Promise<ChunkBody>;
  /** In hexadecimal: of the copy `id` if there is one, and otherwise of the original. */
  sha256(file: Original & { id?: string }): Promise<string>;
  drop(id: string): Promise<void>;
  clear(): Promise<void>;
}

/** The copies that a phone's pickers make. `Outbox.keep` takes over those that are uploaded. */
export interface PickerCopies {
  /** Leaves alone whatever is not such a copy. */
  drop(picked: Original[]): Promise<void>;
  dropAllBut(needed: Original[]): Promise<void>;
}

/** Downloaded contents, which the system may remove at any time. */
export interface Downloads {
  /** The address of a whole copy, if there is one. Other apps see it as `name`. */
  find(key: string, name: string): string | undefined;
  save(key: string, file: { name: string; sizeBytes: number }, url: string): Promise<string>;
  drop(key: string): void;
  clear(): void;
}

/**
 * Contents that the user keeps, each with the pictures of its pages. Nothing else removes them, and
 * no backup takes them. Saving rejects with `offline` or `deviceFull`.
 */
export interface KeptCopies {
  keys(): Promise<string[]>;
  find(key: string, name: string): Promise<Original | undefined>;
  save(key: string, file: { name: string; sizeBytes: number }, url: string): Promise<void>;
  findPicture(key: string, name: string): Promise<string | undefined>;
  /** For a content that has been saved. */
  savePicture(key: string, name: string, bytes: Uint8Array): Promise<void>;
  drop(key: string): Promise<void>;
  clear(): Promise<void>;
}

export type LibraryAccess = 'all' | 'limited' | 'denied' | 'unasked';

export interface Asset extends LocalFile {
  id: string;
  takenAt: number;
  /** Whatever else tells it from another phone's asset, and stays the same after a reinstall. */
  traits: string;
}

export interface AssetPage {
  assets: Asset[];
  next: string | undefined;
  /** How many the whole camera roll holds. */
  total: number;
}

export interface CameraRoll {
  access(): Promise<LibraryAccess>;
  askAccess(): Promise<LibraryAccess>;
  /** Photos and videos, the last added first. */
  page(after: string | undefined): Promise<AssetPage>;
  onChange(listener: () => void): () => void;
}

/** A browser has only the first two. */
export interface DrivePlatform {
  outbox: Outbox;
  keptCopies: KeptCopies;
  pickerCopies?: PickerCopies;
  downloads?: Downloads;
  cameraRoll?: CameraRoll;
}
