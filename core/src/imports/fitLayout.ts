// The framing of a FIT file: enough to find its messages, without decoding their values.
import { AppError } from '../api/AppError';

export const FIT_MESSAGE_NUMBERS = {
  fileId: 0,
  sport: 12,
  session: 18,
  lap: 19,
  record: 20,
  event: 21,
  activity: 34,
};

export const COMPRESSED_TIMESTAMP_FLAG = 0x80;
export const DEFINITION_FLAG = 0x40;
export const DEVELOPER_DATA_FLAG = 0x20;

/** A definition's header, reserved byte, architecture, message number and field count. */
export const DEFINITION_PREFIX_BYTES = 6;
const FIELD_DEFINITION_BYTES = 3;

const FILE_TYPE_FIELD_NUMBER = 0;
const FILE_TYPES = { activity: 4, course: 6 };
const INVALID_ENUM_VALUE = 0xff;

export interface FitField {
  number: number;
  size: number;
  baseType: number;
  /** From the start of a data message, which has a one-byte header. */
  offset: number;
}

export interface FitDefinition {
  messageNumber: number;
  fields: FitField[];
  definitionSize: number;
  dataSize: number;
}

function readFields(bytes: Uint8Array, countOffset: number): FitField[] {
  let offset = 1;
  return Array.from({ length: bytes[countOffset] }, (_, index) => {
    const start = countOffset + 1 + index * FIELD_DEFINITION_BYTES;
    const field = {
      number: bytes[start],
      size: bytes[start + 1],
      baseType: bytes[start + 2],
      offset,
    };
    offset += field.size;
    return field;
  });
}

/** The definition message at `offset`, or null if it is malformed or incomplete. */
export function readFitDefinition(bytes: Uint8Array, offset: number): FitDefinition | null {
  const [header, reserved, architecture, firstByte, secondByte] = bytes.subarray(offset);
  if (reserved !== 0 || architecture > 1) return null;
  const fields = readFields(bytes, offset + DEFINITION_PREFIX_BYTES - 1);
  let definitionSize = DEFINITION_PREFIX_BYTES + fields.length * FIELD_DEFINITION_BYTES;
  let developerFields: FitField[] = [];
  if (header & DEVELOPER_DATA_FLAG) {
    developerFields = readFields(bytes, offset + definitionSize);
    definitionSize += 1 + developerFields.length * FIELD_DEFINITION_BYTES;
  }
  if (offset + definitionSize > bytes.length) return null;
  return {
    messageNumber: architecture === 0 ? firstByte + 256 * secondByte : 256 * firstByte + secondByte,
    fields,
    definitionSize,
    dataSize: [...fields, ...developerFields].reduce((sum, { size }) => sum + size, 1),
  };
}

/** The type in the file_id message, or null unless that is the first message, as it should be. */
function readFileType(bytes: Uint8Array): number | null {
  const definition = bytes[bytes[0]] & DEFINITION_FLAG ? readFitDefinition(bytes, bytes[0]) : null;
  if (definition?.messageNumber !== FIT_MESSAGE_NUMBERS.fileId) return null;
  const typeField = definition.fields.find(({ number }) => number === FILE_TYPE_FIELD_NUMBER);
  const dataOffset = bytes[0] + definition.definitionSize;
  if (typeField?.size !== 1 || bytes[dataOffset] & DEFINITION_FLAG) return null;
  const fileType = bytes[dataOffset + typeField.offset] ?? INVALID_ENUM_VALUE;
  return fileType === INVALID_ENUM_VALUE ? null : fileType;
}

/** Refuses a course, settings or daily health data. The file's first bytes are enough. */
export function assertActivityFit(bytes: Uint8Array): void {
  const fileType = readFileType(bytes);
  if (fileType === null || fileType === FILE_TYPES.activity) return;
  const code = fileType === FILE_TYPES.course ? 'fileIsCourse' : 'fileNotActivity';
  throw new AppError(code, `FIT file type must be ${FILE_TYPES.activity}, got ${fileType}`);
}
