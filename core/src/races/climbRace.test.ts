import { alignOwnEffort } from './climbRace';

const EFFORT = {
  startAt: '2026-06-01T08:00:00.000Z',
  elapsedSec: 100,
  checkpointTimesSec: [0, 50, 100],
};

test('alignOwnEffort spreads a timing error over the checkpoints', () => {
  expect(alignOwnEffort(EFFORT, 102)).toMatchObject({
    elapsedSec: 102,
    checkpointTimesSec: [0, 51, 102],
  });
});

test('alignOwnEffort does not add a stop that the matcher left out', () => {
  expect(alignOwnEffort(EFFORT, 400)).toEqual(EFFORT);
});
