import { anyOf, ending, whole } from '../../basics/text';

/** What a label says of the sum beside it. */
export type Role =
  /** Plainly the document's total, with tax. */
  | 'gross'
  /** This period's charges, which on some bills leave out the taxes. */
  | 'current'
  /** A bare "Total", which may be before tax, or a section's. */
  | 'total'
  /** "Total" with other words, or only "Amount". */
  | 'someTotal'
  | 'due'
  | 'paid'
  | 'net'
  | 'tax'
  | 'discount'
  /** The last bill, what has been paid of it or in advance, and what is left. */
  | 'previous'
  | 'received'
  | 'forward'
  /** Never part of the bill: a penalty to come, a yearly recap, the change. */
  | 'aside';

/** Over a label's words alone. The first rule that fits wins. */
export type Rules = [Role, RegExp][];

const TAX =
  'tva|vat|tax|taxes|gst|hst|pst|tps|tvq|mwst|ust|umsatzsteuer|mehrwertsteuer|steuerbetrag|btw|iva';
const WITH_TAX = `ttc|tvac|toutes taxes(?: comprises)?|(?:${TAX}) (?:incluses?|comprises?|included|inclusive)|(?:inc|incl|inkl|including|inclusive of|inclusief|with|after|avec) (?:all |sales )?(?:${TAX})|brutto(?: inkl (?:${TAX}))?`;
const WITHOUT_TAX = `ht|htva|hors|(?:ex|exc|excl|exkl|excluding|exclusive of|exclusief|before|without|ohne|avant) (?:${TAX})|pre tax|netto[a-z]*|untaxed|taxable`;
const TAXED = `(?: (?:${WITH_TAX}))?`;
const DISCOUNT =
  'remises?|reductions?|rabais|geste commercial|discounts?|coupon|promo(?:tion)?|rabatt';
const THIS_INVOICE =
  '(?:de |du |d )?(?:la |l |votre |cette |ma )?(?:facture|avoir|quittance|devis|note)';
const TOTAL =
  '(?:montant |prix |somme )?tot(?:ale?)?|total (?:amount|price|cost|net)|montant|amount|totaal|summe|gesamt';
const THIS_CALL = '(?:de l |de la |du )?(?:echeance|appel(?: de [a-z]+)?|terme|periode|mois|avis)';
export const AMOUNTS_TO = '(?:est de|s eleve a)(?: ttc)?';
const IN_WORDS =
  '(?: (?:et|un|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|[a-z]+ze|vingts?|[a-z]+[ae]nte|cents?|mille|centimes))*';
const OWED_TO_YOU =
  'vous (?:est|sera) (?:remboursee?|restituee?)|a vous rembourser|(?:montant|total|somme)(?: ttc)? en votre faveur|refund due';
const CARDS =
  'visa|master ?card|amex|american express|discover|(?:credit|debit)(?: card)? (?:tend|sale|purchase)|(?:credit|debit) card|debit|card|carte(?: bancaire| bleue| de credit)?|cb|paypal';

