import { Inflate } from 'fflate';

import { AppError } from '../../api/AppError';
import { concatenateBytes } from '../bytes';
import { assertByteCount, MAX_UPLOAD_BYTES, MAX_XML_BYTES } from '../importLimits';
import { createMemorySource, forEachChunk, readAllBytes, type ByteSource } from './byteSource';
import { openCompressedData, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const GZIP_HEADER = new Uint8Array([0x1f, 0x8b, DEFLATE_METHOD, 0, 0, 0, 0, 0, 0, 0xff]);
const GZIP_TRAILER_BYTES = 8;
const XML_PATH_PATTERN = /\.(gpx|tcx)$/i;

/** Gzip holds the same deflate data, so the phone neither inflates nor compresses large XML. */
async function wrapInGzip(deflated: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  assertByteCount(deflated.byteCount, MAX_UPLOAD_BYTES);
  const trailer = new DataView(new ArrayBuffer(GZIP_TRAILER_BYTES));
  trailer.setUint32(0, entry.crc32, true);
  trailer.setUint32(4, entry.byteCount, true);
  return concatenateBytes([
    GZIP_HEADER,
    await readAllBytes(deflated),
    new Uint8Array(trailer.buffer),
  ]);
}

/** Stops at the stated size, so a false one cannot exhaust the memory. */
async function inflateEntry(deflated: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteCount);
  let byteCount = 0;
  const inflate = new Inflate((chunk) => {
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  await forEachChunk(deflated, (chunk, isLast) => {
    try {
      inflate.push(chunk, isLast);
    } catch (error) {
      throw new AppError('fileDamaged', `Invalid deflate data after byte ${byteCount}: ${error}`);
    }
  });
  return bytes.subarray(0, byteCount);
}

/** The content of an entry: as it is, or gzipped if it is GPX or TCX. */
export async function openZipEntry(archive: ByteSource, entry: ZipEntry): Promise<ByteSource> {
  if (entry.isEncrypted) throw new AppError('archiveEncrypted', 'The zip entry is encrypted');
  const data = await openCompressedData(archive, entry);
  if (entry.method === STORED_METHOD) return data;
  if (entry.method !== DEFLATE_METHOD) {
    throw new AppError('fileFormatUnsupported', `Zip method must be 0 or 8, got ${entry.method}`);
  }
  assertByteCount(entry.byteCount, MAX_XML_BYTES);
  const readEntry = XML_PATH_PATTERN.test(entry.path) ? wrapInGzip : inflateEntry;
  return createMemorySource(await readEntry(data, entry));
}
