import { getButton, getTextInput, openVisitRow, saveForm } from '../browser/support/rowForm.js';
import { expect, people, test } from './support/fixtures.js';

const options = {
  emailDomain: people.anna.email.split('@')[1],
  values: {
    Work: ['inspection', 'repair'],
    'Safe to enter': true,
    'Follow-up': '2024-06-04T09:30:00.000Z',
    Notes: 'The drain by the loading bay is blocked again. Karl has the key to the meter room.',
  },
};

const openRow = (server, device) => openVisitRow({ server, openDevice: () => device }, options);

test('editing', async ({ server, device, saveScreenshot }) => {
  const { page, owner, row } = await openRow(server, device);
  await saveScreenshot('saved');

  await device.setAirplaneMode(true);
  await getTextInput(page, 'Meter reading').fill('4,790');
  await expect(page.getByText(/^Read as/)).toBeVisible();
  await saveScreenshot('ambiguous-number');

  await saveForm(page);
  await saveScreenshot('pending');

  await owner.setValues(row, { 'Meter reading': 4812.5 });
  await device.setAirplaneMode(false);
  await getButton(page, 'Not synced: Meter reading').click();
  await expect(getTextInput(page, 'Meter reading')).toHaveValue('4812.5');
  await expect(page.getByText('Changes saved')).toBeHidden();
  await saveScreenshot('failed-value');

  await getTextInput(page, 'Site').clear();
  await getButton(page, 'Save').click();
  await expect(page.getByText('This field is required')).toBeVisible();
  await saveScreenshot('required');

  await getButton(page, /^(Close row|Back)$/).click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await saveScreenshot('leaving');
});

test('changes made elsewhere', async ({ server, device, saveScreenshot }) => {
  const { page, owner, row, setMemberRole } = await openRow(server, device);
  await getTextInput(page, 'Meter reading').fill('135.5');
  await owner.setValues(row, { 'Meter reading': 128 });
  await expect(page.getByText(/^Changed elsewhere/)).toBeVisible();

  await page.reload();
  await expect(page.getByText('Draft restored')).toBeVisible();
  await saveScreenshot('draft-restored');

  await setMemberRole('viewer');
  await expect(page.getByText('You can no longer edit rows')).toBeVisible();
  await saveScreenshot('role-lost');

  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('alertdialog'), 'Discard').click();
  await expect(page.getByText('You can no longer edit rows')).toBeHidden();
  await saveScreenshot('viewer');

  await setMemberRole('editor');
  await getTextInput(page, 'Meter reading').fill('135.5');
  await owner.deleteRow(row);
  await expect(getButton(page, 'Restore and save')).toBeVisible();
  await saveScreenshot('deleted-with-edits');

  await getTextInput(page, 'Meter reading').fill('128');
  await expect(getButton(page, 'Restore row')).toBeVisible();
  await saveScreenshot('deleted');
});
