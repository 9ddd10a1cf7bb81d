import { Constructed, fromBER, OctetString, type AsnType } from 'asn1js';
import { unzipSync } from 'fflate';

import { LARGEST_MAIL } from './parts';

export interface Entry {
  name: string;
  bytes: Uint8Array;
}

/** `admit` sees each entry's stated size, and no more than that is ever unpacked. */
export function entriesOfZip(
  zip: Uint8Array,
  admit: (name: string, size: number) => boolean
): Entry[] {
  const entries = unzipSync(zip, { filter: ({ name, originalSize }) => admit(name, originalSize) });
  return Object.entries(entries).map(([path, bytes]) => ({
    name: path.replace(/^.*[/\\]/, ''),
    bytes,
  }));
}

// From MS-OXTNEF. The one package that reads it replaces String.prototype.replaceAll.
const TNEF = { headerBytes: 6, newAttachment: 0x9002, title: 0x8010, data: 0x800f };

/** The attachments in Outlook's winmail.dat. */
export function entriesOfTnef(tnef: Uint8Array): Entry[] {
  const view = new DataView(tnef.buffer, tnef.byteOffset, tnef.length);
  const entries: Entry[] = [];
  // An attribute is a level (1 byte), an id (2), a type (2), a length (4), a value and a checksum (2).
  for (let at = TNEF.headerBytes; at + 9 <= tnef.length;) {
    const id = view.getUint16(at + 1, true);
    const value = tnef.subarray(at + 9, at + 9 + view.getUint32(at + 5, true));
    at += 9 + value.length + 2;
    const entry = entries.at(-1);
    if (id === TNEF.newAttachment) entries.push({ name: '', bytes: new Uint8Array() });
    if (entry && id === TNEF.title)
      entry.name = Buffer.from(value).toString('latin1').replaceAll('\0', '');
    if (entry && id === TNEF.data) entry.bytes = value;
  }
  return entries;
}

/** RFC 5652: ContentInfo's content, SignedData, its encapContentInfo, the eContent, its octets. */
const WAY_TO_CONTENT = [1, 0, 2, 1, 0];

/** What an opaque S/MIME signature wraps. The signature is not checked, and encrypted mail gives nothing. */
export function signedContent(signed: Uint8Array): Uint8Array | undefined {
  // Streaming signers cut the content into pieces of about a kilobyte.
  const limits = { maxContentLength: LARGEST_MAIL, maxNodes: LARGEST_MAIL / 512 };
  let node: AsnType | undefined = fromBER(signed, { ...limits, parseEmbedded: false }).result;
  for (const index of WAY_TO_CONTENT)
    node = node instanceof Constructed ? node.valueBlock.value[index] : undefined;
  return node instanceof OctetString ? new Uint8Array(node.getValue()) : undefined;
}
