import { describeNotification } from './describeNotification.js';

const mention = {
  kind: 'mention',
  actorName: 'Priya Nair',
  workspace: { name: 'Site visits' },
  rowId: null,
  text: '@Anna Weber the drain\nis blocked',
  targetState: 'available',
};

test('a chat mention names the workspace and quotes the message on one line', () => {
  expect(describeNotification(mention)).toMatchObject({
    subject: 'Site visits',
    preview: '@Anna Weber the drain is blocked',
  });
});

test('a mention in a comment names the row', () => {
  expect(describeNotification({ ...mention, rowId: 'r1', rowTitle: 'Depot' })).toMatchObject({
    subject: 'Depot',
    location: 'Site visits',
  });
});

test.each([
  [{ targetState: 'messageDeleted' }, 'This message was deleted'],
  [{ targetState: 'messageDeleted', rowId: 'r1' }, 'This comment was deleted'],
  [{ targetState: 'rowDeleted', rowId: 'r1' }, 'This row was deleted'],
  [{ targetState: 'missing' }, 'This message hasn’t reached this device yet'],
])('%j replaces the preview with its reason', (target, problem) => {
  expect(describeNotification({ ...mention, ...target })).toMatchObject({
    problem,
    preview: undefined,
  });
});
