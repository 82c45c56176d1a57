import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { AppError } from '@tornante/core/api/AppError';

import { STORE_REQUEST_TIMEOUT_MS, type GooglePlayConfig } from './billingConfig';
import type { StoreClient, StoreSubscription } from './storeClient';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A cancelled subscription no longer renews, but runs until its expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Google answers 410 for a token whose subscription ended more than 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

type PurchasesApi = androidpublisher_v3.Resource$Purchases;

async function connectToPurchasesApi(config: GooglePlayConfig): Promise<PurchasesApi> {
  const tokenClient = new auth.JWT({
    email: config.client_email,
    key: config.private_key,
    scopes: PUBLISHER_SCOPE,
    transporterOptions: {
      timeout: STORE_REQUEST_TIMEOUT_MS,
      // The library ignores the key file's `token_uri`. This client requests nothing but tokens.
      fetchImplementation: (_url, options) => fetch(config.token_uri, options),
    },
  });
  const { token } = await tokenClient.getAccessToken().catch((error: Error) => {
    throw new AppError('storeUnreachable', `The access token request failed: ${error.message}`);
  });
  return androidpublisher({
    version: 'v3',
    rootUrl: config.GOOGLE_PLAY_API_URL,
    headers: { Authorization: `Bearer ${token}` },
    timeout: STORE_REQUEST_TIMEOUT_MS,
    fetchImplementation: fetch,
  }).purchases;
}

/** The library's own error holds the request, with the access token, so it is not passed on. */
function rethrowAsAppError({ status }: { status?: number }): never {
  throw new AppError(
    status && INVALID_TOKEN_STATUSES.includes(status) ? 'receiptInvalid' : 'storeUnreachable',
    `The Google Play Developer API request failed with status ${status ?? 'none'}`,
  );
}

async function fetchSubscription(
  purchasesApi: PurchasesApi,
  packageName: string,
  token: string,
): Promise<StoreSubscription> {
  const { data } = await purchasesApi.subscriptionsv2
    .get({ packageName, token })
    .catch(rethrowAsAppError);
  const [lineItem] = data.lineItems ?? [];
  const productId = lineItem?.productId ?? '';
  const isEntitled = ENTITLED_STATES.includes(data.subscriptionState ?? '');

  async function acknowledgePurchase(): Promise<void> {
    await purchasesApi.subscriptions
      .acknowledge({ packageName, subscriptionId: productId, token, requestBody: {} })
      .catch(({ status }: { status?: number }) => {
        throw new AppError('storeUnreachable', `The acknowledgement failed with status ${status}`);
      });
  }

  return {
    subscriptionId: token,
    isSandbox: Boolean(data.testPurchase),
    productId,
    accountToken: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isPending: data.subscriptionState === 'SUBSCRIPTION_STATE_PENDING',
    entitledUntil: isEntitled && lineItem?.expiryTime ? new Date(lineItem.expiryTime) : null,
    acknowledge:
      data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
        ? acknowledgePurchase
        : undefined,
  };
}

export async function createGooglePlayClient(config: GooglePlayConfig): Promise<StoreClient> {
  const purchasesApi = await connectToPurchasesApi(config);
  const packageName = config.GOOGLE_PLAY_PACKAGE_NAME;
  return {
    fetchByReceipt: (token) => fetchSubscription(purchasesApi, packageName, token),
    fetchByReference: ({ subscriptionId }) =>
      fetchSubscription(purchasesApi, packageName, subscriptionId),
  };
}
