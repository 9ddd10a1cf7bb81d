import { among, exactly } from './phrases';
import type { DocumentFacts } from '../../kit/connector';

interface Kind {
  /** Part of each document's lasting reference: never rename one. */
  name: string;
  type?: DocumentFacts['type'];
  /** Names one such document. */
  one: RegExp;
}

/** The first that matches wins. */
export const KINDS: Kind[] = [
  {
    name: 'itemised',
    one: among('facture detaillee, detail des (appels|communications|consommations?), itemi[sz]ed'),
  },
  { name: 'credit', type: 'invoice', one: among('avoir, note de credit, credit (note|slip|memo)') },
  {
    name: 'payslip',
    type: 'payslip',
    one: among('(bulletin|fiche) de (paie|paye|salaire|pension), pay ?(slip|stub)'),
  },
  {
    name: 'tax',
    type: 'tax',
    one: among(
      'avis (d impot|d imposition|de taxe|de situation), (recu|attestation) fiscale?, tax (notice|return|statement|form|certificate), p60'
    ),
  },
  {
    name: 'certificate',
    one: among(
      'attestation, certificate?, carte (verte|de tiers payant|de mutuelle), justificatif de domicile, proof of (address|insurance)'
    ),
  },
  { name: 'schedule', one: among('echeancier, calendrier de paiement, payment schedule') },
  {
    name: 'invoice',
    type: 'invoice',
    one: among(
      'facture, duplicata, avis d echeance, appel de (fonds|cotisations?|charges), note d honoraires, invoice, bill'
    ),
  },
  {
    name: 'receipt',
    type: 'invoice',
    one: among('recu, quittance, ticket de caisse, justificatif, receipt'),
  },
  { name: 'statement', one: among('releve, decompte, bulletin, statement') },
];

export const ANY_DOCUMENT = among(
  'document, courrier, lettre, contrat, conditions particulieres, avenant, avis, letter, contract, policy'
);
export const ORDER = among(
  'commande, achat, reservation, trajet, voyage, order, purchase, booking, trip'
);

/** Pages that list documents, and those on the way to them, with the likeliest first. */
export const SECTIONS = {
  invoices: among(
    'factures, facturation, invoices, invoicing, bills, billing, (invoice|bill) (history|archive|list)'
  ),
  documents: among(`
    documents, attestations, certificate?s, justificatifs, recus, quittances, avoirs, releves, decomptes, courriers,
    bulletins, fiches de pa[iy]e, (mes|vos) avis, appels de (fonds|cotisations?), coffre, ged, porte documents, ma paie, salaires, papiers, documentaire, document (cent(er|re)|library), (my|your) pay,
    receipts, statements, pay ?(slips|stubs), credit (notes|slips), letters, tax forms, paperwork, correspond[ae]nces?
  `),
  orders: among(
    'commandes, achats, reservations, (mes|vos) (voyages|trajets), orders, purchases, bookings, trips, (order|purchase) history'
  ),
  contracts: among(
    'contrats, (mes|vos) (lignes|logements), contracts, (my|your) (policies|properties|lines)'
  ),
  payments: among(
    'paiements, reglements, remboursements, cotisations, echeances, loyers, historique, archives?, telechargements, comptabilite, finances?, administratif, impots, budget, situation, solde, charges, frais, dons, billets, suivi de commande, messagerie, activite, operations, prestations, indemnites, allocations, remuneration, paie, activity, costs?, spend(ing)?, earnings, money, fees, balance, rent, donations, files, inbox, payments?, transactions, history, downloads, payroll'
  ),
  account: among(`
    compte, espace, tableau de bord, contrat, abonnements?, conso, consommations?, (mon|ma|mes) (offres?|forfaits?|lignes?|logements?|dossiers?|demarches|services|assurances?|bail|adhesion|entreprise|societe|box|mutuelle|garanties|droits|retraite|location|copropriete), gestion,
    account, dashboard, overview, (client|customer|member) (area|portal), subscriptions?, membership, plan, usage, tenancy, contract, policy
  `),
  profile: among(
    'profile?, parametres, reglages, administration, organi[sz]ation, workspace, ^(my |your )?(team|company|admin)$, settings, ^accueil$, ^home$'
  ),
};
/** What may stand before a section's name on a button. */
export const BEFORE_A_SECTION = among(`
  gerer, gerez, suivi, suivre, liste, retrouve[rz], recherche[rz], tout, toutes, tous, plus, autres, ancien(ne)?s, derniere?s, aller, vers,
  manage, track, browse, find, search, list, more, other, past, previous, older, recent, archived, personal, insurance, returns
`);
export type Section = keyof typeof SECTIONS;

