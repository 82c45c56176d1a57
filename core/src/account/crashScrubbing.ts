const PERSONAL_DATA_PATTERNS: [pattern: RegExp, replacement: string][] = [
  [/[\w.+-]{1,64}@[\w-]+(\.[\w-]+)*\.[a-z]{2,}(?![\w:])/gi, '[email]'],
  [/-?\d{1,3}\.\d{3,}/g, '[number]'],
  [/users\/[\w-]+/g, 'users/[uid]'],
  // Encoded polylines, base64 streams and tokens.
  [/[?-~]{40,}|[\w+=-]{40,}/g, '[data]'],
];

/** Removes e-mail addresses, coordinates, uids and encoded tracks, then cuts to `maxLength`. */
export function scrubCrashText(text: string, maxLength: number): string {
  return PERSONAL_DATA_PATTERNS.reduce(
    (scrubbed, [pattern, replacement]) => scrubbed.replace(pattern, replacement),
    text.slice(0, maxLength * 2),
  ).slice(0, maxLength);
}
