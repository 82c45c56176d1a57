import { getFirstName, getInitials } from './nameParts';

test.each([
  ['anna', 'A'],
  ['Anna Maria Rossi', 'AR'],
  ['🇮🇹 Anna Rossi', 'AR'],
  ['Bob O’Neil 🚴‍♂️', 'BO'],
  ['Velo Club (Milano)', 'VM'],
  ['Élodie 山田', 'É山'],
  ['🔥🔥', '🔥'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Anna Rossi', 'Anna'],
  ['🇮🇹 Anna Rossi', 'Anna'],
  ['Jean-Luc Martin', 'Jean-Luc'],
  ['🔥🔥', '🔥🔥'],
])('the first name of "%s" is "%s"', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
