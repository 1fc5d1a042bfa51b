import { screen, waitFor } from '@testing-library/react-native';

import { clock } from '../../src/adapters/clock.js';
import { createVisitsFixture } from '../support/createVisitsFixture.js';
import { startServer } from '../support/startServer.js';
import { nativeDevice } from './support/nativeDevice.js';
import { openGrid } from './support/openGrid.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

/** Opens a table with the open "North depot" and the done "Quarry yard", and its filter sheet. */
async function openFilterSheet() {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, {
    Site: 'Quarry yard',
    Status: 'done',
    'Visit date': '2024-05-22',
  });
  const app = await openGrid(server, fixture);
  const pressOption = async (role, name) => app.user.press(await screen.findByRole(role, { name }));
  await app.pressButton('Filter');
  return { ...fixture, ...app, pressOption };
}

async function filterByDone() {
  const app = await openFilterSheet();
  await app.pressButton('Filter by Status');
  await app.pressOption('checkbox', 'Done');
  await app.pressButton('Show 1 row');
  await screen.findByRole('button', { name: 'Remove Status: Done' });
  return app;
}

describe('a filter on today', () => {
  const midnight = Date.parse('2024-05-22T00:00:00+14:00');
  let readClock;

  beforeEach(() => {
    nativeDevice.calendar = { ...nativeDevice.calendar, timeZone: 'Pacific/Kiritimati' };
    readClock = jest.spyOn(clock, 'now');
  });
  afterEach(() => readClock.mockRestore());

  async function filterByToday(now) {
    readClock.mockReturnValue(now);
    const app = await openFilterSheet();
    await app.pressButton('Filter by Visit date');
    await app.pressOption('radio', 'Today');
    await app.pressButton('Show 1 row');
    await screen.findByLabelText('North depot');
    await waitFor(() => expect(screen.queryByLabelText('Quarry yard')).toBeNull());
    return app;
  }

  test('moves to the next day at midnight', async () => {
    await filterByToday(midnight - 500);

    readClock.mockReturnValue(midnight);

    await screen.findByLabelText('Quarry yard');
    expect(screen.queryByLabelText('North depot')).toBeNull();
  });

  test('moves to the next day when the app returns to the foreground', async () => {
    const app = await filterByToday(midnight - 3_600_000);
    app.setAppState('background');

    readClock.mockReturnValue(midnight + 3_600_000);
    app.setAppState('active');

    await screen.findByLabelText('Quarry yard');
    expect(screen.queryByLabelText('North depot')).toBeNull();
  });
});

test('a filter keeps its rows and takes the new name of a choice renamed while offline', async () => {
  const { owner, table, setAirplaneMode } = await filterByDone();
  const choices = [
    { id: 'open', label: 'Open' },
    { id: 'done', label: 'Finished' },
    { id: 'blocked', label: 'Blocked' },
  ];

  setAirplaneMode(true);
  await owner.updateField(table, 'Status', { options: { choices } });
  setAirplaneMode(false);

  await screen.findByRole('button', { name: 'Remove Status: Finished' });
  expect(screen.getByLabelText('Quarry yard')).toBeOnTheScreen();
  expect(screen.queryByLabelText('North depot')).toBeNull();
});

test('a filter is dropped when its field changes type elsewhere', async () => {
  const { owner, table } = await filterByDone();

  await owner.updateField(table, 'Status', { type: 'text', options: {} });

  await screen.findByLabelText('North depot');
  expect(screen.queryByRole('button', { name: /^Remove Status/ })).toBeNull();
});

test('a filter without a value is not applied', async () => {
  const { pressButton } = await openFilterSheet();

  await pressButton('Filter by Meter reading');
  await pressButton('Show 2 rows');

  expect(await screen.findByRole('button', { name: 'Filter' })).toBeOnTheScreen();
});
