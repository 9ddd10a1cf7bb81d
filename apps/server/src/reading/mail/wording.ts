import { anyOf } from '../basics/text';

// All of these are for folded text.

export const RECEIPT_WORDS = anyOf(
  '(?:e-?)?receipts?|invoice|factures?|recu|quittance|ticket de caisse'
);

/** Says outright that something was bought, paid or refunded. */
export const PURCHASE = anyOf(
  `(?:your|votre|ta|ton)(?: \\S+){0,3} ${RECEIPT_WORDS.source}|(?<=^|\\n)${RECEIPT_WORDS.source}`,
  `${RECEIPT_WORDS.source}(?:(?=$|\\n| ?[|:#-])| (?:for|from|no|n°|de|du|pour|\\S*\\d))`,
  "(?:order|purchase|payment|booking|reservation|trip|flight|donation)(?: \\S*\\d\\S*)?(?: is| has been| was|'s)? " +
    '(?:confirm\\w+|received|placed|processed|successful\\w*|completed?|acknowledge?ment)',
  'thank(?:s| you)[ ,]+(?:\\w+,? ){0,2}for (?:your (?:\\S+ ){0,3}(?:order|purchase|payment|transaction|booking|donation)|' +
    'ordering|shopping|purchasing|riding|booking)',
  "(?:received|got) your (?:order|payment)|^ordered:|you(?:'ve| have)? (?:paid|donated|purchased|\\w+ a payment)",
  '(?:was|been) (?:\\w+ly )?(?:charged|renewed|refunded)|refund (?:\\w+ ){0,2}(?:issued|processed)',
  'confirmation (?:de |d.|pour )(?:votre |ta |ton )?(?:commande|paiement|achat|reservation|voyage)',
  'merci (?:\\w+ )?(?:pour|de) (?:votre|ta|ton) (?:commande|achat|paiement|reglement|reservation|don)',
  '(?:commande|paiement|reservation)(?: \\S+){0,4} (?:confirmee?|validee?|enregistree?|acceptee?|effectuee?)',
  "vous avez (?:paye|\\w+ un paiement)|merci d'avoir (?:commande|achete|voyage|reserve)"
);

/** What only a mail about a real sale holds, though a shipping notice does too. */
export const SALE_DETAILS = anyOf(
  '(?:order|receipt|invoice|confirmation|transaction|booking|ticket|trip) ?(?:#|no\\.|number|id|code|reference)',
  '(?:order|payment|billing|purchase) (?:details|summary|method|information)',
  '(?:paid|charged|billed) (?:with|by|to|on)|(?:amount|total) (?:paid|charged)|ending in|(?:visa|mastercard|amex|card|carte)\\W+(?:x+\\W*)?\\d{4}',
  '(?:numero|n°|reference|recapitulatif) de (?:votre |la )?(?:commande|transaction|reservation|dossier)',
  'commande n(?:°|o)|(?:moyen|mode) de (?:paiement|reglement)|(?:paye|regle) (?:par|le|avec)'
);

export const PROMOTION = anyOf(
  '(?:% ?|[$£€]\\d+ )off|save (?:\\W?\\d+|up to|big|on|more)|sale|deals|coupon|promo(?:tion|s)?|special offer',
  "last chance|don't miss|free (?:shipping|delivery)|(?:next|first) (?:order|purchase|ride)|newsletter|black friday",
  'soldes|reduisez|economisez|profitez|decouvrez|offerte?s?|de (?:reduction|remise)|derniere chance|-\\d+ ?%'
);

export const BASKET = anyOf(
  '(?:in|to|view|saved) (?:your|my) (?:shopping )?(?:cart|basket|bag)|your (?:cart|basket)|(?:return|back) to (?:cart|checkout)',
  '(?:complete|finish) (?:your |my )?(?:order|purchase|booking|check\\w* ?out)|check ?out now|you left something',
  '(?:proceed|continue|go) to checkout|(?<=\\n)check ?out(?=\\n|$)|still (?:interested|thinking)',
  '(?:votre|mon|ton) panier|(?:finalise[rz]?|termine[rz]|reprendre) (?:votre|ma|ta) commande'
);

export const SHIPPING = anyOf(
  "(?:has|have|been|was|were|just|we've|it's|order|items?) (?:shipped|dispatched|delivered)|^(?:shipped|dispatched|delivered)[:!]",
  'on (?:its|the|their) way|is out for delivery|^out for delivery:|(?:shipping|shipment|dispatch|delivery) (?:confirmation|update|noti\\w+)',
  'ready for (?:pick ?up|collection)|(?:package|parcel|order) has arrived',
  'tracking (?:number|#)|track (?:your |my )?(?:package|shipment|parcel)|numero de suivi|suivre (?:mon|votre) colis',
  "(?:est|ete|etre|commande|colis) (?:expediee?s?|livree?s?)|(?:est|sont) en (?:route|chemin|cours de livraison)|(?:avis|confirmation) d'expedition"
);

/** The bill is on the sender's site, and not in the mail. */
export const BILL_IS_READY = anyOf(
  '(?:e?bill|statement|invoice)s?(?: \\S+){0,6} (?:ready|available|online)|view your (?:\\w+ )?(?:bill|statement)',
  "(?:factures?|releves?|avis d'\\w+|echeancier|attestation|documents?|bulletin)(?: \\S+){0,8} (?:disponibles?|en ligne|arrivee?|prete?)",
  '(?:consultez|telechargez|decouvrez) votre (?:\\w+ )?(?:facture|releve)'
);

/** A sum that is not paid yet, never will be, or is someone else's to pay. */
export const NO_SALE = anyOf(
  '(?:payment|card|transaction) (?:\\w+ ){0,2}(?:failed|declined|unsuccessful|scheduled|reminder)|past due|overdue',
  '^reminder|upcoming (?:\\w+ )?(?:payment|invoice|renewal|charge)|(?:order|booking) (?:\\S+ ){0,3}cancell?ed',
  "(?:your|a) (?:\\w+ )?(?:quote|estimate)|you(?:'ve| have)? (?:received (?:a payment|money)|sold)|paid you|sent you \\W?\\d+",
  'echec d[eu] (?:votre )?(?:paiement|prelevement)|(?:paiement|commande) (?:\\w+ ){0,2}(?:refuse|annulee)|^rappel|relance|devis'
);

export const REFUND = anyOf('refund(?:ed)?|credit note|rembourse(?:ment|e)?');

const TRADE = anyOf(
  'orders?|ordered|purchase\\w*|pay(?:ments?)?|paid|bill(?:ing|ed)?|charged?|transaction|confirm\\w*|thanks?|[$£€]',
  'booking|reservation|trip|ride|flight|e?tickets?|itinerary|subscription|renew\\w*|membership|donation',
  'commandes?|achats?|paiements?|reglement|prelevement|facturation|merci|abonnement|billets?|voyage|course|trajet'
);

/** Whether a subject or a sender is reason enough to download a mail's body. */
export const speaksOfTrade = (folded: string): boolean =>
  [RECEIPT_WORDS, TRADE, REFUND].some((words) => words.test(folded));

/** A subject that rules a receipt out, whatever the body holds. */
export const announcesNoReceipt = (subject: string): boolean =>
  PROMOTION.test(subject.replace(/["“].*/, ''))
    ? !PURCHASE.test(subject.replace(RECEIPT_WORDS, '')) &&
      !/^(?:your )?(?:\S+ )?receipt/.test(subject)
    : !RECEIPT_WORDS.test(subject) && [BASKET, SHIPPING].some((words) => words.test(subject));
