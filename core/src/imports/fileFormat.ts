export type FileFormat = 'gzip' | 'zip' | 'fit' | 'xml';

/** `detectFileFormat` reads no further than this. */
export const FORMAT_DETECTION_BYTE_COUNT = 1024;

function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  return [...signature].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
}

export function hasFitHeader(bytes: Uint8Array, offset = 0): boolean {
  return (bytes[offset] === 12 || bytes[offset] === 14) && hasSignature(bytes, offset + 8, '.FIT');
}

/** Byte order marks, white space and the zero bytes of UTF-16 may precede the first tag. */
function startsWithTag(bytes: Uint8Array): boolean {
  const firstByte = bytes
    .subarray(0, FORMAT_DETECTION_BYTE_COUNT)
    .find((byte) => byte > 0x20 && byte < 0x80);
  return firstByte === '<'.charCodeAt(0);
}

/** Recognizes a file by its first bytes, since names and media types are unreliable. */
export function detectFileFormat(bytes: Uint8Array): FileFormat | null {
  if (hasSignature(bytes, 0, '\x1f\x8b')) return 'gzip';
  if (hasSignature(bytes, 0, 'PK')) return 'zip';
  if (hasFitHeader(bytes)) return 'fit';
  return startsWithTag(bytes) ? 'xml' : null;
}
