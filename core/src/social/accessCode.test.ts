import { ACCESS_CODE_LENGTH, accessCodeSchema, encodeAccessCode } from './accessCode';

test.each([
  ['lower case', 'k7m2xq9p'],
  ['spaces', ' K7M2 XQ9P\n'],
  ['a hyphen', 'K7M2-XQ9P'],
  ['a typographic dash', 'K7M2–XQ9P'],
  ['a non-breaking space', 'K7M2\u00a0XQ9P'],
  ['a group link', 'tornante://join/K7M2XQ9P'],
  ['a friend link with a trailing slash', 'Tornante://friend/k7m2xq9p/'],
  ['a whole message', 'Join Falco Wheelers on Tornante: tornante://join/K7M2XQ9P. See you!'],
])('reads a code entered with %s', (_description, input) => {
  expect(accessCodeSchema.parse(input)).toBe('K7M2XQ9P');
});

test.each(['', 'K7M2XQ9', 'K7M2XQ9PP', 'K7M2XQ90', 'K7M2/Q9P'])('refuses "%s"', (input) => {
  expect(accessCodeSchema.safeParse(input).success).toBe(false);
});

test('encodes every byte value as a valid character', () => {
  const codes = Array.from({ length: 256 }, (_, byte) =>
    encodeAccessCode(new Uint8Array(ACCESS_CODE_LENGTH).fill(byte)),
  );

  expect(codes.map((code) => accessCodeSchema.parse(code))).toEqual(codes);
});
