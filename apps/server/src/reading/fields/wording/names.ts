import { STATES } from './countries';
import { LEGAL_FORMS } from '../../basics/legalForms';
import { anyOf, whole } from '../../basics/text';

export const FORMS = LEGAL_FORMS.map((form) => [...form].join('\\.?')).join('|');

/** Labels over folded text, up to their colon. */
export const SELLER = whole(
  'de|vendeur|vendu par|emetteur|emis par|expediteur|fournisseur|prestataire|bailleur|assureur',
  'seller(?:/.*)?|sold by|vendor|merchant|(?:bill(?:ed)? |invoice |receipt )?from|(?:bill )?issued by|billed by|.*provided by|service provider',
  "(?:[a-z] )?(?:employer|payer|.*lender)'s name.*",
  'verkaufer|lieferant|rechnungsersteller'
);
/** On other papers than a tenant's, the owner is who pays. */
export const LANDLORD = whole(
  SELLER.source,
  '(?:le |nom du )?(?:proprietaire|bailleur)(?:\\W+bailleur\\W?)?|landlord(?: name)?'
);
export const TENANT = anyOf('quittance de loyer|rent receipt');
export const EMPLOYER = whole(
  "employeur|entreprise|societe|etablissement|raison sociale|(?:employer|company)(?:'s)?(?: name)?"
);
export const PAYEE = whole(
  '(?:please )?(?:remit|send|mail|make)(?: all| your)?(?: payments?| checks?| cheques?)?(?: payable)? to|pay(?:able)? to|payee|to remit payment.*',
  '(?:payment|remittance|remit)(?: mailing)? address|(?:or )?write (?:to )?us at|pour toute correspondance|beneficiaire'
);
export const BUYER = whole(
  '(?:bill(?:ed)?|ship(?:ped)?|sold|invoiced?|deliver(?:ed)?|issued|quoted?|service(?: provided| delivered)?) ?-?to(?: address)?|to|for|attn|attention',
  '(?:service|bill|prepared) for|(?:billing|shipping|delivery|service|mailing|supply|property) (?:address|location|information)',
  '(?:customer|client|account|guest|patient|member|employee|buyer)(?: name| information| details| facility| address)|client|customer|buyer|recipient|employee|patient',
  '(?:named )?insured(?:\\(s\\))?|policyholder|property owner|(?:your )?(?:agent|agency)|your (?:electric |gas )?supplier(?: is| information)?',
  'a|pour|acheteur|destinataire|titulaire(?: du contrat)?|locataire|salarie|employe|assure|facturee?r? a|adressee? a|livree? a|nom du client',
  'adresse de (?:facturation|livraison)|lieu de consommation|kaufer.*|kunde'
);
/** A payment goes to the issuer through these. */
export const BANKS = /bank\b|banque|lockbox|morgan|wells fargo/i;
export const TITLE_OF_PERSON = /^(?:m|mr|mrs|ms|mme|monsieur|madame)\.? /i;
export const CIVILITY =
  /^(?:m|mr|mrs|ms|miss|mme|mlle|monsieur|madame|herr|frau|attn|c\/o|dear|cher|chere)\b[.: ]/;

