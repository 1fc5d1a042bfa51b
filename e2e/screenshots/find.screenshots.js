import { expect, people, test } from './support/fixtures.js';

test('filter and sort', async ({ device, saveScreenshot }) => {
  const { page } = device;
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getFilter = (name) => page.getByRole('group', { name: `Filter on ${name}` });
  await device.signIn(people.anna);
  await page.getByRole('button', { name: /^Site visits,/ }).click();
  await page.getByText('Up to date').last().waitFor();

  await getButton('Filter').click();
  await getButton(/^Show \d+ rows$/).click({ trial: true });
  const unfilteredLabel = await getButton(/^Show \d+ rows$/).getAttribute('aria-label');
  await saveScreenshot('filter-empty');

  await getButton('Filter by Status').click();
  await getFilter('Status').getByRole('checkbox', { name: 'Open' }).click();
  await getFilter('Status').getByRole('checkbox', { name: 'Done' }).click();
  await getButton('Filter by Visit date').click();
  await getFilter('Visit date').getByRole('radio', { name: 'This month' }).click();
  await getButton('Filter by Meter reading').click();
  await getFilter('Meter reading').getByRole('textbox').fill('1..5');
  await expect(page.getByText('Enter a number')).toBeVisible();
  await expect(getButton(unfilteredLabel)).toBeHidden();
  await saveScreenshot('filter-invalid');

  await getFilter('Meter reading').getByRole('textbox').fill('500');
  await getButton('Comparison: is at least').click();
  await page.getByRole('menuitem', { name: 'is more than' }).click({ trial: true });
  await saveScreenshot('filter-comparisons');
  await page.getByRole('menuitem', { name: 'is more than' }).click();
  await getButton(/^Show \d+ rows?$/).click();

  await getButton('Sort').click();
  await getButton('Sort by Status').click();
  await getButton('Sort by Visit date').click();
  await page.getByRole('radio', { name: 'Latest first' }).click();
  await expect(page.getByRole('radio', { name: 'Latest first' })).toBeChecked();
  await getButton('Done').click({ trial: true });
  await saveScreenshot('sort');

  await getButton('Done').click();
  await expect(page.getByText('Then by')).toBeHidden();
  await saveScreenshot('filtered');
});
