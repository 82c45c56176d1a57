import { randomUUID } from 'node:crypto';

import { listFunctionNames, runFunction } from '../deployedFunctions';

const activityId = 'activity';
const friendUid = 'friend';
const groupId = 'group';
const inviteCode = 'ABCD2345';
const provider = 'activitySourceA';
const gauntletKey = { groupId, gauntletId: 'gauntlet' };
const waypoint = { lat: 46, lng: 11 };
const routeRequest = { waypoints: [waypoint, waypoint], surface: 'road', sport: 'ride' };

/** A request that passes validation, with every optional field, for each callable. */
const VALID_REQUESTS: Record<string, object> = {
  acceptFriendship: { friendUid },
  askCoach: { questionId: randomUUID(), text: 'Should I rest?' },
  beginSourceLink: { provider },
  cancelGauntlet: gauntletKey,
  completeSourceLink: { code: 'code', state: 'state', scope: 'scope' },
  createGauntlet: {
    groupId,
    activityId,
    name: 'Name',
    startIdx: 0,
    endIdx: 1,
    startsAt: '2026-05-01T00:00:00.000Z',
    endsAt: '2026-05-02T00:00:00.000Z',
  },
  createGroup: { name: 'Name', sport: 'ride', private: true, inviteCode },
  deleteActivity: { activityId },
  deleteGroup: { groupId },
  deleteMyData: {},
  disqualifyGauntletEntry: { ...gauntletKey, memberUid: 'member', activityId },
  getCoachStatus: {},
  getDeletionState: {},
  getFriendCode: {},
  getFriendReplay: { friendUid, activityId },
  getMemberProfile: { uid: 'member' },
  getRoutingRegion: {},
  importActivityFile: { fileName: 'ride.fit', contentBase64: '', timeZone: 'UTC' },
  joinGroup: { inviteCode },
  leaveGroup: { groupId },
  listGauntletAttempts: gauntletKey,
  listSources: {},
  openClimbRace: { activityId, climbIndex: 0 },
  planRoundTrip: {
    start: waypoint,
    distanceM: 20_000,
    direction: 'any',
    surface: 'road',
    sport: 'ride',
  },
  planRoute: routeRequest,
  postStory: { activityId, groupIds: [groupId] },
  preparePurchase: { store: 'appStore' },
  previewFriendCode: { friendCode: inviteCode },
  previewInviteCode: { inviteCode },
  previewStory: { activityId },
  removeFriendship: { friendUid },
  removeGroupMember: { groupId, memberUid: 'member' },
  renewInviteCode: { groupId, inviteCode },
  reportCrash: {
    origin: 'action',
    isFatal: false,
    message: '',
    stack: '',
    platform: 'ios',
    appVersion: '1',
  },
  requestFriendship: { friendUid },
  saveRoute: { ...routeRequest, routeId: 'route', name: 'Name' },
  syncSource: { provider },
  unlinkSource: { provider },
  updateActivity: {
    activityId,
    changes: {
      name: 'Name',
      sport: 'run',
      crop: { startSec: 0, endSec: 60 },
      isPowerIgnored: true,
      isPrivate: true,
    },
  },
  updateThresholds: {
    today: '2026-05-01',
    appliesTo: 'fromToday',
    changes: {
      weightKg: 70,
      ftpW: 250,
      maxHr: 190,
      thresholdPaceSecPerKm: 300,
      powerZoneBoundsPct: [54, 75, 90, 105, 120, 150],
      hrZoneBoundsPct: [60, 70, 80, 90],
    },
  },
  validateReceipt: { store: 'googlePlay', token: 'token' },
};

function listInvalidTexts(fieldPath: string): Record<string, string> {
  // The handler checks this field's size, so that its refusal names the limit.
  if (fieldPath.endsWith('contentBase64')) return {};
  const isDocumentId = /(Id|Ids\.\d+|[uU]id|state)$/.test(fieldPath);
  return { 'long text': 'x'.repeat(20_000), ...(isDocumentId && { 'a path': 'a/b/c' }) };
}

function listInvalidValues(value: unknown, fieldPath: string): Record<string, unknown> {
  if (typeof value === 'string') return { 'an object': {}, ...listInvalidTexts(fieldPath) };
  if (typeof value === 'number') return { text: '1', '1e308': 1e308, '-1e308': -1e308 };
  if (Array.isArray(value)) return { text: 'x', '10,000 items': Array(10_000).fill(value[0]) };
  return { 'a number': 7, text: 'x', 'an array': [{}] };
}

/** Copies of `value` in which it, or one field at any depth, is oversized or malformed. */
function listMutations(value: unknown, fieldPath = 'request'): [string, unknown][] {
  const ownMutations = Object.entries(listInvalidValues(value, fieldPath)).map(
    ([label, invalidValue]): [string, unknown] => [`${fieldPath} as ${label}`, invalidValue],
  );
  if (typeof value !== 'object' || value === null) return ownMutations;
  const fieldMutations = Object.entries(value).flatMap(([key, field]) =>
    listMutations(field, `${fieldPath}.${key}`).map(([label, mutation]): [string, unknown] => [
      label,
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: mutation }),
    ]),
  );
  return [...ownMutations, ...fieldMutations];
}

function readErrorCode(name: string, uid: string | null, data: unknown) {
  return runFunction(name, { data, auth: uid && { uid } }).then(
    () => null,
    (error) => error.details?.code ?? Promise.reject(error),
  );
}

test('VALID_REQUESTS covers every deployed callable', () => {
  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(listFunctionNames('callableTrigger'));
});

describe.each(Object.entries(VALID_REQUESTS))('%s', (name, validRequest) => {
  test('refuses a signed-out caller', async () => {
    expect(await readErrorCode(name, null, validRequest)).toBe('unauthenticated');
  });

  test('lets the valid request through validation', async () => {
    expect(await readErrorCode(name, randomUUID(), validRequest)).not.toBe('invalidRequest');
  });

  test.each([['request as null', null], ...listMutations(validRequest)])(
    'refuses %s',
    async (_label, data) => {
      expect(await readErrorCode(name, 'caller', data)).toBe('invalidRequest');
    },
  );
});
