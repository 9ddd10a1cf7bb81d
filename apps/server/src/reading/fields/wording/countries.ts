import { anyOf } from '../../basics/text';

export interface Country {
  currency: string;
  /** Left out where both orders are in use. */
  dateOrder?: 'day' | 'month';
  /** What its papers have, and others seldom do. */
  clues: RegExp[];
}

export const STATES =
  'a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|p[ar]|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]|' +
  'alabama|alaska|arizona|arkansas|california|colorado|connecticut|delaware|florida|georgia|hawaii|idaho|illinois|indiana|' +
  'iowa|kansas|kentucky|louisiana|maine|maryland|massachusetts|michigan|minnesota|mississippi|missouri|montana|nebraska|' +
  'nevada|new (?:hampshire|jersey|mexico|york)|(?:north|south) (?:carolina|dakota)|ohio|oklahoma|oregon|pennsylvania|' +
  'rhode island|tennessee|texas|utah|vermont|virginia|washington|wisconsin|wyoming';

/** Where clues tie, the first wins. */
export const COUNTRIES: Country[] = [
  {
    currency: 'USD',
    dateOrder: 'month',
    clues: [
      new RegExp(
        `[a-z][.,]* (?:${STATES})[.,]* (?:\\| )?\\d{5}(?:-\\d{4})?(?=$| \\||,| us| united)`,
        'm'
      ),
      new RegExp(`[a-z], (?:${STATES}),? \\d{5}(?!\\d)`),
      /(?:\(\d{3}\) ?|(?<![\d.-])(?:1-)?\d{3}[-.])\d{3}[-.]\d{4}(?![\d-])/,
      anyOf('united states|usa|sales tax|make checks?|medicare|fica|401 ?k|therms'),
    ],
  },
  {
    currency: 'EUR',
    dateOrder: 'day',
    clues: [
      /€|(?<![a-z])eur(?:os?)?(?![a-z])/,
      anyOf('facture|rechnung|factuur|fattura|montant|merci|votre|bulletin|devis|france'),
      anyOf('tva|ttc|mwst|ust|btw|iva'),
      anyOf(
        'siret|siren|rcs|cedex|urssaf|gmbh',
        '(?:fr|de|nl|be|es|it|ie|at|lu|pt) ?\\d{2}[\\d ]{7,}'
      ),
    ],
  },
  {
    currency: 'GBP',
    dateOrder: 'day',
    clues: [
      /£ ?\d|(?<![a-z])gbp(?![a-z])/,
      /\b[a-z]{1,2}\d[a-z\d]? \d[abd-hjlnp-uw-z]{2}\b/,
      anyOf('vat'),
      anyOf('united kingdom|england|sort code|national insurance'),
    ],
  },
  {
    currency: 'CAD',
    clues: [
      /\b[a-z]\d[a-z] ?\d[a-z]\d\b/,
      /\b(?:on|bc|qc|ab|mb|sk|ns|nb|ontario|quebec|alberta|columbia)\W{1,4}[a-z]\d[a-z]/,
      anyOf('hst|tvq|qst|tps|gst'),
      anyOf('canada|toronto|montreal|ottawa|calgary|vancouver[ ,|]+bc'),
    ],
  },
  {
    currency: 'AUD',
    dateOrder: 'day',
    clues: [
      anyOf('abn'),
      anyOf('gst'),
      anyOf('aud|australia|bpay'),
      /\.au\b/,
      /\b(?:nsw|vic|qld|tas) \d{4}\b/,
    ],
  },
  {
    currency: 'NZD',
    dateOrder: 'day',
    clues: [anyOf('nzd|new zealand'), anyOf('gst'), anyOf('auckland|wellington'), /\.nz\b/],
  },
  { currency: 'SGD', dateOrder: 'day', clues: [anyOf('sgd|uen'), /singapore \d{6}/, /\.sg\b/] },
  {
    currency: 'INR',
    dateOrder: 'day',
    clues: [/₹|\b(?:rs|inr)\.? ?\d/, anyOf('gstin|[cs]gst|pvt'), anyOf('india')],
  },
  {
    currency: 'CHF',
    dateOrder: 'day',
    clues: [anyOf('chf'), /\bche-\d{3}/, anyOf('suisse|schweiz|switzerland')],
  },
];
