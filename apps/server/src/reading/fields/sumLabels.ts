import { datesIn, MONTH } from './dates';
import { CURRENCY } from './money';
import { anyOf, ending } from '../basics/text';

/**
 * What a label says of the sum beside it. `gross` is plainly the total with tax; a bare `total` may
 * be before tax, or a section's; `carried` is owed or paid apart from this invoice.
 */
export type Role =
  'gross' | 'total' | 'due' | 'paid' | 'net' | 'tax' | 'carried' | 'delivery' | 'discount';

const TAX = 'tva|vat|tax|taxes|gst|hst|mwst|ust|umsatzsteuer|mehrwertsteuer|steuerbetrag|btw|iva';
const WITH_TAX = `ttc|tvac|toutes taxes comprises|(?:${TAX}) (?:incluses?|comprises?|included|inclusive)|(?:inc|incl|inkl|including|inclusive of|inclusief|with|after|avec) (?:all |sales )?(?:${TAX})|brutto(?: inkl (?:${TAX}))?`;
const WITHOUT_TAX = `ht|htva|hors|(?:ex|excl|exkl|excluding|exclusive of|exclusief|before|without|ohne|avant) (?:${TAX})|pre tax|netto[a-z]*|untaxed|taxable`;
const DISCOUNT = 'remises?|reductions?|rabais|discounts?|coupon|promo(?:tion)?|rabatt';
const THIS_INVOICE = '(?:de |du |d )?(?:la |l |votre |cette |ma )?(?:facture|avoir)';
const TOTAL =
  '(?:montant |prix |somme )?totale?|total (?:amount|price|cost|net)|montant|amount|totaal|summe|gesamt';

const whole = (...phrases: string[]): RegExp => new RegExp(`^(?:${phrases.join('|')})$`);

export const CARRIED = anyOf(
  'precedente?s?|anterieure?s?|ancien solde|derniere facture|report|impayes?|acomptes?|arrhes|deja|avance',
  'previous|prior|last (?:bill|invoice|statement)|forward|past due|overdue|deposit|prepaid|prepayments?',
  'already|advance|payments? received|payments|anzahlung(?:en)?|bereits'
);

// The first rule that fits wins.
const RULES: [Role | undefined, RegExp][] = [
  ['carried', CARRIED],
  [
    undefined,
    anyOf('prochaine?s?|next|estimated?|capital|penalites?|indemnite|after due|late|dont|of which'),
  ],
  ['net', anyOf(WITHOUT_TAX, 'sous total|sub ?total|subtotaal|zwischensumme|net (?:total|amount)')],
  [
    'gross',
    whole(
      `(?:${TOTAL}|net)(?: general| net| ${THIS_INVOICE})? (?:${WITH_TAX})(?: ${THIS_INVOICE})?|ttc`,
      `(?:votre |le )?(?:${TOTAL})(?: general)? ${THIS_INVOICE}(?: (?:est de|s eleve a))?`,
      `(?:votre )?(?:facture|avoir) (?:total|${WITH_TAX}|d un montant de)`,
      `(?:grand total|total general|gross (?:total|amount)|total gross|(?:invoice|bill|credit note) (?:total|amount))(?: (?:${WITH_TAX}))?`,
      'total (?:amount )?(?:for |of )?(?:this |the )?(?:invoice|bill|credit)(?: amount| value)?',
      '(?:total )?(?:new|current) charges|total (?:charges )?(?:for )?this (?:period|month)',
      `(?:rechnungs|gesamt|brutto|end)(?:betrag|summe)(?: (?:${WITH_TAX}))?|factuur ?(?:totaal|bedrag)|total factura|totale fattura`
    ),
  ],
  [
    'due',
    ending(
      `(?:a (?:payer|regler|prelever|rembourser)|(?:montant|total|solde|reste|restant|somme) due?|(?:montant|total|somme) prelevee?|prelevement)(?: (?:${WITH_TAX}))?`,
      `(?:(?:amount|total|balance|payment) (?:now )?(?:due|payable|owing)|to pay|please pay|pay this amount)(?: (?:${WITH_TAX}))?`,
      'zahlbetrag|zu zahlen(?:der betrag)?|te betalen|a pagar'
    ),
  ],
  [
    'paid',
    whole(
      `(?:(?:${TOTAL}) )?(?:paid|charged|payee?|reglee?|debite|encaisse|refunded|rembourse)(?: (?:${WITH_TAX}))?`,
      'you paid|paid amount|vous avez paye|payment|paiement|reglement'
    ),
  ],
  [
    'total',
    whole(
      '(?:montant |prix )?totale?|total (?:amount|price|charges)|order total|(?:montant )?total (?:de (?:la|votre) )?commande|totaal(?:bedrag)?|summe|gesamt'
    ),
  ],
  ['gross', whole(`(?:${TOTAL})(?: ttc)? (?:apres|after) (?:${DISCOUNT})`)],
  ['delivery', anyOf('port|livraison|expedition|shipping|delivery|postage|versand[a-z]*')],
  ['discount', anyOf(DISCOUNT)],
  ['tax', anyOf(TAX)],
];

const CURRENCY_NOTE = new RegExp(`(?:(?<![a-z])(?:en|in) )?${CURRENCY}`, 'g');
const PERIOD = new RegExp(`(?: (?:de|d|for|pour))? ${MONTH}(?: \\d{4})?`, 'g');
const TIMING = /(?: (?:a partir du|au plus tard|avant|vers|le|au|du|on|by|before|is|est de|de))+$/;

/** Leaves only the words that say what a sum is: no currency, date, rate or punctuation. */
function wordingOf(label: string): string {
  return datesIn(label)
    .reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end), label)
    .replace(PERIOD, ' ')
    .replace(/\(\d+ (?:articles?|items?)\)/, ' ')
    .replace(CURRENCY_NOTE, ' ')
    .replace(/t\.t\.c/g, 'ttc')
    .replace(/t\.v\.a/g, 'tva')
    .replace(/\bh\.t\b/g, 'ht')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

export function roleOf(label: string): Role | undefined {
  // A bilingual label has two halves.
  const wordings = [label, ...label.split(/ \/ /)]
    .map(wordingOf)
    .flatMap((wording) => [
      wording,
      wording.replace(TIMING, ''),
      wording.replace(/ (?:le|on|by)$/, ''),
    ]);
  return RULES.find(([, rule]) => wordings.some((wording) => rule.test(wording)))?.[0];
}
