import type { Asset, CameraRoll, LibraryAccess } from '@docvault/core/drive';
import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

const KINDS: ('photo' | 'video')[] = ['photo', 'video'];
const SUBTYPES: Record<string, string> = { jpg: 'jpeg', mov: 'quicktime', '3gp': '3gpp' };

// Limited access also reports as granted.
function accessOf(permission: MediaLibrary.PermissionResponse): LibraryAccess {
  if (permission.accessPrivileges === 'limited') return 'limited';
  if (permission.granted) return 'all';
  return permission.status === 'undetermined' ? 'unasked' : 'denied';
}

function assetOf(asset: MediaLibrary.Asset): Asset {
  const extension = asset.filename.slice(asset.filename.lastIndexOf('.') + 1).toLowerCase();
  // Android's ids are small row numbers. iOS has UUIDs, and a "modification" may be a mere favourite.
  const modified = Platform.OS === 'android' ? asset.modificationTime : '';
  return {
    id: asset.id,
    name: asset.filename,
    // Android gives a raw path after `file://`, in which `#` or `%` would be misread.
    uri: encodeURI(asset.uri).replace(/[#?]/g, encodeURIComponent),
    mime: `${asset.mediaType === 'video' ? 'video' : 'image'}/${SUBTYPES[extension] ?? extension}`,
    takenAt: asset.creationTime,
    traits: `${asset.width}x${asset.height}/${modified}`,
  };
}

export const cameraRoll: CameraRoll = {
  access: async () => accessOf(await MediaLibrary.getPermissionsAsync(false, KINDS)),
  askAccess: async () => accessOf(await MediaLibrary.requestPermissionsAsync(false, KINDS)),
  async page(after) {
    const { assets, hasNextPage, endCursor } = await MediaLibrary.getAssetsAsync({
      after,
      first: 1000,
      mediaType: KINDS,
      sortBy: 'creationTime',
    });
    return { assets: assets.map(assetOf), next: hasNextPage ? endCursor : undefined };
  },
  onChange(listener) {
    const subscription = MediaLibrary.addListener(() => listener());
    return () => subscription.remove();
  },
};
