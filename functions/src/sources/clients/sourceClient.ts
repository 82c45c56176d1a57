import type { Recording } from '@tornante/core/imports/recording';
import type { AuthorizationResponse } from '@tornante/core/sources/sourceCallables';

export interface SourceTokens {
  accessToken: string;
  refreshToken: string;
  expiresAt: string;
}

/** Runs `request` with a valid access token. */
export type AccessTokenRunner = <Result>(
  request: (accessToken: string) => Promise<Result>,
) => Promise<Result>;

export interface ListedActivity {
  externalId: string;
  startAt: string;
  isPrivate: boolean;
  /** Downloads and decodes the activity. The result is empty for a sport that the app lacks. */
  fetchRecordings(): Promise<Recording[]>;
}

export interface ActivityPage {
  /** Newest first, after those whose list entry is unreadable. */
  activities: ListedActivity[];
  /** Null after the last page. */
  nextCursor: number | null;
}

/** One source's protocol. Every method fails with a `SourceError`. */
export interface SourceClient {
  displayName: string;
  buildAuthorizationUrl(state: string): string;
  exchangeCode(
    response: AuthorizationResponse,
  ): Promise<{ tokens: SourceTokens; externalAthleteId: string }>;
  refreshTokens(refreshToken: string): Promise<SourceTokens>;
  revokeTokens(tokens: SourceTokens): Promise<void>;
  /** A null `cursor` lists the newest activities. */
  listActivities(
    runWithAccessToken: AccessTokenRunner,
    cursor: number | null,
  ): Promise<ActivityPage>;
}
