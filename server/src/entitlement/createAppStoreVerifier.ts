import { BUNDLE_ID, PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { compactVerify, decodeJwt } from 'jose';
import { z } from 'zod';

import type { EntitlementVerifier } from './EntitlementVerifier';
import { verifyCertificateChain } from './verifyCertificateChain';

/** The SHA-256 of the certificate "Apple Root CA - G3". */
const APPLE_ROOT_FINGERPRINT = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';

interface AppStoreVerifierOptions {
  /** App Review and TestFlight make Sandbox purchases against the production server. */
  acceptsSandbox: boolean;
  rootFingerprint?: string;
}

/** Returns a verifier of StoreKit 2 signed transactions. It makes no network request. */
export function createAppStoreVerifier({
  acceptsSandbox,
  rootFingerprint = APPLE_ROOT_FINGERPRINT,
}: AppStoreVerifierOptions): EntitlementVerifier {
  const activeTransactionSchema = z.object({
    bundleId: z.literal(BUNDLE_ID),
    productId: z.enum(PREMIUM_PRODUCT_IDS),
    environment: z.enum(acceptsSandbox ? ['Production', 'Sandbox'] : ['Production']),
    signedDate: z.number(),
    expiresDate: z.number().refine((expiresDate) => expiresDate > Date.now()),
    revocationDate: z.never().optional(),
  });

  return {
    async isPremium(token) {
      if (!token) return false;
      try {
        const { signedDate } = activeTransactionSchema.parse(decodeJwt(token));
        // A yearly plan can outlive the certificate that signed it, so the chain is checked at signedDate.
        await compactVerify(
          token,
          ({ x5c = [] }) => verifyCertificateChain(x5c, rootFingerprint, new Date(signedDate)),
          { algorithms: ['ES256'] },
        );
        return true;
      } catch {
        return false;
      }
    },
  };
}
