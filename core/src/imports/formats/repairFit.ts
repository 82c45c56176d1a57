import { hasFitHeader } from '../fileFormat';
import {
  COMPRESSED_TIMESTAMP_FLAG,
  DEFINITION_FLAG,
  DEFINITION_PREFIX_BYTES,
  DEVELOPER_DATA_FLAG,
  FIT_MESSAGE_NUMBERS,
  readFitDefinition,
  type FitDefinition,
  type FitField,
} from '../fitLayout';
import { assertSampleCount } from '../importLimits';

const HEADER_BYTES = 12;
const DATA_SIZE_OFFSET = 4;
const CRC_BYTES = 2;
const LOCAL_NUMBER_MASK = 0x0f;
const TIMESTAMP_FIELD_NUMBER = 253;

/** The record fields that `parseFit` reads. */
const USED_RECORD_FIELD_NUMBERS = Object.values({
  timestamp: TIMESTAMP_FIELD_NUMBER,
  positionLat: 0,
  positionLong: 1,
  altitude: 2,
  heartRate: 3,
  cadence: 4,
  distance: 5,
  speed: 6,
  power: 7,
  compressedSpeedDistance: 8,
  enhancedSpeed: 73,
  enhancedAltitude: 78,
});
const USED_MESSAGE_NUMBERS = Object.values(FIT_MESSAGE_NUMBERS);

/** Bounds the decoder's memory for a file that is made of tiny messages other than records. */
const MAX_MESSAGES_PER_SAMPLE = 5;

interface ReducedDefinition extends FitDefinition {
  usedFields: FitField[];
}

interface Output {
  bytes: Uint8Array<ArrayBuffer>;
  size: number;
  recordCount: number;
  messageCount: number;
}

function selectUsedFields({ messageNumber, fields }: FitDefinition): FitField[] {
  if (messageNumber === FIT_MESSAGE_NUMBERS.record) {
    return fields.filter(({ number }) => USED_RECORD_FIELD_NUMBERS.includes(number));
  }
  if (USED_MESSAGE_NUMBERS.includes(messageNumber)) return fields;
  // Any message's timestamp can be the base of a later compressed one.
  return fields.filter(({ number }) => number === TIMESTAMP_FIELD_NUMBER);
}

function copyBytes(input: Uint8Array, start: number, count: number, output: Output): void {
  for (let offset = start; offset < start + count; offset++) {
    output.bytes[output.size++] = input[offset];
  }
}

/** Null if the definition at `offset` is malformed or incomplete. */
function copyDefinition(
  input: Uint8Array,
  offset: number,
  output: Output,
): ReducedDefinition | null {
  const definition = readFitDefinition(input, offset);
  if (!definition) return null;
  const usedFields = selectUsedFields(definition);
  const bytes = [
    DEFINITION_FLAG | (input[offset] & LOCAL_NUMBER_MASK),
    ...input.subarray(offset + 1, offset + DEFINITION_PREFIX_BYTES - 1),
    usedFields.length,
    ...usedFields.flatMap(({ number, size, baseType }) => [number, size, baseType]),
  ];
  output.bytes.set(bytes, output.size);
  output.size += bytes.length;
  return { ...definition, usedFields };
}

/** Returns the size of the data message at `offset`, or null if it is incomplete. */
function copyDataMessage(
  input: Uint8Array,
  offset: number,
  { messageNumber, fields, usedFields, dataSize }: ReducedDefinition,
  output: Output,
): number | null {
  const isCompressed = (input[offset] & COMPRESSED_TIMESTAMP_FLAG) !== 0;
  // A compressed header replaces a leading timestamp field.
  const omittedField =
    isCompressed && fields[0]?.number === TIMESTAMP_FIELD_NUMBER ? fields[0] : null;
  const omittedSize = omittedField?.size ?? 0;
  if (offset + dataSize - omittedSize > input.length) return null;
  if (messageNumber === FIT_MESSAGE_NUMBERS.record) assertSampleCount(++output.recordCount);
  if (isCompressed || usedFields.length > 0) {
    copyBytes(input, offset, 1, output);
    for (const field of usedFields) {
      if (field === omittedField) continue;
      copyBytes(input, offset + field.offset - omittedSize, field.size, output);
    }
    output.messageCount++;
  }
  return dataSize - omittedSize;
}

/** Copies the messages of one file's data up to the first that is incomplete or malformed. */
function copyMessages(data: Uint8Array, output: Output): void {
  const definitions: ReducedDefinition[] = [];
  for (let offset = 0; offset < data.length;) {
    assertSampleCount(output.messageCount / MAX_MESSAGES_PER_SAMPLE);
    const header = data[offset];
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localNumber = isCompressed ? (header >> 5) & 0x03 : header & LOCAL_NUMBER_MASK;
    if (!isCompressed && header & DEFINITION_FLAG) {
      const definition = copyDefinition(data, offset, output);
      if (!definition) return;
      definitions[localNumber] = definition;
      output.messageCount++;
      offset += definition.definitionSize;
    } else {
      const definition = definitions[localNumber];
      if (!definition || (!isCompressed && header & DEVELOPER_DATA_FLAG)) return;
      const size = copyDataMessage(data, offset, definition, output);
      if (size === null) return;
      offset += size;
    }
  }
}

/**
 * Rewrites FIT bytes as one well-formed file for the decoder, which refuses a truncated or damaged
 * file outright and reads nothing from one whose device never wrote the data size. This joins
 * chained files, keeps each one's messages up to its first fault, drops the fields that the import
 * does not use, and refuses too many samples before any time is spent on decoding them.
 */
export function repairFit(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const output = { bytes: new Uint8Array(bytes.length), size: 0, recordCount: 0, messageCount: 0 };
  copyBytes(bytes, 0, HEADER_BYTES, output);
  for (let fileStart = 0; hasFitHeader(bytes, fileStart);) {
    const dataStart = fileStart + bytes[fileStart];
    const dataSize = view.getUint32(fileStart + DATA_SIZE_OFFSET, true) || bytes.length;
    copyMessages(bytes.subarray(dataStart, dataStart + dataSize), output);
    fileStart = dataStart + dataSize + CRC_BYTES;
  }
  output.bytes[0] = HEADER_BYTES;
  new DataView(output.bytes.buffer).setUint32(DATA_SIZE_OFFSET, output.size - HEADER_BYTES, true);
  return output.bytes.slice(0, output.size);
}
