import {
  IMPORT_ACTIVITY_FILE,
  type ImportedActivity,
  type ImportFileResponse,
} from '@tornante/core/history/activityCallables';
import type { Recording } from '@tornante/core/imports/recording';
import { fromByteArray } from 'base64-js';

import type { LocalUser } from '../../dev/backend/localUser';
import { encodeFitActivity } from '../../dev/recordings/encodeFitActivity';

export function importFileBytes(
  user: LocalUser,
  fileName: string,
  bytes: Uint8Array,
): Promise<ImportFileResponse> {
  return user.call(IMPORT_ACTIVITY_FILE, {
    fileName,
    contentBase64: fromByteArray(bytes),
    timeZone: user.profile.timeZone,
  });
}

/** Imports `recording` as a FIT file, which has no name. Scores and medals follow later. */
export async function importRecording(
  user: LocalUser,
  recording: Recording,
): Promise<ImportedActivity> {
  const { activities } = await importFileBytes(user, 'activity.fit', encodeFitActivity(recording));
  return activities[0];
}
