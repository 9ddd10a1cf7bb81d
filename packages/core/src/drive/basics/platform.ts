import type { CallOptions } from '../../api/transport';

/** A file on this device, as a picker or the camera roll gives it. */
export interface LocalFile {
  name: string;
  mime: string;
  uri: string;
  /** Where it is known before copying. */
  sizeBytes?: number;
  /** In a browser, where `uri` does not outlive the page. */
  blob?: Blob;
}

/** A request body, with the axios adapter that can send it where the usual one cannot. */
export type ChunkBody = Pick<CallOptions, 'adapter' | 'data'>;

/**
 * The app's own copies of files on their way up, which neither the user nor the system can change.
 * `keep` and `slice` reject with `sourceMissing` or `deviceFull`.
 */
export interface Outbox {
  /** Replaces any earlier copy, and gives the size. */
  keep(id: string, file: Pick<LocalFile, 'uri' | 'blob'>): Promise<number>;
  slice(id: string, start: number, length: number): Promise<ChunkBody>;
  drop(id: string): Promise<void>;
  clear(): Promise<void>;
}

/** Downloaded files, which the system may remove at any time. */
export interface Downloads {
  /** The address of a whole copy, if there is one. */
  find(id: string): string | undefined;
  save(file: { id: string; name: string; sizeBytes: number }, url: string): Promise<string>;
  drop(id: string): void;
  clear(): void;
}

export type LibraryAccess = 'all' | 'limited' | 'denied' | 'unasked';

export interface Asset extends LocalFile {
  id: string;
  takenAt: number;
  /** Whatever else tells it from another phone's asset, and stays the same after a reinstall. */
  traits: string;
}

export interface CameraRoll {
  access(): Promise<LibraryAccess>;
  askAccess(): Promise<LibraryAccess>;
  /** Photos and videos, newest first. */
  page(after: string | undefined): Promise<{ assets: Asset[]; next: string | undefined }>;
  onChange(listener: () => void): () => void;
}

/** A browser has neither downloads of its own nor a camera roll. */
export interface DrivePlatform {
  outbox: Outbox;
  downloads?: Downloads;
  cameraRoll?: CameraRoll;
}
