import type { DriveEntry, DriveTree } from '@docvault/core/drive';

import { formatDate, formatSize } from './format';

import type { IconName } from '~/components/common';
import type { Tone } from '~/constants/theme';
import { t } from '~/services/i18n';

interface FileLook {
  icon: IconName;
  tone: Tone;
}

const LOOKS: [RegExp, FileLook][] = [
  [/^image\//, { icon: 'image', tone: 'success' }],
  [/^video\//, { icon: 'video', tone: 'warning' }],
  [/^audio\//, { icon: 'unmute', tone: 'warning' }],
  [/\/pdf$/, { icon: 'file', tone: 'error' }],
  [/zip|tar|compressed|rar/, { icon: 'file-zip', tone: 'neutral' }],
  [/csv|sheet|excel/, { icon: 'table', tone: 'success' }],
];

export function lookOf({ type, mime }: Pick<DriveEntry, 'type' | 'mime'>): FileLook {
  if (type === 'folder') return { icon: 'file-directory-fill', tone: 'accent' };
  return LOOKS.find(([pattern]) => pattern.test(mime))?.[1] ?? { icon: 'file', tone: 'neutral' };
}

/** "3 MB · 6 Jan", with the year if it is not this one. */
export function sizeAndDate({ type, sizeBytes, modifiedAt }: DriveEntry): string {
  const date = new Date(modifiedAt);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  const day = formatDate(date.toISOString(), isThisYear ? 'd MMM' : 'PP');
  return `${type === 'file' ? formatSize(sizeBytes) : t('drive.folder')} · ${day}`;
}

/** "Drive › Taxes › 2026". A folder that is not in the user's tree is someone else's. */
export function folderName(tree: DriveTree, id: string | null): string {
  if (id && !tree.get(id)) return t('drive.shared');
  return [t('common.areas.drive'), ...tree.path(id).map(({ name }) => name)].join(' › ');
}

/** For a text that says where an item is, and as what. */
export const placeOf = (
  tree: DriveTree,
  { name, parentId }: DriveEntry
): Record<string, string> => ({
  name,
  folder: folderName(tree, parentId),
});
