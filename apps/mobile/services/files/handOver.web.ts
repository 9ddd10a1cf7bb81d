import { download } from './deliveries.web';
import type { HandOver } from './handOver';

/** The server decides whether the browser shows the file or saves it. A kept copy is saved. */
export const handOvers: HandOver[] = [
  {
    kind: 'openInTab',
    run: async ({ name }, url) =>
      url.startsWith('blob:') ? download({ name, url }) : window.open(url, '_blank', 'noopener'),
  },
];
