// fflate's streaming reader scans every byte of an archive and can mistake the contents of a nested
// archive for its next entry. The central directory gives exact positions, and the file count.
import { strFromU8 } from 'fflate';

import { AppError } from '../../api/AppError';
import { assertByteCount, BYTES_PER_MB } from '../importLimits';
import { sliceSource, type ByteSource } from './byteSource';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value defers to the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const ENCRYPTED_FLAG = 1;
const MAX_DIRECTORY_BYTES = 50 * BYTES_PER_MB;

export interface ZipEntry {
  path: string;
  /** 0 is stored and 8 is deflated. */
  method: number;
  isEncrypted: boolean;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

function createDamageError(detail: string): AppError {
  return new AppError('fileDamaged', `Invalid zip archive: ${detail}`);
}

async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  if (offset + length > source.byteCount) {
    throw createDamageError(`offset ${offset} + length ${length} lies past its end`);
  }
  const bytes = await source.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + 2 ** 32 * view.getUint32(offset + 4, true);
}

async function locateDirectory(source: ByteSource): Promise<{ offset: number; size: number }> {
  const maxTailSize = ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES;
  const tailSize = Math.min(source.byteCount, maxTailSize);
  const tail = await readView(source, source.byteCount - tailSize, tailSize);
  let end = tailSize - END_RECORD_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD_SIGNATURE) end--;
  if (end < 0) throw createDamageError('it has no end record');

  const locator = end - ZIP64_LOCATOR_BYTES;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return { size: tail.getUint32(end + 12, true), offset: tail.getUint32(end + 16, true) };
  }
  const zip64End = await readView(source, readUint64(tail, locator + 8), ZIP64_END_RECORD_BYTES);
  return { size: readUint64(zip64End, 40), offset: readUint64(zip64End, 48) };
}

/** The values of the ZIP64 extra field among the extra fields from `start` to `end`. */
function readZip64Values(view: DataView, start: number, end: number): number[] {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    const size = Math.min(view.getUint16(offset + 2, true), end - offset - 4);
    return Array.from({ length: size >> 3 }, (_, index) =>
      readUint64(view, offset + 4 + 8 * index),
    );
  }
  return [];
}

export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const directory = await locateDirectory(source);
  assertByteCount(directory.size, MAX_DIRECTORY_BYTES);
  const view = await readView(source, directory.offset, directory.size);
  const entries: ZipEntry[] = [];
  for (let start = 0; start + ENTRY_BYTES <= directory.size;) {
    const pathSize = view.getUint16(start + 28, true);
    const extraStart = start + ENTRY_BYTES + pathSize;
    const extraEnd = extraStart + view.getUint16(start + 30, true);
    if (view.getUint32(start, true) !== ENTRY_SIGNATURE || extraEnd > directory.size) {
      throw createDamageError(`entry ${entries.length} is malformed`);
    }
    const zip64Values = readZip64Values(view, extraStart, extraEnd);
    const [byteCount, compressedByteCount, headerOffset] = [24, 20, 42]
      .map((fieldOffset) => view.getUint32(start + fieldOffset, true))
      .map((value) => (value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value));
    entries.push({
      path: strFromU8(new Uint8Array(view.buffer, view.byteOffset + start + ENTRY_BYTES, pathSize)),
      method: view.getUint16(start + 10, true),
      isEncrypted: (view.getUint16(start + 8, true) & ENCRYPTED_FLAG) !== 0,
      crc32: view.getUint32(start + 16, true),
      byteCount,
      compressedByteCount,
      headerOffset,
    });
    start = extraEnd + view.getUint16(start + 32, true);
  }
  return entries;
}

/** The entry's data as it is stored in the archive. */
export async function openCompressedData(source: ByteSource, entry: ZipEntry): Promise<ByteSource> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER_BYTES);
  const variableSize = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER_BYTES + variableSize;
  if (dataOffset + entry.compressedByteCount > source.byteCount) {
    throw createDamageError(`the data at offset ${dataOffset} lies past its end`);
  }
  return sliceSource(source, dataOffset, entry.compressedByteCount);
}
