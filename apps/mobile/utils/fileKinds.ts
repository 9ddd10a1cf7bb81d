import type { DriveEntry } from '@docvault/core/drive';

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

/** SVG is left out: it can hold scripts, so the server gives it only as a download. */
export function inlineKind(mime: string): 'image' | 'video' | undefined {
  if (mime.startsWith('video/')) return 'video';
  return mime.startsWith('image/') && !mime.includes('svg') ? 'image' : undefined;
}

/** "3 MB · 6 Jan", with the year if it is not this one. */
export function sizeAndDate({ type, sizeBytes, addedAt }: DriveEntry): string {
  const date = new Date(addedAt);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  const day = formatDate(date.toISOString(), isThisYear ? 'd MMM' : 'PP');
  return `${type === 'file' ? formatSize(sizeBytes) : t('drive.folder')} · ${day}`;
}
