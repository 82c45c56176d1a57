import { Gzip } from 'fflate';

import { AppError } from '../../api/AppError';
import { concatenateBytes } from '../bytes';
import { detectFileFormat, FORMAT_DETECTION_BYTE_COUNT } from '../fileFormat';
import { assertActivityFit } from '../fitLayout';
import { assertByteCount, MAX_FIT_BYTES, MAX_UPLOAD_BYTES, MAX_XML_BYTES } from '../importLimits';
import { forEachChunk, readAllBytes, type ByteSource } from './byteSource';
import { listZipEntries } from './zipDirectory';
import { openZipEntry } from './zipEntry';

/** Some services export an archive of archives. */
const MAX_ARCHIVE_DEPTH = 2;
const ACTIVITY_PATH_PATTERN = /\.(fit|gpx|tcx)(\.gz)?$/i;
const ARCHIVE_PATH_PATTERN = /\.zip$/i;

/** A file that the user chose, or one inside an archive. Nothing is read until `open`. */
export interface ImportCandidate {
  name: string;
  /** The number of archives around the file. */
  archiveDepth: number;
  open(): Promise<ByteSource>;
}

export type PreparedUpload =
  { kind: 'file'; bytes: Uint8Array } | { kind: 'archive'; candidates: ImportCandidate[] };

async function gzipSource(source: ByteSource): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  // The fastest level already shrinks GPX and TCX about tenfold.
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  await forEachChunk(source, (chunk, isLast) => gzip.push(chunk, isLast));
  return concatenateBytes(chunks);
}

async function listCandidates(
  archive: ByteSource,
  archiveDepth: number,
): Promise<ImportCandidate[]> {
  const candidates = (await listZipEntries(archive)).flatMap((entry) => {
    const name = entry.path.replace(/^.*[/\\]/, '');
    const isArchive = archiveDepth < MAX_ARCHIVE_DEPTH && ARCHIVE_PATH_PATTERN.test(name);
    // macOS adds a hidden metadata file with the same extension for each file.
    if (name.startsWith('._') || !(isArchive || ACTIVITY_PATH_PATTERN.test(name))) return [];
    return { name, archiveDepth, open: () => openZipEntry(archive, entry) };
  });
  if (candidates.length > 0) return candidates;
  throw new AppError('archiveWithoutActivities', 'No zip entry has an activity file extension');
}

/**
 * The bytes to send for a file, or the activity files of an archive. A file that is too large or
 * of another kind is refused after reading only its first bytes.
 */
export async function prepareUpload({
  archiveDepth,
  open,
}: ImportCandidate): Promise<PreparedUpload> {
  const source = await open();
  if (source.byteCount === 0) throw new AppError('fileEmpty', 'The file has 0 bytes');
  const firstBytes = await source.readBytes(0, FORMAT_DETECTION_BYTE_COUNT);
  const format = detectFileFormat(firstBytes);
  if (format === 'zip' && archiveDepth < MAX_ARCHIVE_DEPTH) {
    return { kind: 'archive', candidates: await listCandidates(source, archiveDepth + 1) };
  }
  switch (format) {
    case 'fit':
      assertActivityFit(firstBytes);
      assertByteCount(source.byteCount, MAX_FIT_BYTES);
      return { kind: 'file', bytes: await readAllBytes(source) };
    case 'gzip':
      assertByteCount(source.byteCount, MAX_UPLOAD_BYTES);
      return { kind: 'file', bytes: await readAllBytes(source) };
    case 'xml': {
      assertByteCount(source.byteCount, MAX_XML_BYTES);
      const bytes = await gzipSource(source);
      assertByteCount(bytes.length, MAX_UPLOAD_BYTES);
      return { kind: 'file', bytes };
    }
    default:
      throw new AppError('fileFormatUnsupported', `Expected FIT, XML or gzip, got ${format}`);
  }
}
