import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

import { sanitizeText, truncateUtf8 } from './exportText';

const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const MAX_SEMICIRCLES = 2 ** 31 - 2;

/** Head units read 16-byte names: 15 bytes of UTF-8 and the terminator. */
const NAME_FIELD_SIZE = 16;

export function createEnumField(number: number, value: number): FitEncoderField {
  return { number, size: 1, baseType: FitBaseType.Enum, value };
}

export function createUint16Field(number: number, value: number): FitEncoderField {
  return { number, size: 2, baseType: FitBaseType.Uint16, value: Math.round(value) };
}

export function createUint32Field(number: number, value: number): FitEncoderField {
  return { number, size: 4, baseType: FitBaseType.Uint32, value: Math.round(value) };
}

export function createDegreesField(number: number, degrees: number): FitEncoderField {
  const value = Math.min(Math.round(degrees * SEMICIRCLES_PER_DEGREE), MAX_SEMICIRCLES);
  return { number, size: 4, baseType: FitBaseType.Sint32, value };
}

export function createDistanceField(number: number, distanceM: number): FitEncoderField {
  return createUint32Field(number, distanceM * 100);
}

export function createAltitudeField(number: number, altM: number): FitEncoderField {
  return createUint16Field(number, (altM + 500) * 5);
}

export function createDurationField(number: number, durationSec: number): FitEncoderField {
  return createUint32Field(number, durationSec * 1000);
}

export function createNameField(number: number, name: string): FitEncoderField {
  const value = new Uint8Array(NAME_FIELD_SIZE);
  value.set(FitEncoder.string(truncateUtf8(sanitizeText(name), NAME_FIELD_SIZE - 1)));
  return { number, size: NAME_FIELD_SIZE, baseType: FitBaseType.String, value };
}
