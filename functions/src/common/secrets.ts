import { defineSecret } from 'firebase-functions/params';

// Each secret is a JSON object. A deployment needs all three to exist, so `{}` means "not configured".
export const SOURCE_SECRETS = defineSecret('SOURCE_SECRETS');
export const COACH_SECRETS = defineSecret('COACH_SECRETS');
export const BILLING_SECRETS = defineSecret('BILLING_SECRETS');
