import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_DISPLAY_NAME_LENGTH, THRESHOLD_RANGES } from '@tornante/core/users/user';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { buildNewUser } from '../../dev/backend/localUser';
import { setUpRules } from './rulesEnvironment';

const { getClient, clearDatabase, seedDocument } = setUpRules('profile');
const PROFILE_PATH = 'users/owner';

const SERVER_FIELDS = [
  { premiumUntil: '2099-01-01T00:00:00.000Z' },
  { coachQuestionsThisMonth: 0 },
  { coachQuestionMonth: '2000-01' },
  { pastThresholds: [] },
  { role: 'admin' },
];
const INVALID_PREFERENCES = [
  { displayName: '  ' },
  { displayName: 7 },
  { displayName: 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) },
  { sport: 'swim' },
  { units: 'nautical' },
  { timeZone: null },
];

function createProfile(uid: string | null, fields = {}) {
  return setDoc(doc(getClient(uid), PROFILE_PATH), { ...buildNewUser('owner'), ...fields });
}

function updateProfile(uid: string | null, fields: object) {
  return updateDoc(doc(getClient(uid), PROFILE_PATH), fields);
}

beforeEach(clearDatabase);

describe('creating a profile', () => {
  test('is allowed for its owner', () => assertSucceeds(createProfile('owner')));

  test('is allowed without the optional thresholds', () =>
    assertSucceeds(createProfile('owner', { ftpW: null, maxHr: null })));

  test.each(['other', null])('is denied for uid %s', (uid) => assertFails(createProfile(uid)));

  test.each([
    ...SERVER_FIELDS,
    ...INVALID_PREFERENCES,
    { authSubject: 'other' },
    { id: 'not-a-uuid' },
    { createdAt: 5 },
    { weightKg: '70' },
    { weightKg: null },
    { ftpW: 250.5 },
  ])('is denied with %j', (fields) => assertFails(createProfile('owner', fields)));

  describe.each(Object.entries(THRESHOLD_RANGES))('%s', (field, { min, max }) => {
    test.each([min, max])('may be %d', (value) =>
      assertSucceeds(createProfile('owner', { [field]: value })),
    );

    test.each([min - 1, max + 1])('may not be %d', (value) =>
      assertFails(createProfile('owner', { [field]: value })),
    );
  });

  test('is denied while an erase runs', async () => {
    await seedDocument('deletionRequests/owner', { state: 'erasing' });
    await assertFails(createProfile('owner'));
  });

  test('is allowed after an erase', async () => {
    await seedDocument('deletionRequests/owner', { state: 'erased' });
    await assertSucceeds(createProfile('owner'));
  });
});

describe('an existing profile', () => {
  beforeEach(() =>
    seedDocument(PROFILE_PATH, { ...buildNewUser('owner'), coachQuestionsThisMonth: 5 }),
  );

  test('can be read by its owner', () =>
    assertSucceeds(getDocFromServer(doc(getClient('owner'), PROFILE_PATH))));

  test.each(['other', null])('cannot be read by uid %s', (uid) =>
    assertFails(getDocFromServer(doc(getClient(uid), PROFILE_PATH))),
  );

  test('cannot be listed', () =>
    assertFails(getDocsFromServer(collection(getClient('owner'), 'users'))));

  test('takes new preferences from its owner', () =>
    assertSucceeds(
      updateProfile('owner', { displayName: 'Zoë', sport: 'run', units: 'imperial' }),
    ));

  test.each(['other', null])('cannot be updated by uid %s', (uid) =>
    assertFails(updateProfile(uid, { sport: 'run' })),
  );

  test.each([
    ...SERVER_FIELDS,
    ...INVALID_PREFERENCES,
    { ftpW: 300 },
    { id: buildNewUser('owner').id },
  ])('refuses the update %j', (fields) => assertFails(updateProfile('owner', fields)));

  test('cannot be overwritten to drop the coach counter', () =>
    assertFails(createProfile('owner')));

  test('cannot be deleted by its owner', () =>
    assertFails(deleteDoc(doc(getClient('owner'), PROFILE_PATH))));
});
