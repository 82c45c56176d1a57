import { getUserDocumentPath } from '@tornante/core/paths';
import type { GauntletKey } from '@tornante/core/races/gauntlet';
import { FieldValue } from 'firebase-admin/firestore';

import type { LocalUser } from '../../../dev/backend/localUser';
import { isErasing, requestDeletion } from '../../../functions/src/account/deletion';
import { editActivity } from '../../../functions/src/activities/activityEdits';
import { explainAttempts } from '../../../functions/src/races/gauntlets/attempts';
import { enterChangedActivities } from '../../../functions/src/races/gauntlets/entryEvents';
import { getGauntletReference } from '../../../functions/src/races/gauntlets/gauntletDocuments';
import { endMembership } from '../../../functions/src/social/memberships';
import {
  buildNewGauntlet,
  createTestGauntlet,
  getInstant,
  readEntryTimes,
  readTestGauntlet,
  waitForEntryTimes,
} from '../../support/raceFixtures';
import {
  createPlaceholderUser,
  createTestGroup,
  type FixtureUser,
} from '../../support/socialFixtures';
import { createTestUser, readAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';
import { storeRide } from './storeRide';

const ERASED_SEGMENT = { segmentPolyline: '', altitudesM: null, creatorUid: null };

describe('after the creator of Gauntlets has deleted their data', () => {
  let creator: LocalUser;
  let winner: LocalUser;
  let editor: LocalUser;
  let winningActivityId: string;
  let editedActivityId: string;
  let keys: Record<'raced' | 'unraced' | 'inFormerGroup' | 'legacy' | 'edited', GauntletKey>;

  beforeAll(async () => {
    [creator, winner, editor] = await Promise.all(
      ['Cora', 'Wanda', 'Ed'].map((displayName) => createTestUser({ displayName })),
    );
    const activityId = await storeRide(creator, { startAt: getInstant(-5) });
    winningActivityId = await storeRide(winner, { startAt: getInstant(-4), delaySec: 20 });
    editedActivityId = await storeRide(editor, { startAt: getInstant(-4), delaySec: 20 });
    const createGauntlet = async (member: FixtureUser) => {
      const { id: groupId } = await createTestGroup(creator, [member]);
      return createTestGauntlet(creator, buildNewGauntlet(groupId, activityId));
    };
    keys = {
      raced: await createGauntlet(winner),
      unraced: await createGauntlet(createPlaceholderUser()),
      inFormerGroup: await createGauntlet(winner),
      legacy: await createGauntlet(winner),
      edited: await createGauntlet(editor),
    };
    await getGauntletReference(keys.legacy).update({ creatorUid: FieldValue.delete() });
    await endMembership(creator.profile, keys.inFormerGroup.groupId);

    await requestDeletion(creator.uid);
    await waitUntil(async () => expect(await isErasing(creator.uid)).toBe(false));
  });

  test('one that nobody else has raced is deleted', async () => {
    expect(await readTestGauntlet(keys.unraced)).toBeUndefined();
  });

  test.each([
    ['that another member has raced', 'raced'],
    ['in a group that the creator had left', 'inFormerGroup'],
    ['that was stored without its creator', 'legacy'],
  ] as const)('one %s loses its segment', async (_description, name) => {
    expect(await readTestGauntlet(keys[name])).toMatchObject(ERASED_SEGMENT);
  });

  test('the other members keep their results', async () => {
    expect(await readEntryTimes(keys.raced)).toEqual({ Wanda: 520 });
  });

  test('the fastest remaining member wins', async () => {
    const path = getUserDocumentPath(winner.uid, 'medals', `gauntletWin_${keys.raced.gauntletId}`);

    await waitUntil(async () => expect(await readAsAdmin(path)).toMatchObject({ elapsedSec: 520 }));
  });

  test('a faster upload no longer enters', async () => {
    const activityId = await storeRide(winner, { startAt: getInstant(-2) });

    await enterChangedActivities(winner.profile, [activityId], new Date());

    expect(await readEntryTimes(keys.raced)).toEqual({ Wanda: 520 });
  });

  test('a member has no attempts to explain', async () => {
    expect(await explainAttempts(winner.profile, keys.raced, new Date())).toEqual([]);
  });

  test('a result survives renaming its activity', async () => {
    await editActivity(winner.profile, winningActivityId, { name: 'Renamed' });

    await enterChangedActivities(winner.profile, [winningActivityId], new Date());

    expect(await readEntryTimes(keys.raced)).toEqual({ Wanda: 520 });
  });

  test('a result goes when its activity is made private', async () => {
    await editActivity(editor.profile, editedActivityId, { isPrivate: true });

    await waitForEntryTimes(keys.edited, {});
  });
});
