import { z } from 'zod';

import type { CalendarDate } from '../calendar/calendarDates';

/** A payment as the Wallet automation reports it. Each text can be empty. */
export const queuedPaymentSchema = z.object({
  id: z.string(),
  merchant: z.string().trim(),
  /** Localised, with its currency: "4,00 €", "$1,234.56". */
  amountText: z.string().trim(),
  cardName: z.string().trim(),
  /** Local time with the UTC offset of the place of purchase. */
  paidAt: z.iso.datetime({ offset: true }),
});
export type QueuedPayment = z.infer<typeof queuedPaymentSchema>;

/** Returns the day at the place of purchase, even if the phone has changed time zone since. */
export function getPaymentDate({ paidAt }: QueuedPayment): CalendarDate {
  return paidAt.slice(0, 10);
}

/** Returns `payments` oldest first. */
export function sortPayments(payments: readonly QueuedPayment[]): QueuedPayment[] {
  return [...payments].sort((left, right) => Date.parse(left.paidAt) - Date.parse(right.paidAt));
}
