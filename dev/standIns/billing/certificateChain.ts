import 'reflect-metadata';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { addYears } from 'date-fns';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([0x05, 0x00]);

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';

interface Certified {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

/** Signs as the App Store does, under a root of its own. */
export interface TransactionSigner {
  /** Base64 DER. */
  rootCertificate: string;
  signPayload(payload: object): Promise<string>;
}

/** Self-signed without `issuer`. Names no OCSP responder, so a verifier has no host to contact. */
async function createCertificate(
  commonName: string,
  extensions: Extension[],
  issuer?: Certified,
): Promise<Certified> {
  const { privateKey, publicKey } = await crypto.subtle.generateKey(ALGORITHM, false, [
    'sign',
    'verify',
  ]);
  const subject = `CN=${commonName}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: addYears(new Date(), -1),
    notAfter: addYears(new Date(), 1),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, privateKey };
}

export async function createTransactionSigner(): Promise<TransactionSigner> {
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const root = await createCertificate('Stand-in Root', [authority]);
  const intermediate = await createCertificate(
    'Stand-in Intermediate',
    [authority, new Extension(INTERMEDIATE_MARKER_OID, false, DER_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'Stand-in Signer',
    [new Extension(LEAF_MARKER_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate.toString('base64'),
    signPayload: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
