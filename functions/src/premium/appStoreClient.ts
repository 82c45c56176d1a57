import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { AppError } from '@tornante/core/api/AppError';
import fetch, { FetchError, type Response } from 'node-fetch';

import {
  STORE_REQUEST_TIMEOUT_MS,
  type AppStoreConfig,
  type PurchasePolicy,
} from './billingConfig';
import type { StoreClient, StoreSubscription, SubscriptionReference } from './storeClient';

/** The library skips the signature check in its other two environments, so they are never used. */
function getEnvironment(isSandbox: boolean): Environment {
  return isSandbox ? Environment.SANDBOX : Environment.PRODUCTION;
}

/** The library's client with a configured address and a timeout, neither of which it offers. */
class ConfiguredApiClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(config: AppStoreConfig, isSandbox: boolean) {
    const { privateKey, keyId, issuerId, APP_STORE_BUNDLE_ID: bundleId } = config;
    super(privateKey, keyId, issuerId, bundleId, getEnvironment(isSandbox));
    this.baseUrl = isSandbox ? config.APP_STORE_SANDBOX_API_URL : config.APP_STORE_API_URL;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const options = { method, body, headers, timeout: STORE_REQUEST_TIMEOUT_MS };
    return fetch(`${this.baseUrl}${path}?${query}`, options);
  }
}

function createVerifier(config: AppStoreConfig, isSandbox: boolean): SignedDataVerifier {
  return new SignedDataVerifier(
    config.APP_STORE_ROOT_CERTIFICATES.map((certificate) => Buffer.from(certificate, 'base64')),
    config.APP_STORE_ONLINE_CHECKS,
    getEnvironment(isSandbox),
    config.APP_STORE_BUNDLE_ID,
    config.APP_STORE_APP_ID,
  );
}

function rethrowAsAppError(error: unknown): never {
  if (error instanceof VerificationException) {
    const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    throw new AppError(
      isRetryable ? 'storeUnreachable' : 'receiptInvalid',
      `JWS verification failed with ${VerificationStatus[error.status]}`,
    );
  }
  if (error instanceof APIException) {
    throw new AppError(
      [400, 404].includes(error.httpStatusCode) ? 'receiptInvalid' : 'storeUnreachable',
      `The App Store Server API answered with status ${error.httpStatusCode}`,
    );
  }
  if (error instanceof FetchError) {
    throw new AppError('storeUnreachable', `The App Store request failed with ${error.type}`);
  }
  throw error;
}

async function verifyReceipt(
  config: AppStoreConfig,
  signedTransaction: string,
  policy: PurchasePolicy,
): Promise<SubscriptionReference> {
  async function verifyInEnvironment(isSandbox: boolean): Promise<SubscriptionReference> {
    const verifier = createVerifier(config, isSandbox);
    const { originalTransactionId } = await verifier.verifyAndDecodeTransaction(signedTransaction);
    if (!originalTransactionId) throw new AppError('receiptInvalid', 'No originalTransactionId');
    return { subscriptionId: originalTransactionId, isSandbox };
  }

  try {
    return await verifyInEnvironment(false);
  } catch (error) {
    const isOtherEnvironment =
      error instanceof VerificationException &&
      error.status === VerificationStatus.INVALID_ENVIRONMENT;
    if (isOtherEnvironment && policy.isSandboxAllowed) return verifyInEnvironment(true);
    throw error;
  }
}

async function getAccessEndMs(
  verifier: SignedDataVerifier,
  { status, signedRenewalInfo = '' }: LastTransactionsItem,
  expiresDate: number | undefined,
): Promise<number | undefined> {
  if (status === Status.ACTIVE) return expiresDate;
  if (status !== Status.BILLING_GRACE_PERIOD) return undefined;
  return (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate;
}

/** A transaction that was signed before a refund still verifies, so only this status grants. */
async function fetchSubscription(
  config: AppStoreConfig,
  { subscriptionId, isSandbox }: SubscriptionReference,
): Promise<StoreSubscription> {
  const apiClient = new ConfiguredApiClient(config, isSandbox);
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(subscriptionId);
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === subscriptionId);
  if (!item?.signedTransactionInfo) {
    throw new AppError('receiptInvalid', `Transaction ${subscriptionId} is not a subscription`);
  }

  const verifier = createVerifier(config, isSandbox);
  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  const accessEndMs = await getAccessEndMs(verifier, item, transaction.expiresDate);
  return {
    subscriptionId,
    isSandbox,
    productId: transaction.productId ?? '',
    accountToken: transaction.appAccountToken ?? null,
    isPending: false,
    entitledUntil: accessEndMs && !transaction.revocationDate ? new Date(accessEndMs) : null,
  };
}

export function createAppStoreClient(config: AppStoreConfig): StoreClient {
  return {
    fetchByReceipt: (token, policy) =>
      verifyReceipt(config, token, policy)
        .then((reference) => fetchSubscription(config, reference))
        .catch(rethrowAsAppError),
    fetchByReference: (reference) => fetchSubscription(config, reference).catch(rethrowAsAppError),
  };
}
