import { findGroupField, listColumns } from './boardColumns.js';

function createListField(id, options) {
  const choices = [{ id: 'open', label: 'Open' }];
  return { id, name: id, type: 'list', required: false, options: { choices, ...options } };
}

const fields = [
  createListField('Tags', { multiple: true }),
  createListField('Status'),
  createListField('Priority'),
  createListField('Region'),
];

test.each([
  ['the choice of the user', 'Region', 'Priority', 'Region'],
  ['the default of the table when the chosen field is gone', 'Deleted', 'Priority', 'Priority'],
  ['the first single-select field when the default is multi-select', null, 'Tags', 'Status'],
])('cards are grouped by %s', (_, viewFieldId, tableFieldId, expectedId) => {
  const view = { groupFieldId: viewFieldId };
  const table = { groupFieldId: tableFieldId };

  expect(findGroupField({ fields, view, table }).id).toBe(expectedId);
});

test('the last column holds the rows without a value', () => {
  const columns = listColumns(createListField('Status'), [{ choiceId: null, rowCount: 2 }]);

  expect(columns).toMatchObject([
    { label: 'Open', rowCount: 0 },
    { label: 'No Status', rowCount: 2 },
  ]);
});

test('a required field has no such column while every row has a value', () => {
  const field = { ...createListField('Status'), required: true };

  expect(listColumns(field, [])).toMatchObject([{ label: 'Open' }]);
});
