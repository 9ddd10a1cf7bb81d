import { dateOrderOf, datesIn } from './dates';
import { anyOf, ending } from '../basics/text';
import { isItemHeading, neighbour, textOf, type Line } from '../layout/lines';

const DOCUMENT =
  "(?:de |d'|du )?(?:la |l'|votre )?(?:facture|facturation|emission|avoir|recu|document)";
const NUMBERED = '(?: [^ ]+){0,5} (?:du|en date du|dated?|of|vo[mn]|van)';

// What stands just before the date, surest first.
const LABELS = [
  ending(
    `date ${DOCUMENT}(?: de (?:la )?facture)?`,
    '(?:emise?|etablie?|editee?|facturee?|delivree?) le',
    '(?:invoice|issue|issued|bill|billing|receipt|statement|document|credit note) date',
    'date (?:of )?(?:issued?|invoice)|(?:issued|invoiced|billed)(?: on)?|tax point(?: date)?',
    '(?:rechnungs|beleg|ausstellungs|factuur ?)datum|fecha de (?:la )?(?:factura|emision)|data fattura'
  ),
  ending(`(?:avoir|credit note|gutschrift|(?:rechnungs)?korrektur(?:rechnung)?)${NUMBERED}`),
  ending(`(?:facture|recu|invoice|[a-z]*rechnung|factuur)${NUMBERED}`),
  /^(?:date|dated|datum|fecha|data|le|(?:fait )?a [a-z' -]{2,30} le|[a-z' -]{2,30}, (?:le|den))$/,
  /^(?:facture|avoir|recu|(?:tax )?invoice|receipt|credit note)(?: (?:n[o°]|#)? ?[^ ]*\d[^ ]*)?$/,
  ending('date paid|paid(?: on)?|payment date|payee? le|date (?:du|de) paiement'),
];
const ABOUT_AN_INVOICE = 2;
const ANOTHER_DOCUMENT = anyOf(
  'prochaine?|precedente?|derniere?|origine|initiale|acompte|commande|devis|contrat|livraison',
  'next|previous|last|original|order|quote|due|bestellung'
);
const WEEKDAY = anyOf('(?:lun|mar|mercre|jeu|vendre|same)di|dimanche|[a-z]{3,6}day');
const RANGE_GOES_ON = /^ ?(?:au|to|bis|-) /;

function tidy(label: string): string {
  return label
    .replace(WEEKDAY, '')
    .replace(/\(.*?\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[\s:.,-]+|[\s:.,-]+$/g, '');
}

function rankOf(label: string, isCreditNote: boolean): number {
  // A bilingual label has two halves.
  const halves = [label, ...label.split(/(?<=[a-z] ?)\/(?= ?[a-z])/)]
    .map(tidy)
    .filter((half) => !ANOTHER_DOCUMENT.test(half.slice(-45)));
  const rank = LABELS.findIndex((pattern) => halves.some((half) => pattern.test(half)));
  // A credit note names the invoice that it corrects.
  return isCreditNote && rank === ABOUT_AN_INVOICE ? -1 : rank;
}

export function readIssueDate(lines: Line[], isCreditNote: boolean): string | null {
  const order = dateOrderOf(textOf(lines));
  const found = lines.flatMap((line, index) =>
    line.cells.flatMap((cell, column) =>
      datesIn(cell.folded, order).map(({ date, start, end }, nth, all) => {
        const own = cell.folded.slice(all[nth - 1]?.end ?? 0, start);
        const left = line.cells.slice(0, column).findLast(({ folded }) => tidy(folded))?.folded;
        const over = neighbour(lines, index, cell, -1);
        const above = over && !isItemHeading(over.line) ? over.cell.folded : undefined;
        const labels = tidy(own) ? [own, `${left} ${own}`] : [left, above];
        const ranks = labels.map((label) => (label ? rankOf(label, isCreditNote) : -1));
        const isRange = RANGE_GOES_ON.test(cell.folded.slice(end)) && nth < all.length - 1;
        // "Due date" on its left outweighs "Invoice date" two rows of a list above.
        const leftIsLabel =
          left !== undefined && /date|echeance|due|:$/.test(left) && !/\d/.test(left);
        const rank = leftIsLabel && !tidy(own) ? ranks[0] : ranks.find((rank) => rank >= 0);
        const isBare =
          !tidy(own) && !leftIsLabel && !/date|echeance|due/.test(over?.cell.folded ?? '');
        return { date, rank: isRange ? -1 : (rank ?? -1), isBare };
      })
    )
  );
  for (const rank of LABELS.keys()) {
    const dates = found.filter((candidate) => candidate.rank === rank).map(({ date }) => date);
    if (dates.length > 0)
      return rank <= ABOUT_AN_INVOICE || new Set(dates).size === 1 ? (dates[0] ?? null) : null;
  }
  const isOnlyDate = new Set(found.map(({ date }) => date)).size === 1;
  return (isOnlyDate && found.find(({ isBare }) => isBare)?.date) || null;
}
