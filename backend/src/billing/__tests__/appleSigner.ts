import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** The marker extensions of Apple's intermediate and receipt-signing certificates. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

async function issueCertificate(name, extensions, issuer) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { keys, certificate };
}

/** Generates a chain shaped like Apple's, and signs payloads with it as the App Store does. */
export async function createAppleSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('Test Root', [authority]);
  const intermediateExtensions = [authority, new Extension(INTERMEDIATE_OID, false, DER_NULL)];
  const intermediate = await issueCertificate('Test Intermediate', intermediateExtensions, root);
  const leafExtensions = [new Extension(LEAF_OID, false, DER_NULL)];
  const leaf = await issueCertificate('Test Signer', leafExtensions, intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    sign: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
