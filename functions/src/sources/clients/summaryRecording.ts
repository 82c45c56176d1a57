import { AppError } from '@tornante/core/api/AppError';
import type { Recording, RecordingMetadata } from '@tornante/core/imports/recording';
import { createEmptyStream } from '@tornante/core/imports/streamChannels';
import { secondsInMonth } from 'date-fns/constants';
import { z } from 'zod';

import { SourceError } from './SourceError';

/** What a source's list says about one activity. */
export type ActivitySummary = Omit<RecordingMetadata, 'format'>;

export type ActivityKind = Pick<RecordingMetadata, 'sport' | 'isVirtual' | 'isEBike'>;

export const ACTIVITY_KINDS = {
  ride: { sport: 'ride', isVirtual: false, isEBike: false },
  indoorRide: { sport: 'ride', isVirtual: true, isEBike: false },
  eBikeRide: { sport: 'ride', isVirtual: false, isEBike: true },
  run: { sport: 'run', isVirtual: false, isEBike: false },
  indoorRun: { sport: 'run', isVirtual: true, isEBike: false },
  walk: { sport: 'walk', isVirtual: false, isEBike: false },
  indoorWalk: { sport: 'walk', isVirtual: true, isEBike: false },
} as const satisfies Record<string, ActivityKind>;

/** A total as a number or a decimal string. Anything else, zero included, counts as missing. */
export const totalSchema = z.coerce.number().positive().nullable().catch(null);

/** A longer duration is a typing error, and would make the search for duplicates span centuries. */
export const durationSchema = totalSchema
  .pipe(z.number().max(secondsInMonth).nullable())
  .catch(null);

/** An activity without samples. Nothing can verify its totals, so it counts as entered by hand. */
export function buildSummaryRecording(summary: ActivitySummary): Recording {
  return { ...summary, format: 'sourceStreams', isManual: true, stream: createEmptyStream() };
}

/** Runs `decode`, and turns the import code's refusals into their meaning for a sync. */
export function decodeDownload(summary: ActivitySummary, decode: () => Recording[]): Recording[] {
  try {
    return decode();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    if (error.code === 'noSamples') return [buildSummaryRecording(summary)];
    if (error.code === 'sportUnsupported') return [];
    throw new SourceError('unreadable', error.message);
  }
}
