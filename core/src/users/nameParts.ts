const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

/** The words of `name` without leading symbols. A word of emoji or punctuation only is omitted. */
function listWords(name: string): string[] {
  return name.split(/\s+/).flatMap((word) => {
    const startIndex = word.search(ALPHANUMERIC_PATTERN);
    return startIndex === -1 ? [] : [word.slice(startIndex)];
  });
}

/** The first word of `name`, or all of `name` if it has no letter or digit. */
export function getFirstName(name: string): string {
  return listWords(name)[0] ?? name;
}

/** The initials of the first and last word of `name`, or its first symbol if it has no word. */
export function getInitials(name: string): string {
  const [firstWord = name, ...otherWords] = listWords(name);
  // Spreading splits by code point, which keeps a surrogate pair whole.
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
