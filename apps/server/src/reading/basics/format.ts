import { xmlText } from './xmlText';

export interface Format {
  /** `xml` is an e-invoice with no PDF around it. */
  kind: 'pdf' | 'picture' | 'xml';
  mime: string;
  extension: string;
}

/** How many of its first bytes tell a content's format. */
export const TELLING_BYTES = 4100;

const PDF: Format = { kind: 'pdf', mime: 'application/pdf', extension: 'pdf' };
const XML: Format = { kind: 'xml', mime: 'application/xml', extension: 'xml' };
const PICTURES = ['jpg', 'png', 'apng', 'webp', 'gif', 'heic', 'avif', 'tif'];
const INVOICE_ROOT =
  /^\s*(?:<[?!][^]*?>\s*)?<(?:[\w.-]+:)?(?:CrossIndustry(?:Invoice|Document)|Invoice|CreditNote)[\s>]/;

/** What bytes really are, whatever their name or declared type. Undefined for what is not read here. */
export async function formatOf(bytes: Uint8Array): Promise<Format | undefined> {
  const start = bytes.subarray(0, TELLING_BYTES);
  const { fileTypeFromBuffer } = await import('file-type');
  // It throws on an archive that is cut short.
  const found = await fileTypeFromBuffer(start).catch(() => undefined);
  if (found && PICTURES.includes(found.ext))
    return { kind: 'picture', mime: found.mime, extension: found.ext };
  if (found && found.ext !== 'xml') return found.ext === 'pdf' ? PDF : undefined;
  const text = xmlText(start);
  if (INVOICE_ROOT.test(text)) return XML;
  // Billing sites leave blank lines, headers or warnings before the PDF. Archives have zero bytes.
  return /^[^\0]*?%PDF-\d\.\d\s/.test(text) ? PDF : undefined;
}
