import {
  getChangeContents,
  getChangeReason,
  getChangeTitle,
  getRetryProblem,
  listChangedProperties,
  listMessageTexts,
} from './describeFailedChange.js';

function createChange(itemType, overrides) {
  return {
    itemType,
    recordType: itemType === 'value.set' ? 'row' : itemType.split('.')[0],
    recordName: 'Visits',
    values: [],
    isWorkspaceAvailable: true,
    restoreItems: [],
    canRestore: true,
    ...overrides,
  };
}

test.each([
  ['row.create', 'New row “Visits”'],
  ['row.delete', 'Deleting row “Visits”'],
  ['field.update', 'Change to field “Visits”'],
  ['table.restore', 'Restoring table “Visits”'],
  ['workspace.create', 'New workspace “Visits”'],
])('names a failed %s', (itemType, expectedTitle) => {
  expect(getChangeTitle(createChange(itemType))).toBe(expectedTitle);
});

test('keeps the server’s reason when the other author is unknown', () => {
  const change = createChange('value.set', {
    code: 'conflict',
    reason: 'Someone changed this after you',
    fieldId: 'notes',
    values: [{ current: { authorName: null } }],
  });

  expect(getChangeReason(change)).toBe('Someone changed this after you');
});

test('counts what a failed workspace contains', () => {
  const contents = { tableCount: 1, fieldCount: 3, rowCount: 12, valueCount: 0 };

  expect(getChangeContents(createChange('workspace.create', { contents }))).toBe(
    '1 table, 3 fields, 12 rows',
  );
});

test('lists a field update without its revision ids', () => {
  const options = { choices: [{ label: 'Open' }, { label: 'Done' }] };
  const itemData = { type: 'list', options, required: false, revisionId: 'a', baseRevisionId: 'b' };

  expect(listChangedProperties(createChange('field.update', { itemData }))).toEqual([
    { label: 'Type', text: 'List' },
    { label: 'Required', text: 'No' },
    { label: 'Choices', text: 'Open, Done' },
  ]);
});

test('allows Retry for a workspace that the server never had', () => {
  const change = createChange('workspace.create', { isWorkspaceAvailable: false });

  expect(getRetryProblem(change)).toBeNull();
});

test('refuses Retry when the role cannot restore the deleted table', () => {
  const restoreItems = [{ type: 'table.restore' }];
  const change = createChange('value.set', { restoreItems, canRestore: false });

  expect(getRetryProblem(change)).toMatch('Your role can’t restore the table');
});

test.each([
  ['message.create', { rowId: null }, null, 'Your message'],
  ['message.update', { rowId: 'r1' }, 'Depot', 'Depot · Edit to your comment'],
  ['reaction.add', { rowId: null }, null, 'Your 👍 on a message'],
])('names a failed %s', (itemType, message, recordName, expectedTitle) => {
  const overrides = { recordType: 'message', itemData: { emoji: '👍' }, messages: [message] };

  expect(getChangeTitle(createChange(itemType, { ...overrides, recordName }))).toBe(expectedTitle);
});

test('shows the text and attachments of a failed comment', () => {
  const messages = [{ rowId: 'r1', text: 'Pump replaced', attachmentCount: 2 }];

  expect(listMessageTexts({ messages })).toEqual([
    { label: 'Comment', text: 'Pump replaced\n2 attachments' },
  ]);
});
