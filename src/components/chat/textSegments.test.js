import { getSearchExcerpt, listTextSegments, splitMatches } from './textSegments.js';

const userId = '11111111-1111-4111-8111-111111111111';
const listHrefs = (body) => listTextSegments(body).flatMap(({ href }) => href ?? []);

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(www.example.com)', 'https://www.example.com'],
  ['Write to tom@example.com', 'mailto:tom@example.com'],
  ['Call +44 20 7946 0958 today', 'tel:+442079460958'],
  ['Call +49 (0)30 901820', 'tel:+4930901820'],
])('%j links to %s', (body, expectedHref) => {
  expect(listHrefs(body)).toEqual([expectedHref]);
});

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'ftp://example.com',
  'fieldstone://join',
  'Reading 48213902 on 2024-05-21',
  'Up +12345678.5 kWh',
])('%j has no link', (body) => {
  expect(listHrefs(body)).toEqual([]);
});

test('a mention shows the current name, even one that looks like a link', () => {
  expect(listTextSegments(`Ask <@${userId}>`, () => 'tom@example.com')).toEqual([
    { text: 'Ask ' },
    { text: '@tom@example.com', userId },
  ]);
});

test('matches ignore case and accents', () => {
  expect(splitMatches('The Café roof', 'ROOF cafe')).toEqual([
    { text: 'The ' },
    { text: 'Café', isMatch: true },
    { text: ' ' },
    { text: 'roof', isMatch: true },
  ]);
});

test('an excerpt starts shortly before a late match', () => {
  const text = 'We checked every panel on the east side this morning and found a blocked drain';
  expect(getSearchExcerpt(text, 'drain')).toBe('…and found a blocked drain');
});
