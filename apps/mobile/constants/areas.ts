import type { IconName } from '~/components/common';

export const areaIcons = {
  home: 'home',
  drive: 'file-directory',
  papers: 'id-badge',
  banks: 'credit-card',
  notes: 'note',
  pass: 'key',
} satisfies Record<string, IconName>;
