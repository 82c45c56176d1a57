import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { subscribeToEvent } from '../common/domainEvents';
import { updateActivityPasses, updateMembershipPasses, updateStandingName } from './passUpdates';
import { enqueueDueRebuilds, rebuildTerritory, type RebuildTask } from './territoryRebuild';

export const rebuildGroupTerritory = onTaskDispatched<RebuildTask>(
  {
    memory: '1GiB',
    concurrency: 4,
    timeoutSeconds: 300,
    retryConfig: { maxAttempts: 5, minBackoffSeconds: 10 },
    // The daily job queues nearly every group at once.
    rateLimits: { maxConcurrentDispatches: 100 },
  },
  ({ data }) => rebuildTerritory(data.groupId, new Date()),
);

export const expireTerritoryPasses = onSchedule(
  { schedule: 'every day 02:00', timeoutSeconds: 1800 },
  () => enqueueDueRebuilds(new Date()),
);

subscribeToEvent('activitiesChanged', ({ user, activityIds }) =>
  updateActivityPasses(user, activityIds),
);
// An erase ends every membership, so this also removes an erased user.
subscribeToEvent('membershipChanged', ({ groupId, uid }) => updateMembershipPasses(groupId, uid));
subscribeToEvent('displayNameChanged', ({ user }) => updateStandingName(user));
