import { listMessageItems } from './listMessageItems.js';

/** `entries` are `[authorId, local time]`. Each message's id is its index. */
function listItems(entries, options = {}) {
  const messages = entries.map(([authorId, time], index) => ({
    id: index,
    authorId,
    sentAt: new Date(`2024-05-${time}`).toISOString(),
  }));
  return listMessageItems(messages, options);
}

const listGroupEdges = (items) => items.map((item) => [item.startsGroup, item.endsGroup]);
const separateGroups = [
  [true, true],
  [true, true],
];

test('messages of one author up to five minutes apart form a group', () => {
  const items = listItems([
    ['tom', '21T09:00'],
    ['tom', '21T09:05'],
    ['tom', '21T09:10'],
  ]);
  expect(listGroupEdges(items)).toEqual([
    [true, false],
    [false, false],
    [false, true],
  ]);
});

test.each([
  ['a longer pause', ['tom', '21T23:50'], ['tom', '21T23:55:01']],
  ['another author', ['tom', '21T09:00'], ['anna', '21T09:00']],
  ['midnight', ['tom', '21T23:59'], ['tom', '22T00:00']],
])('%s ends a group', (_, first, second) => {
  expect(listGroupEdges(listItems([first, second]))).toEqual(separateGroups);
});

test('the unread divider ends a group', () => {
  const items = listItems(
    [
      ['tom', '21T09:00'],
      ['tom', '21T09:01'],
    ],
    { firstUnreadId: 1 },
  );
  expect(listGroupEdges(items)).toEqual(separateGroups);
});

test('the first message of each local day starts the day', () => {
  const items = listItems([
    ['tom', '21T09:00'],
    ['tom', '21T23:59'],
    ['tom', '22T00:00'],
  ]);
  expect(items.map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
});

test('loading older messages changes no item that was listed', () => {
  const entries = [
    ['tom', '21T09:00'],
    ['tom', '21T09:01'],
    ['tom', '21T09:02'],
  ];
  const [{ message: _, ...before }] = listItems(entries.slice(1), { hasOlder: true });
  expect(listItems(entries).at(-1)).toMatchObject(before);
});
