import type { CallableContract } from '@tornante/core/api/callableContract';
import type { z } from 'zod';

import { getConnection } from './firebaseConnection';
import { invokeCallable } from './invokeCallable';

/** Calls a Cloud Function as the signed-in user. Expected failures reject with an `AppError`. */
export function callFunction<Schema extends z.ZodType, Response>(
  contract: CallableContract<Schema, Response>,
  request: z.input<Schema>,
): Promise<Response> {
  return invokeCallable(getConnection().functions, contract, request);
}
