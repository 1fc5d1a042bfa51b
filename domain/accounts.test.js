import { isEmailAddress, parseEmailList } from './accounts.js';

test.each([
  [' Anna.Weber@Northwind.example ', true],
  ['o’neil@example.com', false],
  ['anna@localhost', false],
  ['anna@example.com\nBcc: other@example.com', false],
])('isEmailAddress(%j) is %s', (email, expected) => {
  expect(isEmailAddress(email)).toBe(expected);
});

test('splits addresses at commas, semicolons and white space, without duplicates', () => {
  expect(parseEmailList('a@x.example, B@x.example;c@x.example\nb@x.example').emails).toEqual([
    'a@x.example',
    'b@x.example',
    'c@x.example',
  ]);
});

test('reads recipients pasted from a mail client', () => {
  expect(parseEmailList('a@x.example Tom B <t@x.example>; "Weber, Anna" <w@x.example>')).toEqual({
    emails: ['a@x.example', 't@x.example', 'w@x.example'],
    invalidEntries: [],
  });
});

test('reports what is not an address', () => {
  expect(parseEmailList('a@x.example, anna').invalidEntries).toEqual(['anna']);
});
