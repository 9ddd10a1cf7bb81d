import { xmlText } from './xmlText';

export interface Format {
  /** `xml` is an e-invoice with no PDF around it. */
  kind: 'pdf' | 'picture' | 'xml';
  mime: string;
  extension: string;
}

/** How many of its first bytes tell a content's format. */
export const TELLING_BYTES = 4100;

export const PDF: Format = { kind: 'pdf', mime: 'application/pdf', extension: 'pdf' };
const XML: Format = { kind: 'xml', mime: 'application/xml', extension: 'xml' };
const PICTURES = ['jpg', 'png', 'apng', 'webp', 'gif', 'heic', 'avif', 'tif'];
const INVOICE_ROOT =
  /^\s*(?:<[?!][^]*?>\s*)?<(?:[\w.-]+:)?(?:CrossIndustry(?:Invoice|Document)|Invoice|CreditNote)[\s>]/;

/** What bytes really are, whatever their name or declared type. Undefined for what is not read here. */
export async function formatOf(bytes: Uint8Array): Promise<Format | undefined> {
  const start = bytes.subarray(0, TELLING_BYTES);
  const { fileTypeFromBuffer } = await import('file-type');
  // It throws where an archive goes on past these bytes.
  const found = await fileTypeFromBuffer(start).catch(() => ({ ext: 'zip', mime: '' }));
  if (found && PICTURES.includes(found.ext))
    return { kind: 'picture', mime: found.mime, extension: found.ext };
  if (found && found.ext !== 'xml') return found.ext === 'pdf' ? PDF : undefined;
  if (INVOICE_ROOT.test(xmlText(start))) return XML;
  // Mail programs and billing sites leave headers or warnings before a PDF, and viewers allow it.
  return /%PDF-\d\.\d ?[\r\n]/.test(Buffer.from(start).toString('latin1')) ? PDF : undefined;
}
