import { anyOf } from '../basics/text';
import type { Cell } from '../layout/layout';

const ITEM_COLUMNS = anyOf(
  'description|designation|libelle|produits?|products?|articles?|items?|prestations?',
  'qte|qty|quantite|quantity|prix unitaire|unit price|p\\.u|menge|bezeichnung|aantal|omschrijving'
);
// In font sizes.
const SAME_PARAGRAPH = 2;

/** Whether a cell heads the table of items, whose "Date" and "Total" are those of one item. */
export function headsItems({ line }: Cell): boolean {
  return (
    line.length > 1 && line.some(({ folded }) => folded.length < 40 && ITEM_COLUMNS.test(folded))
  );
}

export const areClose = (a: Cell, b: Cell): boolean =>
  Math.abs(a.y - b.y) < SAME_PARAGRAPH * Math.max(a.size, b.size);

/** A label with the line above it, on which it may begin. */
export function withLineAbove(label: Cell): string | undefined {
  const { above } = label;
  return above && areClose(above, label) ? `${above.folded} ${label.folded}` : undefined;
}

/** A label, and each half of it if it is bilingual. */
export const withHalves = (label: string): string[] => [
  ...new Set([label, ...label.split(/(?<=[a-z] ?)\/(?= ?[a-z])/)]),
];
