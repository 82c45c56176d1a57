import { moveCropEdge } from './cropRange';

const RANGE = { startSec: 100, endSec: 500 };
const DURATION_SEC = 600;

test('an edge moves to the nearest whole second', () => {
  expect(moveCropEdge(RANGE, 'startSec', 40.6, DURATION_SEC).startSec).toBe(41);
});

test('the start stops 10 s before the end', () => {
  expect(moveCropEdge(RANGE, 'startSec', 550, DURATION_SEC).startSec).toBe(490);
});

test('the end stops at the end of the recording', () => {
  expect(moveCropEdge(RANGE, 'endSec', 900, DURATION_SEC).endSec).toBe(600);
});
