import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { expect, test } from '../support/fixtures.js';
import { openGrid } from '../support/openGrid.js';

const syncTimeout = 30_000;

test('a row added in airplane mode is pending, and syncs once the device is online', async ({
  server,
  openDevice,
}) => {
  const fixture = await createVisitsFixture(server);
  const { page, rows, getButton, getRow, setAirplaneMode } = await openGrid(openDevice, fixture);
  const pendingMark = { name: 'Waiting to sync' };
  await getRow('North depot').waitFor();
  await setAirplaneMode(true);

  await getButton('New row').click();
  await page.getByRole('textbox', { name: 'Site' }).fill('Quarry Lane yard');
  await getButton('Save').click();

  await expect(getRow('Quarry Lane yard').getByRole('img', pendingMark)).toBeVisible();
  expect(await fixture.owner.getRows(fixture.table)).toHaveLength(1);

  await setAirplaneMode(false);

  await expect(rows.getByRole('img', pendingMark)).toHaveCount(0, { timeout: syncTimeout });
  expect(await fixture.owner.getRows(fixture.table)).toContainEqual(
    expect.objectContaining({ Site: 'Quarry Lane yard' }),
  );
});
