export type SourceErrorKind =
  /** The access token was refused; a refresh may help. */
  | 'unauthorized'
  /** The authorization code or the refresh token was refused. */
  | 'grantRejected'
  | 'scopeMissing'
  | 'rateLimited'
  | 'notFound'
  /** The response arrived, but cannot be used however often it is requested. */
  | 'unreadable'
  /** A timeout, a network failure or any other status. */
  | 'unavailable';

/** A failed request to an activity source. `message` never holds a token. */
export class SourceError extends Error {
  override readonly name = 'SourceError';

  constructor(
    readonly kind: SourceErrorKind,
    message: string,
    /** When the rate limit resets, for the kind `rateLimited`. */
    readonly retryAt: Date | null = null,
  ) {
    super(message);
  }
}

export function isSourceError(error: unknown, ...kinds: SourceErrorKind[]): error is SourceError {
  return error instanceof SourceError && kinds.includes(error.kind);
}
