import { getGroupDocumentPath } from '@tornante/core/paths';
import {
  CANCEL_GAUNTLET,
  CREATE_GAUNTLET,
  DISQUALIFY_ENTRY,
  GET_FRIEND_REPLAY,
  LIST_GAUNTLET_ATTEMPTS,
  OPEN_CLIMB_RACE,
} from '@tornante/core/races/raceCallables';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { createUserCallable } from '../common/callables';
import { subscribeToEvent } from '../common/domainEvents';
import { STREAM_READER_OPTIONS } from '../common/runtimeOptions';
import { openRace } from './climbRaces/openRace';
import { removeFormerFriend, removeRacer, retimeActivities } from './climbRaces/raceUpdates';
import { buildFriendReplay } from './friendReplay';
import { explainAttempts } from './gauntlets/attempts';
import {
  applyMembership,
  backfillGauntlet,
  deleteDisqualifications,
  enterChangedActivities,
  renameEntrant,
} from './gauntlets/entryEvents';
import { deleteGauntlet, disqualifyAttempt, startGauntlet } from './gauntlets/ownerActions';
import { attributeLegacyGauntlets, eraseCreatedSegments } from './gauntlets/segmentErasure';
import { settleDueGauntlets } from './gauntlets/settlement';

const STREAM_CALLABLE_OPTIONS = {
  ...STREAM_READER_OPTIONS,
  rateLimit: { maxCallCount: 120, windowSec: 3600 },
} as const;

// By the time of the change, so that a delayed or retried trigger does not make an upload late.
subscribeToEvent('activitiesChanged', ({ user, activityIds, changedAt }) =>
  enterChangedActivities(user, activityIds, changedAt),
);
subscribeToEvent('membershipChanged', async ({ groupId, uid, wasOwner }) => {
  // In sequence, because both lock the same Gauntlets.
  await applyMembership(groupId, uid, new Date());
  if (wasOwner) await attributeLegacyGauntlets(groupId, uid, new Date());
});
subscribeToEvent('displayNameChanged', ({ user }) => renameEntrant(user, new Date()));
subscribeToEvent('userErasing', ({ uid }) => deleteDisqualifications(uid));
subscribeToEvent('userErasing', ({ uid }) => eraseCreatedSegments(uid, new Date()));

subscribeToEvent('activitiesChanged', ({ user, activityIds }) =>
  retimeActivities(user.authSubject, activityIds),
);
subscribeToEvent('friendshipChanged', ({ uid, friendUid }) => removeFormerFriend(uid, friendUid));
subscribeToEvent('userErasing', ({ uid }) => removeRacer(uid));

export const openClimbRace = createUserCallable(OPEN_CLIMB_RACE, STREAM_CALLABLE_OPTIONS, openRace);

export const getFriendReplay = createUserCallable(
  GET_FRIEND_REPLAY,
  STREAM_CALLABLE_OPTIONS,
  (user, { friendUid, activityId }) => buildFriendReplay(user, friendUid, activityId),
);

export const createGauntlet = createUserCallable(
  CREATE_GAUNTLET,
  STREAM_CALLABLE_OPTIONS,
  async (user, request) => ({
    gauntletId: await startGauntlet(user, request, new Date()),
  }),
);

export const cancelGauntlet = createUserCallable(CANCEL_GAUNTLET, {}, (user, key) =>
  deleteGauntlet(user, key, new Date()),
);

export const disqualifyGauntletEntry = createUserCallable(
  DISQUALIFY_ENTRY,
  {},
  (user, { memberUid, ...key }) =>
    disqualifyAttempt(user, { ...key, userId: memberUid }, new Date()),
);

export const listGauntletAttempts = createUserCallable(
  LIST_GAUNTLET_ATTEMPTS,
  STREAM_CALLABLE_OPTIONS,
  async (user, key) => ({ attempts: await explainAttempts(user, key, new Date()) }),
);

export const onGauntletCreated = onDocumentCreated(
  {
    ...STREAM_READER_OPTIONS,
    document: getGroupDocumentPath('{groupId}', 'gauntlets', '{gauntletId}'),
    retry: true,
    timeoutSeconds: 540,
  },
  ({ params }) => backfillGauntlet({ groupId: params.groupId, gauntletId: params.gauntletId }),
);

export const updateGauntletStatuses = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 280 },
  () => settleDueGauntlets(new Date()),
);
