import { createWordSet } from './wordSet';

/** Payment types that only a business accepts. */
const PURCHASE_TYPES = `purchase pos checkcard chkcard contactless kartenzahlung kartenumsatz kartenverfügung
  girocard debitk lastschrift folgelastschrift basislastschrift erstlastschrift einkauf cb achat prlv
  prélèvement compra compras recibo adeudo acquisto addebito sdd покупка купівля`;

export const PURCHASE_WORDS = createWordSet(PURCHASE_TYPES);

/** Words that start the payment type at the head of a description. */
export const PAYMENT_WORDS = createWordSet(`${PURCHASE_TYPES} payment pmt debit ach dd transfer refund return
  order zelle sepa zahlung überweisung dauerauftrag gutschrift erstattung paiement virement vir avoir remboursement pago
  cargo abono transferencia devolución bizum pagamento pagto pgto débito pix estorno bonifico rimborso
  оплата платіж платеж sbol списання списание переказ перевод повернення возврат`);

export const CARD_TYPES = 'card visa mastercard maestro karte carte tarjeta tarj cartão carta credit crédito';

/** Words that belong to the payment type only before a payment word or a number: "Direct debit", "Carte 30/01". */
export const QUALIFIER_WORDS =
  createWordSet(`${CARD_TYPES} direct online mobile recurring bill faster standing bank
  pending facture`);

/** Words that continue a payment type: "Compra con tarjeta en". */
export const CONNECTOR_WORDS = createWordSet(`${CARD_TYPES} authorized on par du de inst con en com no em pelo
  enviado enviada recebido recebida a favor favore di tramite товарів товаров послуг услуг та и по в у на
  карткою картою картой карте картку карту`);

/** Prepositions after which the name starts, whatever its first word is. */
export const NAME_PREPOSITIONS = createWordSet('to at from bei an chez presso');

/** Payment processors, which print their name and an asterisk before the merchant's. */
export const PROCESSOR_WORDS = createWordSet(`sq tst sp paypal pp sumup zettle iz ztl crv stripe paddle mollie
  nyx pag pg mp mercadopago ebanx dl ec liqpay wfp ym fs`);

const PREFIX_WORDS = new Set(
  [PAYMENT_WORDS, QUALIFIER_WORDS, CONNECTOR_WORDS, NAME_PREPOSITIONS, PROCESSOR_WORDS].flatMap((words) => [
    ...words,
  ]),
);
const NUMBER_PATTERN = /^x*\d+$/;

/** Returns the index of the first token after the payment type, dates and card numbers, or -1. */
export function findPayeeIndex(tokens: string[]): number {
  return tokens.findIndex((token) => !PREFIX_WORDS.has(token) && !NUMBER_PATTERN.test(token));
}
