import type { Delivery } from './deliveries';

export async function dropParcels(): Promise<void> {}

export const download: Delivery['run'] = async ({ name, url }) =>
  Object.assign(document.createElement('a'), { href: url, download: name }).click();

export const deliveries: Delivery[] = [{ kind: 'download', run: download }];
