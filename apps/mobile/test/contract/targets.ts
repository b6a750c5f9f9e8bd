import { generateKeyPairSync } from 'node:crypto';
import { Agent } from 'node:https';

import type { Credentials, Procedure } from '@gaugewalk/domain';
import { createJpeg, seedSite, seedUser, TEST_PASSWORD } from '@gaugewalk/server/test/seed';
import { setUpTestServer } from '@gaugewalk/server/test/test-server';
import forge from 'node-forge';

import { createAxiosSyncApi } from '../../src/api/axios-sync-api';
import type { SyncApi } from '../../src/api/sync-api';
import type { UploadFile } from '../../src/device/photos';
import { buildPumpRound, OPERATOR, PASSWORD, SECOND_OPERATOR, SERVER_URL } from '../builders';
import { FakeClock } from '../fake-device';
import { createFakeServices } from '../fake-services';

/** A new site whose `procedure` starts with a number task. */
export interface ContractSite {
  createApi(token: string | null): SyncApi;
  credentials: Credentials;
  otherCredentials: Credentials;
  procedure: Procedure;
  photoFile: UploadFile;
  now: string;
}

type CreateContractSite = () => Promise<ContractSite>;

export const createFakeSite: CreateContractSite = async () => {
  const { server, clock, createSyncApi } = createFakeServices();
  const procedure = buildPumpRound();
  server.publishProcedure(procedure);
  return {
    createApi: (token) => createSyncApi({ serverUrl: SERVER_URL, token }),
    credentials: { email: OPERATOR.email, password: PASSWORD },
    otherCredentials: { email: SECOND_OPERATOR.email, password: PASSWORD },
    procedure,
    photoFile: new Blob(),
    now: clock.now().toISOString(),
  };
};

/** Starts the real server over TLS. Await it at the top level of a test file. */
export async function startRealServer(): Promise<{ url: string; createSite: CreateContractSite }> {
  const https = generateCertificate();
  const testServer = await setUpTestServer({ https });
  const url = await testServer.server.listen({ host: '127.0.0.1', port: 0 });
  const clock = new FakeClock();
  const transport = { clock, httpsAgent: new Agent({ ca: https.cert }) };

  async function createSite(): Promise<ContractSite> {
    const { site, operator, procedure } = await seedSite(testServer);
    const otherOperator = await seedUser(testServer, site.id);
    clock.setNow(testServer.clock.now());
    return {
      createApi: (token) => createAxiosSyncApi({ serverUrl: url, token }, transport),
      credentials: { email: operator.email, password: TEST_PASSWORD },
      otherCredentials: { email: otherOperator.email, password: TEST_PASSWORD },
      procedure,
      photoFile: new File([new Uint8Array(await createJpeg())], 'photo.jpg', {
        type: 'image/jpeg',
      }),
      now: clock.now().toISOString(),
    };
  }
  return { url, createSite };
}

function generateCertificate(): { key: string; cert: string } {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  const subject = [{ name: 'commonName', value: 'Gaugewalk test' }];
  const ipAddressType = 7;

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 24 * 60 * 60 * 1000);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: ipAddressType, ip: '127.0.0.1' }] },
  ]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}
