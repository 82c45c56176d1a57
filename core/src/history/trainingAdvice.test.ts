import { assessForm } from './trainingAdvice';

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
