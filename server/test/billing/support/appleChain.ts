// @peculiar/x509 needs this first.
import 'reflect-metadata';
import { KeyObject, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const YEAR_MS = 365 * 86_400_000;
const marker = (oid) => new x509.Extension(oid, false, new Uint8Array([5, 0]));

async function certify(subject, issuer, extensions, notAfter = new Date(Date.now() + 50 * YEAR_MS)) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - YEAR_MS),
    notAfter,
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { keys, certificate };
}

/** A chain shaped like the App Store's. Each option spoils it in one way. */
export async function appleChain({
  root,
  isCa = true,
  marksIntermediate = true,
  marksLeaf = true,
  leafEnds,
} = {}) {
  root ??= await certify('CN=Test Root', null, [new x509.BasicConstraintsExtension(true)]);
  const intermediate = await certify('CN=Test Intermediate', root, [
    new x509.BasicConstraintsExtension(isCa),
    ...(marksIntermediate ? [marker('1.2.840.113635.100.6.2.1')] : []),
  ]);
  const leafMarks = marksLeaf ? [marker('1.2.840.113635.100.6.11.1')] : [];
  const leaf = await certify('CN=Test Signer', intermediate, leafMarks, leafEnds);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root,
    x5c,
    rootPem: root.certificate.toString('pem'),
    sign: (payload, header = {}) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(KeyObject.from(leaf.keys.privateKey)),
  };
}
