import {
  BEGIN_SOURCE_LINK,
  COMPLETE_SOURCE_LINK,
  LIST_SOURCES,
  SYNC_SOURCE,
  UNLINK_SOURCE,
} from '@tornante/core/sources/sourceCallables';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { createAuthenticatedCallable, createUserCallable } from '../common/callables';
import { subscribeToEvent } from '../common/domainEvents';
import { SOURCE_SECRETS } from '../common/secrets';
import { ignoreDeletedUser } from '../common/users';
import { completeLink, createAuthorizationUrl, eraseSourceAccess, removeLink } from './linking';
import { buildReturnUrl } from './oauthCallback';
import { revokeAccess, type RevocationTask } from './revocation';
import { listConfiguredSources } from './sourceConfig';
import type { LinkKey } from './sourceDocuments';
import { runSync } from './sync/runSync';
import { SYNC_TASK_TIMEOUT_SEC } from './sync/syncSession';
import { enqueueDueSyncs, requestSync } from './sync/syncQueue';

const secrets = [SOURCE_SECRETS];
const LINK_RATE_LIMIT = { maxCallCount: 20, windowSec: 3600 };
/** Every sync spends some of the request quota that all users of a source share. */
const SYNC_RATE_LIMIT = { maxCallCount: 20, windowSec: 900 };

export const listSources = createAuthenticatedCallable(LIST_SOURCES, { secrets }, async () =>
  listConfiguredSources(),
);

export const beginSourceLink = createUserCallable(
  BEGIN_SOURCE_LINK,
  { secrets, rateLimit: LINK_RATE_LIMIT },
  async (user, { provider }) => ({
    authorizationUrl: await createAuthorizationUrl(user, provider),
  }),
);

export const sourceCallback = onRequest((request, response) => {
  response.set('Cache-Control', 'no-store').redirect(buildReturnUrl(request.query));
});

export const completeSourceLink = createUserCallable(
  COMPLETE_SOURCE_LINK,
  { secrets, rateLimit: LINK_RATE_LIMIT },
  completeLink,
);

export const unlinkSource = createUserCallable(UNLINK_SOURCE, {}, (user, { provider }) =>
  removeLink(user, provider),
);

export const syncSource = createUserCallable(
  SYNC_SOURCE,
  { rateLimit: SYNC_RATE_LIMIT },
  (user, { provider }) => requestSync(user, provider),
);

export const runSourceSync = onTaskDispatched<LinkKey>(
  { secrets, timeoutSeconds: SYNC_TASK_TIMEOUT_SEC, memory: '2GiB', concurrency: 4 },
  ({ data }) => ignoreDeletedUser(runSync(data, new Date())),
);

export const revokeSourceAccess = onTaskDispatched<RevocationTask>(
  { secrets, retryConfig: { maxAttempts: 30, minBackoffSeconds: 60, maxBackoffSeconds: 3600 } },
  ({ data }) => revokeAccess(data),
);

export const queueDueSourceSyncs = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 280 },
  () => enqueueDueSyncs(new Date()),
);

subscribeToEvent('userErasing', ({ uid }) => eraseSourceAccess(uid));
