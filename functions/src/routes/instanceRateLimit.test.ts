import { createInstanceRateLimiter } from './instanceRateLimit';

function createExhaustedLimiter() {
  const consumeRateLimit = createInstanceRateLimiter({ maxCallCount: 2, windowSec: 60 });
  consumeRateLimit('anna', 0);
  consumeRateLimit('anna', 1000);
  return consumeRateLimit;
}

test('refuses a call past the limit', () => {
  expect(() => createExhaustedLimiter()('anna', 59_000)).toThrow('The limit is 2 calls in 60 s');
});

test('counts each user separately', () => {
  expect(() => createExhaustedLimiter()('ben', 2000)).not.toThrow();
});

test('starts again in the next window', () => {
  expect(() => createExhaustedLimiter()('anna', 60_000)).not.toThrow();
});
