import { launchImageLibraryAsync } from 'expo-image-picker';

import { localFiles, type PickedMedia } from './localFiles';
import { pickerFolder } from './pickerCopies';

export async function pickMedia(): Promise<PickedMedia[]> {
  const native = localFiles();
  if (native.pickOriginals) {
    const folder = pickerFolder('ImagePicker');
    if (!folder.exists) folder.create({ intermediates: true });
    return native.pickOriginals(folder.uri);
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    exif: true,
  });
  return assets ?? [];
}
