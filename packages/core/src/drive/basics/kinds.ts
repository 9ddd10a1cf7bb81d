export type FileKind = 'picture' | 'video' | 'pages';

interface Named {
  name: string;
  mime: string;
}

/** A browser on Windows gives a HEIC file no type, so the name counts too. */
export const isHeic = ({ name, mime }: Named): boolean =>
  /^image\/hei[cf]/.test(mime) || /\.hei[cf]$/i.test(name);

/** How a file shows in the app. SVG does not: it can hold scripts, so it is only a download. */
export function kindOf(file: Named): FileKind | undefined {
  const { name, mime } = file;
  if (mime.startsWith('video/')) return 'video';
  if (mime.startsWith('image/')) return mime.includes('svg') ? undefined : 'picture';
  if (/\/(pdf|xml)$/.test(mime) || /\.(pdf|xml)$/i.test(name)) return 'pages';
  return isHeic(file) || /\.(jpe?g|png|webp|gif)$/i.test(name) ? 'picture' : undefined;
}

export function hasPreview(file: Named): boolean {
  const kind = kindOf(file);
  return kind === 'picture' || kind === 'pages';
}
