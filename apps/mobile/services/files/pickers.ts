import type { LocalFile } from '@docvault/core/drive';
import { Failure } from '@docvault/protocol';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickedMedia } from './localFiles';
import { pickMedia } from './pickMedia';

// Each gives an empty list when the user backs out.

export async function pickFiles({ multiple = true } = {}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    multiple,
    base64: false,
    // The outbox makes its own copy, and Android lets it read the original.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  return (assets ?? []).map(({ name, mimeType, uri, size, lastModified, file }) => ({
    name,
    mime: mimeType ?? '',
    uri,
    sizeBytes: size,
    modifiedAt: lastModified,
    blob: file,
  }));
}

const datedName = (uri: string): string =>
  format(Date.now(), 'yyyy-MM-dd HH.mm.ss') + (/\.\w+$/.exec(uri)?.[0] ?? '.jpg');

/** EXIF writes it as "2019:07:14 18:30:00", in the camera's own time zone. */
function takenAt(exif: PickedMedia['exif']): number | undefined {
  const written = String(exif?.DateTimeOriginal);
  return parseISO(written.replace(/^(\d+):(\d+):/, '$1-$2-')).getTime() || undefined;
}

const fromMedia = ({ fileName, mimeType, uri, fileSize, exif, file }: PickedMedia): LocalFile => ({
  name: fileName ?? datedName(uri),
  mime: mimeType ?? '',
  uri,
  sizeBytes: fileSize,
  modifiedAt: file?.lastModified ?? takenAt(exif),
  blob: file,
});

/** The system's picker needs no permission. */
export const pickPhotos = async (): Promise<LocalFile[]> => (await pickMedia()).map(fromMedia);

/** Rejects with `cameraDenied`. */
export async function takePhoto(): Promise<LocalFile[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Failure('cameraDenied');
  const photos = (await ImagePicker.launchCameraAsync({ quality: 0.85 })).assets ?? [];
  // The camera names its files at random.
  return photos.map(fromMedia).map((photo) => ({ ...photo, name: datedName(photo.name) }));
}
