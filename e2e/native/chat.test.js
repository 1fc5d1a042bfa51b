import { formatMentionToken } from '@fieldstone/domain';
import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createChatFixture } from '../support/createChatFixture.js';
import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { queryDatabase } from '../sync/support/serverDatabase.js';
import { findInput, openChat } from './support/openChat.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a viewer’s draft keeps its reply and mention across a restart', async () => {
  const fixture = await createChatFixture(server, { role: 'viewer' });
  const [questionId] = await fixture.receiveMessages(['Who has the key?']);
  const app = await openChat(server, fixture);
  await screen.findByText('Who has the key?');
  act(() => fireGestureHandler(getByGestureTestId(`swipe-${questionId}`), [{ translationX: -60 }]));
  await app.user.type(await findInput(), '@mr');
  await app.press('menuitem', 'Mention Marco Rossi');

  await app.restart();
  await app.showChat();
  await screen.findByText('Reply to Marco Rossi');
  await app.press('button', 'Send');

  await screen.findByLabelText('Sent');
  expect((await fixture.listMessages()).at(-1)).toMatchObject({
    body: formatMentionToken(fixture.owner.id),
    mentions: [fixture.owner.id],
    replyToId: questionId,
  });
});

test('editing shows names, keeps the mention, and brings the draft back', async () => {
  const fixture = await createChatFixture(server);
  const app = await openChat(server, fixture);
  await app.user.type(await findInput(), '@mr');
  await app.press('menuitem', 'Mention Marco Rossi');
  await app.press('button', 'Send');
  await screen.findByLabelText('Sent');
  await app.user.paste(await findInput(), 'Unfinished');

  await app.press('button', /^Message actions/);
  await app.press('menuitem', 'Edit');
  expect(await findInput()).toHaveDisplayValue('@Marco Rossi');
  await app.user.type(await findInput(), ' hi');
  await app.press('button', 'Save message');

  const expectedBody = `${formatMentionToken(fixture.owner.id)} hi`;
  await waitUntil(async () => (await fixture.listBodies())[0] === expectedBody);
  expect(await findInput()).toHaveDisplayValue('Unfinished');
});

test('another member’s message takes a reaction, but no edit or deletion', async () => {
  const fixture = await createChatFixture(server);
  await fixture.receiveMessages(['Roof is clear']);
  const app = await openChat(server, fixture);

  await app.user.longPress(await screen.findByText('Roof is clear'));
  const actions = await screen.findAllByRole('menuitem');
  expect(actions.map(({ props }) => props.accessibilityLabel)).toEqual(['Reply', 'Copy text']);
  await app.press('button', 'React with 👍');

  expect(await screen.findByLabelText('👍 from Anna Weber')).toBeOnTheScreen();
});

test('deleting a message removes its text for everyone', async () => {
  const fixture = await createChatFixture(server);
  const app = await openChat(server, fixture);
  await app.sendMessage('Wrong chat');

  await app.chooseMessageAction('Wrong chat', 'Delete');
  await app.press('button', 'Delete');

  await screen.findByText('Message deleted');
  await waitUntil(async () => (await fixture.listMessages())[0]?.deletedAt);
  expect(await fixture.listBodies()).toEqual(['']);
});

test('a refused message is sent by Retry', async () => {
  const fixture = await createChatFixture(server);
  const [questionId] = await fixture.receiveMessages(['Who has the key?']);
  const app = await openChat(server, fixture);
  // The server refuses a chat reply to a row's comment.
  const setThread = (rowId) =>
    queryDatabase(server, 'UPDATE messages SET row_id = $1 WHERE id = $2', [rowId, questionId]);
  await app.chooseMessageAction('Who has the key?', 'Reply');
  await setThread(fixture.row.id);
  await app.sendMessage('I do');
  await screen.findByLabelText('Not sent');

  await setThread(null);
  await app.press('button', 'Retry');

  await screen.findByLabelText('Sent');
  expect(await fixture.listBodies()).toEqual(['Who has the key?', 'I do']);
});

test('a message that arrives in the background is read only after the app returns', async () => {
  const fixture = await createChatFixture(server);
  await fixture.receiveMessages(['Morning']);
  await fixture.markAllRead(fixture.member);
  const app = await openChat(server, fixture);
  await screen.findByText('Morning');

  app.setAppState('inactive');
  await fixture.receiveMessages(['Gate code changed']);
  await screen.findByText('New messages');
  expect(await fixture.getLastReadBody()).toBe('Morning');

  app.setAppState('active');
  await waitUntil(async () => (await fixture.getLastReadBody()) === 'Gate code changed');
});

test('search works offline and marks the match in its message', async () => {
  const fixture = await createChatFixture(server);
  await fixture.receiveMessages(['The drain is blocked', 'Lunch?']);
  const app = await openChat(server, fixture);
  await screen.findByText('Lunch?');
  app.setAirplaneMode(true);

  await app.press('button', 'Search messages');
  await app.user.paste(await screen.findByRole('searchbox'), 'drain');
  await app.press('button', /The drain is blocked$/);

  await screen.findByText('1 of 1');
  expect(within(screen.getByTestId('message-list')).getByTestId('search-match')).toHaveTextContent(
    'drain',
  );
});

test('a link to a deleted message says so', async () => {
  const fixture = await createChatFixture(server);
  const [id] = await fixture.receiveMessages(['Never mind']);
  await fixture.owner.push(fixture.workspace.id, [{ type: 'message.delete', id }]);
  const app = await openChat(server, fixture);
  await screen.findByText('Message deleted');

  app.openUrl(`fieldstone://workspaces/${fixture.workspace.id}/chat?messageId=${id}`);

  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
});
