import { computeRises } from './rises';

test('a dip below the threshold is not climbed twice', () => {
  expect([...computeRises([0, 10, 7, 12], 5)]).toEqual([0, 10, 0, 2]);
});

test('a rise counts from the lowest point before it', () => {
  expect([...computeRises([20, 10, 13, 16], 5)]).toEqual([0, 0, 0, 6]);
});
