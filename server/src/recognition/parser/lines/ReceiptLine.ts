import type { NumberToken } from './numberTokens';
import type { TextLine, TextRange } from './textLine';
import type { KeywordMatch } from '../vocabulary/keywordMatch';

/** One way to read the amount of a line. Amounts are integers in the receipt's smallest printed unit. */
export interface AmountCandidate extends TextRange {
  magnitude: number;
  isNegative: boolean;
  /** 0 for a well-formed amount; higher the more the text had to be reinterpreted. */
  cost: number;
}

/** `quantity × unitPrice − discount` is the amount that the line adds to the bill. */
export interface Pricing {
  quantity: string;
  /** Null when the line prints no unit price. */
  unitPrice: string | null;
  discount: number;
  /** The numbers that state the pricing, which are therefore no part of the name. */
  tokens: NumberToken[];
}

export interface Label extends TextRange {
  /** Empty when the line has no words other than units and currency marks. */
  text: string;
}

export type LineKind =
  | 'amountDue'
  | 'total'
  | 'subtotal'
  | 'payment'
  | 'change'
  | 'tax'
  | 'includedTax'
  | 'discount'
  | 'saving'
  | 'savingsSummary'
  | 'voucher'
  | 'regularPrice'
  | 'netPrice'
  | 'charge'
  | 'rounding'
  | 'depositReturn'
  | 'void'
  | 'note'
  | 'other';

export interface Classification {
  kind: LineKind;
  /** From 0 to 1: how much of the label the keywords explain. "Colgate Total 75ml" is a weak total. */
  strength: number;
  /** The keyword that decided the kind, shared by the lines of one convention. */
  keyword: string;
}

export interface ReceiptLine extends TextLine, Classification {
  index: number;
  numbers: NumberToken[];
  /** The most likely reading first. Empty for a line without an amount. */
  amounts: AmountCandidate[];
  /** The well-formed amounts to the left of `amounts`, such as a unit price. */
  earlierAmounts: AmountCandidate[];
  isInPriceColumn: boolean;
  pricing: Pricing | null;
  label: Label;
  keywords: KeywordMatch[];
}

export interface ReceiptLayout {
  lines: ReceiptLine[];
  /** The count of decimals that amounts are printed with, which can differ from the currency's exponent. */
  fractionLength: number;
}
