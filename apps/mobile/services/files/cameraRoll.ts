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
    // Android knows when a camera's picture was taken, but not a screenshot or a download.
    modifiedAt: asset.creationTime > 0 ? asset.creationTime : asset.modificationTime,
    traits: `${asset.width}x${asset.height}/${modified}`,
  };
}

export const cameraRoll: CameraRoll = {
  access: async () => accessOf(await MediaLibrary.getPermissionsAsync(false, KINDS)),
  askAccess: async () => accessOf(await MediaLibrary.requestPermissionsAsync(false, KINDS)),
  async page(after) {
    const { assets, hasNextPage, endCursor, totalCount } = await MediaLibrary.getAssetsAsync({
      after,
      // Every Expo module's calls wait while a page is read, and the first is often all that is needed.
      first: after ? 250 : 25,
      mediaType: KINDS,
      // Android's `default` is the row number. iOS gives the order of Photos if it is asked for none.
      sortBy: Platform.OS === 'android' ? ['default'] : [],
    });
    return {
      assets: assets.map(assetOf),
      next: hasNextPage ? endCursor : undefined,
      total: totalCount,
    };
  },
  onChange(listener) {
    const subscription = MediaLibrary.addListener(() => listener());
    return () => subscription.remove();
  },
};
