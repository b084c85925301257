import { describe, expect, it } from 'vitest';

import { summarizeCsv } from '../../../../../test/statements/parseTestStatement';

// The rows are invented. A bank's name marks an approximation of its export.
describe('German-language layouts', () => {
  it('takes the original amount beside a euro amount (N26)', () => {
    const csv = `
      "Booking Date","Value Date","Partner Name","Partner Iban",Type,"Payment Reference","Account Name","Amount (EUR)","Original Amount","Original Currency","Exchange Rate"
      2025-03-14,2025-03-14,"Cafe Amsel",,Presentment,,"Main Account",-11.2,12.0,USD,0.93
      2025-03-15,2025-03-15,"Lindwerk AG",DE02120300000000202051,"Credit Transfer",Gehalt,"Main Account",2100,,,`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -11.20 EUR Cafe Amsel (-12.00 USD)',
      '2025-03-15 2100.00 EUR Lindwerk AG',
    ]);
  });

  it('reads a foreign currency column named "Fremdwährung" (N26, German)', () => {
    const csv = `
      "Datum","Empfänger","Kontonummer","Transaktionstyp","Verwendungszweck","Kategorie","Betrag (EUR)","Betrag (Fremdwährung)","Fremdwährung","Wechselkurs"
      "2021-03-14","Kiosk Nord","","MasterCard Zahlung","","Shopping","-4.6","-5.0","CHF","1.08"
      "2021-03-15","Sparda Filiale 12","","MasterCard Zahlung","","Bargeld","-50.0","-50.0","EUR","1.0"`;
    expect(summarizeCsv(csv)).toEqual([
      '2021-03-14 -4.60 EUR Kiosk Nord (-5.00 CHF)',
      '2021-03-15 -50.00 EUR Sparda Filiale 12 [cash]',
    ]);
  });

  it('skips a long title block and a balance before the amount (ING)', () => {
    const csv = `
      Umsatzanzeige;Datei erstellt am: 20.03.2025 10:12

      IBAN;DE02 5001 0517 0137 0750 30
      Kontoname;Girokonto
      Zeitraum;01.03.2025 - 20.03.2025
      Saldo;1.234,56;EUR

      In der CSV-Datei finden Sie alle bereits gebuchten Umsätze, keine vorgemerkten.

      Buchung;Valuta;Auftraggeber/Empfänger;Buchungstext;Verwendungszweck;Saldo;Währung;Betrag;Währung
      18.03.2025;18.03.2025;VISA BAECKEREI AMMER;Lastschrift;NR XXXX 1234 KAUFUMSATZ;1.234,56;EUR;-3,80;EUR
      17.03.2025;17.03.2025;Bargeldauszahlung VISA Card;Lastschrift;NR XXXX 1234;1.238,36;EUR;-100,00;EUR`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-18 -3.80 EUR VISA BAECKEREI AMMER',
      '2025-03-17 -100.00 EUR Bargeldauszahlung VISA Card [cash]',
    ]);
  });

  it('reads one-digit dates, and an amount beside debit and credit columns (Postbank)', () => {
    const csv = `
      Umsätze
      Konto;Filial-/Kontonummer;IBAN;Währung
      Giro plus;123 4567890 00;DE02100100100006820101;EUR
      1.3.2025 - 31.3.2025
      Letzter Kontostand;;;;1.000,00;EUR
      Buchungstag;Wert;Umsatzart;Begünstigter / Auftraggeber;Verwendungszweck;IBAN / Kontonummer;BIC;Kundenreferenz;Mandatsreferenz;Gläubiger ID;Fremde Gebühren;Betrag;Abweichender Empfänger;Anzahl der Aufträge;Anzahl der Schecks;Soll;Haben;Währung
      3.3.2025;3.3.2025;SEPA Lastschrift;Stadtwerke Ulmenau;Abschlag;DE02120300000000202051;;1;M1;DE98ZZZ09999999999;;-89;;;;-89;;EUR
      28.3.2025;28.3.2025;SEPA Überweisung;Lindwerk AG;Lohn;;;;;;;2.400,5;;;;;2.400,5;EUR
      Kontostand;31.3.2025;;;3.311,50;EUR`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-03 -89.00 EUR Stadtwerke Ulmenau',
      '2025-03-28 2400.50 EUR Lindwerk AG',
    ]);
  });

  it('reads a debit and credit pair without an amount (Deutsche Bank)', () => {
    const csv = `
      Buchungstag;Wert;Umsatzart;Begünstigter / Auftraggeber;Verwendungszweck;IBAN;BIC;Fremde Gebühren;Betrag;Abweichender Empfänger;Soll;Haben;Währung
      14.03.2025;14.03.2025;"Kartenzahlung";;Blumen Eiche//Ulm/DE;;;;;;-15,00;;EUR
      17.03.2025;17.03.2025;"SEPA-Gutschrift von";Lindwerk AG;Lohn;;;;;;;1.900,00;EUR`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -15.00 EUR Blumen Eiche//Ulm/DE',
      '2025-03-17 1900.00 EUR Lindwerk AG',
    ]);
  });

  it("ignores the holder's own account columns (Volksbank)", () => {
    const csv = `
      Bezeichnung Auftragskonto;IBAN Auftragskonto;BIC Auftragskonto;Bankname Auftragskonto;Buchungstag;Valutadatum;Name Zahlungsbeteiligter;IBAN Zahlungsbeteiligter;BIC (SWIFT-Code) Zahlungsbeteiligter;Buchungstext;Verwendungszweck;Betrag;Waehrung;Saldo nach Buchung;Bemerkung;Kategorie;Steuerrelevant;Glaeubiger ID;Mandatsreferenz
      Privatkonto;DE02120300000000202051;GENODEF1XXX;Volksbank Ulmenau;19.03.2025;19.03.2025;Radladen Kiebitz;DE02500105170137075030;INGDDEFFXXX;Kartenzahlung girocard;Danke;-24,90;EUR;975,10;;Sonstiges;;;`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-19 -24.90 EUR Radladen Kiebitz']);
  });

  it('reads S and H marks in an unnamed column (Volksbank, older)', () => {
    const csv = `
      "Buchungstag";"Valuta";"Auftraggeber/Zahlungsempfänger";"Empfänger/Zahlungspflichtiger";"Konto-Nr.";"IBAN";"Vorgang/Verwendungszweck";"Währung";"Umsatz";" "
      "19.03.2019";"19.03.2019";"Erika Muster";"Radladen Kiebitz";"";"";"Lastschrift";"EUR";"24,90";"S"
      "20.03.2019";"20.03.2019";"Erika Muster";"Lindwerk AG";"";"";"Lohn";"EUR";"1.900,00";"H"
      "01.03.2019";;;;;;"Anfangssaldo";"EUR";"100,00";"H"
      "31.03.2019";;;;;"Endsaldo";;"EUR";"1.975,10";"H"`;
    expect(summarizeCsv(csv)).toEqual([
      '2019-03-19 -24.90 EUR Radladen Kiebitz',
      '2019-03-20 1900.00 EUR Lindwerk AG',
    ]);
  });

  it('puts the booking text before the transaction type (Commerzbank)', () => {
    const csv = `
      Buchungstag;Wertstellung;Umsatzart;Buchungstext;Betrag;Währung;Auftraggeberkonto;Bankleitzahl Auftraggeberkonto;IBAN Auftraggeberkonto;Kategorie
      14.03.2025;14.03.2025;Lastschrift;Apotheke am Markt Kartenzahlung;-8,45;EUR;123456700;20040000;DE02200400000123456700;Gesundheit`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -8.45 EUR Apotheke am Markt Kartenzahlung']);
  });

  it('prefers the receipt date of a card statement (DKB Visa)', () => {
    const csv = `
      "Kreditkarte:";"4998********1234";
      "Saldo:";"-120.50 EUR";
      "Datum:";"20.03.2022";
      "Umsatz abgerechnet und nicht im Saldo enthalten";"Wertstellung";"Belegdatum";"Beschreibung";"Betrag (EUR)";"Ursprünglicher Betrag";
      "Ja";"16.03.2022";"15.03.2022";"HOTEL FJORD OSLO";"-120,50";"-1.190,00 NOK";`;
    expect(summarizeCsv(csv)).toEqual(['2022-03-15 -120.50 EUR HOTEL FJORD OSLO (-1190.00 NOK)']);
  });

  it('reads a card table under an account table with other columns (comdirect)', () => {
    const csv = `
      "Umsätze Girokonto";"Zeitraum: 30 Tage";
      "Buchungstag";"Wertstellung (Valuta)";"Vorgang";"Buchungstext";"Umsatz in EUR";
      "14.03.2025";"14.03.2025";"Auszahlung GAA";"Auftraggeber: Bank Ulmenau Marktplatz";"-50,00";
      "Umsätze Visa-Karte";"Zeitraum: 30 Tage";
      "Buchungstag";"Umsatztag";"Vorgang";"Referenz";"Buchungstext";"Umsatz in EUR";
      "18.03.2025";"17.03.2025";"Visa-Umsatz";"100200300";"KINO LICHTBURG";"-22,00";`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -50.00 EUR Auftraggeber: Bank Ulmenau Marktplatz [cash]',
      '2025-03-17 -22.00 EUR KINO LICHTBURG',
    ]);
  });

  it('reads the billed amount of a credit card (Sparkasse)', () => {
    const csv = `
      "Umsatz getätigt von";"Belegdatum";"Buchungsdatum";"Originalbetrag";"Originalwährung";"Umrechnungskurs";"Buchungsbetrag";"Buchungswährung";"Transaktionsbeschreibung";"Transaktionsbeschreibung Zusatz";"Buchungsreferenz";"Gebührenschlüssel";"Länderkennzeichen"
      "5232 **** **** 1234";"14.03.25";"17.03.25";"-20,00";"USD";"1,08";"-18,52";"EUR";"NIMBUS APPS";"SAN JOSE";"1234";"";""`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -18.52 EUR NIMBUS APPS (-20.00 USD)']);
  });

  it('reads a file without a header, with an account number first (easybank)', () => {
    const csv = `
      AT611904300234573201;Bezahlung Karte MC/000001 BILLA DANKT 1234;14.03.2025;14.03.2025;-23,10;EUR
      AT611904300234573201;Gehalt Lindwerk;28.03.2025;28.03.2025;+2.100,00;EUR`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -23.10 EUR Bezahlung Karte MC/000001 BILLA DANKT 1234',
      '2025-03-28 2100.00 EUR Gehalt Lindwerk',
    ]);
  });

  it('reads apostrophes as group separators (PostFinance)', () => {
    const csv = `
      Datum von:;="01.03.2025"
      Konto:;="CH9300762011623852957"
      Währung:;="CHF"

      Datum;Bewegungstyp;Avisierungstext;Gutschrift in CHF;Lastschrift in CHF;Label;Kategorie
      14.03.2025;Buchung;"KAUF/DIENSTLEISTUNG MIGROS BERN";;-45.3;;Einkaufen
      25.03.2025;Buchung;"GUTSCHRIFT LINDWERK";5'200.00;;;Einkommen
      Disclaimer:
      Der Dokumentinhalt wurde durch Filtereinstellungen generiert.`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -45.30 CHF KAUF/DIENSTLEISTUNG MIGROS BERN',
      '2025-03-25 5200.00 CHF GUTSCHRIFT LINDWERK',
    ]);
  });

  it('joins numbered description columns (UBS)', () => {
    const csv = `
      Abschlussdatum;Abschlusszeit;Buchungsdatum;Valutadatum;Währung;Belastung;Gutschrift;Einzelbetrag;Saldo;Transaktions-Nr.;Beschreibung1;Beschreibung2;Beschreibung3;Fussnoten;
      2025-03-14;12:01:10;2025-03-15;2025-03-14;CHF;-18.40;;;981.60;9930574BN1;Coop Pronto;Zahlung Debitkarte;;;
      2025-03-16;09:00:00;;2025-03-16;CHF;-100.00;;;881.60;9930574BN2;Bahnhof Bern;Bezug UBS Bancomat;;;`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -18.40 CHF Coop Pronto',
      '2025-03-16 -100.00 CHF Bahnhof Bern [cash]',
    ]);
  });

  it('reads a combined debit and credit column (Raiffeisen Schweiz)', () => {
    const csv = `
      IBAN;Booked At;Text;Credit/Debit Amount;Balance;Valuta Date
      CH9300762011623852957;2025-03-14 00:00:00.0;Einkauf Volg;-12.5;987.5;2025-03-14 00:00:00.0`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -12.50 Einkauf Volg']);
  });

  it('flips a card statement with positive purchases (American Express)', () => {
    const csv = `
      Datum,Beschreibung,Karteninhaber,Konto #,Betrag
      14/03/2025,HOTEL SEEBLICK,ERIKA MUSTER,-11007,"120,00"
      20/03/2025,ZAHLUNG/ÜBERWEISUNG ERHALTEN BESTEN DANK,ERIKA MUSTER,-11007,"-300,00"`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -120.00 HOTEL SEEBLICK',
      '2025-03-20 300.00 ZAHLUNG/ÜBERWEISUNG ERHALTEN BESTEN DANK',
    ]);
  });

  it('takes the net amount and skips a denied payment (PayPal)', () => {
    const csv = `
      "Datum","Uhrzeit","Zeitzone","Name","Typ","Status","Währung","Brutto","Gebühr","Netto","Absender E-Mail-Adresse","Empfänger E-Mail-Adresse","Transaktionscode","Guthaben"
      "14.03.2025","10:00:00","CET","Buchladen Eule","PayPal Express-Zahlung","Abgeschlossen","EUR","-19,90","0,00","-19,90","a@example.com","b@example.com","1AB23456CD789012E","-19,90"
      "15.03.2025","10:00:00","CET","Max Muster","Handyzahlung","Abgeschlossen","EUR","50,00","-1,60","48,40","c@example.com","a@example.com","2AB23456CD789012E","28,50"
      "16.03.2025","10:00:00","CET","Spiele GmbH","Website-Zahlung","Abgelehnt","EUR","-5,00","0,00","-5,00","a@example.com","d@example.com","3AB23456CD789012E","28,50"`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -19.90 EUR Buchladen Eule',
      '2025-03-15 48.40 EUR Max Muster',
    ]);
  });

  it('adds a separate fee (Revolut)', () => {
    const csv = `
      Art,Produkt,Datum des Beginns,Datum des Abschlusses,Beschreibung,Betrag,Gebühr,Währung,Status,Kontostand
      Geldautomat,Giro,2025-03-14 10:00:00,2025-03-15 10:00:00,Euronet,-200.00,2.00,EUR,ABGESCHLOSSEN,98.00
      Kartenbezahlung,Giro,2025-03-16 10:00:00,,Taxi Ulm,-9.00,0.00,EUR,STORNIERT,`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -202.00 EUR Euronet [cash]']);
  });
});
