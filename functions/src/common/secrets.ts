import { defineSecret, type SecretParam } from 'firebase-functions/params';

// Each secret is a JSON object. A deployment needs all three to exist, so `{}` means "not configured".
export const SOURCE_SECRETS = defineSecret('SOURCE_SECRETS');
export const COACH_SECRETS = defineSecret('COACH_SECRETS');
export const BILLING_SECRETS = defineSecret('BILLING_SECRETS');

export function parseSecret(secret: SecretParam): unknown {
  try {
    return JSON.parse(secret.value() || '{}');
  } catch {
    // The parser's own message quotes the text around the fault, which would reach the logs.
    throw new Error(`The secret ${secret.name} is not valid JSON`);
  }
}
