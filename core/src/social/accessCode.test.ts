import { ACCESS_CODE_LENGTH, accessCodeSchema, encodeAccessCode, findLinkKind } from './accessCode';

test.each([
  ['lower case', 'k7m2xq9p'],
  ['spaces', ' K7M2 XQ9P\n'],
  ['a hyphen', 'K7M2-XQ9P'],
  ['a typographic dash', 'K7M2–XQ9P'],
  ['a non-breaking space', 'K7M2\u00a0XQ9P'],
  ['the full stop that ends an invitation', 'K7M2 XQ9P.'],
  ['quotation marks', '“K7M2 XQ9P”'],
  ['a group link', 'tornante://join/K7M2XQ9P'],
  ['a friend link with a trailing slash', 'Tornante://friend/k7m2xq9p/'],
  ['a whole message', 'Join Falco Wheelers on Tornante: tornante://join/K7M2XQ9P. See you!'],
])('reads a code entered with %s', (_description, input) => {
  expect(accessCodeSchema.parse(input)).toBe('K7M2XQ9P');
});

test.each(['', 'K7M2XQ9', 'K7M2XQ9PP', 'K7M2XQ90', 'K7M2/Q9P'])('refuses "%s"', (input) => {
  expect(accessCodeSchema.safeParse(input).success).toBe(false);
});

test.each([
  ['Add me: TORNANTE://FRIEND/K7M2XQ9P', 'friend'],
  ['tornante://join/K7M2XQ9P', 'group'],
  ['K7M2XQ9P', null],
])('the link kind of "%s" is %s', (input, expected) => {
  expect(findLinkKind(input)).toBe(expected);
});

test('encodes every byte value as a valid character', () => {
  const codes = Array.from({ length: 256 }, (_, byte) =>
    encodeAccessCode(new Uint8Array(ACCESS_CODE_LENGTH).fill(byte)),
  );

  expect(codes.map((code) => accessCodeSchema.parse(code))).toEqual(codes);
});
