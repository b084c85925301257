import type { SpendingQuery } from '@tallyroll/common/api/ask';
import type { Quota } from '@tallyroll/common/api/quota';
import type { RatesReply, RatesRequest } from '@tallyroll/common/api/rates';
import type { ScanReply } from '@tallyroll/common/api/scan';
import type { CategoryKey } from '@tallyroll/common/categories';

export interface ScanRequest {
  jpeg: ArrayBuffer;
  installId: string;
  scanId: string;
  entitlementToken: string | undefined;
  /** Called when the last byte of `jpeg` has been sent. */
  onUploaded(): void;
}

/** The request got no reply: the phone is offline, the server is down or the request timed out. */
export class ServerUnreachableError extends Error {
  override name = 'ServerUnreachableError';
}

/** Every method rejects with an ApiError or a ServerUnreachableError. */
export interface ApiClient {
  scanReceipt(request: ScanRequest): Promise<ScanReply>;
  getQuota(installId: string): Promise<Quota>;
  deleteQuota(installId: string): Promise<void>;
  askQuestion(question: string, entitlementToken: string): Promise<SpendingQuery>;
  /** Takes at most MAX_DESCRIPTIONS_PER_REQUEST descriptions. */
  categorizeDescriptions(descriptions: readonly string[]): Promise<(CategoryKey | null)[]>;
  getRates(request: RatesRequest): Promise<RatesReply>;
}
