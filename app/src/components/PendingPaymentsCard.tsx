export function PendingPaymentsCard() {
  return null;
}
