import { KiB, MiB } from '@docvault/protocol';

import { anyOf, fold } from '../basics/text';

/** Room for the largest document, in base64. */
export const LARGEST_MAIL = 72 * MiB;

/** What a mail, or an archive, says of a part before it is opened. */
export interface Part {
  name: string;
  size: number;
  type?: string;
  /** It shows inside the text, as logos do. */
  embedded?: boolean;
}

const UNTYPED = /^(application|binary)\/(octet-stream|(force-|x-)?download)$/;
const SMALLEST_PHOTO = 5 * KiB;
const SMALLEST_EMBEDDED_PHOTO = 100 * KiB;
/** More photos than this are an album. */
const MOST_PHOTOS = 4;
const PAPER_WORDS = anyOf(
  'invoices?|receipts?|bills?|payslips?|scans?|scanned|documents?|factures?|recus?|tickets?|quittances?|justificatifs?'
);

export const isMail = ({ type, name }: Pick<Part, 'type' | 'name'>): boolean =>
  type === 'message/rfc822' || /\.eml$/i.test(name);

/** Senders label their files badly, so this errs towards yes: the bytes decide in the end. */
function mayHoldDocument(part: Part): boolean {
  const { type = 'application/octet-stream', name } = part;
  if (isMail(part) || /pdf|\/(x-)?(zip|xml|pkcs7-mime)|ms-tnef/.test(type)) return true;
  if (/\.(pdf|zip|xml|p7m|dat)\W*$/i.test(name)) return true;
  return UNTYPED.test(type) && !/\.[a-z]\w{1,4}$/i.test(name);
}

const isPicture = ({ type = '', name }: Part): boolean =>
  /^image\/(p?jpe?g|png|webp|hei[cf]|tiff)$/.test(type) ||
  /\.(jpe?g|png|webp|hei[cf]|tiff?)$/i.test(name);

/** The parts that are worth opening. A picture costs seconds of OCR, so logos and albums are not. */
export function worthOpening<Each extends Part>(parts: Each[], subject = ''): Each[] {
  const pictures = parts.filter((part) => isPicture(part) && part.size >= SMALLEST_PHOTO);
  const photos = pictures.filter(
    ({ embedded, size }) => !embedded || size >= SMALLEST_EMBEDDED_PHOTO
  );
  const isAlbum = photos.length > MOST_PHOTOS && !PAPER_WORDS.test(fold(subject));
  const wanted = new Set([
    ...(isAlbum ? [] : photos),
    ...pictures.filter(({ name }) => PAPER_WORDS.test(fold(name))),
  ]);
  return parts.filter((part) => wanted.has(part) || mayHoldDocument(part));
}
