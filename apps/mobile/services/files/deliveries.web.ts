import type { Delivery } from './deliveries';

export async function dropParcels(): Promise<void> {}

export const deliveries: Delivery[] = [
  {
    kind: 'download',
    run: async ({ name, url }) =>
      Object.assign(document.createElement('a'), { href: url, download: name }).click(),
  },
];
