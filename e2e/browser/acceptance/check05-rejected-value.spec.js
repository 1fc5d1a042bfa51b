import { expect, test } from '../support/fixtures.js';
import { getButton, getTextInput, openVisitRow, saveForm } from '../support/rowForm.js';

test('of three changed values only the rejected number fails', async ({ server, openDevice }) => {
  const { device, page, owner, table, getServerRow } = await openVisitRow({ server, openDevice });
  const form = page.getByTestId('row-detail');
  await device.setAirplaneMode(true);
  await owner.updateField(table, 'Meter reading', { options: { max: 500 } });
  await getTextInput(page, 'Meter reading').fill('900');
  await getTextInput(page, 'Notes').fill('Meter replaced');
  await page.getByRole('switch', { name: 'Safe to enter' }).click();
  await saveForm(page);
  await expect(form.getByLabel('Waiting to sync')).toHaveCount(3);

  await device.setAirplaneMode(false);

  await getButton(form, 'Not synced: Meter reading').click();
  await expect(form.getByText('Must be at most 500')).toBeVisible();
  await expect(form.getByLabel('Waiting to sync')).toHaveCount(0);
  await expect(form.getByRole('button', { name: /^Not synced/ })).toHaveCount(1);
  expect(await getServerRow()).toMatchObject({
    'Meter reading': 120,
    Notes: 'Meter replaced',
    'Safe to enter': true,
  });
});
