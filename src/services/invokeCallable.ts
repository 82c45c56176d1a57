import type { CallableContract } from '@tornante/core/api/callableContract';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { z } from 'zod';

import { rethrowAsAppError } from './firebaseErrors';

/** The SDK sends an undefined property as null, so omit optional properties from `request`. */
export async function invokeCallable<Schema extends z.ZodType, Response>(
  functions: Functions,
  { name, timeoutSec }: CallableContract<Schema, Response>,
  request: z.input<Schema>,
): Promise<Response> {
  const callable = httpsCallable<unknown, Response>(functions, name, {
    timeout: timeoutSec * 1000,
  });
  const { data } = await callable(request).catch(rethrowAsAppError);
  return data;
}
