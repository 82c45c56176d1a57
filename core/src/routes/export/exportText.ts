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

/** In code points of up to 4 bytes each; file systems allow 255 bytes. */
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

/** Other scripts keep their marks, which distinguish letters: й is not и. */
function spellLatinInAscii(text: string): string {
  return text
    .normalize('NFD')
    .replace(/([A-Za-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/./g, (character) => ASCII_SPELLINGS[character] ?? character);
}

/**
 * A file name without its extension: the words of `routeName`, in any script, joined by hyphens.
 * Latin letters are spelled in ASCII, which every head unit accepts.
 */
export function buildFileStem(routeName: string): string {
  const text = spellLatinInAscii(sanitizeText(routeName)).replace(/['’]/g, '');
  const words = text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [DEFAULT_FILE_STEM];
  return [...words.join('-')].slice(0, MAX_FILE_STEM_LENGTH).join('').replace(/-$/, '');
}
