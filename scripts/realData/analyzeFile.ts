import { analyzeRecording } from '@tornante/core/analysis/analyzeRecording';
import type { ActivityAnalysis } from '@tornante/core/analysis/activityAnalysis';
import { AppError } from '@tornante/core/api/AppError';
import { decodeActivityFile } from '@tornante/core/imports/decodeActivityFile';
import type { Thresholds } from '@tornante/core/users/user';

export type FileResult =
  { outcome: 'imported'; analysis: ActivityAnalysis } | { outcome: 'rejected'; error: AppError };

/** The server's import without Firestore. Of a multisport file, it returns the ride. */
export function analyzeFile(bytes: Uint8Array, thresholds: Thresholds): FileResult {
  try {
    const analyses = decodeActivityFile(bytes).map((recording) =>
      analyzeRecording(recording, thresholds),
    );
    const analysis = analyses.find(({ sport }) => sport === 'ride') ?? analyses[0];
    return { outcome: 'imported', analysis };
  } catch (error) {
    if (error instanceof AppError) return { outcome: 'rejected', error };
    throw error;
  }
}
