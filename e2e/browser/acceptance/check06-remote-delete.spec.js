import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { expect, test } from '../support/fixtures.js';
import { openGrid } from '../support/openGrid.js';

test('a row deleted on device B leaves the grid, cards and search of device A', async ({
  server,
  openDevice,
}) => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard' });
  const deviceA = await openGrid(openDevice, fixture);
  const deviceB = await openGrid(openDevice, { ...fixture, member: fixture.owner });
  await deviceA.getRow('North depot').waitFor();

  await deviceB.getRow('North depot').click();
  await deviceB.getButton('Delete row').click();
  await deviceB.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(deviceA.getRow('North depot')).toBeHidden();
  await expect(deviceA.getRow('Quarry Lane yard')).toBeVisible();
  await expect(deviceA.page.getByText('1 row', { exact: true })).toBeVisible();
  await deviceA.page.getByRole('radio', { name: 'Cards' }).click();
  await expect(deviceA.rows).toBeHidden();
  await expect(deviceA.page.getByRole('button', { name: /^Quarry Lane yard/ })).toBeAttached();
  await expect(deviceA.page.getByRole('button', { name: /^North depot/ })).toHaveCount(0);
  await deviceA.searchFor('North depot');
  await expect(deviceA.page.getByText('No matching rows')).toBeVisible();
});
