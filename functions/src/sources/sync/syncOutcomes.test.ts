import { SourceError } from '../clients/SourceError';
import type { SyncState } from '../sourceDocuments';
import { buildFailureChanges } from './syncOutcomes';

const NOW = new Date('2026-05-02T08:00:00Z');
const OUTAGE = new SourceError('unavailable', 'status 503');

function buildState(failureCount: number): SyncState {
  return {
    run: null,
    syncedThrough: null,
    failureCount,
    processedIds: [],
    deferredActivities: [],
  };
}

test.each([
  [0, '2026-05-02T08:05:00.000Z'],
  [3, '2026-05-02T08:40:00.000Z'],
])('an outage after %i earlier failures pauses until %s', (failureCount, nextSyncAt) => {
  expect(buildFailureChanges(buildState(failureCount), OUTAGE, NOW).link).toEqual({
    pauseReason: 'unavailable',
    nextSyncAt,
  });
});

test('the fifth failure in a row sets the status error and retries in an hour', () => {
  expect(buildFailureChanges(buildState(4), OUTAGE, NOW).link).toEqual({
    status: 'error',
    nextSyncAt: '2026-05-02T09:00:00.000Z',
  });
});

test('a rate limit pauses until its reset without counting as a failure', () => {
  const error = new SourceError('rateLimited', 'status 429', new Date('2026-05-02T08:15:00Z'));
  expect(buildFailureChanges(buildState(4), error, NOW)).toEqual({
    link: { pauseReason: 'rateLimited', nextSyncAt: '2026-05-02T08:15:00.000Z' },
  });
});
