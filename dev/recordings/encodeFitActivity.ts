import type { Recording } from '@tornante/core/imports/recording';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

const MESSAGE_NUMBERS = { fileId: 0, session: 18, lap: 19, record: 20, event: 21, activity: 34 };
const ACTIVITY_FILE_TYPE = 4;
const DEVELOPMENT_MANUFACTURER = 255;
const SPORT_CODES = { ride: 2, run: 1, walk: 11 };
const E_BIKING_SPORT_CODE = 21;
const VIRTUAL_SUB_SPORT_CODE = 58;
const TIMER_EVENT = 0;
const TIMER_EVENT_TYPES = { start: 0, stop: 4 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

const FIELD_TYPES = {
  enum: { baseType: FitBaseType.Enum, size: 1, invalidValue: 0xff },
  uint8: { baseType: FitBaseType.Uint8, size: 1, invalidValue: 0xff },
  uint16: { baseType: FitBaseType.Uint16, size: 2, invalidValue: 0xffff },
  sint32: { baseType: FitBaseType.Sint32, size: 4, invalidValue: 0x7fffffff },
  uint32: { baseType: FitBaseType.Uint32, size: 4, invalidValue: 0xffffffff },
};

/** A missing value becomes the type's invalid value. */
function createField(
  number: number,
  type: keyof typeof FIELD_TYPES,
  value: number | null | undefined,
  scale = 1,
  offset = 0,
): FitEncoderField {
  const { baseType, size, invalidValue } = FIELD_TYPES[type];
  const rawValue = Math.round(((value ?? NaN) + offset) * scale);
  return { number, baseType, size, value: Number.isNaN(rawValue) ? invalidValue : rawValue };
}

/** Record fields that a current bike computer adds: speed, energy, pedal and GPS details. */
const UNUSED_RECORD_FIELDS = [
  createField(6, 'uint16', 8000),
  createField(29, 'uint32', 100_000),
  createField(33, 'uint16', 400),
  createField(73, 'uint32', 8000),
  ...[30, 31, 43, 44, 45, 46, 53].map((number) => createField(number, 'uint8', 50)),
];

/**
 * A FIT activity file. FIT has no field for the name. `hasUnusedFields` makes the records as large,
 * and as slow to decode, as those of a current bike computer.
 */
export function encodeFitActivity(
  recording: Recording,
  { hasUnusedFields = false } = {},
): Uint8Array {
  const { stream, deviceTotals, utcOffsetMin } = recording;
  const startTimestamp = FitEncoder.toFitTimestamp(new Date(recording.startAt));
  const endSec = stream.tSec[stream.tSec.length - 1] ?? 0;
  const createTimeField = (number: number, tSec: number) =>
    createField(number, 'uint32', startTimestamp + tSec);
  const encoder = new FitEncoder();
  const writeTimerEvent = (tSec: number, type: keyof typeof TIMER_EVENT_TYPES) =>
    encoder.writeMessage(MESSAGE_NUMBERS.event, [
      createTimeField(253, tSec),
      createField(0, 'enum', TIMER_EVENT),
      createField(1, 'enum', TIMER_EVENT_TYPES[type]),
    ]);

  encoder.writeMessage(MESSAGE_NUMBERS.fileId, [
    createField(0, 'enum', ACTIVITY_FILE_TYPE),
    createField(1, 'uint16', DEVELOPMENT_MANUFACTURER),
    createTimeField(4, 0),
  ]);
  writeTimerEvent(0, 'start');
  stream.tSec.forEach((tSec, index) => {
    encoder.writeMessage(MESSAGE_NUMBERS.record, [
      createTimeField(253, tSec),
      createField(0, 'sint32', stream.lat?.[index], SEMICIRCLES_PER_DEGREE),
      createField(1, 'sint32', stream.lng?.[index], SEMICIRCLES_PER_DEGREE),
      createField(2, 'uint16', stream.altM?.[index], 5, 500),
      createField(3, 'uint8', stream.hr?.[index]),
      createField(4, 'uint8', stream.cadence?.[index]),
      createField(5, 'uint32', stream.distanceM?.[index], 100),
      createField(7, 'uint16', stream.powerW?.[index]),
      ...(hasUnusedFields ? UNUSED_RECORD_FIELDS : []),
    ]);
  });
  for (const pause of stream.pauses) {
    writeTimerEvent(pause.startSec, 'stop');
    writeTimerEvent(pause.endSec, 'start');
  }
  writeTimerEvent(endSec, 'stop');
  for (const startSec of [0, ...stream.lapStartsSec]) {
    encoder.writeMessage(MESSAGE_NUMBERS.lap, [createTimeField(2, startSec)]);
  }
  encoder.writeMessage(MESSAGE_NUMBERS.session, [
    createTimeField(253, endSec),
    createTimeField(2, 0),
    createField(5, 'enum', recording.isEBike ? E_BIKING_SPORT_CODE : SPORT_CODES[recording.sport]),
    createField(6, 'enum', recording.isVirtual ? VIRTUAL_SUB_SPORT_CODE : 0),
    createField(8, 'uint32', deviceTotals.movingSec, 1000),
    createField(9, 'uint32', deviceTotals.distanceM, 100),
    createField(22, 'uint16', deviceTotals.elevGainM),
  ]);
  encoder.writeMessage(MESSAGE_NUMBERS.activity, [
    createTimeField(253, endSec),
    createTimeField(5, utcOffsetMin === null ? NaN : endSec + 60 * utcOffsetMin),
  ]);
  return encoder.close();
}
