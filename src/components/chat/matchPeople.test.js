import { matchPeople } from './matchPeople.js';

const names = [
  'Amr Saleh',
  'José Álvarez',
  'Marco Rossi',
  'Maria da Silva',
  'Priya Nair',
  'Tom Becker',
];
const people = names.map((name) => ({ name }));
const listNames = (search) => matchPeople(people, search).map(({ name }) => name);

test('an empty search lists everyone', () => {
  expect(listNames('')).toEqual(names);
});

test('initials rank above the same letters inside a name', () => {
  expect(listNames('mr')).toEqual(['Marco Rossi', 'Amr Saleh']);
});

test.each([
  ['first and last initials', 'MS', 'Maria da Silva'],
  ['accented initials', 'ja', 'José Álvarez'],
  ['a surname', 'beck', 'Tom Becker'],
  ['the middle of a name', 'ossi', 'Marco Rossi'],
  ['two words', 'marco r', 'Marco Rossi'],
  ['a name without its accent', 'alvarez', 'José Álvarez'],
  ['a wrong letter', 'prija', 'Priya Nair'],
  ['a missing letter', 'beker', 'Tom Becker'],
  ['swapped letters', 'mraco', 'Marco Rossi'],
])('matches %s', (_, search, expectedName) => {
  expect(listNames(search)[0]).toBe(expectedName);
});

test.each(['zz', 'noon', 'marco can you check'])('%j matches nobody', (search) => {
  expect(listNames(search)).toEqual([]);
});
