import { createClassifier, createMatcher } from '../keywords';

export const classifyStatus = createClassifier([
  [
    'reverted',
    `revert*, reversed, cancel*, void*, expired, removed, storn*, rückgängig, zurückgebucht, annul*, anulad*,
    renvoyé*, devuelt*, estornad*, отмен*, скасов*, відмін*, повернено`,
  ],
  [
    'declined',
    `declin*, fail*, denied, reject*, refus*, unsuccessful, insufficient, error, abgelehnt, fehlgeschlagen, nicht ausgeführt,
    rejeté*, échoué*, échec, rechazad*, denegad*, fallid*, recusad*, negad*, rejeitad*, falh*, rifiutat*, negat*,
    fallit*, respint*, non riuscit*, отклон*, отказ*, ошибка, неуспеш*, не выполнен*, не исполнен*, відхил*,
    відмов*, помилка, неуспіш*, не виконан*`,
  ],
  [
    'pending',
    `pending, processing, authori*, hold, uncleared, unposted, vorgemerkt, ausstehend, offen, pendent*, attente,
    en cours, à venir, pendiente, retenid*, en proceso, processamento, autoriza*, autorizzat*, sospeso, in attesa,
    non contabilizzat*, da contabilizzare, в обработке, ожида*, холд, в обробці, очіку*, заблок*`,
  ],
  [
    'posted',
    `complet*, posted, cleared, booked, settled, success*, ok, gebucht, abgeschlossen, terminé*, effectué*,
    contabilizzat*, eseguit*, concluíd*, выполнен*, исполнен*, проведен*, успеш*, виконан*, завершен*, успіш*`,
  ],
]);

/** Reads the cell of a debit/credit column. */
export const classifyDirection = createClassifier([
  // These reverse the word beside them: "Purchase refund".
  [
    'credit',
    'refund, return, received, recebid*, recibid*, estorno, devolución, rimborso, возврат, повернення',
  ],
  [
    'debit',
    `^d$, ^dr$, ^db$, ^dbit$, ^s$, ^af$, ^out$, ^д$, ^дт$, debit*, withdrawal, expense, outgoing, outflow, purchase,
    sale, charge, fee, soll, belastung, ausgang, ausgabe, lastschrift, dépense, sortie, cargo, debe, gasto, egreso,
    retiro, compra, saída, despesa, addebito, uscita, dare, расход*, списание, дебет, покупка, витрат*, списання,
    bill payment, card payment, check, pos, transfer out, money out, paid out, sent, enviad*, saque, achat, retrait,
    prelievo, оплата, снятие, зняття`,
  ],
  [
    'credit',
    `^c$, ^cr$, ^crdt$, ^h$, ^a$, ^bij$, ^in$, ^к$, ^кт$, credit*, deposit, income, incoming, inflow, transfer in, money in, paid in,
    haben, gutschrift, eingang, einnahme, recette, entrée, abono, haber, ingreso, entrada, receita, accredito,
    entrata, avere, приход, доход*, пополнение, зачисление, поступление, кредит, надходження, дохід,
    поповнення, зарахування`,
  ],
]);

/** The first words of a dated row that states a balance. "Total" and "New Balance" are also shops. */
export const BALANCE_PHRASES = `opening balance, closing balance, beginning balance, ending balance, starting balance,
  previous balance, final balance, initial balance, available balance, daily balance, statement balance, balance$,
  balance brought, balance carried, balance forward, balance as, balance at, balance b f, balance c f,
  brought forward, carried forward, anfangssaldo, endsaldo, schlusssaldo, eröffnungssaldo, tagessaldo,
  anfangsbestand, endbestand, kontostand, alter kontostand, neuer kontostand, alter saldo, neuer saldo, saldo$,
  s a l d o, saldo anterior, saldo inicial, saldo final*, saldo actual, saldo atual, saldo do dia, saldo dia,
  saldo total, saldo disponi*, saldo em, saldo al, saldo a, saldo iniziale, saldo contabile, saldo precedente,
  saldo parcial, saldo bloq*, saldo per, saldovortrag, sdo cta, sdo anterior, solde$, solde au, solde initial, solde final,
  solde précédent, solde créditeur, solde débiteur, ancien solde, nouveau solde, входящий остаток,
  исходящий остаток, остаток на #, остаток на начало, остаток на конец, остаток на счете, вхідний залишок,
  вихідний залишок, залишок на #, залишок на початок, залишок на кінець, залишок на рахунку, итого, оборот*, разом$, всього,
  остаток$, залишок$, saldo ant, saldo de abertura, saldo de apertura, solde début, solde fin, total des,
  total debits, total credits, totale movimenti, summe$`;

/** For rows that are not transactions anyway, since they lack a date or an amount. */
export const hasSummaryKeyword = createMatcher(
  `*balance*, total*, subtotal, sum, *saldo*, solde, *kontostand, *summe*, gesamt*, totaux, somme, suma, soma,
  остаток, залишок, баланс, итог*, всего, оборот*, разом, всього, усього, підсум*`,
);

/** Money that reaches the holder, on a bank account or a card. */
export const hasCreditKeyword = createMatcher(
  `thank you, thankyou, payment received, refund*, return, reversal, rebate, cashback, statement credit, ^credit$,
  credits$, directpay, ^online payment$, ^mobile payment$,
  deposit, salary, payroll, wages, income, dividend*, interest paid, interest earned, ^interest$, transfer from, trsf from,
  received, top up, topup, gehalt, lohn, rente, *gutschrift*, *erstattung, *eingang, einzahlung, zinsen, besten dank,
  salaire, remboursement, avoir, reçu, reçus, intérêts, merci, nómina, sueldo, salario, abono, ingreso, devolución,
  reembolso, recibida, recibido, gracias, intereses, recebid*, estorno, rendimento*, resgate, pagamento efetuado,
  pagto efetuado, ^pagamento$, ^pagamento on line$, inclusão de pagamento, su pago,
  stipendio, accredito, rimborso, storno, vostro favore, ricevuto, interessi, зарплат*,
  заработн*, пополнени*, зачислени*, возврат*, поступлени*, дивиденд*, процент*, кэшбэк, заробітн*, поповненн*,
  зарахуванн*, поверненн*, кешбек*, відсотк*`,
);

/** Settles a card: negative on the card's statement and on the bank account's alike. */
export const hasCardPaymentKeyword = createMatcher(
  `^payment$, ^payments$, autopay, auto pay, pymt, pagamento de fatura, pagamento da fatura, pagamento fatura,
  pago tarjeta, pago de tarjeta, addebito in c c, kreditkartenabrechnung, ausgleich`,
);

export const hasPurchaseKeyword = createMatcher(
  `purchase*, ^sale$, pos, card payment, direct debit, withdrawal, atm, kartenzahlung, einkauf, *lastschrift, achat*,
  paiement par carte, prlv, retrait, compra*, parcela, iof, acquisto, prelievo, покупка, оплата, купівля`,
);

/** Money that moves in either direction, which says nothing about the sign convention. */
export const hasTransferKeyword = createMatcher(
  `transfer*, zelle, überweisung, übertrag, umbuchung, virement, vir, traspaso, bizum, pix, ted, bonifico,
  giroconto, перевод*, переказ*`,
);
