import { getUnixTime } from 'date-fns/getUnixTime';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { SourceConfig } from '../sourceConfig';
import { assertSuccess, sendBearerRequest, sendRequest } from './httpRequests';
import { parseListEntries } from './listEntries';
import { createOAuthClient } from './oauth';
import { externalIdSchema, externalInstantSchema, parseResponse } from './responseParsing';
import {
  buildRecordings,
  parseSummary,
  streamSetSchema,
  type StreamSet,
} from './sourceARecordings';
import type { AccessTokenRunner, ListedActivity, SourceClient } from './sourceClient';
import { isSourceError, SourceError } from './SourceError';

const PAGE_SIZE = 200;
const STREAM_KEYS = 'time,distance,latlng,altitude,heartrate,cadence,watts';
const SHORT_WINDOW_MS = 15 * millisecondsInMinute;

/** Either suffices. The narrower one omits the activities that are private at the source. */
const ACTIVITY_SCOPES = ['activity:read', 'activity:read_all'];

const rejectedGrantSchema = z.object({
  errors: z
    .array(z.object({ resource: z.string() }))
    .refine((errors) =>
      errors.some(({ resource }) => /^(RefreshToken|AuthorizationCode)$/.test(resource)),
    ),
});
const athleteSchema = z.object({ athlete: z.object({ id: externalIdSchema }) });

// `parseSummary` checks the other fields.
const listEntrySchema = z.looseObject({
  id: z.number(),
  id_str: externalIdSchema.optional(),
  start_date: externalInstantSchema,
  private: z.boolean().nullish(),
});

/** Limits reset on the quarter hour and at midnight UTC. Each header holds "15 min,daily". */
export function readRetryTime(headers: Headers, now: Date): Date {
  const readDailyCount = (name: string) => Number(headers.get(name)?.split(',')[1]);
  const isDailyLimitReached = ['X-RateLimit', 'X-ReadRateLimit'].some(
    (prefix) => readDailyCount(`${prefix}-Usage`) >= readDailyCount(`${prefix}-Limit`),
  );
  const windowMs = isDailyLimitReached ? millisecondsInDay : SHORT_WINDOW_MS;
  return new Date((Math.floor(now.getTime() / windowMs) + 1) * windowMs);
}

/**
 * The cursor is the exclusive `before` bound in epoch seconds. The next page repeats the last
 * second of this one, because several activities can share it.
 */
function computeNextCursor(activities: ListedActivity[], cursor: number | null): number | null {
  const oldestActivity = activities.at(-1);
  if (!oldestActivity) return null;
  return Math.min(getUnixTime(oldestActivity.startAt) + 1, (cursor ?? Infinity) - 1);
}

/** A paged activity list with JSON streams. */
export function createSourceAClient(config: SourceConfig): SourceClient {
  const scope = ACTIVITY_SCOPES.join(',');
  const oauth = createOAuthClient(config, { scope, rejectedGrantSchema, readRetryTime });
  const sendApiRequest = (runWithAccessToken: AccessTokenRunner, path: string) =>
    runWithAccessToken((token) => sendBearerRequest(config.apiUrl + path, token, readRetryTime));

  async function fetchStreams(
    run: AccessTokenRunner,
    externalId: string,
  ): Promise<StreamSet | null> {
    const path = `/activities/${externalId}/streams?keys=${STREAM_KEYS}&key_by_type=true`;
    try {
      return parseResponse(streamSetSchema, await sendApiRequest(run, path));
    } catch (error) {
      if (isSourceError(error, 'notFound')) return null;
      throw error;
    }
  }

  function convertEntry(
    run: AccessTokenRunner,
    entry: z.infer<typeof listEntrySchema>,
  ): ListedActivity {
    const externalId = entry.id_str ?? String(entry.id);
    return {
      externalId,
      startAt: entry.start_date,
      isPrivate: entry.private === true || entry.visibility === 'only_me',
      async fetchRecordings() {
        const summary = parseSummary(entry);
        if (!summary) return [];
        return buildRecordings(
          summary,
          summary.isManual ? null : await fetchStreams(run, externalId),
        );
      },
    };
  }

  return {
    displayName: config.displayName,
    buildAuthorizationUrl: oauth.buildAuthorizationUrl,
    refreshTokens: oauth.refreshTokens,

    async exchangeCode({ code, scope: grantedScope = '' }) {
      if (!grantedScope.split(',').some((name) => ACTIVITY_SCOPES.includes(name))) {
        throw new SourceError('scopeMissing', `scope "${grantedScope}" excludes activities`);
      }
      const { tokens, response } = await oauth.requestTokens(code);
      return { tokens, externalAthleteId: parseResponse(athleteSchema, response).athlete.id };
    },

    async revokeTokens({ refreshToken }) {
      const credentials = Buffer.from(`${config.clientId}:${config.clientSecret}`);
      const response = await sendRequest(`${config.oauthUrl}/revoke`, {
        method: 'POST',
        headers: { Authorization: `Basic ${credentials.toString('base64')}` },
        body: new URLSearchParams({ token: refreshToken, token_type_hint: 'refresh_token' }),
      });
      assertSuccess(response, readRetryTime);
    },

    async listActivities(run, cursor) {
      const bound = cursor === null ? '' : `&before=${cursor}`;
      const response = await sendApiRequest(
        run,
        `/athlete/activities?per_page=${PAGE_SIZE}${bound}`,
      );
      const entries = parseResponse(z.array(z.unknown()), response);
      const { validEntries, unreadableActivities } = parseListEntries(listEntrySchema, entries);
      if (unreadableActivities.length === PAGE_SIZE) {
        throw new SourceError('unreadable', 'No entry of a full page gives the next cursor');
      }
      const activities = validEntries.map((entry) => convertEntry(run, entry));
      return {
        activities: [...unreadableActivities, ...activities],
        nextCursor: computeNextCursor(activities, cursor),
      };
    },
  };
}
