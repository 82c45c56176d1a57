import {
  DELETE_MY_DATA,
  GET_DELETION_STATE,
  REPORT_CRASH,
} from '@tornante/core/account/accountCallables';
import { getUserPath } from '@tornante/core/paths';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { createAuthenticatedCallable } from '../common/callables';
import { EVENT_PUBLISHER_OPTIONS } from '../common/runtimeOptions';
import { ignoreDeletedUser } from '../common/users';
import { buildAppleReturnUrl } from './appleRelay';
import {
  eraseUser,
  isErasing,
  processDeletionRequests,
  requestDeletion,
  type EraseTask,
} from './deletion';
import { handleNameChange, publishDelayedNames } from './nameChanges';

export const deleteMyData = createAuthenticatedCallable(DELETE_MY_DATA, {}, requestDeletion);

export const getDeletionState = createAuthenticatedCallable(
  GET_DELETION_STATE,
  {},
  async (uid) => ({
    isErasing: await isErasing(uid),
  }),
);

export const eraseUserData = onTaskDispatched<EraseTask>(
  {
    ...EVENT_PUBLISHER_OPTIONS,
    retryConfig: { maxAttempts: 5, minBackoffSeconds: 10 },
  },
  ({ data }) => eraseUser(data.uid),
);

export const finishDeletions = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 1800 },
  () => processDeletionRequests(new Date()),
);

export const onUserUpdated = onDocumentUpdated(
  { ...EVENT_PUBLISHER_OPTIONS, document: getUserPath('{uid}'), retry: true },
  async ({ data, params }) => {
    if (data?.before.get('displayName') === data?.after.get('displayName')) return;
    await ignoreDeletedUser(handleNameChange(params.uid));
  },
);

export const finishNameChanges = onSchedule(
  { ...EVENT_PUBLISHER_OPTIONS, schedule: 'every day 04:00' },
  publishDelayedNames,
);

export const relayAppleSignIn = onRequest((request, response) => {
  const returnUrl = request.method === 'POST' ? buildAppleReturnUrl(request.body) : null;
  if (returnUrl) response.redirect(303, returnUrl);
  else response.status(400).type('text').send('Expected a POST with the form field "state".');
});

export const reportCrash = createAuthenticatedCallable(
  REPORT_CRASH,
  { rateLimit: { maxCallCount: 30, windowSec: 3600 } },
  async (_uid, report) => logger.write({ severity: 'ERROR', message: 'App crash', report }),
);
