import { z } from 'zod';

import { categoryKeySchema } from '../categories';
import { calendarDateSchema, confidenceSchema, currencyCodeSchema, decimalSchema } from './primitives';
import { quotaSchema } from './quota';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const RECOGNITION_TIMEOUT_MS = 30_000;
/** The review highlights a value whose confidence is below this threshold. */
export const LOW_CONFIDENCE_THRESHOLD = 0.7;

/** `qty × unitPrice − discount = total`. With a promotional price, `unitPrice` is the regular price. */
export const recognizedItemSchema = z.object({
  name: z.string(),
  qty: decimalSchema,
  unitPrice: decimalSchema,
  discount: decimalSchema,
  total: decimalSchema,
  category: categoryKeySchema,
  confidence: confidenceSchema,
});
export type RecognizedItem = z.infer<typeof recognizedItemSchema>;

/** `sum(item totals) − receiptDiscount + addedTax + otherCharges = total`. A refund has a negative total. */
export const recognizedReceiptSchema = z.object({
  store: z.string().nullable(),
  date: calendarDateSchema.nullable(),
  total: decimalSchema.nullable(),
  currency: currencyCodeSchema.nullable(),
  /** The category of the store. */
  category: categoryKeySchema,
  receiptDiscount: decimalSchema,
  addedTax: decimalSchema,
  otherCharges: decimalSchema,
  fieldConfidence: z.object({
    store: confidenceSchema,
    date: confidenceSchema,
    total: confidenceSchema,
    currency: confidenceSchema,
  }),
  lineItems: z.array(recognizedItemSchema),
});
export type RecognizedReceipt = z.infer<typeof recognizedReceiptSchema>;

export const scanReplySchema = recognizedReceiptSchema.extend({ quota: quotaSchema });
export type ScanReply = z.infer<typeof scanReplySchema>;
