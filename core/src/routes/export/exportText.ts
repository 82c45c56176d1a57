/** Control characters, unpaired surrogates and the two noncharacters that XML forbids. */
function isUnprintable(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    codePoint < 0x20 ||
    (codePoint >= 0x7f && codePoint <= 0x9f) ||
    (codePoint >= 0xd800 && codePoint <= 0xdfff) ||
    codePoint === 0xfffe ||
    codePoint === 0xffff
  );
}

/** Returns one line of text that is valid in UTF-8 and XML, with composed accents. */
export function sanitizeText(text: string): string {
  return Array.from(text, (character) => (isUnprintable(character) ? ' ' : character))
    .join('')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Cuts `text` between code points so that its UTF-8 form has at most `maxByteCount` bytes. */
export function truncateUtf8(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncated = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncated += character;
  }
  return truncated.trimEnd();
}

const MAX_FILE_STEM_LENGTH = 60;
const DEFAULT_FILE_STEM = 'route';

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_SPELLINGS: Record<string, string | undefined> = {
  ß: 'ss',
  æ: 'ae',
  Æ: 'Ae',
  œ: 'oe',
  Œ: 'Oe',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  ı: 'i',
};

/**
 * A file name without its extension, in ASCII so that it survives any file system, share target
 * and head unit. The route's own name is inside the file.
 */
export function buildFileStem(routeName: string): string {
  const stem = sanitizeText(routeName)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^A-Za-z0-9]/g, (character) => ASCII_SPELLINGS[character] ?? '-')
    .replace(/-+/g, '-')
    .slice(0, MAX_FILE_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return stem || DEFAULT_FILE_STEM;
}
