import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { createHash, type KeyObject, X509Certificate } from 'node:crypto';

export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

/**
 * Returns the leaf's public key if `x5c` is an App Store chain that ends in the root with the SHA-256
 * `rootFingerprint` and was valid at `signedDate`. Throws otherwise.
 */
export function verifyCertificateChain(x5c: string[], rootFingerprint: string, signedDate: Date): KeyObject {
  if (x5c.length !== 3) throw new Error(`x5c has ${x5c.length} certificates; expected 3.`);
  const chain = x5c.map((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
  const [leaf, intermediate, root] = chain as [X509Certificate, X509Certificate, X509Certificate];

  if (createHash('sha256').update(root.raw).digest('hex') !== rootFingerprint.toLowerCase()) {
    throw new Error('The root certificate does not match rootFingerprint.');
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('A certificate is not signed by the next one in x5c.');
  }
  // The root also issues certificates whose keys belong to others; these extensions mark the App Store's own.
  if (!hasExtension(leaf, LEAF_EXTENSION_OID) || !hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID)) {
    throw new Error('A certificate lacks its App Store extension.');
  }
  if (
    !chain.every(
      ({ validFrom, validTo }) => new Date(validFrom) <= signedDate && signedDate <= new Date(validTo),
    )
  ) {
    throw new Error('A certificate was not valid at signedDate.');
  }
  return leaf.publicKey;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(new Uint8Array(certificate.raw)).getExtension(oid) !== null;
}
