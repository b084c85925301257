import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { BUNDLE_ID, PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { SignJWT, UnsecuredJWT } from 'jose';
import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';

import { createAppStoreVerifier } from './createAppStoreVerifier';
import { INTERMEDIATE_EXTENSION_OID, LEAF_EXTENSION_OID } from './verifyCertificateChain';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const getTimestamp = (dayOffset) => Date.now() + dayOffset * 24 * 60 * 60 * 1000;

const ACTIVE_TRANSACTION = {
  bundleId: BUNDLE_ID,
  productId: PREMIUM_PRODUCT_IDS.monthly,
  environment: 'Production',
  signedDate: getTimestamp(-10),
  expiresDate: getTimestamp(20),
};

async function createCertificate({ name, issuer, oid, isAuthority = true, notAfter = getTimestamp(100) }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(getTimestamp(-100)),
    notAfter: new Date(notAfter),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { name, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

async function createChain(overrides = {}) {
  const root = await createCertificate({ name: 'Root' });
  const intermediate = await createCertificate({
    name: 'Intermediate',
    issuer: root,
    oid: INTERMEDIATE_EXTENSION_OID,
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    name: 'Leaf',
    issuer: intermediate,
    oid: LEAF_EXTENSION_OID,
    isAuthority: false,
    ...overrides.leaf,
  });
  return [leaf, intermediate, root];
}

function signTransaction(chain, claims = {}, privateKey = chain[0].privateKey) {
  return new SignJWT({ ...ACTIVE_TRANSACTION, ...claims })
    .setProtectedHeader({ alg: 'ES256', x5c: chain.map(({ der }) => der.toString('base64')) })
    .sign(privateKey);
}

function verifyToken(token, trustedChain, acceptsSandbox = false) {
  const rootFingerprint = createHash('sha256').update(trustedChain[2].der).digest('hex').toUpperCase();
  return createAppStoreVerifier({ acceptsSandbox, rootFingerprint }).isPremium(token);
}

it.each(Object.values(PREMIUM_PRODUCT_IDS))('accepts an active transaction for %s', async (productId) => {
  const chain = await createChain();
  expect(await verifyToken(await signTransaction(chain, { productId }), chain)).toBe(true);
});

it('accepts a transaction whose certificate expired after it was signed', async () => {
  const chain = await createChain({ leaf: { notAfter: getTimestamp(-5) } });
  expect(await verifyToken(await signTransaction(chain), chain)).toBe(true);
});

it.each([true, false])('follows acceptsSandbox=%s for a Sandbox transaction', async (acceptsSandbox) => {
  const chain = await createChain();
  const token = await signTransaction(chain, { environment: 'Sandbox' });
  expect(await verifyToken(token, chain, acceptsSandbox)).toBe(acceptsSandbox);
});

it.each([
  ['has expired', { expiresDate: getTimestamp(-1) }],
  ['has no expiry', { expiresDate: undefined }],
  ['is revoked', { revocationDate: getTimestamp(-1) }],
  ['belongs to another app', { bundleId: 'com.example.other' }],
  ['is for another product', { productId: 'app.tallyroll.other' }],
  ['comes from Xcode', { environment: 'Xcode' }],
])('refuses a transaction that %s', async (_, claims) => {
  const chain = await createChain();
  expect(await verifyToken(await signTransaction(chain, claims), chain, true)).toBe(false);
});

it.each([
  ['leaf lacks its extension', { leaf: { oid: undefined } }],
  ['intermediate lacks its extension', { intermediate: { oid: undefined } }],
  ['intermediate is not an authority', { intermediate: { isAuthority: false } }],
  ['leaf had expired at signing', { leaf: { notAfter: getTimestamp(-20) } }],
])('refuses a chain whose %s', async (_, overrides) => {
  const chain = await createChain(overrides);
  expect(await verifyToken(await signTransaction(chain), chain)).toBe(false);
});

it.each([1, 2, 3])('refuses a chain whose first %i certificates are forged', async (forgedCount) => {
  const [chain, forgedChain] = [await createChain(), await createChain()];
  const token = await signTransaction([...forgedChain.slice(0, forgedCount), ...chain.slice(forgedCount)]);
  expect(await verifyToken(token, chain)).toBe(false);
});

it('refuses a genuine chain with a signature from another key', async () => {
  const [chain, [forgedLeaf]] = [await createChain(), await createChain()];
  expect(await verifyToken(await signTransaction(chain, {}, forgedLeaf.privateKey), chain)).toBe(false);
});

it.each([undefined, 'true', new UnsecuredJWT(ACTIVE_TRANSACTION).encode()])(
  'refuses unsigned token %#',
  async (token) => {
    expect(await verifyToken(token, await createChain())).toBe(false);
  },
);

it("trusts only Apple's root by default", async () => {
  const token = await signTransaction(await createChain());
  expect(await createAppStoreVerifier({ acceptsSandbox: true }).isPremium(token)).toBe(false);
});
