import { describe, expect, it } from 'vitest';

import { summarizeCsv } from '../../../../../test/statements/parseTestStatement';

// The rows are invented. A bank's name marks an approximation of its export.
describe('French layouts', () => {
  it('skips an account line above rows without a header (BNP Paribas)', () => {
    const csv = `
      "Compte de chèques";"Compte de ch&egrave;ques";****1234;20/03/2025;;1 234,56
      14/03/2025;PAIEMENT CB;FACTURE CARTE;DU 130325 BOULANGERIE DUPAIN CARTE 4974XXXX1234;-4,10
      17/03/2025;RETRAIT DAB;RETRAIT;RETRAIT DAB 16/03/25 PARIS OPERA;-60,00
      18/03/2025;VIREMENT;VIR RECU;VIR SEPA RECU /DE ATELIERS MERLE;1 900,00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -4.10 DU 130325 BOULANGERIE DUPAIN CARTE 4974XXXX1234',
      '2025-03-17 -60.00 RETRAIT DAB 16/03/25 PARIS OPERA [cash]',
      '2025-03-18 1900.00 VIR SEPA RECU /DE ATELIERS MERLE',
    ]);
  });

  it('skips a summary line with dates and amounts above the header (Société Générale)', () => {
    const csv = `
      ="0012300050001234";01/03/2025;20/03/2025;2;20/03/2025;1234,56 EUR

      Date de l'opération;Libellé;Détail de l'écriture;Montant de l'opération;Devise
      14/03/2025;CARTE X1234 13/03 ;CARTE X1234 13/03 FLEURS IRIS;-15,00;EUR`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -15.00 EUR CARTE X1234 13/03']);
  });

  it("reads signed debit and credit columns (Caisse d'Épargne)", () => {
    const csv = `
      Date de comptabilisation;Libelle simplifie;Libelle operation;Reference;Informations complementaires;Type operation;Categorie;Sous categorie;Debit;Credit;Date operation;Date de valeur;Pointage operation
      15/03/2025;FLEURS IRIS;CB FLEURS IRIS FACT 130325;;;Carte bancaire;Shopping;Cadeaux;-15,00;;13/03/2025;15/03/2025;0
      18/03/2025;ATELIERS MERLE;VIR SEPA ATELIERS MERLE;REF1;Salaire;Virement recu;Revenus;Salaires;;+1900,00;18/03/2025;18/03/2025;0`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-13 -15.00 FLEURS IRIS', '2025-03-18 1900.00 ATELIERS MERLE']);
  });

  it("takes the currency from the amount's name (La Banque Postale)", () => {
    const csv = `
      Numéro Compte   ;1234567A020
      Compte tenu en  ;euros
      Date            ;20/03/2025
      Solde (EUROS)   ;1234,56
      Solde (FRANCS)  ;8098,18

      Date;Libellé;Montant(EUROS);Montant(FRANCS)
      14/03/2025;"ACHAT CB FLEURS IRIS 13.03.25";-15,00;-98,39`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -15.00 EUR ACHAT CB FLEURS IRIS 13.03.25']);
  });

  it('reads a description after the amounts (Crédit Mutuel)', () => {
    const csv = `
      Date;Date de valeur;Débit;Crédit;Libellé;Solde
      14/03/2025;14/03/2025;-15,00;;PAIEMENT CB 1303 FLEURS IRIS;985,00`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -15.00 PAIEMENT CB 1303 FLEURS IRIS']);
  });

  it('skips a closing balance that has no label (LCL)', () => {
    const csv = `
      14/03/2025;-15,00;Carte;;CB FLEURS IRIS 13/03/25;;0;Divers
      18/03/2025;1900,00;Virement;;;VIREMENT ATELIERS MERLE;;
      20/03/2025;1234,56;;00700 012345A`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -15.00 CB FLEURS IRIS 13/03/25',
      '2025-03-18 1900.00 VIREMENT ATELIERS MERLE',
    ]);
  });

  it('skips a reverted payment (Revolut)', () => {
    const csv = `
      Type,Produit,Date de début,Date de fin,Description,Montant,Frais,Devise,État,Solde
      Paiement par carte,Valeur actuelle,2025-03-14 10:00:00,2025-03-15 10:00:00,Fleurs Iris,-15.00,0.00,EUR,TERMINÉ,85.00
      Paiement par carte,Valeur actuelle,2025-03-16 10:00:00,,Taxi Bleu,-9.00,0.00,EUR,RENVOYÉ,
      Paiement par carte,Valeur actuelle,2025-03-17 10:00:00,,Cinéma Rex,-11.00,0.00,EUR,EN ATTENTE,`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -15.00 EUR Fleurs Iris',
      '2025-03-17 -11.00 EUR Cinéma Rex [pending]',
    ]);
  });

  it('reads a business account with tax and local amounts (Qonto)', () => {
    const csv = `
      Statut;Date de la valeur (UTC);Date de l'opération (UTC);Montant total (TTC);Débit;Crédit;Solde;Devise;Montant total (TTC) (local);Devise (local);Montant total de la TVA;Nom du compte;Nom de la contrepartie;Méthode de paiement
      Exécuté;15-03-2025 08:00:00;14-03-2025 10:00:00;-18,52;18,52;;981,48;EUR;-20,00;USD;0,00;Principal;Nimbus Apps;Carte`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -18.52 EUR Nimbus Apps (-20.00 USD)']);
  });
});
