import type { KeyObject } from 'node:crypto';

import { errors, jwtVerify } from 'jose';

export async function isValidJwt(
  jwt: string | undefined,
  publicKey: KeyObject,
  audience: string,
): Promise<boolean> {
  try {
    await jwtVerify(jwt ?? '', publicKey, { audience });
    return true;
  } catch (error) {
    if (error instanceof errors.JOSEError) return false;
    throw error;
  }
}
