import type { Recording } from '@tornante/core/imports/recording';
import { getUnixTime } from 'date-fns';
import { Router, type Request } from 'express';

import { computeTotals, getRecording, sendDownload } from './activityContent';
import { createApiGuard, recordRevocation } from './apiAuthorization';
import {
  CLIENT_ID,
  CLIENT_SECRET,
  createOAuthRouter,
  type OAuthBehavior,
  type SourceServerOptions,
} from './oauthServer';
import { getAccount, sortNewestFirst, type StandInActivity } from './standInAccount';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;
const SPORT_TYPES = { ride: 'Ride', run: 'Run', walk: 'Walk' };

const OAUTH_BEHAVIOR: OAuthBehavior = {
  tokenLifetimeSec: 6 * 3600,
  scopeWithoutActivities: 'read',
  reportsScopeInCallback: true,
  revokesOldPairOnRefresh: true,
  buildErrorBody: (resource) => ({
    message: 'Bad Request',
    errors: [{ resource, code: 'invalid' }],
  }),
  buildExchangeFields: ({ accountId, expiresAtMs }) => ({
    athlete: { id: accountId },
    expires_at: getUnixTime(expiresAtMs),
  }),
};

function buildRateLimitHeaders(requestCount: number, requestLimit: number): Record<string, string> {
  return {
    'X-ReadRateLimit-Limit': `${requestLimit},${requestLimit + 1000}`,
    'X-ReadRateLimit-Usage': `${requestCount},${requestCount}`,
  };
}

function buildSummary(activity: StandInActivity): object {
  const recording = getRecording(activity);
  const { distanceM, movingSec } = computeTotals(recording);
  const isManual = activity.variant === 'manual';
  return {
    id: activity.id,
    id_str: String(activity.id),
    name: recording.name,
    sport_type: activity.variant === 'otherSport' ? 'Swim' : SPORT_TYPES[recording.sport],
    start_date: activity.startAt.replace(/\.\d+Z$/, 'Z'),
    utc_offset: -60 * new Date(activity.startAt).getTimezoneOffset(),
    moving_time: movingSec,
    distance: distanceM,
    manual: isManual,
    trainer: recording.isVirtual,
    private: activity.isPrivate ?? false,
    ...(recording.stream.powerW &&
      !isManual && { device_watts: activity.variant !== 'estimatedPower' }),
  };
}

function roundValues(values: Float64Array, digitCount: number): number[] {
  const scale = 10 ** digitCount;
  return Array.from(values, (value) => Math.round(value * scale) / scale);
}

function buildStreams({ stream }: Recording): object {
  const lngs = stream.lng && roundValues(stream.lng, 6);
  const dataByType = {
    time: roundValues(stream.tSec, 0),
    distance: stream.distanceM && roundValues(stream.distanceM, 1),
    latlng:
      stream.lat && lngs && roundValues(stream.lat, 6).map((lat, index) => [lat, lngs[index]]),
    altitude: stream.altM && roundValues(stream.altM, 1),
    heartrate: stream.hr && roundValues(stream.hr, 0),
    cadence: stream.cadence && roundValues(stream.cadence, 0),
    watts: stream.powerW && roundValues(stream.powerW, 0),
  };
  return Object.fromEntries(
    Object.entries(dataByType)
      .filter(([, data]) => data)
      .map(([type, data]) => [
        type,
        { data, series_type: 'time', original_size: stream.tSec.length },
      ]),
  );
}

/** Newest first, but oldest first if `after` is given. */
function selectPage(activities: StandInActivity[], query: Request['query']): StandInActivity[] {
  const [afterSec, beforeSec] = [
    Number(query.after ?? -Infinity),
    Number(query.before ?? Infinity),
  ];
  const matches = sortNewestFirst(activities).filter(
    ({ startAt }) => getUnixTime(startAt) > afterSec && getUnixTime(startAt) < beforeSec,
  );
  if (query.after) matches.reverse();
  const pageSize = Math.min(Number(query.per_page ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const startIndex = (Number(query.page ?? 1) - 1) * pageSize;
  return matches.slice(startIndex, startIndex + pageSize);
}

export function createSourceARouter(options: SourceServerOptions): Router {
  const { state } = options;
  const guardApi = createApiGuard(state, buildRateLimitHeaders);
  return Router()
    .use('/oauth', createOAuthRouter(options, OAUTH_BEHAVIOR))
    .post('/oauth/revoke', (request, response) => {
      if (request.get('Authorization') !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) {
        return response.status(401).json(OAUTH_BEHAVIOR.buildErrorBody('Application'));
      }
      const pair = state.tokenPairs.find(({ refreshToken }) => refreshToken === request.body.token);
      if (pair) recordRevocation(state, getAccount(state, pair.accountId));
      return response.end();
    })
    .get(
      '/api/athlete/activities',
      guardApi(({ query }, response, { activities }) =>
        response.json(selectPage(activities, query).map(buildSummary)),
      ),
    )
    .get(
      '/api/activities/:id/streams',
      guardApi(({ params }, response, account) => {
        const activity = account.activities.find(({ id }) => String(id) === params.id);
        return sendDownload(response, account, activity, buildStreams);
      }),
    );
}
