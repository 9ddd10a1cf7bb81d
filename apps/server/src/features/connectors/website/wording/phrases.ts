import { anyOf, fold } from '../../../../reading/basics/text';

/** Words and figures alone, in lower case and with no accents: what the tables are written for. */
export const plain = (text: string): string =>
  fold(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

/** The same for markup and addresses, where words run together and tokens spell words by chance. */
export const plainMarkup = (text: string): string =>
  plain(
    text
      .replace(/(?<![a-z\d])(?=[a-z]*\d+[a-z])[a-z\d]{12,}/gi, ' ')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
  );

const split = (list: string): string[] => list.trim().split(/,\s+/);

/** Finds any pattern of a comma-separated list, as whole words. */
export const among = (list: string): RegExp => anyOf(...split(list));

/** Matches a text that is one of the list's patterns, and nothing more. */
export const exactly = (list: string): RegExp => new RegExp(`^(?:${split(list).join('|')})$`);

export function without(text: string, ...patterns: RegExp[]): string {
  const rest = patterns.reduce((left, each) => left.replace(new RegExp(each, 'g'), ' '), text);
  return rest.replace(/\s+/g, ' ').trim();
}
