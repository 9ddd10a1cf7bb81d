import type { Parcel } from '@docvault/core/selections';
import { Failure, MiB } from '@docvault/protocol';
import { Directory, File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import { localName } from './downloads';

export interface Delivery {
  kind: 'toApp' | 'download';
  run(parcel: Parcel): Promise<unknown>;
}

const parcels = (): Directory => new Directory(Paths.cache, 'parcels');

/** The other app may read a parcel long after the sheet has closed, so it stays until the next. */
export async function dropParcels(): Promise<void> {
  if (parcels().exists) parcels().delete();
}

async function toApp({ name, url }: Parcel): Promise<void> {
  await dropParcels();
  parcels().create();
  const copy = new File(parcels(), localName(name));
  try {
    await File.downloadFileAsync(url, copy);
  } catch {
    const reason = Paths.availableDiskSpace < 16 * MiB ? 'deviceFull' : 'offline';
    await dropParcels();
    throw new Failure(reason);
  }
  await shareAsync(copy.uri, { dialogTitle: name });
}

export const deliveries: Delivery[] = [
  { kind: 'toApp', run: toApp },
  // The system's browser streams it to disk, however large it is.
  { kind: 'download', run: ({ url }) => openURL(url) },
];
