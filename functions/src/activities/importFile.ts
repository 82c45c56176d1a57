import type {
  ImportedActivity,
  ImportFileResponse,
} from '@tornante/core/history/activityCallables';
import { assertByteCount, MAX_UPLOAD_BYTES } from '@tornante/core/imports/importLimits';
import type { User } from '@tornante/core/users/user';

import { storeRecordings } from './storeRecordings';

export async function importFile(
  user: User,
  { contentBase64, timeZone }: { contentBase64: string; timeZone: string },
): Promise<ImportFileResponse> {
  assertByteCount(Buffer.byteLength(contentBase64, 'base64'), MAX_UPLOAD_BYTES);
  const { decodeActivityFile } = await import('@tornante/core/imports/decodeActivityFile');
  const recordings = decodeActivityFile(Buffer.from(contentBase64, 'base64'));
  const items = recordings.map((recording) => ({ recording }));

  const activities: ImportedActivity[] = [];
  for (const result of await storeRecordings(user, items, { timeZone, isAtomic: true })) {
    if (!('activity' in result)) continue;
    const { id, name, sport, startAt, utcOffsetMin, distanceM, movingSec } = result.activity;
    const summary = { name, sport, startAt, utcOffsetMin, distanceM, movingSec };
    activities.push({ outcome: result.outcome, activityId: id, ...summary });
  }
  return { activities };
}
