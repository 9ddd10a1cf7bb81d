import { BOILERPLATE, INVOICE_WORDS } from './kind';
import type { Reading } from './reading';
import { anyOf, fold } from './text';
import type { Context } from '../platform/context';

const SHORT_NAMES = anyOf('cg[uvas]', 'cgvu', 'agb', 'tos', 'terms', 't ?(?:&|and) ?cs?');

function isBoilerplateName(fileName: string): boolean {
  const words = fold(fileName.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/[_.+-]/g, ' '));
  return (BOILERPLATE.test(words) || SHORT_NAMES.test(words)) && !INVOICE_WORDS.test(words);
}

/** Reads a PDF off the main thread. One that cannot be read is `other`, with empty fields. */
export async function readDocument(
  { readers }: Context,
  pdf: Uint8Array,
  fileName = ''
): Promise<Reading> {
  const reading = await readers.read(pdf);
  return reading.kind === 'other' && isBoilerplateName(fileName)
    ? { ...reading, kind: 'boilerplate' }
    : reading;
}
