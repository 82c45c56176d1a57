import type { Recording } from '@tornante/core/imports/recording';
import { Router } from 'express';

import { encodeFitActivity } from '../../recordings/encodeFitActivity';
import { computeTotals, getRecording, sendDownload } from './activityContent';
import { createApiGuard, recordRevocation } from './apiAuthorization';
import { createOAuthRouter, type OAuthBehavior, type SourceServerOptions } from './oauthServer';
import { getAccount, sortNewestFirst, type StandInActivity } from './standInAccount';

const DEFAULT_PAGE_SIZE = 30;
const RATE_LIMIT_RESET_SEC = 300;
const WORKOUT_TYPE_IDS = { ride: 15, run: 1, walk: 6, trainer: 61, motorcycle: 17 };

const OAUTH_BEHAVIOR: OAuthBehavior = {
  tokenLifetimeSec: 2 * 3600,
  scopeWithoutActivities: 'user_read',
  reportsScopeInCallback: false,
  revokesOldPairOnRefresh: false,
  buildErrorBody: (resource) => ({
    error: resource === 'Application' ? 'invalid_client' : 'invalid_grant',
  }),
  buildExchangeFields: ({ scope }) => ({ scope }),
};

/** The limit headers list the day, the hour and five minutes. */
function buildRateLimitHeaders(requestCount: number, requestLimit: number): Record<string, string> {
  const limits = [25 * requestLimit, 5 * requestLimit, requestLimit];
  return {
    'X-RateLimit-Limit': limits.join(', '),
    'X-RateLimit-Remaining': limits.map((limit) => Math.max(0, limit - requestCount)).join(', '),
    'X-RateLimit-Reset': String(requestCount > requestLimit ? RATE_LIMIT_RESET_SEC : 0),
  };
}

function getWorkoutTypeId({ variant }: StandInActivity, { isVirtual, sport }: Recording): number {
  if (variant === 'otherSport') return WORKOUT_TYPE_IDS.motorcycle;
  return WORKOUT_TYPE_IDS[isVirtual ? 'trainer' : sport];
}

function buildWorkout(activity: StandInActivity, filesUrl: string): object {
  const { id, startAt, variant } = activity;
  const recording = getRecording(activity);
  const { distanceM, movingSec } = computeTotals(recording);
  const summary = {
    distance_accum: distanceM.toFixed(1),
    duration_active_accum: movingSec.toFixed(1),
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    manual: variant === 'manual',
    file: { url: variant === 'manual' ? null : `${filesUrl}/${id}.fit` },
  };
  return {
    id,
    starts: startAt,
    minutes: Math.round(movingSec / 60),
    name: recording.name,
    workout_type_id: getWorkoutTypeId(activity, recording),
    workout_summary: variant === 'planned' ? null : summary,
  };
}

export function createSourceBRouter(options: SourceServerOptions): Router {
  const { state, origin } = options;
  const guardApi = createApiGuard(state, buildRateLimitHeaders);
  return Router()
    .use('/oauth', createOAuthRouter(options, OAUTH_BEHAVIOR))
    .get(
      '/api/user',
      guardApi((_request, response, { id }) => response.json({ id })),
    )
    .delete(
      '/api/permissions',
      guardApi((_request, response, account) => {
        recordRevocation(state, account);
        return response.sendStatus(204);
      }),
    )
    .get(
      '/api/workouts',
      guardApi(({ query }, response, { id, activities }) => {
        const [page, pageSize] = [
          Number(query.page ?? 1),
          Number(query.per_page ?? DEFAULT_PAGE_SIZE),
        ];
        const workouts = sortNewestFirst(activities)
          .slice((page - 1) * pageSize, page * pageSize)
          .map((activity) => buildWorkout(activity, `${origin}/files/${id}`));
        return response.json({ workouts, total: activities.length, page, per_page: pageSize });
      }),
    )
    .get('/files/:accountId/:id.fit', (request, response) => {
      const account = getAccount(state, request.params.accountId);
      if (request.get('Authorization')) account.counters.authorizedDownloadCount += 1;
      const activity = account.activities.find(({ id }) => String(id) === request.params.id);
      return sendDownload(response, account, activity, (recording) =>
        Buffer.from(encodeFitActivity(recording)),
      );
    });
}
