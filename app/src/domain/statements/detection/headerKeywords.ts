import { createClassifier, createMatcher, toKeywordText } from '../keywords';

// A column's values decide which of these tables reads its name, so Italian "Valuta" can be a date or a currency.
// In each table the first matching entry wins.

/** Splits names such as "dateOp" and "accountBalance" into words. */
export function toHeaderText(name: string): string {
  return toKeywordText(name.replace(/([a-z]{2})([A-Z])/g, '$1 $2'));
}

export const classifyDateHeader = createClassifier([
  [
    'other',
    `due, expir*, vencimento, vencimiento, échéance, scadenza, fällig*, statement, period*, période, zeitraum,
    sort code, account, abrechnung*, arrêté, период*, період*`,
  ],
  [
    'value',
    `value, valor, valeur, val, dateval, valuta*, wertstellung*, wert, settle*, effective, interest, валютир*,
    валютув*`,
  ],
  [
    'booking',
    `post*, book*, clear*, complet*, finished, process*, buchung*, gebucht, verbucht, contab*, comptab*,
    registrazione, lançamento, fin, finalización, conclusão, abschluss, abgeschlossen, обработки, обробки,
    проводки, проведения, проведення, списания, списання, платежа, выполнения, завершення, отражения`,
  ],
  [
    'purchase',
    `transaction*, trans, txn, purchase, start*, created, operation, op, dateop, operación, operação, operazione,
    compra, achat, acquisto, transacción, transação, transazione, inicio, inizio, début, beginn*, beleg*, kauf*,
    umsatztag, umsatzdatum, transaktion*, abschlussdatum, einkauf*, авторизации, операции, операції, транзакции,
    транзакції, начала, початку`,
  ],
  [
    'date',
    'date*, *datum, data, dt, fecha*, f, day, dia, tag, jour, giorno, time*, when, дата, день, время, час',
  ],
]);

export const classifyNumberHeader = createClassifier([
  ['mcc', 'mcc, мсс, sic, merchant category code'],
  ['amountBeforeFee', 'source amount after fees'],
  ['original', 'target amount'],
  [
    'ignored',
    `rate, kurs, *kurs, taux, tasso, cambio, câmbio, cotação, курс*, cashback, cash back, кэшб*, кешб*, бонус*,
    bonus, reward*, points, pontos, puntos, miles, округлен*, округл*, round up, ursprungsbetrag, auslagenersatz,
    vat, iva, tva, mwst, tax, ндс, пдв, limit*, límite, лимит, ліміт, quantity, shares, price, target fee, id,
    number, num, no, nr, n, nº, nro, número, numéro, *nummer, номер, ref, reference, referencia, référence,
    referenz, code, código, codice, код, check, cheque, chèque, doc*, dcto, serial, parcela, cuota*, zip, postcode,
    iban, blz, bic, bsb, инн, іпн, єдрпоу, мфо, бик, кпп, year, month, digits, oficina, sucursal, agência`,
  ],
  [
    'balance',
    `*balance, bal, running total, *saldo, saldi, solde, kontostand, guthaben, disponible, disponibile, disponível, остаток,
    залишок, баланс, сальдо`,
  ],
  [
    'fee',
    `fee, fees, commission*, comisión, comisiones, comissão, frais, gebühr*, entgelt, tarifa, taxa, costo, комисси*,
    комісі*`,
  ],
  [
    'original',
    `original*, orig, origin*, origem, origen, foreign, local, target, exchange*, fremdwährung*, ursprüng*,
    extranjera, estrangeira, estera, étrangère, en devise, in valuta, in divisa, en divisa, валюте операции,
    валюті операції, валюте транзакции, валюті транзакції, operation amount, transaction currency,
    operation currency`,
  ],
  [
    'amount',
    `debit credit, credit debit, soll haben, cargo abono, entrate uscite, dare avere, приход расход,
    дебет кредит, crédito débito, débito crédito`,
  ],
  [
    'debit',
    `debit*, dr, withdraw*, paid out, money out, out, outflow*, outgoing, spent, expense*, ^charge$, ^charges$,
    soll, belastung*, ausgang, ausgänge, ausgabe*, lastschrift, auszahlung*, abgang, cargo, cargos, debe, retiro*,
    gasto*, egreso*, salida*, saída*, despesa*, addebit*, uscit*, dare, dépense*, sortie*, retrait*, расход*,
    списани*, дебет*, витрат*, видат*, списанн*`,
  ],
  [
    'credit',
    `credit*, cr, deposit*, paid in, money in, ^in$, amount in$, funds in, inflow*, incoming, received, income,
    haben, gutschrift*, eingang, eingänge, einnahme*, einzahlung*, zugang, abono*, haber, ingreso*, entrada*,
    receita*, accredit*, entrat*, avere, recette*, entrée*, dépôt*, приход*, поступлени*, зачислени*, пополнени*,
    кредит, кредиту, доход*, надходженн*, зарахуванн*, прихід, дохід`,
  ],
  [
    'accountAmount',
    `net, netto, neto, líquido, нетто, total amount, billing, billed, account currency, card currency,
    kontowährung, abrechnung*, buchungsbetrag, валюте счета, валюту счета, валюте карты, валюті картки, валюті карти, валюті рахунку,
    сумма платежа`,
  ],
  [
    'transactionAmount',
    'сумма операции, сума операції, сумма транзакции, сума транзакції, transaction amount',
  ],
  [
    'amount',
    `amount*, amt, value, sum, total, gross, cost, *betrag, umsatz, summe, brutto, wert, montant, somme, valeur,
    brut, importe, monto, cantidad, valor, bruto, quantia, montante, importo, ammontare, lordo, сумма, сума`,
  ],
]);