/** Sentences, as printed, whose first group starts with the issuer's name. */
export const SENTENCES = {
  seller:
    /(?:(?:receipt|invoice|bill) from|vendu par|facture [ée]mise par|sold by|issued by)\s*:?\s+(.+)/i,
  payee:
    /(?:payable to|(?:remit|send|mail|make) payments? to|remit to|[àa] l['’]ordre d[e'’]|in favou?r of|to the account of)\s*:?\s*(.+)/i,
  thanked:
    /(?:thanks?(?: you)? for (?:choosing|shopping(?: at| with)?|dining (?:at|with)|visiting|using|being an?|(?:insuring|staying|riding|flying) with)|welcome to|bienvenue (?:chez|[àa])|merci d['’]avoir choisi|underwritten by)\s*:?\s+(.+)/i,
  copyright: /(?:©|copyright)(?:\s|©|\d{4}|[-,]|by\b)*(.+)/i,
};

/** What follows the issuer's name in its legal notice. */
export const LEGAL_NOTICE =
  /(?:^|[\s,–—-]+)(?:(?:S\.?A\.?(?:S\.?U?|R\.?L\.?)?|EURL|SNC|SCA|soci[ée]t[ée] (?:anonyme|par|[àa]|coop|en|d['’]ass)[\p{L} ]{0,50}?)[\s,–—-]+(?:au capital|[àa] capital|R\.?C\.?S|SIRE[NT])|au capital|(?:is )?(?:a company )?registered (?:in|office)|is a (?:registered trademark|trading name))/iu;
/** At the foot of a page, the line that has this starts with the issuer's name. */
export const REGISTRATION = anyOf('siret|siren|rcs');
export const WITH_LEGAL_FORM = new RegExp(
  `^(.{2,50}?,? (?:${FORMS}|company)\\.?|(?:sarl|sas|sasu|eurl|sci) [^,|–-]{2,40}?)(?:$|\\s*[,|•·]|\\s[–-]\\s|\\s\\d)`,
  'i'
);

/** Words that make a name an organisation's, and not a person's or a place's. */
export const TRADES = anyOf(
  'energy|electric|power|gas|water|utilit(?:y|ies)|light|edison|wireless|mobile|telecom|communications|cable|cooperative',
  'insurance|mutual|bank|hospital|clinic|medical|dental|pharmacy|university|college|school|associates|group|services|solutions',
  'systems|technologies|labs?|studio|consulting|hotel|inn|suites|resort|restaurant|cafe|grill|market|store|plumbing|motors',
  '(?:city|town|village|county|department) of|county|district|authority|treasurer',
  'energies?|eaux|assurances?|mutuelle|banque|cabinet|ateliers?|garage|pharmacie|boulangerie|brasserie|syndic|agence|societe|association|mairie'
);

/** A name has none of these. */
export const NOT_A_NAME = anyOf(
  'page|date|total|subtotal|client|customer|numero|number|no|n°|ref|reference|tel|ph|(?:tele)?phone|cell|toll|fax|e-?mail|tva|vat|gst|hst|abn|iban|bic|siret|siren|rcs|au capital',
  'cedex|p\\.? ?o\\.? box|bonjour|hello|hi|merci|thanks?|welcome|bienvenue|please|veuillez|questions?|important|due|amount|balance|montant',
  'votre|vos|vous|nous|your|you|we|us|our|this|is|are|will|original|duplicata|copy|paid|payee?|payments?|paiement|description|designation',
  'details?|informations?|summary|account|statement|period|periode|eur|usd|gbp|address|adresse|charges?|usage|order|commande|qty|quantity',
  'policy|declarations?|notice|cashier|server|terms|conditions|sample|specimen|confidential|signature|contact|messages?|nom|name|objet',
  'issued|filed|application|terminal|id|loi|remise|visit|call|effective|subject|purchase|from|dept|box',
  'checking|(?:auto|micro)-? ?entrepr[a-z]+|entrepr[a-z]+ individuel(?:le)?|capital social',
  'floor|flr|etage|report|contract|contrat|member|(?:bay|unit|suite|table|room) \\d+|(?:rd|ave|blvd)(?=\\.?$)'
);
/** Nor is it only these. */
export const COMMON_WORDS = new RegExp(
  anyOf(
    'the|and|of|for|de|du|des|la|le|les|et|en|in|to|by|at|on|tax|sales?|new|home|online|business|residential|commercial|monthly|annual',
    'electric(?:ity|ite)?|gas|gaz|water|eau|sewer|energy|power|utility|natural|services?|supply|delivery|mobile|internet|auto|insurance|assurance',
    'company|store|hotel|restaurant|bank|banque|office|logo|dine|take|out|item|price|prix|rate|type|code|notes?|mail|web|site|meter|current',
    'back|help|agency|history|buyer|seller|line|print|state|city|country|pet|owner|enrollment|london|san francisco|los angeles|chicago|las vegas|toronto|montreal',
    `united states|usa|france|canada|united kingdom|germany|paris|${STATES}`
  ).source,
  'g'
);

export const STREET = new RegExp(
  `^\\d+\\w?,? (?:.* )?${anyOf('rue|avenue|av|ave|boulevard|bd|blvd|chemin|route|place|quai|allee|impasse|zone|street|st|road|rd|drive|dr|lane|ln|way|pkwy|parkway|hwy|court|ct').source}` +
    '|^(?:p\\.? ?o\\.? box|box|bp|tsa|cs) ?\\d|^(?:rue|avenue|boulevard|chemin|route|place|zone|z[ai]c?|suite|units?) '
);
export const POSTCODE = new RegExp(
  `(?:^|[,-] ?)\\d{5}(?:$| [a-z])|\\b(?:${STATES})[.,]* \\d{5}\\b|\\b[a-z]{1,2}\\d\\w? \\d[a-z]{2}\\b|\\b[a-z]\\d[a-z] ?\\d[a-z]\\d\\b|^\\d{4} [a-z]{2,}`
);
/** What a firm gives of itself under its name, and an addressee does not. */
export const CONTACT =
  /\b(?:tel|phone|fax|siret|siren|abn)\b|www\.|\d{3}\W{1,2}\d{3}\W\d{4}|\b0\d(?:[ .]\d\d){4}/;

/** Sites that papers of any issuer point to: payment and payroll services, regulators, social networks. */
export const THIRD_PARTIES = whole(
  'facebook|twitter|instagram|youtube|linkedin|bit|goo|adobe|docusign|tcpdf|facturx|example|email|mail|vertex42|zoho|freshbooks|xero|waveapps',
  'stripe|squareup|clover|toasttab|intuit|speedpay|paymentus|invoicecloud|westernunion|adp|gusto|paylocity|paychex|paycom|payfit|silae|workday',
  'servicepublic|energieinfo|energiemediateur|mediat.*|enedis|grdf|cnil|europa|bloctel|urssaf|powertochoose|papowerswitch|call811'
);
