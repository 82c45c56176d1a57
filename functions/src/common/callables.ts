import { AppError } from '@tornante/core/api/AppError';
import type { CallableContract } from '@tornante/core/api/callableContract';
import type { ErrorCode } from '@tornante/core/api/errorCodes';
import type { User } from '@tornante/core/users/user';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';

import { consumeRateLimit, type RateLimit } from './rateLimit';
import { readUser } from './users';

export interface HandlerOptions extends CallableOptions {
  rateLimit?: RateLimit;
}

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  forbidden: 'permission-denied',
  rateLimited: 'resource-exhausted',
};

const MAX_VALIDATION_MESSAGE_LENGTH = 500;

function parseRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const message = z.prettifyError(result.error).slice(0, MAX_VALIDATION_MESSAGE_LENGTH);
  throw new AppError('invalidRequest', message);
}

/** A callable for any signed-in caller, with or without a profile. */
export function createAuthenticatedCallable<Schema extends z.ZodType, Response>(
  contract: CallableContract<Schema, Response>,
  { rateLimit, ...options }: HandlerOptions,
  handleRequest: (uid: string, request: z.output<Schema>) => Promise<Response>,
): CallableFunction<unknown, Promise<Response>> {
  return onCall({ timeoutSeconds: contract.timeoutSec, ...options }, async ({ auth, data }) => {
    try {
      if (!auth) {
        throw new AppError('unauthenticated', `${contract.name} requires a signed-in caller`);
      }
      const request = parseRequest(contract.requestSchema, data);
      if (rateLimit) await consumeRateLimit(auth.uid, contract.name, rateLimit);
      return await handleRequest(auth.uid, request);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { code, message, parameters } = error;
      throw new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, {
        code,
        parameters,
      });
    }
  });
}

/** A callable for a signed-in caller who has finished onboarding. */
export function createUserCallable<Schema extends z.ZodType, Response>(
  contract: CallableContract<Schema, Response>,
  options: HandlerOptions,
  handleRequest: (user: User, request: z.output<Schema>) => Promise<Response>,
): CallableFunction<unknown, Promise<Response>> {
  return createAuthenticatedCallable(contract, options, async (uid, request) => {
    const user = await readUser(uid);
    if (!user) throw new AppError('profileMissing', `uid ${uid} has no profile`);
    return handleRequest(user, request);
  });
}
