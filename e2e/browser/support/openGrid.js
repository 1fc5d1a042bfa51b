/** Signs in as the fixture's `member`, opens its workspace, and adds locators to the device. */
export async function openGrid(openDevice, { member, workspace }, options) {
  const device = await openDevice(options);
  const { page } = device;
  await device.signIn(member);
  await page.getByRole('button', { name: new RegExp(`^${workspace.name},`) }).click();
  await page.getByRole('searchbox', { name: 'Search rows' }).waitFor();

  const rows = page.getByTestId('grid-rows');
  return {
    ...device,
    rows,
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getRow: (title) => rows.getByRole('button', { name: title, exact: true }),
    getCell: (fieldName, title) =>
      rows.getByRole('button', { name: `${fieldName} of ${title}`, exact: true }),
    searchFor: (text) => page.getByRole('searchbox', { name: 'Search rows' }).fill(text),
    chooseMenuItem: (name) => page.getByRole('menuitem', { name, exact: true }).click(),
  };
}
