import { APPLE_SIGN_IN_RETURN_URL } from '@tornante/core/appLinks';
import { z } from 'zod';

const appleResponseSchema = z.object({
  state: z.string().max(256),
  id_token: z.string().max(4096).optional(),
  error: z.string().max(256).optional(),
});

/**
 * Apple posts its response as a form, which an app link cannot receive. Returns the app link that
 * carries the same fields, or null if `form` is not Apple's response. The token is useless without
 * the raw nonce, which never leaves the device.
 */
export function buildAppleReturnUrl(form: unknown): string | null {
  const response = appleResponseSchema.safeParse(form);
  return response.success
    ? `${APPLE_SIGN_IN_RETURN_URL}?${new URLSearchParams(response.data)}`
    : null;
}