export const BILL_RULES: Rules = [
  [
    'aside',
    anyOf(
      'prochaine?s?|next|capital|penalites?|indemnite|dont|of which|average|moyen(?:ne)?|minimum|limit|plafond',
      '(?:due|pay|paid|paying|received|amount|payable|total|postmarked)(?: [a-z]+){0,2} after(?! (?:tax|discount|vat))|after (?:the )?due|if (?:paid |received )?later?|(?:with|including) (?:late|penalty)|late amount',
      '^after (?:this date )?(?:please )?(?:pay|amount|total)|(?:late payment|delinquent|penalty) (?:amount|total)|apres le|majoree?',
      'savings?|saved|economies?|economise|avantages?|fidelite|points|change|rendu|monnaie|suggested',
      'ytd|(?:year|paid) to date|last year|derniers mois|cumul|enclosed|per (?:day|kwh)'
    ),
  ],
  [
    'forward',
    anyOf(
      'forward(?:ed)?|past due|overdue|arrears|unpaid|(?:remaining|outstanding) (?:balance )?from|^credit balance$|balance remaining|balance (?:at billing|before|from)',
      'solde (?:anterieur|reporte)|^(?:votre )?solde (?:debiteur |crediteur )?au$|report|impayes?|arrieres?'
    ),
  ],
  [
    'received',
    anyOf(
      'payments?(?: s)? (?:received|made|applied)|payments|(?:last|previous|your) payment(?! (?:of|is|will))|payment thank you|thank you for your payment',
      'deposit|prepaid|prepayments?|already|advance|acomptes?|arrhes|deja|avance|(?:mensualites|prelevements|paiements|reglements) [a-z]+|anzahlung(?:en)?|bereits'
    ),
  ],
  [
    'previous',
    anyOf(
      'precedente?s?|anterieure?s?|ancien solde|derniere facture',
      'previous|prev|prior|last (?:bill|invoice|statement|month)|(?:old|opening|beginning) balance'
    ),
  ],
  ['current', whole('sub ?total (?:of )?(?:current|new) charges')],
  [
    'net',
    anyOf(
      WITHOUT_TAX,
      'sous total|sub ?total|subtotaal|zwischensumme|net (?:total|amount|worth)$|^total net$'
    ),
  ],
  [
    'gross',
    whole(
      `(?:${TOTAL}|net)(?: general| net| ${THIS_INVOICE})? (?:${WITH_TAX})(?: ${THIS_INVOICE})?|ttc|brutto`,
      `(?:votre |le )?(?:${TOTAL})(?: general)? ${THIS_INVOICE}(?: ${AMOUNTS_TO})?`,
      `(?:${TOTAL}) (?:des )?honoraires|your (?:total )?bill(?: total)? is`,
      `(?:votre )?(?:facture|avoir) (?:total|${WITH_TAX}|d un montant de|${AMOUNTS_TO})`,
      `(?:grand total|total general|gross (?:total|amount|worth)|total gross|(?:invoice|bill|credit note|receipt|quote|estimate) (?:total|amount))${TAXED}`,
      'total (?:amount )?(?:for |of )?(?:this |the )?(?:invoiced?|bill|billed|credit)(?: amount| value)?',
      `(?:${TOTAL})(?: ttc)? (?:apres|after) (?:${DISCOUNT})`,
      `(?:rechnungs|gesamt|brutto|end)(?:betrag|summe)${TAXED}|factuur ?(?:totaal|bedrag)|total factura|totale fattura`
    ),
  ],
  [
    'current',
    whole(
      '(?:your |plus )?(?:total )?(?:of )?(?:new|current)(?: month(?: s|ly)?| period| billing| bill| account)? (?:charges?|bill(?:ing)?|activity)(?: due| total| amount)?',
      '(?:your |plus )?(?:total|charges|total charges) (?:for |from )?this (?:billing )?(?:period|month|bill|statement)',
      '(?:plus |total )?this (?:month|period) s charges(?: and credits)?',
      `(?:montant|total) (?:${THIS_CALL}|appele)|total (?:du )?loyer (?:et )?charges|loyer charges comprises`
    ),
  ],
  [
    'due',
    ending(
      `(?:a (?:payer|regler|prelever|rembourser)|(?:montant|total|solde|reste|restant|somme) due?|(?:montant|total|somme)(?: ttc)? prelevee?|prelevement|vous devez(?: payer)?)${TAXED}`,
      `(?:(?:amount|amt|total|balance|payment|charges|current|net) ?(?:now )?(?:due|payable|owing|owed)(?: now| upon receipt)?|to pay|please (?:pay|remit)|pay this amount|you owe)${TAXED}`,
      '(?:to|will) be (?:paid|charged|debited|drafted|deducted)|auto ?pay amount|^new balance|^due',
      OWED_TO_YOU,
      'zahlbetrag|zu zahlen(?:der betrag)?|te betalen|a pagar'
    ),
  ],
  [
    'paid',
    whole(
      `(?:(?:${TOTAL}) )?(?:paid|charged|received|payee?|reglee?|debite|encaisse|refunded|rembourse)${TAXED}`,
      'you paid|paid amount|vous avez paye|(?:total )?(?:payment|paiement|reglement)(?: amount)?|(?:transaction|purchase|sale) amount',
      `.*la somme de${IN_WORDS}`,
      `(?:(?!gift)[a-z]+ (?:by |with |par )?)?(?:${CARDS})(?: (?:${CARDS}|payment|tender(?:ed)?|emv|sans contact|x+))*`
    ),
  ],
  [
    'total',
    whole(
      '(?:montant |prix |your )?totale?|total (?:amount|price|charges?|cost|sale|purchase|order|fare)|(?:order|sale|purchase|check|transaction|current) total',
      '(?:montant )?total (?:de (?:la|votre) )?commande|(?:montant|total).* ttc(?: pour .*)?|totaal(?:bedrag)?|summe|gesamt'
    ),
  ],
  ['someTotal', whole('current [a-z]+ charges')],
  ['discount', anyOf(DISCOUNT)],
  ['tax', anyOf(TAX, 'taxe')],
  [
    'someTotal',
    /^(?:montant )?total(?: [a-z]+){1,5}$|^(?:[a-z]+ ){1,3}total$|^(?:amount|montant|balance|totals|totaux)$/,
  ],
];

/** What the rest of a sentence says of the amount before it, as a label would. */
export const SAID_AFTER: [label: string, RegExp][] = [
  ['amount due after', /^ (?:(?:is )?due |if [a-z]+ )?after (?!tax|vat|discount)/],
  ['amount due', /^(?: [a-z]{3})? (?:was |is )?due\b/],
  ['amount due', /^ (?:is scheduled|will be (?:automatically )?(?:debited|drafted|withdrawn))/],
  ['amount due', /^(?: ttc)? ser(?:a|ont) prelev/],
  ['amount paid', /^(?: [a-z]{3})? (?:was |is )?paid\b/],
];

export const REFUND = anyOf(OWED_TO_YOU);
export const INSTALMENTS = anyOf('(?:en|par) \\d+ (?:fois|mensualites)|in \\d+ install?ments');
export const NO_TAX = anyOf(
  'tva non applicable|autoliquidation|reverse charge|not (?:vat registered|subject to vat)'
);
/** What a label may end with, once its date is gone. */
export const TIMING =
  /(?: (?:a partir du|au plus tard|avant|vers|le|au|du|on|or|by|before|as of|if paid|if received|(?:the )?due date|this date|is|of|est de|de))+$/;
