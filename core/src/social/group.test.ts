import { groupSettingsSchema, normalizeSearchText } from './group';

const nameSchema = groupSettingsSchema.shape.name;

test('collapses the white space in a name', () => {
  expect(nameSchema.parse('  Falco \n Wheelers ')).toBe('Falco Wheelers');
});

test.each([
  [2, false],
  [3, true],
  [40, true],
  [41, false],
])('a name of %i characters is valid: %s', (length, isValid) => {
  expect(nameSchema.safeParse(` ${'a'.repeat(length)} `).success).toBe(isValid);
});

test('search text ignores case, accents, quote style and spacing', () => {
  expect(normalizeSearchText('  VÉLO  d’Été')).toBe("velo d'ete");
});
