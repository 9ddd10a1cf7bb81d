import { anyOf, ending, whole } from '../../basics/text';

const DOCUMENT =
  "(?:de |d'|du )?(?:la |l'|votre )?(?:facture|facturation|emission|edition|etablissement|avoir|recu|document|devis|avis|quittance|appel|note)";
const NUMBERED = '(?: [^ ]+){0,5} (?:du|en date du|dated?|of|vo[mn]|van)';

/** What stands just before a date. The first that fits wins. */
export const DATE_LABELS = {
  other: anyOf(
    'prochaine?|precedente?|derniere?|origine|initiale|acompte|echeance|limite|avant|naissance|validite|valable|expir[a-z]*',
    "jusqu'au|depuis|entree|anciennete|embauche|livraison|prelev[a-z]*|engagement|loi|decret|exigible|(?:livre|expedie|ne|releve)e? le",
    'next|previous|prior|last|original|due|by|before|after|since|until|birth|dob|hire|valid|exp|read(?:ing)?|deliver[a-z]*|liefer[a-z]*|arriv[a-z]*',
    'deducted|debited|withdrawn?|draft(?:ed)?|(?:auto|direct) ?pay|start(?:ing|s)?|begin(?:ning|s)?'
  ),
  issued: ending(
    `date ${DOCUMENT}(?: de (?:la )?facture| du (?:document|titre(?: de recette)?)| de l'avis)?`,
    '(?:emise?|etablie?|editee?|facturee?|delivree?|creee?|generee?) le',
    '(?:invoice|inv|issue|issued|bill|billing|receipt|statement(?: closing)?|document|credit note|notice|quote|quotation|estimate|mail(?:ing)?) ?date',
    'date (?:of )?(?:this )?(?:bill )?(?:issued?|invoice|notice|mailed|prepared|billed|bill|statement)',
    '(?:issued|invoiced|billed|prepared|mailed)(?: on)?(?: date)?|tax (?:point|date)(?: date)?',
    '(?:rechnungs|beleg|ausstellungs|factuur ?)datum|fecha de (?:la )?(?:factura|emision)|data fattura'
  ),
  ofCreditNote: ending(
    `(?:avoir|credit note|gutschrift|(?:rechnungs)?korrektur(?:rechnung)?)${NUMBERED}`
  ),
  ofInvoice: ending(`(?:facture|recu|invoice|[a-z]*rechnung|factuur)${NUMBERED}`),
  paid: ending(
    'date paid|paid(?: on)?|(?:payment|pay|check|cheque|advice|deposit|transaction|purchase|sale) date|pay ?day|date of (?:payment|purchase)',
    '(?:payee?|reglee?|paiement|virement|cheque|versee?)(?: par [a-z ]{2,25}| bancaire)? le|virement du|date (?:du|de) (?:paiement|reglement|versement|vente)|date d.achat'
  ),
  asOf: ending(
    '(?:summary|charges|statement|information) ?(?:as of|for)|for statement|billing on|situation au'
  ),
  plain: whole(
    "date|dated|date ?(?:/|&|and|et) ?(?:time|heure)|datum|fecha|data|le|(?:fait )?a [a-z' -]{2,30},? le|fait le|[a-z' -]{2,30}, (?:le|den)",
    `(?:devis|n[o°])${NUMBERED}`
  ),
  title: whole(
    '(?:facture|avoir|recu|devis|(?:tax )?invoice|receipt|credit note|statement)(?: (?:n[o°]|#)? ?[^ ]*\\d[^ ]*)?'
  ),
  ordered: ending(
    'order (?:date|placed)|(?:placed|ordered) on|date de (?:la )?commande|commande(?: [^ ]+){0,3} (?:du|le)'
  ),
  printed: ending(
    'print(?:ed)?(?: on| date)?|created(?: on)?|generated(?: on)?|process(?:ed)?(?: on| date)|imprimee? le'
  ),
  balance: ending('balance (?:as of|on)'),
  departure: ending('depart(?:ure)?(?: date)?|check.?out(?: date)?'),
  effective: ending("effective(?: date)?|date d'effet"),
  periodEnd: ending('period end(?:ing)?(?: date)?'),
  someDate: ending('date'),
  town: whole("[a-z'-]{2,30} le"),
};

/** Beside these, a column of dates is the document's own. */
export const REFERENCES = anyOf(
  'invoice|facture|devis|quote|estimate|receipt|numero|n°|client|customer|page|terms|echeance|due'
);
export const WEEKDAY = anyOf(
  '(?:lun|mar|mercre|jeu|vendre|same)di|dimanche|(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tue|wed|thu|fri|sat|sun'
);
export const RANGE_LINK = /^ ?(?:au|to|through|thru|bis|-)[ :]*$/;
export const TIME = /\b\d\d?[:h]\d\d(?!\d)/;
