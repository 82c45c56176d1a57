import type { Recording } from '@tornante/core/imports/recording';

import type { LocalUser } from '../../../dev/backend/localUser';
import { storeRecordings } from '../../../functions/src/activities/storeRecordings';
import { buildHairpinRide, type HairpinRideOptions } from '../../support/raceTracks';

/** Stores a `buildHairpinRide` in this process, which still fires the history trigger. */
export async function storeRide(
  user: LocalUser,
  options: HairpinRideOptions,
  overrides: Partial<Recording> = {},
): Promise<string> {
  const recording = { ...buildHairpinRide(options), ...overrides };
  const [result] = await storeRecordings(user.profile, [{ recording }], {});
  if (!('activity' in result)) throw new Error(`storeRecordings gave outcome ${result.outcome}`);
  return result.activity.id;
}
