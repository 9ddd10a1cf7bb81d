// Invented French household papers, labelled as in frenchLayouts.ts.
export const frenchHousehold: Record<string, [string, unknown[]]> = {
  'a yearly settlement after monthly payments': [
    `Volta Énergie | | # Facture de régularisation du 12/03/2026
     www.volta-energie.fr | | N° 31 204 556
     Electricité (relevé Enedis) | | 912,40 €
     TVA | | 160,10 €
     Total TTC | | 1 072,50 €
     Paiements déjà effectués | | -990,00 €
     # Montant total | | 82,50 € TTC
     Prélevé le 27/03/2026`,
    ['Volta Énergie', 107250, 'EUR', '2026-03-12'],
  ],
  'a schedule of payments': [
    `Volta Énergie | | Le 12 mars 2026
     www.volta-energie.fr
     # Votre échéancier
     Date de prélèvement | Montant TTC
     05/04/2026 | 95,00 €
     05/05/2026 | 95,00 €
     Total TTC | 190,00 €
     Votre facture de régularisation vous dira le reste à payer, TVA et kWh compris.`,
    ['Volta Énergie', null, null, '2026-03-12', 'other'],
  ],
  'a payslip paid by a transfer in a sentence': [
    `# BULLETIN DE PAIE | | Période du 01/03/2026 au 31/03/2026
     CLINIQUE DES TILLEULS | | Date d'entrée : 02/09/2019
     4 rue des Forges, 58000 NEVERS
     Salaire brut | | 2 400,00
     NET A PAYER AVANT IMPOT SUR LE REVENU | | 1 871,40
     Prélèvement à la source | | 68,60
     Net après impôt | | 1 802,80
     Payé par virement bancaire le 27/03/2026`,
    ['CLINIQUE DES TILLEULS', 180280, 'EUR', '2026-03-27', 'payslip'],
  ],
  'a payslip whose net after tax has no label': [
    `CLINIQUE DES TILLEULS | | # BULLETIN DE PAIE
     4 rue des Forges, 58000 NEVERS | | Date de paiement : 27/03/2026
     Salaire brut | | 2 400,00
     NET A PAYER AVANT IMPOT SUR LE REVENU | | 1 871,40
     Impôt sur le revenu prélevé à la source | | 68,60
     Banque | | 1 802,80`,
    ['CLINIQUE DES TILLEULS', 180280, 'EUR', '2026-03-27', 'payslip'],
  ],
  'a property tax notice': [
    `DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
     # Avis de taxes foncières pour 2026
     Numéro fiscal : | 12 34 567 890 123 | Somme à payer
     Date d'établissement : | 07/08/2026 | # 1 184,00 €
     Date de mise en recouvrement : | 31/08/2026 | Date limite de paiement : 15/10/2026
     ---
     Cotisation 2025 | 1102
     Montant de votre impôt | 1184`,
    ['Direction générale des Finances publiques', 118400, 'EUR', '2026-08-07', 'tax'],
  ],
  'a tax notice with a refund': [
    `DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
     # Avis d'impôt établi en 2026
     Numéro fiscal : | 12 34 567 890 123 | Somme qui vous est remboursée
     Date d'établissement : | 08/07/2026 | # 312,00 €
     Revenu fiscal de référence : | 28 410`,
    ['Direction générale des Finances publiques', -31200, 'EUR', '2026-07-08', 'tax'],
  ],
  'a call for rent with arrears': [
    `Cabinet Berthelot | | # AVIS D'ÉCHÉANCE
     8 place Carnot, 69002 Lyon | | Lyon le 24 mars 2026
     Période du 01/04/2026 au 30/04/2026
     Solde au 23/03/2026 | | 120,00
     Loyer | | 680,00
     Provision pour charges | | 60,00
     Total de l'échéance | | 740,00
     Total à payer | | 860,00 €`,
    ['Cabinet Berthelot', 74000, 'EUR', '2026-03-24'],
  ],
  'a call for funds from a building’s manager': [
    `Syndic Bellecour | | # APPEL DE PROVISIONS
     8 place Carnot, 69002 Lyon | | Date de l'appel : 15/03/2026
     Exigible le 01/04/2026
     Charges générales | 24 000,00 | 312,00
     Fonds travaux | 1 200,00 | 15,60
     Montant de l'appel | | 327,60 €
     Solde antérieur | | 50,00 €
     Solde à régler | | 377,60 €`,
    ['Syndic Bellecour', 32760, 'EUR', '2026-03-15'],
  ],
  'a premium in a sentence, with its debits': [
    `Mutuelle du Ponant | | # Avis d'échéance 2026
     Entreprise régie par le Code des assurances | | Brest, le 2 décembre 2025
     N° de sociétaire : 123456 | Assurance habitation
     Votre cotisation pour l'année s'élève à 150,00 € TTC.
     Prélèvement du 05/01/2026 | | 50,00 €
     Prélèvement du 05/02/2026 | | 50,00 €
     Prélèvement du 05/03/2026 | | 50,00 €`,
    ['Mutuelle du Ponant', 15000, 'EUR', '2025-12-02', 'insurance'],
  ],
  'a buyer at the top and the seller in the footer': [
    `# MENUISERIE ROUX | | # FACTURE
     3 rue Haute, 38000 Grenoble | | Date : 18/05/2026
     Total TTC | | 96,00 €
     Facture émise par Forge Alpine - 9 rue Basse, 38100 Grenoble`,
    ['Forge Alpine', 9600, 'EUR', '2026-05-18'],
  ],
  'a rent receipt in sentences': [
    `# Quittance de loyer
     Propriétaire : Mme Anne Roux
     Locataire : M. Marc Petit
     Je déclare avoir reçu de M. Marc Petit la somme de six cent cinquante euros (650 €),
     au titre du loyer et des charges du 01/05/2026 au 31/05/2026.
     Émis à Nantes, le 07/05/2026`,
    ['Anne Roux', 65000, 'EUR', '2026-05-07'],
  ],
  'a bill from a town’s treasury': [
    `Commune de Valbrune | | # AVIS DES SOMMES A PAYER
     1 place de la Mairie, 24000 Valbrune | | Date d'émission du titre de recette : 09/04/2026
     Centre des Finances publiques
     Cantine de mars | 14 | 58,80
     Somme à payer | | 58,80 €`,
    ['Commune de Valbrune', 5880, 'EUR', '2026-04-09'],
  ],
  'a sole trader named only beside a registration number': [
    `# Facture n° 12 | | Date : 04/02/2026
     Agence Bleue
     5 rue du Port, 44000 Nantes
     Traduction | | 300,00 €
     Total à payer | | 300,00 €
     Claire Morel - 2 rue Haute, 35000 Rennes - SIRET 123 456 789 00012`,
    ['Claire Morel', 30000, 'EUR', '2026-02-04'],
  ],
  'a doctor’s fees': [
    `Docteur Paul Lenoir | | # Note d'honoraires
     3 rue Neuve, 35000 Rennes | | Rennes, le lundi 2 mars 2026
     Patient : Léa Girard
     Montant des honoraires | | 60,00 €
     Part obligatoire | | 21,00 €`,
    ['Docteur Paul Lenoir', 6000, 'EUR', '2026-03-02'],
  ],
  'an income tax notice with a balance left to pay': [
    `DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
     # Impôt sur les revenus de 2025
     Numéro fiscal : | 12 34 567 890 123 | Somme qu'il vous reste à payer
     Date d'établissement : | 08/07/2026 | # 640,00 €
     Cette somme sera prélevée selon cet échéancier :
     25 septembre 2026 : | 160,00 €
     26 octobre 2026 : | 160,00 €`,
    ['Direction générale des Finances publiques', 64000, 'EUR', '2026-07-08', 'tax'],
  ],
  'a receipt for a gift': [
    `Association Les Amis du Lac | | # Reçu au titre des dons
     2 quai Sud, 74000 Annecy | | Articles 200 et 238 bis du code général des impôts
     Montant du don : 50,00 €
     Fait à Annecy le 12/01/2026`,
    ['Association Les Amis du Lac', 5000, 'EUR', '2026-01-12', 'tax'],
  ],
  'a phone bill that says what was billed': [
    `Nuance Mobile | | # Votre facture mobile
     nuance-mobile.fr | | du 05/03/2026
     Montant facturé | | 19,99 €`,
    ['Nuance Mobile', 1999, 'EUR', '2026-03-05'],
  ],
  'a bill in French from outside the euro': [
    `Eaux du Lagon | | # Facture
     www.eaux-du-lagon.com | | Date de facture : 14/04/2026
     Prix en XPF
     Total TTC | | 4 200,00`,
    ['Eaux du Lagon', null, null, '2026-04-14'],
  ],
};
