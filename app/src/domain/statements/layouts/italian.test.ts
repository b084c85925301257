import { describe, expect, it } from 'vitest';

import { summarizeCsv } from '../../../../../test/statements/parseTestStatement';

// The rows are invented. A bank's name marks an approximation of its export.
describe('Italian layouts', () => {
  it('reads "Valuta" as the currency (Intesa Sanpaolo)', () => {
    const csv = `
      Conti e Carte:;Conto 1000/00001234
      Data inizio periodo:;01/03/2025
      Data;Operazione;Dettagli;Conto o carta;Contabilizzazione;Categoria;Valuta;Importo
      14/03/2025;Forno Upupa;Pagamento Su POS FORNO UPUPA;Conto 1000/00001234;CONTABILIZZATO;Generi alimentari;EUR;-7,40
      15/03/2025;Prelievo Sportello Banca Del Gruppo;Effettuato il 15/03;Conto 1000/00001234;NON CONTABILIZZATO;Prelievi;EUR;-100,00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -7.40 EUR Forno Upupa',
      '2025-03-15 -100.00 EUR Prelievo Sportello Banca Del Gruppo [cash] [pending]',
    ]);
  });

  it('reads "Valuta" as a date (UniCredit)', () => {
    const csv = `
      Data Registrazione;Valuta;Causale;Descrizione;Importo (EUR);
      14.03.2025;13.03.2025;043;PAGAMENTO PAGOBANCOMAT FORNO UPUPA;-7,40;
      17.03.2025;17.03.2025;043;ATM MILANO BIGLIETTI;-2,20;`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -7.40 EUR PAGAMENTO PAGOBANCOMAT FORNO UPUPA',
      '2025-03-17 -2.20 EUR ATM MILANO BIGLIETTI',
    ]);
  });

  it('skips dated balances between signed columns (ING Italia)', () => {
    const csv = `
      DATA CONTABILE;DATA VALUTA;USCITE;ENTRATE;CAUSALE;DESCRIZIONE OPERAZIONE
      01/03/2025;;;+1.000,00;;Saldo iniziale
      14/03/2025;13/03/2025;-7,40;;Pagamento Carta;Operazione Mastercard presso FORNO UPUPA
      31/03/2025;;;+992,60;;Saldo finale`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -7.40 Operazione Mastercard presso FORNO UPUPA']);
  });

  it('reads "Dare" and "Avere" with a symbol before the sign (BPER)', () => {
    const csv = `
      Data operazione;Data valuta;Descrizione;Dare;Avere
      14 marzo 2025;14 marzo 2025;Trattoria Gelso;€ -48,50;
      27 marzo 2025;27 marzo 2025;Stipendio Larice;;€ 1.876,35
      ;;Totale;€ -48,50;€ 1.876,35`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -48.50 EUR Trattoria Gelso',
      '2025-03-27 1876.35 EUR Stipendio Larice',
    ]);
  });

  it('flips a card statement that has only purchases (Nexi)', () => {
    const csv = `
      Mese;Data;Riferimento;Categorie;Descrizione;Stato;Importo originale;Divisa;Importo (€);Cambio applicato;Commissione Nexi (€)
      Marzo;14/03/2025;74935001;Ristoranti;Trattoria Gelso;;;;48,50;;
      Marzo;16/03/2025;74935002;Viaggi;Hotel Fjord;;1.190,00;NOK;102,00;11,66;`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -48.50 EUR Trattoria Gelso',
      '2025-03-16 -102.00 EUR Hotel Fjord (-1190.00 NOK)',
    ]);
  });

  it('skips a cancelled payment (Revolut)', () => {
    const csv = `
      Tipo,Prodotto,Data di inizio,Data di completamento,Descrizione,Importo,Costo,Valuta,State,Saldo
      Pagamento con carta,Attuale,2025-03-14 10:00:00,2025-03-15 10:00:00,Forno Upupa,-7.40,0.10,EUR,COMPLETATO,92.50
      Pagamento con carta,Attuale,2025-03-16 10:00:00,,Taxi,-9.00,0.00,EUR,OPERAZIONE ANNULLATA,`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -7.50 EUR Forno Upupa']);
  });
});
