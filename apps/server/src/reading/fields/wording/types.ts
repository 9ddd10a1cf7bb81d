import { anyOf } from '../../basics/text';

/** Finer than a paper's type, since each has its amount and date in its own way, or none. */
export type Genre =
  | 'invoice'
  | 'payslip'
  | 'tax'
  | 'insurance'
  | 'identity'
  | 'quote'
  | 'statement'
  | 'record'
  | 'boilerplate';

export const CREDIT_NOTE =
  "(?:facture d')?avoir|note de credit|credit (?:note|memo)|gutschrift|creditnota|creditfactuur";
// German calls a self-billed invoice a Gutschrift too.
export const SELF_BILLED = anyOf('selbst[a-z]*');
/** An insurer's account of what others billed and it paid. */
export const CLAIM = anyOf('(?:explanation|estimate|predetermination) of (?:benefits|payment)');

/** What each genre calls itself. A title that fits several is the first one's. */
export const TITLES: Record<Genre, RegExp> = {
  payslip: anyOf(
    '(?:bulletin|fiche|feuille) de (?:paie|paye|salaire|pension|solde)|decompte de salaire',
    '(?:pay|salary|wage) ?(?:slip|stub|check|advice)|(?:earnings?|pay|payroll|wage) statement|statement of earnings',
    '(?:direct )?deposit advice|advice of deposit|(?:gehalts|lohn|entgelt)abrechnung'
  ),
  tax: anyOf(
    "avis d'impo(?:ts?|sition)|avis de (?:situation declarative|non-? ?imposition|degrevement)|taxes? (?:foncieres?|d'habitation)",
    'declaration (?:automatique |preremplie )?des? revenus|revenus imposables|impots locaux|cotisation fonciere',
    'impots? (?:et prelevements sociaux )?sur les revenus|recu (?:fiscal|au titre des dons)',
    '(?:property|estate|income|council|excise|vehicle|school|county) tax (?:bill|statement|notice|return|receipt)',
    'tax (?:return|bill|notice|assessment|statement|transcript|calculation)|notice of (?:re)?assessment',
    'form (?:w-?2|1040|5498|(?:[a-z]{3}-)?109[589])[a-z-]*|109[89]-[a-z]{1,4}|w-2|p60|notice cp ?\\d+'
  ),
  insurance: anyOf(
    "(?:attestation|certificat|contrat|police|carte internationale|quittance|devis) d'assurance|carte verte|international motor",
    "attestation (?:de )?(?:responsabilite civile|tiers payant|scolaire)|releve (?:d'informations?|de prestations)",
    '(?:policy|renewal|business|homeowners|auto) declarations?|declarations? page|coverage summary',
    CLAIM.source,
    '(?:certificate|evidence|proof) of (?:[a-z]+ )?insurance|policy (?:schedule|summary)',
    'insurance (?:policy|certificate|(?:id |identification )?card|renewal|quote|bill|binder)|premium notice'
  ),
  identity: anyOf(
    "passe?port|carte (?:nationale )?d'identite|titre de sejour|permis de conduire",
    "identity card|driver'?s? licen[sc]e|driving licence|residence permit|permanent resident"
  ),
  quote: anyOf(
    'devis|pro ?-?forma|bon de commande|proposition commerciale|offre de prix',
    'quote|quotation|estimate|purchase order|proposal|angebot'
  ),
  statement: anyOf(
    '(?:releve|extrait) de (?:vos |votre )?comptes?|releve (?:bancaire|de situation|de portefeuille)',
    '(?:bank|card|checking|savings|plan|retirement|ira|investment|brokerage|portfolio)(?: account)? statement',
    'escrow (?:account )?(?:analysis|disclosure|review)'
  ),
  record: anyOf(
    "bon de livraison|releve d'identite bancaire|echeancier|calendrier de paiement",
    'attestation|contrat de (?:travail|location|bail|pret)|accuse de reception|curriculum vitae|proces-verbal',
    'delivery note|packing (?:slip|list)|bill of lading|agreement|employment contract|boarding pass'
  ),
  invoice: anyOf(
    CREDIT_NOTE,
    "factures?|recu|quittance|note d'honoraires|ticket (?:de caisse|client)|justificatif (?:d'achat|de paiement)",
    'appel de (?:fonds|provisions?|charges|loyers?)|avis des sommes a payer',
    'invoice|receipt|bill(?! to)|billing (?:statement|summary)|(?:energy|utility|mortgage|patient) statement|folio',
    '[a-z]*rechnung|rechnungskorrektur|factuur|factura|fattura'
  ),
  boilerplate: anyOf(
    "conditions (?:generales|de vente|d'utilisation|tarifaires)|mentions legales|politique de confidentialite",
    "(?:formulaire|droit) de retractation|guide (?:d'utilisation|tarifaire|des tarifs)|mode d'emploi|plaquette",
    'terms (?:and|&) conditions|terms of (?:use|service|sale)|general (?:terms|conditions)|privacy (?:policy|notice)',
    'brochure|catalogue|catalog|newsletter|flyer|user (?:guide|manual)|price list',
    'allgemeine geschaftsbedingungen|widerrufsbelehrung|algemene voorwaarden'
  ),
};

