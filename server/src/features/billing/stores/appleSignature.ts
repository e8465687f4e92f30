import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also certifies developers' own keys, so only these extensions mark the App Store's.
// Node does not list extensions; each is found as DER: its OID, then its value, an ASN.1 NULL.
const markedWith = (oidTail: string): Buffer => Buffer.from(`060a2a864886f7636406${oidTail}04020500`, 'hex');
/** 1.2.840.113635.100.6.11.1 */
const RECEIPT_SIGNER = markedWith('0b01');
/** 1.2.840.113635.100.6.2.1 */
const APPLE_INTERMEDIATE = markedWith('0201');

const chainSchema = z.tuple([z.base64(), z.base64(), z.base64()]);
const datedSchema = z.looseObject({ signedDate: z.number() });

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, instantMs: number): boolean =>
  Date.parse(validFrom) <= instantMs && instantMs <= Date.parse(validTo);

/**
 * The payload of a JWS that the App Store signed, or nothing. The third certificate of its chain is ignored:
 * only `roots` are trusted. Dates count at the time of signing, since a receipt outlives its certificate.
 */
export async function readAppleSigned(jws: string, roots: readonly X509Certificate[]): Promise<unknown> {
  try {
    const [leafDer, intermediateDer] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const leaf = new X509Certificate(Buffer.from(leafDer, 'base64'));
    const intermediate = new X509Certificate(Buffer.from(intermediateDer, 'base64'));
    const root = roots.find((trusted) => isIssuedBy(intermediate, trusted));
    if (!root || !isIssuedBy(leaf, intermediate)) return undefined;
    if (!leaf.raw.includes(RECEIPT_SIGNER) || !intermediate.raw.includes(APPLE_INTERMEDIATE))
      return undefined;

    const verified = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    const payload = datedSchema.parse(JSON.parse(Buffer.from(verified.payload).toString()));
    return [leaf, intermediate, root].every((each) => isValidAt(each, payload.signedDate))
      ? payload
      : undefined;
  } catch {
    return undefined;
  }
}
