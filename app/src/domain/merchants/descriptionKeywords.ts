import { createTermMatcher } from '@tallyroll/common/categorization/termMatcher';

/** `unrelated` phrases contain a keyword in another sense, and outrank it because they are longer. */
const findRefundTerm = createTermMatcher([
  {
    refund: `refund*, return, returned, reversal, chargeback, credit voucher, *erstattung, rückzahlung, retoure,
      storno, stornierung, rückbuchung, remboursement, rembt, ^avoir, annulation, devolución, reembolso,
      anulación, estorno, devolução, cancelamento, rimborso, reso, повернення, скасування, возврат, отмена`,
    unrelated: `tax refund, tax return, steuererstattung, remboursement prêt, remboursement de prêt,
      remboursement impôt, devolución renta, rimborso irpef, повернення боргу, возврат долга`,
  },
]);

const findTransferTerm = createTermMatcher([
  {
    transfer: `transfer, xfer, tfr, trf, top up, topup, to savings, from savings, savings pot, card repayment,
      credit card payment, credit card autopay, credit crd, payment thank you, automatic payment,
      payment received, card2card, *überweisung, umbuchung, übertrag, dauerauftrag, aufladung,
      kreditkartenabrechnung, virement, vir, transferencia, traspaso, recarga tarjeta, liquidación tarjeta,
      transf, pagamento de fatura, pagamento fatura, pagamento da fatura, pagamento recebido, resgate, aplicação,
      bonifico, giroconto, trasferimento, ricarica, переказ*, поповнення, на свою картку, зі своєї картки,
      погашення, перевод*, пополнение, между счетами, между своими, погашение, perevod, perekaz`,
    unrelated: `transfer fee, airport transfer, mobile top up, phone top up, ricarica telefonica,
      ricarica cellulare, commissione ricarica, commissione bonifico, frais de virement, comisión transferencia,
      поповнення мобільного, поповнення телефону, комісія за переказ, пополнение телефона,
      пополнение мобильного, комиссия за перевод`,
  },
]);

export function hasRefundKeyword(description: string): boolean {
  return findRefundTerm(description) === 'refund';
}

/** True for transfers, top-ups and card repayments. It does not tell who owns the other account. */
export function hasTransferKeyword(description: string): boolean {
  return findTransferTerm(description) === 'transfer';
}
