import { generateKeyPair, type KeyObject } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { LOOPBACK_HOST } from '../../backend/localAddresses';
import {
  getListenHost,
  startHttpServer,
  type StandIn,
  type StandInOptions,
} from '../../backend/standIn';
import { createAppStoreRoutes } from './appStoreRoutes';
import { createTransactionSigner } from './certificateChain';
import { createDeviceRoutes } from './deviceRoutes';
import { createGooglePlayRoutes } from './googlePlayRoutes';
import { STAND_IN_APPLICATION_ID, STAND_IN_PRODUCT_ID } from './subscription';
import { openSubscriptionRegistry } from './subscriptionRegistry';

const createKeyPair = promisify(generateKeyPair);

function exportPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Both stores on one port. Every key is generated anew at each start. */
export async function startBillingStandIn({
  addresses,
  dataDirectory,
}: StandInOptions): Promise<StandIn> {
  const [signer, untrustedSigner, appStoreKeys, serviceAccountKeys] = await Promise.all([
    createTransactionSigner(),
    createTransactionSigner(),
    createKeyPair('ec', { namedCurve: 'P-256' }),
    createKeyPair('rsa', { modulusLength: 2048 }),
  ]);
  const registry = openSubscriptionRegistry(path.join(dataDirectory, 'subscriptions.json'));
  const app = express()
    .use('/app-store', createAppStoreRoutes(registry, signer, appStoreKeys.publicKey))
    .use(createGooglePlayRoutes(registry, serviceAccountKeys.publicKey))
    .use(createDeviceRoutes(registry, signer, untrustedSigner));
  const baseUrl = `http://${LOOPBACK_HOST}:${addresses.ports.billing}`;

  return {
    environment: {
      BILLING_PRODUCT_IDS: STAND_IN_PRODUCT_ID,
      APP_STORE_BUNDLE_ID: STAND_IN_APPLICATION_ID,
      APP_STORE_APP_ID: '1',
      APP_STORE_API_URL: `${baseUrl}/app-store/Production`,
      APP_STORE_SANDBOX_API_URL: `${baseUrl}/app-store/Sandbox`,
      APP_STORE_ROOT_CERTIFICATES: signer.rootCertificate,
      APP_STORE_ONLINE_CHECKS: 'false',
      GOOGLE_PLAY_PACKAGE_NAME: STAND_IN_APPLICATION_ID,
      GOOGLE_PLAY_API_URL: baseUrl,
    },
    secrets: {
      BILLING_SECRETS: JSON.stringify({
        appStore: {
          issuerId: 'stand-in-issuer',
          keyId: 'stand-in-key',
          privateKey: exportPem(appStoreKeys.privateKey),
        },
        googlePlay: {
          client_email: 'stand-in@example.com',
          private_key: exportPem(serviceAccountKeys.privateKey),
          token_uri: `${baseUrl}/token`,
        },
      }),
    },
    stop: await startHttpServer(app, addresses.ports.billing, getListenHost(addresses)),
  };
}
