import { AMOUNTS_TO, BILL_RULES, type Rules } from './sums';
import { anyOf, ending, whole } from '../../basics/text';

/** What reaches the bank, after the tax withheld. */
export const PAYSLIP_RULES: Rules = [
  ['aside', anyOf('ytd|to date|cumul[a-z]*|imposable|fiscal|social|taxable|annuel|dont')],
  ['paid', anyOf('net (?:a payer )?avant')],
  [
    'gross',
    anyOf(
      'net (?:paye|verse|a payer|a verser|apres (?:impot|prelevement|pas))',
      'net (?:pay(?:ment|able)?|salary|wages|earnings|check|amount)|take home'
    ),
  ],
  [
    'total',
    whole(
      '(?:salaire |total |montant )?net|(?:check|deposit) amount|amount paid|total direct deposits?'
    ),
  ],
];

// Policies and tax forms are full of totals that nobody pays.
const NAMED_TOTALS = BILL_RULES.filter(([role]) => role !== 'total' && role !== 'someTotal');

export const INSURANCE_RULES: Rules = [
  ['aside', anyOf('vehicle \\w?$|discounts?|limits?|deductible|franchise|subtotal')],
  [
    'gross',
    whole(
      '(?:your )?total(?: (?:policy|annual|net|full|term|six|twelve|month|monthly|estimated|[a-z]+ policy))* premium(?: due| and fees| for (?:this|the|your) (?:policy|premium)(?: period| term)?)?',
      '(?:policy )?premium (?:and|with|including) fees',
      '(?:montant |total )?(?:de )?(?:la |votre |vos )?(?:cotisation|prime)s?(?: annuelle| totale)*(?: ttc| annuelle| totale)',
      `.*(?:cotisation|prime)(?! mensuelle)(?: [a-z]+){0,6} ${AMOUNTS_TO}`
    ),
  ],
  ['total', ending('(?:policy|annual|month|term|total|final) premium(?: total)?')],
  ['due', whole('(?:to )?pay in full(?: amount)?')],
  ...NAMED_TOTALS,
];

export const TAX_RULES: Rules = [
  ['aside', anyOf('half|install?ment|income|wages|revenus? (?:fiscal|brut|imposable)|value')],
  [
    'gross',
    ending(
      'montant de (?:votre|vos|l) (?:impots?|taxes?(?: foncieres?| d habitation)?)',
      'montant (?:total )?(?:du|des|de votre|de vos) (?:don|versement)s?',
      'total (?:property |annual |current )?tax(?:es)?(?: due| bill(?:ed)?| amount| and (?:fees|assessments))|full year(?: due)?'
    ),
  ],
  ...NAMED_TOTALS,
];

const GROSS = anyOf('gross (?:amount|total|bill|due)');

/** Rules that come before the usual ones on a bill that has all of the clues. */
export const BILL_VARIANTS: { clues: RegExp[]; rules: Rules }[] = [
  // With a penalty and no VAT, "gross" is what late payers owe.
  {
    clues: [
      GROSS,
      anyOf('net (?:amount|total|bill|due)'),
      anyOf('penalty|late (?:fee|charge|payment)|after (?:the )?due date'),
      /^(?!.*\b(?:vat|gst)\b)/s,
    ],
    rules: [
      ['aside', GROSS],
      ['due', whole('net (?:amount|total|bill)')],
    ],
  },
  // A patient is billed only what the insurer leaves.
  {
    clues: [anyOf('patient'), anyOf('insurance (?:payments?|paid|adjustments?|covered)')],
    rules: [
      ['aside', anyOf('charges|billed|insurance (?:payments?|paid|covered)|adjustments?')],
      ['due', ending('(?:patient|your) (?:responsibility|balance|portion|share)')],
    ],
  },
];

export const WITHHELD = anyOf('a la source');
/** The headings of two columns, of which only the first is this bill's. */
export const RUNNING_TOTALS =
  /(?:current|this (?:period|invoice))(?: amount)? \| (?:cumulative|ytd|(?:year.)?to.date)/;
export const INVOICE_NUMBER =
  /^(?:(?:invoice|facture) ?(?:n[o°]|number|#)|(?:n°|numero) de (?:la )?facture)[ .:#]*([a-z-]*\d[\w/-]*)/;
