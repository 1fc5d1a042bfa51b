import { screen } from '@testing-library/react-native';

import { createVisitsFixture } from '../support/createVisitsFixture.js';
import { startServer } from '../support/startServer.js';
import { openGrid } from './support/openGrid.js';

// Both parts of a grid row format the row's title on every render.
const mockRenderedTitles = new Set();
jest.mock('../../src/components/values/formatValue.js', () => {
  const actual = jest.requireActual('../../src/components/values/formatValue.js');
  return {
    ...actual,
    useValueFormatter() {
      const formatValue = actual.useValueFormatter();
      return (field, data) => {
        if (field.name === 'Site') mockRenderedTitles.add(data);
        return formatValue(field, data);
      };
    },
  };
});

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function openThreeRows() {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard', 'Meter reading': 1 });
  await fixture.owner.createRow(fixture.table, { Site: 'Old Town library' });
  const app = await openGrid(server, fixture);
  await screen.findByText('Up to date');
  mockRenderedTitles.clear();
  return { ...fixture, app };
}

test('a value changed on another device re-renders only its row', async () => {
  const { owner, row } = await openThreeRows();

  await owner.setValues(row, { 'Meter reading': 500 });

  await screen.findByText('500 kWh');
  await screen.findByLabelText('Sum of Meter reading: 501 kWh');
  expect([...mockRenderedTitles]).toEqual(['North depot']);
});

test('a value changed in place re-renders only its row', async () => {
  const { app } = await openThreeRows();

  await app.pressButton('Safe to enter of Quarry Lane yard');

  await screen.findByLabelText('Yes');
  await screen.findByText('Up to date');
  expect([...mockRenderedTitles]).toEqual(['Quarry Lane yard']);
});
