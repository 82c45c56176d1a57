import { hasFitHeader } from '../fileFormat';
import { assertSampleCount } from '../importLimits';

const HEADER_BYTES = 12;
const DATA_SIZE_OFFSET = 4;
const CRC_BYTES = 2;
const DEFINITION_PREFIX_BYTES = 6;
const FIELD_DEFINITION_BYTES = 3;
const TIMESTAMP_FIELD_NUMBER = 253;

const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_DATA_FLAG = 0x20;

const RECORD_MESSAGE_NUMBER = 20;
/** file_id, sport, session, lap, record, event and activity. */
const USED_MESSAGE_NUMBERS = [0, 12, 18, 19, RECORD_MESSAGE_NUMBER, 21, 34];
/** Bounds the decoder's memory for a file that is made of tiny messages other than records. */
const MAX_MESSAGES_PER_SAMPLE = 5;

interface Definition {
  /** Both sizes include the one-byte message header. */
  definitionSize: number;
  dataSize: number;
  /** Smaller if a compressed header replaces a leading timestamp field. */
  compressedDataSize: number;
  messageNumber: number;
  hasTimestamp: boolean;
}

function sumFieldSizes(bytes: Uint8Array, countOffset: number): number {
  let size = 0;
  for (let field = 0; field < bytes[countOffset]; field++) {
    size += bytes[countOffset + 2 + field * FIELD_DEFINITION_BYTES];
  }
  return size;
}

/** Null if the definition is malformed. Its sizes are NaN if the file ends inside it. */
function readDefinition(bytes: Uint8Array, offset: number): Definition | null {
  const [header, reserved, architecture, low, high, fieldCount] = bytes.subarray(offset);
  if (reserved !== 0 || architecture > 1) return null;
  const fieldsOffset = offset + DEFINITION_PREFIX_BYTES;
  const fieldsEnd = fieldsOffset + fieldCount * FIELD_DEFINITION_BYTES;
  const fieldNumbers = bytes
    .subarray(fieldsOffset, fieldsEnd)
    .filter((_, index) => index % FIELD_DEFINITION_BYTES === 0);
  let definitionSize = fieldsEnd - offset;
  let dataSize = 1 + sumFieldSizes(bytes, fieldsOffset - 1);
  if (header & DEVELOPER_DATA_FLAG) {
    definitionSize += 1 + bytes[fieldsEnd] * FIELD_DEFINITION_BYTES;
    dataSize += sumFieldSizes(bytes, fieldsEnd);
  }
  const leadingTimestampSize =
    fieldNumbers[0] === TIMESTAMP_FIELD_NUMBER ? bytes[fieldsOffset + 1] : 0;
  return {
    definitionSize,
    dataSize,
    compressedDataSize: dataSize - leadingTimestampSize,
    messageNumber: architecture === 0 ? low + 256 * high : 256 * low + high,
    hasTimestamp: fieldNumbers.includes(TIMESTAMP_FIELD_NUMBER),
  };
}

interface Message {
  offset: number;
  size: number;
  isRecord: boolean;
  isNeeded: boolean;
}

/** Visits the messages up to `end`, or up to the first that is incomplete or malformed. */
function forEachMessage(
  bytes: Uint8Array,
  start: number,
  end: number,
  visitMessage: (message: Message) => void,
): void {
  const definitions: (Definition | null)[] = [];
  for (let offset = start; offset < end;) {
    const header = bytes[offset];
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const isDefinition = !isCompressed && (header & DEFINITION_FLAG) !== 0;
    const localNumber = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    if (isDefinition) definitions[localNumber] = readDefinition(bytes, offset);
    const definition = definitions[localNumber];
    if (!definition || (!isCompressed && !isDefinition && header & DEVELOPER_DATA_FLAG)) return;

    const dataSize = isCompressed ? definition.compressedDataSize : definition.dataSize;
    const size = isDefinition ? definition.definitionSize : dataSize;
    if (!(offset + size <= end)) return;
    // Any timestamp can be the base of a later compressed one.
    const setsClock = isCompressed || definition.hasTimestamp;
    visitMessage({
      offset,
      size,
      isRecord: !isDefinition && definition.messageNumber === RECORD_MESSAGE_NUMBER,
      isNeeded:
        isDefinition || setsClock || USED_MESSAGE_NUMBERS.includes(definition.messageNumber),
    });
    offset += size;
  }
}

/**
 * Rewrites FIT bytes as one well-formed file for the decoder, which refuses a truncated or damaged
 * file outright and reads nothing from one whose device never wrote the data size. This joins
 * chained files, keeps each one's messages up to its first fault, drops those that the import does
 * not use, and refuses too many samples before any time is spent on decoding them.
 */
export function repairFit(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const input = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const output = new Uint8Array(bytes.length);
  let outputSize = HEADER_BYTES;
  let recordCount = 0;
  let messageCount = 0;

  for (let fileStart = 0; hasFitHeader(bytes, fileStart);) {
    const dataStart = fileStart + bytes[fileStart];
    const statedSize = input.getUint32(fileStart + DATA_SIZE_OFFSET, true);
    const dataEnd = Math.min(bytes.length, dataStart + (statedSize || Infinity));
    forEachMessage(bytes, dataStart, dataEnd, ({ offset, size, isRecord, isNeeded }) => {
      if (!isNeeded) return;
      if (isRecord) assertSampleCount(++recordCount);
      assertSampleCount(++messageCount / MAX_MESSAGES_PER_SAMPLE);
      output.set(bytes.subarray(offset, offset + size), outputSize);
      outputSize += size;
    });
    fileStart = dataEnd + CRC_BYTES;
  }

  output.set(bytes.subarray(0, HEADER_BYTES));
  output[0] = HEADER_BYTES;
  new DataView(output.buffer).setUint32(DATA_SIZE_OFFSET, outputSize - HEADER_BYTES, true);
  return output.slice(0, outputSize);
}
