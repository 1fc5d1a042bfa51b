import { expect, test } from '../support/fixtures.js';
import { getButton, getTextInput, openVisitsTable, saveForm } from '../support/rowForm.js';

test('an empty required field blocks Save and is highlighted', async ({ server, openDevice }) => {
  const { page, owner, table } = await openVisitsTable({ server, openDevice });
  await getButton(page, 'New row').click();
  await getTextInput(page, 'Notes').fill('Gate was locked');

  await getButton(page, 'Save').click();

  await expect(page.getByText('This field is required')).toBeVisible();
  await expect(getTextInput(page, 'Site')).toHaveAttribute('aria-invalid', 'true');

  // The blocked save must not have queued a row ahead of this one.
  await getTextInput(page, 'Site').fill('Hilltop reservoir');
  await saveForm(page);
  await expect
    .poll(async () => (await owner.getRows(table)).map((row) => row.Site).sort())
    .toEqual(['Hilltop reservoir', 'North depot']);
});
