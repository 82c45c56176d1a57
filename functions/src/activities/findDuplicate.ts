import { areDuplicateSpans } from '@tornante/core/history/duplicates';
import type { RecordedSpan } from '@tornante/core/history/yearSummary';
import type { Sport } from '@tornante/core/users/user';
import { secondsInDay } from 'date-fns/constants';

import type { ActivityTransaction } from './activityTransaction';

/** Whether `span` duplicates a stored recording, under its recorded or its corrected sport. */
export function matchesRecording(
  span: RecordedSpan,
  { recordedSpan, sport }: { recordedSpan: RecordedSpan; sport: Sport },
): boolean {
  return (
    areDuplicateSpans(span, recordedSpan) || areDuplicateSpans(span, { ...recordedSpan, sport })
  );
}

function getUtcYear(epochSec: number): number {
  return new Date(epochSec * 1000).getUTCFullYear();
}

/** The ID of the activity that `span` duplicates, or null. It reads only year summaries. */
export async function findDuplicateId(
  activities: ActivityTransaction,
  span: RecordedSpan,
): Promise<string | null> {
  // A duplicate's local date can differ through its time zone, its own start and its crop.
  const marginSec = 2 * span.durationSec + secondsInDay;
  const lastYear = getUtcYear(span.startEpochSec + marginSec);
  for (let year = getUtcYear(span.startEpochSec - marginSec); year <= lastYear; year++) {
    for (const row of (await activities.readRows(year)).values()) {
      if (matchesRecording(span, row)) return row.activityId;
    }
  }
  return null;
}
