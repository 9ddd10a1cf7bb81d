// Invented documents in the layouts of French billers and offices, each with what a person reads
// in it: issuer, amount, currency, date, and the type where it is no invoice.
export const frenchLayouts: Record<string, [string, unknown[]]> = {
  'an electricity bill with its contacts down the side': [
    `NOUS CONTACTER | | M. GARNIER PAUL
     N° client : 6 010 000 000 | | 8 RUE DES LILAS
     Par internet | | 44000 NANTES
     voltalis-ouest.fr | # Facture du 12/01/2026
     Par courrier | N° 34 000 000 001
     VOLTALIS OUEST SERVICE CLIENTS | Electricité (relevé Enedis) | 142,10 €
     TSA 21941 | TVA | 24,06 €
     62978 ARRAS CEDEX 9 | Facture TTC | 166,16 €
     Urgence dépannage (Enedis) | Solde antérieur | 20,00 €
     Lieu de consommation | Montant total | # 186,16 €
     8 RUE DES LILAS | Prélevé le 27/01/2026
     Titulaire du contrat | Prochaine facture vers le 12/03/2026
     GARNIER PAUL | Médiateur : www.energie-mediateur.fr`,
    ['VOLTALIS OUEST', 16616, 'EUR', '2026-01-12'],
  ],
  'a phone bill whose total is a debit': [
    `Vos coordonnées | # Votre facture | total du montant prélevé
     MME LISE GARNIER | internet fibre | au 16.03.2026 | # 42,99 €
     8 RUE DES LILAS
     44000 NANTES | n° de facture : 02C000
     lise.garnier@orange.fr | date de facture : 05/03/26
     Nous contacter | | € HT | € TTC
     en ligne : contact.mandarine.fr | total auprès de Mandarine | 35,83 | 42,99
     Mandarine SA au capital de 10 640 226 396 € - 380 000 000 RCS Nanterre`,
    ['Mandarine', 4299, 'EUR', '2026-03-05'],
  ],
  'a water bill': [
    `Réf. client : 98-1234 | | # FACTURE
     Contacts | | N° 1060000 du 4 Juin 2026
     www.eaux-du-marais.fr | | MME GARNIER LISE
     SERVICE DE L'EAU DE VOTRE COMMUNE
     Votre abonnement | | 31,20 €
     Votre consommation | 52 m3 | 188,45 €
     # Net à payer | | # 219,65 €
     Merci de régler cette facture au plus tard le 18 juin 2026
     Chèque à l'ordre de Eaux du Marais`,
    ['Eaux du Marais', 21965, 'EUR', '2026-06-04'],
  ],
  'a marketplace invoice': [
    `| | # Facture
     | | Payé
     LISE GARNIER | | Vendu par Bazar du Nord
     8 RUE DES LILAS | | Date de la facture/Date de la livraison | 02.03.2026
     NANTES, 44000 | | Numéro de la facture | FR61
     | | Total à payer | 35,98 €
     Date de la commande | 28.02.2026
     Description | Qté | Prix unitaire TTC | Total TTC
     Câble Apple | 2 | 17,99 € | 35,98 €
     | Facture Total | | 35,98 €`,
    ['Bazar du Nord', 3598, 'EUR', '2026-03-02'],
  ],
  'an artisan with a deposit taken off': [
    `# Menuiserie Le Goff | | M. et Mme Garnier
     12 route de Vannes | | 8 rue des Lilas
     56400 Auray | | 44000 Nantes
     Tél : 02 97 00 00 00
     # Facture
     Numéro | Date | Code client | Date échéance
     FA0042 | 03/02/2026 | CL007 | 03/03/2026
     Suivant devis n° DE0031 du 05/01/2026
     | | Total HT | 2 000,00
     | | Total TVA | 200,00
     | | Total TTC | 2 200,00
     | | Acomptes | 660,00
     | | Net à payer | 1 540,00 €
     Assurance décennale : MAAF, contrat n° 1234, garanties valables en France`,
    ['Menuiserie Le Goff', 220000, 'EUR', '2026-02-03'],
  ],
  'terms of payment beside a row of totals': [
    `Imprimerie du Lac | | # Facture du 31/01/2026
     | | Total HT | Total TTC
     Les règlements reçus en avance ne donnent pas lieu à escompte. | | 100,00 | 120,00

     | | Montant déjà payé | 20,00
     | | Net à payer | 100,00 €`,
    ['Imprimerie du Lac', 12000, 'EUR', '2026-01-31'],
  ],
  'a rent receipt': [
    `# Quittance de loyer
     Bailleur : | | Locataire :
     SCI Les Tilleuls | | Lise Garnier
     3 rue Haute | | 8 rue des Lilas
     Période du 01/04/2026 au 30/04/2026
     Loyer | 620,00 €
     Provision pour charges | 45,00 €
     Total | 665,00 €
     Date du paiement : 03/04/2026
     Fait à Nantes, le 06/04/2026`,
    ['SCI Les Tilleuls', 66500, 'EUR', '2026-04-06'],
  ],
  'a till receipt': [
    `# BOULANGERIE DU PONT
     4 RUE DU PONT
     35000 RENNES
     2 CROISSANTS | 2,40
     1 TARTE | 14,00
     TOTAL | 16,40
     ESPECES | 20,00
     RENDU | 3,60
     07/03/26 08:14
     MERCI DE VOTRE VISITE`,
    ['BOULANGERIE DU PONT', 1640, 'EUR', '2026-03-07'],
  ],
  'a quote': [
    `Toitures Morvan | | # DEVIS N° 118
     6 rue du Four, 29200 Brest | | Brest, le 9 février 2026
     | | Valable jusqu'au 09/03/2026
     Total HT | 4 000,00 €
     TVA 10 % | 400,00 €
     Total TTC | 4 400,00 €
     Acompte de 30 % à la commande : 1 320,00 €, solde à réception de facture
     Bon pour accord`,
    ['Toitures Morvan', 440000, 'EUR', '2026-02-09', 'other'],
  ],
  'a payslip with yearly totals': [
    `BRASSERIE DES HALLES | | # BULLETIN DE SALAIRE
     2 place du Marché | | Période : Mars 2026
     21000 DIJON
     Siret : 00000000000000 | | Monsieur Paul GARNIER
     Matricule : 0012 | | 8 rue des Lilas
     Entrée : 01/09/2019 | | 21000 DIJON
     Salaire de base | 151.67 | 14.0000 | 2 123.38
     Salaire brut | | | 2 123.38
     Complémentaire Malakoff Humanis | | | 22.00
     Montant net social | | | 1 660.10
     Net à payer avant impôt sur le revenu | | | # 1 660.10
     Impôt sur le revenu prélevé à la source | 1 740.00 | 2.1000 | 36.54
     Net payé | | | 1 623.56
     Annuel | 6 370.14 | 5 220.00
     | | Net payé : 1 623.56 euros
     | | Paiement le 31/03/2026 par Virement`,
    ['BRASSERIE DES HALLES', 162356, 'EUR', '2026-03-31', 'payslip'],
  ],
  'an income tax notice': [
    `DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES | | # Impôt sur les revenus de 2025
     CENTRE DES FINANCES PUBLIQUES | | Avis d'impôt établi en 2026
     SIP NANTES EST | | GARNIER LISE
     Vos références | | 8 RUE DES LILAS
     Numéro fiscal : | 00 00 000 000 000 | Somme qu'il vous reste à payer
     Référence de l'avis : | 26 44 A000000 00 | # 412,00 €
     Date d'établissement : | 08/07/2026
     Date de mise en recouvrement : | 31/07/2026
     Revenu fiscal de référence : | 31 250
     Nombre de parts : | 1,00`,
    ['Direction générale des Finances publiques', 41200, 'EUR', '2026-07-08', 'tax'],
  ],
  'a premium notice': [
    `Prévoyance du Centre | | # Avis d'échéance
     1 rue Nationale | | Assurance habitation
     37000 Tours | | Tours, le 20 novembre 2026
     N° de sociétaire : 000123
     Période du 01/01/2027 au 31/12/2027
     Responsabilité civile | | 31,00 €
     Franchise | | 150,00 €
     Cotisation annuelle TTC | | 243,60 €
     Prélèvement mensuel | | 20,30 €
     Entreprise régie par le Code des assurances`,
    ['Prévoyance du Centre', 24360, 'EUR', '2026-11-20', 'insurance'],
  ],
};
