import {
  DELETE_ACTIVITY,
  IMPORT_ACTIVITY_FILE,
  UPDATE_ACTIVITY,
} from '@tornante/core/history/activityCallables';

import { createUserCallable } from '../common/callables';
import { STREAM_READER_OPTIONS } from '../common/runtimeOptions';
import { editActivity, removeActivity } from './activityEdits';
import { importFile } from './importFile';

export const importActivityFile = createUserCallable(
  IMPORT_ACTIVITY_FILE,
  // The rate limit leaves room for an export archive of many years.
  { memory: '2GiB', concurrency: 1, rateLimit: { maxCallCount: 5000, windowSec: 3600 } },
  importFile,
);

export const updateActivity = createUserCallable(
  UPDATE_ACTIVITY,
  { ...STREAM_READER_OPTIONS, rateLimit: { maxCallCount: 600, windowSec: 3600 } },
  (user, { activityId, changes }) => editActivity(user, activityId, changes),
);

export const deleteActivity = createUserCallable(DELETE_ACTIVITY, {}, (user, { activityId }) =>
  removeActivity(user, activityId),
);
