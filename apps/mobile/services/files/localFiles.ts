import { requireNativeModule } from 'expo';
import type { ImagePickerAsset } from 'expo-image-picker';

export type PickedMedia = Pick<
  ImagePickerAsset,
  'uri' | 'fileName' | 'mimeType' | 'fileSize' | 'exif' | 'file'
>;

/** The app's own native module, in `modules/local-files`. */
interface LocalFiles {
  sha256(uri: string): Promise<string>;
  /** On Android, where the address of a document need not hold its name. */
  displayName?(uri: string): Promise<string | null>;
  /** On iOS. Android backs up nothing of this app. */
  excludeFromBackup?(folderUri: string): void;
  /** On iOS. It copies what is picked into the folder. */
  pickOriginals?(folderUri: string): Promise<PickedMedia[]>;
}

export const localFiles = (): LocalFiles => requireNativeModule<LocalFiles>('LocalFiles');
