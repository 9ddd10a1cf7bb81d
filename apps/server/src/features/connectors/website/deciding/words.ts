import type { Control, Field, View } from '../view/view';
import { plain, plainMarkup } from '../wording/phrases';

/** Works each answer out once. Many rules ask the same of one control. */
export function remembering<Part extends object, Answer>(
  work: (part: Part) => Answer
): (part: Part) => Answer {
  const answers = new WeakMap<Part, Answer>();
  return (part) => answers.get(part) ?? answers.set(part, work(part)).get(part)!;
}

/** What a control says to a person. */
export const saying = remembering(({ text, label }: Control): string => {
  const [shown, named] = [plain(text), plain(label)];
  return named.includes(shown) ? named : `${shown} ${shown.includes(named) ? '' : named}`.trim();
});

/** The words of an address, without its host. */
export const addressWords = (address = ''): string =>
  /^(data|blob):/.test(address)
    ? ''
    : plainMarkup(address.replace(/^\w+:\/\/[^/]*/, '').replace(/%\w\w/g, ' '));

export const fieldWords = ({ label, hints }: Field): string =>
  `${plain(label)} ${plainMarkup(hints)}`;

export const linesOf = ({ text }: View): string[] => text.split('\n');

/** The first line that matches, as the page wrote it. */
export const lineWith = (lines: string[], pattern: RegExp): string | undefined =>
  lines.find((line) => pattern.test(plain(line)));

export function newLines(before: View, after: View): string[] {
  const known = new Set(linesOf(before));
  return linesOf(after).filter((line) => !known.has(line));
}

export const isUsable = ({ visible, disabled }: Control | Field): boolean => visible && !disabled;

/** The first of those with the highest score, if that is above zero. */
export function best<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  const top = Math.max(...scores);
  return top > 0 ? items[scores.indexOf(top)] : undefined;
}

/** The sum of the weights whose condition holds. */
export const weigh = (...signs: [holds: unknown, weight: number][]): number =>
  signs.reduce((sum, [holds, weight]) => (holds ? sum + weight : sum), 0);

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}
