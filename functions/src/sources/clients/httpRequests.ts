import { SourceError, type SourceErrorKind } from './SourceError';

const REQUEST_TIMEOUT_MS = 20_000;
const MAX_RESPONSE_BYTE_COUNT = 20 * 1024 * 1024;

const ERROR_KIND_BY_STATUS: Record<number, SourceErrorKind> = {
  401: 'unauthorized',
  403: 'scopeMissing',
  404: 'notFound',
  410: 'notFound',
};

export interface SourceResponse {
  /** The method and path, without the query, for error messages. */
  requestLabel: string;
  status: number;
  headers: Headers;
  body: Buffer;
}

/** Reads the time at which a rate limit resets from the headers of a 429 response. */
export type RetryTimeReader = (headers: Headers, now: Date) => Date;

async function readBody(response: Response, requestLabel: string): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTE_COUNT) {
      throw new SourceError(
        'unreadable',
        `${requestLabel} exceeds ${MAX_RESPONSE_BYTE_COUNT} bytes`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Sends one request under a timeout and a size limit. Redirects are not followed. */
export async function sendRequest(url: string, init: RequestInit = {}): Promise<SourceResponse> {
  const requestLabel = `${init.method ?? 'GET'} ${new URL(url).pathname}`;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { ...init, redirect: 'manual', signal });
    const { status, headers } = response;
    return { requestLabel, status, headers, body: await readBody(response, requestLabel) };
  } catch (error) {
    if (error instanceof SourceError) throw error;
    throw new SourceError('unavailable', `${requestLabel} failed: ${error}`);
  }
}

export function assertSuccess(response: SourceResponse, readRetryTime: RetryTimeReader): void {
  const { requestLabel, status, headers } = response;
  if (status >= 200 && status < 300) return;
  const message = `${requestLabel} returned status ${status}`;
  if (status === 429) {
    throw new SourceError('rateLimited', message, readRetryTime(headers, new Date()));
  }
  throw new SourceError(ERROR_KIND_BY_STATUS[status] ?? 'unavailable', message);
}

export async function sendBearerRequest(
  url: string,
  accessToken: string,
  readRetryTime: RetryTimeReader,
  method = 'GET',
): Promise<SourceResponse> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const response = await sendRequest(url, { method, headers });
  assertSuccess(response, readRetryTime);
  return response;
}