export const classifyCurrencyHeader = createClassifier([
  [
    'ignored',
    'balance, saldo, solde, fee, fees, остатка, залишку, комиссии, комісії, exchange from, кешбэка',
  ],
  [
    'original',
    `original*, orig, origin*, origem, origen, foreign, local, target, exchange to, fremdwährung*, ursprüng*,
    extranjera, estrangeira, estera, étrangère`,
  ],
  [
    'account',
    'account, card, billing, payment, source, konto*, счета, карты, платежа, рахунку, картки, карти',
  ],
  ['transaction', 'transaction, operation, операции, операції, транзакции, транзакції'],
  [
    'currency',
    'currency, ccy, cur, curr, währung, whg, devise, monnaie, divisa, moneda, moeda, valuta, валюта',
  ],
]);

export const classifyTextHeader = createClassifier([
  [
    'party',
    `begünstigter zahlungspflichtiger, auftraggeber empfänger, empfänger auftraggeber, begünstigter auftraggeber,
    auftraggeber begünstigter, payee payer, payer payee, beneficiario ordenante, ordenante beneficiario,
    sender empfänger, counterparty account name, other account name, beneficiary account name, name gegenkonto,
    kontoinhaber gegenkonto`,
  ],
  [
    'ignored',
    `id, uuid, identificador, identifier, iban, *iban, bic, swift, blz, *nummer, number, num, no, nr, número, numéro,
    номер, инн, іпн, єдрпоу, мфо, бик, account*, konto, kto, *konto, kontoname, kontoinhaber, compte, cuenta, conta,
    conto, счет, счета, рахунок, рахунку, ^card$, ^carte$, ^karte$, ^carta$, ^cartão$, ^tarjeta$, ^карта$,
    ^картка$, card name, карты, картки, cartão, member, holder, cardholder, karteninhaber, purchased by, titular*,
    titolare, titulaire, portador, address, adresse, dirección, endereço, indirizzo, city, town, zip, postcode,
    country, land, ort, stadt, ville, pays, ciudad, país, cidade, città, paese, город, страна, місто, країна,
    email, mail, phone, url, emoji, receipt, attachment, imagen, ^product$, produkt, produit, producto, produto,
    prodotto, продукт, time, zone, timezone, uhrzeit, zeit*, hora, heure, ora, mandat*, gläubiger*, kundenreferenz,
    sammlerreferenz, референс, ^bank$, bank name, bankname, ^banco$, ^banque$, банк*, split, parcela, pointage, impact, created by`,
  ],
  [
    'status',
    'status, decline reason, state, stato, estado, état, statut, situação, situación, статус, стан, состояние',
  ],
  ['category', '*categor*, *catégor*, *kategorie*, категори*, категорі*, rubro, moneymap'],
  [
    'type',
    `type, typ, *typ, tipo, tipologia, kind, method, art, umsatzart, buchungsart, zahlungsart, transaktionsart,
    vorgang, buchungstext, ^movimiento$, ^transaction$, nature, mode, moyen, code, canal, тип, вид`,
  ],
  [
    'payer',
    `payer, sender, source name, ^from$, zahlungspflichtige*, auftraggeber*, absender*, ordenante, remitente,
    pagador, remetente, ordinante, mittente, émetteur, плательщик*, отправител*, платник*, відправник*`,
  ],
  [
    'payee',
    `payee, recipient, beneficiary, target name, ^to$, *empfänger*, begünstigte*, bénéficiaire, destinataire,
    beneficiario, destinatario, favorecido, получател*, отримувач*, одержувач*`,
  ],
  [
    'party',
    `merchant*, counterparty, counter party, other party, partner*, vendor, supplier*, retailer, store, ^name$,
    ^nom$, ^nome$, ^nombre$, zahlungsbeteiligter, händler*, gegenpartei, commerçant, tiers, contrepartie,
    comercio, establecimiento, estabelecimento, contraparte, esercente, controparte, контрагент*, корреспондент*,
    кореспондент*, мерчант, продавец, торговець, место, місце, ^имя$, назва, название, наименование`,
  ],
  [
    'description',
    `descri*, desc, narrati*, narration, particulars, title, label, text, *text, beschreibung*, bezeichnung, titel,
    libellé*, intitulé, ^opération$, concepto, lançamento*, título, ^operazione$, ^movimento$,
    ^movimentação$, transação, описание, опис, операция, операція, содержание`,
  ],
  [
    'detail',
    `detail*, détail*, detalle*, detalhe*, dettagli*, memo, note*, nota*, notiz*, reference, referencia, référence,
    *referenz, remark*, comment*, comentario*, purpose, message, subject, info*, *zweck, mitteilung*, bemerkung*,
    betreff, motif, communication, histórico, datos, observa*, motivo, complemento, causale, детали, деталі, назначение,
    призначення, комментарий, коментар, примечание, примітка, основание`,
  ],
]);

export const isDirectionHeader = createMatcher(
  `d c, c d, dc, cd, dr cr, cr dr, s h, sh, debit*, credit*, soll*, direction, indicator, sign, signo, segno, sens,
  sinal, natureza, type, typ, tipo, тип, направление, напрям*`,
);

/** Names that credit card statements do not have. */
export const isBankAccountHeader = createMatcher(
  `*iban, bic, sort code, counterparty, counter party, payer, verwendungszweck, auftraggeber*, value date, dateval,
  date de valeur, fecha valor, data valuta, контрагент*, плательщик*, платник*`,
);

/** Names that only credit card statements have. */
export const isCardHeader = createMatcher(
  `card member, cardmember, cardholder, card holder, purchased by, appears on, karteninhaber, parcela, cuota*,
  portador, final do cartão, titolare, estabelecimento, establecimiento, credit card, kreditkarte*, fatura`,
);
