export function PendingScansCard() {
  return null;
}
