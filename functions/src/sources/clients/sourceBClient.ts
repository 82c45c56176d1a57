import type { Recording } from '@tornante/core/imports/recording';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { SourceConfig } from '../sourceConfig';
import { assertSuccess, sendBearerRequest, sendRequest } from './httpRequests';
import { parseListEntries } from './listEntries';
import { createOAuthClient } from './oauth';
import { externalIdSchema, externalInstantSchema, parseResponse } from './responseParsing';
import { buildRecordings, parseWorkout } from './sourceBRecordings';
import type { SourceClient } from './sourceClient';
import { isSourceError, SourceError } from './SourceError';

const PAGE_SIZE = 100;
const REQUIRED_SCOPES = ['user_read', 'workouts_read'];
const SHORT_WINDOW_SEC = 300;

const rejectedGrantSchema = z.object({ error: z.literal('invalid_grant') });
const grantedScopeSchema = z.object({ scope: z.string().optional() });
const userSchema = z.object({ id: externalIdSchema });

// `parseWorkout` checks the other fields.
const listEntrySchema = z.looseObject({ id: externalIdSchema, starts: externalInstantSchema });
const workoutPageSchema = z.object({
  workouts: z.array(z.unknown()),
  total: z.int(),
  page: z.int(),
  per_page: z.int().positive(),
});

export function readRetryTime(headers: Headers, now: Date): Date {
  const resetSec = Number(headers.get('X-RateLimit-Reset'));
  return addSeconds(now, resetSec > 0 ? Math.min(resetSec, secondsInDay) : SHORT_WINDOW_SEC);
}

/** A paged workout list with FIT downloads. The cursor is the page number. */
export function createSourceBClient(config: SourceConfig): SourceClient {
  const scope = REQUIRED_SCOPES.join(' ');
  const oauth = createOAuthClient(config, { scope, rejectedGrantSchema, readRetryTime });
  const sendApiRequest = (accessToken: string, path: string, method?: string) =>
    sendBearerRequest(config.apiUrl + path, accessToken, readRetryTime, method);

  /** Files are on another host, which must not see the access token. */
  async function downloadFile(url: string): Promise<Uint8Array> {
    const { origin } = new URL(url);
    if (!config.downloadOrigins.includes(origin)) {
      // Retried like an outage, so that the file arrives once the configuration lists its host.
      throw new SourceError('unavailable', `downloadOrigins does not include ${origin}`);
    }
    const response = await sendRequest(url);
    assertSuccess(response, readRetryTime);
    return response.body;
  }

  async function fetchRecordings(entry: unknown): Promise<Recording[]> {
    const workout = parseWorkout(entry);
    if (!workout) return [];
    return buildRecordings(
      workout.summary,
      workout.fileUrl ? await downloadFile(workout.fileUrl) : null,
    );
  }

  return {
    displayName: config.displayName,
    buildAuthorizationUrl: oauth.buildAuthorizationUrl,
    refreshTokens: oauth.refreshTokens,

    async exchangeCode({ code }) {
      const { tokens, response } = await oauth.requestTokens(code);
      // RFC 6749, section 5.1: the response omits `scope` if it equals the requested one.
      const grantedScope = parseResponse(grantedScopeSchema, response).scope ?? scope;
      if (!REQUIRED_SCOPES.every((name) => grantedScope.split(' ').includes(name))) {
        throw new SourceError('scopeMissing', `scope "${grantedScope}" lacks part of "${scope}"`);
      }
      const user = parseResponse(userSchema, await sendApiRequest(tokens.accessToken, '/user'));
      return { tokens, externalAthleteId: user.id };
    },

    async revokeTokens({ accessToken, refreshToken }) {
      try {
        await sendApiRequest(accessToken, '/permissions', 'DELETE');
      } catch (error) {
        if (!isSourceError(error, 'unauthorized')) throw error;
        const refreshedTokens = await oauth.refreshTokens(refreshToken);
        await sendApiRequest(refreshedTokens.accessToken, '/permissions', 'DELETE');
      }
    },

    async listActivities(runWithAccessToken, cursor) {
      const path = `/workouts?page=${cursor ?? 1}&per_page=${PAGE_SIZE}`;
      const response = await runWithAccessToken((token) => sendApiRequest(token, path));
      const { workouts, total, page, per_page } = parseResponse(workoutPageSchema, response);
      const { validEntries, unreadableActivities } = parseListEntries(listEntrySchema, workouts);
      // A workout without a summary is only planned. It is listed again once it has been done.
      const activities = validEntries
        .filter((entry) => entry.workout_summary)
        .map((entry) => ({
          externalId: entry.id,
          startAt: entry.starts,
          isPrivate: false,
          fetchRecordings: () => fetchRecordings(entry),
        }));
      return {
        activities: [...unreadableActivities, ...activities],
        nextCursor: page * per_page < total ? page + 1 : null,
      };
    },
  };
}
