import type { Activity } from '@tornante/core/history/activity';

import type { LocalUser } from '../../dev/backend/localUser';
import {
  buildSteadyRecording,
  type SteadyRecordingOptions,
} from '../../dev/recordings/buildSteadyRecording';
import type { RecordingSource } from '../../functions/src/activities/incomingRecording';
import {
  storeRecordings,
  type RecordingItem,
  type StoreResult,
} from '../../functions/src/activities/storeRecordings';

export interface TestItemOptions extends SteadyRecordingOptions {
  /** Makes it an activity of `activitySourceA`, unless it names another provider. */
  source?: Partial<RecordingSource>;
}

/** By default a six-minute ride at 200 W. */
export function buildTestItem({ source, ...options }: TestItemOptions = {}): RecordingItem {
  return {
    recording: buildSteadyRecording({ durationSec: 360, powerW: 200, ...options }),
    source: source && { provider: 'activitySourceA', externalId: '1', isPrivate: false, ...source },
  };
}

/** Runs the store step in this process, which only the `functions` tests can. */
export async function storeTestItem(
  user: LocalUser,
  options?: TestItemOptions,
): Promise<StoreResult> {
  const [result] = await storeRecordings(user.profile, [buildTestItem(options)]);
  return result;
}

export async function storeTestActivity(
  user: LocalUser,
  options?: TestItemOptions,
): Promise<Activity> {
  const result = await storeTestItem(user, options);
  if (!('activity' in result)) throw new Error(`Expected an activity, got ${result.outcome}`);
  return result.activity;
}
