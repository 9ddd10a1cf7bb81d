import { requireImportableSize } from '@docvault/core/importing';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedExport {
  name: string;
  bytes: Uint8Array;
}

/** Reads a file that the user picks, and leaves no copy of it. Undefined if they pick none. */
export async function pickExport(): Promise<PickedExport | undefined> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  try {
    requireImportableSize(asset.size ?? file.size);
    return { name: asset.name, bytes: await file.bytes() };
  } finally {
    // Android hands over the original, and iOS always a copy.
    if (Platform.OS === 'ios') file.delete();
  }
}
