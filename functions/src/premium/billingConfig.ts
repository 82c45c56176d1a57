import { AppError } from '@tornante/core/api/AppError';
import { z } from 'zod';

import { BILLING_SECRETS, parseSecret } from '../common/secrets';
import { baseUrlSchema } from '../common/urlSchemas';

export const STORE_REQUEST_TIMEOUT_MS = 15_000;

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const policySchema = z.object({
  BILLING_PRODUCT_IDS: listSchema,
  BILLING_SANDBOX_UIDS: listSchema,
});

// No address has a default, so an incomplete configuration contacts no host.
const appStoreEnvironmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_API_URL: baseUrlSchema,
  APP_STORE_SANDBOX_API_URL: baseUrlSchema,
  APP_STORE_ROOT_CERTIFICATES: listSchema.pipe(z.array(z.base64()).min(1)),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
});

const googlePlayEnvironmentSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  GOOGLE_PLAY_API_URL: baseUrlSchema,
});

const appStoreKeySchema = z.object({
  issuerId: z.string(),
  keyId: z.string(),
  privateKey: z.string(),
});

/** The fields of a service account's key file. */
const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const secretsSchema = z.object({
  appStore: appStoreKeySchema.optional(),
  googlePlay: serviceAccountSchema.optional(),
});

/** Which purchases count for one user. */
export interface PurchasePolicy {
  productIds: string[];
  isSandboxAllowed: boolean;
}

export type AppStoreConfig = z.infer<typeof appStoreEnvironmentSchema> &
  z.infer<typeof appStoreKeySchema>;
export type GooglePlayConfig = z.infer<typeof googlePlayEnvironmentSchema> &
  z.infer<typeof serviceAccountSchema>;

function readSecret<Store extends keyof z.infer<typeof secretsSchema>>(
  store: Store,
): NonNullable<z.infer<typeof secretsSchema>[Store]> {
  const secret = secretsSchema.parse(parseSecret(BILLING_SECRETS))[store];
  if (!secret) throw new AppError('billingUnavailable', `BILLING_SECRETS has no "${store}" key`);
  return secret;
}

export function readPurchasePolicy(uid: string): PurchasePolicy {
  const { BILLING_PRODUCT_IDS, BILLING_SANDBOX_UIDS } = policySchema.parse(process.env);
  if (BILLING_PRODUCT_IDS.length === 0) {
    throw new AppError('billingUnavailable', 'BILLING_PRODUCT_IDS is empty');
  }
  return { productIds: BILLING_PRODUCT_IDS, isSandboxAllowed: BILLING_SANDBOX_UIDS.includes(uid) };
}

export function readAppStoreConfig(): AppStoreConfig {
  return { ...readSecret('appStore'), ...appStoreEnvironmentSchema.parse(process.env) };
}

export function readGooglePlayConfig(): GooglePlayConfig {
  return { ...readSecret('googlePlay'), ...googlePlayEnvironmentSchema.parse(process.env) };
}
