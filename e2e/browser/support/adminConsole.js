/** Opens a section from the console's menu, which is a list or, on medium widths, a row of tabs. */
export async function openAdminSection({ page }, title) {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  if (await backButton.isVisible()) await backButton.click();
  await page
    .getByRole('link', { name: new RegExp(`^${title}(,|$)`) })
    .or(page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name: title }))
    .click();
}

export async function openAdminConsole(device, admin, title) {
  await device.signIn(admin);
  await device.page.getByRole('tab', { name: 'Admin' }).click();
  await openAdminSection(device, title);
}
