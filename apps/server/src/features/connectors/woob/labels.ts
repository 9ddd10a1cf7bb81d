import type { ConnectorCategory } from '@docvault/protocol';

import type { Service } from './installation';

// Model-labelled: a language model chose these names and categories from the modules' descriptions.
const NAMES: Partial<Record<ConnectorCategory, Record<string, string>>> = {
  public: {
    ameli: 'Ameli (Assurance Maladie)',
    amelipro: 'Ameli Pro',
    cesu: 'Cesu (Urssaf)',
    ensap: 'ENSAP',
    espacecitoyens: 'Espace Citoyens',
    impotsgouvfrpar: 'impots.gouv.fr',
    pajemploi: 'Pajemploi (Urssaf)',
  },
  telecom: {
    bouygues: 'Bouygues Telecom',
    free: 'Free',
    freemobile: 'Free Mobile',
    infomaniak: 'Infomaniak',
    nrjmobile: 'NRJ Mobile',
    onlinenet: 'Online.net',
    orange: 'Orange',
    ovh: 'OVH',
    scaleway: 'Scaleway (woob)',
  },
  energy: {
    edfparticulier: 'EDF',
    edfprofessionnel: 'EDF Pro',
    ekwateur: 'Ekwateur',
    enercoop: 'Enercoop',
    lampiris: 'Lampiris',
  },
  transport: {
    cityscoot: 'Cityscoot',
    trainline: 'Trainline',
  },
  insurance: {
    abeilleassurances: 'Abeille Assurances',
    afer: 'Afer',
    apivie: 'Apivie',
    april: 'April',
    ganassurances: 'Gan Assurances',
    ganpatrimoine: 'Gan Patrimoine',
    ganprevoyance: 'Gan Prévoyance',
    gmf: 'GMF',
    groupama: 'Groupama',
    spirica: 'Spirica',
    suravenir: 'Suravenir',
    swisslife: 'Swiss Life',
  },
  bank: {
    allianzbanque: 'Allianz Banque',
    axabanque: 'AXA Banque',
    banqueaccord: 'Banque Accord',
    banquepopulaire: 'Banque Populaire',
    barclays: 'Barclays (Milleis)',
    becm: 'Banque Européenne du Crédit Mutuel',
    bforbank: 'BforBank',
    binance: 'Binance',
    binck: 'Binck',
    bnp: 'BNP Paribas',
    bnpcards: 'BNP Cartes Entreprises',
    bnppere: 'BNP Épargne Salariale',
    boursedirect: 'Bourse Direct',
    boursorama: 'BoursoBank',
    bp: 'La Banque Postale',
    bred: 'BRED',
    btpbanque: 'BTP Banque',
    caissedepargne: 'Caisse d’Épargne',
    capeasi: 'AXA Épargne Salariale',
    ccf: 'CCF',
    cic: 'CIC',
    citibank: 'Citibank',
    cmb: 'Crédit Mutuel de Bretagne',
    cmso: 'Crédit Mutuel du Sud-Ouest',
    courtois: 'Banque Courtois',
    cragr: 'Crédit Agricole',
    creditcooperatif: 'Crédit Coopératif',
    creditdunord: 'Crédit du Nord',
    creditdunordpee: 'Crédit du Nord Épargne Salariale',
    creditmutuel: 'Crédit Mutuel',
    degiro: 'DEGIRO',
    delubac: 'Banque Delubac',
    erehsbc: 'HSBC Épargne Salariale',
    esalia: 'Société Générale Épargne Salariale',
    federalfinancees: 'Federal Finance Épargne Salariale',
    fortuneo: 'Fortuneo',
    greengot: 'Green-Got',
    helios: 'Helios',
    hellobank: 'Hello bank!',
    ing: 'ING France',
    kiwibank: 'Kiwibank',
    kolb: 'Banque Kolb',
    kraken: 'Kraken',
    laydernier: 'Banque Laydernier',
    lcl: 'LCL',
    lendosphere: 'Lendosphere',
    lita: 'LITA.co',
    mafrenchbank: 'Ma French Bank',
    milleis: 'Milleis',
    n26: 'N26',
    nef: 'La Nef',
    nuger: 'Banque Nuger',
    oney: 'Oney',
    paypal: 'PayPal',
    primonialreim: 'Primonial REIM',
    rhonealpe: 'Banque Rhône-Alpes',
    smc: 'Société Marseillaise de Crédit',
    societegenerale: 'Société Générale',
    tarneaud: 'Banque Tarneaud',
    themisbanque: 'Themis Banque',
    tiime: 'Tiime',
    transatplan: 'Banque Transatlantique Épargne Salariale',
    vicseccard: 'Victoria’s Secret Angel Card',
    yomoni: 'Yomoni',
  },
  retail: {
    amazon: 'Amazon',
    deliveroo: 'Deliveroo',
    ladresse: 'L’Adresse',
    ldlc: 'LDLC',
    lucca: 'Lucca',
    materielnet: 'Materiel.net',
    payfit: 'PayFit',
    sohappy: 'So Happy',
  },
};

/** Each module, with its bank's name. */
export const knownBanks = Object.entries(NAMES.bank ?? {});

export interface Label {
  name: string;
  category: ConnectorCategory;
  /** The type of a document that the module does not call a bill or a payslip. */
  papers?: 'tax';
}

export function labelOf({ module, description, banks }: Service): Label {
  for (const [category, names] of Object.entries(NAMES) as [
    ConnectorCategory,
    Record<string, string>,
  ][]) {
    const name = names[module];
    if (name) return { name, category, ...(module === 'impotsgouvfrpar' && { papers: 'tax' }) };
  }
  return { name: description, category: banks ? 'bank' : 'retail' };
}
