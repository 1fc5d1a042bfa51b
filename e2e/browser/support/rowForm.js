import { createVisitsFixture } from '../../support/createVisitsFixture.js';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getTextInput = (page, name) => page.getByRole('textbox', { name, exact: true });

/**
 * Signs in to a new `createVisitsFixture` and shows its table. Resolves to the fixture with
 * `device` and `page`. Options that are not the fixture's go to `openDevice`.
 */
export async function openVisitsTable({ server, openDevice }, options = {}) {
  const { role, values, extraFields, emailDomain, ...deviceOptions } = options;
  const fixture = await createVisitsFixture(server, { role, values, extraFields, emailDomain });
  const device = await openDevice(deviceOptions);
  const { page } = device;
  await device.signIn(fixture.member);
  await page.getByRole('button', { name: /^Site visits,/ }).click();
  await getButton(page, 'North depot').waitFor();
  return { ...fixture, device, page };
}

/** Like `openVisitsTable`, and opens the row "North depot". */
export async function openVisitRow(fixtures, options) {
  const visits = await openVisitsTable(fixtures, options);
  await getButton(visits.page, 'North depot').click();
  await visits.page.getByRole('heading', { name: 'North depot' }).waitFor();
  return visits;
}

export async function saveForm(page) {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}
