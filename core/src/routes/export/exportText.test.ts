import fc from 'fast-check';

import { buildFileStem, sanitizeText, truncateUtf8 } from './exportText';

test.each([
  ['Col d’Ordino & back / 2', 'Col-dOrdino-back-2'],
  ['Großglockner über Tromsø', 'Grossglockner-uber-Tromso'],
  ['../../etc/passwd', 'etc-passwd'],
  ['🚴 Café loop 🚴', 'Cafe-loop'],
  ['한강 자전거길', '한강-자전거길'],
  ['Лесной круг: 2', 'Лесной-круг-2'],
  ['しまなみ海道/ぐるり', 'しまなみ海道-ぐるり'],
  ['नंदी हिल्स', 'नंदी-हिल्स'],
  ['🚴', 'route'],
  ['⛰️', 'route'],
  ['𠮷'.repeat(61), '𠮷'.repeat(60)],
  ['a'.repeat(80), 'a'.repeat(60)],
])('the file name of %j is %j', (routeName, expectedStem) => {
  expect(buildFileStem(routeName)).toBe(expectedStem);
});

test('characters that XML forbids become spaces', () => {
  expect(sanitizeText('a\u0000b\ud83dc\uffff\nd')).toBe('a b c d');
});

test('truncated text is a well-formed prefix within the limit', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const bytes = Buffer.from(truncateUtf8(text, 15));
      return bytes.length <= 15 && text.startsWith(bytes.toString());
    }),
    { seed: 1 },
  );
});
