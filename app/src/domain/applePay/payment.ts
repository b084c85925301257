import { z } from 'zod';

/** A payment as the Wallet automation reports it. Each text can be empty. */
export const queuedPaymentSchema = z.object({
  id: z.string(),
  merchant: z.string(),
  /** Localised, with its currency: "4,00 €", "$1,234.56". */
  amountText: z.string(),
  cardName: z.string(),
  paidAt: z.iso.datetime(),
});
export type QueuedPayment = z.infer<typeof queuedPaymentSchema>;
