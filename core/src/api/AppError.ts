import type { ErrorCode } from './errorCodes';

/** Values that the user-facing message for an error code interpolates. */
export type ErrorParameters = Record<string, string | number>;

/** An expected failure. `message` is for logs; the app shows the catalog text for `code`. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
