import { MiB } from '@docvault/protocol';
import PostalMime from 'postal-mime';

import { entriesOfTnef, entriesOfZip, signedContent, type Entry } from './containers';
import { letterOf, printLetter } from './letter';
import { isMail, worthOpening } from './parts';
import { receiptIn } from './receipt';
import { formatOf, PDF, type Format } from '../basics/format';
import { LARGEST_READ } from '../basics/limits';
import type { Hints, Reading } from '../basics/reading';

const MOST_LEVELS = 8;
const MOST_ENTRIES = 500;
const MOST_BYTES = 200 * MiB;

export interface Enclosure extends Entry {
  format: Format;
  /** Of the innermost mail that holds it. */
  hints: Hints;
}

export interface Unpacked {
  enclosures: Enclosure[];
  /** Bodies that are receipts, as PDFs. */
  receipts: (Enclosure & { reading: Reading })[];
  /** Something was left out for passing a limit. */
  truncated: boolean;
}

const startsWith = (bytes: Uint8Array, hex: string): boolean =>
  Buffer.from(bytes.subarray(0, hex.length / 2)).toString('hex') === hex;
/** The object identifier of PKCS #7 signed data. */
const SIGNED_DATA = Buffer.from('06092a864886f70d010702', 'hex');

class Unpacking implements Unpacked {
  enclosures: Unpacked['enclosures'] = [];
  receipts: Unpacked['receipts'] = [];
  truncated = false;
  #entries = 0;
  #bytes = 0;

  async openMail(source: Uint8Array, outer: Hints, level: number): Promise<void> {
    const mail = await PostalMime.parse(source, { forceRfc822Attachments: true });
    const letter = letterOf(mail, outer);
    const { hints } = letter;
    const parts = mail.attachments.map(
      ({ filename, mimeType, content, contentId, disposition }) => {
        const bytes = new Uint8Array(content as ArrayBuffer);
        const embedded = Boolean(contentId) && disposition !== 'attachment';
        return { name: filename ?? '', type: mimeType, size: bytes.length, embedded, bytes };
      }
    );
    for (const part of worthOpening(parts, hints.subject))
      if (this.#admit(part.size)) await this.#open(part, hints, level + 1);
    const reading = receiptIn(letter);
    if (reading)
      this.receipts.push({
        name: hints.subject ?? '',
        bytes: printLetter(letter),
        format: PDF,
        hints,
        reading,
      });
  }

  #admit(size: number): boolean {
    const fits =
      size <= LARGEST_READ && this.#bytes + size <= MOST_BYTES && this.#entries < MOST_ENTRIES;
    if (fits) {
      this.#bytes += size;
      this.#entries++;
    } else this.truncated = true;
    return fits;
  }

  async #open(entry: Entry, hints: Hints, level: number): Promise<void> {
    const { name, bytes } = entry;
    if (level > MOST_LEVELS) {
      this.truncated = true;
      return;
    }
    try {
      if (isMail(entry)) return await this.openMail(bytes, hints, level);
      const contents = await this.#contentsOf(entry);
      for (const inner of contents ?? []) await this.#open(inner, hints, level + 1);
      const format = !contents && (await formatOf(bytes));
      if (format) this.enclosures.push({ name, bytes, format, hints });
    } catch {
      // A damaged or locked archive costs only itself.
    }
  }

  /** Undefined for what is no container. */
  async #contentsOf({ name, bytes }: Entry): Promise<Entry[] | undefined> {
    const admit = (name: string, size: number): boolean =>
      worthOpening([{ name, size }]).length > 0 && size > 0 && this.#admit(size);
    if (startsWith(bytes, '504b0304')) return entriesOfZip(bytes, admit);
    if (startsWith(bytes, '789f3e22'))
      return entriesOfTnef(bytes).filter((entry) => admit(entry.name, entry.bytes.length));
    const signed = Buffer.from(bytes.subarray(0, 32)).includes(SIGNED_DATA) && signedContent(bytes);
    if (!signed) return undefined;
    // A signature wraps a single file, or a mail's body with its attachments.
    return [
      {
        name: (await formatOf(signed)) ? name.replace(/\.p7m$/i, '') : 'signed.eml',
        bytes: signed,
      },
    ];
  }
}

/** All that may be a paper in a mail, however it is wrapped. */
export async function unpackMail({ bytes }: { bytes: Uint8Array }): Promise<Unpacked> {
  const unpacking = new Unpacking();
  await unpacking.openMail(bytes, {}, 0);
  return unpacking;
}
