import { AppError } from '@tornante/core/api/AppError';
import type { Activity } from '@tornante/core/history/activity';
import type { ActivityChanges } from '@tornante/core/history/activityCallables';

import type { UserIdentity } from '../common/users';
import { runActivityTransaction } from './activityTransaction';
import { analyzeActivity, isValidCrop } from './analyzeActivity';

export function editActivity(
  user: UserIdentity,
  activityId: string,
  changes: ActivityChanges,
): Promise<Activity> {
  return runActivityTransaction(user, async (activities) => {
    const stored = await activities.readActivity(activityId);
    if (!stored) throw new AppError('notFound', `Activity ${activityId} does not exist`);

    const { name = stored.name, isPrivate = stored.isPrivate, ...edits } = changes;
    const stream = await activities.readStream(activityId);
    if (edits.crop && !isValidCrop(stream, edits.crop)) {
      const { startSec, endSec } = edits.crop;
      throw new AppError('invalidCrop', `Fewer than 2 samples lie in ${startSec}..${endSec} s`);
    }
    const input = { ...stored, name, isPrivate, edits: { ...stored.edits, ...edits } };
    const activity = await analyzeActivity(activities.user, input, stream);
    await activities.saveActivity(activity, stored);
    return activity;
  });
}

export function removeActivity(user: UserIdentity, activityId: string): Promise<void> {
  return runActivityTransaction(user, async (activities) => {
    const stored = await activities.readActivity(activityId);
    if (stored) await activities.deleteActivity(stored);
  });
}
