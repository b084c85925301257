/** The phrases that receipts print in one language. Each value is a comma-separated list. */
export interface Vocabulary {
  /** The final amount, which outranks a plain total. */
  amountDue: string;
  total: string;
  /** A sum before discounts, tax or rounding. */
  subtotal: string;
  payment: string;
  change: string;
  tax: string;
  /** Marks a tax or discount as contained in another amount. */
  including: string;
  excluding: string;
  /** A reduction that is usually still to be subtracted. */
  discount: string;
  /** A reduction that the printed price usually contains already. */
  saving: string;
  /** The sum of all reductions. */
  savingsSummary: string;
  /** A reduction of the whole basket. */
  voucher: string;
  regularPrice: string;
  netPrice: string;
  /** Points or credit earned, which do not change the total. */
  loyalty: string;
  /** Tip, service, delivery and surcharges. */
  charge: string;
  rounding: string;
  deposit: string;
  depositReturn: string;
  void: string;
  /** Marks the whole receipt as a refund. */
  refund: string;
  itemCount: string;
  /** Labels an amount that is no part of the receipt's arithmetic. */
  note: string;
  /** Labels of codes and fiscal attributes that stand between the lines of an item. */
  itemDetail: string;
  fuel: string;
  columnHeader: string;
  /** Headings that group items. */
  department: string;
  /** Labels of the receipt's own data: cashier, document type, telephone, tax number. */
  metadata: string;
  address: string;
  legalForm: string;
  /** Kinds of business that appear in store names. */
  business: string;
  /** Phrases that the store's name follows. */
  greeting: string;
  /** Labels the purchase date. */
  date: string;
  /** Labels any other date. */
  otherDate: string;
}

export type KeywordKind = keyof Vocabulary;
