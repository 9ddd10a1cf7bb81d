import { getDocumentAsync } from 'expo-document-picker';

import type { PickedMedia } from './localFiles';

// expo-image-picker would decode each one first, and fail the whole pick over one of unknown type.
export async function pickMedia(): Promise<PickedMedia[]> {
  const type = ['image/*', 'video/*'];
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map((asset) => ({ ...asset, fileName: asset.name, fileSize: asset.size }));
}