const terms = (...lists: string[]): RegExp[] =>
  lists.flatMap((list) => list.split('; ')).map((term) => anyOf(term));

/** What each genre speaks of. Each term, up to a semicolon, counts once. */
export const VOCABULARY: Record<Genre, RegExp[]> = {
  payslip: terms(
    'salaire (?:de base|brut|mensuel)|traitement brut; brut; net(?= ?[:|] ?\\d); net (?:imposable|fiscal|social); net paye|net a payer avant; urssaf; csg|crds',
    'conges?; convention collective; employeur|patronales?; employe|salarie|matricule; retraite; cotisations (?:salariales|et contributions)',
    'net pay|take home|net (?:salary|wages|earnings|check); gross (?:pay|earnings|salary|wages)|(?:taxable|total) gross; ytd|year.to.date; earnings',
    'deductions; pay (?:period|date|rate)|check date|period end(?:ing)?; employee; fica|medicare|oasdi|national insurance; overtime|basic (?:pay|salary); withholding'
  ),
  tax: terms(
    "finances publiques|dgfip|tresor public; impots\\.gouv; numero fiscal; revenu fiscal de reference; nombre de parts; revenu brut global; reference de l'avis",
    "mise en recouvrement; adresse d'imposition|lieu d'imposition; internal revenue|irs|hmrc|revenue agency|department of revenue|franchise tax board",
    'department of the treasury; omb no; taxpayer; tax year; (?:assessed|taxable|appraised) val[a-z]+; parcel (?:id|number|no); levy|millage|mill rate',
    'tax collector|treasurer|assessor; income tax withheld; wages, tips; adjusted gross income'
  ),
  insurance: terms(
    "avis d'echeance|appel de cotisation; code des assurances|code de la mutualite; assureur; d.assurance; vignette|carte verte|bureau central; assuree?s?; societaire|souscripteur; sinistres?; responsabilite civile; franchises?",
    "cotisation (?:annuelle|ttc|mensuelle)|prime (?:annuelle|ttc|d'assurance); assurance (?:habitation|auto|automobile|sante|scolaire|vie); garanties; ticket moderateur|frais de sante",
    'policy (?:number|no|#); policy (?:period|term)|coverage period; insureds?|policyholder; deductibles?; coverages; underwritten|insurer',
    '(?:total|policy|annual|monthly|term) premium|premiums; bodily injury|personal liability; endorsements?; insurance (?:company|co|corp)',
    'claim (?:number|summary|totals?); not a bill'
  ),
  identity: terms(
    'nationalite|nationality; date de naissance|date of birth|dob|nee?\\(e\\) le; lieu de naissance|place of birth; sexe?; prenom\\(?s|given names?; surname; taille|hgt|eyes'
  ),
  quote: terms(
    "bon pour accord; (?:duree|date|fin) de validite|valable jusqu|validite de l'offre|validite du devis; valid (?:until|for|through); (?:quote|quotation|estimate) (?:date|total)|date du devis"
  ),
  statement: terms(
    '(?:beginning|opening) balance; (?:ending|closing) balance; deposits; withdrawals; credit (?:limit|(?:access )?line); minimum payment; annual percentage; overdraft',
    'cash advances?; available credit; (?:opening|beginning|closing|ending) value; (?:account|portfolio) value; employer contributions|vested',
    'solde crediteur|solde debiteur; total des (?:operations|mouvements); date de valeur'
  ),
  record: terms('the parties|les parties; hereby|soussignee?s?'),
  invoice: terms(
    "avis d'echeance; loyer; total ttc|montant ttc|t\\.t\\.c; total ht|montant ht|hors taxes?; tva; a payer|a regler; (?:n°|no|numero) de (?:la )?facture|facture n[o°]?; date de factur[a-z]+|facture du",
    'carte bancaire|especes|cb; visite|caisse|a bientot; \\d\\d:\\d\\d; table ?\\d+|thank you; sub ?-?total|sous-total; (?:amount|balance|total) due|pay this amount; statement date; (?:invoice|receipt) (?:number|no|#|date)|bill(?:ing)? date',
    'sales tax|vat|gst; due date|pay by; (?:current|new) charges; previous (?:balance|bill); kwh|meter; visa|master ?card|amex|cash; cashier|server|gratuity; qty|unit price; billing period'
  ),
  boilerplate: [],
};

export const BOILERPLATE_FILES = anyOf(
  'cg[uvas]',
  'cgvu',
  'agb',
  'tos',
  '^terms',
  't ?(?:&|and) ?cs?'
);

/** A title with these names another document, or says what this one is not. */
export const MENTION = anyOf(
  'not|pas|selon|suivant|sur|voir|see|per|pay|subject to|your order|ref|reference|next|prochaine'
);
