import type { LocalFile } from '@docvault/core/drive';
import { Failure } from '@docvault/protocol';
import { format } from 'date-fns';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

// Each gives an empty list when the user backs out.

export async function pickFiles({ multiple = true } = {}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    multiple,
    base64: false,
    // The outbox makes its own copy, and Android lets it read the original.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  return (assets ?? []).map(({ name, mimeType, uri, size, file }) => ({
    name,
    mime: mimeType ?? '',
    uri,
    sizeBytes: size,
    blob: file,
  }));
}

const datedName = (uri: string): string =>
  format(Date.now(), 'yyyy-MM-dd HH.mm.ss') + (/\.\w+$/.exec(uri)?.[0] ?? '.jpg');

function fromImagePicker({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ fileName, mimeType, uri, file }) => ({
    name: fileName ?? datedName(uri),
    mime: mimeType ?? '',
    uri,
    blob: file,
  }));
}

/** The system's picker needs no permission. */
export async function pickPhotos(): Promise<LocalFile[]> {
  return fromImagePicker(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
    })
  );
}

/** Rejects with `cameraDenied`. */
export async function takePhoto(): Promise<LocalFile[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Failure('cameraDenied');
  const photos = fromImagePicker(await ImagePicker.launchCameraAsync({ quality: 0.85 }));
  // The camera names its files at random.
  return photos.map((photo) => ({ ...photo, name: datedName(photo.name) }));
}
