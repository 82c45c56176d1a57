/** Bytes that are read piece by piece, so that a large file never sits in memory. */
export interface ByteSource {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** Small enough that compressing one chunk does not hold up the user interface. */
const CHUNK_BYTES = 64 * 1024;

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function sliceSource(source: ByteSource, start: number, byteCount: number): ByteSource {
  return {
    byteCount,
    readBytes: (offset, length) =>
      source.readBytes(start + offset, Math.min(length, byteCount - offset)),
  };
}

export function readAllBytes(source: ByteSource): Promise<Uint8Array> {
  return source.readBytes(0, source.byteCount);
}

export async function forEachChunk(
  source: ByteSource,
  visitChunk: (chunk: Uint8Array, isLast: boolean) => void,
): Promise<void> {
  for (let offset = 0; offset < source.byteCount; offset += CHUNK_BYTES) {
    const chunk = await source.readBytes(offset, CHUNK_BYTES);
    visitChunk(chunk, offset + CHUNK_BYTES >= source.byteCount);
  }
}
