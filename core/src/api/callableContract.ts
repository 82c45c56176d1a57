import type { z } from 'zod';

const DEFAULT_TIMEOUT_SEC = 60;

/** The name, request and response of one callable function, shared by the app and the server. */
export interface CallableContract<Schema extends z.ZodType = z.ZodType, Response = unknown> {
  name: string;
  requestSchema: Schema;
  /** Applies to both the function and the client that waits for it. */
  timeoutSec: number;
  /** Never set: it carries the response type. */
  responseType?: Response;
}

/** Curried so that `Response` is explicit while `Schema` is inferred. */
export function defineCallable<Response = void>(): <Schema extends z.ZodType>(
  name: string,
  requestSchema: Schema,
  timeoutSec?: number,
) => CallableContract<Schema, Response> {
  return (name, requestSchema, timeoutSec = DEFAULT_TIMEOUT_SEC) => ({
    name,
    requestSchema,
    timeoutSec,
  });
}
