import type { MessageStructureObject } from 'imapflow';

export interface Attachment {
  /** The IMAP part number. */
  part: string;
  name: string;
  /** A mail attached as a plain file, whose own structure the server does not give. */
  isMail: boolean;
}

const UNTYPED = /^(application|binary)\/(octet-stream|(force-|x-)?download)$/;

/** Senders label PDFs badly, so this errs towards yes: the bytes decide in the end. */
export function mayBePdf(type: string, name: string): boolean {
  if (type.includes('pdf') || /\.pdf\W*$/i.test(name)) return true;
  return UNTYPED.test(type) && !/\.[a-z]\w{1,4}$/i.test(name);
}

/** The parts of a mail that are worth downloading, inline and forwarded ones included. */
export function attachmentsOf(node: MessageStructureObject, part = node.part ?? '1'): Attachment[] {
  const name = node.dispositionParameters?.filename ?? node.parameters?.name ?? '';
  const forwarded = node.type === 'message/rfc822';
  if (node.childNodes && !(forwarded && node.encoding === 'base64'))
    // The body of a forwarded mail of one part is numbered below that mail.
    return node.childNodes.flatMap((child) =>
      attachmentsOf(child, forwarded ? `${part}.1` : child.part)
    );
  const isMail = forwarded || /\.eml$/i.test(name);
  return isMail || mayBePdf(node.type, name) ? [{ part, name, isMail }] : [];
}