export const DOWNLOAD = among('(re)?telecharge[rz], telechargement, download, pdf');
export const DOWNLOAD_IN_MARKUP = among(
  '[a-z]*download[a-z]*, telecharg[a-z]*, [a-z]*pdf, dl, save alt, get app, (file|cloud) (earmark )?arrow down, arrow down (tray|to line)'
);
export const DOWNLOAD_SIGN = /[⬇↓⤓⇩⭳📥💾📄🧾]/u;
export const PRINT = among('imprime[rz], imprimable, impression, print, printable, printer');
export const VIEW = among(
  'voir, consulte[rz], affiche[rz], (pre)?visualiser, apercu, ouvrir, lire, obtenir, recuperer, acceder, (clique[rz] )?ici, details?, (click )?here, get, view, see, show, open, read, preview'
);
export const INVITES_TO_READ = among(
  'voir, consulte[rz], retrouve[rz], telecharge[rz], suivez, accede[rz], view, see, find, download'
);
export const VIEW_IN_MARKUP = among(
  'eye, oeil, loupe, zoom, magnif[a-z]*, voir, file, fichier, doc(ument)?, description, view, visibility, details?, preview, receipt, invoice, (chevron|arrow|angle) (right|down), external link, open in new, launch, arrow (up|top) right'
);
export const VIEW_SIGN = /[👁🔍›→↗]/u;
export const STARTS_AS_A_BUTTON = /^(telecharger|download|voir|view) /;
export const ROW_MENU = exactly(
  '(plus d |autres |more |open |row |menu )?(actions?|options|menu)( .*)?, plus, more, documents'
);
export const MENU_IN_MARKUP = among(
  'more (vert|horiz), ellipsis, kebab, three dots, dots (vertical|horizontal), burger, hamburger, menu, avatar, navbar toggler?'
);
/** The button that bears the customer's name. */
export const OWN_MENU = among('bonjour, hello, hi, user, utilisateur, profile?, account, dropdown');
export const FOLDER_IN_MARKUP = among('folder, dossier, repertoire');
export const MENU_SIGN = /^([⋮⋯…☰≡]|\.{3}|[•·]{3})$/;

/** What any visitor is offered, and help about documents. */
export const NOT_PERSONAL = among(`
  cg[vusa]{1,2}, conditions (generales|d utilisation|de vente|tarifaires), mentions legales, legaux, reglementaires, confidentialite,
  brochures?, plaquettes?, catalogues?, depliants?, tarifs, tarifaires?, guides?, notices? d, document d information, ipid, mode d emploi, manuels?, formulaires?,
  fiches? (produit|technique|d information|standardisee|pratique), rapport annuel, magazine, charte, lettre d information, newsletter,
  comprendre, comment, pourquoi, exemples?, modeles?, specimen, aide, faq, application, appli, devis, (bon|etiquette) de (livraison|retour),
  terms, legal, privacy, cookies?, leaflets?, flyers?, catalogs?, price (list|guide), pricing, tariffs, manuals?, handbook, data ?sheet, white ?paper, annual report,
  understand(ing)?, explained, how, why, samples?, examples?, templates?, help, app, quotes?, quotations?, pro ?forma, order confirmation, confirmation de commande, (delivery|packing) (note|slip), (return|shipping) label
`);
export const OTHER_FORMAT = among(
  'csv, xlsx?, excel, xml, ubl, json, ofx, qif, zip, ics, tout telecharger, telecharger (tout|toutes|tous|la selection), download (all|selected|selection)'
);
export const LATEST = among(
  'derniere?, en cours, du mois(?! d), actuelle, latest, last, current, most recent'
);

/** What changes in a row while its document stays the same. */
export const STATUS = among(`
  (non |im)?payee?s?, (non )?reglee?s?, acquittee?, soldee?, (reste )?a (payer|regler), en (attente|retard|cours|preparation), paiement [a-z]+,
  prelevee?, prelevement( automatique| prevu)?, (?<!avis d.)echeance, date limite, livree?, livraison( prevue)?, expediee?, annulee?, remboursee?, terminee?,
  nouveau, (non )?lue?, (telecharge|consulte)e?, derniere? (consultation|telechargement),
  (un)?paid, (over|past )?due( date)?, to pay, pending, processing, completed, delivered, shipped, cancell?ed, refunded, new(?! (invoice|order)), unread, viewed, downloaded
`);
export const CHANGING_COLUMN = among(
  'statut, etat, echeance, limite, solde, reste, restant, paiement, prelevement, livraison, status, state, due, balance, remaining, paid, payment, delivery'
);

export const NOTHING_HERE = among(`
  (aucune?|pas (encore )?(de|d)|pas (encore )?(passe|effectue|recu) (de|d)) (facture|document|commande|achat|releve|attestation|bulletin|quittance|recu|avoir|justificatif|courrier|resultat|element|enregistrement|donnee)s?(?! (impaye|en (attente|retard|cours)|a (payer|regler)|papier)),
  (no|(not|t) [a-z ]{0,20}any) (invoice|bill|document|order|purchase|statement|receipt|payslip|result|record|data|billing history)s?(?! (due|to pay|outstanding|overdue)),
  nothing (here|to (show|display)), rien a afficher, list is empty, liste est vide
`);

/** Words that say nothing of which document is meant. */
export const FILLER = among(`
  le, la, les, l, ma, mon, mes, votre, vos, ce, cet, cette, une?, de, du, des, d, en, au, n, no, pour, ici, format, fichier, version, obtenir, nouvel onglet, nouvelle fenetre, dans,
  the, my, your, this, an?, as, of, for, in, here, get, file, copy, (opens )?(in )?(a )?new (tab|window), document, [0-9 ]+[km][ob]
`);

export const TOTAL = among('total, montant, net a payer, amount');
export const NOT_READY = among(`
  indisponible, (pas encore|sera|bientot|non) disponible, introuvable,
  unavailable, (not( yet)?|will be) (available|ready), not found
`);
export const FAILED = among(
  'erreur (est survenue|s est produite|technique), veuillez reessayer, error (has )?occurred, went wrong, please try again'
);
export const PREPARING = among(
  'preparation, generation, patiente[rz], va (commencer|demarrer), prepar(ing|ed), generat(ing|ed), please wait, will (start|begin)'
);
/** Harmless words around the name of a document. */
export const QUALIFIER = among(`
  plus, complete?, originale?, mensuel(le)?, annuel(le)?, finale?, acquittee, associee, correspondante, recuperer, editer, generer, ligne, html, page,
  more, full, monthly, annual, sales, online, export
`);
