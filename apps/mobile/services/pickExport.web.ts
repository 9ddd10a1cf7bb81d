import { requireImportableSize } from '@docvault/core/importing';
import { getDocumentAsync } from 'expo-document-picker';

import type { PickedExport } from './pickExport';

export async function pickExport(): Promise<PickedExport | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return undefined;
  URL.revokeObjectURL(asset.uri);
  requireImportableSize(asset.file.size);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}
