export interface PaymentQueue {
  clear(): Promise<void>;
}
