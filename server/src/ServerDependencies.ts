import type { CategoryKey } from '@tallyroll/common/categories';

import type { EntitlementVerifier } from './entitlement/EntitlementVerifier';
import type { LogOptions } from './http/logging';
import type { ScanQuota } from './quota/ScanQuota';
import type { RateReader } from './rates/RateReader';
import type { ReceiptRecognizer } from './recognition/ReceiptRecognizer';

export interface Services {
  scanQuota: ScanQuota;
  rateReader: RateReader;
  recognizer: ReceiptRecognizer;
  suggestCategory(description: string): CategoryKey | null;
  /** Releases connections and processes. The server calls it after its last request. */
  close(): Promise<void>;
}

export interface ServerDependencies extends Services {
  entitlementVerifier: EntitlementVerifier;
  log: LogOptions;
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For names the client. */
  trustedProxies?: string;
}
