import type { HandOver } from './handOver';

/** The server decides whether the browser shows the file or saves it. */
export const handOvers: HandOver[] = [
  { kind: 'openInTab', run: async (_file, url) => window.open(url, '_blank', 'noopener') },
];
