import { createValueItems } from '../../support/createApiUser.js';
import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { expect, test } from '../support/fixtures.js';
import { openGrid } from '../support/openGrid.js';

const writeControls =
  /^(New row|New table|Select rows|Table designer|Save|Delete row|Duplicate row|Row actions)$/;

for (const size of ['landscape', 'phone']) {
  test(`a viewer has no add, edit or delete controls (${size})`, async ({ server, openDevice }) => {
    const fixture = await createVisitsFixture(server, { role: 'viewer' });
    const { page, getCell } = await openGrid(openDevice, fixture, { size });
    await expect(page.getByText('View only')).toBeVisible();
    await expect(page.getByRole('button', { name: writeControls })).toHaveCount(0);

    await getCell('Status', 'North depot').click();

    await expect(page.getByRole('heading', { name: 'North depot' })).toBeVisible();
    await expect(page.getByRole('button', { name: writeControls })).toHaveCount(0);
    await expect(page.getByRole('textbox')).toHaveAccessibleName('Add a comment');
  });
}

test('the server refuses a viewer’s writes', async ({ server }) => {
  const { member, workspace, row, getServerRow } = await createVisitsFixture(server, {
    role: 'viewer',
  });

  const results = await member.push(workspace.id, [
    ...createValueItems(row, { Site: 'Renamed' }),
    { type: 'row.delete', id: row.id },
  ]);

  expect(results.map(({ code }) => code)).toEqual(['forbidden', 'forbidden']);
  expect(await getServerRow()).toMatchObject({ Site: 'North depot' });
});
