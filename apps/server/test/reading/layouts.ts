// Invented documents in the layouts that billers use, each with what a person reads in it:
// issuer, amount, currency and date.
export const layouts: Record<string, [string, unknown[]]> = {
  'a telecom bill with a previous balance': [
    `# Votre facture mobile | | Mme Lise Garnier
     n° de client : 0042 118 | | 8 rue des Lilas
     date de facture : 05/03/26 | | 44000 Nantes
     prochaine facture vers le 05/04/26

     Forfait 100 Go | 16,66 | 19,99
     Total HT | 16,66 €
     TVA 20 % | 3,33 €
     Total TTC | 19,99 €
     Solde précédent | 24,99 €
     Montant prélevé le 15/03/2026 | 44,98 €

     Nuance Mobile, SA au capital de 1 000 000 € - RCS Paris 400 000 000`,
    ['Nuance Mobile', 1999, 'EUR', '2026-03-05'],
  ],
  'an energy bill with sections and instalments': [
    `# Facture du 1er février 2026
     Période du 01/02/2025 au 31/01/2026

     Total Électricité TTC | 812,40 €
     Total Gaz TTC | 421,60 €
     Facture TTC | 1 234,00 €
     Montants déjà prélevés | -1 100,00 €
     Total à payer | 134,00 €
     Prochain prélèvement le 10/03/2026 | 105,00 €

     Lumen Énergie - SAS au capital de 50 000 euros`,
    ['Lumen Énergie', 123400, 'EUR', '2026-02-01'],
  ],
  'sections that are each called the total': [
    `# Facture n° 88 du 12 janv. 2026
     Abonnements
     Total TTC | 30,00 €
     Consommations
     Total TTC | 4,50 €
     Net à payer | 34,50 €`,
    [null, 3450, 'EUR', '2026-01-12'],
  ],
  'a software receipt': [
    `# Receipt
     Invoice number | 7F2A-0004
     Date paid | March 4, 2026

     Quillstack, Inc. | Bill to
     548 Market Street | Harbor Books Ltd
     San Francisco, CA 94104 | 12 Quay Road
     support@quillstack.com | Bristol BS1 4DJ

     # $1,296.00 paid on March 4, 2026
     Description | Qty | Unit price | Amount
     Team plan | 12 | $100.00 | $1,200.00
     | | Subtotal | $1,200.00
     | | Tax (8%) | $96.00
     | | Total | $1,296.00
     | | Amount paid | $1,296.00`,
    ['Quillstack, Inc.', 129600, 'USD', '2026-03-04'],
  ],
  'a paid invoice with nothing due': [
    `Fenwick Cycles Ltd | | # INVOICE
     2 Mill Lane, York YO1 7HH | | Invoice date | Due date
     | | 03/04/2026 | 03/05/2026

     Subtotal | £200.00
     VAT 20% | £40.00
     Total | £240.00
     Payment | -£240.00
     Balance due | £0.00`,
    ['Fenwick Cycles Ltd', 24000, 'GBP', '2026-04-03'],
  ],
  'an American utility statement': [
    `Ridge Water Co. | | # Your bill
     Dayton, OH 45402 | | Statement date: 03/04/2026

     Previous balance | $80.10
     Payments received | ($50.00)
     Total current charges | $64.25
     Total amount due | $94.35`,
    ['Ridge Water Co.', 6425, 'USD', '2026-03-04'],
  ],
  'a hotel folio with a deposit': [
    `Hôtel des Dunes | | # Facture
     1 quai Sud, 17000 La Rochelle | | La Rochelle, le 9 août 2026
     Arrivée : 07/08/2026 | Départ : 09/08/2026

     Date | Désignation | Total TTC
     07/08/2026 | Chambre | 110,00
     08/08/2026 | Chambre | 110,00

     Total | | 220,00 EUR
     Arrhes versées | | 60,00 EUR
     Reste à payer | | 160,00 EUR`,
    ['Hôtel des Dunes', 22000, 'EUR', '2026-08-09'],
  ],
  'a credit note that names its invoice': [
    `# Avoir n° AV-12
     Vendu par : Maison Perrot
     Sur facture n° F-80 du 02/05/2026
     Date : 20/05/2026

     Total TTC | 45,90 €`,
    ['Maison Perrot', -4590, 'EUR', '2026-05-20'],
  ],
  'a shop with a row of totals and an order date': [
    `# Facture
     Date de la commande | 28.10.2026
     Date de la facture | 02.11.2026

     Total HT | Total TVA | Total TTC
     1.000,00 € | 200,00 € | 1.200,00 €`,
    [null, 120000, 'EUR', '2026-11-02'],
  ],
  'a total that is before tax': [
    `# Invoice
     Date: 14-Feb-26
     Total | CHF 1'000.00
     VAT 8.1% | CHF 81.00
     | CHF 1'081.00`,
    [null, 108100, 'CHF', '2026-02-14'],
  ],
  'a total on the last of many pages': [
    `# Invoice
     Issued on 2026-06-30 ${'--- Call | 0.10'.repeat(20)} ---
     Grand total (incl. GST) | $52.00
     ABN 11 222 333 444`,
    [null, 5200, 'AUD', '2026-06-30'],
  ],
  'a total in a sentence': [
    `# Votre facture
     Émise le mardi 3 mars 2026
     Le montant de votre facture est de 29€99, dont TVA 5,00 €`,
    [null, 2999, 'EUR', '2026-03-03'],
  ],
  'a date that could be either way round': [
    `# Invoice
     Date: 03/04/2026
     Total | $10.00`,
    [null, 1000, 'USD', null],
  ],
  'a balance with no total of its own': [
    `# Invoice
     Due date: 30 April 2026
     Previous balance | £40.00
     Amount due | £95.00`,
    [null, null, null, null],
  ],
  'totals that disagree': [
    `# Facture
     Total TTC | 80,00 €
     Total TTC | 95,00 €`,
    [null, null, null, null],
  ],
  'only a column of items': [
    `# Facture
     Désignation | Total TTC
     Lampe | 40,00 €
     Livraison offerte dès 60,00 €`,
    [null, null, null, null],
  ],
  'a discount after the total': [
    `# Invoice
     Invoice date: 5 May 2026
     Total | £50.00
     Discount | -£5.00
     Amount due | £45.00`,
    [null, 4500, 'GBP', '2026-05-05'],
  ],
  'delivery after the total': [
    `# Facture
     Date : 05/05/2026
     Total TTC | 100,00 €
     Frais de port | 6,00 €
     Total | 106,00 €`,
    [null, 10600, 'EUR', '2026-05-05'],
  ],
  'a sole trader who charges no VAT': [
    `Jean Martin EI
     2 rue Haute 31000 Toulouse
     # FACTURE N°12
     Le 3 avril 2026
     Total HT | 800,00 €
     TVA non applicable, art. 293 B du CGI`,
    ['Jean Martin EI', 80000, 'EUR', '2026-04-03'],
  ],
  instalments: [
    `# Facture
     Date : 05/05/2026
     Montant total | 600,00 €
     Payable en 3 fois
     Montant à payer le 05/06/2026 | 200,00 €
     Montant à payer le 05/07/2026 | 200,00 €`,
    [null, 60000, 'EUR', '2026-05-05'],
  ],
  'one instalment and no total': [
    `# Facture
     Date : 05/05/2026
     Canapé | 600,00 €
     Paiement en 3 mensualités
     Montant à payer | 200,00 €`,
    [null, null, null, '2026-05-05'],
  ],
  'the total of the last bill': [
    `# Your bill
     Bill date | 21 May 2026
     Your last bill
     Total | £61.00
     Payment | -£61.00
     This month
     Broadband | £58.00
     Total due | £58.00`,
    [null, 5800, 'GBP', '2026-05-21'],
  ],
  'a total of hours': [
    `# Invoice
     Issued: 1 Oct 2026
     Audit | 7.50
     Training | 5.00
     Total | 12.50
     Please remit | $1,250.00`,
    [null, null, null, '2026-10-01'],
  ],
  'a currency that is not known, billed to a French buyer': [
    `# Facture du 9 mars 2026
     Client : SIRET 123 456 789
     Total TTC | 1 200,00 DH`,
    [null, null, null, '2026-03-09'],
  ],
  'a short year that runs into the amount': [
    `# Facture du 9 mai 2026
     Abonnement | 145,00 €
     Total à payer avant le 30 mai 26 145,00 €`,
    [null, null, null, '2026-05-09'],
  ],
  'a total that a gesture brings down to nothing': [
    `# Facture du 9 mars 2026
     Total | 19,99 €
     Geste commercial | -19,99 €
     Total TTC | 0,00 €`,
    [null, null, null, '2026-03-09'],
  ],
  'a row for each tax rate, with a gap in one': [
    `# Facture du 9 mars 2026
     Port | Total HT | TVA | Total TTC
     5,00 | 105,00 | 21,00 | 126,00 €
     | 40,00 | 2,20 | 42,20 €
     5,00 | 145,00 | 23,20 | 168,20 €`,
    [null, null, null, '2026-03-09'],
  ],
  'widely spaced letters': [
    `# I N V O I C E
     D AT E | 14 Aug 2026
     T O TA L | £ 1 , 0 8 0 . 0 0`,
    [null, 108000, 'GBP', '2026-08-14'],
  ],
  'dashes between labels and values': [
    `# Invoice
     Date - 21 May 2026
     Total - £58.00`,
    [null, 5800, 'GBP', '2026-05-21'],
  ],
};
