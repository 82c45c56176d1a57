import { AppError } from '../api/AppError';

export const BYTES_PER_MB = 1024 * 1024;

export const MAX_UPLOAD_BYTES = 20 * BYTES_PER_MB;
/** The sizes after decompression. */
export const MAX_FIT_BYTES = 12 * BYTES_PER_MB;
export const MAX_XML_BYTES = 100 * BYTES_PER_MB;
export const MAX_SAMPLE_COUNT = 150_000;
const MAX_ACTIVITIES_PER_FILE = 50;

export function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  throw new AppError('fileTooLarge', `byteCount ${byteCount} exceeds ${maxByteCount}`, {
    limitMb: maxByteCount / BYTES_PER_MB,
  });
}

export function assertSampleCount(sampleCount: number): void {
  if (sampleCount <= MAX_SAMPLE_COUNT) return;
  throw new AppError('tooManySamples', `sampleCount exceeds ${MAX_SAMPLE_COUNT}`, {
    limit: MAX_SAMPLE_COUNT,
  });
}

export function assertActivityCount(activityCount: number): void {
  if (activityCount <= MAX_ACTIVITIES_PER_FILE) return;
  throw new AppError('tooManyActivities', `activityCount exceeds ${MAX_ACTIVITIES_PER_FILE}`, {
    limit: MAX_ACTIVITIES_PER_FILE,
  });
}
