import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { nativeDevice } from './support/nativeDevice.js';
import { findButton, openVisitRow, openVisitsTable, queryButton } from './support/rowForm.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

/** Presses Android's back button, or swipes back as react-native-screens reports it on iOS. */
function goBackWithSystemGesture() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const rowScreen = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }).at(-1);
    fireEvent(rowScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  }
}

describe('saving', () => {
  test('writes only the changed values', async () => {
    const { app, owner, row, getServerRow, enterText, saveForm } = await openVisitRow(server);
    app.setAirplaneMode(true);
    await owner.setValues(row, { 'Meter reading': 450 });
    await enterText('Notes', 'Drain cleared');
    await saveForm();

    app.setAirplaneMode(false);

    await waitUntil(async () => (await getServerRow()).Notes === 'Drain cleared');
    expect(await getServerRow()).toMatchObject({ 'Meter reading': 450 });
  });

  test('two quick presses create one row', async () => {
    const { owner, table, pressButton, enterText } = await openVisitsTable(server);
    await pressButton('New row');
    await enterText('Site', 'Hilltop reservoir');
    const saveButton = await findButton('Save');

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByRole('heading', { name: 'Hilltop reservoir' });
    await waitUntil(() => screen.queryAllByLabelText('Waiting to sync').length === 0);
    expect(await owner.getRows(table)).toHaveLength(2);
  });

  test('going back during a save returns to the table without a question', async () => {
    const { pressButton, enterText } = await openVisitsTable(server, { size: 'phone' });
    await pressButton('New row');
    await enterText('Site', 'Hilltop reservoir');
    const [saveButton, backButton] = [await findButton('Save'), await findButton('Back')];

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(backButton);
    });

    expect(await findButton('Hilltop reservoir')).toBeOnTheScreen();
    expect(queryButton('Save changes')).toBeNull();
  });

  test('a storage failure is shown and keeps the input', async () => {
    const { pressButton, enterText } = await openVisitRow(server);
    await enterText('Notes', 'Drain cleared');
    const [connection] = nativeDevice.sqliteConnections.values();
    connection.executeScript(
      `CREATE TRIGGER refuse_write BEFORE INSERT ON outbox
       BEGIN SELECT raise(ABORT, 'database or disk is full'); END`,
    );

    await pressButton('Save');

    expect(await screen.findByText(/Check that there is free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Drain cleared');
  });

  test('typing in one field does not render the others', async () => {
    const { enterText } = await openVisitRow(server);
    await enterText('Notes', 'D');
    const propsBefore = screen.getByLabelText('Meter reading').props;

    await enterText('Notes', 'Drain cleared');

    expect(screen.getByLabelText('Meter reading').props).toBe(propsBefore);
  });
});

describe('drafts', () => {
  test('unreadable number text is restored after a restart', async () => {
    const { pressButton, enterText, restartOnTable } = await openVisitRow(server);
    await enterText('Meter reading', '12..5');

    await restartOnTable();
    await pressButton('North depot');

    expect(await screen.findByText('Draft restored')).toBeOnTheScreen();
    expect(screen.getByLabelText('Meter reading')).toHaveDisplayValue('12..5');
  });

  test('a new row is restored after a restart', async () => {
    const { pressButton, enterText, restartOnTable } = await openVisitsTable(server);
    await pressButton('New row');
    await enterText('Site', 'Hilltop reservoir');

    await restartOnTable();
    await pressButton('New row');

    expect(await screen.findByLabelText('Site')).toHaveDisplayValue('Hilltop reservoir');
  });

  test('input after a restored draft was undone is not called restored', async () => {
    const { pressButton, enterText, restartOnTable } = await openVisitRow(server);
    await enterText('Meter reading', '130');
    await restartOnTable();
    await pressButton('North depot');
    await enterText('Meter reading', '120');

    await enterText('Notes', 'Drain cleared');

    expect(screen.queryByText('Draft restored')).toBeNull();
  });

  test('discarding a restored draft shows the saved value', async () => {
    const { pressButton, enterText, restartOnTable } = await openVisitRow(server);
    await enterText('Meter reading', '12..5');
    await restartOnTable();
    await pressButton('North depot');

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByDisplayValue('120')).toBeOnTheScreen();
  });
});

describe('leaving with unsaved edits', () => {
  test('the system’s back gesture asks, and Discard leaves', async () => {
    const { pressButton, enterText } = await openVisitRow(server, { size: 'phone' });
    await enterText('Notes', 'Drain cleared');

    goBackWithSystemGesture();
    await pressButton('Discard changes');

    expect(await findButton('North depot')).toBeOnTheScreen();
  });

  test('the header’s Back asks, and Keep editing stays', async () => {
    const { pressButton, enterText } = await openVisitRow(server, { size: 'phone' });
    await enterText('Notes', 'Drain cleared');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Drain cleared');
  });

  test('switching to another row asks, and Save changes writes them', async () => {
    const { getServerRow, pressButton, enterText } = await openVisitRow(server);
    await enterText('Notes', 'Drain cleared');

    await pressButton('New row');
    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'New row' })).toBeOnTheScreen();
    await waitUntil(async () => (await getServerRow()).Notes === 'Drain cleared');
  });
});

describe('row actions', () => {
  test('Delete names the row, and Undo brings it back', async () => {
    const { getServerRow, pressButton } = await openVisitRow(server);
    await pressButton('Delete row');
    expect(await screen.findByText('Delete “North depot”?')).toBeOnTheScreen();
    await pressButton('Delete');
    await waitUntil(() => queryButton('North depot') === null);

    await pressButton('Undo');

    expect(await findButton('North depot')).toBeOnTheScreen();
    expect(await waitUntil(getServerRow)).toMatchObject({ Site: 'North depot' });
  });

  test('Duplicate creates a row with the same values', async () => {
    const { owner, table, pressButton } = await openVisitRow(server);

    await pressButton('Duplicate row');

    await waitUntil(async () => (await owner.getRows(table)).length === 2);
    const [firstRow, secondRow] = await owner.getRows(table);
    expect(secondRow).toEqual(firstRow);
  });
});

test('a viewer reads the values and has no control that changes the row', async () => {
  await openVisitRow(server, { role: 'viewer' });

  const form = within(screen.getByTestId('row-detail'));

  expect(form.getByText('120 kWh')).toBeOnTheScreen();
  expect(form.queryByLabelText('Notes')).toBeNull();
  expect(form.queryByRole(/switch|combobox/)).toBeNull();
  expect(form.queryByRole('button', { name: /Visit date|Save|Delete|Duplicate/ })).toBeNull();
});
