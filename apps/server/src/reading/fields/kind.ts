import { anyOf, fold } from '../basics/text';
import type { Cell, Line } from '../layout/lines';

const CREDIT_NOTE =
  "(?:facture d')?avoir|note de credit|credit (?:note|memo)|gutschrift|creditnota|creditfactuur";
export const INVOICE_WORDS = anyOf(
  CREDIT_NOTE,
  "facture|recu|quittance|note d'honoraires|ticket de caisse|justificatif d'achat",
  'invoice|receipt|bill(?! to)|folio|[a-z]*rechnung|rechnungskorrektur|factuur|factura|fattura'
);
export const BOILERPLATE = anyOf(
  "conditions (?:generales|de vente|d'utilisation|tarifaires)|mentions legales|politique de confidentialite",
  "(?:formulaire|droit) de retractation|guide (?:d'utilisation|tarifaire|des tarifs)|mode d'emploi|plaquette",
  'terms (?:and|&) conditions|terms of (?:use|service|sale)|general (?:terms|conditions)|privacy (?:policy|notice)',
  'brochure|catalogue|catalog|newsletter|flyer|user (?:guide|manual)|price list',
  'allgemeine geschaftsbedingungen|widerrufsbelehrung|algemene voorwaarden'
);
const OTHER_PAPERS = anyOf(
  'devis|pro ?forma|bon de (?:commande|livraison)|bulletin de (?:paie|salaire)|releve de compte|echeancier',
  "attestation|avis d'impo(?:t|sition)|contrat de|accuse de reception",
  'quote|quotation|estimate|purchase order|delivery note|packing slip|payslip|bank statement|angebot'
);
// German calls a self-billed invoice a Gutschrift too.
const SELF_BILLED = anyOf('selbst[a-z]*');
const LONGEST_TITLE = 70;
const TOP_LINES = 4;

/** The short pieces of the first page that could be its title, the most prominent first. */
function titlesOf(lines: Line[]): { cell: Cell; standsOut: boolean }[] {
  const page = lines.filter(({ page }) => page === lines[0]?.page);
  const sizes = page.flatMap(({ cells }) => cells.map(({ size }) => size)).sort((a, b) => a - b);
  const usual = sizes[Math.floor(sizes.length / 2)] ?? 0;
  return page
    .flatMap(({ cells }, index) =>
      cells.map((cell) => ({ cell, standsOut: index < TOP_LINES || cell.size > usual * 1.15 }))
    )
    .filter(({ cell, standsOut }) => cell.folded.length <= LONGEST_TITLE * (standsOut ? 2 : 1))
    .sort((a, b) => Math.round(b.cell.size) - Math.round(a.cell.size));
}

export function isCreditNote(lines: Line[]): boolean {
  const opens = new RegExp(
    `^(?:votre |your )?(?:${CREDIT_NOTE})(?:$| ?[:#(-]| (?:n[o°r]?|number|du|sur)\\b| [a-z-]*\\d)`
  );
  const title = titlesOf(lines).find(({ cell }) => INVOICE_WORDS.test(cell.folded));
  return (
    title !== undefined && opens.test(title.cell.folded) && !SELF_BILLED.test(title.cell.folded)
  );
}

/** A document is what its most prominent title says. Terms often mention invoices, and the reverse. */
export function kindOf(
  lines: Line[],
  hasTotal: boolean,
  hasAmounts: boolean
): 'invoice' | 'other' | 'boilerplate' {
  for (const { cell, standsOut } of titlesOf(lines)) {
    const isInvoice = INVOICE_WORDS.test(cell.folded);
    if (standsOut && OTHER_PAPERS.test(cell.folded) && (!isInvoice || /forma/.test(cell.folded)))
      return 'other';
    if (standsOut && !hasTotal && !isInvoice && BOILERPLATE.test(cell.folded)) return 'boilerplate';
    if (isInvoice && hasAmounts) return 'invoice';
  }
  return hasTotal && lines.some(({ folded }) => INVOICE_WORDS.test(folded)) ? 'invoice' : 'other';
}

const SHORT_NAMES = anyOf('cg[uvas]', 'cgvu', 'agb', 'tos', '^terms', 't ?(?:&|and) ?cs?');

export function isBoilerplateName(fileName: string): boolean {
  const words = fold(fileName.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/[_.+-]/g, ' '));
  return (BOILERPLATE.test(words) || SHORT_NAMES.test(words)) && !INVOICE_WORDS.test(words);
}
