import { listPhotoItems } from './photoSections.js';

test('each month has a heading and rows of its own', () => {
  const days = ['2024-06-20', '2024-06-15', '2024-06-10', '2024-05-15'];
  const entries = days.map((day) => ({ id: day, createdAt: `${day}T12:00:00.000Z` }));

  const items = listPhotoItems(entries, {
    columnCount: 2,
    formatMonth: (date) => `Month ${date.getMonth() + 1}`,
  });

  expect(items.map(({ title, attachmentIds }) => title ?? attachmentIds)).toEqual([
    'Month 6',
    ['2024-06-20', '2024-06-15'],
    ['2024-06-10'],
    'Month 5',
    ['2024-05-15'],
  ]);
});
