import { getGauntletEntriesPath, getGroupDocumentPath } from '@tornante/core/paths';
import type { Gauntlet, GauntletEntry, GauntletKey } from '@tornante/core/races/gauntlet';
import { CREATE_GAUNTLET, type NewGauntlet } from '@tornante/core/races/raceCallables';
import { millisecondsInHour } from 'date-fns/constants';

import type { LocalUser } from '../../dev/backend/localUser';
import { listAsAdmin, readAsAdmin } from './testBackend';
import { waitUntil } from './waitUntil';

const BASE_TIME_MS = Math.floor(Date.now() / 1000) * 1000;

/** An instant relative to the start of the test file. Negative hours lie in the past. */
export function getInstant(hours: number, seconds = 0): string {
  return new Date(BASE_TIME_MS + hours * millisecondsInHour + seconds * 1000).toISOString();
}

/** The hairpins of a `buildHairpinRide` without delay, open from a day ago until tomorrow. */
export function buildNewGauntlet(
  groupId: string,
  activityId: string,
  overrides: Partial<NewGauntlet> = {},
): NewGauntlet {
  return {
    groupId,
    activityId,
    name: 'Hairpin hunt',
    startIdx: 250,
    endIdx: 750,
    startsAt: getInstant(-24),
    endsAt: getInstant(24),
    ...overrides,
  };
}

export function readTestGauntlet({ groupId, gauntletId }: GauntletKey) {
  return readAsAdmin<Gauntlet>(getGroupDocumentPath(groupId, 'gauntlets', gauntletId));
}

export function waitForBackfill(key: GauntletKey): Promise<void> {
  return waitUntil(async () => expect((await readTestGauntlet(key))?.isBackfilling).toBe(false));
}

/** Creates a Gauntlet through the callable, and waits until earlier uploads have entered. */
export async function createTestGauntlet(
  owner: LocalUser,
  request: NewGauntlet,
): Promise<GauntletKey> {
  const { gauntletId } = await owner.call(CREATE_GAUNTLET, request);
  const key = { groupId: request.groupId, gauntletId };
  await waitForBackfill(key);
  return key;
}

/** The elapsed seconds of each entry, by display name. */
export async function readEntryTimes({ groupId, gauntletId }: GauntletKey) {
  const entries = await listAsAdmin<GauntletEntry>(getGauntletEntriesPath(groupId, gauntletId));
  return Object.fromEntries(
    entries.map(({ displayName, elapsedSec }) => [displayName, elapsedSec]),
  );
}

export function waitForEntryTimes(key: GauntletKey, expectedTimes: Record<string, number>) {
  return waitUntil(async () => expect(await readEntryTimes(key)).toEqual(expectedTimes));
}
