import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createVisitsFixture } from '../support/createVisitsFixture.js';
import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { nativeDevice } from './support/nativeDevice.js';
import {
  dragCard,
  findCardIn,
  getColumnPoint,
  measureBoard,
  openBoard,
} from './support/openBoard.js';
import { openGrid } from './support/openGrid.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

function waitForServerStatus(fixture, status) {
  return waitUntil(async () => (await fixture.getServerRow()).Status === status);
}

test('"Move to" sets the value without a drag', async () => {
  const fixture = await createVisitsFixture(server);
  const app = await openBoard(server, fixture);

  await app.pressButton('Move North depot to');
  await app.chooseOption('Done');

  expect(await findCardIn('Done', 'North depot')).toBeOnTheScreen();
  await waitForServerStatus(fixture, 'done');
});

test('a screen reader reaches "Move to" as an action of the card', async () => {
  await openBoard(server, await createVisitsFixture(server));
  const card = await findCardIn('Open', 'North depot');

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'move' } });

  expect(card).toHaveProp('accessibilityActions', [{ name: 'move', label: 'Move to' }]);
  expect(await screen.findByRole('radio', { name: 'Open' })).toBeChecked();
});

test('the drag gesture is disabled only while empty space is touched', async () => {
  await openBoard(server, await createVisitsFixture(server));
  const column = screen.getByTestId('column-Done');
  const isGestureEnabled = () => getByGestureTestId('card-drag').config.enabled;

  fireEvent(column, 'touchStart', { nativeEvent: {} });
  await waitFor(() => expect(isGestureEnabled()).toBe(false));

  fireEvent(column, 'touchCancel');
  await waitFor(() => expect(isGestureEnabled()).toBe(true));
});

test('Undo returns a moved card', async () => {
  const fixture = await createVisitsFixture(server);
  const app = await openBoard(server, fixture);
  await dragCard('North depot', getColumnPoint('Done'));
  await findCardIn('Done', 'North depot');

  await app.pressButton('Undo');

  expect(await findCardIn('Open', 'North depot')).toBeOnTheScreen();
  await waitForServerStatus(fixture, 'open');
});

test('a card moved offline is pending, and marked when the server refuses the value', async () => {
  const fixture = await createVisitsFixture(server);
  const app = await openBoard(server, fixture);
  app.setAirplaneMode(true);
  await dragCard('North depot', getColumnPoint('Done'));
  const card = within(await findCardIn('Done', 'North depot'));
  expect(card.getByLabelText('Waiting to sync')).toBeOnTheScreen();

  await fixture.owner.setValues(fixture.row, { Status: 'blocked' });
  app.setAirplaneMode(false);

  const refusedCard = within(await findCardIn('Blocked', 'North depot'));
  expect(await refusedCard.findByLabelText('Not synced')).toBeOnTheScreen();
});

test('the lift and the drop give haptic feedback', async () => {
  await openBoard(server, await createVisitsFixture(server));
  nativeDevice.hapticEvents.length = 0;

  await dragCard('North depot', getColumnPoint('Done'));

  expect(nativeDevice.hapticEvents).toEqual(['medium', 'light']);
});

test.each([
  ['that the system cancels', getColumnPoint('Done'), State.CANCELLED],
  ['that ends above the board', { ...getColumnPoint('Done'), y: -40 }, State.END],
])('a drag %s moves nothing', async (_, point, endState) => {
  await openBoard(server, await createVisitsFixture(server));

  await dragCard('North depot', point, endState);

  expect(screen.queryByText(/^Moved/)).toBeNull();
  expect(await findCardIn('Open', 'North depot')).toBeOnTheScreen();
});

test('a required field refuses the column without a value', async () => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard' });
  await fixture.owner.updateField(fixture.table, 'Status', { required: true });
  await openBoard(server, fixture);

  await dragCard('North depot', getColumnPoint('No Status'));

  expect(await screen.findByText(/^Status is required, so/)).toBeOnTheScreen();
  expect(await findCardIn('Open', 'North depot')).toBeOnTheScreen();
});

test('a row added in a column starts with its value', async () => {
  const app = await openBoard(server, await createVisitsFixture(server));

  await app.pressButton('New row in Blocked');
  await app.user.paste(await screen.findByLabelText('Site'), 'Quarry Lane yard');
  await app.pressButton('Save');

  expect(await findCardIn('Blocked', 'Quarry Lane yard')).toBeOnTheScreen();
});

test('the search narrows the columns and their counts', async () => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard', Status: 'open' });
  const app = await openBoard(server, fixture);
  await screen.findByLabelText('Open, 2 cards');

  await app.user.paste(screen.getByLabelText('Search rows'), 'quarry');

  expect(await screen.findByLabelText('Open, 1 card')).toBeOnTheScreen();
  await waitUntil(() => screen.queryByLabelText('North depot') === null);
});

test('the chosen group field is remembered after a restart', async () => {
  const fixture = await createVisitsFixture(server, { values: { Work: ['repair'] } });
  const { options } = fixture.table.fields.find(({ name }) => name === 'Work');
  await fixture.owner.updateField(fixture.table, 'Work', {
    options: { ...options, multiple: false },
  });
  const app = await openBoard(server, fixture);
  await app.pressButton('Group by');
  await app.chooseOption('Work');

  await app.restart();
  await app.pressButton(new RegExp(`^${fixture.workspace.name},`));
  await measureBoard();

  expect(await findCardIn('Repair', 'North depot')).toBeOnTheScreen();
});

test('a table without a single-select field explains what cards need', async () => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.updateField(fixture.table, 'Status', { type: 'text', options: {} });
  const app = await openGrid(server, fixture);

  await app.user.press(screen.getByRole('radio', { name: 'Cards' }));

  expect(await screen.findByText('Cards need a list field')).toBeOnTheScreen();
});

test('a viewer can neither drag, move nor add', async () => {
  await openBoard(server, await createVisitsFixture(server, { role: 'viewer' }));

  const card = await findCardIn('Open', 'North depot');

  expect(getByGestureTestId('card-drag').config.enabled).toBe(false);
  expect(card).not.toHaveProp('accessibilityActions');
  expect(screen.queryByRole('button', { name: /^(Move|New row)/ })).toBeNull();
});

test('columns snap on a phone', async () => {
  await openBoard(server, await createVisitsFixture(server), { size: 'phone' });

  await measureBoard({ width: 381, height: 600 });

  const secondColumnLeft = StyleSheet.flatten(screen.getByTestId('column-Done').props.style).left;
  expect(screen.getByTestId('board-columns')).toHaveProp('snapToInterval', secondColumnLeft);
});
