import { countPassesToWin } from './territory';
import { resolveTileHolders, type ActivityPasses } from './tileHolders';

function buildPass(startAt: string, entrySec = 0): ActivityPasses {
  return { startAt: `2027-01-${startAt}:00:00.000Z`, hexIds: ['tile'], entrySec: [entrySec] };
}

function resolveTile(activitiesByUid: Record<string, ActivityPasses[]>) {
  const members = Object.entries(activitiesByUid).map(([uid, activities]) => ({ uid, activities }));
  return resolveTileHolders(members).get('tile');
}

test('the member with the most passes holds the tile', () => {
  const tile = resolveTile({
    ana: [buildPass('01T08')],
    ben: [buildPass('02T08'), buildPass('03T08')],
  });

  expect(tile).toEqual({ holderUserId: 'ben', passCount: 2, passCountsByUid: { ben: 2, ana: 1 } });
});

test('a tie goes to whoever reached the count first, not to whoever passed first', () => {
  const tile = resolveTile({
    ana: [buildPass('01T08'), buildPass('04T08')],
    ben: [buildPass('02T08'), buildPass('03T08')],
  });

  expect(tile?.holderUserId).toBe('ben');
});

test('a tie is decided by when the tile was entered, not by when the activity started', () => {
  const tile = resolveTile({ ana: [buildPass('01T08', 4 * 3600)], ben: [buildPass('01T09', 600)] });

  expect(tile?.holderUserId).toBe('ben');
});

test.each([
  ['the holder', 'ana', 0],
  ['a member who is level', 'ben', 1],
  ['a member without a pass', 'cleo', 4],
])('counts the passes that %s needs to win a tile', (_name, uid, expectedCount) => {
  const tile = {
    hexId: 'tile',
    vertices: '',
    holderUserId: 'ana',
    passCount: 3,
    passCountsByUid: { ana: 3, ben: 3 },
  };

  expect(countPassesToWin(tile, uid)).toBe(expectedCount);
});
