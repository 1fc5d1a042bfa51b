import { expect, test } from './support/fixtures.js';
import { getButton, getTextInput, openVisitRow, saveForm } from './support/rowForm.js';
import { createSharedTable, openRow } from './support/sharedTable.js';

for (const [locale, text] of [
  ['en-US', '1,5'],
  ['en-US', '1.5'],
  ['de-DE', '1,5'],
  ['de-DE', '1.5'],
]) {
  test(`"${text}" stores 1.5 in ${locale}`, async ({ server, openDevice }) => {
    const { page, getServerRow } = await openVisitRow({ server, openDevice }, { locale });

    await getTextInput(page, 'Meter reading').clear();
    await getTextInput(page, 'Meter reading').pressSequentially(text);
    await saveForm(page);

    await expect.poll(getServerRow).toMatchObject({ 'Meter reading': 1.5 });
  });
}

test('"123,.,123" is refused visibly', async ({ server, openDevice }) => {
  const { page } = await openVisitRow({ server, openDevice });

  await getTextInput(page, 'Meter reading').fill('123,.,123');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a number, such as 12.5')).toBeVisible();
  await expect(getTextInput(page, 'Meter reading')).toHaveValue('123,.,123');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`the picker opens on the stored day in ${timezoneId}`, async ({ server, openDevice }) => {
    const { page } = await openVisitRow({ server, openDevice }, { timezoneId });

    await getButton(page, 'Visit date').click();
    await getButton(page, 'Done').click();

    await expect(getButton(page, 'Done')).toBeHidden();
    await expect(getButton(page, 'Visit date')).toHaveText('May 21, 2024');
  });

  test(`a picked day is stored as that day in ${timezoneId}`, async ({ server, openDevice }) => {
    const { page, getServerRow } = await openVisitRow({ server, openDevice }, { timezoneId });

    await getButton(page, 'Visit date').click();
    await getButton(page, 'May 22, 2024').click();
    await getButton(page, 'Done').click();
    await saveForm(page);

    await expect.poll(getServerRow).toMatchObject({ 'Visit date': '2024-05-22' });
  });
}

test('a blocked Save scrolls to the missing value', async ({ server, openDevice }) => {
  const viewport = { width: 393, height: 480 };
  const { page } = await openVisitRow({ server, openDevice }, { viewport });
  await getTextInput(page, 'Site').clear();
  await getTextInput(page, 'Notes').fill('Gate was locked');
  await expect(getTextInput(page, 'Site')).not.toBeInViewport();

  await getButton(page, 'Save').click();

  await expect(page.getByText('This field is required')).toBeInViewport();
});

test('a row that a paused download has not delivered says so', async ({ server, openDevice }) => {
  const { editor, row } = await createSharedTable(server);
  const device = await openDevice();
  await device.page.route(/\/sync\/pull/, (route) => route.abort());
  await device.signIn(editor);
  await device.page.getByRole('button', { name: /^Site visits,/ }).waitFor();

  await openRow(device, row);

  await expect(device.page.getByText('Not on this device yet')).toBeVisible();
});
