import { millisecondsInSecond } from 'date-fns/constants';
import FitParser from 'fit-file-parser';

import { AppError } from '../../api/AppError';
import { repairFit } from './repairFit';

/** A decoded message. A device can give any field an unexpected type, so each read checks it. */
export type FitMessage = Record<string, unknown>;

export type FitMessages = Record<
  'file_ids' | 'sports' | 'sessions' | 'laps' | 'records' | 'events',
  FitMessage[]
> & { activity?: FitMessage };

export function readNumber(value: unknown): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

export function readText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

/** NaN if the field is absent, which makes every comparison with it false. */
export function readEpochSec(value: unknown): number {
  return value instanceof Date ? value.getTime() / millisecondsInSecond : NaN;
}

export function decodeFitMessages(bytes: Uint8Array): FitMessages {
  const repaired = repairFit(bytes);
  let messages: unknown;
  let failure: unknown;
  try {
    // The callback is synchronous. `force` skips the checksum, which a repaired file lacks.
    new FitParser({ force: true }).parse(repaired.buffer, (error, parsedFit) => {
      failure = error;
      messages = parsedFit;
    });
  } catch (error) {
    failure = error;
  }
  if (!messages) throw new AppError('fileDamaged', `FIT decoding failed: ${failure}`);
  return messages as FitMessages;
}
