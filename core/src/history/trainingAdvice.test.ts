import { assessFitnessDay, assessForm } from './trainingAdvice';

test.each([
  [26, 'detraining', 'push'],
  [25, 'fresh', 'push'],
  [6, 'fresh', 'push'],
  [5.4, 'neutral', 'hold'],
  [-10, 'neutral', 'hold'],
  [-11, 'productive', 'hold'],
  [-30, 'productive', 'hold'],
  [-31, 'overloaded', 'rest'],
])('TSB %d is %s, so the advice is %s', (tsb, band, advice) => {
  expect(assessForm(tsb)).toEqual({ band, advice });
});

test.each([
  [0.2, 'push'],
  [40, 'hold'],
])('at TSB 2 and ATL %d, the advice is %s', (atl, expectedAdvice) => {
  expect(assessFitnessDay({ atl, tsb: 2 }).advice).toBe(expectedAdvice);
});

test('a day without fatigue is inactive, not neutral', () => {
  expect(assessFitnessDay({ atl: 0, tsb: 0 }).band).toBe('inactive');
});
