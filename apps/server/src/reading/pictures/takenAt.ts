import exifr from 'exifr';
import sharp from 'sharp';

const EXIF_MARKER = 'Exif\0\0';
const TAGS = ['DateTimeOriginal', 'OffsetTimeOriginal', 'CreateDate'];

/** When a photo was taken, in epoch milliseconds. A camera's time with no offset counts as UTC. */
export async function takenAt({ bytes }: { bytes: Uint8Array }): Promise<number | null> {
  try {
    // exifr cannot find the metadata of every format, and sharp cannot parse it.
    const { exif } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!exif) return null;
    const tiff = exif.indexOf(EXIF_MARKER) === 0 ? exif.subarray(EXIF_MARKER.length) : exif;
    const tags: Partial<Record<string, string>> | undefined = await exifr.parse(tiff, {
      pick: TAGS,
      reviveValues: false,
    });
    const written = tags?.DateTimeOriginal ?? tags?.CreateDate ?? '';
    const offset = /^[+-]\d\d:\d\d$/.exec(tags?.OffsetTimeOriginal ?? '')?.[0] ?? 'Z';
    const time = Date.parse(written.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T') + offset);
    return Number.isNaN(time) ? null : time;
  } catch {
    // Damaged metadata does not make a damaged picture.
    return null;
  }
}
