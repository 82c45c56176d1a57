import { Gunzip } from 'fflate';

import { AppError } from '../../api/AppError';
import { concatenateBytes } from '../bytes';
import { hasFitHeader } from '../fileFormat';
import { assertByteCount, MAX_FIT_BYTES, MAX_XML_BYTES } from '../importLimits';

/** Deflate expands at most about 1,000 times, which bounds the output between two size checks. */
const INPUT_CHUNK_BYTES = 16 * 1024;

/** Stops as soon as the content passes its size limit. A truncated file yields what it holds. */
export function gunzipActivityFile(bytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip((chunk) => {
    if (chunk.length > 0) chunks.push(chunk);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    try {
      gunzip.push(bytes.subarray(offset, offset + INPUT_CHUNK_BYTES));
    } catch (error) {
      throw new AppError('fileDamaged', `Invalid gzip data after offset ${offset}: ${error}`);
    }
    assertByteCount(
      byteCount,
      chunks[0] && hasFitHeader(chunks[0]) ? MAX_FIT_BYTES : MAX_XML_BYTES,
    );
  }
  return concatenateBytes(chunks);
}
