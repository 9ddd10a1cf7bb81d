/** Decodes XML by its first bytes or its declaration, as appendix F of the XML standard says. */
export function xmlText(bytes: Uint8Array): string {
  const start = Buffer.from(bytes.subarray(0, 100)).toString('latin1');
  if (/^(?:\xff\xfe|<\0)/.test(start)) return new TextDecoder('utf-16le').decode(bytes);
  if (/^(?:\xfe\xff|\0<)/.test(start)) return new TextDecoder('utf-16be').decode(bytes);
  const declared = /^\s*<\?xml[^>]+encoding\s*=\s*["']([\w-]+)/.exec(start)?.[1];
  try {
    return new TextDecoder(declared).decode(bytes);
  } catch {
    // Some programs misspell the name of UTF-8.
    return new TextDecoder().decode(bytes);
  }
}
