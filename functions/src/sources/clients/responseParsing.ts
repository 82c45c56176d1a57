import { z } from 'zod';

import type { SourceResponse } from './httpRequests';
import { SourceError } from './SourceError';

/** Undefined if the body is not JSON, as with a gateway's error page. */
export function readJson({ body }: SourceResponse): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return undefined;
  }
}

export function parseValue<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  label: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0];
  throw new SourceError('unreadable', `${label} is invalid at "${path.join('.')}": ${message}`);
}

export function parseResponse<Schema extends z.ZodType>(
  schema: Schema,
  response: SourceResponse,
): z.output<Schema> {
  const json = readJson(response);
  if (json === undefined) {
    throw new SourceError('unavailable', `${response.requestLabel} returned no JSON`);
  }
  return parseValue(schema, json, `The response to ${response.requestLabel}`);
}

export const externalIdSchema = z
  .union([z.string().regex(/^[\w-]{1,64}$/), z.int()])
  .transform(String);

export const externalInstantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString());
